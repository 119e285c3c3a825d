import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { anOffer } from '../../../core/test/support/offers';
import { createTestServer } from '../support/server';
import { addStore } from '../support/shelves';

const id = randomUUID();
const deviceId = randomUUID();
const marker = 'quince';
const collections = ['basket', 'list', 'watched'];
const needNoToken = [
  'GET /health',
  'POST /auth/anonymous',
  'POST /auth/refresh',
  'GET /pictures/{name}',
];

let server, owner, store, routes;
beforeAll(async () => {
  server = await createTestServer({ env: { RATE_LIMIT_SCALE: '100' } });
  store = await addStore(server.db, [anOffer('Whole Milk 1 l', 109)]);
  owner = await server.signIn();
  await owner.put(`/basket-items/${id}`, { term: marker });
  await owner.put(`/list-entries/${id}`, { snapshotName: marker });
  await owner.put(`/watched-items/${id}`, { term: marker });
  const edit = { type: 'profile', changes: { storeIds: [store.id], pushToken: marker } };
  await owner.post('/sync', { deviceId, revision: null, edits: [{ number: 1, edit }] });
  await owner.signInAs(`${marker}@example.com`);
  await owner.get('/account');

  routes = Object.entries(server.app.swagger().paths)
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((verb) => ({
        name: `${verb.toUpperCase()} ${path}`,
        method: verb.toUpperCase(),
        url: `${path.replace(/{\w+}/g, id)}?q=milk&userId=${owner.userId}`,
      })),
    )
    .filter(({ name }) => !needNoToken.includes(name));
});
afterAll(() => server.close());

/** Meets every route's schema, and names the owner and her ids wherever it can. */
function aimedAtOwner({ method }) {
  if (method === 'GET' || method === 'DELETE') return undefined;
  const changes = { term: 'salt', snapshotName: 'salt', quantity: 7, pushToken: null };
  const edits = [
    { type: 'profile', changes },
    ...collections.map((name) => ({ type: 'change', in: name, id, changes })),
    ...collections.map((name) => ({ type: 'remove', in: name, id })),
  ];
  return {
    ...changes,
    userId: owner.userId,
    storeId: store.id,
    storeIds: [store.id],
    email: `${randomUUID()}@example.com`,
    code: '000000',
    deviceId,
    revision: null,
    edits: edits.map((edit, at) => ({ number: at + 2, edit })),
  };
}

async function rowsOfOwner() {
  const pool = server.db.$client;
  const { rows: tables } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const found = {};
  for (const { tablename } of tables) {
    const text = `select one::text from ${tablename} one where strpos(one::text, $1) > 0 order by 1`;
    found[tablename] = (await pool.query(text, [owner.userId])).rows;
  }
  return found;
}

test('the walk covers the routes of the records', () => {
  expect(routes.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['POST /sync', 'PUT /list-entries/{id}', 'POST /compare-basket']),
  );
});

test('every route refuses a caller with no token, or with one that is not an access token', async () => {
  const before = await rowsOfOwner();
  for (const caller of [
    server,
    server.withToken(owner.userId),
    server.withToken(owner.refreshToken),
  ]) {
    for (const route of routes) {
      const reply = await caller.send(route.method, route.url, aimedAtOwner(route));
      expect(reply, route.name).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    }
  }
  expect(await rowsOfOwner()).toEqual(before);
});

test("no route shows or changes a shopper's rows for another shopper", async () => {
  const before = await rowsOfOwner();
  expect(before.list_entries).toHaveLength(1);
  for (const route of routes) {
    const other = await server.signIn();
    const reply = await other.send(route.method, route.url, aimedAtOwner(route));
    expect(reply.body.code, `${route.name} needs fields in aimedAtOwner`).not.toBe(
      'invalid-request',
    );
    expect(reply.status, route.name).toBeLessThan(500);
    expect(JSON.stringify(reply.body), route.name).not.toMatch(
      new RegExp(`${marker}|${owner.userId}`),
    );
  }
  expect(await rowsOfOwner()).toEqual(before);
});
