import { sql } from 'drizzle-orm';
import { stores } from '../../catalog/tables';
import { Refused } from '../refusal';
import type { Session } from '../transaction';

export type StoreRow = typeof stores.$inferSelect;

/** Waits until no one else is changing or making the store, and keeps it so until the commit. */
export async function lockStore(tx: Session, name: string): Promise<StoreRow | undefined> {
  const key = `store ${name.toLowerCase()}`;
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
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
