import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { anOffer } from '../../../core/test/support/offers';
import { sources } from '../../src/catalog/tables';
import { createTestServer } from '../support/server';
import { addStore, stock } from '../support/shelves';

let server, her, store, butter, milk;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2027-03-10T12:00:00Z');
  her = await server.signIn();
  butter = anOffer('Butter 250 g', 199, { brand: 'Meadow', validTo: '2027-03-14' });
  milk = anOffer('Whole Milk 1 l', 109, { validTo: null });
  store = await addStore(server.db, [butter, milk], { currentUntil: '2027-03-23' });
});

const put = (body, id = randomUUID()) => her.put(`/list-entries/${id}`, body);
const entries = async () => (await her.get('/list-entries')).body.items;

test('an offer id alone takes the snapshot, which then outlives the offer', async () => {
  const id = randomUUID();
  await put({ offerId: butter.id }, id);
  await stock(server.db, store.id, []);
  expect((await put({ offerId: butter.id, bought: true }, id)).status).toBe(204);
  expect(await entries()).toMatchObject([
    {
      offerId: butter.id,
      storeId: store.id,
      snapshotName: 'Butter 250 g',
      snapshotPrice: 199,
      validTo: '2027-03-14',
      quantity: 1,
      bought: true,
      addedAt: '2027-03-10T12:00:00.000Z',
      details: { brand: 'Meadow', size: { value: 0.25, measure: 'kg' }, source: 'flyer' },
      store: { name: store.name, currency: 'GBP', timeZone: 'Europe/London' },
    },
  ]);
});

test('the fields that a client sends win, and need no live offer', async () => {
  const fields = {
    snapshotName: 'Old Butter',
    snapshotPrice: 149,
    storeId: store.id,
    validTo: '2027-03-09',
    bought: false,
  };
  await put({ offerId: butter.id, ...fields });
  await put({ offerId: randomUUID(), ...fields });
  const expected = { ...fields, store: { name: store.name } };
  expect(await entries()).toMatchObject([expected, expected]);
});

test('an offer is saved once', async () => {
  await put({ offerId: butter.id });
  expect(await put({ offerId: butter.id })).toMatchObject({
    status: 409,
    body: { code: 'duplicate' },
  });
  expect(await entries()).toHaveLength(1);
});

test('an entry needs an offer that exists, or a name', async () => {
  expect(await put({ offerId: randomUUID() })).toMatchObject({
    status: 404,
    body: { code: 'not-found' },
  });
  expect(await put({ bought: true })).toMatchObject({
    status: 400,
    body: { code: 'invalid-request' },
  });
  expect(await entries()).toEqual([]);
});

describe('an entry for a shelf price', () => {
  const pull = async (revision) =>
    (await her.post('/sync', { deviceId: randomUUID(), revision, edits: [] })).body;
  beforeEach(async () => void (await put({ offerId: milk.id })));

  test('is renewed with its source, and phones hear of it', async () => {
    const { revision } = await pull(null);
    await server.db
      .update(sources)
      .set({ currentUntil: '2027-04-06' })
      .where(eq(sources.id, store.id));
    expect(await entries()).toMatchObject([{ validTo: '2027-04-06' }]);
    const renewed = await pull(revision);
    expect(renewed.delta.list).toMatchObject([{ validTo: '2027-04-06' }]);
    expect(await pull(renewed.revision)).not.toHaveProperty('delta');
  });

  test.each([
    ['withdrawn', () => []],
    ['changed', () => [{ ...milk, price: 119 }]],
  ])('ends when the price is %s', async (_, offers) => {
    await stock(server.db, store.id, offers());
    const { revision, records } = await pull(null);
    expect(records.list).toMatchObject([{ snapshotPrice: 109, validTo: '2027-03-09' }]);
    server.clock.set('2027-03-12T12:00:00Z');
    expect((await pull(revision)).revision).toBe(revision);
  });
});
