import { fragmentOf, mayContain } from '@grocery/core/browse/search-fragment';
import {
  appendDistinct,
  compareByNameLength,
  searchByProduct,
  searchByTerm,
  type Search,
} from '@grocery/core/browse/search-offers';
import type { Offer } from '@grocery/core/catalog/offer';
import { readQuery } from '@grocery/core/matching/search';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import type { LoadedStore } from './index-cache';
import { readOffers } from './offers';
import { searchCondition } from './search-words';

/** The first `search.limit` valid offers that meet `condition`, which may refer to `store.id` and `store.words`. */
async function readShortest(
  db: Database,
  stores: (LoadedStore & { words?: string })[],
  search: Search,
  condition: SQL,
): Promise<Offer[]> {
  if (stores.length === 0) return [];
  const storeRows = stores.map(({ index, words }) => ({
    id: index.store.id,
    words,
    day: index.dayOf(search),
  }));
  const hits = await readOffers(
    db,
    sql`offers.id = any(array(
      select hit.id
      from json_to_recordset(${JSON.stringify(storeRows)}) as store(id uuid, words tsquery, day date),
      lateral (
        select offers.id, length(name) as length
        from offers
        where ${condition} and valid_from <= store.day and coalesce(
          valid_to >= store.day,
          source_id = any(array(
            select id from sources where store_id = store.id and current_until >= store.day
          ))
        )
        order by length, offers.id limit ${search.limit}
      ) as hit
      order by length, hit.id limit ${search.limit}
    ))`,
  );
  return hits.sort(compareByNameLength);
}

async function searchByWords(db: Database, stores: LoadedStore[], search: Search) {
  const query = readQuery(search.query);
  if (!query) return [];
  const storesWithWords = stores.map((store) => ({
    ...store,
    words: searchCondition(store.searchKey, query),
  }));
  return readShortest(db, storesWithWords, search, sql`search @@ store.words`);
}

async function searchByFragment(db: Database, stores: LoadedStore[], search: Search) {
  const indexedStores = stores.map(({ index }) => index.store);
  const fragment = fragmentOf(search.query, indexedStores, search.locale);
  if (!fragment) return [];
  const likelyStores = stores.filter(({ index }) => mayContain(index, fragment));
  const pattern = `%${fragment.replace(/[\\%_]/g, '\\$&')}%`;
  const condition = sql`store_id = store.id and concat(brand, ' ', name) ilike ${pattern}`;
  return readShortest(db, likelyStores, search, condition);
}

/** Core's `searchOffers`, with PostgreSQL's full-text index for words and `ilike` for substrings. */
export async function searchStores(
  db: Database,
  stores: LoadedStore[],
  search: Search,
): Promise<Offer[]> {
  const { limit } = search;
  const indexes = stores.map(({ index }) => index);
  let offers = searchByProduct(indexes, search);
  if (offers.length < limit) {
    offers = appendDistinct(offers, await searchByWords(db, stores, search), limit);
  }
  if (offers.length < limit) {
    offers = appendDistinct(offers, searchByTerm(indexes, search), limit);
  }
  return offers.length > 0 ? offers : searchByFragment(db, stores, search);
}
