import type { StoreIndex } from '../../src/browse/store-index';
import type { Offer } from '../../src/catalog/offer';
import { readPromotion } from '../../src/catalog/promotion-wording';
import { compareBasket, type Trip } from '../../src/trip/compare';
import { comparisonSchema } from '../../src/trip/comparison';
import { indexOf } from '../support/offers';

/** A Wednesday. */
export const now = new Date('2027-01-06T12:00:00Z');

export const promoted = (wording: string) => ({ promotion: readPromotion(wording, 'GBP') });

/** Compares one of each term, and checks the result against its schema. */
export function compare(indexes: StoreIndex[], terms: string[], trip: Partial<Trip> = {}) {
  const items = terms.map((term) => ({ term, quantity: 1 }));
  return comparisonSchema.parse(
    compareBasket(indexes, { items, cardStoreIds: [], locale: 'en', now, ...trip }),
  );
}

/** The match for one item at a store with these offers. */
export function buy(offers: Offer[], term: string, { quantity = 1, hasCard = false } = {}) {
  const index = indexOf(offers);
  const trip = { items: [{ term, quantity }], cardStoreIds: hasCard ? [index.store.id] : [] };
  return compare([index], [], trip).stores[0]?.matches[0];
}
