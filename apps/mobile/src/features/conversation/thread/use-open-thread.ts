import { useCallback, useEffect, useState } from 'react';
import { toRequestError, type RequestError } from '../../../api/api-error';
import { useAppDispatch } from '../../../store/hooks';
import { refreshThread } from '../../../store/messages/thread-thunks';
import { threadClosed, threadOpened } from '../../../store/messages/messages-slice';

export interface ThreadRequest {
  error: RequestError | null;
  retry: () => void;
}

/** Fetches the conversation with its latest messages, and keeps them synchronized while mounted. */
export function useOpenThread(conversationId: string): ThreadRequest {
  const dispatch = useAppDispatch();
  const [error, setError] = useState<RequestError | null>(null);

  const fetchThread = useCallback(() => {
    setError(null);
    dispatch(refreshThread(conversationId)).catch((cause: unknown) => setError(toRequestError(cause)));
  }, [dispatch, conversationId]);

  useEffect(() => {
    dispatch(threadOpened(conversationId));
    fetchThread();
    return () => {
      dispatch(threadClosed(conversationId));
    };
  }, [dispatch, conversationId, fetchThread]);

  return { error, retry: fetchThread };
}
