import { socketCloseCodes } from '@inbox/domain';
import type { ServerContext } from '../../../context';
import type { ApiServer } from '../../../http/api-server';
import { registerChangeListener } from '../../realtime/change-listener';
import { dispatchVisitorChanges } from './dispatch-visitor-changes';
import { handleVisitorSocket } from './visitor-socket';
import type { VisitorSubscriber } from './visitor-subscribers';

export function registerVisitorSocketRoute(app: ApiServer, context: ServerContext): void {
  const subscribers = new Set<VisitorSubscriber>();
  const changeListener = registerChangeListener(app, context, {
    onChanges: (changes) => dispatchVisitorChanges(context, [...subscribers], changes),
    onChangesMissed: () => subscribers.forEach(({ socket }) => socket.close(socketCloseCodes.serviceRestart)),
  });

  app.get(
    '/webchat/ws',
    { websocket: true, schema: { summary: 'Receive a visitor’s events over a WebSocket' } },
    (socket, { headers }) => handleVisitorSocket(context, socket, headers.origin, { subscribers, changeListener }),
  );
}
