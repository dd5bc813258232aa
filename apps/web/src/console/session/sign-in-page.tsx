import { Modal } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInForm } from '../../ui/forms/sign-in-form';
import { StandalonePage } from '../../ui/standalone-page';
import { consoleAuthClient } from './console-auth-client';

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <StandalonePage title={t('signIn.title')} description={t('signIn.description')}>
      <SignInForm authClient={consoleAuthClient} submitLabel={t('signIn.action')} />
    </StandalonePage>
  );
}

/** Covers the console and its dialogs instead of replacing them, so that unsaved forms keep their values. */
export function SignInOverlay(): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal.Root opened fullScreen zIndex="var(--mantine-z-index-max)" onClose={() => undefined}>
      <Modal.Content aria-label={t('signIn.action')} bg="var(--backgroundGrouped)">
        <SignInPage />
      </Modal.Content>
    </Modal.Root>
  );
}
