import type { Day } from '@grocery/core/catalog/day';
import { candidatesFor } from '@grocery/core/trip/candidates';
import type { Candidate } from '@grocery/core/trip/comparison';
import { useQuery } from '@tanstack/react-query';
import { useProfile } from '../shopper/hooks';
import type { Catalog } from './catalog';
import { useCatalog } from './CatalogProvider';
import { catalogQuery, loaded, useScope, type Loaded } from './loaded';

interface Wish {
  storeId: string;
  term: string;
  quantity: number;
  day?: Day;
}

export function candidatesQuery(
  catalog: Catalog,
  { day, ...wish }: Wish & { hasCard: boolean; locale: string },
) {
  const { api, copies, clock } = catalog;
  return catalogQuery(catalog, {
    key: ['candidates', wish, day],
    server: (token, options) => api.candidates(token, { ...wish, date: day }, options),
    device: () =>
      copies.ask([wish.storeId], (indexes) => ({
        candidates: indexes.flatMap((index) =>
          candidatesFor(index, { ...wish, now: clock(), day }),
        ),
      })),
    offersIn: ({ candidates }) => candidates.map(({ offer }) => offer),
  });
}

/** The offers that one item could be swapped to at one store, best first. */
export function useCandidates({ storeId, term, quantity, day }: Wish): Loaded<Candidate[]> {
  const hasCard = useProfile().cardStoreIds.includes(storeId);
  const { locale } = useScope();
  const query = useQuery(
    candidatesQuery(useCatalog(), { storeId, term, quantity, day, hasCard, locale }),
  );
  return loaded(query, query.data?.value.candidates);
}
