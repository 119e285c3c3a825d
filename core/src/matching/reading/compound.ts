import type { Vocabulary } from '../lexicon/names';

const shortHeads = new Set(['ei', 'eis', 'ol', 'tee', 'rum', 'gin', 'mus', 'deo', 'dip', 'gel']);

/** Parts "Vollmilchschokolade" into "vollmilch" and the key of the longest name that ends it. */
export function splitCompound(
  word: string,
  { language, names }: Vocabulary,
): { modifier: string; key: string } | null {
  if (!language.compounds) return null;
  const spelled = language.link(word);
  for (let at = 3; at < spelled.length - 1; at++) {
    const key = language.singular(spelled.slice(at));
    const name = names.get(key);
    if (name && name.strength !== 'brand' && (key.length > 3 || shortHeads.has(key))) {
      return { modifier: spelled.slice(0, at), key };
    }
  }
  return null;
}
