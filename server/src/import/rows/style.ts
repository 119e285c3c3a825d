import type { Day } from '@grocery/core/catalog/day';
import type { Amount } from '@grocery/core/catalog/measure';
import { Memo } from '@grocery/core/memo';
import { signIn } from '../cells/currency';
import { readDay, type DayOrder } from '../cells/day';
import { readMeasure } from '../cells/measure';
import type { DecimalMark, PriceStyle } from '../cells/price';
import { fields, priceFields, type Field } from '../columns/fields';
import { headerOf, type Layout, type Table } from '../columns/table';
import { Refused } from '../refusal';
import type { OpenStore } from '../stores/open';
import type { Skip } from './skip';
import type { Survey } from './survey';

interface PriceColumn extends PriceStyle {
  /** What the header says for all its cells, as in "Price per kg (EUR)". */
  sign: string | undefined;
  per: Amount | null;
}

/** How one table writes one store's prices and days. */
export interface RowStyle {
  store: OpenStore;
  column: (field: Field) => PriceColumn;
  /** The unit in the size column's header, as in "Weight (g)". */
  sizeUnit: string | undefined;
  day: (text: string, end: 'first' | 'last') => Day | Skip;
}

/** The first evidence that there is decides. Evidence for both ways decides nothing. */
function settle<T>(...evidence: T[][]): T | null {
  const [only = null, other] = new Set(evidence.find((found) => found.length > 0));
  return other ? null : only;
}

function marksOf(locale: string): DecimalMark[] {
  return [(1.5).toLocaleString(locale).includes(',') ? ',' : '.'];
}

function ordersOf(locale: string): DayOrder[] {
  const [first] = new Intl.DateTimeFormat(locale).formatToParts(0);
  if (first?.type === 'day') return ['day-first'];
  return first?.type === 'month' ? ['month-first'] : [];
}

const measureInHeader = /(?:per|pro|je|\/|^)[ _]?(kg|kilo|lb|lit(?:re|er)|l\b|100 ?(?:g|ml))/i;
const unitInHeader = /[ _(](kg|g|grams|ml|l|oz|lbs?)\)?$/i;
const pricedWithDecimals = ['EUR', 'GBP', 'USD', 'CAD', 'AUD', 'NZD', 'CHF'];
const minorInHeader = /(?<![a-z])(?:cents?|pence)\b/i;

const saysMinor = (header: string) =>
  minorInHeader.test(header.replace(/([a-z])([A-Z])|_/g, '$1 $2'));

export function refuseIfLikeCents(
  table: Table,
  { priceCount, integerPriceCount, nineEndingPriceCount }: Survey,
  currency: string,
): void {
  if (integerPriceCount < 10 || !pricedWithDecimals.includes(currency)) return;
  const mayBeCents = integerPriceCount === priceCount || nineEndingPriceCount >= priceCount * 0.3;
  if (!mayBeCents) return;
  if (saysMinor(headerOf(table, 'price'))) return;
  throw new Refused(
    'ambiguous',
    `The prices in ${table.name} are whole numbers such as 199. Give --cents if that means 1.99, or else --no-cents.`,
  );
}

export function styleOf(
  table: Layout,
  survey: Pick<Survey, 'marks' | 'orders'>,
  store: OpenStore,
  cents?: boolean,
): RowStyle {
  // A locale that was only guessed must not turn 1.299 into a thousand euros.
  const locales = store.isLocaleGuessed ? [] : [store.locale];
  const order = settle([...survey.orders], locales.flatMap(ordersOf));
  const allMarks = priceFields.flatMap((field) => [...(survey.marks.get(field) ?? [])]);

  function describe(field: Field): PriceColumn {
    const header = headerOf(table, field);
    const ownMarks = [...(survey.marks.get(field) ?? [])];
    return {
      currency: store.currency,
      decimalMark: settle(ownMarks, allMarks, locales.flatMap(marksOf)),
      isMinor: cents ?? saysMinor(header),
      sign: signIn(header),
      per: readMeasure(measureInHeader.exec(header)?.[1] ?? '', store.locale),
    };
  }

  const columns = new Memo<Field, PriceColumn>(fields.length);
  const days = new Memo<string, Day | Skip>(10_000);
  return {
    store,
    column: (field) => columns.get(field, describe),
    sizeUnit: unitInHeader.exec(headerOf(table, 'size'))?.[1],
    day: (text, end) => days.get(end + text, () => readDay(text, end, { ...store, order })),
  };
}
