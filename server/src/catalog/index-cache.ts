import { encodeStoreCopy, type StoreCopy } from '@grocery/core/browse/store-copy';
import { StoreIndex } from '@grocery/core/browse/store-index';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Database } from '../database/connect';
import { readOffers } from './offers';
import { readStoreState, type StoreState } from './stores';
import { offers } from './tables';

/** All of a store's offers at one revision. */
export interface LoadedStore {
  version: string;
  revision: number;
  searchKey: number;
  copy: StoreCopy;
  index: StoreIndex;
}

export function versionOf({ id, revision, locale, currency, timeZone }: StoreState): string {
  return `${id} ${revision} ${locale} ${currency} ${timeZone}`;
}

async function load(db: Database, asked: StoreState): Promise<LoadedStore> {
  const { state, rows } = await db.transaction(
    async (tx) => ({
      state: (await readStoreState(tx, asked.id)) ?? asked,
      rows: await readOffers(tx, eq(offers.storeId, asked.id)),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  const copy = encodeStoreCopy(rows);
  const index = new StoreIndex(state, copy, state.renewals);
  return {
    version: versionOf(state),
    revision: state.revision,
    searchKey: state.searchKey,
    copy,
    index,
  };
}

/** Gives a store at the revision that is asked for or, if an import came in between, at a later one. */
export function createIndexCache(db: Database, maxOffers: number) {
  const loaded = new LRUCache<string, LoadedStore>({
    maxSize: maxOffers,
    // A store that alone is over the bound is still kept, or each request would read it anew.
    sizeCalculation: ({ index }) => Math.min(Math.max(index.size, 1), maxOffers),
  });
  const loading = new Map<string, Promise<LoadedStore>>();
  // Rows take several times the memory of an index, and each load holds a connection.
  const inTurn = pLimit(2);

  async function loadAndKeep(state: StoreState): Promise<LoadedStore> {
    try {
      const store = await load(db, state);
      loaded.set(state.id, store);
      return store;
    } finally {
      loading.delete(versionOf(state));
    }
  }

  return (state: StoreState): Promise<LoadedStore> => {
    const version = versionOf(state);
    const kept = loaded.get(state.id);
    if (kept?.version === version) return Promise.resolve(kept);
    const pending = loading.get(version) ?? inTurn(loadAndKeep, state);
    loading.set(version, pending);
    return pending;
  };
}
