import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../api/api-error';
import { selectIsOffline } from '../../store/connection/connection-slice';
import { useAppSelector } from '../../store/hooks';
import { ErrorState } from '../../ui/feedback/error-state';

export function RequestErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation('errors');
  const isOffline = useAppSelector(selectIsOffline);
  const message = t(`request.${toRequestError(error).code}`);
  return <ErrorState message={message} isOffline={isOffline} onRetry={() => void onRetry()} />;
}
