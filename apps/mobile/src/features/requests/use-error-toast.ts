import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../api/api-error';
import { useToast } from '../../ui/feedback/toast';

/** Returns a function that shows the translated reason of a failed request. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation('errors');
  const showToast = useToast();
  return useCallback(
    (error) => showToast({ icon: CircleAlert, message: t(`request.${toRequestError(error).code}`) }),
    [showToast, t],
  );
}
