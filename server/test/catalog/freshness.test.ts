import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { anOffer } from '../../../core/test/support/offers';
import { openCatalog } from '../../src/catalog/catalog';
import { sources, stores } from '../../src/catalog/tables';
import { createTestServer } from '../support/server';
import { addStore, stock } from '../support/shelves';

let server, db, shopper;
beforeAll(async () => {
  server = await createTestServer({ now: '2027-03-10T12:00:00Z' });
  db = server.db;
  shopper = await server.signIn();
});
afterAll(() => server.close());

const items = ['butter', 'milk'].map((term) => ({ term, quantity: 1 }));
const pricedAt = (price) =>
  ['Butter', 'Milk'].map((name) => anOffer(name, price, { validTo: null }));
const renew = (id, currentUntil) =>
  db.update(sources).set({ currentUntil }).where(eq(sources.id, id));

async function costsAt(storeIds, caller = shopper) {
  const { body } = await caller.post('/compare-basket', { storeIds, items });
  return body.stores.flatMap(({ matches }) => matches.map(({ cost }) => cost));
}

test('the very next request sees new prices, a lapse, a renewal and a closed store', async () => {
  const { id } = await addStore(db, pricedAt(100));
  expect(await costsAt([id])).toEqual([100, 100]);

  await stock(db, id, pricedAt(90));
  expect(await costsAt([id])).toEqual([90, 90]);
  await renew(id, '2027-03-09');
  expect(await costsAt([id])).toEqual([]);
  await renew(id, '2027-03-24');
  expect(await costsAt([id])).toEqual([90, 90]);
  await db.update(stores).set({ active: false }).where(eq(stores.id, id));
  expect(await costsAt([id])).toEqual([]);
});

test.each(['1', '1000'])(
  'with room for %s offers, no comparison shows half an import into three stores',
  async (room) => {
    const instance = await createTestServer({
      database: server.database,
      env: { CACHED_OFFERS: room },
    });
    onTestFinished(instance.close);
    const caller = await instance.signIn();
    const storeIds = [];
    while (storeIds.length < 3) storeIds.push((await addStore(db, pricedAt(100))).id);

    async function keepImporting() {
      for (let price = 101; price <= 125; price++) {
        await db.transaction(async (tx) => {
          for (const id of storeIds) await stock(tx, id, pricedAt(price));
        });
      }
    }
    async function keepComparing() {
      for (let costs = []; costs[0] !== 125;) {
        costs = await costsAt(storeIds, caller);
        expect(costs).toEqual(Array(6).fill(costs[0]));
      }
    }

    await Promise.all([keepImporting(), keepComparing(), keepComparing(), keepComparing()]);
  },
);

test('a store is read once for all who ask together, and let go when others need the room', async () => {
  const catalog = openCatalog(db, 3);
  const [one, other] = [await addStore(db, pricedAt(1)), await addStore(db, pricedAt(2))];

  const together = (await Promise.all([1, 2, 3].map(() => catalog.indexes([one.id])))).flat();
  const later = await catalog.indexes([one.id]);
  await catalog.indexes([other.id]);

  expect(new Set([...together, ...later]).size).toBe(1);
  expect((await catalog.indexes([one.id]))[0]).not.toBe(later[0]);
});

async function preloadAll(catalog) {
  let loadCount = 0;
  while (await catalog.preloadNextStore()) loadCount++;
  return loadCount;
}

test('after an import, preloading loads only the store that changed', async () => {
  const catalog = openCatalog(db, 1000);
  const { id } = await addStore(db, pricedAt(100));
  await preloadAll(catalog);

  await stock(db, id, pricedAt(90));

  expect(await preloadAll(catalog)).toBe(1);
});

test('preloading stops at the first eviction', async () => {
  for (const price of [1, 2, 3]) await addStore(db, pricedAt(price));

  expect(await preloadAll(openCatalog(db, 3))).toBe(2);
});

test("a store's copy is the same in every encoding, and a 304 until the store changes", async () => {
  const { id } = await addStore(db, pricedAt(100));
  const fetchCopy = (headers?) => shopper.get(`/stores/${id}/copy`, headers);
  const { body, headers } = await fetchCopy();
  const ifChanged = { 'if-none-match': headers.etag, 'accept-encoding': 'gzip' };

  expect(body).toMatchObject({ revision: 1, renewals: { [id]: '2027-03-23' }, copy: { size: 2 } });
  for (const [accepted, decompress] of [
    ['gzip, deflate, br', brotliDecompressSync],
    ['gzip', gunzipSync],
  ]) {
    expect(JSON.parse(decompress((await fetchCopy({ 'accept-encoding': accepted })).raw))).toEqual(
      body,
    );
  }
  expect(await fetchCopy(ifChanged)).toMatchObject({ status: 304, body: '' });

  await renew(id, '2027-03-24');
  expect(JSON.parse(gunzipSync((await fetchCopy(ifChanged)).raw)).renewals[id]).toBe('2027-03-24');
  await stock(db, id, []);
  expect(JSON.parse(gunzipSync((await fetchCopy(ifChanged)).raw))).toMatchObject({
    revision: 2,
    copy: { size: 0 },
  });
});
