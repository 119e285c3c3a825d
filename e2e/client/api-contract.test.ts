import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createHttpApi } from '../../app/src/api/http';
import { timers } from '../../app/src/device/timers';
import { memoryServer } from '../../app/test/support/memory-server';
import { createTestServer } from '../../server/test/support/server';
import { anAddress } from './support/phone';
import { publishTown } from './support/town';

const sides = {};
let server, storeIds, offerIds, flyerId;

async function valueOf(call) {
  const result = await call;
  expect(result).toMatchObject({ ok: true });
  return result.value;
}
const refusal = (status, code) => ({ ok: false, failure: { kind: 'refused', status, code } });
const unauthorized = { ok: false, failure: { kind: 'unauthorized' } };

// The server in memory is given what the real import made, so that ids agree.
beforeAll(async () => {
  server = await createTestServer();
  const town = await publishTown(server);
  offerIds = town.offerIds;
  storeIds = [town.storeIds['Corner Market'], town.storeIds['Harbour Foods']];
  const serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const api = createHttpApi({ serverUrl, fetch, timers });
  sides.real = { api, codeFor: server.lastCode };
  sides.memory = memoryServer({ clock: server.clock });

  const { accessToken } = await valueOf(api.signInAnonymously());
  for (const store of (await valueOf(api.stores(accessToken))).stores) {
    const { offers } = await valueOf(api.offers(accessToken, { storeIds: [store.id] }));
    const { flyers } = await valueOf(api.flyers(accessToken, { storeIds: [store.id] }));
    sides.memory.publish({ ...store, offers, flyers });
    flyerId ??= flyers[0]?.id;
  }
});
afterAll(() => server.close());

async function signIn(side) {
  const { api } = sides[side];
  const deviceId = randomUUID();
  const her = {
    ...(await valueOf(api.signInAnonymously())),
    call: (name, input?) => api[name](her.accessToken, input),
    sync: (edits, revision = null) => valueOf(her.call('sync', { deviceId, revision, edits })),
    async signInAs(email) {
      await valueOf(her.call('requestCode', { email }));
      const reply = await valueOf(
        her.call('verifyCode', { email, code: sides[side].codeFor(email) }),
      );
      return Object.assign(her, reply);
    },
  };
  return her;
}

const adding = (number, term) => ({
  number,
  edit: {
    type: 'add',
    in: 'basket',
    record: { id: randomUUID(), term, quantity: 1, position: number, swaps: {} },
  },
});

const named = (...names) => ({ offers: names.map((name) => ({ name })) });
const milk = { term: 'milk', quantity: 2 };

test('both have the same calls', () => {
  expect(Object.keys(sides.memory.api).sort()).toEqual(Object.keys(sides.real.api).sort());
});

test.each([
  [
    'offers',
    () => ({ storeIds, limit: 1 }),
    { ...named('Ground Coffee 500 g'), nextCursor: expect.any(String) },
  ],
  ['offers', () => ({ category: 'bakery', cursor: undefined }), named('White Bread 800 g')],
  ['offers', () => ({ storeIds, term: 'butter' }), named('Salted Butter 250 g')],
  ['offers', () => ({ storeIds, term: 'coffee', date: '2027-03-15' }), named()],
  ['offers', () => ({ storeIds: [] }), named()],
  ['offers', () => ({ storeIds: [flyerId] }), named()],
  ['search', () => ({ storeIds, q: 'hill & da' }), named('Whole Milk 1 l')],
  ['search', () => ({ q: 'milk', limit: 2 }), named('Whole Milk 1 l', 'Jersey Milk 1 l')],
  ['themes', () => ({ storeIds }), { themes: expect.any(Array) }],
  ['offer', () => offerIds['Whole Milk 1 l'], { price: 109 }],
  ['history', () => offerIds['Ground Coffee 500 g'], { periods: [{ price: 349 }] }],
  [
    'compare',
    () => ({ storeIds, items: [milk], cardStoreIds: [], locale: 'en' }),
    { stores: [{ total: 218 }, { total: 358 }] },
  ],
  [
    'candidates',
    () => ({ storeId: storeIds[0], ...milk, hasCard: true }),
    { candidates: [{ cost: 198 }, { cost: 218 }] },
  ],
  ['flyers', () => ({}), { flyers: [{ title: 'This week' }] }],
  ['flyer', () => flyerId, { pages: [{ hotspots: [{ w: 0.5 }] }] }],
  ['flyerOffers', () => flyerId, named('Ground Coffee 500 g', 'Green Tea 40 bags')],
])('both give the same to %s (%#)', async (name, input, expected) => {
  const real = await valueOf((await signIn('real')).call(name, input()));
  expect(real).toMatchObject(expected);
  expect(await valueOf((await signIn('memory')).call(name, input()))).toEqual(real);
});

describe.each(['real', 'memory'])('the %s Api', (side) => {
  test("lists stores by name, each with its copy's revision and renewals", async () => {
    const her = await signIn(side);
    const { stores } = await valueOf(her.call('stores'));
    expect(stores.map(({ name }) => name)).toEqual([
      'Corner Market',
      'Harbour Foods',
      'Uptown Grocer',
    ]);
    const { id, revision, renewals } = stores[0];
    const { text, ...head } = await valueOf(her.call('storeCopy', id));
    expect(head).toEqual({ revision, renewals });
    expect(JSON.parse(text)).toMatchObject({ ...head, copy: { size: 5 } });
  });

  test.each(['offer', 'history', 'flyer', 'flyerOffers', 'storeCopy'])(
    'refuses %s for an unknown id',
    async (name) => {
      expect(await (await signIn(side)).call(name, randomUUID())).toEqual(
        refusal(404, 'not-found'),
      );
    },
  );

  test('refreshes a session, and knows no other token', async () => {
    const { api } = sides[side];
    const her = await signIn(side);
    const fresh = await valueOf(api.refresh(her.refreshToken));
    expect(fresh).toMatchObject({ userId: her.userId, email: null });
    await valueOf(api.stores(fresh.accessToken));
    expect([await api.stores('stale'), await api.refresh('stale')]).toEqual([
      unauthorized,
      unauthorized,
    ]);
  });

  test('applies an edit once, refuses a duplicate, and sends nothing to a phone that is up to date', async () => {
    const her = await signIn(side);
    const edits = [adding(1, 'milk'), adding(2, 'Milk')];
    await her.sync(edits);
    const again = await her.sync(edits);
    expect(again).toMatchObject({
      refusals: [{ number: 2, code: 'duplicate' }],
      records: { basket: [{ term: 'milk' }] },
    });
    const { account, revision } = again;
    expect(await her.sync([], revision)).toEqual({ account, revision, refusals: [] });
    expect((await (await signIn(side)).sync([])).records.basket).toEqual([]);
  });

  test('signs in by a mailed code, and merges a second phone into the account', async () => {
    const email = anAddress();
    const [first, second] = [await signIn(side), await signIn(side)];
    const { userId } = first;
    await first.sync([adding(1, 'milk')]);
    await second.sync([adding(1, 'milk'), adding(2, 'tea')]);
    expect(await first.call('verifyCode', { email, code: '000000' })).toEqual(
      refusal(400, 'wrong-code'),
    );
    expect(await first.signInAs(email)).toMatchObject({ userId, email, merge: null });
    expect(await second.signInAs(email)).toMatchObject({ userId, merge: { added: 1, joined: 1 } });
    expect(await valueOf(first.call('exportData'))).toMatchObject({
      account: { email },
      basket: [{ term: 'milk' }, { term: 'tea' }],
    });

    await valueOf(second.call('signOut', { pushToken: null }));
    expect(await second.call('stores')).toEqual(unauthorized);
    await valueOf(first.call('stores'));
  });

  test('ends both tokens with the account', async () => {
    const her = await signIn(side);
    await valueOf(her.call('deleteAccount'));
    expect([await her.call('stores'), await sides[side].api.refresh(her.refreshToken)]).toEqual([
      unauthorized,
      unauthorized,
    ]);
  });
});
