import { connect } from '../src/database/connect';
import { migrate } from '../src/database/migrate';
import { administer, findPostgres } from './postgres';

/** Creates the development database if it is missing, migrates it, and gives its address. */
export async function prepareDevDatabase(): Promise<string> {
  const url = await findPostgres();
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  await administer(url, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount !== 0 || name === '') return;
    await client.query(
      `create database ${client.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }).catch((error: unknown) => {
    console.error(
      `Cannot create the database ${name} (${(error as Error).message}). Create it, or set another DATABASE_URL.`,
    );
    process.exit(1);
  });
  const db = connect(url);
  await migrate(db);
  await db.$client.end();
  return url;
}
