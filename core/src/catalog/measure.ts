import { z } from 'zod';
import { Memo } from '../memo';

export const measureSchema = z.enum(['kg', 'l', 'piece']);
export type Measure = z.infer<typeof measureSchema>;

/** So many kilograms, litres or pieces. */
export const amountSchema = z.object({ value: z.number().positive(), measure: measureSchema });
export type Amount = z.infer<typeof amountSchema>;

export const poundKg = 0.45359237;
export const usGallonLitres = 3.785411784;

/** The unit to show an amount in, and how many kilograms or litres it is. */
function shownUnit({ value, measure }: Amount, locale: string): [symbol: string, size: number] {
  if (!locale.endsWith('-US')) {
    return value < 1 ? [measure === 'kg' ? 'g' : 'ml', 0.001] : [measure, 1];
  }
  // Sizes are kept to a millionth, so a pound may fall just short of one.
  const rounded = value * 1.0001;
  if (measure === 'kg') return rounded < poundKg ? ['oz', poundKg / 16] : ['lb', poundKg];
  return rounded < usGallonLitres ? ['fl oz', usGallonLitres / 128] : ['gal', usGallonLitres];
}

const formats = new Memo<string, Intl.NumberFormat>(32);

/** "500 g", "1,5 l", or "12 oz" for the US. Pieces give the bare number, as their word needs translating. */
export function formatAmount(amount: Amount, locale: string): string {
  const format = formats.get(
    locale,
    () => new Intl.NumberFormat(locale, { maximumFractionDigits: 2 }),
  );
  if (amount.measure === 'piece') return format.format(amount.value);
  const [symbol, size] = shownUnit(amount, locale);
  const value = amount.value / size;
  const isRounded = (symbol === 'g' || symbol === 'ml') && value >= 100;
  return `${format.format(isRounded ? Math.round(value) : value)} ${symbol}`;
}

/** What a price by weight is for, to follow a slash: "kg", "100 g" or "lb", as the store states it. */
export function formatPer(amount: Amount, locale: string): string {
  if (amount.measure === 'kg' && Math.abs(amount.value - poundKg) < 1e-5) return 'lb';
  const isMetric = Number.isInteger(amount.value * 1000);
  return formatAmount(amount, isMetric ? locale.replace(/-US$/, '') : locale).replace(/^1 /, '');
}
