import { randomBytes } from 'node:crypto';
import { administer, withDatabase } from './postgres';

export interface ScratchDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** A database of its own for a test or a benchmark, on the server that `serverUrl` names. */
export async function createScratchDatabase(
  serverUrl: string,
  template = 'template0',
): Promise<ScratchDatabase> {
  const name = `grocery_scratch_${randomBytes(6).toString('hex')}`;
  await administer(serverUrl, (client) =>
    client.query(`create database ${name} template ${template} encoding 'UTF8'`),
  );
  return {
    name,
    url: withDatabase(serverUrl, name),
    drop: async () => {
      await administer(serverUrl, (client) => client.query(`drop database ${name} with (force)`));
    },
  };
}
