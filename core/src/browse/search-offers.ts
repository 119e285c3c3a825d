import type { Offer } from '../catalog/offer';
import { meetsQuery, queryThing, readQuery, searchTokens, type Query } from '../matching/search';
import type { Term } from '../matching/term';
import { Memo } from '../memo';
import { compareText } from '../order';
import { findRowsContaining, fragmentOf } from './search-fragment';
import type { StoreIndex, When } from './store-index';
import { findMatchingRows, termAt } from './term-rows';
import { createTokenLookup, intersectMasks } from './word-index';

export interface Search extends When {
  query: string;
  locale: string;
  limit: number;
}

/** One store's candidates for a group of results. */
interface Selection {
  rows: readonly number[];
  /** Called in result order and only until the limit is reached. */
  filter?: (offer: Offer) => boolean;
}

/** The first `search.limit` valid offers by name length and then by id, as the server's SQL orders them. */
function takeShortest(
  indexes: readonly StoreIndex[],
  search: Search,
  selectRows: (index: StoreIndex) => Selection,
): Offer[] {
  const hitsByLength = new Map<
    number,
    { index: StoreIndex; row: number; selection: Selection }[]
  >();
  for (const index of indexes) {
    const day = index.dayOf(search);
    const selection = selectRows(index);
    for (const row of selection.rows) {
      if (!index.runsOn(row, day)) continue;
      const length = index.names.getLength(row);
      const hits = hitsByLength.get(length);
      if (hits) hits.push({ index, row, selection });
      else hitsByLength.set(length, [{ index, row, selection }]);
    }
  }

  const offers: Offer[] = [];
  for (const [, hits] of [...hitsByLength].sort(([a], [b]) => a - b)) {
    if (offers.length >= search.limit) break;
    for (const { index, row, selection } of hits) {
      const offer = index.offerAt(row);
      if (selection.filter?.(offer) ?? true) offers.push(offer);
    }
  }
  return offers.sort(compareByNameLength).slice(0, search.limit);
}

export function compareByNameLength(a: Offer, b: Offer): number {
  return a.name.length - b.name.length || compareText(a.id, b.id);
}

/** Appends the offers of `next` that `offers` lacks, up to `limit` in all. */
export function appendDistinct(offers: Offer[], next: Offer[], limit: number): Offer[] {
  const ids = new Set(offers.map(({ id }) => id));
  return [...offers, ...next.filter(({ id }) => !ids.has(id))].slice(0, limit);
}

const shortLastWord = / [a-z]{1,2}$/i;

/**
 * The offers of the product that the query names, in any language or by a synonym. For a partly
 * typed query, the offers of its likeliest completion that contain what was typed.
 */
export function searchByProduct(indexes: readonly StoreIndex[], search: Search): Offer[] {
  const query = readQuery(search.query);
  if (!query) return [];
  const completionByLocale = new Memo<string, Term | null>(Infinity);
  return takeShortest(indexes, search, (index) => {
    const term = termAt(index, search.query, search.locale);
    // In "olive o", the last word is still being typed, and is not a qualifier of olives.
    if (term.qualifiers.length > 0 && shortLastWord.test(search.query)) return { rows: [] };
    if (term.kind && !term.corrected) return { rows: findMatchingRows(index, term) };
    const completion = completionByLocale.get(index.store.locale, (storeLocale) =>
      queryThing(search.query, { storeLocale, shopperLocale: search.locale }),
    );
    return {
      rows: completion ? findMatchingRows(index, completion) : [],
      filter: (offer) => meetsQuery(query, searchTokens(offer)),
    };
  });
}

/** The matches of a query with a typo or an amount, which as a basket term finds more than its words do. */
export function searchByTerm(indexes: readonly StoreIndex[], search: Search): Offer[] {
  return takeShortest(indexes, search, (index) => {
    const term = termAt(index, search.query, search.locale);
    return { rows: term.corrected || term.amount ? findMatchingRows(index, term) : [] };
  });
}

const findToken = createTokenLookup(searchTokens);

function findRowsWithWords(index: StoreIndex, { words, prefix }: Query): number[] {
  return intersectMasks([
    ...words.map((word) => findToken(index, word, (tokens) => tokens.includes(word))),
    findToken(index, prefix, (tokens) => meetsQuery({ words: [], prefix }, tokens)),
  ]);
}

function searchByWords(indexes: readonly StoreIndex[], search: Search): Offer[] {
  const query = readQuery(search.query);
  if (!query) return [];
  return takeShortest(indexes, search, (index) => ({ rows: findRowsWithWords(index, query) }));
}

function searchByFragment(indexes: readonly StoreIndex[], search: Search): Offer[] {
  const stores = indexes.map(({ store }) => store);
  const fragment = fragmentOf(search.query, stores, search.locale);
  if (!fragment) return [];
  return takeShortest(indexes, search, (index) => ({ rows: findRowsContaining(index, fragment) }));
}

/**
 * The valid offers for a query: the product itself, then those that contain its words (the last as a
 * prefix), then its other matches as a basket term. With none of these, a substring search.
 */
export function searchOffers(indexes: readonly StoreIndex[], search: Search): Offer[] {
  let offers: Offer[] = [];
  for (const searchGroup of [searchByProduct, searchByWords, searchByTerm]) {
    if (offers.length === search.limit) break;
    offers = appendDistinct(offers, searchGroup(indexes, search), search.limit);
  }
  return offers.length > 0 ? offers : searchByFragment(indexes, search);
}
