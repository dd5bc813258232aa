import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../../store/auth/auth-thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectOutboxEntries } from '../../../store/outbox/outbox-slice';
import { Banner } from '../../../ui/feedback/banner';
import { ListRow } from '../../../ui/layout/list-row';
import { ConfirmSheet } from '../../../ui/sheets/confirm-sheet';
import { useErrorToast } from '../../requests/use-error-toast';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const unsentCount = useAppSelector((state) => selectOutboxEntries(state).length);
  const hasUnsentMessages = unsentCount > 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow icon={LogOut} label={t('signOut.action')} onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        icon={LogOut}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t(hasUnsentMessages ? 'signOut.discardAction' : 'signOut.action')}
        isDestructive={hasUnsentMessages}
        onConfirm={() => void dispatch(signOut()).catch(showErrorToast)}
      >
        {hasUnsentMessages && (
          <Banner isRounded icon={TriangleAlert} message={t('signOut.unsentMessages', { count: unsentCount })} />
        )}
      </ConfirmSheet>
    </>
  );
}
