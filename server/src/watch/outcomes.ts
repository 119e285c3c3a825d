import { sql } from 'drizzle-orm';
import type { PushOutcome } from '../push/sender';
import { lockShoppers, markChanged } from '../shopper/write';
import { inBatchTransaction } from './batch-transaction';
import { maxAttempts, type Claimed } from './claim';
import type { WatchParts } from './parts';
import { later, minuteMs } from './store-time';

export const receiptDelayMs = 15 * minuteMs;
const retryDelayMs = 5 * minuteMs;

type Result = Pick<Claimed, 'notificationId' | 'userId' | 'token'> & { outcome: PushOutcome };

/** Records what a ticket or a receipt says became of each push. */
export async function recordOutcomes(
  { db, clock, monitor }: WatchParts,
  results: readonly Result[],
): Promise<void> {
  if (results.length === 0) return;
  const now = clock();
  const rows = results.map(({ notificationId: id, userId, token, outcome }) => ({
    id,
    user_id: userId,
    token,
    ...outcome,
  }));
  const outcomes = sql`json_to_recordset(${JSON.stringify(rows)})
    as o(id uuid, user_id uuid, token text, type text, ticket text)`;

  await inBatchTransaction(db, async (tx) => {
    await lockShoppers(
      tx,
      results.map(({ userId }) => userId),
    );
    // An unknown outcome keeps what the claim wrote: no more that day, and one try the next.
    await tx.execute(sql`
      update notifications n
      set status = case type when 'sent' then 'sent' else 'failed' end,
        blocks_until = case when type in ('sent', 'unknown') then blocks_until end,
        due_at = case
          when type = 'unknown' then due_at
          when type = 'failed' and attempts < ${maxAttempts} and not exists (
            select from notifications
            where (user_id, watched_item_id) = (n.user_id, n.watched_item_id) and sent_at > n.sent_at
          ) then ${later(now, retryDelayMs)} end,
        ticket = o.ticket,
        token = case when o.ticket is not null then o.token end,
        receipt_due_at = case when o.ticket is not null then ${later(now, receiptDelayMs)}::timestamptz end
      from ${outcomes} where n.id = o.id`);

    const dead = results.filter(({ outcome }) => outcome.type === 'dead-token');
    if (dead.length === 0) return;
    await markChanged(
      tx,
      dead.map(({ userId }) => userId),
    );
    await tx.execute(sql`
      update profiles p set push_token = null from ${outcomes}
      where type = 'dead-token' and (p.user_id, p.push_token) = (o.user_id, o.token)`);
  });

  const reasons = results.flatMap(({ outcome }) => ('reason' in outcome ? outcome.reason : []));
  if (reasons.length > 0)
    monitor.log.warn({ count: reasons.length, reasons: [...new Set(reasons)] }, 'pushes failed');
}
