import type { Day } from '@grocery/core/catalog/day';
import { sql } from 'drizzle-orm';
import {
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { stores } from '../catalog/tables';
import { watchedItems } from '../shopper/tables';

/** A store's offers as they stand at one revision and on one day. */
export interface Mark {
  revision: number;
  day: Day;
}

export interface WatchKey {
  userId: string;
  id: string;
}

/** How far each store's offers have been looked through for news. */
export const watchScans = pgTable('watch_scans', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id, { onDelete: 'cascade' }),
  revision: integer().notNull(),
  day: date().notNull(),
  /** Of a scan under way: the mark that it goes to, and the last watched item that it has done. */
  progress: jsonb().$type<{ to: Mark; after: WatchKey }>(),
});

const instant = () => timestamp({ withTimezone: true });

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().notNull(),
    watchedItemId: uuid().notNull(),
    offerId: uuid().notNull(),
    /** The offer's store, whose time zone says when it is day. */
    storeId: uuid().notNull(),
    status: text().$type<'queued' | 'sent' | 'failed'>().notNull().default('queued'),
    /** It tells of the watched item's news from this instant on. */
    newsSince: instant().notNull(),
    /** How many offers were found, which can be more than a watched item remembers. */
    foundCount: integer().notNull(),
    /** Null once no further try is owed. */
    dueAt: instant(),
    /** Until then it goes out at night too. */
    urgentUntil: instant(),
    attempts: integer().notNull().default(0),
    /** Of the latest try. */
    sentAt: instant(),
    /** The end of the day on which it reached her, or may have. */
    blocksUntil: instant(),
    /** These three are kept only while a receipt is awaited. */
    token: text(),
    ticket: text(),
    receiptDueAt: instant(),
  },
  ({ userId, watchedItemId, dueAt, sentAt, receiptDueAt }) => [
    foreignKey({
      name: 'notifications_watched_item',
      columns: [userId, watchedItemId],
      foreignColumns: [watchedItems.userId, watchedItems.id],
    }).onDelete('cascade'),
    index('notifications_of_item').on(userId, watchedItemId),
    uniqueIndex('notifications_untried')
      .on(userId, watchedItemId)
      .where(sql`sent_at is null`),
    index('notifications_due')
      .on(dueAt)
      .where(sql`due_at is not null`),
    index('notifications_sent').on(sentAt),
    index('notifications_receipt')
      .on(receiptDueAt)
      .where(sql`receipt_due_at is not null`),
  ],
);
