import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { common } from './en/common';
import { home } from './en/home';

/** Starts with what Home needs. `namespaces.ts` adds the other screens' text. */
export const i18n = i18next.createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: { common, home } },
  initAsync: false,
  // React escapes what it draws, and a user's text is never read as a key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
