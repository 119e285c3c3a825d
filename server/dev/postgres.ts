import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const envFile = new URL('../../.env', import.meta.url);

/** How PostgreSQL is usually reached after an install by Docker, Homebrew or a Linux package. */
function usualAddresses(): string[] {
  const user = encodeURIComponent(userInfo().username);
  return [
    'postgres://postgres:postgres@localhost:5432/grocery_deals',
    `postgres://${user}@localhost:5432/grocery_deals`,
    `postgres://${user}@localhost:5432/grocery_deals?host=/var/run/postgresql`,
  ];
}

export function withDatabase(url: string, name: string): string {
  const changed = new URL(url);
  changed.pathname = `/${name}`;
  return changed.href;
}

/** Runs `work` on the server's maintenance database, where databases are made and dropped. */
export async function administer<T>(
  url: string,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = new pg.Client({
    connectionString: withDatabase(url, 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** The database address for development, tests and benchmarks. Exits if no server answers. */
export async function findPostgres(): Promise<string> {
  if (existsSync(envFile)) process.loadEnvFile(envFile);
  const given = process.env.DATABASE_URL;
  let reason: string | undefined;
  for (const url of given ? [given] : usualAddresses()) {
    try {
      await administer(url, (client) => client.query('select 1'));
      return url;
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      reason ??= message || code;
    }
  }
  console.error(
    `Cannot use PostgreSQL ${given ? 'at DATABASE_URL' : 'on localhost'} (${reason}). ` +
      'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/grocery_deals',
  );
  process.exit(1);
}
