import type { Language } from '@inbox/domain';
import { i18n, LANGUAGE_NAMES, useLanguage } from './i18n';

const LANGUAGE_STORAGE_KEY = 'inbox-language';

/** Uses the language that was chosen in this browser, or else the browser's own. */
export function applyPreferredLanguage(): void {
  const languageTag = localStorage.getItem(LANGUAGE_STORAGE_KEY) ?? navigator.language;
  applyLanguage(languageTag.startsWith('ar') ? 'ar' : 'en');
}

export function useLanguageSwitch(): { otherLanguageName: string; switchLanguage: () => void } {
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';
  return {
    otherLanguageName: LANGUAGE_NAMES[otherLanguage],
    switchLanguage: () => {
      localStorage.setItem(LANGUAGE_STORAGE_KEY, otherLanguage);
      applyLanguage(otherLanguage);
    },
  };
}

/** Mantine's `DirectionProvider` observes the `dir` attribute. */
function applyLanguage(language: Language): void {
  document.documentElement.lang = language;
  document.documentElement.dir = i18n.dir(language);
  void i18n.changeLanguage(language);
}
