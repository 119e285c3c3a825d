import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { devices, watchedItems } from '../../src/shopper/tables';
import { markChanged } from '../../src/shopper/write';
import { createTestServer } from '../support/server';

let server, her;
beforeAll(async () => void (server = await createTestServer()));
beforeEach(async () => void (her = await server.signIn()));
afterAll(() => server.close());

const id = randomUUID();
const add = (term, itemId = randomUUID()) => ({
  type: 'add',
  in: 'basket',
  record: { id: itemId, term, quantity: 1, position: 0, swaps: {} },
});
const change = (itemId, changes) => ({ type: 'change', in: 'basket', id: itemId, changes });
const basket = async () => (await her.get('/basket-items')).body.items;

/** Sends edits, given by their numbers. */
function device() {
  const deviceId = randomUUID();
  return async (byNumber, revision = null) => {
    const edits = Object.entries(byNumber).map(([number, edit]) => ({ number: +number, edit }));
    return (await her.post('/sync', { deviceId, revision, edits })).body;
  };
}

test('a reply holds nothing, only what changed, or everything, as the device needs', async () => {
  const send = device();
  const first = await send({ 1: add('milk', id), 2: add('eggs') });
  expect(first.records.basket).toHaveLength(2);
  expect(Object.keys(await send({}, first.revision))).toEqual(['account', 'revision', 'refusals']);

  const second = await send({ 3: change(id, { quantity: 2 }) }, first.revision);
  expect(second.delta).toMatchObject({ profile: null, basket: [{ term: 'milk', quantity: 2 }] });
  expect((await send({}, first.revision)).records.basket).toHaveLength(2);
});

test('an edit that is sent again does not undo a later one from another phone', async () => {
  const [one, other] = [device(), device()];
  const edits = { 1: add('milk', id), 2: change(id, { quantity: 2 }) };
  await one(edits);
  await other({ 1: change(id, { quantity: 5 }) });
  await one(edits);
  expect(await basket()).toMatchObject([{ quantity: 5 }]);
});

test('neither a repeated add nor a late change brings back a removed record', async () => {
  const send = device();
  await send({ 1: add('milk', id) });
  await her.delete(`/basket-items/${id}`);
  const { refusals } = await send({ 1: add('milk', id), 2: change(id, { quantity: 2 }) });
  expect(refusals).toEqual([{ number: 2, code: 'gone' }]);
  expect(await basket()).toEqual([]);
});

test('an edit that later ones have overtaken still counts', async () => {
  const send = device();
  await send({ 1: add('milk'), 3: add('eggs') });
  await send({ 2: add('bread') });
  expect(await basket()).toHaveLength(3);
});

test('edits to a refused twin land on the record that was kept, and the refusal is told again', async () => {
  const [one, other] = [device(), device()];
  const twinId = randomUUID();
  await one({ 1: add('milk', id) });
  await other({ 1: add('Milk', twinId) });
  const { refusals } = await other({ 1: add('Milk', twinId), 2: change(twinId, { quantity: 4 }) });
  expect(refusals).toEqual([{ number: 1, code: 'duplicate' }]);
  expect(await basket()).toMatchObject([{ id, term: 'milk', quantity: 4 }]);
});

test('a malformed edit is refused by itself', async () => {
  const { refusals } = await device()({ 1: add(''), 2: { type: 'shred' }, 3: add('milk') });
  expect(refusals.map(({ code }) => code)).toEqual(['invalid', 'invalid']);
  expect(await basket()).toMatchObject([{ term: 'milk' }]);
});

test('a batch of more than 100 edits is refused whole', async () => {
  const edits = Array.from({ length: 101 }, (_, at) => [at + 1, add(`item ${at}`)]);
  expect(await device()(Object.fromEntries(edits))).toMatchObject({ code: 'invalid-request' });
  expect(await basket()).toEqual([]);
});

test('only the twenty devices that edited last are remembered', async () => {
  const steady = device();
  for (let number = 1; number <= 25; number++) {
    await steady({ [number]: number === 1 ? add('milk', id) : change(id, { quantity: number }) });
    await device()({ 1: add(`item ${number}`) });
  }
  await steady({ 2: change(id, { quantity: 2 }) });
  expect(await basket()).toContainEqual(expect.objectContaining({ id, quantity: 25 }));
  expect(await server.db.$count(devices, eq(devices.userId, her.userId))).toBe(20);
});

test("a watched item's news reaches the phone, which can neither write nor lose it", async () => {
  const send = device();
  await her.put(`/watched-items/${id}`, { term: 'coffee' });
  const { revision } = await send({});
  const at = '2027-03-10T12:00:00.000Z';
  const news = [{ offerId: randomUUID(), at }];
  await server.db.transaction(async (tx) => {
    await markChanged(tx, [her.userId]);
    await tx
      .update(watchedItems)
      .set({ news, lastMatchAt: at })
      .where(eq(watchedItems.userId, her.userId));
  });
  expect((await send({}, revision)).records.watched).toMatchObject([{ news, lastMatchAt: at }]);

  const changes = { seenAt: at, news: [], lastMatchAt: null };
  const { records } = await send({ 1: { type: 'change', in: 'watched', id, changes } });
  expect(records.watched).toMatchObject([{ news, lastMatchAt: at, seenAt: at }]);
});
