import { sql } from 'drizzle-orm';
import { inBatchTransaction } from './batch-transaction';
import { claimBatch } from './claim';
import { recordOutcomes } from './outcomes';
import type { WatchParts } from './parts';

/** Says whether to go on. While the service fails everything, the rest keep their tries for later. */
async function deliverBatch(parts: WatchParts): Promise<boolean> {
  const { db, clock, pushSender, signal } = parts;
  const claimed = signal?.aborted
    ? null
    : await inBatchTransaction(db, (tx) => claimBatch(tx, clock()));
  if (!claimed) return false;
  if (claimed.length === 0) return true;

  const outcomes = await pushSender.send(claimed);
  const results = claimed.flatMap((message) => {
    const outcome = outcomes.get(message.notificationId);
    return outcome ? { ...message, outcome } : [];
  });
  await recordOutcomes(parts, results);
  return results.some(({ outcome }) => outcome.type === 'sent' || outcome.type === 'dead-token');
}

/** Sends the notifications that are due. Workers take turns, so that together they keep the sender's pace. */
export async function deliverDue(parts: WatchParts): Promise<void> {
  let more = true;
  while (more) {
    more = await parts.db.transaction(async (turn) => {
      await turn.execute(sql`select pg_advisory_xact_lock(hashtext('send pushes'))`);
      return deliverBatch(parts);
    });
  }
}
