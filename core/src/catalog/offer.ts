import { z } from 'zod';
import { categories } from './category';
import { daySchema } from './day';
import { amountSchema, measureSchema } from './measure';
import { moneySchema } from './money';
import { promotionSchema } from './promotion';

/** How long a shelf price stays current after its source's last import. */
export const shelfPriceLifeDays = 14;

export const offerSchema = z
  .object({
    id: z.guid(),
    storeId: z.guid(),
    flyerId: z.guid().nullable(),
    name: z.string(),
    brand: z.string().nullable(),
    category: z.enum(categories),
    themes: z.array(z.string()),
    keywords: z.array(z.string()),
    kinds: z.array(z.string()).describe('What the product is, by the grocery lexicon.'),
    price: moneySchema.nullable().describe('For one pack, or for `pricedPer` where that is set.'),
    regularPrice: moneySchema.nullable().describe('The higher price that the retailer claims.'),
    cardPrice: moneySchema.nullable(),
    pricedPer: amountSchema.nullable().describe('Set for goods sold by weight.'),
    size: amountSchema.nullable().describe('The stated size of the whole pack; never a guess.'),
    unit: measureSchema.describe('The measure of `unitPrice`.'),
    unitPrice: moneySchema.nullable(),
    promotion: promotionSchema.nullable(),
    priorLow: moneySchema
      .nullable()
      .describe('The lowest price in the 30 days before `validFrom`; null if none is known.'),
    barcode: z.string().nullable(),
    imageUrl: z.string().nullable(),
    source: z
      .enum(['flyer', 'other'])
      .describe('`flyer` for a dated offer, `other` for a shelf price.'),
    validFrom: daySchema.describe('For a shelf price, the day that this price began.'),
    validTo: daySchema.describe('The last day. A shelf price is renewed by each import.'),
  })
  .meta({ id: 'Offer' });
export type Offer = z.infer<typeof offerSchema>;
