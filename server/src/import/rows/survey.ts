import { signIn } from '../cells/currency';
import { orderShownBy, splitRange, type DayOrder } from '../cells/day';
import { markShownBy, splitPrice, type DecimalMark } from '../cells/price';
import { dayFields, priceFields, type Field } from '../columns/fields';
import { headerOf, Row, type Table } from '../columns/table';
import { limits, overLimit } from '../limits';
import { isPicturePath } from '../pictures/address';

/** What a table shows about one of its stores. */
export interface StoreClues {
  /** How many rows bear each currency sign. */
  signs: Map<string, number>;
  someNames: string[];
  picturePaths: Set<string>;
  hasDated: boolean;
  hasUndated: boolean;
}

/** What must be known of a whole table before any one row can be read. */
export interface Survey {
  rows: number;
  /** Price cells that are neither empty nor 0. */
  priceCount: number;
  /** Price cells that hold only an integer of two or more digits, such as 350. */
  integerPriceCount: number;
  /** Those of `integerPriceCount` that end in 9, such as 249. */
  nineEndingPriceCount: number;
  marks: Map<Field, Set<DecimalMark>>;
  orders: Set<DayOrder>;
  /** By the text of the store column, which is empty where there is none. */
  stores: Map<string, StoreClues>;
}

function surveyPrices(row: Row, survey: Survey, { signs }: StoreClues): void {
  let sign: string | undefined = row.text('currency');
  for (const field of priceFields) {
    const cell = row.cell(field);
    if (!cell || cell === '0') continue;
    survey.priceCount++;
    if (/^\d{2,}$/.test(String(cell))) survey.integerPriceCount++;
    if (/^\d+9$/.test(String(cell))) survey.nineEndingPriceCount++;
    if (typeof cell === 'number') continue;
    const parts = splitPrice(cell);
    const mark = parts && markShownBy(parts.figure);
    if (mark) survey.marks.get(field)?.add(mark);
    sign ||= parts
      ? (parts.signs.find((found) => found.length === 3) ?? parts.signs[0])
      : signIn(cell);
  }
  sign ||= signIn(
    `${headerOf(row.table, 'price')} ${row.text('promotion')} ${row.text('unit_price')} ${row.text('size')}`,
  );
  if (sign) signs.set(sign, (signs.get(sign) ?? 0) + 1);
}

/** A size column may use another decimal mark than the prices do: "1.500" beside "4,59". */
function surveySize(row: Row, survey: Survey): void {
  const cell = row.cell('size');
  const mark = cell && typeof cell === 'string' && markShownBy(cell);
  if (mark) survey.marks.get('size')?.add(mark);
}

function cluesFor(name: string, { stores }: Survey): StoreClues {
  const clues = stores.get(name) ?? {
    signs: new Map<string, number>(),
    someNames: [],
    picturePaths: new Set<string>(),
    hasDated: false,
    hasUndated: false,
  };
  stores.set(name, clues);
  return clues;
}

export async function surveyTable(table: Table): Promise<Survey> {
  const survey: Survey = {
    rows: 0,
    priceCount: 0,
    integerPriceCount: 0,
    nineEndingPriceCount: 0,
    marks: new Map([...priceFields, 'size' as const].map((field) => [field, new Set()])),
    orders: new Set(),
    stores: new Map(),
  };
  const dayColumns = dayFields.filter((field) => field in table.columns);
  const dates = new Set<string>();
  for await (const lines of table.lines()) {
    survey.rows += lines.length;
    if (survey.rows > limits.rows) throw overLimit(table.name, limits.rows, 'rows');
    for (const line of lines) {
      const row = new Row(table, line);
      const clues = cluesFor(row.text('store'), survey);
      if (survey.stores.size > limits.stores) throw overLimit(table.name, limits.stores, 'stores');
      surveyPrices(row, survey, clues);
      surveySize(row, survey);
      for (const field of dayColumns) if (dates.size < 10_000) dates.add(row.text(field));
      if (clues.someNames.length < 200) clues.someNames.push(row.text('name').slice(0, 100));
      if (row.cell('valid_to') || row.cell('dates')) clues.hasDated = true;
      else clues.hasUndated = true;
      const image = row.text('image');
      if (isPicturePath(image) && clues.picturePaths.add(image).size > limits.pictures) {
        throw overLimit(table.name, limits.pictures, 'picture files');
      }
    }
  }
  for (const order of [...dates].flatMap(splitRange).map(orderShownBy)) {
    if (order) survey.orders.add(order);
  }
  return survey;
}
