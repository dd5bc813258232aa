import { Button } from '@mantine/core';
import { SearchX, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../../ui/empty-state';
import { StandalonePage } from '../../ui/standalone-page';

export function NotFoundPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('navigation.notFound')}
      message={t('navigation.notFoundMessage')}
      action={
        <Button component={Link} to="/">
          {t('navigation.goToStart')}
        </Button>
      }
    />
  );
}

export function CrashPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <StandalonePage title={t('signIn.title')}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('common.loadFailed')}
        message={t('errors.unexpected')}
        action={<Button onClick={() => location.reload()}>{t('common.retry')}</Button>}
      />
    </StandalonePage>
  );
}
