import { useEffect, useState } from 'react';
import { selectInboxList } from '../../../store/conversations/conversation-selectors';
import type { ConversationList } from '../../../store/conversations/conversations-state';
import { loadNextInboxPage } from '../../../store/conversations/inbox-thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

interface NextPage {
  hasNextPage: boolean;
  hasFailed: boolean;
  requestMoreRows: () => void;
}

/**
 * Loads pages until the list has grown. One request is not always enough: a refresh makes a page in flight obsolete,
 * and triage can remove every loaded row.
 */
export function useNextPage(rowCount: number): NextPage {
  const dispatch = useAppDispatch();
  const list = useAppSelector(selectInboxList);
  const [requiredRowCount, setRequiredRowCount] = useState(1);
  // A refresh replaces `list`, so a failed page is retried on reconnect.
  const [failedList, setFailedList] = useState<ConversationList | null>(null);
  const hasFailed = failedList === list;
  const needsMoreRows = rowCount < requiredRowCount;

  useEffect(() => {
    if (list?.nextPage && needsMoreRows && !hasFailed) {
      dispatch(loadNextInboxPage()).catch(() => setFailedList(list));
    }
  }, [dispatch, list, needsMoreRows, hasFailed]);

  function requestMoreRows(): void {
    setRequiredRowCount(rowCount + 1);
    setFailedList(null);
  }

  return { hasNextPage: Boolean(list?.nextPage), hasFailed, requestMoreRows };
}
