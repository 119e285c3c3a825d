import { z } from 'zod';
import { cursorSchema } from '../browse/offers-page';
import { isStoreCopy, renewalsSchema, type StoreCopy } from '../browse/store-copy';
import { categories } from '../catalog/category';
import { daySchema } from '../catalog/day';
import { flyerSchema } from '../catalog/flyer';
import { pricePeriodSchema } from '../catalog/history';
import { offerSchema } from '../catalog/offer';
import { storeSchema } from '../catalog/store';
import { localeSchema } from '../shopper/fields';
import { candidateSchema, tripItemSchema } from '../trip/comparison';

const storeIdsSchema = z.array(z.guid().toLowerCase()).max(200);
const storeIdsQuerySchema = z
  .string()
  .transform((text) => text.split(',').filter(Boolean))
  .pipe(storeIdsSchema)
  .optional()
  .describe('Separated by commas; by default, all. Unknown and inactive stores are left out.');
const dateSchema = daySchema.optional().describe("By default, today in each store's time zone.");
const limitSchema = z.coerce.number().int().min(1).max(1000);

const listedStoreSchema = storeSchema.extend({
  revision: z.int().describe("Changes whenever the store's copy does."),
  renewals: renewalsSchema.describe("The last day of each source's shelf prices."),
});
export type ListedStore = z.infer<typeof listedStoreSchema>;

export const storesReplySchema = z.object({ stores: z.array(listedStoreSchema) });

export const copyReplySchema = listedStoreSchema
  .pick({ revision: true, renewals: true })
  .extend({ copy: z.custom<StoreCopy>(isStoreCopy) });
export type CopyReply = z.infer<typeof copyReplySchema>;

export const storesQuerySchema = z.object({ storeIds: storeIdsQuerySchema, date: dateSchema });

export const offersQuerySchema = storesQuerySchema.extend({
  category: z.enum(categories).optional(),
  theme: z.string().min(1).max(200).optional(),
  term: tripItemSchema.shape.term.optional().describe('Only what this basket term matches.'),
  locale: localeSchema.optional(),
  limit: limitSchema.default(50),
  cursor: cursorSchema.optional(),
});

export const offersReplySchema = z.object({ offers: z.array(offerSchema) });

export const offersPageSchema = offersReplySchema.extend({ nextCursor: z.string().nullable() });

export const themesReplySchema = z.object({ themes: z.array(z.string()) });

export const historyReplySchema = z.object({ periods: z.array(pricePeriodSchema) });

export const searchQuerySchema = storesQuerySchema.extend({
  q: z.string().max(200),
  locale: localeSchema.optional(),
  limit: limitSchema.default(50),
});

export const compareRequestSchema = z.object({
  storeIds: storeIdsSchema,
  items: z.array(tripItemSchema).max(100).optional().describe('By default, the stored basket.'),
  cardStoreIds: storeIdsSchema.optional().describe("By default, the profile's."),
  locale: localeSchema.optional().describe("By default, the profile's."),
  date: dateSchema,
});
export type CompareRequest = z.infer<typeof compareRequestSchema>;

export const candidatesRequestSchema = tripItemSchema.pick({ term: true, quantity: true }).extend({
  storeId: z.guid().toLowerCase(),
  hasCard: z.boolean().optional().describe('By default, as in the profile.'),
  locale: localeSchema.optional(),
  date: dateSchema,
});
export type CandidatesRequest = z.infer<typeof candidatesRequestSchema>;

export const candidatesReplySchema = z.object({ candidates: z.array(candidateSchema) });

export const flyersReplySchema = z.object({ flyers: z.array(flyerSchema) });
