import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as english from './en';

/** Components and hooks translate with `useTranslation`. All other code calls `i18n.t`. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  // Without this option, every lookup first tests whether its key is a sentence.
  keySeparator: '.',
  // Strings are rendered as text, never as HTML.
  interpolation: { escapeValue: false },
});
