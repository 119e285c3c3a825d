import { z } from 'zod';
import { Memo } from '../memo';

/** Whole minor units: 199 is 1.99. The top is what a PostgreSQL integer holds. */
export const moneySchema = z.int().min(0).max(2_147_483_647);
export type Money = z.infer<typeof moneySchema>;

// From ISO 4217, since Intl's figures differ between a phone and the server.
const withoutMinorUnit = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const withThousandths = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

/** 2 for euros, 0 for yen. */
export function minorDigits(currency: string): number {
  if (withoutMinorUnit.has(currency)) return 0;
  return withThousandths.has(currency) ? 3 : 2;
}

const formats = new Memo<string, Intl.NumberFormat>(64);

function format(style: 'currency' | 'decimal', minor: Money, currency: string, locale: string) {
  const digits = minorDigits(currency);
  const make = () =>
    new Intl.NumberFormat(locale, {
      style,
      currency,
      useGrouping: style === 'currency',
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  return formats.get(`${style} ${currency} ${locale}`, make).format(minor / 10 ** digits);
}

export function formatMoney(minor: Money, currency: string, locale: string): string {
  return format('currency', minor, currency, locale);
}

/** An amount as it stands in a text field, which `readTypedMoney` reads back. */
export function typedMoneyText(minor: Money, currency: string, locale: string): string {
  return format('decimal', minor, currency, locale);
}

/**
 * Reads an amount that a shopper typed. Point and comma both mark decimals, since a phone's keypad
 * follows its region and not the app's language. More decimals than the currency has are refused.
 */
export function readTypedMoney(text: string, currency: string): Money | null {
  const [, whole = '', fraction = ''] =
    /^[£$€]? ?(\d*)(?:[.,](\d*))? ?[£$€]?$/.exec(text.trim()) ?? [];
  const digits = minorDigits(currency);
  if (whole + fraction === '' || fraction.length > digits) return null;
  return moneySchema.safeParse(Number(whole + fraction.padEnd(digits, '0'))).data ?? null;
}
