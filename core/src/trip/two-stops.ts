import type { StoreCard, TwoStops } from './comparison';
import { extraCost, likeForLike, type Purchases } from './like-for-like';

export interface Stop {
  card: StoreCard;
  purchases: Purchases;
}

/** A stop that brings no further item must save this many minor units, and this share of the other's total. */
const minSaving = 50;
const minSavingShare = 0.03;

interface Plan {
  main: Stop;
  second: Stop;
  items: number;
  /** Like for like against the first card. */
  extra: number;
  total: number;
}

function isWorthIt(saving: number, alone: Stop): boolean {
  return saving >= Math.max(minSaving, alone.card.total * minSavingShare);
}

/** Null unless the pair has all that the first card has, and beats each of its own stores alone. */
function planOf(main: Stop, second: Stop, first: Stop): Plan | null {
  const plan = { main, second, items: 0, extra: 0, total: 0 };
  let savedByMain = 0;
  let savedBySecond = 0;
  for (let item = 0; item < first.purchases.length; item++) {
    const atMain = main.purchases[item];
    const atSecond = second.purchases[item];
    const atFirst = first.purchases[item];
    const saving = savingAtSecond(atMain, atSecond);
    const bought = saving > 0 ? atSecond : atMain;
    if (!bought) {
      if (atFirst) return null;
      continue;
    }
    if (saving > 0) savedBySecond += saving;
    else savedByMain -= saving;
    plan.items++;
    plan.total += bought.cost;
    if (atFirst && atFirst !== bought) plan.extra += extraCost(bought, atFirst);
  }
  const beatsFirst = plan.items > first.card.matches.length || isWorthIt(-plan.extra, first);
  return beatsFirst && isWorthIt(savedBySecond, main) && isWorthIt(savedByMain, second)
    ? plan
    : null;
}

/** An item that only one of the two has is worth the stop whatever it costs. */
function savingAtSecond(atMain?: Purchases[number], atSecond?: Purchases[number]): number {
  if (atMain && atSecond) return extraCost(atMain, atSecond);
  return atSecond ? Infinity : -Infinity;
}

function describe({ main, second, total }: Plan, first: Stop, terms: readonly string[]): TwoStops {
  const bought = main.purchases.map((atMain, item) => {
    const atSecond = second.purchases[item] ?? null;
    return savingAtSecond(atMain, atSecond) > 0 ? atSecond : atMain;
  });
  const part = (isIn: (item: number) => boolean) => ({
    terms: terms.filter((_, item) => bought[item] && isIn(item)),
    total: bought.reduce(
      (sum, purchase, item) => (purchase && isIn(item) ? sum + purchase.cost : sum),
      0,
    ),
  });
  const added = part((item) => !first.purchases[item]);
  const moved = bought.map((purchase, item) =>
    purchase === first.purchases[item] ? null : purchase,
  );
  return {
    stops: [main, second].map(({ card, purchases }) => ({
      storeId: card.storeId,
      ...part((item) => bought[item] === purchases[item]),
    })),
    total,
    unmatched: terms.filter((_, item) => !bought[item]),
    likeForLike: likeForLike(moved, first.purchases, first.card.storeId),
    adds: added.terms.length > 0 ? { terms: added.terms, cost: added.total } : null,
  };
}

/** The best trip to two of the stores, which are in the cards' order, or null where one stop will do. */
export function bestTwoStops(stops: readonly Stop[], terms: readonly string[]): TwoStops | null {
  const [first] = stops;
  if (!first) return null;
  let best: Plan | null = null;
  for (const [place, main] of stops.entries()) {
    for (const second of stops.slice(place + 1)) {
      const plan = planOf(main, second, first);
      if (
        plan &&
        (!best ||
          (best.items - plan.items || plan.extra - best.extra || plan.total - best.total) < 0)
      )
        best = plan;
    }
  }
  return best && describe(best, first, terms);
}
