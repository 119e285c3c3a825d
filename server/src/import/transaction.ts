import { sql, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Database } from '../database/connect';

/** A transaction that shows its connection, which COPY needs and Drizzle's own hides. */
export type Session = NodePgDatabase & { $client: pg.PoolClient };

export async function inTransaction<T>(
  db: Database,
  work: (tx: Session) => Promise<T>,
  end: 'commit' | 'rollback' = 'commit',
): Promise<T> {
  const client = await db.$client.connect();
  try {
    await client.query('begin');
    const result = await work(drizzle(client, { casing: 'snake_case' }));
    await client.query(end);
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, even in the middle of a COPY.
    client.release(true);
    throw error;
  }
}

/** For `column = ${anyOf(ids)}`. */
export function anyOf(ids: readonly string[]): SQL {
  return sql`any(${sql.param(ids)}::uuid[])`;
}
