import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { watchedItems } from '../../src/shopper/tables';
import { createTestServer } from '../support/server';

let server, her;
beforeAll(async () => void (server = await createTestServer()));
beforeEach(async () => void (her = await server.signIn()));
afterAll(() => server.close());

const itemsAt = async (path) => (await her.get(path)).body.items;

test('a basket item is added, changed and removed, each safe to repeat', async () => {
  const id = randomUUID();
  const path = `/basket-items/${id.toUpperCase()}`;
  await her.put(`/basket-items/${randomUUID()}`, { term: 'eggs', quantity: 1, position: 1 });
  for (const quantity of [2, 2, 3]) {
    expect((await her.put(path, { term: ' oat  milk ', quantity, position: 0 })).status).toBe(204);
  }
  expect(await itemsAt('/basket-items')).toMatchObject([
    { id, term: 'oat milk', quantity: 3, position: 0 },
    { term: 'eggs' },
  ]);
  expect((await her.delete(path)).status).toBe(204);
  expect((await her.delete(path)).status).toBe(204);
  expect(await itemsAt('/basket-items')).toMatchObject([{ term: 'eggs' }]);
});

test.each([
  { term: '' },
  { term: '   ' },
  { term: 'x'.repeat(61) },
  { term: 'milk', quantity: 0 },
  { term: 'milk', quantity: 100 },
  { term: 'milk', quantity: 1.5 },
  { term: 'milk', position: 2 ** 31 },
  { quantity: 1 },
])('%j is no basket item', async (body) => {
  const reply = await her.put(`/basket-items/${randomUUID()}`, body);
  expect(reply).toMatchObject({ status: 400, body: { code: 'invalid-request' } });
});

test.each(['milk (1l', '100%', 'a_b', '🥛', `"fresh" farmer's \\ {eggs}`])(
  '%s stays text',
  async (term) => {
    await her.put(`/basket-items/${randomUUID()}`, { term });
    expect(await itemsAt('/basket-items')).toMatchObject([{ term }]);
  },
);

test('a profile changes only in the fields that are sent', async () => {
  const storeIds = [randomUUID()];
  expect((await her.get('/profile')).body).toMatchObject({ id: her.userId, storeIds: [] });
  await her.patch('/profile', { storeIds: [...storeIds, ...storeIds], pushToken: 'token' });
  await her.patch('/profile', { locale: 'de' });
  expect((await her.get('/profile')).body).toMatchObject({
    storeIds,
    locale: 'de',
    pushToken: 'token',
  });
  await her.patch('/profile', { pushToken: null });
  expect((await her.get('/profile')).body).toMatchObject({ storeIds, pushToken: null });
});

describe.each([
  ['/basket-items', 'term', 100],
  ['/list-entries', 'snapshotName', 300],
  ['/watched-items', 'term', 50],
])('%s', (path, field, limit) => {
  const put = (name, id = randomUUID()) => her.put(`${path}/${id}`, { [field]: name });

  test('refuses another spelling of what is there, also as a new name', async () => {
    const id = randomUUID();
    await put('Käse');
    await put('Brot', id);
    expect(await put(' KASE ')).toMatchObject({ status: 409, body: { code: 'duplicate' } });
    expect(await put('käse', id)).toMatchObject({ status: 409, body: { code: 'duplicate' } });
    expect((await put('BROT', id)).status).toBe(204);
    expect((await itemsAt(path)).map((item) => item[field]).sort()).toEqual(['BROT', 'Käse']);
  });

  test('keeps one of twenty duplicates that arrive together', async () => {
    const replies = await Promise.all(Array.from({ length: 20 }, () => put('milk')));
    expect(replies.filter(({ body }) => body.code === 'duplicate')).toHaveLength(19);
    expect(await itemsAt(path)).toHaveLength(1);
  });

  test(`stops at ${limit} when requests race on two instances`, async () => {
    const second = await createTestServer({ database: server.database, clock: server.clock });
    const callers = [her, second.withToken(her.accessToken)];
    for (let at = 0; at < limit - 10; at++) await put(`early ${at}`);
    const replies = await Promise.all(
      Array.from({ length: 30 }, (_, at) =>
        callers[at % 2].put(`${path}/${randomUUID()}`, { [field]: `late ${at}` }),
      ),
    );
    await second.close();
    expect(replies.filter(({ body }) => body.code === 'limit')).toHaveLength(20);
    expect(await itemsAt(path)).toHaveLength(limit);
  });
});

test('a watch begins anew when its term, stores or target change, and not otherwise', async () => {
  const id = randomUUID();
  async function restarts(call) {
    server.clock.advance(1000);
    expect((await call()).status).toBe(204);
    const row = (await server.db.select().from(watchedItems)).find((item) => item.id === id);
    return row.watchingSince.getTime() === server.clock().getTime();
  }
  const put = (fields) =>
    restarts(() => her.put(`/watched-items/${id}`, { term: 'coffee', ...fields }));
  const choose = (storeIds) => restarts(() => her.patch('/profile', { storeIds }));

  expect(await put({ storeIds: [], notify: false })).toBe(true);
  expect(await put({ notify: true, seenAt: '2027-03-10T13:00:00+01:00' })).toBe(false);
  expect(await choose([randomUUID()])).toBe(true);
  expect(await choose([])).toBe(false);
  expect(await put({ target: { price: 499, per: 'pack' } })).toBe(true);
  expect(await put({ storeIds: [randomUUID()] })).toBe(true);
  expect(await choose([randomUUID()])).toBe(false);
  expect(await put({ term: 'tea' })).toBe(true);
  expect(await itemsAt('/watched-items')).toMatchObject([
    { term: 'tea', notify: true, target: { price: 499 }, seenAt: '2027-03-10T12:00:00.000Z' },
  ]);
});

test('the export holds her account and all her records', async () => {
  await her.put(`/basket-items/${randomUUID()}`, { term: 'milk' });
  await her.put(`/list-entries/${randomUUID()}`, { snapshotName: 'salt' });
  await her.put(`/watched-items/${randomUUID()}`, { term: 'coffee' });
  await her.patch('/profile', { locale: 'de' });
  expect((await her.get('/account/export')).body).toMatchObject({
    account: { userId: her.userId, email: null },
    profile: { locale: 'de' },
    basket: [{ term: 'milk' }],
    list: [{ snapshotName: 'salt' }],
    watched: [{ term: 'coffee' }],
  });
});
