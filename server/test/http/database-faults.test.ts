import { afterEach, beforeEach, expect, test } from 'vitest';
import { anOffer } from '../../../core/test/support/offers';
import { connect } from '../../src/database/connect';
import { createTestDatabase } from '../support/database';
import { startDatabaseProxy } from '../support/database-proxy';
import { createTestServer } from '../support/server';
import { addStore, stock } from '../support/shelves';

let direct, proxy, server, shopper, store;
beforeEach(async () => {
  direct = await createTestDatabase();
  proxy = await startDatabaseProxy(direct.url);
  const database = { url: proxy.url, db: connect(proxy.url, { timeoutMs: 3000 }) };
  server = await createTestServer({ database, env: { LOG_LEVEL: 'silent' } });
  shopper = await server.signIn();
  store = await addStore(direct.db, [anOffer('Butter', 199)]);
});
afterEach(async () => {
  await server.close();
  proxy.close();
  await server.db.$client.end();
  await direct.close();
});

const butterPrice = async () => (await shopper.get('/offers')).body.offers?.[0].price;
const health = async () => (await server.get('/health')).status;

test('while the database is away nobody is signed out, and afterwards an import from then is served', async () => {
  expect([await health(), await butterPrice()]).toEqual([200, 199]);

  proxy.cutOn = /./;
  proxy.cut();
  await stock(direct.db, store.id, [anOffer('Butter', 149)]);

  expect(await health()).toBe(503);
  expect(await shopper.get('/offers')).toMatchObject({
    status: 500,
    body: { code: 'server-error' },
  });
  expect((await server.post('/auth/refresh', { refreshToken: shopper.refreshToken })).status).toBe(
    500,
  );
  proxy.cutOn = null;
  expect([await health(), await butterPrice()]).toEqual([200, 149]);
});

test('connections that are cut as a transaction begins do not drain the pool', async () => {
  proxy.cutOn = /begin/;
  for (let tries = 0; tries < 15; tries++) expect((await shopper.get('/offers')).status).toBe(500);

  proxy.cutOn = null;

  expect(await butterPrice()).toBe(199);
});

test('connections that go silent are given up and replaced', async () => {
  await health();
  proxy.stall();

  expect(await health()).toBe(503);
  await expect.poll(butterPrice, { timeout: 30_000 }).toBe(199);
});
