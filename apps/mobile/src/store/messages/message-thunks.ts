import type { Message } from '@inbox/domain';
import { hasErrorCode } from '../../api/api-error';
import type { HttpRequest } from '../../api/http';
import type { AppThunk } from '../store-types';
import { requestInWorkspace } from '../workspaces/workspace-thunks';
import { messagesReceived } from './messages-slice';

function requestMessage(request: HttpRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(messagesReceived([await dispatch(requestInWorkspace<Message>(request))]));
  };
}

export function editMessage(messageId: string, body: string): AppThunk<Promise<void>> {
  return requestMessage({ path: `/messages/${messageId}`, method: 'PATCH', body: { body } });
}

export function resendMessage(messageId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      await dispatch(requestMessage({ path: `/messages/${messageId}/resend`, method: 'POST' }));
    } catch (error) {
      // A second tap, or a colleague, has already resent the message.
      if (!hasErrorCode(error, 'message_not_failed')) {
        throw error;
      }
    }
  };
}
