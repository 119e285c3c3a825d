import { addDays, type Day } from '@grocery/core/catalog/day';
import { shelfPriceLifeDays } from '@grocery/core/catalog/offer';
import { splitRange } from '../cells/day';
import type { Field } from '../columns/fields';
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

function readEnd(row: Row, range: Field, end: 'first' | 'last', style: RowStyle) {
  const own = end === 'first' ? 'valid_from' : 'valid_to';
  const field = range === 'dates' && row.cell(own) ? own : range;
  let text = row.text(field);
  if (!text) return null;
  if (field === range) {
    const [first = '', last = ''] = splitRange(text);
    text = end === 'first' ? first : last;
  }
  const day = style.day(text, end);
  return day instanceof Skip ? day.at(row.quote(field)) : day;
}

export function readDays(
  row: Row,
  range: 'dates' | 'sale_dates',
  style: RowStyle,
  { override, fallback }: DayRules,
): StatedDays | Skip {
  const validFrom =
    override.validFrom ?? readEnd(row, range, 'first', style) ?? fallback.validFrom ?? null;
  if (validFrom instanceof Skip) return validFrom;
  const validTo =
    override.validTo ?? readEnd(row, range, 'last', style) ?? fallback.validTo ?? null;
  if (validTo instanceof Skip) return validTo;
  if (validFrom && validFrom > (validTo ?? '9000')) {
    return new Skip('bad-day', `it starts on ${validFrom}, after it ends`);
  }
  // As a shelf price, it would push out today's before its own day came.
  if (validFrom && !validTo && validFrom > style.store.today) {
    return { validFrom, validTo: addDays(validFrom, shelfPriceLifeDays - 1), isDated: false };
  }
  return { validFrom, validTo, isDated: validTo !== null && range === 'dates' };
}
