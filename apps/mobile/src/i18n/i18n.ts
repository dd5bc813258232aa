// Hermes has no Intl.PluralRules, and i18next reads it during initialization.
import 'intl-pluralrules';
import type { Language } from '@inbox/domain';
import { isolateText } from '@inbox/domain';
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

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ar' ? 'ar' : 'en';
}
