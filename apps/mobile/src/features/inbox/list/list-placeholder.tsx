import Inbox from 'lucide-react-native/icons/inbox';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOffline } from '../../../store/connection/connection-slice';
import { selectInboxError, selectInboxList } from '../../../store/conversations/conversation-selectors';
import { useAppSelector } from '../../../store/hooks';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { RequestErrorState } from '../../requests/request-error-state';
import { useInboxFilters } from '../filters/use-inbox-filters';
import { RowsSkeleton } from './rows-skeleton';

/** Fills a list that has no rows. */
export function ListPlaceholder({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation('inbox');
  const { isFiltered, clearFilters } = useInboxFilters();
  const list = useAppSelector(selectInboxList);
  const error = useAppSelector(selectInboxError);
  const isOffline = useAppSelector(selectIsOffline);

  if (!list) {
    return error || isOffline ? <RequestErrorState error={error} onRetry={onRetry} /> : <RowsSkeleton />;
  }
  if (list.nextPage) {
    return null;
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon={ListFilter}
        title={t('empty.filteredTitle')}
        message={t('empty.filteredMessage')}
        action={{ label: t('filters.clear'), onPress: clearFilters }}
      />
    );
  }
  return <EmptyState icon={Inbox} title={t('empty.title')} message={t('empty.message')} />;
}
