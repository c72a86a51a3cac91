import { createInstance } from 'i18next';
import en from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Wording only ever becomes React text, never markup.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
