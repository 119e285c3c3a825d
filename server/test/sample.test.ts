import { expect, onTestFinished, test } from 'vitest';
import { findProduct, importExtraDeal } from '../dev/sample/extra-deal';
import { loadSample } from '../dev/sample/load';
import { offers, stores } from '../src/catalog/tables';
import { publishOffers } from './support/offers';
import { createTestServer } from './support/server';

async function start() {
  const server = await createTestServer();
  onTestFinished(server.close);
  return server;
}

test('the sample gives five stores with current offers, flyers and history, once', async () => {
  const { db, clock, signIn } = await start();
  await loadSample(db, clock());
  const published = await db.select().from(offers).orderBy(offers.id);
  const her = await signIn();
  const storeIds = (await her.get('/stores')).body.stores.map(({ id }) => id);
  const items = ['coffee', 'milk', 'butter', 'saffron'].map((term) => ({ term, quantity: 1 }));

  const cards = (await her.post('/compare-basket', { storeIds, items })).body.stores;
  expect(cards.map(({ unmatched }) => unmatched)).toEqual(Array(5).fill(['saffron']));
  for (const { offer } of cards.flatMap(({ matches }) => matches))
    expect(offer.name).not.toMatch(/chocolate|butter beans|peanut|filters/i);
  const current = (await her.get('/offers?limit=1000')).body.offers;
  expect(current.length).toBeGreaterThan(950);
  expect(current[0].priorLow).toBeGreaterThan(current[0].price);
  const { flyers } = (await her.get('/flyers')).body;
  expect(new Set(flyers.map(({ storeId }) => storeId)).size).toBe(5);

  await loadSample(db, clock());
  expect(await db.select().from(offers).orderBy(offers.id)).toEqual(published);

  await importExtraDeal(db, findProduct('coffee'), clock());
  const coffees = (await her.get('/offers?term=ground coffee')).body.offers;
  expect(coffees.filter(({ price, regularPrice }) => price < regularPrice * 0.55)).toHaveLength(5);
}, 240_000);

test("the sample stays out of a database with an operator's own store", async () => {
  const { db, clock } = await start();
  await publishOffers(db, [{ name: 'Whole Milk 1 l', price: '1.09' }]);

  expect(await loadSample(db, clock())).toBe('own-stores');

  expect(await db.select({ name: stores.name }).from(stores)).toEqual([{ name: 'Corner Shop' }]);
});
