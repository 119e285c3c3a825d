import type { Amount } from '../catalog/measure';
import { vocabularyOf } from './lexicon/names';
import { kindById, varietyIds, type Kind } from './lexicon/tree';
import { lastMention } from './reading/mentions';
import { splitAmount } from './term-amount';
import { stem, wordsOf } from './text';

/** What a shopper's words ask for. */
export interface Term {
  amount: Amount | null;
  /** The words as they were understood, where a typo was mended. */
  corrected: string | null;
  kind: Pick<Kind, 'id' | 'usual' | 'pieceGrams' | 'category'> | null;
  /** With a kind: a matching offer has one of these in its `kinds`. */
  accepts: ReadonlySet<string>;
  /** With a kind: further checks on an offer's words. Where there are none, `accepts` decides alone. */
  qualifiers: readonly string[];
  /** Without a kind: a matching offer has all of these in its `offerWords`. Nothing matches none. */
  words: readonly string[];
}

export function readTerm(
  text: string,
  { storeLocale, shopperLocale }: { storeLocale: string; shopperLocale: string },
): Term {
  const tidy = text.replace(/\s+/g, ' ').trim();
  const split = /^7 up/i.test(tidy) ? null : splitAmount(tidy, storeLocale);
  const words = wordsOf(split?.rest ?? tidy);
  const read = { amount: split?.amount ?? null, corrected: null };
  for (const locale of vocabularyOf(storeLocale) ? [storeLocale, shopperLocale] : []) {
    const vocabulary = vocabularyOf(locale);
    const mention = vocabulary && lastMention(words, vocabulary);
    const kind = mention && kindById(mention.name.id);
    if (kind) {
      return {
        ...read,
        kind,
        accepts: varietyIds(kind.id),
        qualifiers: mention.rest.map(stem),
        words: [],
      };
    }
  }
  return { ...read, kind: null, accepts: new Set(), qualifiers: [], words: words.map(stem) };
}
