import type { StoreIndex } from '../browse/store-index';
import { rowsMatching, termAt, textAt } from '../browse/term-rows';
import type { Day } from '../catalog/day';
import type { Amount } from '../catalog/measure';
import { kindById, type Kind } from '../matching/lexicon/tree';
import { preferNamed } from '../matching/match';
import type { Term } from '../matching/term';

/** What a store has for a term on a day. */
export interface Shelf {
  index: StoreIndex;
  term: Term;
  kind: Kind | null;
  /** Sets the measure in which the offers are ranked. */
  usual: Amount;
  rows: readonly number[];
  /** Where only some rows have the term as the product's name, those rows. */
  named: ReadonlySet<number> | null;
}

/** For a term that the lexicon lacks, the middle size on the shelf stands in for the usual amount. */
function middleSize({ cells }: StoreIndex, rows: readonly number[]): Amount {
  const sizes = rows.flatMap((row) => cells.size(row) ?? cells.pricedPer(row) ?? []);
  const isCounted = sizes.filter(({ measure }) => measure === 'piece').length * 2 > sizes.length;
  const alike = sizes.filter(({ measure }) => (measure === 'piece') === isCounted);
  return (
    alike.sort((a, b) => a.value - b.value)[(alike.length - 1) >> 1] ?? {
      value: 1,
      measure: 'piece',
    }
  );
}

export function shelfOf(index: StoreIndex, text: string, locale: string, day: Day): Shelf {
  const term = termAt(index, text, locale);
  const rows = rowsMatching(index, term).filter((row) => index.runsOn(row, day));
  const kind = term.kind && kindById(term.kind.id);
  if (kind) return { index, term, kind, usual: kind.usual, rows, named: null };
  const named = preferNamed(
    term,
    rows.map((row) => textAt(index, row)),
  );
  return {
    index,
    term,
    kind,
    usual: middleSize(index, rows),
    rows,
    named: new Set(named.map(({ row }) => row)),
  };
}
