import { expect, inject, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../dev/scratch-database';
import { stores } from '../src/catalog/tables';
import { connect } from '../src/database/connect';
import { migrate } from '../src/database/migrate';

test('instances that start together on an empty database all come up', async () => {
  const scratch = await createScratchDatabase(inject('template').url);
  const instances = [1, 2, 3].map(() => connect(scratch.url));
  onTestFinished(async () => {
    await Promise.all(instances.map((db) => db.$client.end()));
    await scratch.drop();
  });

  await Promise.all(instances.map((db) => migrate(db)));

  for (const db of instances) expect(await db.select().from(stores)).toEqual([]);
});
