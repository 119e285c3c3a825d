import type { Day } from './day';

export type Standing = 'coming' | 'current' | 'ended';

/** Where an offer or a flyer stands on a day. Both its first and its last day count as current. */
export function standingOn(
  { validFrom, validTo }: { validFrom?: Day; validTo: Day | null },
  day: Day,
): Standing {
  if (validTo !== null && validTo < day) return 'ended';
  return validFrom !== undefined && validFrom > day ? 'coming' : 'current';
}
