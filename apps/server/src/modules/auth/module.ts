import type { ServerModule } from '../server-module';
import { SEND_RESET_CODE_JOB, sendResetCode } from './password-reset';
import { registerAuthRoutes } from './routes';

export const authModule: ServerModule = {
  registerRoutes: registerAuthRoutes,
  jobHandlers: { [SEND_RESET_CODE_JOB]: sendResetCode },
};
