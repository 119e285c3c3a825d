import { daysBetween, type Day } from '@grocery/core/catalog/day';

interface Period {
  validFrom: Day;
  validTo: Day;
}

/** How many offers with these days the files hold, and how many are published. */
export interface PeriodCount extends Period {
  incoming: number;
  published: number;
}

const startOf = ({ validFrom }: Period) => daysBetween('2000-01-01', validFrom);
const endOf = ({ validTo }: Period) => daysBetween('2000-01-01', validTo) + 1;

/**
 * The periods that a file replaces: those of which it speaks for more than half the days.
 *
 * It speaks for a day on which it has at least half as many offers as on its fullest day, or as
 * are published. So one month-long offer in next week's flyer does not sweep away this week's.
 */
export function replacedPeriods<T extends PeriodCount>(periods: readonly T[]): T[] {
  const edges = periods
    .flatMap((period) => [
      { day: startOf(period), sign: 1, period },
      { day: endOf(period), sign: -1, period },
    ])
    .sort((a, b) => a.day - b.day || a.sign - b.sign);

  let incoming = 0;
  let published = 0;
  let fullest = 0;
  const stretches = edges.map(({ day, sign, period }, at) => {
    incoming += sign * period.incoming;
    published += sign * period.published;
    fullest = Math.max(fullest, incoming);
    return { day, days: (edges[at + 1]?.day ?? day) - day, incoming, published };
  });

  const spokenBefore = new Map<number, number>();
  let spoken = 0;
  for (const stretch of stretches) {
    spokenBefore.set(stretch.day, spoken);
    const needed = Math.max(1, Math.min(fullest, stretch.published) / 2);
    if (stretch.incoming >= needed) spoken += stretch.days;
  }

  return periods.filter((period) => {
    const [start, end] = [startOf(period), endOf(period)];
    return (spokenBefore.get(end) ?? 0) - (spokenBefore.get(start) ?? 0) > (end - start) / 2;
  });
}
