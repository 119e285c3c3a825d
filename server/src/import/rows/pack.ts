import type { Amount } from '@grocery/core/catalog/measure';
import type { Offer } from '@grocery/core/catalog/offer';
import { readPack, splitPerMeasure } from '@grocery/core/catalog/size';
import { readSize } from '@grocery/core/catalog/size-text';
import { readMeasure } from '../cells/measure';
import { readFigure, readExactPrice } from '../cells/price';
import type { Row } from '../columns/table';
import type { Prices } from './prices';
import { Skip } from './skip';
import type { RowStyle } from './style';

const short = (text: string) => (text.length > 200 ? '' : text);

const usualMeasure = /^(?:per |pro |je |\/)?(?:1 ?)?(?:kg|l|litre|liter|lb|oz|100 ?(?:g|ml))$/i;

/** A "kg" that only goes with a unit price, or with the size in the name, is not "sold by weight". */
function isMereMeasure(row: Row, unit: string, name: string, { store }: RowStyle): boolean {
  if (!usualMeasure.test(unit)) return false;
  return (
    row.text('unit_price') !== '' ||
    (!('size' in row.table.columns) && readSize(name, store.locale) !== null)
  );
}

/** The size as one text, where a file spreads it over a number and a unit. */
function sizeTextOf(row: Row, name: string, style: RowStyle): string {
  const size = short(row.text('size'));
  const unit = short(row.text('unit'));
  if (!size) return isMereMeasure(row, unit, name, style) ? '' : unit;
  if (!/^[\d.,]+$/.test(size)) return size.replace(/^[.,]/, '0$&');
  if (/\d/.test(unit)) return unit;

  const cell = row.cell('size');
  const value =
    typeof cell === 'number' ? cell : readFigure(size, style.column('size').decimalMark);
  if (value instanceof Skip || value === 0 || !unit) return '';
  // A column of two decimals turns 144 g into 0.14 kg; the name still has it right.
  const named = readSize(name, style.store.locale);
  const isRounded = named && named.measure !== 'piece' && Math.abs(named.value - value) < 0.0051;
  return isRounded ? '' : `${value.toFixed(4).replace(/\.0+$/, '')} ${unit}`;
}

/** The part of "Selected varieties, 12 oz. pkg." that is a size and nothing else. */
function sizeInDescription(row: Row): string | undefined {
  return short(row.text('description'))
    .split(', ')
    .find(
      (part) =>
        /^\d[\d.,x ]*(?:[a-zü]+\.? ?){1,3}$/i.test(part) && !/\b(?:or|avg|min)\b/i.test(part),
    );
}

function unitPriceIn(row: Row, style: RowStyle): { price: number; per: Amount } | null {
  const { locale } = style.store;
  const column = style.column('unit_price');
  const cell = row.cell('unit_price');
  const text = short(cell ? String(cell) : row.text('size'));
  if (!text) return null;
  const parts = splitPerMeasure(text, locale);
  const unit = row.text('unit');
  const per =
    parts?.per ?? column.per ?? (usualMeasure.test(unit) ? readMeasure(unit, locale) : null);
  const price = readExactPrice(parts?.priceText ?? cell, column);
  return per && !(price instanceof Skip) ? { price, per } : null;
}

/** A quantity of 1 beside "ca. 2,3 kg" is the kilogram that the price buys. */
function weighedPer(row: Row): Amount | null {
  const isWeighed = row.text('size') === '1' && /^c?ca\b.*g$/i.test(row.text('unit'));
  const unitPrice = isWeighed && row.cell('unit_price');
  return unitPrice && [row.cell('price'), row.cell('sale_price')].includes(unitPrice)
    ? { value: 1, measure: 'kg' }
    : null;
}

/** Any pack is "1 piece". */
const tellsPacksApart = (size: Amount | null) =>
  size !== null && (size.measure !== 'piece' || size.value > 1);

export function readRowPack(
  row: Row,
  name: string,
  { price, pricedPer }: Prices,
  style: RowStyle,
): Pick<Offer, 'size' | 'pricedPer'> & { isSizeStated: boolean } {
  const { locale } = style.store;
  const sizeText = sizeTextOf(row, name, style);
  const facts = { name, price, pricedPer: pricedPer ?? weighedPer(row), sizeText };
  let pack = readPack(facts, locale);
  const described = pack.size ? undefined : sizeInDescription(row);
  if (described) pack = { ...pack, size: readSize(described, locale) };
  const isSizeStated = tellsPacksApart(pack.size);
  const unitPrice = isSizeStated ? null : unitPriceIn(row, style);
  if (unitPrice) pack = readPack({ ...facts, unitPrice }, locale);
  return { size: pack.size, pricedPer: pack.pricedPer, isSizeStated };
}
