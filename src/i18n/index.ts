import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatInteger } from '../utils/numbers';
import { en } from './en';
import { ms } from './ms';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, ms: { translation: ms }, zh: { translation: zh } },
  initAsync: false,
  // React renders strings as text. HTML exports escape their own values.
  interpolation: { escapeValue: false },
});

// Replaces the built-in format, which follows the locale; ours is the same on every phone.
i18n.services.formatter?.add('number', (value: number) => formatInteger(value));
