import { changePasswordSchema } from '@inbox/domain';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../store/hooks';
import { useToast } from '../../../ui/feedback/toast';
import { FormFields } from '../../../ui/forms/form-fields';
import { ListRow } from '../../../ui/layout/list-row';
import { Sheet } from '../../../ui/sheets/sheet';
import { NewPasswordField, PasswordField } from '../../auth/credential-fields';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { FormSubmit } from '../../requests/form-submit';
import { useRequestForm } from '../../requests/use-request-form';
import { changePassword } from '../settings-thunks';

export function ChangePasswordRow(): ReactNode {
  const { t } = useTranslation('settings');
  const offlineReason = useOfflineReason();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={KeyRound}
        label={t('password.title')}
        hasChevron
        disabledReason={offlineReason}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('password.title')}>
        <ChangePasswordForm onSaved={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}

function ChangePasswordForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useRequestForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(request) {
      await dispatch(changePassword(request));
      onSaved();
      showToast({ icon: Check, message: t('password.changed') });
    },
  });

  return (
    <FormFields>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
      <FormSubmit form={form} label={t('common:save')} />
    </FormFields>
  );
}
