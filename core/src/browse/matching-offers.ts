import type { Offer } from '../catalog/offer';
import { evaluatePurchase } from '../trip/rank';
import { shelfOf } from '../trip/shelf';
import { offerOf, listOrder, type Listing } from './listing';
import type { StoreIndex, When } from './store-index';

interface TermOptions extends When {
  term: string;
  locale: string;
}

const tierSpan = 1e15;
const unpricedTier = 4;
const sortable = (value: number) => String(Math.round(value)).padStart(15, '0');

export function matchListings(indexes: readonly StoreIndex[], options: TermOptions): Listing[] {
  const listings = indexes.flatMap((index) => {
    const shelf = shelfOf(index, options.term, options.locale, index.dayOf(options));
    return shelf.rows.map((row) => {
      const purchase = evaluatePurchase(shelf, row, { quantity: 1, hasCard: false });
      const { tier = unpricedTier, score = 0, cost = 0 } = purchase ?? {};
      return {
        index,
        row,
        rank: tier * tierSpan + Math.min(score, tierSpan - 1),
        key: sortable(cost) + index.digitsAt(row),
      };
    });
  });
  return listings.sort(listOrder);
}

/** The offers that match a term, best value first as the comparison ranks them, and those without a price last. */
export function matchingOffers(indexes: readonly StoreIndex[], options: TermOptions): Offer[] {
  return matchListings(indexes, options).map(offerOf);
}
