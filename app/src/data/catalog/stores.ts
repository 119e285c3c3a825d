import type { Store } from '@grocery/core/catalog/store';
import { useMemo } from 'react';
import { useProfile } from '../shopper/hooks';
import { useObservable, useSelected } from '../use-observable';
import { useCatalog } from './CatalogProvider';
import type { Loaded } from './loaded';

/** Every store, by name. */
export function useStores(): Loaded<Store[]> {
  const { list, refresher } = useCatalog();
  const data = useObservable(list.stores);
  const troubled = useObservable(list.trouble) !== null;
  return {
    data,
    loading: !data && !troubled,
    failed: !data && troubled,
    retry: () => void refresher.check(),
    fromCopy: data !== undefined && troubled,
  };
}

export function useChosenStores(): Loaded<Store[]> {
  const all = useStores();
  const { storeIds } = useProfile();
  const data = useMemo(
    () => all.data?.filter(({ id }) => storeIds.includes(id)),
    [all.data, storeIds],
  );
  return { ...all, data };
}

/** Undefined until the list is there, and for a store that has closed. Cheap enough for each row. */
export function useStore(storeId: string | null | undefined): Store | undefined {
  return useSelected(useCatalog().list.stores, (stores) =>
    stores?.find(({ id }) => id === storeId),
  );
}
