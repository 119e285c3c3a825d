import type { StoreIndex, When } from '../browse/store-index';
import { compareText } from '../order';
import { createChooser } from './choose';
import type { Comparison, StoreCard, TripItem } from './comparison';
import { likeForLike } from './like-for-like';
import { bestTwoStops, type Stop } from './two-stops';
import { verdictOf } from './verdict';

export interface Trip extends When {
  items: readonly TripItem[];
  cardStoreIds: readonly string[];
  /** The shopper's. */
  locale: string;
}

function priceBasket(index: StoreIndex, trip: Trip): Stop {
  const { id: storeId, currency } = index.store;
  const day = index.dayOf(trip);
  const hasCard = trip.cardStoreIds.includes(storeId);
  const chooseOffer = createChooser({ index, day, locale: trip.locale, hasCard });
  const card: StoreCard = {
    storeId,
    currency,
    day,
    total: 0,
    estimated: false,
    matches: [],
    unmatched: [],
    unpriced: [],
    likeForLike: null,
  };
  const purchases = trip.items.map((item) => {
    const choice = chooseOffer(item);
    if (choice.purchase) {
      card.matches.push(choice.match);
      card.total += choice.purchase.cost;
      card.estimated ||= choice.purchase.weighed !== null;
    } else {
      card.unmatched.push(item.term);
      if (choice.unpriced) card.unpriced.push({ term: item.term, offer: choice.unpriced });
    }
    return choice.purchase;
  });
  return { card, purchases };
}

function cardOrder({ card: a }: Stop, { card: b }: Stop): number {
  return (
    b.matches.length - a.matches.length ||
    compareText(a.currency, b.currency) ||
    a.total - b.total ||
    compareText(a.storeId, b.storeId)
  );
}

/** Prices a basket at each store. The result shares its matches with later ones, so it must not be changed. */
export function compareBasket(indexes: readonly StoreIndex[], trip: Trip): Comparison {
  const stops = indexes.map((index) => priceBasket(index, trip)).sort(cardOrder);
  const stocked = stops.filter(({ card }) => card.matches.length > 0);
  const currencies = [...new Set(stocked.map(({ card }) => card.currency))];
  const groups = currencies.map((currency) =>
    stocked.filter(({ card }) => card.currency === currency),
  );

  for (const [first, ...others] of groups) {
    for (const { card, purchases } of others) {
      const standing = first && likeForLike(purchases, first.purchases, first.card.storeId);
      if (standing?.sized || standing?.unsized) card.likeForLike = standing;
    }
  }

  const [ranked = []] = groups;
  return {
    stores: [...groups.flat(), ...stops.slice(stocked.length)].map(({ card }) => card),
    verdict: verdictOf(ranked.map(({ card }) => card)),
    twoStops: bestTwoStops(
      ranked,
      trip.items.map(({ term }) => term),
    ),
    mixedCurrencies: groups.length > 1,
  };
}
