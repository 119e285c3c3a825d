import { addDays, dayIn, type Day } from '@grocery/core/catalog/day';
import type { Records } from '@grocery/core/shopper/records';
import { sql } from 'drizzle-orm';

/** A list entry for a shelf price whose last day is not that of the live offer. */
interface Drifted {
  id: string;
  validTo: Day | null;
  /** Null where the price has changed or been withdrawn. */
  liveUntil: Day | null;
  timeZone: string;
}

/** A column for a query on `users`. */
export const driftedEntries = sql<Drifted[] | null>`(
  select json_agg(json_build_object(
    'id', entry.id, 'validTo', entry.valid_to, 'liveUntil', live.current_until, 'timeZone', stores.time_zone
  ))
  from list_entries entry
  join stores on stores.id = entry.store_id
  left join lateral (
    select current_until from offers join sources on sources.id = offers.source_id
    where offers.id = entry.offer_id and offers.valid_to is null
      and offers.price is not distinct from entry.snapshot_price
    limit 1
  ) live on true
  where entry.user_id = users.id and entry.details->>'source' = 'other'
    and entry.valid_to is distinct from live.current_until
)`;

/** The entries whose last day must move, by id. A price that is gone ended yesterday at the latest. */
export function movedEnds(drifted: Drifted[] | null, now: Date): Map<string, Day> {
  const ends = new Map<string, Day>();
  for (const { id, validTo, liveUntil, timeZone } of drifted ?? []) {
    const end = liveUntil ?? addDays(dayIn(timeZone, now), -1);
    if (liveUntil !== null || validTo === null || validTo > end) ends.set(id, end);
  }
  return ends;
}

export function withEnds(records: Records, ends: Map<string, Day>): Records {
  if (ends.size === 0) return records;
  const list = records.list.map((entry) => {
    const validTo = ends.get(entry.id);
    return validTo ? { ...entry, validTo } : entry;
  });
  return { ...records, list };
}
