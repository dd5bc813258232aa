import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import type { OutgoingMessage } from '../../store/outbox/outbox-entry';
import { enqueueMessage } from '../../store/outbox/outbox-thunks';
import { useToast } from '../../ui/feedback/toast';

/** The returned function calls `onQueued` once `message` is on disk. It ignores a second tap until then. */
export function useEnqueueMessage(conversationId: string): (message: OutgoingMessage, onQueued: () => void) => void {
  const { t } = useTranslation('composer');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isEnqueuing = useRef(false);

  return (message, onQueued) => {
    if (isEnqueuing.current) {
      return;
    }
    isEnqueuing.current = true;
    void dispatch(enqueueMessage(conversationId, message))
      .then(onQueued, () => showToast({ message: t('saveFailed'), icon: CircleAlert }))
      .finally(() => {
        isEnqueuing.current = false;
      });
  };
}
