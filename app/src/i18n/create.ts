// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import * as de from './de';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** `locale` may name a region (`de-AT`), which then shapes money and dates. */
export function createTranslator(locale: string): i18n {
  const translator = createInstance();
  void translator.init({
    resources: {
      en: { translation: { ...en } },
      de: { translation: { ...de } satisfies typeof en },
    },
    lng: locale,
    fallbackLng: 'en',
    initAsync: false,
    // React shows every value as text.
    interpolation: { escapeValue: false },
  });
  return translator;
}
