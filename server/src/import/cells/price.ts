import { minorDigits, type Money } from '@grocery/core/catalog/money';
import type { Cell } from '../files/sheet';
import { Skip } from '../rows/skip';
import { currenciesOf, isMinorSign } from './currency';

export type DecimalMark = '.' | ',';

export interface PriceStyle {
  currency: string;
  /** Null where neither the column nor the store's locale settles it. */
  decimalMark: DecimalMark | null;
  /** The header says that figures are cents or pence. */
  isMinor?: boolean;
}

const label =
  /^(?:(?:actual|current|sales?|regular|our|price|now|only|just|was|rrp|nur|je|jetzt|statt|uvp|preis|aktionspreis)\b:? ?)+|^=?['"]|['"]$| ?\*+$/gi;
const sign = String.raw`[\p{L}\p{Sc}]{1,5}`;
const shape = new RegExp(
  String.raw`^(?:([A-Z]{3}) )?(?:(${sign})(?:(?<=\p{L})\.)? ?)?([.,]?\d(?:[\d.,'’ ]*\d)?)([.,][-–—]{1,2})?(?: ?(${sign})\.?)?$`,
  'u',
);
const scientific = /^\d(?:[.,]\d+)?e[+-]0?\d$/i;
const plain = /^([£$€])?(\d+(?:[.,]\d+)?)$/;

/** Parts a price into its figure and its currency signs. Null for anything else. */
export function splitPrice(text: string): { figure: string; signs: string[] } | null {
  const [, usualSign, usualFigure] = plain.exec(text) ?? [];
  if (usualFigure) return { figure: usualFigure, signs: usualSign ? [usualSign] : [] };
  if (text.length > 60) return null;
  if (scientific.test(text))
    return { figure: Number(text.replace(',', '.')).toFixed(4), signs: [] };
  const [, code, before, figure, dash, after] =
    shape.exec(
      text
        .normalize('NFKC')
        .replace(label, '')
        .replace(/^[-–](?=,\d)/, '0'),
    ) ?? [];
  const signs = [code, before, after].filter((found) => found !== undefined);
  if (!figure || signs.some((found) => currenciesOf(found).length === 0)) return null;
  return { figure: dash ? `${figure}${dash.charAt(0)}00` : figure, signs };
}

const withPoint = /^(?:\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d+)?$/;
const withComma = /^(?:\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,\d+)?$/;

/** The decimal mark that a figure proves. "1.299" and "12" prove none. */
export function markShownBy(figure: string): DecimalMark | null {
  const isPoint = withPoint.test(figure);
  if (isPoint === withComma.test(figure)) return null;
  return isPoint ? '.' : ',';
}

const notAPrice = new Skip('bad-price', 'is not a price');

export function readFigure(figure: string, usual: DecimalMark | null): number | Skip {
  const shown = markShownBy(figure);
  if (!shown && !withPoint.test(figure)) return notAPrice;
  const mark = shown ?? usual;
  if (!mark && /[.,]/.test(figure)) {
    return new Skip('ambiguous', 'is ambiguous: its mark may stand before decimals or thousands');
  }
  return Number(figure.replace(mark === ',' ? /[^\d,]/g : /[^\d.]/g, '').replace(',', '.'));
}

export function checkSign(sign: string, currency: string): Skip | null {
  const meant = currenciesOf(sign);
  if (meant.length === 0 || meant.includes(currency)) return null;
  const named = meant.length === 1 ? meant.join('') : `"${sign}"`;
  return new Skip('wrong-currency', `is in ${named}, but the store's currency is ${currency}`);
}

/** A price in minor units, with any fraction of one that a unit price may have. */
export function readExactPrice(cell: Cell, style: PriceStyle): number | Skip {
  const scale = 10 ** minorDigits(style.currency);
  if (typeof cell === 'number') return cell < 0 ? notAPrice : cell * (style.isMinor ? 1 : scale);
  const parts = splitPrice(cell);
  if (!parts) return notAPrice;
  for (const found of parts.signs) {
    const fault = checkSign(found, style.currency);
    if (fault) return fault;
  }
  const value = readFigure(parts.figure, style.decimalMark);
  if (value instanceof Skip) return value;
  const isMinor = parts.signs.length > 0 ? parts.signs.every(isMinorSign) : style.isMinor;
  return isMinor ? value : value * scale;
}

const maxPrice = 1e9;

export function readPrice(cell: Cell, style: PriceStyle): Money | Skip {
  const exact = readExactPrice(cell, style);
  if (exact instanceof Skip) return exact;
  const price = Math.round(exact);
  if (price > maxPrice) return new Skip('bad-price', 'is too high to be a price');
  // A formula's 2.388 is rounded as its sheet shows it. In text, three decimals may be thousands.
  const isDoubtful =
    (typeof cell === 'string' && /[.,]\d{3}(?!\d)|\d ?[p¢c]/.test(cell)) ||
    price === 0 ||
    style.isMinor;
  if (isDoubtful && Math.abs(exact - price) > 0.001) {
    return new Skip('ambiguous', `is ambiguous: it has more decimals than ${style.currency} has`);
  }
  return price;
}
