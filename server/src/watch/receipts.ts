import { sql } from 'drizzle-orm';
import { receiptDelayMs, recordOutcomes } from './outcomes';
import type { WatchParts } from './parts';
import { dayMs, later } from './store-time';

const receiptsPerBatch = 900;
const receiptLifeMs = dayMs;

type Asked = Record<'notificationId' | 'userId' | 'token' | 'ticket', string> & {
  isLapsed: boolean;
};

/** Asks what became of sent pushes. A receipt that is not ready is asked for again, while it can exist. */
export async function checkReceipts(parts: WatchParts): Promise<void> {
  const { db, clock, pushSender, signal } = parts;
  while (!signal?.aborted) {
    const now = clock();
    const { rows } = await db.execute<Asked>(sql`
      update notifications set receipt_due_at = ${later(now, receiptDelayMs)}
      where id = any(array(
        select id from notifications where receipt_due_at <= ${now}
        limit ${receiptsPerBatch} for update skip locked))
      returning id as "notificationId", user_id as "userId", token, ticket,
        sent_at < ${later(now, -receiptLifeMs)} as "isLapsed"`);
    if (rows.length === 0) return;

    const receipts = await pushSender.receipts(rows.map(({ ticket }) => ticket));
    const results = rows.flatMap((row) => {
      const outcome = receipts.get(row.ticket);
      if (outcome) return { ...row, outcome };
      return row.isLapsed ? { ...row, outcome: { type: 'sent', ticket: null } as const } : [];
    });
    await recordOutcomes(parts, results);
    if (results.length === 0) return;
  }
}
