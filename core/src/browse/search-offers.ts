import type { Offer } from '../catalog/offer';
import { meetsQuery, queryThing, readQuery, searchTokens, type Query } from '../matching/search';
import type { Term } from '../matching/term';
import { Memo } from '../memo';
import { listOrder, offerOf, type Listing } from './listing';
import { fragmentOf, rowsHolding } from './search-fragment';
import type { StoreIndex, When } from './store-index';
import { rowsMatching } from './term-rows';
import { rowsInAll, wordFinder } from './word-index';

const findWord = wordFinder(searchTokens);

function rowsMeeting(index: StoreIndex, { words, prefix }: Query): number[] {
  return rowsInAll([
    ...words.map((word) => findWord(index, word, (tokens) => tokens.includes(word))),
    findWord(index, prefix, (tokens) => meetsQuery({ words: [], prefix }, tokens)),
  ]);
}

interface Search extends When {
  query: string;
  locale: string;
  limit: number;
}

interface Found {
  index: StoreIndex;
  rows: number[];
  thingRows?: ReadonlySet<number>;
}

const afterTheThing = 10_000;

/** Ties go by id, as they do in the server's query. Only the ranks that are reached pay for that. */
function best(found: Found[], search: Search): Offer[] {
  const listings = found.flatMap(({ index, rows, thingRows }): Listing[] => {
    const day = index.dayOf(search);
    const running = rows.filter((row) => index.runsOn(row, day));
    const rankOf = (row: number) =>
      (thingRows?.has(row) ? 0 : afterTheThing) + index.cells.name(row).length;
    const lastRank = new Int32Array(running.map(rankOf)).sort()[search.limit - 1] ?? Infinity;
    return running
      .filter((row) => rankOf(row) <= lastRank)
      .map((row) => ({ index, row, rank: rankOf(row), key: index.digitsAt(row) }));
  });
  return listings.sort(listOrder).slice(0, search.limit).map(offerOf);
}

function byWords(indexes: readonly StoreIndex[], { query: text, locale }: Search): Found[] {
  const query = readQuery(text);
  if (!query) return [];
  const things = new Memo<string, Term | null>(indexes.length);
  return indexes.map((index) => {
    const thing = things.get(index.store.locale, (storeLocale) =>
      queryThing(text, { storeLocale, shopperLocale: locale }),
    );
    return {
      index,
      rows: rowsMeeting(index, query),
      thingRows: new Set(thing ? rowsMatching(index, thing) : []),
    };
  });
}

function byFragment(indexes: readonly StoreIndex[], { query, locale }: Search): Found[] {
  const stores = indexes.map(({ store }) => store);
  const fragment = fragmentOf(query, stores, locale);
  return fragment ? indexes.map((index) => ({ index, rows: rowsHolding(index, fragment) })) : [];
}

/** The running offers that have the query's words, the last as a prefix: the thing itself first, then short names. */
export function searchOffers(indexes: readonly StoreIndex[], search: Search): Offer[] {
  const offers = best(byWords(indexes, search), search);
  return offers.length > 0 ? offers : best(byFragment(indexes, search), search);
}
