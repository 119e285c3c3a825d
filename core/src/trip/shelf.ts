import type { StoreIndex } from '../browse/store-index';
import { findMatchingRows, termAt, getOfferText } from '../browse/term-rows';
import type { Day } from '../catalog/day';
import type { Amount } from '../catalog/measure';
import { kindById, type Kind } from '../matching/lexicon/tree';
import { preferNamed } from '../matching/match';
import type { Term } from '../matching/term';
import { needOf, type Need } from './need';
import { kindOf } from './pack';

/** What a store has for a term on a day. */
export interface Shelf {
  index: StoreIndex;
  term: Term;
  need: Need;
  kind: Kind | null;
  /** Sets the measure in which the offers are ranked. */
  usual: Amount;
  rows: readonly number[];
  /** For a term that the lexicon lacks, the rows in which it names the product. */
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

function namedRows(index: StoreIndex, term: Term, rows: readonly number[]): Set<number> {
  const offers = rows.map((row) => getOfferText(index, row));
  return new Set(preferNamed(term, offers).map(({ row }) => row));
}

export function shelfOf(index: StoreIndex, text: string, locale: string, day: Day): Shelf {
  const term = termAt(index, text, locale);
  const rows = findMatchingRows(index, term).filter((row) => index.runsOn(row, day));
  const kind = term.kind && kindById(term.kind.id);
  const usual = kind?.usual ?? middleSize(index, rows);
  const hasPieces = () =>
    usual.measure === 'piece' ||
    (Boolean(kind?.pieceGrams) &&
      rows.some((row) => kindOf(index.cells.kinds(row), kind)?.pieceGrams));
  const need = needOf(text, term.amount, hasPieces);
  return {
    index,
    term,
    need,
    kind,
    usual,
    rows,
    named: kind ? null : namedRows(index, term, rows),
  };
}
