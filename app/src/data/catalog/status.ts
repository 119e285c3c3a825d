import type { Store } from '@grocery/core/catalog/store';
import { useState } from 'react';
import { useShopper } from '../shopper/ShopperProvider';
import type { LinkState } from '../shopper/syncer';
import { useObservable } from '../use-observable';
import { useCatalog } from './CatalogProvider';
import { useChosenStores } from './stores';

interface CatalogStatus {
  link: LinkState;
  /** When the oldest of her stores' copies was last known to be current. Null with no copy. */
  pricesFromMs: number | null;
  /** Chosen stores with no copy yet. The device leaves them out of its answers. */
  missingStores: Store[];
  storageFailed: boolean;
  retry: () => void;
}

export function useCatalogStatus(): CatalogStatus {
  const { refresher, ledger, downloader } = useCatalog();
  const entries = useObservable(ledger.entries);
  const stores = useChosenStores().data ?? [];
  const timesMs = stores.flatMap(({ id }) => entries?.[id]?.confirmedAtMs ?? []);
  return {
    link: useObservable(refresher.state),
    pricesFromMs: timesMs.length > 0 ? Math.min(...timesMs) : null,
    missingStores: entries ? stores.filter(({ id }) => !entries[id]) : [],
    storageFailed: useObservable(downloader.storageFailed),
    retry: () => void refresher.refresh(),
  };
}

/** The props of a list's pull-to-refresh. It syncs her records too. */
export function useRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { refresher } = useCatalog();
  const { syncer } = useShopper();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void syncer.retry();
    void refresher.refresh().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}

/** Gives the function to call when another screen comes into view, so that it shows any new import. */
export const useCatchUp = () => useCatalog().refresher.catchUp;
