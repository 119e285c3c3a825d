import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/connect';

/** After a merge of accounts, so that signing in neither repeats a day's push nor loses a waiting one. */
export async function moveNotifications(
  tx: Transaction,
  fromId: string,
  intoId: string,
): Promise<void> {
  await tx.execute(sql`
    update notifications n set user_id = w.user_id, watched_item_id = w.id
    from watched_items w
    where n.user_id = ${fromId} and w.user_id = ${intoId} and n.watched_item_id = any(w.twin_ids || w.id)
      and (n.sent_at is not null or not exists (
        select from notifications where (user_id, watched_item_id) = (w.user_id, w.id) and sent_at is null))`);
}
