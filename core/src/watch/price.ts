import { formatPer } from '../catalog/measure';
import { formatMoney, type Money } from '../catalog/money';
import { costOf, pricingOf, type Pricing } from '../trip/cost';

/** What she pays for one pack, or for the stated measure of goods sold by weight. */
export function herPrice(offer: Pricing, hasCard: boolean): Money | null {
  return costOf(pricingOf(offer, offer.pricedPer), 1, hasCard);
}

/** "£3.99" or "£19.90/kg". */
export function herPriceText(
  offer: Pricing,
  hasCard: boolean,
  currency: string,
  locale: string,
): string | null {
  const price = herPrice(offer, hasCard);
  const per = offer.pricedPer ? `/${formatPer(offer.pricedPer, locale)}` : '';
  return price === null ? null : formatMoney(price, currency, locale) + per;
}

/** A pack's share of the cost when she buys as many as the promotion asks for. */
export function herBestPrice(offer: Pricing, hasCard: boolean): Money | null {
  const rule = offer.promotion?.rule;
  if (!rule) return herPrice(offer, hasCard);
  const packs = rule.type === 'multibuy' ? rule.count : rule.buy + rule.get;
  const cost = costOf(pricingOf(offer, offer.pricedPer), packs, hasCard);
  return cost === null ? null : Math.round(cost / packs);
}

/** Whether an offer gives her a better price than an earlier one for the same product did. */
export function improvesOn(offer: Pricing, earlier: Pricing, hasCard: boolean): boolean {
  if (herPrice(offer, hasCard) === null) {
    const { promotion } = offer;
    return (
      promotion !== null &&
      (hasCard || !promotion.needsCard) &&
      promotion.text !== earlier.promotion?.text
    );
  }
  return [herPrice, herBestPrice].some(
    (price) => (price(offer, hasCard) ?? Infinity) < (price(earlier, hasCard) ?? Infinity),
  );
}
