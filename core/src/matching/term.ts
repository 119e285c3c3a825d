import type { Amount } from '../catalog/measure';
import { Memo } from '../memo';
import { storedKind } from './lexicon/stored';
import { kindById, varietyIds, type Kind } from './lexicon/tree';
import { nameOf, vocabularyOf } from './lexicon/vocabulary';
import { splitAmount } from './terms/amount';
import type { Qualifier } from './terms/qualifiers';
import { correctTypo } from './terms/typo';
import { readWish, unknownWords, type Wish } from './terms/wish';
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
  qualifiers: readonly Qualifier[];
  /** Without a kind: a matching offer has all of these in its `offerWords`. Nothing matches none. */
  words: readonly string[];
}

const accepted = new Memo<string, ReadonlySet<string>>(Infinity);

/** The stored kinds that grant a wish: each variety of its kind, in each form that will do. */
function acceptedKinds({ kind, variants, takesMixed }: Wish): ReadonlySet<string> {
  return accepted.get(`${kind.id} ${String(variants)} ${String(takesMixed)}`, () => {
    const stored = new Set<string>();
    for (const id of varietyIds(kind.id)) {
      const forms = kindById(id)?.forms;
      for (const variant of variants ?? kind.forms ?? forms ?? [null]) {
        const isUsual = variant !== 'imitation' && (!forms || variant === forms[0]);
        stored.add(storedKind(id, isUsual ? null : variant));
      }
      if (takesMixed) stored.add(storedKind(id, 'mixed'));
    }
    return stored;
  });
}

/** The store's language comes first, unless the shopper's makes sense of more of the words. */
function bestWish(text: string, locales: readonly string[]): Wish | null {
  let best: Wish | null = null;
  for (const locale of locales) {
    const wish = readWish(text, locale);
    if (
      wish &&
      (!best ||
        wish.unread.length < best.unread.length ||
        (wish.qualifiers.length === 0 && best.qualifiers.length > 0))
    )
      best = wish;
    if (best?.qualifiers.length === 0) break;
  }
  return best;
}

/** The text with the whole of it, or else one unknown word, put right. */
function mend(text: string, unread: readonly string[], locales: readonly string[]): string | null {
  const vocabularies = locales.flatMap((locale) => vocabularyOf(locale) ?? []);
  const words = wordsOf(text);
  for (const typed of [
    text,
    ...words.filter((word) => words.length > 1 && unread.includes(word)),
  ]) {
    for (const vocabulary of vocabularies) {
      const meant = correctTypo(typed, vocabulary)?.text;
      if (meant)
        return typed === text
          ? meant
          : words.map((word) => (word === typed ? meant : word)).join(' ');
    }
  }
  return null;
}

export function readTerm(
  text: string,
  { storeLocale, shopperLocale }: { storeLocale: string; shopperLocale: string },
): Term {
  const tidy = text.replace(/\s+/g, ' ').trim();
  const vocabulary = vocabularyOf(storeLocale);
  // Offers in a language that the lexicon lacks have no kinds, so only their words can be met.
  const locales = vocabulary ? [storeLocale, shopperLocale] : [];
  // "7 up" and "5 spice" count nothing.
  const counted = splitAmount(tidy, storeLocale);
  const split = counted && vocabulary && nameOf(tidy, vocabulary) ? null : counted;
  const amount = split?.amount ?? null;
  const rest = split?.rest ?? tidy;

  const typed = bestWish(rest, locales);
  const unread = typed?.unread ?? (vocabulary ? unknownWords(rest, vocabulary) : []);
  const corrected = unread.length > 0 ? mend(rest, unread, locales) : null;
  const wish = corrected ? bestWish(corrected, locales) : typed;
  return wish
    ? {
        amount,
        corrected,
        kind: wish.kind,
        accepts: acceptedKinds(wish),
        qualifiers: wish.qualifiers,
        words: [],
      }
    : {
        amount,
        corrected: null,
        kind: null,
        accepts: new Set(),
        qualifiers: [],
        words: wordsOf(rest).map(stem),
      };
}
