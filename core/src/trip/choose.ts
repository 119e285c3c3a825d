import { perRenewal, type StoreIndex } from '../browse/store-index';
import type { Day } from '../catalog/day';
import type { Offer } from '../catalog/offer';
import { Memo } from '../memo';
import { candidateOf } from './candidates';
import type { Match, TripItem } from './comparison';
import { bestAmong, contendersOf, purchaseAt, type Purchase, type Wish } from './rank';
import { shelfOf, type Shelf } from './shelf';

/** What a store gives for one item. */
export type Choice =
  { purchase: Purchase; match: Match } | { purchase: null; unpriced: Offer | null };

export interface Visit {
  index: StoreIndex;
  day: Day;
  locale: string;
  hasCard: boolean;
}

interface Remembered {
  shelf: Shelf;
  contenders: readonly number[];
  /** By quantity and card. */
  choices: (Choice | undefined)[];
}

const maxRememberedQuantity = 6;
// An entry's choices weigh about as much as 250 rows, so a store keeps at most 2,000 terms in a few megabytes.
const memoOf = perRenewal(
  () => new Memo<string, Remembered>(500_000, ({ shelf }) => 250 + shelf.rows.length),
);

function chooseFrom(
  { shelf, contenders }: Remembered,
  term: string,
  wish: Wish,
  swappedRow: number | null,
): Choice {
  const { index, rows } = shelf;
  const best = bestAmong(shelf, contenders, wish);
  if (!best) {
    const row = rows.find((candidate) => shelf.named?.has(candidate) !== false);
    return { purchase: null, unpriced: row === undefined ? null : index.offerAt(row) };
  }
  const purchase =
    (swappedRow !== null && rows.includes(swappedRow) && purchaseAt(shelf, swappedRow, wish)) ||
    best;
  const candidate = candidateOf(index, purchase, wish.hasCard);
  return {
    purchase,
    match: {
      term,
      ...candidate,
      swapped: purchase.row !== best.row,
      corrected: shelf.term.corrected,
    },
  };
}

/** The offer that she swapped to, while it runs and matches, or else the best one. */
export function choose(
  { index, day, locale, hasCard }: Visit,
  { term, quantity, swaps }: TripItem,
): Choice {
  const known = memoOf(index).get(`${day} ${locale} ${term}`, () => {
    const shelf = shelfOf(index, term, locale, day);
    return { shelf, contenders: contendersOf(shelf), choices: [] };
  });
  const wish = { quantity, hasCard };
  const swap = swaps?.[index.store.id];
  if (swap) return chooseFrom(known, term, wish, index.rowOf(swap));
  if (quantity > maxRememberedQuantity) return chooseFrom(known, term, wish, null);
  return (known.choices[quantity * 2 - (hasCard ? 1 : 2)] ??= chooseFrom(known, term, wish, null));
}
