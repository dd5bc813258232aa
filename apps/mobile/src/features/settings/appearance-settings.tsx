import { localePreferenceSchema, themePreferenceSchema } from '@inbox/domain';
import type { LucideIcon } from 'lucide-react-native';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferences/preferences-slice';
import { ListGroup } from '../../ui/layout/list-group';
import { ListRow } from '../../ui/layout/list-row';
import { OptionRow } from '../../ui/sheets/option-row';
import { Sheet } from '../../ui/sheets/sheet';
import { changeAppearance } from './settings-thunks';

const THEME_ICONS = { light: Sun, dark: Moon, system: Smartphone };

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  return (
    <ListGroup title={t('appearance.title')}>
      <PreferenceRow
        icon={Languages}
        label={t('appearance.language')}
        options={localePreferenceSchema.options}
        selectedOption={preferences.locale}
        getOptionLabel={(locale) => (locale === 'system' ? t('appearance.system') : LANGUAGE_NAMES[locale])}
        onSelect={(locale) => dispatch(changeAppearance({ locale }))}
      />
      <PreferenceRow
        icon={Moon}
        label={t('appearance.theme')}
        options={themePreferenceSchema.options}
        optionIcons={THEME_ICONS}
        selectedOption={preferences.theme}
        getOptionLabel={(theme) => t(`appearance.${theme}`)}
        onSelect={(theme) => dispatch(changeAppearance({ theme }))}
      />
    </ListGroup>
  );
}

interface PreferenceRowProps<Option extends string> {
  icon: LucideIcon;
  label: string;
  options: Option[];
  optionIcons?: Record<Option, LucideIcon>;
  selectedOption: Option;
  getOptionLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
}

function PreferenceRow<Option extends string>({
  icon,
  label,
  options,
  optionIcons,
  selectedOption,
  getOptionLabel,
  onSelect,
}: PreferenceRowProps<Option>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOption(option: Option): void {
    setIsSheetOpen(false);
    onSelect(option);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={getOptionLabel(selectedOption)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={label}>
        {options.map((option) => (
          <OptionRow
            key={option}
            icon={optionIcons?.[option]}
            label={getOptionLabel(option)}
            isSelected={option === selectedOption}
            onPress={() => selectOption(option)}
          />
        ))}
      </Sheet>
    </>
  );
}
