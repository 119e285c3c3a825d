import { termAt } from '../browse/term-rows';
import type { Measure } from '../catalog/measure';
import type { Offer } from '../catalog/offer';
import type { Store } from '../catalog/store';
import type { WatchedItem } from '../shopper/records';
import { costOf } from '../trip/cost';
import { kindOf, getPackAmount } from '../trip/pack';
import { herPrice } from './price';

interface Reader {
  store: Pick<Store, 'locale'>;
  /** The shopper's. */
  locale: string;
}

/** What a target by unit is the price of: the measure of the term's kind, or else a kilogram. */
export function targetMeasure(term: string, reader: Reader): Measure {
  return termAt(reader, term, reader.locale).kind?.usual.measure ?? 'kg';
}

/** An offer with no price, or by unit with no known size, meets no target. */
export function meetsTarget(
  offer: Offer,
  { term, target }: Pick<WatchedItem, 'term' | 'target'>,
  reader: Reader & { hasCard: boolean },
): boolean {
  if (!target) return true;
  if (target.per === 'pack') return (costOf(offer, 1, reader.hasCard) ?? Infinity) <= target.price;
  const { pricedPer, size, name, kinds } = offer;
  const amount = getPackAmount(
    targetMeasure(term, reader),
    pricedPer ?? size,
    () => name,
    kindOf(kinds),
  );
  const price = herPrice(offer, reader.hasCard);
  return price !== null && amount !== null && Math.round(price / amount) <= target.price;
}
