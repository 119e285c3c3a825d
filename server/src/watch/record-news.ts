import { maxNews } from '@grocery/core/shopper/watched';
import { herBestPrice } from '@grocery/core/watch/price';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { markChanged } from '../shopper/write';
import type { NewOffer } from './new-offers';
import { dayMs, hourMs, later } from './store-time';
import { sinceMsOfWatch, type Watch } from './watches';

const keepNewsMs = 30 * dayMs;
/** How long an import's pushes may take to go out before they too wait for daytime. */
export const urgentMs = hourMs;

interface Hit {
  watch: Watch;
  found: readonly NewOffer[];
}

/** Later than any news that these shoppers have, whatever the instances' clocks say. */
async function newsInstant(tx: Transaction, userIds: string[], now: Date): Promise<string> {
  const { rows } = await tx.execute<{ ms: number | null }>(sql`
    select round(date_part('epoch', max(last_match_at)) * 1000) as ms
    from watched_items where user_id = any(${sql.param(userIds)})`);
  return new Date(Math.max(now.getTime(), (rows[0]?.ms ?? 0) + 1)).toISOString();
}

/** Many watches have the same news, so each story goes to the database once. */
function storiesOf(hits: readonly Hit[], at: string) {
  const stories = new Map<Hit['found'], Watch[]>();
  for (const { watch, found } of hits) {
    const watches = stories.get(found);
    if (watches) watches.push(watch);
    else stories.set(found, [watch]);
  }
  return [...stories].map(([found, watches]) => {
    const hasCard = watches.some((watch) => watch.hasCard);
    return {
      news: found.slice(0, maxNews).map(({ offer, endsAt }) => ({
        offerId: offer.id,
        at,
        endsAt,
        price: herBestPrice(offer, hasCard) ?? undefined,
      })),
      found: found.length,
      urgent: found.some(({ isImported }) => isImported),
      watches: watches.map(({ userId, id, sinceMs }) => ({
        user_id: userId,
        id,
        since_ms: sinceMs,
      })),
    };
  });
}

/** Puts news on watched items, and queues a notification for each that should notify. */
export async function recordNews(
  tx: Transaction,
  storeId: string,
  hits: readonly Hit[],
  now: Date,
): Promise<void> {
  if (hits.length === 0) return;
  const userIds = [...new Set(hits.map(({ watch }) => watch.userId))];
  await markChanged(tx, userIds);
  const at = await newsInstant(tx, userIds, now);

  const stillUnseen = sql`(
    select coalesce(jsonb_agg(old), '[]') from jsonb_array_elements(w.news) old
    where (old ->> 'at')::timestamptz > greatest(w.seen_at, ${later(now, -keepNewsMs)})
      and not s.offer_ids ? (old ->> 'offerId'))`;
  await tx.execute(sql`
    with stories as materialized (
      select *, jsonb_path_query_array(news, '$[*].offerId') as offer_ids
      from json_to_recordset(${JSON.stringify(storiesOf(hits, at))})
        as (news jsonb, found int, urgent boolean, watches json)
    ), told as (
      update watched_items w
      set last_match_at = ${at}, news = case when w.news = '[]' or s.found >= ${maxNews} then s.news
        else jsonb_path_query_array(s.news || ${stillUnseen}, ${`$[0 to ${maxNews - 1}]`}) end
      from stories s, json_to_recordset(s.watches) as h(user_id uuid, id uuid, since_ms float8)
      -- A watched item that she has changed since it was read begins anew.
      where (w.user_id, w.id) = (h.user_id, h.id) and ${sinceMsOfWatch} = h.since_ms
        and w.user_id = any(${sql.param(userIds)})
      returning w.user_id, w.id, w.notify, (s.offer_ids ->> 0)::uuid as offer_id, s.found, s.urgent
    )
    insert into notifications as n
      (user_id, watched_item_id, offer_id, store_id, news_since, found_count, due_at, urgent_until)
    select user_id, told.id, offer_id, ${storeId}, ${at}, found, coalesce(blocked.until, ${now}),
      case when urgent and blocked.until is null then ${later(now, urgentMs)}::timestamptz end
    from told, lateral (
      select max(blocks_until) as until from notifications
      where (user_id, watched_item_id) = (told.user_id, told.id) and blocks_until > ${now}
    ) blocked
    where notify and (select push_token from profiles where user_id = told.user_id) is not null
    on conflict (user_id, watched_item_id) where sent_at is null do update
    set found_count = n.found_count + excluded.found_count, due_at = excluded.due_at,
      urgent_until = greatest(n.urgent_until, excluded.urgent_until)`);
}
