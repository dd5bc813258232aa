import type { Contact } from '@inbox/domain';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { hasErrorCode } from '../../api/api-error';
import { selectListedContact } from '../../store/contacts/contact-cache';
import { useGetContactQuery } from '../../store/contacts/contacts-api';
import type { RootState } from '../../store/store-types';
import { EmptyState } from '../../ui/feedback/empty-state';
import { NavigationHeader } from '../../ui/layout/headers';
import { OverflowScrollView } from '../../ui/layout/overflow-scroll-view';
import { Screen } from '../../ui/layout/screen';
import { RequestErrorState } from '../requests/request-error-state';
import { CardSkeleton } from './card/card-skeleton';
import { leaveDeletedContact } from './contact-navigation';

interface ContactLoaderProps {
  contactId: string;
  component: ComponentType<{ contact: Contact }>;
}

/** Renders `component` with the contact. A contact from the list shows at once, also while offline. */
export function ContactLoader({ contactId, component: Content }: ContactLoaderProps): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const store = useStore<RootState>();
  const [listedContact] = useState(() => selectListedContact(store.getState(), contactId));
  const { currentData: contact = listedContact, error, isFetching, refetch } = useGetContactQuery(contactId);
  const isMissing = contact === null || hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_request');

  if (contact && !isMissing) {
    return <Content contact={contact} />;
  }

  function renderFallback(): ReactNode {
    if (isMissing) {
      return (
        <EmptyState
          icon={UserRoundX}
          title={t('card.deletedTitle')}
          message={t('card.deletedMessage')}
          action={{ label: t('common:close'), onPress: leaveDeletedContact }}
        />
      );
    }
    return error && !isFetching ? <RequestErrorState error={error} onRetry={refetch} /> : <CardSkeleton />;
  }

  return (
    <Screen background="backgroundGrouped">
      <NavigationHeader />
      <OverflowScrollView>{renderFallback()}</OverflowScrollView>
    </Screen>
  );
}
