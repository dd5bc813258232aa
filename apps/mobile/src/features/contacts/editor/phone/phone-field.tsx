import { spacing } from '@inbox/design-tokens';
import { isolateText, parsePhoneInput, type Country } from '@inbox/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../../../i18n/i18n';
import { Pressable } from '../../../../ui/controls/pressable';
import { Icon } from '../../../../ui/display/icon';
import { TextField } from '../../../../ui/forms/text-field';
import { Sheet } from '../../../../ui/sheets/sheet';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../../ui/text/text';
import { useDirection } from '../../../../ui/theme/direction';
import { createThemedStyles } from '../../../../ui/theme/theme';
import type { ContactFormControl } from '../contact-form';
import { formatCallingCode, getCountryFlag, getCountryName } from './countries';
import { CountryList } from './country-list';
import { extractCallingCode, hasCallingCode } from './phone-input';

interface PhoneFieldProps {
  control: ContactFormControl;
  onSubmitEditing: () => void;
}

/** A phone number reads from left to right in Arabic too, so the calling code is always on the left. */
export function PhoneField({ control, onSubmitEditing }: PhoneFieldProps): ReactNode {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const language = useLanguage();
  const isRightToLeft = useDirection() === 'rtl';
  const { field, fieldState } = useController({ control, name: 'phone' });
  const { country, text } = field.value;
  const countryButton = (
    <CountryButton country={country} onChange={(nextCountry) => field.onChange({ country: nextCountry, text })} />
  );

  function getErrorMessage(): string | null {
    const result = parsePhoneInput(text, country);
    if (!fieldState.invalid || result.isValid) {
      return null;
    }
    return hasCallingCode(text)
      ? t('phone.invalid')
      : t(`phone.${result.error}`, { country: getCountryName(country, language) });
  }

  return (
    <TextField
      ref={field.ref}
      label={t('fields.phone')}
      placeholder={t('editor.optional')}
      inputMode="tel"
      autoComplete="off"
      enterKeyHint="next"
      submitBehavior="submit"
      value={text}
      error={getErrorMessage()}
      leading={!isRightToLeft && countryButton}
      trailing={isRightToLeft && countryButton}
      onChangeText={(nextText) => field.onChange(extractCallingCode({ country, text: nextText }))}
      onBlur={field.onBlur}
      onSubmitEditing={onSubmitEditing}
      style={styles.input}
    />
  );
}

function CountryButton({ country, onChange }: { country: Country; onChange: (country: Country) => void }): ReactNode {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const language = useLanguage();
  const isRightToLeft = useDirection() === 'rtl';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const callingCode = formatCallingCode(country);

  function handleSelect(selectedCountry: Country): void {
    setIsSheetOpen(false);
    onChange(selectedCountry);
  }

  return (
    <>
      <Pressable
        aria-label={t('phone.selectedCountry', { country: getCountryName(country, language), callingCode })}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.countryButton, isRightToLeft && styles.reversed]}
      >
        <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>{getCountryFlag(country)}</Text>
        <Text weight={500} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {isolateText(callingCode)}
        </Text>
        <Icon icon={ChevronDown} size={16} color="textSecondary" />
        <View style={styles.separator} />
      </Pressable>
      <Sheet isTall isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('phone.country')}>
        <CountryList selectedCountry={country} onSelect={handleSelect} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { paddingHorizontal: 0, textAlign: 'left', writingDirection: 'ltr' },
  countryButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  reversed: { flexDirection: 'row-reverse' },
  separator: { width: 1, height: 24, backgroundColor: colors.border },
}));
