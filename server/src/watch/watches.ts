import type { WatchedItem } from '@grocery/core/shopper/records';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import type { WatchedStore } from './stores';
import type { WatchKey } from './tables';

/** A page is one transaction, during which its shoppers' own edits wait. */
export const watchesPerPage = 1000;

/** A watched item as one store sees it. */
export interface Watch extends WatchKey, Pick<WatchedItem, 'term' | 'target'> {
  locale: string;
  hasCard: boolean;
  sinceMs: number;
}

/** For a query on `watched_items w` and `profiles p`. */
export const scopeOfWatch = sql`case when w.store_ids = '{}' then p.store_ids else w.store_ids end`;
export const localeOfShopper = sql`coalesce(p.locale, 'en')`;
export const sinceMsOfWatch = sql`round(date_part('epoch', w.watching_since) * 1000)`;

/** The next page of the watched items that have a store in their scope. */
export async function readWatches(
  tx: Transaction,
  store: WatchedStore,
  after: WatchKey | undefined,
): Promise<Watch[]> {
  const isNext = after ? sql`(w.user_id, w.id) > (${after.userId}, ${after.id})` : sql`true`;
  // `limit 1` forces a nested loop. With a plain join the planner sorts all remaining rows per page.
  const { rows } = await tx.execute<Pick<Watch, keyof Watch>>(sql`
    select w.user_id as "userId", w.id, term, target, ${localeOfShopper} as locale,
      ${store.id} = any(card_store_ids) as "hasCard", ${sinceMsOfWatch} as "sinceMs"
    from watched_items w, lateral (select * from profiles where user_id = w.user_id limit 1) p
    where ${store.id} = any(${scopeOfWatch}) and ${isNext}
    order by w.user_id, w.id limit ${watchesPerPage}`);
  return rows;
}
