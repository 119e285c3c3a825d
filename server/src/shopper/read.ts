import { emptyLog, type EditLog } from '@grocery/core/shopper/batch';
import {
  noRecords,
  recordsSchema,
  type Collection,
  type RecordOf,
  type Records,
} from '@grocery/core/shopper/records';
import { inOrder } from '@grocery/core/shopper/rules';
import { and, eq, getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Database, Transaction } from '../database/connect';
import { sharedRead } from '../database/shared-read';
import { driftedEntries, movedEnds, withEnds } from './shelf-prices';
import { devices, profiles, recordTables } from './tables';

export interface Shopper {
  userId: string;
  email: string | null;
  createdAt: string;
  revision: number;
  stored: Records;
  /** The stored records, with the last days of shelf prices as they are now. */
  records: Records;
  /** Of the device that was asked for. */
  log: EditLog;
}

/** The columns that hold a record's own fields, by field. */
export function recordColumns(name: Collection): [string, PgColumn][] {
  const fields = recordsSchema.shape[name].element.shape;
  return Object.entries<PgColumn>(getTableColumns(recordTables[name])).filter(
    ([field]) => field in fields,
  );
}

/** A whole collection as one column of a query on `users`. As text, it is put together only once. */
function collection<Name extends Collection>(name: Name) {
  const columns = recordColumns(name).map(([field, column]) => {
    const value = column.getSQLType().startsWith('timestamp')
      ? `to_char(${toSnakeCase(field)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : toSnakeCase(field);
    return `${value} as "${field}"`;
  });
  const table = getTableName(recordTables[name]);
  const rows = sql.raw(`select ${columns.join()} from ${table} where user_id = users.id`);
  return sql<RecordOf[Name][]>`(select coalesce(json_agg(one), '[]') from (${rows}) one)`;
}

const { storeIds, cardStoreIds, locale, pushToken, revision } = profiles;
const profile = { storeIds, cardStoreIds, locale, pushToken };
const basket = collection('basket');
const list = collection('list');
const watched = collection('watched');
const state = { userId: users.id, email: users.email, revision, drifted: driftedEntries };

/** One statement, so that all of it is from one moment. */
export async function readShopper(
  db: Database | Transaction,
  userId: string,
  now: Date,
  deviceId: string | null = null,
): Promise<Shopper | undefined> {
  const [row] = await db
    .select({
      ...state,
      createdAt: users.createdAt,
      profile,
      basket,
      list,
      watched,
      log: devices.log,
    })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .leftJoin(
      devices,
      and(eq(devices.userId, users.id), eq(devices.id, sql.placeholder('deviceId'))),
    )
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('shopper')
    .execute({ userId, deviceId });
  if (!row) return undefined;
  const stored = {
    profile: row.profile ?? noRecords.profile,
    basket: inOrder('basket', row.basket),
    list: inOrder('list', row.list),
    watched: inOrder('watched', row.watched),
  };
  return {
    userId,
    email: row.email,
    createdAt: row.createdAt.toISOString(),
    revision: row.revision ?? 0,
    stored,
    records: withEnds(stored, movedEnds(row.drifted, now)),
    log: row.log ?? emptyLog,
  };
}

export async function readBasket(db: Database, userId: string) {
  const [row] = await db
    .select({ profile, basket })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('basket')
    .execute({ userId });
  return {
    items: inOrder('basket', row?.basket ?? []),
    profile: row?.profile ?? noRecords.profile,
  };
}

/** Just enough to tell that a device is up to date, without reading any record. */
export function shopperStatesIn(db: Database) {
  const query = db
    .select(state)
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(sql`${users.id} = any(${sql.placeholder('ids')})`)
    .prepare('shopper_states');
  return sharedRead(async (ids) => {
    const rows = await query.execute({ ids });
    return new Map(rows.map((row) => [row.userId, row]));
  });
}
