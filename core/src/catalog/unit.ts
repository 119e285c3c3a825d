import { poundKg, usGallonLitres, type Amount, type Measure } from './measure';

const imperialGallonLitres = 4.54609;

/** A unit's words, its measure and its size, then its size in the US where that differs. */
const table: [words: string, measure: Measure, value: number, usValue?: number][] = [
  ['kg kgs kilo kilos kilogram kilograms kilogramm', 'kg', 1],
  ['g gr gm gms gram grams gramm gramme grammes', 'kg', 0.001],
  ['dag dkg deka', 'kg', 0.01],
  ['pfund', 'kg', 0.5],
  ['lb lbs pound pounds', 'kg', poundKg],
  ['oz ounce ounces', 'kg', poundKg / 16],
  ['l lt ltr ltrs litre litres liter liters', 'l', 1],
  ['dl', 'l', 0.1],
  ['cl', 'l', 0.01],
  ['ml millilitre millilitres milliliter milliliters', 'l', 0.001],
  ['floz fluidounce fluidounces', 'l', imperialGallonLitres / 160, usGallonLitres / 128],
  ['pt pint pints', 'l', imperialGallonLitres / 8, usGallonLitres / 8],
  ['qt quart quarts', 'l', imperialGallonLitres / 4, usGallonLitres / 4],
  ['gal gallon gallons', 'l', imperialGallonLitres, usGallonLitres],
  ['piece pieces pc pcs ct count counts stück stueck stuck stk kom', 'piece', 1],
  ['dozen doz dutzend', 'piece', 12],
];

const units = new Map(
  table.flatMap(([words, measure, value, usValue = value]) =>
    words.split(' ').map((word) => [word, { measure, value, usValue }] as const),
  ),
);

/** The source of a regular expression for any unit's word, in lower case. */
export const unitPattern = `(?:fl\\.? ?oz|fluid ounces?|${[...units.keys()]
  .sort((a, b) => b.length - a.length)
  .join('|')})`;

/** What one of a unit is. Canadian shelves carry US packs, so their pints and fluid ounces are the US ones. */
export function readUnit(word: string, locale: string): Amount | null {
  const unit = units.get(word) ?? units.get(word.toLowerCase().replace(/[. ]/g, ''));
  if (!unit) return null;
  return { value: /-(US|CA)$/.test(locale) ? unit.usValue : unit.value, measure: unit.measure };
}

/** Reads "1.5", "1,5" or "1/2". Only before three digits does the locale decide what a mark means. */
export function readNumber(text: string, locale: string): number {
  const slash = text.indexOf('/');
  if (slash > 0) return Number(text.slice(0, slash)) / Number(text.slice(slash + 1));
  const grouped = locale.startsWith('en') ? /^[1-9]\d?,\d{3}$/ : /^[1-9]\d?\.\d{3}$/;
  return Number(grouped.test(text) ? text.replace(/[.,]/, '') : text.replace(',', '.'));
}

/** A multiple of an amount, rounded so that 6 x 0.33 is 1.98. */
export function times({ value, measure }: Amount, factor: number): Amount {
  return { value: Math.round(value * factor * 1e6) / 1e6, measure };
}
