// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { once } from 'es-toolkit/function';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { getDeviceLocale } from './device-locale';
import { englishMessages } from './english-messages';
import { shortenName } from './name-format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

/** Components call `useTranslation()`; code outside React calls `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: englishMessages } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

const getCountFormat = once(() => new Intl.NumberFormat(getDeviceLocale()));

// The built-in `{{count, number}}` follows `lng`, not the device.
i18n.services.formatter?.add('number', (value: number) => getCountFormat().format(value));
i18n.services.formatter?.add('short', (name: string) => shortenName(name));
