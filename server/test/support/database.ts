import { inject } from 'vitest';
import { createScratchDatabase } from '../../dev/scratch-database';
import { connect } from '../../src/database/connect';

/** An empty, migrated database. */
export async function createTestDatabase() {
  const template = inject('template');
  const { url, drop } = await createScratchDatabase(template.url, template.name);
  const db = connect(url);
  async function close() {
    await db.$client.end();
    await drop();
  }
  return { db, url, close };
}
