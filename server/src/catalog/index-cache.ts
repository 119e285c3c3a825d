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

/** Keeps the most recently used stores in memory, up to `maxOffers` offers in all. */
export function createIndexCache(db: Database, maxOffers: number) {
  let hasEvicted = false;
  const cache = new LRUCache<string, LoadedStore>({
    maxSize: maxOffers,
    // A store that alone exceeds `maxOffers` is still cached, or each request would reload it.
    sizeCalculation: ({ index }) => Math.min(Math.max(index.size, 1), maxOffers),
    dispose: (_store, _id, reason) => void (hasEvicted ||= reason === 'evict'),
  });
  const pendingLoads = new Map<string, Promise<LoadedStore>>();
  // Rows take several times the memory of an index, and each load holds a connection.
  const limitConcurrency = pLimit(2);

  async function loadAndCache(state: StoreState): Promise<LoadedStore> {
    try {
      const store = await load(db, state);
      cache.set(state.id, store);
      return store;
    } finally {
      pendingLoads.delete(versionOf(state));
    }
  }

  /** The store at the revision in `state` or, if an import has committed since, at a later one. */
  function getStore(state: StoreState): Promise<LoadedStore> {
    const version = versionOf(state);
    const cached = cache.get(state.id);
    if (cached?.version === version) return Promise.resolve(cached);
    const pending = pendingLoads.get(version) ?? limitConcurrency(loadAndCache, state);
    pendingLoads.set(version, pending);
    return pending;
  }

  /** A cached store that is stale or else, until the cache has been full once, an uncached one. */
  function findStoreToPreload(states: readonly StoreState[]): StoreState | undefined {
    const unloaded = states.filter((state) => cache.peek(state.id)?.version !== versionOf(state));
    return unloaded.find(({ id }) => cache.has(id)) ?? (hasEvicted ? undefined : unloaded[0]);
  }

  return { getStore, findStoreToPreload };
}
