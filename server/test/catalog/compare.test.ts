import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { compareBasket } from '@grocery/core/trip/compare';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { anOffer, indexOf } from '../../../core/test/support/offers';
import { createTestServer } from '../support/server';
import { addStore } from '../support/shelves';

const dated = (name, price, fields?) => anOffer(name, price, { source: 'flyer', ...fields });
const shelves = [
  [
    dated('Butter 250 g', 199),
    dated('Butter 200 g', 179),
    dated('Crème Fraîche “Extra” 🐄', 149),
    dated('Eggs', null),
  ],
  [dated('Butter Beans 400 g', 59), dated('Ground Coffee 500 g', 199, { cardPrice: 149 })],
  [],
];

let server, stores, storeIds;
beforeAll(async () => {
  server = await createTestServer();
  stores = [];
  for (const offers of shelves) stores.push(await addStore(server.db, offers));
  storeIds = stores.map(({ id }) => id);
});
afterAll(() => server.close());

const totals = ({ body }) =>
  storeIds.map((id) => body.stores.find(({ storeId }) => storeId === id).total);

test("the reply is the phone's own comparison, the first time, again, and compressed", async () => {
  const shopper = await server.signIn();
  const items = ['Butter ', 'crème fraîche', 'eggs', 'coffee', 'milk (1l', '100%', '"\\', '🥑'].map(
    (term) => ({ term, quantity: 2 }),
  );
  const indexes = stores.map((store, at) => indexOf(shelves[at], store));
  const onPhone = compareBasket(indexes, {
    items,
    cardStoreIds: [],
    locale: 'en',
    now: server.clock(),
  });
  const compare = (headers?) => shopper.post('/compare-basket', { storeIds, items }, headers);

  expect(onPhone.stores[0].matches[0]).toMatchObject({ term: 'Butter ', cost: 398 });
  expect((await compare()).body).toEqual(onPhone);
  expect((await compare()).body).toEqual(onPhone);
  expect(JSON.parse(gunzipSync((await compare({ 'accept-encoding': 'gzip' })).raw))).toEqual(
    onPhone,
  );
});

test('without items, cards or a locale, her stored ones are used', async () => {
  const shopper = await server.signIn();
  await shopper.put(`/basket-items/${randomUUID()}`, { term: 'Kaffee', quantity: 2, position: 0 });
  await shopper.patch('/profile', { locale: 'de', cardStoreIds: [storeIds[1]] });

  expect(totals(await shopper.post('/compare-basket', { storeIds }))).toEqual([0, 298, 0]);
  expect(totals(await shopper.post('/compare-basket', { storeIds, cardStoreIds: [] }))).toEqual([
    0, 398, 0,
  ]);
  expect(totals(await shopper.post('/compare-basket', { storeIds, items: [] }))).toEqual([0, 0, 0]);
  const stranger = await server.signIn();
  expect(totals(await stranger.post('/compare-basket', { storeIds }))).toEqual([0, 0, 0]);
});

test('she can swap an item to another of its candidates', async () => {
  const shopper = await server.signIn();
  const item = { term: 'butter', quantity: 2 };

  const { candidates } = (await shopper.post('/candidates', { ...item, storeId: storeIds[0] }))
    .body;
  const items = [{ ...item, swaps: { [storeIds[0]]: candidates[1].offer.id } }];

  expect(candidates.map(({ cost }) => cost)).toEqual([398, 358]);
  expect(totals(await shopper.post('/compare-basket', { storeIds, items }))).toEqual([358, 0, 0]);
});

test('an unknown store gets no card', async () => {
  const shopper = await server.signIn();

  const { body } = await shopper.post('/compare-basket', { storeIds: [randomUUID()] });

  expect(body).toMatchObject({ stores: [], verdict: { type: 'no-matches' } });
});
