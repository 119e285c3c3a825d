import { beforeAll, expect, test } from 'vitest';
import { catalogs, importCatalog } from './support/catalog';
import { getPushRecipients, setUpCluster, waitForPushes } from './support/cluster';
import { describeInvariants } from './support/invariants';
import { lockTable } from './support/table-lock';

const cluster = setUpCluster();

// Leaves every database connection half-open while the watch job holds the shoppers' row locks.
beforeAll(async () => {
  const lock = await lockTable(cluster, 'notifications');
  await importCatalog(cluster, catalogs.withCoffee);
  await lock.waitForBlockedWriter('profiles');

  cluster.proxy.stall();
  lock.release();
});

test('the interrupted watch job is completed without a restart or another import', async () => {
  await waitForPushes(cluster, 'coffee');

  expect(getPushRecipients(cluster, 'coffee')).toHaveLength(cluster.shoppers.length);
});

describeInvariants(cluster);
