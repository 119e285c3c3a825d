import type { z } from 'zod';
import type { Amount } from '../catalog/measure';
import type { Money } from '../catalog/money';
import { offerSchema } from '../catalog/offer';
import { amountIn, kindOf } from './pack';

/** The fields of an offer that decide what it costs. */
export const pricingSchema = offerSchema.pick({
  price: true,
  cardPrice: true,
  pricedPer: true,
  size: true,
  promotion: true,
  kinds: true,
});
export type Pricing = z.infer<typeof pricingSchema>;

/** An offer's price fields. With a match's `weighed`, they cost what the match does. */
export function pricingOf(offer: Pricing, weighed?: Amount | null): Pricing {
  const { price, cardPrice, pricedPer, size, promotion, kinds } = offer;
  return { price, cardPrice, pricedPer, size: weighed ?? size, promotion, kinds };
}

/** One pack of goods sold by weight: the stated size, or else what a household usually buys. */
export function weighedPack({ pricedPer, size, kinds }: Pricing): Amount | null {
  if (!pricedPer) return null;
  const { measure } = pricedPer;
  const kind = kindOf(kinds);
  const value = amountIn(measure, size, kind) ?? amountIn(measure, kind?.usual ?? null, kind);
  return value === null ? pricedPer : { value, measure };
}

/** The cost with no promotion, unrounded. Infinity where she has no price. */
function plainCost({ price, cardPrice }: Pricing, packs: number, hasCard: boolean): number {
  return Math.min(price ?? Infinity, (hasCard ? cardPrice : null) ?? Infinity) * packs;
}

function promotedCost(pricing: Pricing, packs: number, hasCard: boolean): number {
  const { promotion, price, pricedPer } = pricing;
  if (!promotion?.rule || (promotion.needsCard && !hasCard)) return Infinity;
  const { rule } = promotion;
  const single = plainCost(pricing, 1, hasCard);
  if (rule.type === 'multibuy') {
    // "2 for 5.00" says nothing sure about goods that are priced by weight.
    if (pricedPer) return Infinity;
    if (single === Infinity) return (rule.price * packs) / rule.count;
    return Math.floor(packs / rule.count) * rule.price + (packs % rule.count) * single;
  }
  const group = rule.buy + rule.get;
  const reduced = Math.floor(packs / group) * rule.get + Math.max(0, (packs % group) - rule.buy);
  // A promotion for everyone is not added to a card price.
  const base = promotion.needsCard ? single : (price ?? single);
  return (base * (packs * 100 - reduced * rule.percentOff)) / 100;
}

/** What so many packs cost her, or null for an offer with no price that she can have. */
export function costOf(pricing: Pricing, packs: number, hasCard: boolean): Money | null {
  const cost = Math.min(plainCost(pricing, packs, hasCard), promotedCost(pricing, packs, hasCard));
  if (cost === Infinity) return null;
  const { pricedPer } = pricing;
  if (!pricedPer) return Math.round(cost);
  return Math.round((cost * (weighedPack(pricing) ?? pricedPer).value) / pricedPer.value);
}

/** Whether she buys enough packs for the promotion to lower the cost. */
export function reachesMultibuy(pricing: Pricing, packs: number, hasCard: boolean): boolean {
  const rule = pricing.promotion?.rule;
  if (!rule || (rule.type === 'multibuy' && packs < rule.count)) return false;
  return promotedCost(pricing, packs, hasCard) < plainCost(pricing, packs, hasCard);
}
