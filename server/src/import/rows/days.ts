import { addDays, type Day } from '@grocery/core/catalog/day';
import { shelfPriceLifeDays } from '@grocery/core/catalog/offer';
import { splitRange } from '../cells/day';
import { dayFieldsOf } from '../columns/fields';
import type { Row } from '../columns/table';
import { Skip } from './skip';
import type { RowStyle } from './style';

/** Null where the file does not say. An offer with no last day is a shelf price. */
export interface StatedDays {
  validFrom: Day | null;
  validTo: Day | null;
  /** False for a shelf list's rows, though a sale or a coming price among them has a last day. */
  isDated: boolean;
}

export interface DayRules {
  /** The operator's days, which win over the row's. */
  override: Partial<StatedDays>;
  /** The flyer's days, for a row that has none. */
  fallback: Partial<StatedDays>;
}

type DaysOf = keyof typeof dayFieldsOf;

function readEnd(row: Row, of: DaysOf, end: 'first' | 'last', style: RowStyle) {
  const { range, [end]: own } = dayFieldsOf[of];
  const field = row.cell(own) ? own : range;
  const cell = row.text(field);
  const text = cell && field === range ? splitRange(cell)[end === 'first' ? 0 : 1] : cell;
  if (!text) return null;
  const day = style.day(text, end);
  return day instanceof Skip ? day.at(row.quote(field)) : day;
}

/** False for a sale that has started and has no end date, since its price is the shelf price. */
export function hasSalePeriod(row: Row, style: RowStyle): boolean {
  if (!row.cell('sale_price')) return false;
  if (readEnd(row, 'sale', 'last', style)) return true;
  const startDay = readEnd(row, 'sale', 'first', style);
  return startDay instanceof Skip || (startDay !== null && startDay > style.store.today);
}

export function readDays(
  row: Row,
  of: DaysOf,
  style: RowStyle,
  { override, fallback }: DayRules,
): StatedDays | Skip {
  const validFrom =
    override.validFrom ?? readEnd(row, of, 'first', style) ?? fallback.validFrom ?? null;
  if (validFrom instanceof Skip) return validFrom;
  const validTo = override.validTo ?? readEnd(row, of, 'last', style) ?? fallback.validTo ?? null;
  if (validTo instanceof Skip) return validTo;
  if (validFrom && validFrom > (validTo ?? '9000')) {
    return new Skip('bad-day', `it starts on ${validFrom}, after it ends`);
  }
  // As a shelf price, a coming price would push out today's, and a sale the regular one.
  const { today } = style.store;
  const start = validFrom && validFrom > today ? validFrom : today;
  if (!validTo && (start > today || of === 'sale')) {
    return { validFrom, validTo: addDays(start, shelfPriceLifeDays - 1), isDated: false };
  }
  return { validFrom, validTo, isDated: validTo !== null && of === 'row' };
}
