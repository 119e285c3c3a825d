import { beforeAll, expect, test } from 'vitest';
import { catalogs, importCatalog } from './support/catalog';
import { setUpCluster, waitForPushes } from './support/cluster';
import { describeInvariants } from './support/invariants';

const cluster = setUpCluster();
let survivor;

// Kills an instance after Expo has accepted its pushes and before it can record that.
beforeAll(async () => {
  const { expo, instances, load } = cluster;
  expo.faults = ['hang'];
  await importCatalog(cluster, catalogs.withCoffee);
  await waitForPushes(cluster, 'coffee');
  const { authorization } = expo.requests[0].headers;
  const sender = instances.find(({ name }) => authorization === `Bearer ${name}`);
  survivor = instances.find((instance) => instance !== sender);

  await sender.kill();
  await load.waitForProgress([survivor]);
  await sender.restart();
});

test('the other instance answers every request', () => {
  const responses = [...cluster.load.writes, ...cluster.load.reads];
  const failures = responses.filter(({ status }) => status !== 200);

  expect(failures).not.toEqual([]);
  expect(failures.filter(({ instance }) => instance === survivor)).toEqual([]);
});

describeInvariants(cluster);
