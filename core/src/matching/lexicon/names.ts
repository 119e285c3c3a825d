import { dialectOf, type Language } from '../languages/language';
import { wordsOf } from '../text';
import { aisles } from './aisles';

/** A name as a lexicon entry lists it. */
export interface Name {
  text: string;
  id: string;
  strength: 'strong' | 'weak' | 'brand';
  /** Empty where the name has this sense everywhere. */
  regions: readonly string[];
}

/** The names of one language, in the senses that they have in one country. */
export interface Vocabulary {
  language: Language;
  region: string;
  names: ReadonlyMap<string, Name>;
}

export function readNames(list: string, id: string, strength: Name['strength'] = 'strong'): Name[] {
  return list.split(', ').map((item) => {
    const [marked = '', ...regions] = item.split(' @');
    return marked[0] === '~'
      ? { text: marked.slice(1), id, strength: 'weak', regions }
      : { text: marked, id, strength, regions };
  });
}

export function allNames(language: Language): Name[] {
  const names: Name[] = [];
  for (const aisle of aisles) {
    for (const [id, entry] of Object.entries(aisle.kinds)) {
      names.push(...readNames(entry[language.code], id));
      if (entry.brands) names.push(...readNames(entry.brands, id, 'brand'));
    }
  }
  return names;
}

/** Words run together, so that "hair spray", "hair-spray" and "hairsprays" share a key. */
export function keyOf(words: readonly string[], { singular, link }: Language): string {
  return words.map((word, at) => (at < words.length - 1 ? link(word) : singular(word))).join('');
}

/** A local sense beats a general one, and another country's word serves where it has no rival. */
function claim(name: Name, region: string): number {
  if (name.regions.length > 0) return name.regions.includes(region) ? 5 : 1;
  return { strong: 4, weak: 3, brand: 2 }[name.strength];
}

const vocabularies = new Map<string, Vocabulary>();

/** Null where there is no lexicon for the locale's language. Compiled on first use. */
export function vocabularyOf(locale: string): Vocabulary | null {
  const dialect = dialectOf(locale);
  if (!dialect) return null;
  const { language, region } = dialect;
  let vocabulary = vocabularies.get(language.code + region);
  if (!vocabulary) {
    const names = new Map<string, Name>();
    for (const name of allNames(language)) {
      const key = keyOf(wordsOf(name.text), language);
      const rival = names.get(key);
      if (!rival || claim(name, region) > claim(rival, region)) names.set(key, name);
    }
    vocabulary = { language, region, names };
    vocabularies.set(language.code + region, vocabulary);
  }
  return vocabulary;
}
