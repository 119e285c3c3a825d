import { sql, type SQL } from 'drizzle-orm';
import { deliverDue } from './deliver';
import type { WatchParts } from './parts';
import { checkReceipts } from './receipts';
import { urgentMs } from './record-news';
import { scanStores } from './scan';
import { dayMs, later } from './store-time';

const keepNotificationsMs = 7 * dayMs;

/** Rows that someone else holds are left to the next run, so housekeeping never waits or deadlocks. */
const freeRows = (where: SQL) =>
  sql`id = any(array(select id from notifications where ${where} for update skip locked))`;

/** One run of the watch job. All its state is in the database, so any run finishes another's work. */
export async function runWatchJob(parts: WatchParts, cause: 'import' | 'clock'): Promise<void> {
  const { db, clock } = parts;
  await scanStores(parts);
  const now = clock();
  if (cause === 'import') {
    await db.execute(sql`
      update notifications set due_at = ${now}, urgent_until = ${later(now, urgentMs)}
      where ${freeRows(sql`status = 'failed' and due_at is not null and blocks_until is null`)}`);
  }
  await deliverDue(parts);
  await checkReceipts(parts);
  await db.execute(
    sql`delete from notifications where ${freeRows(sql`sent_at < ${later(now, -keepNotificationsMs)}`)}`,
  );
}
