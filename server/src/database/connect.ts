import { Socket } from 'node:net';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

// By default pg turns a day into midnight in this machine's time zone.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);

const naming = { casing: 'snake_case' } as const;

// The query that meets a broken connection reports it; unheard, the event would end the process.
const ignore = (): void => undefined;

/**
 * Creates a connection pool. After `timeoutMs` without traffic the client destroys a connection, and
 * PostgreSQL aborts its idle transaction or lock wait. The default of 0 disables these timeouts.
 */
export function connect(url: string, { timeoutMs = 0 } = {}): Database {
  const sessionSettings = [
    // JIT compilation of a search takes far longer than its execution.
    'set jit = off',
    `set idle_in_transaction_session_timeout = ${timeoutMs}`,
    // A backend that waits for a lock does not notice a disconnect, and keeps its connection slot.
    `set lock_timeout = ${timeoutMs}`,
  ].join('; ');
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    types,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it; its types do not say so.
    onConnect: (client) => client.query(sessionSettings),
    stream() {
      const socket = new Socket();
      return socket.setTimeout(timeoutMs, () => socket.destroy());
    },
  });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return Object.assign(drizzle(pool, naming), { transaction: transactionsOn(pool) });
}

/** Drizzle's own never returns a connection on which `begin` failed, so cuts would drain the pool. */
function transactionsOn(pool: pg.Pool): Database['transaction'] {
  const sessions = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (work, config) => {
    const client = await pool.connect();
    try {
      const session = sessions.get(client) ?? drizzle(client, naming);
      sessions.set(client, session);
      return await session.transaction(work, config);
    } finally {
      client.release();
    }
  };
}
