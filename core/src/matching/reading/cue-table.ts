import { Memo } from '../../memo';
import type { Cue } from '../languages/cue';
import { listOf, type Language } from '../languages/language';
import { departments } from '../lexicon/departments';
import { LazyTable } from '../lexicon/lazy-table';
import { keysOf } from '../lexicon/names';
import { normalise } from '../text';
import { unknown, type Sense } from './word';

function cueKey(text: string, language: Language): string {
  // German nouns have capitals, so a word without one takes an adjective's endings.
  if (/^[a-zäöüß]{4,}$/.test(text)) return `~${language.base(normalise(text))}`;
  const { exact, loose } = keysOf(text, language);
  return text[0] === '=' ? `=${exact}` : loose;
}

function compile(language: Language): LazyTable<Sense> {
  const lists: [list: string, sense: Sense][] = [];
  for (const maker of departments)
    if (maker.makers) lists.push([maker.makers, { ...unknown, maker }]);
  for (const [cue, list] of Object.entries(language.cues) as [Cue, string][])
    lists.push([list, { ...unknown, cue }]);

  const entries = lists.flatMap(([list, sense]) => listOf(list).map((text) => ({ text, sense })));
  return new LazyTable<Sense>(
    entries.map(({ text }) => text),
    (index, page) => {
      const { text, sense } = entries[index] ?? { text: '', sense: unknown };
      const key = cueKey(text, language);
      if (!page.has(key)) page.set(key, sense);
    },
  );
}

const tables = new Memo<Language, LazyTable<Sense>>(Infinity);

/** A language's cues and all makers: by loose key; by `=` and the exact key; or by `~` and the base. */
export function cueTableOf(language: Language): LazyTable<Sense> {
  return tables.get(language, compile);
}
