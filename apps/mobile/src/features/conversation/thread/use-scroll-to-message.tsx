import { useEffect, useEffectEvent, useMemo, useState, type ReactNode, type RefObject } from 'react';
import { View, type FlatList } from 'react-native';
import { useAppDispatch } from '../../../store/hooks';
import { loadMessagesAround } from '../../../store/messages/thread-thunks';
import { useErrorToast } from '../../requests/use-error-toast';
import { RowHighlight } from '../rows/message-row';
import { findRowIndex, type ThreadRow } from './thread-rows';

const HIGHLIGHT_DURATION_MS = 2000;
const SCROLL_RETRY_INTERVAL_MS = 100;
/** In the inverted list, 0 is the bottom of the viewport and 1 is its top. */
const VIEW_POSITIONS = { message: 0.5, unreadDivider: 1 };

/** An object, so that a second request for the same sequence is a new value. */
export interface ScrollRequest {
  conversationId: string;
  sequence: number;
  /** Only a `message` is highlighted. */
  target: keyof typeof VIEW_POSITIONS;
}

interface ScrollTarget {
  rowKey: string | undefined;
  /** The row with `rowKey` renders it. It reports when that row has been measured. */
  marker: ReactNode;
  /** An active request loads its message again when the list moves to another page. */
  cancelRequest: () => void;
}

/** Loads the requested message if necessary, and scrolls to it. `rowKey` is set for the duration of the highlight. */
export function useScrollToMessage(
  listRef: RefObject<FlatList<ThreadRow> | null>,
  rows: ThreadRow[],
  request: ScrollRequest | null,
): ScrollTarget {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [measuredRequest, setMeasuredRequest] = useState<ScrollRequest | null>(null);
  const [completedRequest, setCompletedRequest] = useState<ScrollRequest | null>(null);

  const activeRequest = request === completedRequest ? null : request;
  const rowIndex = activeRequest ? findRowIndex(rows, activeRequest.sequence) : -1;
  const rowKey = rows[rowIndex]?.key;
  const isRowMeasured = request === measuredRequest;

  const loadMessage = useEffectEvent(({ conversationId, sequence }: ScrollRequest) => {
    dispatch(loadMessagesAround(conversationId, sequence)).catch((error: unknown) => {
      setCompletedRequest(request);
      showError(error);
    });
  });
  const scrollToRow = useEffectEvent(() => {
    if (activeRequest && rowKey !== undefined) {
      const viewPosition = VIEW_POSITIONS[activeRequest.target];
      listRef.current?.scrollToIndex({ index: rowIndex, viewPosition, animated: false });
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

  // Memoized, so that a render of the list does not re-render the row.
  const marker = useMemo(() => {
    const Marker = request?.target === 'message' ? RowHighlight : View;
    return <Marker onLayout={() => setMeasuredRequest(request)} />;
  }, [request]);

  return { rowKey, marker, cancelRequest: () => setCompletedRequest(request) };
}
