import { Memo } from '../../memo';
import { listOf, type Language } from '../languages/language';
import { stem, wordsOf } from '../text';

/** Spellings of which an offer's `spelledText` must hold one. */
export type Qualifier = readonly string[];

/** Stems between spaces, so that a qualifier can be a word, a phrase or a part of a compound. */
export function spelledText(stems: readonly string[]): string {
  return ` ${stems.join(' ')} `;
}

const synonymsByLanguage = new Memo<Language, string[][]>(Infinity);

function compileSynonyms({ synonyms }: Language): string[][] {
  return synonyms.map((group) => listOf(group).map((text) => spelledText(wordsOf(text).map(stem))));
}

/** What an offer must say to meet some words. */
export function qualifiersOf(words: readonly string[], language: Language): Qualifier[] {
  if (words.length === 0) return [];
  let rest = spelledText(words.map(stem));
  const qualifiers: string[][] = [];
  for (const group of synonymsByLanguage.get(language, compileSynonyms)) {
    const said = group.find((spelling) => rest.includes(spelling));
    if (!said) continue;
    qualifiers.push(group);
    rest = rest.replace(said, ' ');
  }
  qualifiers.push(
    ...rest
      .split(' ')
      .filter(Boolean)
      .map((word) => [spelledText([word])]),
  );
  if (!language.compounds) return qualifiers;
  const inCompound = (spelling: string) =>
    /\d/.test(spelling) || spelling.length < 5
      ? spelling
      : spelling.length > 5
        ? spelling.trim()
        : spelling.trimEnd();
  return qualifiers.map((group) => group.map(inCompound));
}
