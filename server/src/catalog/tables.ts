import type { Category } from '@grocery/core/catalog/category';
import type { Flyer, Hotspot } from '@grocery/core/catalog/flyer';
import type { Measure } from '@grocery/core/catalog/measure';
import type { Promotion } from '@grocery/core/catalog/promotion';
import type { Place } from '@grocery/core/catalog/store';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const stores = pgTable(
  'stores',
  {
    id: uuid().primaryKey(),
    /** Starts each of the store's search words, so that a search reads no other store's entries. */
    searchKey: integer().generatedAlwaysAsIdentity(),
    name: text().notNull(),
    logoUrl: text(),
    locale: text().notNull(),
    currency: text().notNull(),
    timeZone: text().notNull(),
    branches: jsonb().$type<Place[]>().notNull().default([]),
    active: boolean().notNull().default(true),
    /** Goes up in each transaction that changes the store's offers or flyers. */
    revision: integer().notNull().default(0),
    /** The classifier that gave the store's offers their kinds. */
    classifierVersion: text().notNull(),
  },
  (table) => [uniqueIndex('stores_name').on(sql`lower(${table.name})`)],
);

/** A source as it was before the last import that changed it. Its offers are in `replacedOffers`. */
export interface UndoPoint {
  /** The store's revision that the import made. */
  revision: number;
  /** Null if the import made the source. */
  source: {
    importedAt: string;
    changedAt: string;
    currentUntil: string;
    encoding: string | null;
    mapping: Record<string, string>;
  } | null;
  flyers: Flyer[];
}

export const sources = pgTable(
  'sources',
  {
    id: uuid().primaryKey(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    name: text().notNull(),
    importedAt: timestamp({ withTimezone: true }).notNull(),
    /** The last day of the source's shelf prices, unless another import renews them. */
    currentUntil: date().notNull(),
    /** When an import last brought anything new. */
    changedAt: timestamp({ withTimezone: true }).notNull(),
    encoding: text(),
    /** The operator's own choice of columns, by field. */
    mapping: jsonb().$type<Record<string, string>>().notNull().default({}),
    undo: jsonb().$type<UndoPoint>(),
  },
  (table) => [uniqueIndex('sources_name').on(table.storeId, table.name)],
);

const offerColumns = () => ({
  id: uuid().primaryKey(),
  storeId: uuid().notNull(),
  sourceId: uuid().notNull(),
  flyerId: uuid(),
  /** The same for one product's offers in one store; null where rows cannot be told apart. */
  productId: uuid(),
  name: text().notNull(),
  brand: text(),
  category: text().$type<Category>().notNull(),
  themes: text().array().notNull(),
  keywords: text().array().notNull(),
  kinds: text().array().notNull(),
  price: integer(),
  regularPrice: integer(),
  cardPrice: integer(),
  pricedPerValue: doublePrecision(),
  pricedPerMeasure: text().$type<Measure>(),
  sizeValue: doublePrecision(),
  sizeMeasure: text().$type<Measure>(),
  unit: text().$type<Measure>().notNull(),
  unitPrice: integer(),
  promotion: jsonb().$type<Promotion>(),
  priorLow: integer(),
  barcode: text(),
  imageUrl: text(),
  validFrom: date().notNull(),
  /** Null for a shelf price, which ends with its source's `currentUntil`. */
  validTo: date(),
  search: tsvector().notNull(),
  /** The retailer's own category and themes, from which kinds can be redone. */
  feedCategory: text(),
  feedThemes: text().array().notNull(),
  /** The store's revision whose import last wrote this row. */
  revision: integer().notNull(),
  /** The store's revision, and the instant, at which this price and these days were published. */
  changedRevision: integer().notNull(),
  changedAt: timestamp({ withTimezone: true }).notNull(),
  /** The offer's price before that change. Null if it was added then. */
  previousPrice: integer(),
});

export const offers = pgTable('offers', offerColumns(), (table) => [
  index('offers_source').on(table.storeId, table.sourceId),
  index('offers_product').on(table.productId),
  index('offers_search').using('gin', table.search),
]);

/** The offers that each source's last import changed or withdrew, as they were before it. */
export const replacedOffers = pgTable('replaced_offers', offerColumns(), (table) => [
  index('replaced_offers_source').on(table.storeId, table.sourceId),
]);

/** Prices that no longer stand in `offers`. With those that do, they make a product's history. */
export const pastPrices = pgTable(
  'past_prices',
  {
    productId: uuid().notNull(),
    sourceId: uuid().notNull(),
    price: integer().notNull(),
    validFrom: date().notNull(),
    validTo: date().notNull(),
    /** The store's revision whose import ended this price. Null where the offer ran its course. */
    revision: integer(),
  },
  (table) => [
    index('past_prices_product').on(table.productId),
    index('past_prices_source').on(table.sourceId, table.validTo),
  ],
);

export const flyers = pgTable(
  'flyers',
  {
    id: uuid().primaryKey(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    sourceId: uuid()
      .notNull()
      .references(() => sources.id),
    title: text(),
    validFrom: date().notNull(),
    validTo: date().notNull(),
  },
  (table) => [index('flyers_store').on(table.storeId)],
);

export const flyerPages = pgTable(
  'flyer_pages',
  {
    id: uuid().primaryKey(),
    flyerId: uuid()
      .notNull()
      .references(() => flyers.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    imageUrl: text().notNull(),
    thumbnailUrl: text().notNull(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
    hotspots: jsonb().$type<Hotspot[]>().notNull(),
  },
  (table) => [uniqueIndex('flyer_pages_index').on(table.flyerId, table.index)],
);

/** Served at `/pictures/NAME`. The name is a hash of what it was made from, so it never changes. */
export const pictures = pgTable(
  'pictures',
  {
    name: text().primaryKey(),
    storeId: uuid().notNull(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
    webp: bytea().notNull(),
  },
  (table) => [index('pictures_store').on(table.storeId)],
);
