import type { OfferText } from '../matching/match';
import { foldUmlauts, normalise } from '../matching/text';
import { Memo } from '../memo';
import { perIndex, type StoreIndex } from './store-index';

const marks = /['’`´.,%]/g;

/** Each distinct word as the feed wrote it, with its plain spelling and its rows. */
const writtenWordsOf = perIndex(({ size, cells }) => {
  const rowsByWord = new Map<string, number[]>();
  for (let row = 0; row < size; row++) {
    const brand = cells.brand(row);
    const keywords = cells.keywords(row);
    const category = cells.category(row);
    let text = cells.name(row);
    if (brand) text += ` ${brand}`;
    if (keywords.length > 0) text += ` ${keywords.join(' ')}`;
    const words = text.replaceAll(' %', '%').split(' ');
    if (category !== 'other') words.push(category);
    for (const word of words) {
      const rows = rowsByWord.get(word);
      if (rows) rows.push(row);
      else rowsByWord.set(word, [row]);
    }
  }
  const words = [...rowsByWord.keys()];
  // One call for all the words is several times faster where there is no JIT. No stored text holds a NUL.
  const spellings = foldUmlauts(normalise(words.join('\0')).replace(marks, '')).split('\0');
  return { words, spellings, rowsByWord };
});

/**
 * Looks tokens up by one of the matcher's tokenisers. A token differs from the word that gives it
 * only in its ending, so just the few words that contain its start are ever tokenised.
 */
export function wordFinder(tokensOf: (offer: OfferText) => string[]) {
  const tokensByWord = new Memo<string, string[]>(100_000);
  const tokenise = (name: string) =>
    tokensOf({ name, brand: null, keywords: [], category: 'other' });
  return (index: StoreIndex, token: string, passes: (tokens: string[]) => boolean): Set<number> => {
    const { words, spellings, rowsByWord } = writtenWordsOf(index);
    const plain = token.replace(marks, '');
    const start = plain.slice(0, Math.max(1, Math.min(4, plain.length - 1)));
    const found = words.filter(
      (word, at) => spellings[at]?.includes(start) && passes(tokensByWord.get(word, tokenise)),
    );
    return new Set(found.flatMap((word) => rowsByWord.get(word) ?? []));
  };
}

/** In order, the rows that are in every one of the sets. */
export function rowsInAll(sets: Set<number>[]): number[] {
  const [rarest = [], ...others] = sets.sort((a, b) => a.size - b.size);
  return others.reduce(
    (rows, other) => rows.filter((row) => other.has(row)),
    [...new Int32Array(rarest).sort()],
  );
}
