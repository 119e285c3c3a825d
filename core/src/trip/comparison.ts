import { z } from 'zod';
import { daySchema } from '../catalog/day';
import { amountSchema } from '../catalog/measure';
import { offerSchema } from '../catalog/offer';

/** Minor units. A sum may pass the limit of a single price. */
const sumSchema = z.number().min(0);

export const tripItemSchema = z.object({
  term: z.string().min(1).max(60),
  quantity: z.int().min(1).max(99),
  swaps: z
    .record(z.guid(), z.guid())
    .optional()
    .describe("The offer that she chose, by its store's id."),
});
export type TripItem = z.infer<typeof tripItemSchema>;

export const candidateSchema = z.object({
  offer: offerSchema,
  cost: sumSchema.describe('What she pays for all the packs.'),
  packs: z.int(),
  unitCost: sumSchema
    .nullable()
    .describe("What she pays for one of the offer's `unit`; null without a stated size."),
  weighed: amountSchema
    .nullable()
    .describe('For goods sold by weight, the amount of one pack. The cost is then an estimate.'),
  usesCard: z.boolean(),
  usesMultibuy: z.boolean(),
});
export type Candidate = z.infer<typeof candidateSchema>;

const matchSchema = z.object({
  term: z.string(),
  ...candidateSchema.shape,
  swapped: z.boolean(),
  corrected: z.string().nullable().describe('The spelling that the term was read as.'),
});
export type Match = z.infer<typeof matchSchema>;

/** How one trip stands against another, on so many items. */
const gapSchema = z.object({
  stands: z.enum(['cheaper', 'same', 'dearer']),
  by: sumSchema,
  items: z.int(),
});
export type Gap = z.infer<typeof gapSchema>;

const likeForLikeSchema = z.object({
  againstStoreId: z.guid(),
  sized: gapSchema.nullable().describe('At equal amounts, on shared items whose sizes are known.'),
  unsized: gapSchema.nullable().describe('By pack price, on the other shared items.'),
});
export type LikeForLike = z.infer<typeof likeForLikeSchema>;

const storeCardSchema = z.object({
  storeId: z.guid(),
  currency: z.string(),
  day: daySchema,
  total: sumSchema,
  estimated: z.boolean().describe('The total includes goods sold by weight.'),
  matches: z.array(matchSchema),
  unmatched: z.array(z.string()),
  unpriced: z
    .array(z.object({ term: z.string(), offer: offerSchema }))
    .describe('Offers without a price, for terms among `unmatched`.'),
  likeForLike: likeForLikeSchema
    .nullable()
    .describe(
      'Against the first card in this currency. Null for that card, and with no shared item.',
    ),
});
export type StoreCard = z.infer<typeof storeCardSchema>;

const pair = { storeId: z.guid(), otherStoreId: z.guid() };
const evidence = {
  items: z.int(),
  basis: z
    .enum(['amount', 'pack'])
    .describe('`pack` is less sure: it compares packs of unknown size.'),
};

/** `storeId` is always the first card's. */
const verdictSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('no-matches') }),
  /** No other store in its currency has any of the items. */
  z.object({ type: z.literal('only-store'), storeId: z.guid() }),
  /** No store beats it on shared items. The saving is against the runner-up. */
  z.object({ type: z.literal('cheapest'), ...pair, ...evidence, saving: sumSchema }),
  /** The other store is cheaper on shared items, though the first has more items or a lower total. */
  z.object({
    type: z.literal('cheaper-elsewhere'),
    ...pair,
    ...evidence,
    saving: sumSchema,
    leadsBy: z.enum(['items', 'total']),
  }),
  z.object({ type: z.literal('tie'), ...pair, ...evidence }),
  /** The two share no item, or the items of unknown size could turn the result. */
  z.object({
    type: z.literal('unclear'),
    ...pair,
    reason: z.enum(['nothing-shared', 'unknown-sizes']),
  }),
]);
export type Verdict = z.infer<typeof verdictSchema>;

const twoStopsSchema = z.object({
  stops: z
    .array(z.object({ storeId: z.guid(), terms: z.array(z.string()), total: sumSchema }))
    .length(2),
  total: sumSchema,
  unmatched: z.array(z.string()),
  likeForLike: likeForLikeSchema.describe('What the trip saves against the first card alone.'),
  adds: z
    .object({ terms: z.array(z.string()), cost: sumSchema })
    .nullable()
    .describe('The items that the first card lacks.'),
});
export type TwoStops = z.infer<typeof twoStopsSchema>;

export const comparisonSchema = z.object({
  stores: z.array(storeCardSchema),
  verdict: verdictSchema,
  twoStops: twoStopsSchema.nullable(),
  mixedCurrencies: z
    .boolean()
    .describe(
      "Cards are then grouped by currency, and the verdict and two stops cover the first card's.",
    ),
});
export type Comparison = z.infer<typeof comparisonSchema>;
