import { addDays, dayIn, daySchema, daysBetween, type Day } from '@grocery/core/catalog/day';
import { normalise } from '@grocery/core/matching/text';
import { Skip } from '../rows/skip';

export type DayOrder = 'day-first' | 'month-first';

export interface DayStyle {
  /** Null where neither the column nor the store's locale settles it. */
  order: DayOrder | null;
  timeZone: string;
  today: Day;
}

/** Which end of an offer a cell gives. */
type End = 'first' | 'last';

const months = 'ja[en] feb ma?e?r apr ma[iy] jun jul aug sep o[ck]t nov de[cz]'
  .split(' ')
  .map((start) => new RegExp(`^${start}`));

const leadIn =
  /^(?:(?:valid|gultig|from|until|ab|vom|von|bis|(?:mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*)\b[.,:]* ?)+/;
const timeOfDay =
  /(?:t|,? )(\d{1,2}:\d\d)(:\d\d)?(?:\.\d+)?(?: ?[ap]m| uhr)? ?(z|utc|gmt|[+-]\d\d(?::?\d\d)?)?$/;
const yearFirst = /^(\d{4})(?:[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?|(\d\d)(\d\d))$/;
const yearLast = /^(\d\d?)([-/.]) ?(\d\d?)(?:\2 ?(\d{4}|\d\d))?\.?$/;
const dayThenMonth = /^(\d\d?)(?:st|nd|rd|th|\.)?[ /-]?([a-z]{3,9})\.?(?:,?[ /-]?(\d{4}|\d\d))?$/;
const monthThenDay = /^([a-z]{3,9})\.?[ -](\d\d?)(?:st|nd|rd|th)?(?:,?[ -](\d{4}))?$/;

const notADay = new Skip('bad-day', 'is not a date');
const plainText = (written: string) => normalise(written.slice(0, 80)).replace(leadIn, '');

function dayOf(year: string | undefined, month: unknown, day: unknown, today: Day): Day | Skip {
  const thisYear = Number(today.slice(0, 4));
  const years = year ? [year.padStart(4, '20')] : [thisYear - 1, thisYear, thisYear + 1];
  const distance = (other: Day) => Math.abs(daysBetween(today, other));
  const [nearest] = years
    .map((each) => [each, month, day].map((part) => String(part).padStart(2, '0')).join('-'))
    .filter((each) => daySchema.safeParse(each).success)
    .sort((a, b) => distance(a) - distance(b));
  return nearest ?? notADay;
}

/** The order that a date proves: 25/12 does, 03/04 does not. */
export function orderShownBy(written: string): DayOrder | null {
  const [, first, , second] = yearLast.exec(plainText(written).replace(timeOfDay, '')) ?? [];
  if (Number(first) > 12 === Number(second) > 12) return null;
  return Number(first) > 12 ? 'day-first' : 'month-first';
}

function readDate(text: string, { order: usual, today }: DayStyle): Day | Skip {
  const iso = yearFirst.exec(text);
  if (iso) return dayOf(iso[1], iso[2] ?? iso[4], iso[3] ?? iso[5], today);

  const [, first, mark, second, year] = yearLast.exec(text) ?? [];
  if (first) {
    const isPlain = mark === '.' || Number(first) === Number(second);
    const order = orderShownBy(text) ?? usual ?? (isPlain ? 'day-first' : null);
    if (!order) {
      return new Skip(
        'ambiguous',
        'is ambiguous: the day or the month may come first. Write YYYY-MM-DD',
      );
    }
    return order === 'day-first'
      ? dayOf(year, second, first, today)
      : dayOf(year, first, second, today);
  }

  const named = dayThenMonth.exec(text.replace(monthThenDay, '$2 $1 $3').trim());
  const month = months.findIndex((start) => start.test(named?.[2] ?? '')) + 1;
  return named ? dayOf(named[3], month, named[1], today) : notADay;
}

/** An offer that ends at midnight does not run on the day which that midnight starts. */
function dayAt(instantMs: number, end: End, timeZone: string): Day | Skip {
  if (Number.isNaN(instantMs)) return notADay;
  const day = dayIn(timeZone, new Date(instantMs - (end === 'last' ? 1 : 0)));
  return daySchema.safeParse(day).data ?? notADay;
}

const spreadsheetDayZero = '1899-12-30';

export function readDay(written: string, end: End, style: DayStyle): Day | Skip {
  const text = plainText(written);
  if (/^[3-7]\d{4}(?:\.\d+)?$/.test(text)) return addDays(spreadsheetDayZero, parseInt(text));
  if (/^[1-4]\d{9}(?:\d{3})?$/.test(text)) {
    return readDay(new Date(Number(text.padEnd(13, '0'))).toISOString(), end, style);
  }

  const [, time = '', seconds = '', zone = ''] = timeOfDay.exec(text) ?? [];
  const day = readDate(text.replace(timeOfDay, ''), style);
  // A local time, or the edge of a day in UTC, already shows the day that the retailer means.
  const isInstant = /^(?:z|utc|gmt|\+[0:]+)$/.test(zone) && !/^(?:0?0:00|23:59)$/.test(time);
  if (day instanceof Skip || !isInstant) return day;
  return dayAt(Date.parse(`${day}T${time.padStart(5, '0')}${seconds}Z`), end, style.timeZone);
}

const between = / (?:-|to|bis|until) | ?[–—] ?| ?\/ ?(?=\d{4}-)|(?<=[./]\d{0,4})-(?=\d\d?[./])/i;

/** The two ends of "7.-13.1.2027", "ab 7.1." or two ISO times joined by a slash. An open one is empty. */
export function splitRange(text: string): [first: string, last: string] {
  const [first = '', last] = text.split(between);
  if (last !== undefined)
    return [/(?:^| )\d\d?\.$/.test(first) ? first + last.replace(/^\D*\d\d?\./, '') : first, last];
  return [/^(?:bis|until) /i.test(text) ? '' : text, /^(?:ab|from) /i.test(text) ? '' : text];
}
