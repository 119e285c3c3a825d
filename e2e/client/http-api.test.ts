import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpApi } from '../../app/src/api/http';
import { timers } from '../../app/src/device/timers';
import { anOffer } from '../../core/test/support/offers';
import { createTestServer } from '../../server/test/support/server';
import { addStore } from '../../server/test/support/shelves';

const apiAt = (serverUrl) => createHttpApi({ serverUrl, fetch, timers });

async function apiAnsweredBy(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return apiAt(`http://127.0.0.1:${server.address().port}`);
}

test("the catalogue's calls work against the real server", async () => {
  const server = await createTestServer();
  onTestFinished(server.close);
  const milk = anOffer('Whole Milk 1 l', 109, { brand: 'Hill & Dale' });
  const stores = [await addStore(server.db, [milk]), await addStore(server.db, [])];
  const storeIds = stores.map(({ id }) => id);
  const api = apiAt(await server.app.listen({ host: '127.0.0.1', port: 0 }));
  const token = (await api.signInAnonymously()).value.accessToken;
  const item = { term: 'milk', quantity: 2 };
  const found = { offers: [{ id: milk.id }] };

  for (const [name, input, value] of [
    ['stores', undefined, { stores: [{}, {}] }],
    ['storeCopy', storeIds[0], { revision: 1 }],
    ['offers', { storeIds, term: 'milk', cursor: undefined }, found],
    ['search', { storeIds, q: 'hill & dale' }, found],
    ['themes', { storeIds }, { themes: milk.themes }],
    ['offer', milk.id, { price: 109 }],
    ['history', milk.id, { periods: [] }],
    ['compare', { storeIds, items: [item] }, { stores: [{ total: 218 }, { unmatched: ['milk'] }] }],
    ['candidates', { storeId: storeIds[0], ...item }, { candidates: [{ cost: 218 }] }],
    ['flyers', {}, { flyers: [] }],
  ]) {
    expect(await api[name](token, input), name).toMatchObject({ value });
  }
  for (const call of [api.offer, api.flyer, api.flyerOffers]) {
    expect((await call(token, randomUUID())).failure).toEqual({
      kind: 'refused',
      status: 404,
      code: 'not-found',
    });
  }
  expect((await api.stores('stale')).failure).toEqual({ kind: 'unauthorized' });
});

test.each([
  ['never answers', () => undefined],
  ['stalls within the body', (_, reply) => reply.writeHead(200).write('{"stores":')],
  ['drops the connection', (request) => request.destroy()],
])('a server that %s counts as offline', async (_, handler) => {
  const api = await apiAnsweredBy(handler);
  expect((await api.stores('token', { timeoutMs: 200 })).failure).toEqual({ kind: 'offline' });
});

test("a call that its caller ends is cancelled, and not the link's fault", async () => {
  const controller = new AbortController();
  const api = await apiAnsweredBy(() => controller.abort());
  expect((await api.stores('token', { signal: controller.signal })).failure).toEqual({
    kind: 'cancelled',
  });
});

test("a picture's address is resolved against the server's only where it is relative", () => {
  const { pictureUrl } = apiAt('https://deals.example');
  expect(pictureUrl('/pictures/a.webp')).toBe('https://deals.example/pictures/a.webp');
  expect(pictureUrl('https://shop.example/a.jpg')).toBe('https://shop.example/a.jpg');
});
