// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import i18next, { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatNumber } from './format';
import ar from './languages/ar.json';
import en from './languages/en.json';

const DIRECTIONS = { en: 'ltr', ar: 'rtl' };
const DEFAULT_LANGUAGE = 'en';

export const LANGUAGES = Object.keys(DIRECTIONS);

addPlugin(initReactI18next).init({
  resources: { en: { translation: en }, ar: { translation: ar } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  interpolation: { escapeValue: false },
});
i18next.services.formatter.add('amount', formatNumber);

export { i18next };

/** Returns `preference`, or for 'system' the first of the phone's `locales` that is supported. */
export function resolveLanguage(preference, locales) {
  if (preference !== 'system') return preference;
  const languageCodes = locales.map((locale) => locale.languageCode);
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
}

export function getDirection(language) {
  return DIRECTIONS[language];
}
