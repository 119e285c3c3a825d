import { once } from 'node:events';
import { beforeAll, expect, test } from 'vitest';
import {
  articleCount,
  catalogs,
  importCatalog,
  spawnImport,
  summarizeArticles,
} from './support/catalog';
import { setUpCluster, waitForPushes } from './support/cluster';
import { describeInvariants } from './support/invariants';
import { lockTable } from './support/table-lock';

const cluster = setUpCluster();
let offersAfterCrash, pushCountAfterCrash;

// Kills an import after it has written its offers and before it commits, then runs it again.
beforeAll(async () => {
  const { database, expo, instances, load } = cluster;
  const lock = await lockTable(cluster, 'stores');
  const importProcess = await spawnImport(cluster, catalogs.withCoffee);
  await lock.waitForBlockedWriter('offers');
  await load.waitForProgress(instances);

  importProcess.kill('SIGKILL');
  await once(importProcess, 'exit');
  lock.release();
  await load.waitForProgress(instances);
  offersAfterCrash = (await database.db.$client.query('select name, price from offers')).rows;
  pushCountAfterCrash = expo.taken.length;

  await importCatalog(cluster, catalogs.withCoffee);
  await waitForPushes(cluster, 'coffee');
});

test('the killed import changes no offer', () => {
  expect(offersAfterCrash).toHaveLength(articleCount);
  expect(summarizeArticles(offersAfterCrash).prices).toEqual([catalogs.initial.price]);
});

test('the killed import causes no push', () => {
  expect(pushCountAfterCrash).toBe(0);
});

describeInvariants(cluster);
