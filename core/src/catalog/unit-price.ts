import type { Offer } from './offer';
import { singlePrice } from './promotion';

const maxUnitPrice = 2 ** 31 - 1;

/** The price of a kilogram, litre or piece without a card. It is null unless the feed states an amount. */
export function unitPriceOf(
  offer: Pick<Offer, 'price' | 'pricedPer' | 'size'> & Partial<Pick<Offer, 'promotion'>>,
): Pick<Offer, 'unit' | 'unitPrice'> {
  const amount = offer.pricedPer ?? offer.size;
  if (!amount) return { unit: 'piece', unitPrice: null };
  const unitPrice = Math.round((singlePrice(offer) ?? Infinity) / amount.value);
  return { unit: amount.measure, unitPrice: unitPrice <= maxUnitPrice ? unitPrice : null };
}
