import { daySchema } from '@grocery/core/catalog/day';
import { placeSchema } from '@grocery/core/catalog/store';
import { z } from 'zod';
import { limits } from '../limits';
import { nameSchema, storeSettingsSchema } from '../stores/settings';

const text = z.string().nullish();
const code = z.union([z.string(), z.int()]);
const price = z
  .union([z.number(), z.string()])
  .nullish()
  .describe('In major units: 1.99, or text such as "£1.99" or "7.90/kg".');
const path = z.string().min(1).describe("A file in the feed's folder, or below it.");

const offerSchema = z
  .strictObject({
    id: code.nullish().describe('Hotspots name an offer by this.'),
    name: z.string(),
    brand: text,
    size: text,
    price,
    regular_price: price,
    unit_price: price,
    card_price: price,
    promotion: text,
    category: text,
    themes: z.array(z.string()).optional(),
    keywords: z.array(z.string()).optional(),
    barcode: code.nullish(),
    image: text.describe("A file in the feed's folder, or an http(s) address."),
    valid_from: daySchema.nullish(),
    valid_to: daySchema.nullish(),
  })
  .describe('The fields are those of a table of offers.');

const hotspotSchema = z.strictObject({
  offer: code.describe("The id of one of the flyer's offers."),
  x: z.number().min(0),
  y: z.number().min(0),
  w: z.number().positive(),
  h: z.number().positive(),
});

const pageSchema = z.strictObject({
  image: path.optional(),
  unit: z
    .enum(['fraction', 'pixel'])
    .default('fraction')
    .describe('What hotspots are measured in.'),
  width: z
    .number()
    .positive()
    .optional()
    .describe("The page's width in those pixels, if not the image's own or the PDF's in points."),
  hotspots: z.array(hotspotSchema).default([]),
});
export type FeedPage = z.infer<typeof pageSchema>;

const flyerSchema = z
  .strictObject({
    title: nameSchema.optional(),
    valid_from: daySchema,
    valid_to: daySchema,
    pdf: path.optional(),
    pages: z.array(pageSchema).max(limits.flyerPages).default([]),
    offers: z.array(offerSchema).default([]),
  })
  .superRefine(({ valid_from, valid_to, pdf, pages, offers }, context) => {
    const refuse = (message: string, ...path: (string | number)[]) =>
      context.addIssue({ code: 'custom', message, path });
    if (valid_from > valid_to) refuse('the last day is before the first', 'valid_to');
    if (!pdf && pages.length === 0) refuse('a flyer needs pages or a pdf', 'pages');
    const ids = new Set(offers.map(({ id }) => id?.toString()));
    for (const [index, { image, hotspots }] of pages.entries()) {
      if (!image === !pdf)
        refuse('a page needs an image, unless its flyer has a pdf', 'pages', index);
      for (const [at, { offer }] of hotspots.entries()) {
        if (ids.has(String(offer))) continue;
        refuse(`the flyer has no offer with the id "${offer}"`, 'pages', index, 'hotspots', at);
      }
    }
  });
export type FeedFlyer = z.infer<typeof flyerSchema>;

const storeSchema = z.strictObject({
  name: nameSchema,
  locale: storeSettingsSchema.shape.locale.optional(),
  currency: storeSettingsSchema.shape.currency.optional(),
  time_zone: storeSettingsSchema.shape.timeZone.optional(),
  logo: z.string().optional().describe("A file in the feed's folder, or an http(s) address."),
  branches: z.array(placeSchema).optional(),
  offers: z.array(offerSchema).default([]).describe('Offers that are in no flyer.'),
  flyers: z.array(flyerSchema).default([]),
});

export type FeedStore = z.infer<typeof storeSchema> & {
  /** Where its files lie. Null for files that the operator named in the command. */
  folder: string | null;
};

export const feedSchema = z
  .strictObject({
    $schema: z.string().optional(),
    feed: z.literal(1).describe('The version of this format.'),
    stores: z.array(storeSchema).max(limits.stores),
  })
  .meta({ title: 'Grocery Deals Planner feed' });
