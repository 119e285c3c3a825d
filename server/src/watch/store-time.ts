import { addDays, dayIn, type Day } from '@grocery/core/catalog/day';
import { Memo } from '@grocery/core/memo';

export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

export const later = (now: Date, ms: number) => new Date(now.getTime() + ms);

const daytime = { fromHour: 8, toHour: 21 };

export function isDaytime(timeZone: string, now: Date): boolean {
  const hour = Number(now.toLocaleString('en-GB', { timeZone, hour: 'numeric', hourCycle: 'h23' }));
  return daytime.fromHour <= hour && hour < daytime.toHour;
}

const starts = new Memo<string, Date>(10_000);

/** Every zone is a whole number of quarter hours from UTC, and at most 14 hours ahead. */
export function startOfDay(timeZone: string, day: Day): Date {
  return starts.get(`${timeZone} ${day}`, () => {
    let instant = later(new Date(day), -14 * hourMs);
    while (dayIn(timeZone, instant) < day) instant = later(instant, 15 * minuteMs);
    return instant;
  });
}

export const endOfDay = (timeZone: string, day: Day) => startOfDay(timeZone, addDays(day, 1));
