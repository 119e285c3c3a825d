import { Memo } from '../memo';
import { listOf } from './languages/language';
import { aisles } from './lexicon/aisles';
import { isUsedIn, readNames } from './lexicon/names';
import { kindById } from './lexicon/tree';
import { nameOf, vocabularyOf, type Vocabulary } from './lexicon/vocabulary';
import { foldUmlauts, normalise } from './text';

/** Each word after a space, so that one search finds the start of any. */
const spell = (text: string) =>
  foldUmlauts(` ${normalise(text)}`)
    .replaceAll("'", '')
    .replaceAll('-', ' ');

/** The names that are used in a country: everyday things, then usual names, then the rest, the shortest first. */
function rankNames(vocabulary: Vocabulary) {
  const { language, region } = vocabulary;
  const everyday = listOf(language.everyday).map((text) => ({
    text,
    id: nameOf(text, vocabulary)?.id ?? '',
  }));
  const byRank: (typeof everyday)[] = [everyday];
  for (const [id, entry] of aisles.flatMap(({ kinds }) => Object.entries(kinds))) {
    readNames(entry[language.code], id)
      .filter((name) => isUsedIn(name, region))
      .forEach((name, at) => {
        if (at === 0 || name.strength !== 'weak')
          (byRank[name.text.length + (at === 0 ? 0 : 50)] ??= []).push(name);
      });
  }
  const names = byRank.flat();
  return { names, spellings: spell(names.map(({ text }) => text).join(', ')).split(',') };
}

const rankings = new Memo<Vocabulary, ReturnType<typeof rankNames>>(Infinity);

/** Terms that start with what was typed, then those with a later word that does. One for each kind. */
export function suggestTerms(
  prefix: string,
  locale: string,
  limit: number,
): { term: string; icon: string }[] {
  const typed = spell(prefix);
  const vocabulary = typed === ' ' ? null : vocabularyOf(locale);
  if (!vocabulary) return [];
  const { names, spellings } = rankings.get(vocabulary, rankNames);

  const found = new Map<string, string>();
  for (const mustStart of [true, false]) {
    for (let at = 0; at < names.length && found.size < limit; at++) {
      const place = spellings[at]?.indexOf(typed) ?? -1;
      const name = (mustStart ? place === 0 : place > 0) ? names[at] : undefined;
      if (name && !found.has(name.id)) found.set(name.id, name.text);
    }
  }
  return [...found].map(([id, term]) => ({ term, icon: kindById(id)?.icon ?? '' }));
}
