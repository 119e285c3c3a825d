import type { Offer } from '../catalog/offer';
import { meetsQuery, queryThing, readQuery, searchTokens, type Query } from '../matching/search';
import { offerOf } from './listing';
import type { StoreIndex, When } from './store-index';
import { rowsMatching } from './term-rows';
import { rowsInAll, textAt, wordIndexBy } from './word-index';

const wordIndexOf = wordIndexBy(searchTokens);

function rowsMeeting(index: StoreIndex, { words, prefix }: Query): number[] {
  const wordIndex = wordIndexOf(index);
  const started: number[][] = [];
  wordIndex.forEach((lists, token) => {
    if (token.startsWith(prefix)) started.push(...lists);
  });
  return rowsInAll([started, ...words.map((word) => wordIndex.get(word) ?? [])]);
}

const afterTheThing = 10_000;

/** The running offers that have the query's words, the last as a prefix: the thing itself first, then short names. */
export function searchOffers(
  indexes: readonly StoreIndex[],
  options: When & { query: string; locale: string; limit: number },
): Offer[] {
  const query = readQuery(options.query);
  if (!query) return [];
  const hits = indexes.flatMap((index) => {
    const day = index.dayOf(options);
    const thing = queryThing(options.query, {
      storeLocale: index.store.locale,
      shopperLocale: options.locale,
    });
    const thingRows = new Set(thing ? rowsMatching(index, thing) : []);
    return rowsMeeting(index, query)
      .filter((row) => index.runsOn(row, day))
      .map((row) => ({
        index,
        row,
        rank: (thingRows.has(row) ? 0 : afterTheThing) + index.cells.name(row).length,
      }));
  });
  const offers: Offer[] = [];
  for (const hit of hits.sort((a, b) => a.rank - b.rank)) {
    if (offers.length === options.limit) break;
    if (meetsQuery(query, searchTokens(textAt(hit.index, hit.row)))) offers.push(offerOf(hit));
  }
  return offers;
}
