import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { selectIsOffline } from '../../../store/connection/connection-slice';
import { selectInboxConversationIds, selectInboxError } from '../../../store/conversations/conversation-selectors';
import { refreshInbox } from '../../../store/conversations/inbox-thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { runInBackground } from '../../../store/sync/run-in-background';
import { refreshWorkspaces } from '../../../store/workspaces/workspace-thunks';
import { Banner } from '../../../ui/feedback/banner';
import { PullToRefresh } from '../../../ui/feedback/pull-to-refresh';
import { ScreenList } from '../../../ui/layout/screen-list';
import { NextPageFooter } from '../../requests/next-page-footer';
import { ConversationRow } from '../row/conversation-row';
import { ListHeader } from './list-header';
import { ListPlaceholder } from './list-placeholder';
import { useNextPage } from './use-next-page';

const renderRow: ListRenderItem<string> = ({ item }) => <ConversationRow conversationId={item} />;

export function ConversationList(): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const dispatch = useAppDispatch();
  const conversationIds = useAppSelector(selectInboxConversationIds);
  const hasServerError = useAppSelector((state) => selectInboxError(state) !== undefined && !selectIsOffline(state));
  const { hasNextPage, hasFailed, requestMoreRows } = useNextPage(conversationIds.length);
  const hasRows = conversationIds.length > 0;

  function refreshList(): Promise<void> {
    return dispatch(runInBackground(refreshInbox(), refreshWorkspaces()));
  }

  return (
    <>
      {hasServerError && hasRows && (
        <Banner
          tone="danger"
          icon={CloudAlert}
          message={t('refreshFailed')}
          action={{ label: t('common:retry'), onPress: () => void refreshList() }}
        />
      )}
      <ScreenList
        testID="conversation-list"
        data={conversationIds}
        renderItem={renderRow}
        keyExtractor={(conversationId) => conversationId}
        onEndReached={requestMoreRows}
        ListHeaderComponent={hasRows ? <ListHeader /> : null}
        ListEmptyComponent={<ListPlaceholder onRetry={() => void refreshList()} />}
        ListFooterComponent={hasNextPage ? <NextPageFooter hasFailed={hasFailed} onRetry={requestMoreRows} /> : null}
        refreshControl={<PullToRefresh onRefresh={refreshList} />}
      />
    </>
  );
}
