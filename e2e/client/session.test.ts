import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestServer } from '../../server/test/support/server';
import { anAddress, answer, links, only, openPhone, openTwoPhones, termsIn } from './support/phone';

let server;
beforeAll(async () => void (server = await createTestServer({ env: { RATE_LIMIT_SCALE: '100' } })));
afterAll(() => server.close());

async function phoneWith(terms, email?) {
  const phone = await openPhone(server);
  phone.basket.addMany(terms.map((term) => ({ term })));
  await (email ? phone.signInAs(email) : phone.sync());
  return phone;
}

const rowsOf = async (query, value) => (await server.db.$client.query(query, [value])).rows;
const endSessions = (userId) => rowsOf('delete from sessions where user_id = $1', userId);
const numbered = (count) => Array.from({ length: count }, (_, at) => `item ${at}`);
const allStored = ({ storage, secrets }) => [...storage.values, ...secrets.values].join();

test('the calls of a first launch share one anonymous sign-in', async () => {
  const { session, api, requests } = await openPhone(server);
  const results = await Promise.all([1, 2, 3].map(() => session.authorised(api.exportData)));
  expect(results.map(({ ok }) => ok)).toEqual([true, true, true]);
  expect(requests.filter((url) => url === '/auth/anonymous')).toHaveLength(1);
});

test.each([
  ['its refresh', '/auth/refresh', () => undefined],
  ["another tab's refresh", '/sync', (tab) => tab.sync()],
])(
  'an app that is suspended for hours just after %s stays signed in',
  async (_, path, meanwhile) => {
    const phone = await phoneWith(['milk']);
    const tab = await phone.openTab();
    await tab.sync();
    server.clock.advance(2 * 3_600_000);
    phone.link = only(path, async ({ deliver }) => {
      const reply = await deliver();
      await meanwhile(tab);
      server.clock.advance(2 * 3_600_000);
      phone.link = links.good;
      return reply;
    });
    await phone.sync();
    expect([phone.document().expired, phone.syncer.link.get()]).toEqual([false, 'online']);
  },
);

describe('signing in to an account that exists', () => {
  test('merges without duplicates, and names what did not fit', async () => {
    const email = anAddress();
    const first = await phoneWith(numbered(99), email);
    const second = await phoneWith(['ITEM 1', 'milk', 'eggs']);
    expect((await second.signInAs(email)).value).toEqual({
      added: 1,
      joined: 1,
      leftOut: { basket: ['eggs'], list: [], watched: [] },
    });
    await first.sync();
    expect(termsIn(first.records())).toEqual([...numbered(99), 'milk']);
    expect(second.records()).toEqual(first.records());
    expect(second.document()).toMatchObject({ account: first.document().account, refusals: [] });
  });

  test('holds when its reply is lost, and she still learns what did not fit', async () => {
    const email = anAddress();
    const first = await phoneWith(numbered(100), email);
    const second = await phoneWith(['item 0', 'eggs']);
    const [twin] = second.records().basket;
    second.link = only('/auth/email/verify', links.losingReplies);
    expect((await second.signInAs(email)).failure).toEqual({ kind: 'offline' });

    server.clock.advance(2 * 3_600_000);
    second.basket.setQuantity(twin.id, 3);
    await second.sync();
    expect(second.document()).toMatchObject({
      account: first.document().account,
      expired: false,
      refusals: [{ code: 'limit', in: 'basket', name: 'eggs' }],
    });
    expect((await first.onServer()).basket[0]).toMatchObject({ term: 'item 0', quantity: 3 });
  });

  test('does not apply again what the anonymous account had taken', async () => {
    const email = anAddress();
    const first = await phoneWith([], email);
    const second = await phoneWith(['milk']);
    second.link = only('/sync', links.losingReplies);
    second.basket.add('eggs');
    await second.signInAs(email);
    await first.sync();
    first.basket.remove(first.records().basket[1].id);
    await first.sync();

    second.link = links.good;
    await second.sync();
    expect(termsIn(second.records())).toEqual(['milk']);
  });
});

test('a wrong code is refused and changes nothing', async () => {
  const phone = await phoneWith(['milk']);
  const { email, code } = await phone.codeFor(anAddress());
  const before = allStored(phone);
  const { failure } = await phone.session.verifyCode({
    email,
    code: code === '111111' ? '222222' : '111111',
  });
  expect(failure).toEqual({ kind: 'refused', status: 400, code: 'wrong-code' });
  expect(allStored(phone)).toBe(before);
});

describe('signing out', () => {
  test("syncs first, ends this phone's pushes, and leaves nothing on it", async () => {
    const [phone, other] = await openTwoPhones(server);
    const { userId } = phone.document().account;
    await phone.storage.setItem('searches', 'quince');
    phone.changeProfile({ pushToken: 'quince-token' });
    phone.basket.add('quince');
    expect((await phone.session.signOut()).value).toEqual({ unsentCount: 0 });
    expect(await other.onServer()).toMatchObject({
      basket: [{ term: 'quince' }],
      profile: { pushToken: null },
    });
    expect(termsIn(phone.records())).toEqual([]);
    expect(allStored(phone)).not.toMatch(new RegExp(`quince|${userId}|@|accessToken`));
  });

  test('with no network names the number of unsent edits, and waits for her word', async () => {
    const phone = await phoneWith(['milk'], anAddress());
    phone.link = links.cut;
    phone.basket.addMany([{ term: 'eggs' }, { term: 'bread' }]);
    expect((await phone.session.signOut()).value).toEqual({ unsentCount: 2 });
    expect(termsIn(phone.records())).toHaveLength(3);
    await phone.session.signOut({ discardUnsent: true });
    expect(allStored(phone)).not.toMatch(/milk|eggs|accessToken/);
  });
});

describe('a session that the server has ended', () => {
  async function endedPhone(email?) {
    const phone = await phoneWith(['milk'], email);
    await endSessions(phone.document().account.userId);
    phone.basket.add('eggs');
    phone.requests = [];
    await phone.sync();
    return phone;
  }

  test('is refreshed once; then her records are neither wiped nor uploaded', async () => {
    let phone = await endedPhone();
    expect(phone.requests).toEqual(['/sync', '/auth/refresh']);
    phone = await phone.restart();
    const next = await phone.session.authorised(phone.api.exportData);
    await phone.sync();
    expect(next.value.basket).toEqual([]);
    expect(phone.requests).not.toContain('/sync');
    expect([phone.document().expired, termsIn(phone.records())]).toEqual([true, ['milk', 'eggs']]);
  });

  test('is also one whose new token is refused', async () => {
    const phone = await phoneWith(['milk']);
    phone.link = only('/sync', async () => answer(401, '{"code":"unauthorized","message":""}'));
    phone.requests = [];
    await phone.sync();
    expect(phone.requests).toEqual(['/sync', '/auth/refresh', '/sync']);
    expect(phone.document().expired).toBe(true);
  });

  test('lets her carry the records into the next account', async () => {
    const phone = await endedPhone();
    const ended = phone.document().account;
    await phone.session.carryOver();
    await phone.sync();
    expect(phone.document().account).not.toEqual(ended);
    expect(termsIn(await phone.onServer())).toEqual(['milk', 'eggs']);
  });

  test('raises no question where she had no records yet', async () => {
    const phone = await openPhone(server);
    const { userId } = (await phone.session.exportData()).value.account;
    await phone.sync();
    await endSessions(userId);
    await phone.sync();
    expect(phone.document()).toMatchObject({ account: null, expired: false });
  });

  test('lets her start afresh', async () => {
    const phone = await endedPhone();
    await phone.session.startAfresh();
    expect(phone.document().expired).toBe(false);
    expect(allStored(phone)).not.toMatch(/milk|eggs/);
  });

  test('goes on where it was when she signs in to the same address', async () => {
    const email = anAddress();
    const phone = await endedPhone(email);
    await phone.signInAs(email);
    expect(phone.document()).toMatchObject({ expired: false, outbox: [] });
    expect(termsIn(await phone.onServer())).toEqual(['milk', 'eggs']);
  });

  test('still asks when someone signs in to another address', async () => {
    const phone = await endedPhone(anAddress());
    await phone.signInAs(anAddress());
    expect(phone.document().expired).toBe(true);
    expect((await phone.session.authorised(phone.api.exportData)).value.basket).toEqual([]);
  });
});

describe('deleting the account', () => {
  test('empties the phone and its other tab, and no queued edit brings a row back', async () => {
    const [phone, other] = await openTwoPhones(server);
    const tab = await phone.openTab();
    const { userId } = phone.document().account;
    phone.basket.add('medlar');
    other.basket.add('medlar');
    expect((await phone.session.deleteAccount()).ok).toBe(true);
    for (const one of [phone, tab, other]) await one.sync();

    expect(await rowsOf('select from users where id = $1', userId)).toEqual([]);
    expect(await rowsOf('select from basket_items where term = $1', 'medlar')).toEqual([]);
    expect(allStored(phone)).not.toMatch(new RegExp(`medlar|${userId}`));
    expect(tab.document()).toMatchObject({ account: null, expired: false, outbox: [] });
  });

  test('fails with no network, and keeps everything', async () => {
    const phone = await phoneWith(['milk']);
    phone.link = links.cut;
    expect((await phone.session.deleteAccount()).failure).toEqual({ kind: 'offline' });
    expect(termsIn(phone.records())).toEqual(['milk']);
  });
});

test('the export includes what she has just added', async () => {
  const phone = await phoneWith(['milk']);
  phone.basket.add('eggs');
  expect(termsIn((await phone.session.exportData()).value)).toEqual(['milk', 'eggs']);
});
