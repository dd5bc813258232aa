import { spacing } from '@inbox/design-tokens';
import { isolateText, type Country } from '@inbox/domain';
import Check from 'lucide-react-native/icons/check';
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../../i18n/i18n';
import { Icon } from '../../../../ui/display/icon';
import { SearchField } from '../../../../ui/forms/search-field';
import { ActionRow } from '../../../../ui/sheets/action-row';
import { NoMatchText } from '../../../../ui/sheets/sheet-texts';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../../ui/text/text';
import { formatCallingCode, getCountryFlag, getCountryName, listCountries, matchesCountry } from './countries';

const INITIAL_ROW_COUNT = 16;

interface CountryListProps {
  selectedCountry: Country;
  onSelect: (country: Country) => void;
}

export function CountryList({ selectedCountry, onSelect }: CountryListProps): ReactNode {
  const { t } = useTranslation('contacts');
  const language = useLanguage();
  const [search, setSearch] = useState('');
  const countries = useMemo(() => listCountries(selectedCountry, language), [selectedCountry, language]);
  const matches = useMemo(() => countries.filter((country) => matchesCountry(country, search)), [countries, search]);
  // The full list renders in the background, so that it delays neither the opening of the sheet nor a keystroke.
  const visibleCountries = useDeferredValue(matches, matches.slice(0, INITIAL_ROW_COUNT));

  return (
    <>
      <SearchField
        value={search}
        onChangeText={setSearch}
        placeholder={t('phone.searchCountries')}
        style={styles.search}
      />
      {visibleCountries.length === 0 && <NoMatchText>{t('phone.noCountry')}</NoMatchText>}
      {visibleCountries.map((country) => (
        <CountryRow key={country} country={country} isSelected={country === selectedCountry} onSelect={onSelect} />
      ))}
    </>
  );
}

interface CountryRowProps extends Pick<CountryListProps, 'onSelect'> {
  country: Country;
  isSelected: boolean;
}

const CountryRow = memo(function CountryRow({ country, isSelected, onSelect }: CountryRowProps) {
  const language = useLanguage();
  return (
    <ActionRow
      role="radio"
      aria-checked={isSelected}
      label={getCountryName(country, language)}
      leading={
        <Text variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {getCountryFlag(country)}
        </Text>
      }
      trailing={
        <>
          {isSelected && <Icon icon={Check} color="accentText" />}
          <Text color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {isolateText(formatCallingCode(country))}
          </Text>
        </>
      }
      onPress={() => onSelect(country)}
    />
  );
});

const styles = StyleSheet.create({
  search: { marginBottom: spacing.sm },
});
