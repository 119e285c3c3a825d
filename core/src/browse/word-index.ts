import type { OfferText } from '../matching/match';
import { Memo } from '../memo';
import { perIndex, type StoreIndex } from './store-index';

export function textAt({ cells }: StoreIndex, row: number) {
  return {
    row,
    name: cells.name(row),
    brand: cells.brand(row),
    keywords: cells.keywords(row),
    category: cells.category(row),
    kinds: cells.kinds(row),
  };
}

/** Each word as the feed wrote it, with its rows. Only these distinct words are then tokenised. */
const writtenWordsOf = perIndex(({ size, cells }) => {
  const rowsByWord = new Map<string, number[]>();
  for (let row = 0; row < size; row++) {
    const text = `${cells.name(row)} ${cells.brand(row) ?? ''} ${cells.keywords(row).join(' ')} ${cells.category(row)}`;
    for (const word of text.replaceAll(' %', '%').split(' ')) {
      const rows = rowsByWord.get(word);
      if (rows) rows.push(row);
      else if (word) rowsByWord.set(word, [row]);
    }
  }
  return rowsByWord;
});

/** For each token, the rows of each written word that gives it. */
export type WordIndex = Map<string, number[][]>;

/** A store's word index by one of the matcher's tokenisers, built when it is first asked for. */
export function wordIndexBy(
  tokensOf: (offer: OfferText) => string[],
): (index: StoreIndex) => WordIndex {
  const tokensByWord = new Memo<string, string[]>(100_000);
  const tokenise = (name: string) =>
    tokensOf({ name, brand: null, keywords: [], category: 'other' });
  return perIndex((index) => {
    const words: WordIndex = new Map();
    writtenWordsOf(index).forEach((rows, word) => {
      for (const token of tokensByWord.get(word, tokenise)) {
        const lists = words.get(token);
        if (lists) lists.push(rows);
        else words.set(token, [rows]);
      }
    });
    return words;
  });
}

/** In order, the rows that stand in some list of every group. */
export function rowsInAll(groups: readonly number[][][]): number[] {
  const [rarest = [], ...others] = groups
    .map((lists) => new Set(lists.flat()))
    .sort((a, b) => a.size - b.size);
  return [...rarest].filter((row) => others.every((rows) => rows.has(row))).sort((a, b) => a - b);
}
