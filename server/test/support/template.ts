import { findPostgres } from '../../dev/postgres';
import { createScratchDatabase } from '../../dev/scratch-database';
import { connect } from '../../src/database/connect';
import { migrate } from '../../src/database/migrate';

/** Migrates one database for the whole run; each test works on a clone of it. */
export default async function setup(project) {
  const template = await createScratchDatabase(await findPostgres());
  const db = connect(template.url);
  await migrate(db);
  await db.$client.end();
  project.provide('template', { name: template.name, url: template.url });
  return template.drop;
}
