import { z } from 'zod';
import { addDays, daySchema, daysBetween, type Day } from './day';
import { moneySchema, type Money } from './money';
import type { Offer } from './offer';

export const historyWindowDays = 30;
/** Days of earlier prices that the 30-day low and the `lowest` and `steady` verdicts need. */
const minVerdictDays = 7;
const chartDays = 90;

/** A product's price from one day to another, both included. Periods may overlap or leave gaps. */
export const pricePeriodSchema = z.object({ from: daySchema, to: daySchema, price: moneySchema });
export type PricePeriod = z.infer<typeof pricePeriodSchema>;

export type HistoryVerdict =
  | { type: 'lowest'; days: number }
  | { type: 'same'; daysAgo: number }
  | { type: 'cheaper'; daysAgo: number; price: Money }
  /** The price has not changed for so many days. */
  | { type: 'steady'; days: number }
  | { type: 'unknown' };

export interface HistoryChart {
  from: Day;
  to: Day;
  low: Money;
  high: Money;
  /** Level lines in order of time, placed by fractions of the chart. `y` is 0 at the low. */
  steps: (PricePeriod & { x0: number; x1: number; y: number })[];
}

export interface PriceHistory {
  verdict: HistoryVerdict;
  /** The lowest price of the last 30 days, this one included. Null with too little history. */
  low: Money | null;
  chart: HistoryChart | null;
}

/** The lowest price on `last` and on each day before it, the latest first. Infinity where none is known. */
function dailyLows(periods: readonly PricePeriod[], last: Day, days: number): number[] {
  const lows = new Array<number>(days).fill(Infinity);
  for (const { from, to, price } of periods) {
    const oldest = Math.min(days - 1, daysBetween(from, last));
    for (let ago = Math.max(0, daysBetween(to, last)); ago <= oldest; ago++) {
      lows[ago] = Math.min(lows[ago] ?? price, price);
    }
  }
  return lows;
}

/** The lowest price on each of the 30 days before `day` for which a price is known. */
function getPricesBefore(periods: readonly PricePeriod[], day: Day): Money[] {
  return dailyLows(periods, addDays(day, -1), historyWindowDays).filter(Number.isFinite);
}

/** An offer's `priorLow`: the lowest price in the 30 days before `validFrom`, or null if none is known. */
export function priorLowOf(periods: readonly PricePeriod[], validFrom: Day): Money | null {
  const prices = getPricesBefore(periods, validFrom);
  return prices.length > 0 ? Math.min(...prices) : null;
}

function hasEnoughHistory(periods: readonly PricePeriod[], day: Day): boolean {
  return getPricesBefore(periods, day).length >= minVerdictDays;
}

function getVerdict(
  periods: readonly PricePeriod[],
  current: PricePeriod,
  today: Day,
): HistoryVerdict {
  const daysRun = Math.max(0, daysBetween(current.from, today) + 1);
  const ageDays = Math.max(0, daysRun - 1);
  const earlier = dailyLows(periods, today, historyWindowDays + 1).fill(Infinity, 0, daysRun);
  const price = Math.min(...earlier);
  const daysAgo = earlier.indexOf(price);
  if (price < current.price) return { type: 'cheaper', daysAgo, price };
  if (price === current.price) return { type: 'same', daysAgo };
  const earlierDays = earlier.filter(Number.isFinite).length;
  if (earlierDays > 0 && hasEnoughHistory(periods, addDays(today, -ageDays))) {
    return { type: 'lowest', days: earlierDays + ageDays };
  }
  return ageDays >= minVerdictDays ? { type: 'steady', days: ageDays } : { type: 'unknown' };
}

function buildChart(periods: readonly PricePeriod[], current: PricePeriod): HistoryChart | null {
  const lows = dailyLows(periods, current.to, chartDays)
    .fill(current.price, 0, daysBetween(current.from, current.to) + 1)
    .reverse();
  const prices = lows.slice(lows.findIndex(Number.isFinite));
  const known = prices.filter(Number.isFinite);
  const low = Math.min(...known);
  const high = Math.max(...known);
  if (low === high && known.length <= minVerdictDays) return null;

  const from = addDays(current.to, 1 - prices.length);
  const steps: HistoryChart['steps'] = [];
  let start = 0;
  prices.forEach((price, at) => {
    if (price === prices[at + 1]) return;
    if (Number.isFinite(price)) {
      steps.push({
        from: addDays(from, start),
        to: addDays(from, at),
        price,
        x0: start / prices.length,
        x1: (at + 1) / prices.length,
        y: high > low ? (price - low) / (high - low) : 0.5,
      });
    }
    start = at + 1;
  });
  return { from, to: current.to, low, high, steps };
}

/** How an offer's price stands against the product's earlier prices. `periods` may include its own. */
export function readHistory(
  periods: readonly PricePeriod[],
  offer: Pick<Offer, 'price' | 'validFrom' | 'validTo'>,
  today: Day,
): PriceHistory {
  const { price, validFrom: from, validTo } = offer;
  if (price === null) return { verdict: { type: 'unknown' }, low: null, chart: null };
  const hasEnded = validTo < today;
  const latest = hasEnded ? validTo : today;
  const current = { from, to: from > latest ? from : latest, price };
  const verdict: HistoryVerdict = hasEnded
    ? { type: 'unknown' }
    : getVerdict(periods, current, today);
  const low = verdict.type === 'cheaper' ? verdict.price : price;
  const isKnown = verdict.type !== 'unknown' && hasEnoughHistory([...periods, current], today);
  return { verdict, low: isKnown ? low : null, chart: buildChart(periods, current) };
}
