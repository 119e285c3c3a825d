import { findPostgres } from '../../dev/postgres';
import { createScratchDatabase } from '../../dev/scratch-database';
import { connect } from '../../src/database/connect';
import { migrate } from '../../src/database/migrate';

/** Migrates one database for a whole run; each test works on a clone of it. */
export async function createTemplate() {
  const template = await createScratchDatabase(await findPostgres());
  const db = connect(template.url);
  await migrate(db);
  await db.$client.end();
  return template;
}

export default async function setup(project) {
  const { name, url, drop } = await createTemplate();
  project.provide('template', { name, url });
  return drop;
}
