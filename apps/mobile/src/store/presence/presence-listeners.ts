import { PRESENCE_TIMEOUT_MS } from '@inbox/domain';
import type { StartListening } from '../store-types';
import { isSameParticipant, presenceUpdated } from './presence-slice';

export function addPresenceListeners(startListening: StartListening): void {
  startListening({
    actionCreator: presenceUpdated,
    effect: async ({ payload: presence }, { condition, dispatch }) => {
      if (presence.activity === 'left') {
        return;
      }
      const isRenewed = await condition(
        (action) => presenceUpdated.match(action) && isSameParticipant(action.payload, presence),
        PRESENCE_TIMEOUT_MS,
      );
      if (!isRenewed) {
        dispatch(presenceUpdated({ ...presence, activity: 'left' }));
      }
    },
  });
}
