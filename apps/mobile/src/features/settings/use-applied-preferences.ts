import { colorsByScheme, type ColorScheme } from '@inbox/design-tokens';
import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useDevice } from '../../device/device';
import { i18n, resolveLanguage } from '../../i18n/i18n';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferences/preferences-slice';

/** Switches the translations to the preferred language. */
export function useAppliedLanguage(): void {
  const { locale } = useAppSelector(selectPreferences);
  const language = resolveLanguage(locale, useLocales());

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}

/** Applies the preferred theme to the system's views, and returns the resulting color scheme. */
export function useAppliedColorScheme(): ColorScheme {
  const { appearance } = useDevice();
  const { theme } = useAppSelector(selectPreferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => appearance.setTheme(theme), [appearance, theme]);
  useEffect(() => appearance.setWindowColor(colorsByScheme[scheme].background), [appearance, scheme]);

  return scheme;
}
