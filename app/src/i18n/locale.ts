import { getLocales } from 'expo-localization';

export const languages = ['en', 'de'] as const;
export type Language = (typeof languages)[number];

export function languageOf(locale: string | null): Language | undefined {
  const code = locale?.split(/[-_]/)[0]?.toLowerCase();
  return languages.find((language) => language === code);
}

/** The chosen language, or else the phone's, with the phone's region for money and dates. */
export function shownLocale(chosen: string | null): string {
  const phone = getLocales();
  const language =
    [chosen, ...phone.map(({ languageTag }) => languageTag)].map(languageOf).find(Boolean) ?? 'en';
  const region = phone[0].regionCode;
  return region ? `${language}-${region}` : language;
}
