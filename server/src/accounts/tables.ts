import type { MergeReport } from '@grocery/core/shopper/merge';
import { bigint, index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Every table of a shopper's rows refers to this one, and its rows go when hers does. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** In lower case. Null for an anonymous shopper. */
  email: text().unique(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** One signed-in phone. Tokens and codes are kept only as hashes. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    accessHash: text().notNull(),
    accessExpiresAt: timestamp({ withTimezone: true }).notNull(),
    refreshHash: text().notNull(),
    /** Works until its successor is used, since the reply that held the successor may be lost. */
    previousRefreshHash: text(),
    /** Given out by an e-mail sign-in. For the same reason, they take over only when first used. */
    nextAccessHash: text(),
    nextRefreshHash: text(),
    /** Kept until then too, so that a repeated call still names what the merge left out. */
    merge: jsonb().$type<MergeReport>(),
    /** Of the sign-in code together with the address that it was sent to. */
    codeHash: text(),
    codeExpiresAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    index('sessions_user').on(table.userId),
    index('sessions_access').on(table.accessHash),
    index('sessions_refresh').on(table.refreshHash),
    index('sessions_previous_refresh').on(table.previousRefreshHash),
    index('sessions_next_access').on(table.nextAccessHash),
    index('sessions_next_refresh').on(table.nextRefreshHash),
  ],
);

/** The columns, and their order, are those that rate-limiter-flexible asks for. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
