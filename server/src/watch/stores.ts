import { eq } from 'drizzle-orm';
import { stores } from '../catalog/tables';
import type { Database, Transaction } from '../database/connect';

export function readActiveStores(db: Database | Transaction) {
  const { id, name, locale, currency, timeZone, revision, active } = stores;
  return db
    .select({ id, name, locale, currency, timeZone, revision })
    .from(stores)
    .where(eq(active, true))
    .orderBy(id);
}

export type WatchedStore = Awaited<ReturnType<typeof readActiveStores>>[number];
