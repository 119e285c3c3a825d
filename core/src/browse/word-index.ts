import type { OfferText } from '../matching/match';
import { foldUmlauts, normalise } from '../matching/text';
import { Memo } from '../memo';
import { firstPassing } from '../order';
import { perIndex, type StoreIndex } from './store-index';

/** One byte for each row of a store: 1 if the row is selected, else 0. */
type RowMask = Uint8Array;

/** Characters that may occur in a word but not in its token, or the reverse. */
const ignoredCharacters = /['’`´.,%]/g;
/** No stored text contains a NUL. */
const separator = '\0';

/** Copies `lists` into one typed array, a third of their size, and returns a getter by list index. */
function packLists(lists: number[][]): (listIndex: number) => Int32Array {
  const offsets = new Int32Array(lists.length + 1);
  lists.forEach(({ length }, index) => (offsets[index + 1] = (offsets[index] ?? 0) + length));
  const values = new Int32Array(offsets[lists.length] ?? 0);
  lists.forEach((list, index) => values.set(list, offsets[index]));
  return (listIndex) => values.subarray(offsets[listIndex], offsets[listIndex + 1]);
}

/** The rows of each entry. An entry is a word of a name, or a whole brand, keyword or category. */
function buildPostings({ size, names, cells }: StoreIndex) {
  const rowsByWordCode = names.words.map((): number[] => []);
  const rowsByValue = new Map<string, number[]>();
  function addValue(value: string, row: number): void {
    const rows = rowsByValue.get(value);
    if (rows) rows.push(row);
    else rowsByValue.set(value, [row]);
  }

  for (let row = 0; row < size; row++) {
    names.getWordCodes(row).forEach((code) => rowsByWordCode[code]?.push(row));
    cells.keywords(row).forEach((keyword) => addValue(keyword, row));
    const brand = cells.brand(row);
    if (brand) addValue(brand, row);
    const category = cells.category(row);
    if (category !== 'other') addValue(category, row);
  }
  return {
    entries: [...names.words, ...rowsByValue.keys()],
    getRows: packLists([...rowsByWordCode, ...rowsByValue.values()]),
  };
}

const getPostings = perIndex(buildPostings);

/** Creates a lookup of the rows with an entry that contains `substring` after `transform`, and satisfies `predicate`. */
function createEntryLookup(transform: (text: string) => string) {
  // One text for all entries is transformed and searched natively, with no loop in JavaScript.
  const getSearchText = perIndex((index) => {
    const text = transform(getPostings(index).entries.join(separator));
    let offset = 0;
    return { text, endOffsets: text.split(separator).map(({ length }) => (offset += length + 1)) };
  });

  return (
    index: StoreIndex,
    substring: string,
    predicate?: (entry: string) => boolean,
  ): RowMask => {
    const { entries, getRows } = getPostings(index);
    const { text, endOffsets } = getSearchText(index);
    const mask = new Uint8Array(index.size);
    let offset = text.indexOf(substring);
    while (offset >= 0 && offset < text.length) {
      const entryIndex = firstPassing(endOffsets, (endOffset) => endOffset > offset);
      if (predicate?.(entries[entryIndex] ?? '') ?? true) {
        for (const row of getRows(entryIndex)) mask[row] = 1;
      }
      offset = text.indexOf(substring, endOffsets[entryIndex]);
    }
    return mask;
  };
}

export const findLowerCase = createEntryLookup((text) => text.toLowerCase());

const findNormalised = createEntryLookup((text) =>
  foldUmlauts(normalise(text).replace(ignoredCharacters, '')),
);

/**
 * Creates a lookup of the rows with an entry whose tokens satisfy `predicate`. A token differs from
 * its source only in its ending, so only the entries that contain the start of `token` are tokenised.
 */
export function createTokenLookup(tokeniseOffer: (offer: OfferText) => string[]) {
  const tokensByEntry = new Memo<string, string[]>(100_000);
  const tokeniseEntry = (name: string) =>
    tokeniseOffer({ name, brand: null, keywords: [], category: 'other' });

  return (index: StoreIndex, token: string, predicate: (tokens: string[]) => boolean): RowMask => {
    const plainToken = token.replace(ignoredCharacters, '');
    const endingLength = plainToken.length > 5 ? 2 : 1;
    const prefix = plainToken.slice(0, Math.max(1, plainToken.length - endingLength));
    return findNormalised(index, prefix, (entry) =>
      predicate(tokensByEntry.get(entry, tokeniseEntry)),
    );
  };
}

/** The rows that every mask selects, in ascending order. */
export function intersectMasks([firstMask, ...otherMasks]: RowMask[]): number[] {
  const rows: number[] = [];
  if (!firstMask) return rows;
  for (let row = firstMask.indexOf(1); row >= 0; row = firstMask.indexOf(1, row + 1)) {
    if (otherMasks.every((mask) => mask[row])) rows.push(row);
  }
  return rows;
}
