import type { Offer } from '../catalog/offer';
import { meetsQuery, queryThing, readQuery, searchTokens, type Query } from '../matching/search';
import { listOrder, offerOf, type Position } from './listing';
import { fragmentOf, rowsHolding } from './search-fragment';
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

interface Hit {
  index: StoreIndex;
  row: number;
  rank: number;
}

function hitsAmong(index: StoreIndex, rows: number[], when: When, thingRows?: Set<number>): Hit[] {
  const day = index.dayOf(when);
  return rows
    .filter((row) => index.runsOn(row, day))
    .map((row) => ({
      index,
      row,
      rank: (thingRows?.has(row) ? 0 : afterTheThing) + index.cells.name(row).length,
    }));
}

/** Ties go by id, as they do in the server's query. Only the ranks that are reached pay for that. */
function best(hits: Hit[], limit: number, isTrue: (hit: Hit) => boolean = () => true): Offer[] {
  const kept: (Hit & Position)[] = [];
  for (const hit of hits.sort((a, b) => a.rank - b.rank)) {
    if (kept.length >= limit && hit.rank !== kept[kept.length - 1]?.rank) break;
    if (isTrue(hit)) kept.push({ ...hit, key: hit.index.digitsAt(hit.row) });
  }
  return kept.sort(listOrder).slice(0, limit).map(offerOf);
}

/** The running offers that have the query's words, the last as a prefix: the thing itself first, then short names. */
export function searchOffers(
  indexes: readonly StoreIndex[],
  options: When & { query: string; locale: string; limit: number },
): Offer[] {
  const query = readQuery(options.query);
  if (query) {
    const hits = indexes.flatMap((index) => {
      const thing = queryThing(options.query, {
        storeLocale: index.store.locale,
        shopperLocale: options.locale,
      });
      const thingRows = new Set(thing ? rowsMatching(index, thing) : []);
      return hitsAmong(index, rowsMeeting(index, query), options, thingRows);
    });
    const offers = best(hits, options.limit, ({ index, row }) =>
      meetsQuery(query, searchTokens(textAt(index, row))),
    );
    if (offers.length > 0) return offers;
  }
  const stores = indexes.map(({ store }) => store);
  const fragment = fragmentOf(options.query, stores, options.locale);
  if (!fragment) return [];
  const hits = indexes.flatMap((index) => hitsAmong(index, rowsHolding(index, fragment), options));
  return best(hits, options.limit);
}
