import { dialectOf } from './languages/language';
import { aisles } from './lexicon/aisles';
import { readNames } from './lexicon/names';
import { readStoredKind } from './lexicon/stored';

function firstKnown(kinds: readonly string[]) {
  return kinds.map(readStoredKind).find((read) => read !== null) ?? null;
}

/** The picture for an offer that has none. */
export function iconOf(kinds: readonly string[]): string | null {
  return firstKnown(kinds)?.kind.icon ?? null;
}

/** A term that finds the same kind of product elsewhere. */
export function kindName(kinds: readonly string[], locale: string): string | null {
  const read = firstKnown(kinds);
  const dialect = dialectOf(locale);
  if (!read || !dialect) return null;
  const names = readNames(read.kind.entry[dialect.language.code], read.kind.id);
  const local = names.find(
    ({ regions }) => regions.length === 0 || regions.includes(dialect.region),
  );
  return (local ?? names[0])?.text ?? null;
}

/** Every picture that `iconOf` and `suggestTerms` may name. */
export function iconNames(): string[] {
  const entries = aisles.flatMap((aisle) => [aisle.defaults, ...Object.values(aisle.kinds)]);
  return [...new Set(entries.flatMap(({ icon }) => icon ?? []))].sort();
}
