import { dialectOf, listOf } from './languages/language';
import { aisles } from './lexicon/aisles';
import { forms } from './lexicon/entry';
import { isUsedIn, readNames } from './lexicon/names';
import { readStoredKind } from './lexicon/stored';

function firstKnown(kinds: readonly string[]) {
  return kinds.map(readStoredKind).find((read) => read !== null) ?? null;
}

/** The picture for an offer that has none. */
export function iconOf(kinds: readonly string[]): string | null {
  return firstKnown(kinds)?.kind.icon ?? null;
}

/** A term that finds the same kind of product elsewhere. Null for a dish that has no kind of its own. */
export function kindName(kinds: readonly string[], locale: string): string | null {
  const read = firstKnown(kinds);
  const dialect = dialectOf(locale);
  if (!read || !dialect) return null;
  const { kind, variant } = read;
  const { language, region } = dialect;
  const name = readNames(kind.entry[language.code], kind.id).find(
    (one) => isUsedIn(one, region) && !one.narrow,
  )?.text;
  if (!name || !variant || kind.forms?.some((form) => form === variant)) return name ?? null;
  const cue = [...forms, 'imitation' as const].find((one) => one === variant);
  return cue ? language.qualify(name, listOf(language.cues[cue])[0] ?? '') : null;
}

/** Every picture that `iconOf` and `suggestTerms` may name. */
export function iconNames(): string[] {
  const entries = aisles.flatMap((aisle) => [aisle.defaults, ...Object.values(aisle.kinds)]);
  return [...new Set(entries.flatMap(({ icon }) => icon ?? []))].sort();
}
