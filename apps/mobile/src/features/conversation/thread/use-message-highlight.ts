import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { useAppDispatch } from '../../../store/hooks';
import { loadMessagesAround } from '../../../store/messages/message-thunks';
import { useErrorToast } from '../../requests/use-error-toast';
import { findRowIndex, type ThreadRow } from './thread-rows';

const HIGHLIGHT_DURATION_MS = 2000;
const SCROLL_RETRY_INTERVAL_MS = 100;

/** An object, so that a second request for the same sequence is a new value. */
export interface HighlightRequest {
  conversationId: string;
  sequence: number;
}

interface MessageHighlight {
  rowKey: string | undefined;
  /** Reports that the row with `rowKey` has been measured. */
  handleLayout: () => void;
}

/** Loads the requested message if necessary, scrolls to it, and highlights it for a moment. */
export function useMessageHighlight(
  listRef: RefObject<FlatList<ThreadRow> | null>,
  rows: ThreadRow[],
  request: HighlightRequest | null,
): MessageHighlight {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [measuredRequest, setMeasuredRequest] = useState<HighlightRequest | null>(null);
  const [completedRequest, setCompletedRequest] = useState<HighlightRequest | null>(null);

  const activeRequest = request === completedRequest ? null : request;
  const rowIndex = activeRequest ? findRowIndex(rows, activeRequest.sequence) : -1;
  const rowKey = rows[rowIndex]?.key;
  const isRowMeasured = request === measuredRequest;

  const loadMessage = useEffectEvent(({ conversationId, sequence }: HighlightRequest) => {
    dispatch(loadMessagesAround(conversationId, sequence)).catch((error: unknown) => {
      setCompletedRequest(request);
      showError(error);
    });
  });
  const scrollToRow = useEffectEvent(() => {
    if (rowKey !== undefined) {
      listRef.current?.scrollToIndex({ index: rowIndex, viewPosition: 0.5, animated: false });
    }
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
    if (!isRowMeasured) {
      // The list can only estimate the offset of a row that is not mounted. Each attempt mounts rows closer to it.
      const retryTimer = setInterval(() => scrollToRow(), SCROLL_RETRY_INTERVAL_MS);
      return () => clearInterval(retryTimer);
    }
    const highlightTimer = setTimeout(() => setCompletedRequest(activeRequest), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(highlightTimer);
  }, [activeRequest, rowKey, isRowMeasured]);

  return { rowKey, handleLayout: () => setMeasuredRequest(request) };
}
