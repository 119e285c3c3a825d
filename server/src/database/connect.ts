import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

// By default pg turns a day into midnight in this machine's time zone.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);

// The query that meets a broken connection reports it; unheard, the event would end the process.
const ignore = (): void => undefined;

export function connect(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    types,
  });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return drizzle(pool, { casing: 'snake_case' });
}
