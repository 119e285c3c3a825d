import { sql } from 'drizzle-orm';
import { stores } from '../../catalog/tables';
import { Refused } from '../refusal';
import type { Session } from '../transaction';

export type StoreRow = typeof stores.$inferSelect;

const lockKey = (name: string) => sql`hashtextextended(${`store ${name.toLowerCase()}`}, 0)`;

export async function tryLockStore(tx: Session, name: string): Promise<boolean> {
  const { rows } = await tx.execute(sql`select where pg_try_advisory_xact_lock(${lockKey(name)})`);
  return rows.length > 0;
}

/** Waits until no one else is changing or making the store, and keeps it so until the commit. */
export async function lockStore(tx: Session, name: string): Promise<StoreRow | undefined> {
  await tx.execute(sql`select pg_advisory_xact_lock(${lockKey(name)})`);
  // A database in the C locale does not lower "Ä", so names are compared here.
  const all = await tx.select({ id: stores.id, name: stores.name }).from(stores);
  const id = all.find((store) => store.name.toLowerCase() === name.toLowerCase())?.id;
  if (!id) return undefined;
  const [store] = await tx
    .select()
    .from(stores)
    .where(sql`id = ${id}`)
    .for('no key update');
  return store;
}

export async function lockKnownStore(tx: Session, name: string): Promise<StoreRow> {
  const store = await lockStore(tx, name.trim());
  if (!store) throw new Refused('not-found', `There is no store called "${name}".`);
  return store;
}
