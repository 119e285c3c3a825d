import type { Amount } from '@grocery/core/catalog/measure';
import type { Offer } from '@grocery/core/catalog/offer';
import { readPack, splitPerMeasure } from '@grocery/core/catalog/size';
import { readSize } from '@grocery/core/catalog/size-text';
import { readUnit } from '@grocery/core/catalog/unit';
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

/** A column of two decimals turns 144 g into 0.14 kg, while the name has the exact size. */
function isRoundedNameSize(value: number, name: string, locale: string): boolean {
  const nameSize = readSize(name, locale);
  return (
    nameSize !== null && nameSize.measure !== 'piece' && Math.abs(nameSize.value - value) < 0.0051
  );
}

/** Returns the size as one text. A bare number takes its unit from the header or the unit column. */
function getSizeText(row: Row, name: string, style: RowStyle): string {
  const { locale } = style.store;
  const size = short(row.text('size')).replace(/^[.,]/, '0$&');
  const unit = short(row.text('unit'));
  if (!size) return isMereMeasure(row, unit, name, style) ? '' : unit;
  if (/^\d+[.,]\d\d ?(?:kg|l)$/i.test(size)) {
    return isRoundedNameSize(parseFloat(size.replace(',', '.')), name, locale) ? '' : size;
  }
  if (!/^[\d.,]+$/.test(size)) return size.replace(/(?:[.,]0+)? kom?$/i, ' kom');
  if (/\d/.test(unit)) return unit;

  const cell = row.cell('size');
  const value =
    typeof cell === 'number' ? cell : readFigure(size, style.column('size').decimalMark);
  if (value instanceof Skip || value === 0 || isRoundedNameSize(value, name, locale)) return '';
  const valueText = value.toFixed(4).replace(/\.0+$/, '');
  // A weight column also weighs liquids and packaging, so a size in the name takes precedence.
  if (style.sizeUnit) return readSize(name, locale) ? '' : `${valueText} ${style.sizeUnit}`;
  const isFractionalCount = !Number.isInteger(value) && readUnit(unit, locale)?.measure === 'piece';
  return !unit || isFractionalCount ? '' : `${valueText} ${unit}`;
}

/** Finds the clause that is only a size in "Selected varieties, 12 oz. pkg." or "je 500-g-Becher". */
function findSizeInDescription(row: Row): string | undefined {
  return short(row.text('description'))
    .split(/, | \(/)
    .map((clause) => clause.replace(/^je /i, ''))
    .find(
      (clause) =>
        /^\d[\d.,x ]*(?:-?[a-zü]+\b\.? ?){1,3}$/i.test(clause) &&
        !/\b(?:or|avg|min)\b/i.test(clause),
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

/** Whether a quantity of 1 is the kilogram that the price buys, and not the size of a pack. */
function isSoldByKilogram(row: Row, name: string, style: RowStyle): boolean {
  const unit = row.text('unit');
  if (/^kg$/i.test(unit)) {
    // Beside a size that has its own unit, the unit column is the selling unit.
    const isOneKilogram = /^1(?:[.,]0+)? ?kg$/i.test(row.text('size') + (style.sizeUnit ?? ''));
    return isOneKilogram && (/\bc?ca\b/i.test(name) || !readSize(name, style.store.locale));
  }
  if (row.text('size') !== '1' || !/^c?ca\b.*g$/i.test(unit)) return false;
  const unitPrice = row.cell('unit_price');
  return Boolean(unitPrice) && [row.cell('price'), row.cell('sale_price')].includes(unitPrice);
}

const kilogram: Amount = { value: 1, measure: 'kg' };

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
  const isWeighed = isSoldByKilogram(row, name, style);
  const sizeText = isWeighed ? row.text('unit') : getSizeText(row, name, style);
  const facts = { name, price, pricedPer: pricedPer ?? (isWeighed ? kilogram : null), sizeText };
  let pack = readPack(facts, locale);
  const described = pack.size ? undefined : findSizeInDescription(row);
  if (described) pack = { ...pack, size: readSize(described, locale) };
  const isSizeStated = tellsPacksApart(pack.size);
  const unitPrice = isSizeStated ? null : unitPriceIn(row, style);
  if (unitPrice) pack = readPack({ ...facts, unitPrice }, locale);
  return { size: pack.size, pricedPer: pack.pricedPer, isSizeStated };
}
