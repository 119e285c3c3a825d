import type { Amount } from '../../catalog/measure';
import type { Dictionary } from './dictionary';
import { readWords } from './pieces';
import type { Word } from './word';

export interface PackSize {
  size?: Amount | null;
  pricedPer?: Amount | null;
}

export function sellsFruitByVolume({ vocabulary: { region } }: Dictionary): boolean {
  return region === 'US' || region === 'CA';
}

/** Formats `size` as product names in the language of `dictionary` do. */
function formatSize({ value, measure }: Amount, { language }: Dictionary): string {
  const thousandths = Math.round(value * 1000);
  if (measure === 'kg') return `${thousandths} g`;
  return language.code === 'de' ? `${thousandths / 1000} l` : `${thousandths} ml`;
}

/** Appends the offer's weight or volume to the `words` of a name that states none. */
export function appendPackSize(
  words: Word[],
  { size, pricedPer }: PackSize,
  dictionary: Dictionary,
): Word[] {
  if (!size || size.measure === 'piece' || pricedPer) return words;
  // A pint of berries, converted to millilitres, would read as a tin.
  if (sellsFruitByVolume(dictionary)) return words;
  if (words.some(({ sense, unit }) => sense.cue === 'size' && unit?.measure !== 'piece'))
    return words;
  return [...words, ...readWords(formatSize(size, dictionary), dictionary)];
}
