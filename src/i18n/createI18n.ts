import 'intl-pluralrules';
import {DEFAULT_LOCALE, type Locale} from '@sillage/domain/users/locale';
import {createInstance, type i18n} from 'i18next';
import {en} from './en';
import {fr} from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Returns an initialised instance for `I18nextProvider`. */
export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: DEFAULT_LOCALE,
    resources: {en: {translation: en}, fr: {translation: fr}},
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: {escapeValue: false},
  });
  return instance;
}
