import type { Language } from '../languages/language';
import { foldUmlauts, wordsOf } from '../text';

/** A name as a lexicon entry lists it. */
export interface Name {
  text: string;
  id: string;
  strength: 'strong' | 'weak' | 'brand' | 'term';
  exact: boolean;
  narrow: boolean;
  /** A brand that sells only this kind, whatever else the product's name mentions. */
  exclusive: boolean;
  /** Empty where the name has this sense everywhere. */
  regions: readonly string[];
}

export function readName(item: string, id: string, isBrand = false): Name {
  const [marked = '', ...regions] = item.split(' @');
  const text = marked.replace(/^[~?=>!]+/, '');
  const marks = marked.slice(0, -text.length);
  return {
    text,
    id,
    strength: isBrand
      ? 'brand'
      : marks.includes('~')
        ? 'weak'
        : marks.includes('?')
          ? 'term'
          : 'strong',
    // A brand of one word has no other number: "Walkers" is not a walker.
    exact: marks.includes('=') || (isBrand && /^[A-Z][a-z']+[se]$/.test(text)),
    narrow: marks.includes('>'),
    exclusive: marks.includes('!'),
    regions,
  };
}

export function readNames(list: string, id: string, isBrand = false): Name[] {
  return list.split(', ').map((item) => readName(item, id, isBrand));
}

export function isUsedIn({ regions }: Name, region: string): boolean {
  return regions.length === 0 || regions.includes(region);
}

/** A key leaves these out, so that "mac and cheese" is "mac & cheese". */
export function isJoiner(token: string): boolean {
  return token === 'and' || token === '&' || token === 'n' || token === 'of' || token === 'und';
}

/** Words run together, so that "hair spray", "hair-spray" and "hairsprays" share a `loose` key. */
export function keysOf(
  text: string,
  { singular, link }: Language,
): { exact: string; loose: string } {
  const words = wordsOf(text);
  const last = words.pop() ?? '';
  let start = '';
  for (const word of words) if (!isJoiner(word)) start += link(word);
  return { exact: start + foldUmlauts(last), loose: start + singular(last) };
}
