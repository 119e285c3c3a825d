import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aisles } from '../../src/matching/lexicon/aisles';
import { readNames } from '../../src/matching/lexicon/names';
import { readStoredKind } from '../../src/matching/lexicon/stored';
import { matches, offerWords } from '../../src/matching/match';
import { meetsQuery, readQuery, searchTokens } from '../../src/matching/search';
import { normalise, wordsOf } from '../../src/matching/text';
import { shelve, termIn } from './shelf';

const runs = { seed: 3, numRuns: 500 };

const names = aisles.flatMap(({ kinds }) =>
  Object.values(kinds).flatMap(({ en, de }) =>
    readNames(`${en}, ${de}`, '').map(({ text }) => text),
  ),
);
const lexiconName = fc.nat(names.length - 1).map((at) => names[at]);
const smallWord = fc.constantFrom(
  'or',
  'oder',
  'with',
  'in',
  'no',
  'free',
  '&',
  ',',
  '-',
  '(',
  '500g',
  '2%',
  '6x',
  'frozen',
  'vegan',
  '__proto__',
);
const anyText = fc
  .array(fc.oneof(lexiconName, smallWord, fc.string({ unit: 'grapheme', maxLength: 6 })), {
    maxLength: 7,
  })
  .map((parts) => parts.join(' '));
const anyLocale = fc.constantFrom('en-GB', 'en-US', 'en-AU', 'de-DE', 'de-AT', 'cs-CZ', '');

test('any name gets known kinds, each once, and search tokens of letters and digits', () => {
  fc.assert(
    fc.property(anyText, anyLocale, (name, locale) => {
      const offer = shelve(name, locale);
      expect([...new Set(offer.kinds)].filter(readStoredKind)).toEqual(offer.kinds);
      expect(searchTokens(offer).filter((token) => !/^[\p{L}\p{M}\d]+$/u.test(token))).toEqual([]);
    }),
    runs,
  );
});

test('what an index looks up agrees with the match', () => {
  fc.assert(
    fc.property(anyText, anyText, anyLocale, (text, more, locale) => {
      const term = termIn(text, locale, 'en-GB');
      const offer = shelve(`${more} ${text}`, locale);
      const isCandidate = term.kind
        ? offer.kinds.some((kind) => term.accepts.has(kind))
        : term.words.length > 0 && term.words.every((word) => offerWords(offer).includes(word));
      if (!isCandidate || term.qualifiers.length === 0)
        expect(matches(term, offer)).toBe(isCandidate);
      expect(term.amount?.value ?? 1).toBeGreaterThan(0);
    }),
    runs,
  );
});

test('normalising twice changes nothing, and a term means the same once normalised', () => {
  fc.assert(
    fc.property(anyText, lexiconName, anyLocale, (text, name, locale) => {
      expect(normalise(normalise(text))).toBe(normalise(text));
      expect(termIn(normalise(name.toUpperCase()), locale).kind).toBe(termIn(name, locale).kind);
    }),
    runs,
  );
});

test('a search finds a product at every letter of its name', () => {
  fc.assert(
    fc.property(lexiconName, (name) => {
      const tokens = searchTokens(shelve(name));
      const typed = wordsOf(name).join(' ');
      for (let length = 1; length <= typed.length; length++) {
        const query = readQuery(typed.slice(0, length));
        expect(query && meetsQuery(query, tokens), typed.slice(0, length)).toBe(true);
      }
    }),
    runs,
  );
});
