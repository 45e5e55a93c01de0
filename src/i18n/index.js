import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as english from './en';

/**
 * Components use `useTranslation`. Code outside React uses `i18n.t`, and so do the cells of a long
 * list or a grid, because the hook copies the instance each time it mounts.
 */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  // Without this option, every lookup first tests whether its key is a sentence.
  keySeparator: '.',
  // Strings are rendered as text, never as HTML.
  interpolation: { escapeValue: false },
});
