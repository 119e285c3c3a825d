import type { EditLog } from '@grocery/core/shopper/batch';
import type { BasketItem, ListEntry, WatchedItem } from '@grocery/core/shopper/records';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
const instant = () => timestamp({ withTimezone: true, mode: 'string' });

/** Clients make the ids, so an id means nothing without its owner. */
const identity = () => ({
  userId: owner(),
  id: uuid().notNull(),
  twinIds: uuid().array().notNull(),
});

/** A shopper has a row here from her first edit on. */
export const profiles = pgTable(
  'profiles',
  {
    userId: owner().primaryKey(),
    /** Goes up in each transaction that changes any of her records. */
    revision: integer().notNull(),
    storeIds: uuid().array().notNull(),
    cardStoreIds: uuid().array().notNull(),
    locale: text(),
    pushToken: text(),
  },
  ({ pushToken }) => [index('profiles_push_token').on(pushToken)],
);

export const basketItems = pgTable(
  'basket_items',
  {
    ...identity(),
    term: text().notNull(),
    quantity: integer().notNull(),
    position: integer().notNull(),
    swaps: jsonb().$type<BasketItem['swaps']>().notNull(),
  },
  ({ userId, id }) => [primaryKey({ columns: [userId, id] })],
);

/** An entry outlives its offer and its store, so it has no foreign key to either. */
export const listEntries = pgTable(
  'list_entries',
  {
    ...identity(),
    offerId: uuid(),
    storeId: uuid(),
    snapshotName: text().notNull(),
    snapshotPrice: integer(),
    details: jsonb().$type<ListEntry['details']>(),
    store: jsonb().$type<ListEntry['store']>(),
    validTo: date(),
    quantity: integer().notNull(),
    bought: boolean().notNull(),
    addedAt: instant().notNull(),
  },
  ({ userId, id }) => [primaryKey({ columns: [userId, id] })],
);

export const watchedItems = pgTable(
  'watched_items',
  {
    ...identity(),
    term: text().notNull(),
    storeIds: uuid().array().notNull(),
    notify: boolean().notNull(),
    target: jsonb().$type<WatchedItem['target']>(),
    addedAt: instant().notNull(),
    seenAt: instant(),
    lastMatchAt: instant(),
    news: jsonb().$type<WatchedItem['news']>().notNull(),
    /** By the server's clock, when the watch began or its term, stores or target last changed. */
    watchingSince: timestamp({ withTimezone: true }).notNull(),
  },
  ({ userId, id }) => [primaryKey({ columns: [userId, id] })],
);

export const devices = pgTable(
  'devices',
  {
    userId: owner(),
    id: uuid().notNull(),
    log: jsonb().$type<EditLog>().notNull(),
    /** The profile's revision after the device's latest edits. */
    revision: integer().notNull(),
  },
  ({ userId, id }) => [primaryKey({ columns: [userId, id] })],
);

export const recordTables = { basket: basketItems, list: listEntries, watched: watchedItems };
