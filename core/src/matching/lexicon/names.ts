import { dialectOf, type Language } from '../languages/language';
import { wordsOf } from '../text';
import { aisles } from './aisles';

/** A name as a lexicon entry lists it. */
export interface Name {
  text: string;
  id: string;
  strength: 'strong' | 'weak' | 'brand' | 'term';
  exact: boolean;
  narrow: boolean;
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
    const text = marked.replace(/^[~?=>]+/, '');
    const marks = marked.slice(0, -text.length);
    return {
      text,
      id,
      strength: marks.includes('~') ? 'weak' : marks.includes('?') ? 'term' : strength,
      exact: marks.includes('='),
      narrow: marks.includes('>'),
      regions,
    };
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

/** A key leaves these out, so that "mac and cheese" is "mac & cheese". */
export function isJoiner(token: string): boolean {
  return token === 'and' || token === '&' || token === 'n' || token === 'of' || token === 'und';
}

/** Words run together, so that "hair spray", "hair-spray" and "hairsprays" share a key. */
export function keyOf(text: string, { singular, link }: Language, exact = false): string {
  const words = wordsOf(text);
  const last = words.pop() ?? '';
  const start = words.map((word) => (isJoiner(word) ? '' : link(word))).join('');
  return exact ? `=${start}${last}` : start + singular(last);
}

/** A brand of one word has no plural: "Walkers" is not a walker. */
export function nameKey(name: Name, language: Language): string {
  if (name.strength === 'term') return `?${keyOf(name.text, language)}`;
  const isOneWord = name.strength === 'brand' && /^[A-Z][a-z']+$/.test(name.text);
  return keyOf(name.text, language, name.exact || (isOneWord && name.text.endsWith('s')));
}

/** The name that a whole term is. */
export function nameOf(text: string, { names, language }: Vocabulary): Name | null {
  const key = keyOf(text, language);
  return names.get(keyOf(text, language, true)) ?? names.get(`?${key}`) ?? names.get(key) ?? null;
}

/** A local sense beats a general one, and another country's word serves where it has no rival. */
export function claimOf(name: Name, region: string): number {
  if (name.regions.length > 0) return name.regions.includes(region) ? 5 : 1;
  return { strong: 4, term: 4, weak: 3, brand: 2 }[name.strength];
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
      const key = nameKey(name, language);
      const rival = names.get(key);
      if (!rival || claimOf(name, region) > claimOf(rival, region)) names.set(key, name);
    }
    vocabulary = { language, region, names };
    vocabularies.set(language.code + region, vocabulary);
  }
  return vocabulary;
}
