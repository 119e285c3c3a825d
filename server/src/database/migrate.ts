import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { migrationsFolder } from '../folders';
import type { Database } from './connect';

/** Brings the tables up to date. Instances that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrate'))");
    await applyMigrations(drizzle(client), { migrationsFolder });
    await migrateJobQueue({ pgPool: db.$client });
  } finally {
    // Closing the connection frees the lock, whatever state a failure left it in.
    client.release(true);
  }
}
