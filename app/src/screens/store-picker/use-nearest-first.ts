import { distanceKm, type Place, type Store } from '@grocery/core/catalog/store';
import { useState } from 'react';
import { useServices } from '../../services';

type Whereabouts = Place | 'unasked' | 'asking' | 'denied' | 'unavailable';

/** Sorts stores by distance once she asks. Those with no branch keep their order, at the end. */
export function useNearestFirst(stores: readonly Store[]) {
  const { locate } = useServices();
  const [where, setWhere] = useState<Whereabouts>('unasked');
  const sorted = stores
    .map((store) => ({ store, km: typeof where === 'string' ? null : distanceKm(store, where) }))
    .sort((a, b) => (a.km ?? Number.MAX_VALUE) - (b.km ?? Number.MAX_VALUE));
  function ask(): void {
    setWhere('asking');
    void locate().then(setWhere);
  }
  return { sorted, ask, state: typeof where === 'string' ? where : ('found' as const) };
}
