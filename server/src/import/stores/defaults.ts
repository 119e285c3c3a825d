import { classify } from '@grocery/core/matching/classify';
import { currenciesOf } from '../cells/currency';
import type { StoreClues } from '../rows/survey';
import type { StoreSettings } from './settings';

const britain = { locale: 'en-GB', currency: 'GBP', timeZone: 'Europe/London' };

/** Settings that go together. Of several that fit, the first is taken. */
const markets = [
  britain,
  { locale: 'en-US', currency: 'USD', timeZone: 'America/New_York' },
  { locale: 'en-CA', currency: 'CAD', timeZone: 'America/Toronto' },
  { locale: 'en-AU', currency: 'AUD', timeZone: 'Australia/Sydney' },
  { locale: 'en-NZ', currency: 'NZD', timeZone: 'Pacific/Auckland' },
  { locale: 'en-IE', currency: 'EUR', timeZone: 'Europe/Dublin' },
  { locale: 'en-IN', currency: 'INR', timeZone: 'Asia/Kolkata' },
  { locale: 'en-PK', currency: 'PKR', timeZone: 'Asia/Karachi' },
  { locale: 'en-SG', currency: 'SGD', timeZone: 'Asia/Singapore' },
  { locale: 'en-ZA', currency: 'ZAR', timeZone: 'Africa/Johannesburg' },
  { locale: 'de-DE', currency: 'EUR', timeZone: 'Europe/Berlin' },
  { locale: 'de-AT', currency: 'EUR', timeZone: 'Europe/Vienna' },
  { locale: 'de-CH', currency: 'CHF', timeZone: 'Europe/Zurich' },
  { locale: 'hr-HR', currency: 'EUR', timeZone: 'Europe/Zagreb' },
  { locale: 'fr-FR', currency: 'EUR', timeZone: 'Europe/Paris' },
  { locale: 'es-ES', currency: 'EUR', timeZone: 'Europe/Madrid' },
  { locale: 'it-IT', currency: 'EUR', timeZone: 'Europe/Rome' },
  { locale: 'nl-NL', currency: 'EUR', timeZone: 'Europe/Amsterdam' },
  { locale: 'pl-PL', currency: 'PLN', timeZone: 'Europe/Warsaw' },
  { locale: 'cs-CZ', currency: 'CZK', timeZone: 'Europe/Prague' },
  { locale: 'sv-SE', currency: 'SEK', timeZone: 'Europe/Stockholm' },
  { locale: 'nb-NO', currency: 'NOK', timeZone: 'Europe/Oslo' },
  { locale: 'da-DK', currency: 'DKK', timeZone: 'Europe/Copenhagen' },
  { locale: 'ja-JP', currency: 'JPY', timeZone: 'Asia/Tokyo' },
];

/** Detects the language by the headers, then by the currency, then by the names that the lexicon knows. */
function detectLanguage(
  names: string[],
  nameHeader: string,
  currencies: readonly string[],
): string | undefined {
  if (/^naziv/i.test(nameHeader)) return 'hr';
  // This saves building the German lexicon.
  if (currencies.includes('GBP') || currencies.includes('USD')) return 'en';
  const countKnownNames = (locale: string) =>
    names.filter(
      (name) =>
        classify({ name, brand: null, keywords: [], category: null }, locale).kinds.length > 0,
    ).length;
  const difference = countKnownNames('de-DE') - countKnownNames('en-GB');
  if (difference === 0) return undefined;
  return difference > 0 ? 'de' : 'en';
}

/**
 * Fills in what was not given for a new store: from its file, then from the other stores, the most
 * usual first. The currency is missing only for a given locale that nothing here knows.
 */
export function chooseSettings(
  given: Partial<StoreSettings>,
  file: { clues: StoreClues[]; nameHeader: string },
  others: StoreSettings[],
): Omit<StoreSettings, 'currency'> & { currency: string | undefined } {
  const [commonest] = file.clues.flatMap(({ signs }) => [...signs]).sort((a, b) => b[1] - a[1]);
  const currencies = given.currency ? [given.currency] : currenciesOf(commonest?.[0] ?? '');
  const region = given.locale && new Intl.Locale(given.locale).maximize().region;
  const names = file.clues.flatMap(({ someNames }) => someNames);
  const language = given.locale ? undefined : detectLanguage(names, file.nameHeader, currencies);

  const inRegion = ({ locale }: StoreSettings) => !region || locale.endsWith(`-${region}`);
  const tests: ((market: StoreSettings) => boolean)[] = [
    inRegion,
    ({ currency }) => currencies.includes(currency),
    ({ timeZone }) => timeZone === given.timeZone,
    ({ locale }) => locale.startsWith(language ?? ''),
  ];
  const [market = britain] = tests.reduce(
    (left, fits) => (left.some(fits) ? left.filter(fits) : left),
    [...others, ...markets],
  );

  const usual = inRegion(market) ? market.currency : undefined;
  return {
    locale: given.locale ?? market.locale.replace(/^[a-z]+/, (own) => language ?? own),
    currency: currencies.find((currency) => currency === usual) ?? currencies[0] ?? usual,
    timeZone: given.timeZone ?? (inRegion(market) ? market.timeZone : 'UTC'),
  };
}
