import type { StoreIndex } from '@grocery/core/browse/store-index';
import type { Database } from '../database/connect';
import { createIndexCache, versionOf, type LoadedStore } from './index-cache';
import { storeStatesIn } from './stores';

/**
 * The stores' indexes in this instance's memory. Each request first reads its stores' revisions, so
 * it sees every import that ended before it, and there is no notice that an instance could miss.
 */
export function openCatalog(db: Database, maxOffers: number) {
  const states = storeStatesIn(db);
  const cache = createIndexCache(db, maxOffers);

  /** One import may change several stores, so this asks again until all are of one moment. */
  async function stores(
    storeIds?: readonly string[],
    held: LoadedStore[] = [],
  ): Promise<LoadedStore[]> {
    const pairs = await Promise.all(
      (await states(storeIds)).map(async (state) => {
        const store = held.find(({ version }) => version === versionOf(state));
        return { state, store: store ?? (await cache.getStore(state)) };
      }),
    );
    const found = pairs.map(({ store }) => store);
    if (pairs.some(({ state, store }) => store.version !== versionOf(state)))
      return stores(storeIds, found);
    for (const { state, store } of pairs) store.index.renew(state.renewals);
    return found;
  }

  async function indexes(storeIds?: readonly string[]): Promise<StoreIndex[]> {
    return (await stores(storeIds)).map(({ index }) => index);
  }

  /** Loads one store that a request would otherwise wait for. False if there is none. */
  async function preloadNextStore(): Promise<boolean> {
    const state = cache.findStoreToPreload(await states());
    if (state) await cache.getStore(state);
    return state !== undefined;
  }

  return { states, stores, indexes, preloadNextStore };
}

export type Catalog = ReturnType<typeof openCatalog>;
