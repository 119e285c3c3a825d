import { daysBetween, type Day } from './day';
import { historyWindowDays } from './history';
import type { Money } from './money';
import type { Offer } from './offer';

export interface Deal {
  /** `real`: below every known price of the preceding 30 days. `claimed`: only below `regularPrice`. */
  type: 'real' | 'claimed';
  was: Money;
  percent: number;
}

function cut(type: Deal['type'], price: Money, was: Money | null): Deal | null {
  if (was === null || was <= price) return null;
  const percent = Math.min(Math.round(((was - price) * 100) / was), price > 0 ? 99 : 100);
  return percent > 0 ? { type, was, percent } : null;
}

/** The discount to show for an offer, or null where it is no deal. */
export function dealOf(
  offer: Pick<Offer, 'price' | 'regularPrice' | 'priorLow' | 'validFrom'>,
  today: Day,
): Deal | null {
  const { price, regularPrice, priorLow } = offer;
  if (price === null) return null;
  const claimed = cut('claimed', price, regularPrice);
  // A price that has stood for the whole window has become the usual one.
  if (
    priorLow === null ||
    priorLow <= price ||
    daysBetween(offer.validFrom, today) >= historyWindowDays
  )
    return claimed;
  return cut('real', price, Math.min(priorLow, claimed?.was ?? priorLow)) ?? claimed;
}
