import { fragmentOf, mayHold } from '@grocery/core/browse/search-fragment';
import type { IndexedStore, When } from '@grocery/core/browse/store-index';
import { dayIn } from '@grocery/core/catalog/day';
import type { Offer } from '@grocery/core/catalog/offer';
import { matches } from '@grocery/core/matching/match';
import { queryThing, readQuery } from '@grocery/core/matching/search';
import { compareText } from '@grocery/core/order';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import type { Catalog } from './catalog';
import { readOffers } from './offers';
import { searchCondition } from './search-words';
import type { StoreState } from './stores';

interface Search extends When {
  query: string;
  locale: string;
  limit: number;
}

/** A store with what is looked for in it, which `found` and `isThing` refer to as `store`. */
interface Scope {
  store: IndexedStore;
  words?: string;
  kinds?: string[];
}

/** The running offers that are `found`, in the order of core's `searchOffers`, as far as kinds tell it. */
function readHits(
  db: Database,
  scopes: Scope[],
  found: SQL,
  { now, day, limit }: Search,
): Promise<Offer[]> {
  const stores = scopes.map(({ store, words, kinds = [] }) => {
    return { id: store.id, day: day ?? dayIn(store.timeZone, now), words, kinds };
  });
  return readOffers(
    db,
    sql`offers.id = any(array(
      select hit.id
      from json_to_recordset(${JSON.stringify(stores)}) as store(id uuid, day date, words tsquery, kinds text[]),
      lateral (
        select offers.id, offers.kinds && store.kinds as is_thing, length(name) as length
        from offers
        where ${found} and valid_from <= store.day and coalesce(
          valid_to >= store.day,
          source_id = any(array(select id from sources where store_id = store.id and current_until >= store.day))
        )
        order by is_thing desc, length, offers.id limit ${limit}
      ) as hit
      order by is_thing desc, length, hit.id limit ${limit}
    ))`,
  );
}

const shortFirst = (a: Offer, b: Offer) => a.name.length - b.name.length || compareText(a.id, b.id);

async function byWords(db: Database, states: StoreState[], search: Search): Promise<Offer[]> {
  const query = readQuery(search.query);
  if (!query) return [];
  const things = new Map(
    [...new Set(states.map(({ locale }) => locale))].map((storeLocale) => [
      storeLocale,
      queryThing(search.query, { storeLocale, shopperLocale: search.locale }),
    ]),
  );
  const scopes = states.map((store) => {
    const thing = things.get(store.locale);
    return {
      store,
      thing,
      words: searchCondition(store.searchKey, query),
      kinds: [...(thing?.accepts ?? [])],
    };
  });

  // Only core can tell whether an offer meets "organic", so it is given more to choose from.
  const isQualified = scopes.some(({ thing }) => thing?.qualifiers.length);
  const limit = search.limit * (isQualified ? 3 : 1);
  const hits = await readHits(db, scopes, sql`search @@ store.words`, { ...search, limit });

  const thingByStore = new Map(scopes.map(({ store, thing }) => [store.id, thing]));
  const first = hits.sort(shortFirst).filter((offer) => {
    const thing = thingByStore.get(offer.storeId);
    return thing && matches(thing, offer);
  });
  return [...new Set([...first, ...hits])].slice(0, search.limit);
}

async function byFragment(
  db: Database,
  catalog: Catalog,
  states: StoreState[],
  search: Search,
): Promise<Offer[]> {
  const fragment = fragmentOf(search.query, states, search.locale);
  if (!fragment) return [];
  const indexes = await catalog.indexes(states.map(({ id }) => id));
  const scopes = indexes.filter((index) => mayHold(index, fragment));
  if (scopes.length === 0) return [];
  const pattern = `%${fragment.replace(/[\\%_]/g, '\\$&')}%`;
  const found = sql`store_id = store.id and concat(brand, ' ', name) ilike ${pattern}`;
  return (await readHits(db, scopes, found, search)).sort(shortFirst);
}

/** Searches the full-text index and, where that finds nothing, the inside of names. */
export async function searchStores(
  db: Database,
  catalog: Catalog,
  states: StoreState[],
  search: Search,
): Promise<Offer[]> {
  const offers = await byWords(db, states, search);
  return offers.length > 0 ? offers : byFragment(db, catalog, states, search);
}
