import { isolateText, type Language } from '@inbox/domain';
import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';
import { arabicCatalog } from './ar';
import { englishCatalog } from './en';
import { formatInteger } from './formats';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalog };
  }
}

/** Each language is named in itself, so that its readers find it in any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: englishCatalog }, ar: { translation: arabicCatalog } },
  lng: 'en',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

// `{{name, isolate}}` keeps a name in its own reading order inside a sentence.
i18n.services.formatter?.add('isolate', (value) => isolateText(String(value)));
i18n.services.formatter?.add('integer', (value) => formatInteger(Number(value)));

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ar' ? 'ar' : 'en';
}
