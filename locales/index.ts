import { createInstance } from 'i18next';
import app from './en/app.json';
import cleanup from './en/cleanup.json';
import editor from './en/editor.json';
import exporting from './en/exports.json';
import library from './en/library.json';
import references from './en/references.json';
import search from './en/search.json';
import sync from './en/sync.json';

const en = {
  ...app,
  ...cleanup,
  ...editor,
  ...exporting,
  ...library,
  ...references,
  ...search,
  ...sync,
};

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
