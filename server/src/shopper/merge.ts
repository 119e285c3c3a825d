import { randomUUID } from 'node:crypto';
import { mergeRecords, type MergeReport } from '@grocery/core/shopper/merge';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import { moveNotifications } from '../watch/move-notifications';
import { readShopper } from './read';
import { lockShoppers, writeRecords } from './write';

/** Copies one shopper's records into another's. The caller then deletes the first. */
export async function mergeShoppers(
  tx: Transaction,
  fromId: string,
  intoId: string,
  now: Date,
): Promise<MergeReport> {
  await lockShoppers(tx, [fromId, intoId]);
  const from = await readShopper(tx, fromId, now);
  const into = await readShopper(tx, intoId, now);
  if (!from || !into) throw new Error('An account that is being merged is gone.');

  const { records, report } = mergeRecords(from.records, into.records, randomUUID);
  // Past both accounts' revisions, so that no phone of either takes its own copy for current.
  const revision = Math.max(from.revision, into.revision) + 1;
  // Her phone may send again what the first account has already taken.
  const moveLogs = sql`
    insert into devices (user_id, id, log, revision)
    select ${intoId}, id, log, ${revision} from devices where user_id = ${fromId}
    on conflict (user_id, id) do update set log = excluded.log, revision = excluded.revision`;
  await writeRecords(tx, { ...into, revision }, records, now, [moveLogs]);
  await moveNotifications(tx, fromId, intoId);
  return report;
}
