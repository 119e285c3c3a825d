import { flyerOffers } from '@grocery/core/browse/flyers';
import type { Flyer } from '@grocery/core/catalog/flyer';
import type { Offer } from '@grocery/core/catalog/offer';
import { useQuery } from '@tanstack/react-query';
import type { Catalog } from './catalog';
import { useCatalog } from './CatalogProvider';
import { nullIfGone, type Answer } from './engine/link';
import {
  catalogQuery,
  loaded,
  useScope,
  type Loaded,
  type Scope,
  type StoreChoice,
} from './loaded';

const noOffers: Offer[] = [];

export function flyersQuery(catalog: Catalog, storeIds: Scope['storeIds']) {
  const { api, copies, clock } = catalog;
  return catalogQuery(catalog, {
    key: ['flyers', storeIds],
    server: (token, options) => api.flyers(token, { storeIds }, options),
    device: async () => {
      const flyers = await copies.flyers(storeIds, clock());
      return flyers && { flyers };
    },
  });
}

/** The current and coming flyers, by their store's name and then by their first day. */
export function useFlyers(choice?: StoreChoice): Loaded<Flyer[]> {
  const query = useQuery(flyersQuery(useCatalog(), useScope(choice).storeIds));
  return loaded(query, query.data?.value.flyers);
}

function listedFlyer({ client }: Catalog, flyerId: string): Flyer | undefined {
  return client
    .getQueriesData<Answer<{ flyers: Flyer[] }>>({ queryKey: ['flyers'] })
    .flatMap(([, answer]) => answer?.value.flyers ?? [])
    .find(({ id }) => id === flyerId);
}

async function flyerOnDevice(catalog: Catalog, flyerId: string): Promise<Flyer | undefined> {
  const { copies, clock } = catalog;
  return (
    listedFlyer(catalog, flyerId) ??
    (await copies.flyers(undefined, clock()))?.find(({ id }) => id === flyerId)
  );
}

/** `data` is there at once for a flyer of the grid, and null for one that is gone. */
export function useFlyer(flyerId: string): Loaded<Flyer | null> {
  const catalog = useCatalog();
  const query = useQuery(
    catalogQuery<Flyer | null>(catalog, {
      key: ['flyer', flyerId],
      server: (token, options) => catalog.api.flyer(token, flyerId, options).then(nullIfGone),
      device: () => flyerOnDevice(catalog, flyerId),
    }),
  );
  const flyer = query.data ? query.data.value : listedFlyer(catalog, flyerId);
  return { ...loaded(query, flyer), loading: flyer === undefined && query.isLoading };
}

export function flyerOffersQuery(catalog: Catalog, flyerId: string) {
  const { api, copies } = catalog;
  return catalogQuery<{ offers: Offer[] } | null>(catalog, {
    key: ['flyer-offers', flyerId],
    server: (token, options) => api.flyerOffers(token, flyerId, options).then(nullIfGone),
    device: async () => {
      const flyer = await flyerOnDevice(catalog, flyerId);
      if (!flyer) return undefined;
      return copies.ask([flyer.storeId], (indexes) => ({
        offers: indexes.flatMap((index) => flyerOffers(index, flyer)),
      }));
    },
    offersIn: (reply) => reply?.offers ?? noOffers,
  });
}

/** In the order of the pages, and then those that no hotspot points to. */
export function useFlyerOffers(flyerId: string): Loaded<Offer[]> {
  const query = useQuery(flyerOffersQuery(useCatalog(), flyerId));
  return loaded(query, query.data && (query.data.value?.offers ?? noOffers));
}
