import type { PricePeriod } from '@grocery/core/catalog/history';
import type { Offer } from '@grocery/core/catalog/offer';
import { useQuery } from '@tanstack/react-query';
import type { Catalog } from './catalog';
import { useCatalog } from './CatalogProvider';
import { nullIfGone } from './engine/link';
import { catalogQuery, loaded, type Loaded } from './loaded';

export function offerQuery(catalog: Catalog, offerId: string) {
  const { api, copies, seen } = catalog;
  return catalogQuery<Offer | null>(catalog, {
    key: ['offer', offerId],
    server: (token, options) => api.offer(token, offerId, options).then(nullIfGone),
    device: async () =>
      seen.get(offerId) ??
      copies.ask(undefined, (indexes) => indexes.flatMap((index) => index.offer(offerId) ?? [])[0]),
  });
}

/** `data` is there at once for an offer that a list has shown, and null for one that is gone. */
export function useOffer(offerId: string): Loaded<Offer | null> {
  const catalog = useCatalog();
  const query = useQuery(offerQuery(catalog, offerId));
  const offer = query.data ? query.data.value : catalog.seen.get(offerId);
  return { ...loaded(query, offer), loading: offer === undefined && query.isLoading };
}

/** The known prices of an offer's product. Only the server has them. */
export function useOfferHistory(offerId: string): Loaded<PricePeriod[]> {
  const catalog = useCatalog();
  const query = useQuery(
    catalogQuery(catalog, {
      key: ['history', offerId],
      server: (token, options) => catalog.api.history(token, offerId, options).then(nullIfGone),
    }),
  );
  return loaded(query, query.data && (query.data.value?.periods ?? []));
}
