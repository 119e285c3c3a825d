import { flyerOffers, flyersOf } from '@grocery/core/browse/flyers';
import { offersPage } from '@grocery/core/browse/offers-page';
import { searchOffers } from '@grocery/core/browse/search-offers';
import { encodeStoreCopy } from '@grocery/core/browse/store-copy';
import { StoreIndex } from '@grocery/core/browse/store-index';
import { themesOnOffer } from '@grocery/core/browse/themes';
import { candidatesFor } from '@grocery/core/trip/candidates';
import { compareBasket } from '@grocery/core/trip/compare';
import { offersQuerySchema } from '@grocery/core/wire/catalog';
import { copyTextSchema } from '../../src/api/copy-text';

/** The catalogue's half of the in-memory `Api`. A call gives undefined for what is not found. */
export function memoryCatalog(clock) {
  const published = new Map();

  const among = (storeIds?) =>
    [...published.values()]
      .filter(({ store }) => storeIds?.includes(store.id) ?? true)
      .sort((a, b) => a.store.name.localeCompare(b.store.name));
  const storesIn = (storeIds?) => among(storeIds).map(({ store }) => store);
  const indexesOf = (storeIds?) => among(storeIds).map(({ index }) => index);
  const allFlyers = () => among().flatMap(({ flyers }) => flyers);
  const optionsOf = (query) => ({
    ...offersQuerySchema.parse({}),
    locale: 'en',
    ...query,
    now: clock(),
    day: query.date,
  });

  const offer = (id) =>
    indexesOf()
      .map((index) => index.offer(id))
      .find(Boolean);
  const flyer = (id) => allFlyers().find((each) => each.id === id);

  return {
    /** Adds a store or replaces all that it has. `history` holds price periods by offer id. */
    publish({ offers = [], flyers = [], history = {}, ...fields }) {
      const revision = (published.get(fields.id)?.store.revision ?? 0) + 1;
      const store = { ...fields, revision, renewals: {} };
      const copy = encodeStoreCopy(offers);
      const ownFlyers = flyers.map((each) => ({ ...each, storeId: store.id }));
      published.set(store.id, {
        store,
        copy,
        index: new StoreIndex(store, copy),
        flyers: ownFlyers,
        history,
      });
    },

    calls: {
      stores: () => ({ stores: storesIn() }),
      storeCopy: (id) =>
        among([id]).map(({ store: { revision, renewals }, copy }) =>
          copyTextSchema.parse(JSON.stringify({ revision, renewals, copy })),
        )[0],
      offers: (query) => offersPage(indexesOf(query.storeIds), optionsOf(query)),
      themes: (query) => ({ themes: themesOnOffer(indexesOf(query.storeIds), optionsOf(query)) }),
      search: (query) => ({
        offers: searchOffers(indexesOf(query.storeIds), { ...optionsOf(query), query: query.q }),
      }),
      compare: (request) => compareBasket(indexesOf(request.storeIds), optionsOf(request)),
      candidates: (request) => ({
        candidates: indexesOf([request.storeId]).flatMap((index) =>
          candidatesFor(index, { ...optionsOf(request), limit: undefined }),
        ),
      }),
      offer,
      history(id) {
        const found = offer(id);
        if (!found) return undefined;
        const { storeId, validFrom: from, validTo: to, price } = found;
        const current = price === null ? [] : [{ from, to, price }];
        return { periods: [...(published.get(storeId).history[id] ?? []), ...current] };
      },
      flyers: ({ storeIds }) => ({ flyers: flyersOf(storesIn(storeIds), allFlyers(), clock()) }),
      flyer,
      flyerOffers: (id) =>
        flyer(id) && { offers: flyerOffers(published.get(flyer(id).storeId).index, flyer(id)) },
    },
  };
}
