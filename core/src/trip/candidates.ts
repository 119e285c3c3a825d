import type { StoreIndex, When } from '../browse/store-index';
import type { Candidate } from './comparison';
import { costOf, reachesMultibuy } from './cost';
import { rank, type Purchase, type Wish } from './rank';
import { shelfOf } from './shelf';

export function candidateOf(
  index: StoreIndex,
  { row, cost, packs, weighed }: Purchase,
  hasCard: boolean,
): Candidate {
  const offer = index.offerAt(row);
  const { pricedPer, size } = offer;
  // By weight, the cost of a small piece is too rounded to give the price of a kilogram.
  const amount = pricedPer ?? size;
  const costOfAmounts = pricedPer
    ? (costOf({ ...offer, size: pricedPer }, packs, hasCard) ?? cost)
    : cost;
  return {
    offer,
    cost,
    packs,
    unitCost: amount && Math.round(costOfAmounts / packs / amount.value),
    weighed,
    usesCard: hasCard && costOf(offer, packs, true) !== costOf(offer, packs, false),
    usesMultibuy: reachesMultibuy(offer, packs, hasCard),
  };
}

/** The priced offers that she could swap to for one item at one store, best first. */
export function candidatesFor(
  index: StoreIndex,
  options: When & Wish & { term: string; locale: string; limit?: number },
): Candidate[] {
  return rank(shelfOf(index, options.term, options.locale, index.dayOf(options)), options)
    .slice(0, options.limit)
    .map((purchase) => candidateOf(index, purchase, options.hasCard));
}
