import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, expect, test } from 'vitest';
import { catalogs, importCatalog } from './support/catalog';
import { setUpCluster } from './support/cluster';
import { sendRequest } from './support/http';
import { describeInvariants } from './support/invariants';
import { lockTable } from './support/table-lock';

const outageMs = 5000;
const cluster = setUpCluster();
let healthDuringOutage;

// Cuts every database connection while the watch job is in a transaction, and refuses new ones.
beforeAll(async () => {
  const { instances, proxy } = cluster;
  const lock = await lockTable(cluster, 'notifications');
  await importCatalog(cluster, catalogs.withCoffee);
  await lock.waitForBlockedWriter('profiles');

  proxy.cutOn = /./;
  proxy.cut();
  lock.release();
  await sleep(outageMs);
  healthDuringOutage = await Promise.all(
    instances.map((instance) => sendRequest(instance, null, 'GET', '/health')),
  );
  proxy.cutOn = null;
});

test('both instances keep running and report 503 during the outage', () => {
  expect(healthDuringOutage.map(({ status }) => status)).toEqual([503, 503]);
});

describeInvariants(cluster);
