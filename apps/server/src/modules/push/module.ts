import type { ServerModule } from '../server-module';
import { NOTIFY_MEMBERS_JOB } from './notify-members';

export const pushModule: ServerModule = { jobHandlers: { [NOTIFY_MEMBERS_JOB]: () => Promise.resolve() } };
