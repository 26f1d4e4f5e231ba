import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './resources/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: { ...en } },
  initAsync: false,
  // Text is rendered by React Native, never as HTML.
  interpolation: { escapeValue: false },
});

export default i18next;
