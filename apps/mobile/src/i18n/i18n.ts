// Hermes has no Intl.PluralRules, and i18next reads it during initialization.
import 'intl-pluralrules';
import { isolateText, languageSchema, type Language, type LocalePreference } from '@inbox/domain';
import type { Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { arabicCatalog } from './ar';
import { englishCatalog } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishCatalog;
  }
}

/** Each language is named in itself, so that its readers find it in any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: englishCatalog, ar: arabicCatalog },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

// `{{name, isolate}}` keeps a name or number in its own reading order inside a sentence.
i18n.services.formatter?.add('isolate', (value) => isolateText(String(value)));

/** `system` resolves to the first of `systemLocales` that the app supports. */
export function resolveLanguage(preference: LocalePreference, systemLocales: Locale[]): Language {
  if (preference !== 'system') {
    return preference;
  }
  const supportedLanguages = systemLocales.flatMap(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data ?? [],
  );
  return supportedLanguages[0] ?? 'en';
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ar' ? 'ar' : 'en';
}
