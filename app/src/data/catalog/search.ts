import { searchOffers } from '@grocery/core/browse/search-offers';
import type { Offer } from '@grocery/core/catalog/offer';
import { searchQuerySchema } from '@grocery/core/wire/catalog';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../services';
import type { Catalog } from './catalog';
import { useCatalog } from './CatalogProvider';
import {
  catalogQuery,
  loaded,
  useScope,
  type Loaded,
  type Scope,
  type StoreChoice,
} from './loaded';

const debounceMs = 300;
export const searchLimit = 100;
const maxLength = searchQuerySchema.shape.q.maxLength ?? undefined;

/** Each text has its own key, so a late reply can never stand in for a newer one. */
export function searchQuery(catalog: Catalog, q: string, { storeIds, locale }: Scope) {
  const { api, copies, clock } = catalog;
  return catalogQuery(catalog, {
    key: ['search', q, storeIds, locale],
    server: (token, options) =>
      api.search(token, { q, storeIds, locale, limit: searchLimit }, options),
    device: () =>
      copies.ask(storeIds, (indexes) => ({
        offers: searchOffers(indexes, { query: q, locale, limit: searchLimit, now: clock() }),
      })),
    offersIn: ({ offers }) => offers,
  });
}

function useSettled(text: string): string {
  const { timers } = useServices();
  const [settled, setSettled] = useState(text);
  if (text === '' && settled !== '') setSettled('');
  useEffect(() => timers.after(debounceMs, () => setSettled(text)), [timers, text]);
  return settled;
}

/**
 * Takes the field's text as she types, and gives no data while it is blank. The last results stay
 * while `loading`; after that they are those of `query`.
 */
export function useSearch(text: string, choice?: StoreChoice): Loaded<Offer[]> & { query: string } {
  const typed = text.trim().slice(0, maxLength);
  const q = useSettled(typed);
  const query = useQuery({
    ...searchQuery(useCatalog(), q, useScope(choice)),
    enabled: q !== '',
    placeholderData: q === '' ? undefined : keepPreviousData,
  });
  const result = loaded(query, query.data?.value.offers);
  return { ...result, loading: result.loading || typed !== q, query: q };
}
