import { z } from 'zod';
import { categories } from '../catalog/category';
import { daySchema } from '../catalog/day';
import { moneySchema } from '../catalog/money';
import { offerSchema } from '../catalog/offer';
import { promotionSchema } from '../catalog/promotion';
import {
  idSchema,
  instantSchema,
  lineSchema,
  localeSchema,
  maxStores,
  quantitySchema,
  storeIdsSchema,
  termSchema,
} from './fields';

export const limits = { basket: 100, list: 300, watched: 50 } as const;
export const collections = ['basket', 'list', 'watched'] as const;
export type Collection = (typeof collections)[number];

export const maxPosition = 2_147_483_647;
export const maxSnapshotLength = 500;
export const maxAddressLength = 2000;
export const maxKinds = 20;
/** A basket term with an amount ("6 l milk") can come to more packs than a stepper shows. */
export const maxPacks = 9999;

export const profileSchema = z.object({
  storeIds: storeIdsSchema,
  cardStoreIds: storeIdsSchema.describe('The stores whose loyalty card she has.'),
  locale: localeSchema.nullable().describe('Null until she or her phone has named one.'),
  pushToken: lineSchema(500).min(1).nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

const identity = {
  id: idSchema,
  twinIds: z
    .array(idSchema)
    .describe('Ids under which the same thing was added elsewhere. Edits to them land here.'),
};

/** A choice for each of some stores. */
export function byStoreSchema<Value extends z.ZodType>(value: Value) {
  return z.record(idSchema, value).refine((stores) => Object.keys(stores).length <= maxStores);
}

export const basketItemSchema = z.object({
  ...identity,
  term: termSchema,
  quantity: quantitySchema,
  position: z.int().min(0).max(maxPosition),
  swaps: byStoreSchema(idSchema).describe('By store, the offer that she chose over the best one.'),
});
export type BasketItem = z.infer<typeof basketItemSchema>;

const detailsSchema = offerSchema
  .pick({ size: true, pricedPer: true, cardPrice: true, source: true, validFrom: true })
  .extend({
    brand: lineSchema(maxSnapshotLength).nullable(),
    imageUrl: lineSchema(maxAddressLength).nullable(),
    kinds: z.array(lineSchema(100)).max(maxKinds),
    // A newer server may know more categories than this phone.
    category: z.enum(categories).catch('other'),
    promotion: promotionSchema.extend({ text: lineSchema(maxSnapshotLength) }).nullable(),
  });

export const listEntrySchema = z.object({
  ...identity,
  offerId: idSchema.nullable().describe('Null for a plain item.'),
  storeId: idSchema.nullable(),
  snapshotName: lineSchema(maxSnapshotLength).min(1),
  snapshotPrice: moneySchema.nullable(),
  details: detailsSchema.nullable().describe('The rest of the offer, as it was when saved.'),
  store: z
    .object({
      name: lineSchema(maxSnapshotLength),
      currency: z.string().regex(/^[A-Z]{3}$/),
      timeZone: lineSchema(100),
    })
    .nullable(),
  validTo: daySchema.nullable().describe('For a shelf price, it follows the live offer.'),
  quantity: z.int().min(1).max(maxPacks),
  bought: z.boolean(),
  addedAt: instantSchema,
});
export type ListEntry = z.infer<typeof listEntrySchema>;

export const watchedItemSchema = z.object({
  ...identity,
  term: termSchema,
  storeIds: storeIdsSchema.describe('Empty for her chosen stores.'),
  notify: z.boolean(),
  target: z.object({ price: moneySchema.min(1), per: z.enum(['pack', 'unit']) }).nullable(),
  addedAt: instantSchema,
  seenAt: instantSchema.nullable().describe('The time of the latest news that she has seen.'),
  lastMatchAt: instantSchema.nullable(),
  news: z.array(
    z.object({
      offerId: idSchema,
      at: instantSchema,
      price: moneySchema.optional().describe('Her best price then, where the offer had one.'),
      endsAt: instantSchema.optional().describe('For a dated offer, the end of its last day.'),
    }),
  ),
});
export type WatchedItem = z.infer<typeof watchedItemSchema>;

export interface RecordOf {
  basket: BasketItem;
  list: ListEntry;
  watched: WatchedItem;
}

export type Collections = { [Name in Collection]: RecordOf[Name][] };

/** All that is a shopper's own. Each collection is in the order that screens show. */
export type Records = Collections & { profile: Profile };

export const recordsSchema = z.object({
  profile: profileSchema,
  basket: z.array(basketItemSchema),
  list: z.array(listEntrySchema),
  watched: z.array(watchedItemSchema),
}) satisfies z.ZodType<Records>;

export const noRecords: Records = {
  profile: { storeIds: [], cardStoreIds: [], locale: null, pushToken: null },
  basket: [],
  list: [],
  watched: [],
};
