import { themesOnOffer } from '@grocery/core/browse/themes';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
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

export function themesQuery(catalog: Catalog, storeIds: Scope['storeIds']) {
  const { api, copies, clock } = catalog;
  return catalogQuery(catalog, {
    key: ['themes', storeIds],
    server: (token, options) => api.themes(token, { storeIds }, options),
    device: () =>
      copies.ask(storeIds, (indexes) => ({ themes: themesOnOffer(indexes, { now: clock() }) })),
  });
}

/** The shopping themes that some running offer has. */
export function useThemes(choice?: StoreChoice): Loaded<string[]> {
  const options = themesQuery(useCatalog(), useScope(choice).storeIds);
  const query = useQuery({ ...options, placeholderData: keepPreviousData });
  return loaded(query, query.data?.value.themes);
}
