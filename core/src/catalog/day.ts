import { z } from 'zod';

/** `YYYY-MM-DD`, so that days compare as text. PostgreSQL has no year 0. */
export const daySchema = z.iso.date().regex(/^[1-9]/);
export type Day = z.infer<typeof daySchema>;

export type Clock = () => Date;

const dayMs = 86_400_000;

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * dayMs).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / dayMs);
}

// Making a format costs a hundred times more than using one.
const formats = new Map<string, Intl.DateTimeFormat>();

/** The day that it is in a time zone at an instant. */
export function dayIn(timeZone: string, now: Date): Day {
  let format = formats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formats.set(timeZone, format);
  }
  return format.format(now).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}
