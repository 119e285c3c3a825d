import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { connect, type Database } from '../database/connect';
import { migrate } from '../database/migrate';
import { describeFault } from './faults';

/** npm runs a script in the repository's root, and says where it was called from. */
export function fromCallersFolder(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

/** Runs a command on the migrated database. */
export async function withDatabase<T>(work: (db: Database) => Promise<T>): Promise<T> {
  if (existsSync('.env')) process.loadEnvFile();
  const url = process.env.DATABASE_URL;
  if (!url) {
    throw new Error(
      'Set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/grocery_deals, in the environment or in .env.',
    );
  }
  const db = connect(url);
  try {
    await migrate(db).catch((error: unknown) => {
      throw new Error(`Cannot use PostgreSQL at DATABASE_URL: ${describeFault(error)}.`);
    });
    return await work(db);
  } finally {
    await db.$client.end();
  }
}
