import { deltaBetween, type Delta } from '@grocery/core/shopper/delta';
import { collections, type Collection, type Records } from '@grocery/core/shopper/records';
import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { users } from '../accounts/tables';
import type { Transaction } from '../database/connect';
import { takeTokenFromOthers } from '../push/token-owner';
import { recordColumns, type Shopper } from './read';
import { profiles, recordTables, watchedItems } from './tables';

/**
 * Whatever changes a shopper's records takes this lock before it reads them. That is what makes
 * the rules on duplicates and limits hold among concurrent requests and server instances.
 */
export async function lockShoppers(tx: Transaction, userIds: readonly string[]): Promise<void> {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(sql`${users.id} = any(${sql.param(userIds)})`)
    .orderBy(users.id)
    .for('no key update');
}

/** For other modules: call this before changing shoppers' rows, so that their phones fetch them. */
export async function markChanged(tx: Transaction, userIds: readonly string[]): Promise<void> {
  await lockShoppers(tx, userIds);
  await tx
    .update(profiles)
    .set({ revision: sql`${profiles.revision} + 1` })
    .where(sql`${profiles.userId} = any(${sql.param(userIds)})`);
}

/** Writes how `records` differ from the stored ones, and any `others`, in one statement. */
export async function writeRecords(
  tx: Transaction,
  { userId, stored, revision }: Shopper,
  records: Records,
  now: Date,
  others: SQLWrapper[] = [],
): Promise<Delta> {
  const delta = deltaBetween(stored, records);
  const profile = { ...records.profile, revision: revision + 1 };
  const steps = [
    tx
      .insert(profiles)
      .values({ userId, ...profile })
      .onConflictDoUpdate({ target: profiles.userId, set: profile }),
    ...collections.flatMap((name) => stepsFor(tx, userId, name, delta, now)),
    ...others,
  ].map((step, at) => sql`${sql.identifier(`step${at}`)} as (${step.getSQL()})`);
  await tx.execute(sql`with ${sql.join(steps, sql`, `)} select`);

  if (records.profile.storeIds.some((id) => !stored.profile.storeIds.includes(id))) {
    // What a newly chosen store already has on offer is not news.
    await tx
      .update(watchedItems)
      .set({ watchingSince: now })
      .where(and(eq(watchedItems.userId, userId), sql`${watchedItems.storeIds} = '{}'`));
  }
  const { pushToken } = records.profile;
  if (pushToken && pushToken !== stored.profile.pushToken)
    await takeTokenFromOthers(tx, userId, pushToken);
  return delta;
}

const watchingSince = sql`case
  when (watched_items.term, watched_items.store_ids, watched_items.target)
    is distinct from (excluded.term, excluded.store_ids, excluded.target)
  then excluded.watching_since else watched_items.watching_since end`;

function stepsFor(tx: Transaction, userId: string, name: Collection, delta: Delta, now: Date) {
  const table = recordTables[name];
  const steps: SQLWrapper[] = [];
  if (delta.removed[name].length > 0) {
    steps.push(
      tx.delete(table).where(and(eq(table.userId, userId), inArray(table.id, delta.removed[name]))),
    );
  }
  if (delta[name].length > 0) {
    const rows = delta[name].map((record) => ({ ...record, userId, watchingSince: now }));
    const fields = recordColumns(name).map(
      ([field]) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`] as const,
    );
    const set: Record<string, SQL> = {
      ...Object.fromEntries(fields),
      ...(name === 'watched' && { watchingSince }),
    };
    steps.push(
      tx
        .insert(table)
        .values(rows)
        .onConflictDoUpdate({ target: [table.userId, table.id], set }),
    );
  }
  return steps;
}
