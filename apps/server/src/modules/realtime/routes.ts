import { socketCloseCodes } from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { registerChangeListener } from './change-listener';
import { dispatchChanges } from './dispatch-changes';
import { handleMemberSocket } from './member-socket';
import type { Subscriber } from './subscribers';

export function registerRealtimeRoutes(app: ApiServer, context: ServerContext): void {
  const subscribers = new Set<Subscriber>();
  const changeListener = registerChangeListener(app, context, {
    onChanges: (changes) => dispatchChanges(context, [...subscribers], changes),
    onChangesMissed: () => subscribers.forEach(({ socket }) => socket.close(socketCloseCodes.serviceRestart)),
  });

  // The first frame carries the access token, which keeps it out of URLs and proxy logs.
  app.get(
    '/ws',
    { websocket: true, config: { access: 'public' }, schema: { summary: 'Receive workspace events over a WebSocket' } },
    (socket, request) =>
      handleMemberSocket(context, { socket, tcpSocket: request.socket }, { subscribers, changeListener }),
  );
}
