import { themes as lexiconThemes } from '../catalog/category';
import type { Day } from '../catalog/day';
import { Memo } from '../memo';
import { perRenewal, type StoreIndex, type When } from './store-index';

const memoOf = perRenewal(() => new Memo<Day, string[]>(8));

function findThemes(index: StoreIndex, day: Day): string[] {
  const lists = new Set<string[]>();
  for (let row = 0; row < index.size; row++) {
    const themes = index.cells.themes(row);
    if (themes.length > 0 && !lists.has(themes) && index.runsOn(row, day)) lists.add(themes);
  }
  return [...new Set([...lists].flat())];
}

/** The themes that some running offer has: the lexicon's in their order, then the feeds' own by name. */
export function themesOnOffer(indexes: readonly StoreIndex[], when: When): string[] {
  const found = indexes.flatMap((index) =>
    memoOf(index).get(index.dayOf(when), (day) => findThemes(index, day)),
  );
  return [...new Set([...lexiconThemes.filter((theme) => found.includes(theme)), ...found.sort()])];
}
