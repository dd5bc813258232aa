import type { Conversation } from '@inbox/domain';
import { requestConversation } from '../../store/conversations/conversation-thunks';
import type { AppThunk } from '../../store/store-types';

export function addParticipant(conversationId: string, contactId: string): AppThunk<Promise<Conversation>> {
  return requestConversation({ method: 'PUT', path: `/conversations/${conversationId}/participants/${contactId}` });
}

export function removeParticipant(conversationId: string, contactId: string): AppThunk<Promise<Conversation>> {
  return requestConversation({ method: 'DELETE', path: `/conversations/${conversationId}/participants/${contactId}` });
}
