import { fragmentOf, mayHold } from '@grocery/core/browse/search-fragment';
import type { When } from '@grocery/core/browse/store-index';
import { dayIn } from '@grocery/core/catalog/day';
import type { Offer } from '@grocery/core/catalog/offer';
import { matches } from '@grocery/core/matching/match';
import { queryThing, readQuery } from '@grocery/core/matching/search';
import type { Term } from '@grocery/core/matching/term';
import { compareText } from '@grocery/core/order';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import type { Catalog } from './catalog';
import { readOffers } from './offers';
import { searchCondition } from './search-words';
import type { StoreState } from './stores';

interface Search extends When {
  stores: (StoreState & { words?: string })[];
  query: string;
  locale: string;
  limit: number;
}

/**
 * The running offers that are `found`, cut off as core's `searchOffers` would, with short names first.
 * Both conditions may refer to an offer's `store`.
 */
async function readHits(
  db: Database,
  search: Search,
  found: SQL,
  isThing = sql`false`,
): Promise<Offer[]> {
  const { now, day, limit } = search;
  const stores = search.stores.map(({ id, locale, timeZone, words }) => {
    return { id, locale, words, day: day ?? dayIn(timeZone, now) };
  });
  const hits = await readOffers(
    db,
    sql`offers.id = any(array(
      select hit.id
      from json_to_recordset(${JSON.stringify(stores)})
        as store(id uuid, locale text, words tsquery, day date),
      lateral (
        select offers.id, (${isThing}) is true as is_thing, length(name) as length
        from offers
        where ${found} and valid_from <= store.day and coalesce(
          valid_to >= store.day,
          source_id = any(array(
            select id from sources where store_id = store.id and current_until >= store.day
          ))
        )
        order by is_thing desc, length, offers.id limit ${limit}
      ) as hit
      order by is_thing desc, length, hit.id limit ${limit}
    ))`,
  );
  return hits.sort((a, b) => a.name.length - b.name.length || compareText(a.id, b.id));
}

/** Most offers have one kind, and PostgreSQL hashes a list for `any` but not for `&&`. */
function isOfKind([locale, thing]: [string, Term | null]): SQL {
  const accepted = sql.param([...(thing?.accepts ?? [])]);
  return sql`store.locale = ${locale}
    and (kinds[1] = any(${accepted}) or cardinality(kinds) > 1 and kinds && ${accepted})`;
}

async function byWords(db: Database, search: Search): Promise<Offer[]> {
  const query = readQuery(search.query);
  if (!query || search.stores.length === 0) return [];
  const localeByStore = new Map(search.stores.map(({ id, locale }) => [id, locale]));
  const things = new Map(
    [...new Set(localeByStore.values())].map((storeLocale) => [
      storeLocale,
      queryThing(search.query, { storeLocale, shopperLocale: search.locale }),
    ]),
  );

  const stores = search.stores.map((store) => ({
    ...store,
    words: searchCondition(store.searchKey, query),
  }));
  // Only core can tell whether an offer meets "organic", so it is given more to choose from.
  const isQualified = [...things.values()].some((thing) => thing?.qualifiers.length);
  const limit = search.limit * (isQualified ? 3 : 1);
  const isThing = sql.join([...things].map(isOfKind), sql` or `);
  const hits = await readHits(
    db,
    { ...search, stores, limit },
    sql`search @@ store.words`,
    isThing,
  );

  const first = hits.filter((offer) => {
    const thing = things.get(localeByStore.get(offer.storeId) ?? '');
    return thing && matches(thing, offer);
  });
  return [...new Set([...first, ...hits])].slice(0, search.limit);
}

async function byFragment(db: Database, catalog: Catalog, search: Search): Promise<Offer[]> {
  const fragment = fragmentOf(search.query, search.stores, search.locale);
  if (!fragment) return [];
  const indexes = await catalog.indexes(search.stores.map(({ id }) => id));
  const likelyIds = indexes
    .filter((index) => mayHold(index, fragment))
    .map(({ store }) => store.id);
  if (likelyIds.length === 0) return [];
  const stores = search.stores.filter(({ id }) => likelyIds.includes(id));
  const pattern = `%${fragment.replace(/[\\%_]/g, '\\$&')}%`;
  const found = sql`store_id = store.id and concat(brand, ' ', name) ilike ${pattern}`;
  return readHits(db, { ...search, stores }, found);
}

/** Searches the full-text index and, where that finds nothing, the inside of names. */
export async function searchStores(
  db: Database,
  catalog: Catalog,
  search: Search,
): Promise<Offer[]> {
  const offers = await byWords(db, search);
  return offers.length > 0 ? offers : byFragment(db, catalog, search);
}
