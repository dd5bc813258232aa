import { spacing } from '@inbox/design-tokens';
import { MAX_NAME_LENGTH, type Contact } from '@inbox/domain';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spinner } from '../../../ui/feedback/spinner';
import { FormFields } from '../../../ui/forms/form-fields';
import { FormTextField } from '../../../ui/forms/form-text-field';
import { HeaderTextButton, NavigationHeader } from '../../../ui/layout/headers';
import { navigateBack } from '../../../ui/layout/navigate-back';
import { Screen } from '../../../ui/layout/screen';
import { ScrollEdge, useScrollEdge } from '../../../ui/layout/scroll-edge';
import { UnsavedChangesGuard } from '../../../ui/sheets/unsaved-changes-guard';
import { OfflineBanner } from '../../requests/offline-banner';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { CustomFieldInputs } from './custom-fields/custom-field-inputs';
import { PhoneField } from './phone/phone-field';
import { SaveFailure } from './save-failure';
import { TagsField } from './tags-field';
import { useContactForm } from './use-contact-form';

/** Keeps the error below the focused field above the keyboard. */
const KEYBOARD_OFFSET = 64;

/** Edits `contact`, or creates a contact when it is undefined. */
export function ContactEditor({ contact }: { contact?: Contact }): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const insets = useSafeAreaInsets();
  const offlineReason = useOfflineReason();
  const { isScrolled, scrollProps } = useScrollEdge();
  const form = useContactForm(contact);
  const { control, savedContactId } = form;
  const isNew = contact === undefined;

  // Navigation waits for the render that follows the save, because `UnsavedChangesGuard` blocks it until then.
  useEffect(() => {
    if (savedContactId === null) {
      return;
    }
    if (isNew) {
      router.replace(`/contacts/${savedContactId}`);
    } else {
      navigateBack();
    }
  }, [savedContactId, isNew]);

  return (
    <Screen background="backgroundGrouped">
      <NavigationHeader
        title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
        leading={<HeaderTextButton weight={400} label={t('common:cancel')} onPress={navigateBack} />}
        trailing={
          form.isSaving ? (
            <Spinner color="accentText" />
          ) : (
            <HeaderTextButton
              weight={600}
              label={t('common:save')}
              disabledReason={offlineReason}
              onPress={form.submit}
            />
          )
        }
      />
      <OfflineBanner message={t('card.offline')} />
      {form.saveError && <SaveFailure error={form.saveError} onDismiss={form.clearSaveError} />}
      <ScrollEdge isVisible={isScrolled} />
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <FormFields>
          <FormTextField
            control={control}
            name="name"
            label={t('fields.name')}
            invalidMessage={t('editor.nameRequired')}
            maxLength={MAX_NAME_LENGTH}
            autoFocus={isNew}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('phone')}
          />
          <PhoneField control={control} onSubmitEditing={() => form.setFocus('email')} />
          <FormTextField
            control={control}
            name="email"
            label={t('fields.email')}
            placeholder={t('editor.optional')}
            invalidMessage={t('editor.invalidEmail')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <TagsField control={control} />
          <CustomFieldInputs control={control} />
        </FormFields>
      </KeyboardAwareScrollView>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
