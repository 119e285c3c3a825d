import type { Renewals } from '@grocery/core/browse/store-copy';
import type { IndexedStore } from '@grocery/core/browse/store-index';
import type { ListedStore } from '@grocery/core/wire/catalog';
import { eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connect';
import { sharedRead } from '../database/shared-read';
import { stores } from './tables';

/** What a request needs to know of a store, and to tell whether a cached index is still true. */
export interface StoreState extends IndexedStore {
  searchKey: number;
  revision: number;
  renewals: Renewals;
}

const { id, locale, currency, timeZone, revision, searchKey, name, logoUrl, branches } = stores;
const renewals = sql<Renewals>`(
  select coalesce(json_object_agg(sources.id, current_until order by sources.id), '{}')
  from sources where store_id = stores.id
)`;
const sharedColumns = { id, locale, currency, timeZone, revision, renewals };
const stateColumns = { ...sharedColumns, searchKey };
const isActive = eq(stores.active, true);

export function listStores(db: Database): Promise<ListedStore[]> {
  return db
    .select({ ...sharedColumns, name, logoUrl, branches })
    .from(stores)
    .where(isActive)
    .orderBy(sql`lower(${name})`);
}

export async function readStoreState(
  tx: Transaction,
  storeId: string,
): Promise<StoreState | undefined> {
  const [state] = await tx.select(stateColumns).from(stores).where(eq(id, storeId));
  return state;
}

/** The active ones among some stores, or else all, as they are at one moment. */
type StoreStates = (storeIds?: readonly string[]) => Promise<StoreState[]>;

export function storeStatesIn(db: Database): StoreStates {
  const query = db
    .select(stateColumns)
    .from(stores)
    .where(sql`${id} = any(${sql.placeholder('ids')}) and ${stores.active}`)
    .prepare('store_states');
  const stateOf = sharedRead(async (ids) => {
    const states = await query.execute({ ids });
    return new Map(states.map((state) => [state.id, state]));
  });
  return async (storeIds) => {
    if (!storeIds) return db.select(stateColumns).from(stores).where(isActive);
    const states = await Promise.all([...new Set(storeIds)].map(stateOf));
    return states.filter((state) => state !== undefined);
  };
}
