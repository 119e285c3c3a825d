import { z } from 'zod';
import { moneySchema, type Money } from './money';

const ruleSchema = z.discriminatedUnion('type', [
  /** "3 for 3.00" */
  z.object({ type: z.literal('multibuy'), count: z.int().min(2), price: moneySchema }),
  /** "Buy 2, get 1 free" is `percentOff` 100. */
  z.object({
    type: z.literal('buy-get'),
    buy: z.int().min(1),
    get: z.int().min(1),
    percentOff: z.int().min(1).max(100),
  }),
]);

export const promotionSchema = z.object({
  /** The retailer's own wording. */
  text: z.string(),
  /** Null where the wording does not change what a basket costs. */
  rule: ruleSchema.nullable(),
  /** The rule holds only for a shopper who has the store's card. */
  needsCard: z.boolean(),
});
export type Promotion = z.infer<typeof promotionSchema>;

/** What one pack costs without a card: its price, or else its share of a multibuy. */
export function singlePrice(offer: {
  price: Money | null;
  promotion?: Promotion | null;
}): Money | null {
  if (offer.price !== null) return offer.price;
  const rule = offer.promotion?.needsCard ? null : offer.promotion?.rule;
  return rule?.type === 'multibuy' ? Math.round(rule.price / rule.count) : null;
}
