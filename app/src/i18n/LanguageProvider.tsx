import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { useProfile } from '../data/shopper/hooks';
import { createTranslator } from './create';
import { shownLocale } from './locale';

/** Shows the app in her chosen language, or else in the phone's. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const locale = shownLocale(useProfile().locale);
  const [translator] = useState(() => createTranslator(locale));
  useEffect(() => {
    if (translator.language !== locale) void translator.changeLanguage(locale);
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [translator, locale]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
