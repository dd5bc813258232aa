import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { loadMessagesAround } from '../../../store/messages/message-thunks';
import { useServerAction } from '../../conversation-actions/use-server-action';
import { findRowIndex, type ThreadRow } from './thread-rows';

const HIGHLIGHT_DURATION_MS = 2000;

/** An object, so that a second request for the same sequence is a new value. */
export interface HighlightRequest {
  conversationId: string;
  sequence: number;
}

/** Loads the requested message if necessary and scrolls to it. Returns the key of the row to highlight. */
export function useMessageHighlight(
  listRef: RefObject<FlashListRef<ThreadRow> | null>,
  rows: ThreadRow[],
  request: HighlightRequest | null,
): string | undefined {
  const dispatch = useAppDispatch();
  const runServerAction = useServerAction();
  const [completedRequest, setCompletedRequest] = useState<HighlightRequest | null>(null);

  const activeRequest = request === completedRequest ? null : request;
  const rowIndex = activeRequest ? findRowIndex(rows, activeRequest.sequence) : -1;
  const rowKey = rows[rowIndex]?.key;

  const loadMessage = useEffectEvent(({ conversationId, sequence }: HighlightRequest) => {
    runServerAction(async () => {
      try {
        await dispatch(loadMessagesAround(conversationId, sequence));
      } catch (error) {
        setCompletedRequest(request);
        throw error;
      }
    });
  });
  const scrollToRow = useEffectEvent(() => {
    void listRef.current?.scrollToIndex({ index: rowIndex, viewPosition: 0.5, animated: false });
  });

  useEffect(() => {
    if (!activeRequest) {
      return;
    }
    if (rowKey === undefined) {
      loadMessage(activeRequest);
      return;
    }
    scrollToRow();
    const timer = setTimeout(() => setCompletedRequest(activeRequest), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [activeRequest, rowKey]);

  return rowKey;
}
