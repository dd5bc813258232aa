import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthClient } from '../api/auth-client';
import { QueryProvider } from '../api/query-provider';
import { SignInForm } from '../ui/forms/sign-in-form';
import { Notice } from '../ui/notice';
import { StandalonePage } from '../ui/standalone-page';
import { DeletionConfirmation } from './deletion-confirmation';

export function AccountDeletionPage({ authClient }: { authClient: AuthClient }): ReactElement {
  const { t } = useTranslation();
  const auth = useSyncExternalStore(authClient.subscribe, authClient.getState);
  const [isDeleted, setIsDeleted] = useState(false);
  const user = auth.status === 'signed_in' ? auth.user : undefined;

  if (isDeleted) {
    return (
      <StandalonePage title={t('deletion.done')}>
        <Notice tone="success">{t('deletion.doneMessage')}</Notice>
      </StandalonePage>
    );
  }
  return (
    <StandalonePage title={t('deletion.title')} description={user?.email ?? t('deletion.description')}>
      <QueryProvider key={user?.id}>
        {user === undefined ? (
          <SignInForm authClient={authClient} submitLabel={t('common.continue')} />
        ) : (
          <DeletionConfirmation authClient={authClient} onDeleted={() => setIsDeleted(true)} />
        )}
      </QueryProvider>
    </StandalonePage>
  );
}
