import type { PresenceActivity } from '@inbox/domain';
import type { AppThunk } from '../store-types';

export function sendPresence(conversationId: string, activity: PresenceActivity): AppThunk {
  return (_dispatch, _getState, { realtime }) => realtime.sendFrame({ type: 'presence', conversationId, activity });
}
