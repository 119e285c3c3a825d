import { findCandidateRows, fragmentOf } from '@grocery/core/browse/search-fragment';
import {
  appendDistinct,
  compareByNameLength,
  searchByProduct,
  searchByTerm,
  type Search,
} from '@grocery/core/browse/search-offers';
import type { StoreIndex } from '@grocery/core/browse/store-index';
import type { Offer } from '@grocery/core/catalog/offer';
import { readQuery } from '@grocery/core/matching/search';
import { sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database } from '../database/connect';
import type { LoadedStore } from './index-cache';
import { buildOffersQuery } from './offers';
import { searchCondition } from './search-words';

const dialect = new PgDialect();

/** One store's parameters, which a condition reads as `store.words` and `store.offer_ids`. */
interface StoreParameters {
  index: StoreIndex;
  words?: string;
  offerIds?: string[];
}

/** The first `search.limit` valid offers that meet `condition`. The query is prepared as `name`. */
async function readShortest(
  db: Database,
  stores: StoreParameters[],
  search: Search,
  { name, condition }: { name: string; condition: SQL },
): Promise<Offer[]> {
  if (stores.length === 0) return [];
  const storeRows = stores.map(({ index, words, offerIds }) => ({
    id: index.store.id,
    words,
    offer_ids: offerIds,
    day: index.dayOf(search),
  }));
  const query = buildOffersQuery(
    sql`offers.id = any(array(
      select hit.id
      from json_to_recordset(${JSON.stringify(storeRows)})
        as store(id uuid, words tsquery, offer_ids uuid[], day date),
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
  const { sql: text, params: values } = dialect.sqlToQuery(query);
  const { rows } = await db.$client.query<Offer>({ name, text, values });
  return rows.sort(compareByNameLength);
}

async function searchByWords(db: Database, stores: LoadedStore[], search: Search) {
  const query = readQuery(search.query);
  if (!query) return [];
  const parameters = stores.map(({ index, searchKey }) => ({
    index,
    words: searchCondition(searchKey, query),
  }));
  const condition = sql`search @@ store.words`;
  return readShortest(db, parameters, search, { name: 'search_by_words', condition });
}

async function searchByFragment(db: Database, stores: LoadedStore[], search: Search) {
  const indexedStores = stores.map(({ index }) => index.store);
  const fragment = fragmentOf(search.query, indexedStores, search.locale);
  if (!fragment) return [];
  // `ilike` cannot use an index, so it is given only the offers that contain each word of `fragment`.
  const parameters = stores
    .map(({ index }) => ({
      index,
      offerIds: findCandidateRows(index, fragment).map((row) => index.digitsAt(row)),
    }))
    .filter(({ offerIds }) => offerIds.length > 0);
  const pattern = `%${fragment.replace(/[\\%_]/g, '\\$&')}%`;
  const condition = sql`offers.id = any(store.offer_ids) and concat(brand, ' ', name) ilike ${pattern}`;
  return readShortest(db, parameters, search, { name: 'search_by_fragment', condition });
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
