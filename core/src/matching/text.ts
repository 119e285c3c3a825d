import { Memo } from '../memo';

const plainLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};

/** Lower case, without accents, with single spaces. Two terms that normalise alike are one. */
export function normalise(text: string): string {
  return unaccented(text).replace(/\s+/g, ' ').trim();
}

function unaccented(text: string): string {
  const lower = text.toLowerCase();
  if (!/[^ -~]/.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[ßæœøđłı]/g, (letter) => plainLetters[letter] ?? '');
}

// A number parts from its unit ("6x500g"), but a word keeps its digits ("b12").
const tokenPattern = /\d+(?:[.,]\d+)?(?: ?%)?|x(?=\d)|\p{L}[\p{L}\p{M}\d]*|[-,;:|/()&+]/gu;

/** The words, numbers and dividing marks of a text. */
export function tokenise(text: string): string[] {
  const tokens =
    unaccented(text)
      .replace(/['’`´]/g, '')
      .match(tokenPattern) ?? [];
  return tokens.map((token) =>
    isNumber(token) ? token.replace(',', '.').replace(' ', '') : token,
  );
}

export function isNumber(token: string): boolean {
  return token >= '0' && token < ':';
}

export function isMark(token: string): boolean {
  return token.length === 1 && '-,;:|/()&+'.includes(token);
}

export function wordsOf(text: string): string[] {
  return tokenise(text).filter((token) => !isMark(token));
}

/** Makes "kaese" the same as "käse", which has lost its dots by now. */
export function foldUmlauts(word: string): string {
  return /[aou]e/.test(word) ? word.replace(/([aou])e+/g, '$1') : word;
}

/** A word without what may be a plural's ending, in English or German. */
export function trimEnding(word: string): string {
  let end = word.length;
  if (end > 3 && word[end - 1] === 's' && word[end - 2] !== 's') end--;
  if (end > 4 && word[end - 1] === 'n' && 'elr'.includes(word.charAt(end - 2))) end--;
  if (end > 3 && word[end - 1] === 'e' && (end > 4 || word[2] === 'x')) end--;
  return word.slice(0, end);
}

const stems = new Memo<string, string>(100_000);

function computeStem(word: string): string {
  const trimmed = trimEnding(foldUmlauts(word).replace(/(lea|loa|hal|kni)ves$/, '$1f'));
  return trimmed.replace(/([^aeiou])(?:y|ie)$/, '$1i');
}

/** What a word shares with its plural and its other spellings, where the language is not known. */
export function stem(word: string): string {
  return stems.get(word, computeStem);
}
