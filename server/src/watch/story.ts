import { dayIn } from '@grocery/core/catalog/day';
import type { Offer } from '@grocery/core/catalog/offer';
import type { WatchedItem } from '@grocery/core/shopper/records';
import { maxNews } from '@grocery/core/shopper/watched';
import { herBestPrice } from '@grocery/core/watch/price';
import { meetsTarget } from '@grocery/core/watch/target';
import { sql } from 'drizzle-orm';
import { readOffers } from '../catalog/offers';
import type { Transaction } from '../database/connect';
import type { WatchedStore } from './stores';

/** A watched item with the news that she has neither seen nor been told. */
export interface Untold extends Pick<WatchedItem, 'term' | 'target' | 'news'> {
  foundCount: number;
  scope: string[];
  cardStoreIds: string[];
  locale: string;
}

function isCheaper(one: Offer, other: Offer): boolean {
  return one.unitPrice !== null && other.unitPrice !== null && one.unit === other.unit
    ? one.unitPrice < other.unitPrice
    : (one.price ?? Infinity) < (other.price ?? Infinity);
}

/**
 * Gives a function that says what there is to tell now. Since it was found, an offer may have
 * ended, risen in price or been undone, and she may have changed her stores or her target.
 */
export async function readStories(
  tx: Transaction,
  items: readonly Untold[],
  stores: readonly WatchedStore[],
  now: Date,
) {
  const ids = [...new Set(items.flatMap(({ news }) => news.map(({ offerId }) => offerId)))];
  const places = new Map(
    stores.map((store) => [store.id, { store, today: dayIn(store.timeZone, now) }]),
  );
  const offers = new Map(
    (await readOffers(tx, sql`offers.id = any(${sql.param(ids)})`)).map((offer) => [
      offer.id,
      offer,
    ]),
  );

  return (item: Untold) => {
    const standing = item.news.flatMap(({ offerId, price = Infinity }) => {
      const offer = offers.get(offerId);
      const place = offer && item.scope.includes(offer.storeId) && places.get(offer.storeId);
      if (!place || place.today < offer.validFrom || offer.validTo < place.today) return [];
      const hasCard = item.cardStoreIds.includes(offer.storeId);
      const reader = { ...place, offer, hasCard, locale: item.locale };
      return (herBestPrice(offer, hasCard) ?? Infinity) <= price && meetsTarget(offer, item, reader)
        ? reader
        : [];
    });
    if (standing.length === 0) return null;

    // Each store's news is already in order of value.
    const best = standing
      .filter((one) => one === standing.find(({ store }) => store === one.store))
      .reduce((kept, one) => (isCheaper(one.offer, kept.offer) ? one : kept));
    const count = standing.length < maxNews ? standing.length : Math.max(maxNews, item.foundCount);
    return { ...best, term: item.term, count };
  };
}
