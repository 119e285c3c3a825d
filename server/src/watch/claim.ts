import { addDays } from '@grocery/core/catalog/day';
import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import type { PushMessage } from '../push/sender';
import { lockShoppers } from '../shopper/write';
import { endOfDay, isDaytime } from './store-time';
import { readActiveStores, type WatchedStore } from './stores';
import { readStories, type Untold } from './story';
import { localeOfShopper, scopeOfWatch } from './watches';
import { wordPush } from './wording';

export const maxAttempts = 2;
const claimsPerBatch = 300;

export type Claimed = PushMessage & { userId: string };

interface Due extends Untold {
  userId: string;
  token: string | null;
  /** The oldest first. A retry and newer news for the same watched item go out as one push. */
  notificationIds: [string, ...string[]];
}

function isDue(stores: readonly WatchedStore[], now: Date): SQL {
  const zones = [...new Set(stores.map(({ timeZone }) => timeZone))].filter((zone) =>
    isDaytime(zone, now),
  );
  const awake = stores.filter(({ timeZone }) => zones.includes(timeZone)).map(({ id }) => id);
  return sql`n.due_at <= ${now} and (n.urgent_until > ${now} or n.store_id = any(${sql.param(awake)}))
    and (select count(*) from notifications
      where (user_id, watched_item_id) = (n.user_id, n.watched_item_id) and blocks_until > ${now}) = 0`;
}

async function readDue(tx: Transaction, where: SQL): Promise<Due[]> {
  const { rows } = await tx.execute<Pick<Due, keyof Due>>(sql`
    select user_id as "userId", case when notify then push_token end as token, term, target,
      ${localeOfShopper} as locale,
      ${scopeOfWatch} as scope, card_store_ids as "cardStoreIds", owed.ids as "notificationIds",
      owed.found as "foundCount", (
        select coalesce(jsonb_agg(one), '[]') from jsonb_array_elements(news) one, cast(one ->> 'at' as timestamptz) at
        where at >= owed.since and (seen_at is null or at > seen_at)
      ) as news
    from watched_items w join profiles p using (user_id), lateral (
      select array_agg(id order by news_since) as ids, min(news_since) as since, sum(found_count)::int as found
      from notifications where (user_id, watched_item_id) = (w.user_id, w.id) and due_at is not null
    ) owed
    where (user_id, w.id) in (select user_id, watched_item_id from notifications n where ${where})`);
  return rows;
}

/**
 * Takes a batch of the notifications that are due, or gives null if none is. Each uses up its
 * watched item's day before it is sent, so a worker that dies cannot cause a second push that day.
 */
export async function claimBatch(tx: Transaction, now: Date): Promise<Claimed[] | null> {
  const stores = await readActiveStores(tx);
  const due = isDue(stores, now);
  const { rows } = await tx.execute<{ id: string; userId: string }>(
    sql`select id, user_id as "userId" from notifications n where ${due} order by due_at limit ${claimsPerBatch}`,
  );
  if (rows.length === 0) return null;
  await lockShoppers(
    tx,
    rows.map(({ userId }) => userId),
  );
  const items = await readDue(
    tx,
    sql`n.id = any(${sql.param(rows.map(({ id }) => id))}) and ${due}`,
  );
  const storyOf = await readStories(tx, items, stores, now);

  const dropped: string[] = [];
  const claims = items.flatMap((item) => {
    const { userId, token, notificationIds } = item;
    const story = token === null ? null : storyOf(item);
    dropped.push(...notificationIds.slice(story ? 1 : 0));
    if (!token || !story) return [];
    const { offer, store, today } = story;
    const [id] = notificationIds;
    const expiresAt = endOfDay(store.timeZone, offer.validTo > today ? addDays(today, 1) : today);
    return {
      row: { id, offer_id: offer.id, store_id: store.id, day_end: endOfDay(store.timeZone, today) },
      message: {
        ...wordPush(story),
        notificationId: id,
        userId,
        token,
        data: { offerId: offer.id },
        expiresAt,
      },
    };
  });

  await tx.execute(sql`
    with dropped as (delete from notifications where id = any(${sql.param(dropped)}))
    update notifications n
    set offer_id = c.offer_id, store_id = c.store_id, status = 'queued', sent_at = ${now},
      attempts = attempts + 1, blocks_until = day_end, urgent_until = null,
      due_at = case when attempts + 1 < ${maxAttempts} then day_end end
    from json_to_recordset(${JSON.stringify(claims.map(({ row }) => row))})
      as c(id uuid, offer_id uuid, store_id uuid, day_end timestamptz)
    where n.id = c.id`);
  return claims.map(({ message }) => message);
}
