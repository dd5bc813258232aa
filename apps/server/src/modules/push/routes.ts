import { registerDeviceSchema } from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { registerDevice, sendTestNotification } from './devices';

export function registerPushRoutes(app: ApiServer, context: ServerContext): void {
  app.post('/devices', {
    config: { access: 'user' },
    schema: { summary: 'Set the push token of this session', body: registerDeviceSchema },
    handler: async ({ user, body }, reply) => {
      await registerDevice(context, user.authSessionId, body);
      return reply.status(204).send();
    },
  });

  app.post('/devices/test', {
    config: { access: 'user' },
    schema: { summary: 'Send a test notification to this session’s device' },
    handler: async ({ user }, reply) => {
      await sendTestNotification(context, user);
      return reply.status(204).send();
    },
  });
}
