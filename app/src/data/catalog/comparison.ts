import type { Day } from '@grocery/core/catalog/day';
import { compareBasket } from '@grocery/core/trip/compare';
import type { Comparison, TripItem } from '@grocery/core/trip/comparison';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useBasket, useProfile } from '../shopper/hooks';
import type { Catalog } from './catalog';
import { useCatalog } from './CatalogProvider';
import { catalogQuery, loadedAnswer, useScope, type Loaded } from './loaded';

interface Request {
  storeIds: string[];
  items: TripItem[];
  cardStoreIds: string[];
  locale: string;
  date?: Day;
}

export function comparisonQuery(catalog: Catalog, request: Request) {
  const { api, copies, clock } = catalog;
  return catalogQuery(catalog, {
    key: ['comparison', request],
    server: (token, options) => api.compare(token, request, options),
    device: () =>
      copies.ask(request.storeIds, (indexes) =>
        compareBasket(indexes, { ...request, now: clock(), day: request.date }),
      ),
    offersIn: ({ stores }) =>
      stores.flatMap((card) => [...card.matches, ...card.unpriced]).map(({ offer }) => offer),
  });
}

/** Her basket, unsent edits included, at her stores. The last result stays while the next one loads. */
export function useComparison(day?: Day): Loaded<Comparison> {
  const { storeIds, cardStoreIds } = useProfile();
  const { locale } = useScope();
  const items = useBasket().map(({ term, quantity, swaps }) => ({ term, quantity, swaps }));
  const query = comparisonQuery(useCatalog(), { storeIds, items, cardStoreIds, locale, date: day });
  return loadedAnswer(useQuery({ ...query, placeholderData: keepPreviousData }));
}

/** One of a term at some stores, today. With no stores there is no data. */
export function useTermComparison(term: string, storeIds: string[]): Loaded<Comparison> {
  const { cardStoreIds } = useProfile();
  const { locale } = useScope();
  const request = { storeIds, items: [{ term, quantity: 1 }], cardStoreIds, locale };
  return loadedAnswer(
    useQuery({ ...comparisonQuery(useCatalog(), request), enabled: storeIds.length > 0 }),
  );
}
