import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/settings';
import { ENGLISH_MESSAGES } from './englishMessages';
import { GERMAN_MESSAGES } from './germanMessages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_MESSAGES };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: ENGLISH_MESSAGES }, de: { translation: GERMAN_MESSAGES } },
    initAsync: false,
    // Translations are plain text: React and the report template do their own escaping.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
