import { spacing } from '@inbox/design-tokens';
import { MAX_NAME_LENGTH, updateUserSchema } from '@inbox/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectCurrentUser } from '../../../store/auth/auth-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Pressable } from '../../../ui/controls/pressable';
import { Avatar } from '../../../ui/display/avatar';
import { Icon } from '../../../ui/display/icon';
import { useToast } from '../../../ui/feedback/toast';
import { FormFields } from '../../../ui/forms/form-fields';
import { FormTextField } from '../../../ui/forms/form-text-field';
import { Sheet } from '../../../ui/sheets/sheet';
import { MAX_PINNED_FONT_SCALE, Text } from '../../../ui/text/text';
import { useHasLargeText } from '../../../ui/text/use-has-large-text';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { FormSubmit } from '../../requests/form-submit';
import { useRequestForm } from '../../requests/use-request-form';
import { updateCurrentUser } from '../settings-thunks';

const profileFormSchema = updateUserSchema.pick({ displayName: true }).required();

export function ProfileRow(): ReactNode {
  const { t } = useTranslation('settings');
  const user = useAppSelector(selectCurrentUser);
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const hasLargeText = useHasLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!user) {
    return null;
  }

  return (
    <>
      <Pressable
        feedback="highlight"
        accessibilityHint={t('profile.title')}
        // `disabledReason` would dim the name and the email, which must stay readable offline.
        onPress={() => (offlineReason ? showToast({ message: offlineReason }) : setIsSheetOpen(true))}
        style={styles.row}
      >
        {!hasLargeText && <Avatar id={user.id} name={user.displayName} imageUrl={user.avatarUrl} size={52} />}
        <View style={styles.texts}>
          <Text variant="headline" numberOfLines={1}>
            {user.displayName}
          </Text>
          <Text variant="subhead" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {user.email}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </Pressable>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('profile.title')}>
        <ProfileForm displayName={user.displayName} onSaved={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}

function ProfileForm({ displayName, onSaved }: { displayName: string; onSaved: () => void }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const form = useRequestForm({
    schema: profileFormSchema,
    defaultValues: { displayName },
    onSubmit: (changes) => dispatch(updateCurrentUser(changes)).then(onSaved),
  });

  return (
    <FormFields>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        invalidMessage={t('profile.nameMissing')}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormSubmit form={form} label={t('common:save')} />
    </FormFields>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  texts: { flex: 1 },
});
