import { Memo } from '../memo';
import { vocabularyOf } from './lexicon/vocabulary';
import { writtenWords, type OfferText } from './match';
import { splitCompound } from './reading/compound';
import { dictionaryOf } from './reading/dictionary';
import { suggestTerms } from './suggest';
import { readTerm, type Term } from './term';
import { foldUmlauts, stem, trimEnding, wordsOf } from './text';

/** An offer is found when its `searchTokens` hold every word, and one that starts with the prefix. */
export interface Query {
  words: string[];
  prefix: string;
}

const lettersAndDigits = (word: string) => word.replace(/[.%]/g, '');

/** Null where the text has no word. */
export function readQuery(text: string): Query | null {
  const words = wordsOf(text).map(lettersAndDigits);
  const last = words.pop();
  if (last === undefined) return null;
  return { words: [...new Set(words.map(stem))], prefix: trimEnding(foldUmlauts(last)) };
}

const tokensByWord = new Memo<string, readonly string[]>(200_000);

// The stem meets whole words. The trimmed spelling meets a half-typed "berry" or "leav".
function spellings(word: string): string[] {
  const key = stem(word);
  return [
    key,
    trimEnding(foldUmlauts(word)),
    key.replace(/([^aeiou])i$/, '$1y'),
    key.replace(/(lea|loa|hal|kni)f$/, '$1v'),
  ];
}

function compoundParts(word: string): string[] {
  const german = word.length > 5 ? vocabularyOf('de') : null;
  const parts = (german && splitCompound(foldUmlauts(word), dictionaryOf(german))) ?? [];
  return parts.flatMap((part) => [part, ...compoundParts(part)]);
}

/** What an offer is found by: letters and digits only, and a superset of its `offerWords` that are. */
export function searchTokens(offer: OfferText): string[] {
  const tokens = new Set<string>();
  for (const written of writtenWords(offer)) {
    const own = tokensByWord.get(written, () => {
      const word = lettersAndDigits(written);
      return [...new Set([word, ...compoundParts(word)].flatMap(spellings))];
    });
    for (const token of own) tokens.add(token);
  }
  return [...tokens];
}

export function meetsQuery({ words, prefix }: Query, tokens: readonly string[]): boolean {
  return (
    words.every((word) => tokens.includes(word)) && tokens.some((token) => token.startsWith(prefix))
  );
}

/** The thing that a query names or, half-typed, is most likely about to. Its matches come first. */
export function queryThing(text: string, locales: Parameters<typeof readTerm>[1]): Term | null {
  const typed = readTerm(text, locales);
  if (typed.kind && !typed.corrected) return typed;
  const [completion] = suggestTerms(text, locales.storeLocale, 1);
  return completion ? readTerm(completion.term, locales) : null;
}
