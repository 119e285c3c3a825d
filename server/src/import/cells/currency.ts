const codes = new Set(Intl.supportedValuesOf('currency'));

const dollars = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'MXN', 'ARS', 'CLP', 'COP'];
const cents = [...dollars, 'EUR', 'ZAR'];

const minorSigns = new Map(
  Object.entries({ p: ['GBP'], '¢': cents, c: cents, ct: ['EUR'], cent: cents, cents }),
);

const signs = new Map([
  ...minorSigns,
  ...Object.entries({
    '£': ['GBP'],
    '€': ['EUR'],
    euro: ['EUR'],
    euros: ['EUR'],
    $: dollars,
    us$: ['USD'],
    c$: ['CAD'],
    ca$: ['CAD'],
    a$: ['AUD'],
    au$: ['AUD'],
    nz$: ['NZD'],
    r$: ['BRL'],
    fr: ['CHF'],
    sfr: ['CHF'],
    kr: ['SEK', 'NOK', 'DKK', 'ISK'],
    zł: ['PLN'],
    kč: ['CZK'],
    ft: ['HUF'],
    lei: ['RON'],
    r: ['ZAR'],
    rs: ['INR', 'PKR', 'LKR', 'NPR'],
    '₹': ['INR'],
    '¥': ['JPY', 'CNY'],
    '₩': ['KRW'],
    '₺': ['TRY'],
    '₪': ['ILS'],
    '₱': ['PHP'],
    '₴': ['UAH'],
  }),
]);

export function isCurrency(code: string): boolean {
  return codes.has(code);
}

/** The currencies that a sign or code may stand for, the likeliest first. None for another word. */
export function currenciesOf(sign: string): readonly string[] {
  return (
    signs.get(sign) ?? signs.get(sign.toLowerCase()) ?? [sign.toUpperCase()].filter(isCurrency)
  );
}

/** As in "85p" and "99¢". */
export function isMinorSign(sign: string): boolean {
  return minorSigns.has(sign.toLowerCase());
}

/** The currency's sign or code in a header or a phrase, such as "Price (EUR)" or "2 for £3". */
export function signIn(text: string): string | undefined {
  return /[£€$¥₹]|(?<![a-z])(?:eur|gbp|usd|cad|aud|nzd|chf)(?![a-z])/i.exec(text)?.[0];
}
