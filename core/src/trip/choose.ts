import { perRenewal, type StoreIndex } from '../browse/store-index';
import type { Day } from '../catalog/day';
import type { Offer } from '../catalog/offer';
import { Memo, ScopedMemo } from '../memo';
import { candidateOf } from './candidates';
import type { Match, TripItem } from './comparison';
import { bestAmong, contendersOf, evaluatePurchase, type Purchase, type Wish } from './rank';
import { shelfOf, type Shelf } from './shelf';

/** One store's result for one item. */
type Choice = { purchase: Purchase; match: Match } | { purchase: null; unpriced: Offer | null };

interface Visit {
  index: StoreIndex;
  day: Day;
  locale: string;
  hasCard: boolean;
}

/** What is cached for one term at one store. */
interface TermEntry {
  shelf: Shelf;
  contenders: readonly number[];
  /** Indexed by `getChoiceSlot`. */
  choices: (Choice | undefined)[];
}

const maxCachedQuantity = 6;
const getChoiceSlot = ({ quantity, hasCard }: Wish) => (quantity - 1) * 2 + Number(hasCard);

/** All stores share one bound, so the busiest get the most of it. */
const maxCacheBytes = 96_000_000;
const estimateBytes = ({ shelf: { rows } }: TermEntry) =>
  rows.length === 0 ? 500 : 1500 + 16 * rows.length;
const termEntries = new ScopedMemo<string, TermEntry>(maxCacheBytes, estimateBytes);

/** One scope of `termEntries` for each day and locale, until the index is renewed. */
const getScopes = perRenewal(() => new Memo<string, object>(100));

function computeChoice(
  { shelf, contenders }: TermEntry,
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
    (swappedRow !== null &&
      rows.includes(swappedRow) &&
      evaluatePurchase(shelf, swappedRow, wish)) ||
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

/** Creates a function that chooses an item's offer: its swap, while that is valid and matches, or else the best. */
export function createChooser({ index, day, locale, hasCard }: Visit): (item: TripItem) => Choice {
  const scope = getScopes(index).get(`${day} ${locale}`, () => ({}));

  function computeEntry(term: string): TermEntry {
    const shelf = shelfOf(index, term, locale, day);
    return { shelf, contenders: contendersOf(shelf), choices: [] };
  }

  return ({ term, quantity, swaps }) => {
    const entry = termEntries.get(scope, term, computeEntry);
    const wish = { quantity, hasCard };
    const swap = swaps?.[index.store.id];
    if (swap) return computeChoice(entry, term, wish, index.rowOf(swap));
    if (quantity > maxCachedQuantity) return computeChoice(entry, term, wish, null);
    return (entry.choices[getChoiceSlot(wish)] ??= computeChoice(entry, term, wish, null));
  };
}
