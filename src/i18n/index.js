import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as english from './en';

/** Components use `useTranslation`; code outside React uses `i18n.t`. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  // Strings are rendered as text, never as HTML.
  interpolation: { escapeValue: false },
});
