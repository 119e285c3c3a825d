import { beforeAll, expect, test } from 'vitest';
import { catalogs, importCatalog } from './support/catalog';
import { setUpCluster, waitForPushes } from './support/cluster';
import { sendRequest } from './support/http';
import { describeInvariants } from './support/invariants';

const cluster = setUpCluster();
let codeResponsesDuringStall;

const getEmail = (shopper) => `${shopper.userId}@example.com`;
const requestCode = (instance, shopper) =>
  sendRequest(instance, shopper, 'POST', '/auth/email/code', { email: getEmail(shopper) });

// Expo accepts a batch and never responds. SMTP stalls on more mails than the pool has connections.
beforeAll(async () => {
  const { expo, instances, shoppers } = cluster;
  expo.faults = ['hang'];
  await importCatalog(cluster, catalogs.withCoffee);
  await waitForPushes(cluster, 'coffee');

  cluster.isSmtpStalled = true;
  codeResponsesDuringStall = await Promise.all(
    shoppers.map((shopper) => requestCode(instances[0], shopper)),
  );
  cluster.isSmtpStalled = false;
});

test('a code request times out with mail-failed while SMTP stalls', () => {
  const expected = cluster.shoppers.map(() => ({ status: 503, body: { code: 'mail-failed' } }));

  expect(codeResponsesDuringStall).toMatchObject(expected);
});

test('edits and catalogue reads succeed while SMTP and Expo stall', () => {
  const responses = [...cluster.load.writes, ...cluster.load.reads];

  expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
});

test('after the stall, a code from one instance signs in on the other', async () => {
  const [firstInstance, secondInstance] = cluster.instances;
  const { body: shopper } = await sendRequest(firstInstance, null, 'POST', '/auth/anonymous', {});
  await requestCode(firstInstance, shopper);
  const body = { email: getEmail(shopper), code: cluster.smtp.mails[0].code };

  const response = await sendRequest(secondInstance, shopper, 'POST', '/auth/email/verify', body);

  expect(response).toMatchObject({ status: 200, body: { email: body.email } });
});

describeInvariants(cluster);
