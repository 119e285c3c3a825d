import { allNames, nameOf, vocabularyOf, type Vocabulary } from './lexicon/names';
import { kindById } from './lexicon/tree';
import { foldUmlauts, wordsOf } from './text';

interface Suggestion {
  term: string;
  id: string;
  /** The term's words as typed letters are compared with them, each after a space. */
  spelled: string;
}

const spell = (text: string) => foldUmlauts(` ${wordsOf(text).join(' ')}`);

const suggestions = new Map<Vocabulary, Suggestion[]>();

/** Every name that is used in the country: everyday things, then usual names, then the rest. */
function rankNames(vocabulary: Vocabulary): Suggestion[] {
  const { language, region } = vocabulary;
  const local = allNames(language).filter(
    ({ regions }) => regions.length === 0 || regions.includes(region),
  );
  const everyday = language.everyday.split(', ').flatMap((text) => {
    const name = nameOf(text, vocabulary);
    return name ? [{ ...name, text }] : [];
  });
  const isUsual = (at: number) => local[at - 1]?.id !== local[at]?.id;
  const byLength = (a: { text: string }, b: { text: string }) => a.text.length - b.text.length;
  return [
    ...everyday,
    ...local.filter((_, at) => isUsual(at)).sort(byLength),
    ...local.filter((name, at) => !isUsual(at) && name.strength !== 'weak').sort(byLength),
  ].map(({ text, id }) => ({ term: text, id, spelled: spell(text) }));
}

/** Terms that start with what was typed, then those with a later word that does. One for each kind. */
export function suggestTerms(
  prefix: string,
  locale: string,
  limit: number,
): { term: string; icon: string }[] {
  const vocabulary = vocabularyOf(locale);
  const typed = spell(prefix);
  if (!vocabulary || typed === ' ') return [];
  const ranked = suggestions.get(vocabulary) ?? rankNames(vocabulary);
  suggestions.set(vocabulary, ranked);

  const found = new Map<string, string>();
  const starts = (spelled: string) => spelled.startsWith(typed);
  const holds = (spelled: string) => spelled.includes(typed);
  for (const fits of [starts, holds]) {
    for (const { term, id, spelled } of ranked) {
      if (found.size >= limit) break;
      if (fits(spelled) && !found.has(id)) found.set(id, term);
    }
  }
  return [...found].map(([id, term]) => ({ term, icon: kindById(id)?.icon ?? '' }));
}
