import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestServer } from '../../server/test/support/server';
import { answer, links, only, openPhone, openTwoPhones, termsIn } from './support/phone';

let server;
beforeAll(async () => void (server = await createTestServer({ env: { RATE_LIMIT_SCALE: '100' } })));
afterAll(() => server.close());

const ticks = ({ list }) => list.map(({ bought }) => bought);
const three = ['milk', 'eggs', 'bread'].map((name) => ({ name }));

test('ticks made while requests hang outlast a restart, and the list never blanks', async () => {
  let phone = await openPhone(server);
  phone.list.saveMany(three);
  await phone.sync();
  phone.link = links.hanging;
  void phone.sync();
  for (const { id } of phone.records().list) phone.list.setBought(id, true);
  await expect.poll(() => phone.document().outbox).toHaveLength(3);

  phone = await phone.restart();
  const shown = [ticks(phone.records())];
  phone.store.records.subscribe(() => shown.push(ticks(phone.records())));
  await expect.poll(() => phone.requests).toEqual(['/sync']);
  phone.timers.advance(4000);
  expect(phone.syncer.link.get()).toBe('offline');

  phone.link = links.good;
  phone.network.emit(true);
  await expect.poll(phone.syncer.link.get).toBe('online');
  expect(ticks(await phone.onServer())).toEqual([true, true, true]);
  for (const state of shown) expect(state).toEqual([true, true, true]);
});

test('add, tick and untick with no network leave one unticked entry on the server', async () => {
  const phone = await openPhone(server, { link: links.cut });
  phone.list.addPlain('salt');
  const [{ id }] = phone.records().list;
  phone.list.setBought(id, true);
  phone.list.setBought(id, false);
  await phone.sync();
  expect([phone.syncer.link.get(), phone.store.unsentCount.get()]).toEqual(['offline', 3]);

  phone.link = links.good;
  phone.timers.advance(15_000);
  await expect.poll(phone.store.unsentCount.get).toBe(0);
  expect((await phone.onServer()).list).toMatchObject([{ snapshotName: 'salt', bought: false }]);
});

test('an edit whose reply is lost is applied once', async () => {
  const [phone, other] = await openTwoPhones(server);
  phone.link = links.losingReplies;
  phone.basket.add('milk');
  await phone.sync();
  await other.sync();
  other.basket.remove(other.records().basket[0].id);
  await other.sync();

  phone.link = links.good;
  await phone.sync();
  expect(termsIn(await phone.onServer())).toEqual([]);
  expect(termsIn(phone.records())).toEqual([]);
});

test('a refresh whose reply is lost leaves her signed in', async () => {
  const phone = await openPhone(server);
  phone.basket.add('milk');
  await phone.sync();
  server.clock.advance(2 * 3_600_000);
  phone.link = only('/auth/refresh', links.losingReplies);
  phone.basket.add('eggs');
  await phone.sync();
  expect(phone.requests.at(-1)).toBe('/auth/refresh');

  phone.link = links.good;
  await phone.sync();
  expect(phone.document().expired).toBe(false);
  expect(termsIn(await phone.onServer())).toEqual(['milk', 'eggs']);
});

test('two phones that change different things offline both win', async () => {
  const [one, other] = await openTwoPhones(server);
  one.list.saveMany(three);
  await one.sync();
  await other.sync();
  const [milk, eggs] = one.records().list;
  one.list.setBought(milk.id, true);
  other.list.setBought(eggs.id, true);
  other.list.setQuantity(milk.id, 3);
  for (const phone of [one, other, one]) await phone.sync();

  expect(one.records().list).toMatchObject([
    { bought: true, quantity: 3 },
    { bought: true },
    { bought: false },
  ]);
  expect(other.records()).toEqual(one.records());
});

test('the same term added on two phones becomes one item, with the later edits to either', async () => {
  const [one, other] = await openTwoPhones(server);
  one.basket.add('milk');
  other.basket.add('Milk');
  const [twin] = other.records().basket;
  await one.sync();
  await other.sync();
  other.basket.setQuantity(twin.id, 4);
  await other.sync();

  expect((await one.onServer()).basket).toMatchObject([{ term: 'milk', quantity: 4 }]);
  const { refusals } = other.document();
  expect(refusals).toEqual([{ code: 'duplicate', in: 'basket', name: 'Milk' }]);
  await other.dismissRefusals(refusals);
  expect(other.document().refusals).toEqual([]);
});

test('an item for which another phone has taken the last place is dropped with one message', async () => {
  const [one, other] = await openTwoPhones(server);
  one.basket.addMany(Array.from({ length: 100 }, (_, at) => ({ term: `item ${at}` })));
  other.basket.add('milk');
  other.basket.setQuantity(other.records().basket[0].id, 2);
  await one.sync();
  await other.sync();
  expect((await other.restart()).document()).toMatchObject({
    outbox: [],
    refusals: [{ code: 'limit', in: 'basket', name: 'milk' }],
  });
});

test('an edit that the server keeps failing on is kept, and holds up no other record', async () => {
  const phone = await openPhone(server);
  phone.link = (request) =>
    (request.body?.includes('durian') ? links.failing : links.good)(request);
  phone.basket.addMany(['milk', 'durian', 'eggs'].map((term) => ({ term })));
  for (const { id } of phone.records().basket) phone.basket.setQuantity(id, 2);
  await phone.sync();
  expect(termsIn(await phone.onServer())).toEqual(['milk', 'eggs']);
  expect(termsIn(phone.records())).toEqual(['milk', 'durian', 'eggs']);
  expect([phone.syncer.link.get(), phone.store.unsentCount.get()]).toEqual(['server-error', 2]);

  phone.link = links.good;
  await phone.retry();
  expect((await phone.onServer()).basket.map(({ quantity }) => quantity)).toEqual([2, 2, 2]);
  expect(phone.syncer.link.get()).toBe('online');
});

test('an add waits for the stuck removal that makes room for it', async () => {
  const phone = await openPhone(server);
  for (let at = 0; at < 50; at++) phone.watched.add(`item ${at}`);
  await phone.sync();
  phone.link = (request) =>
    (request.body?.includes('"remove"') ? links.failing : links.good)(request);
  phone.watched.remove(phone.records().watched[0].id);
  phone.watched.add('coffee');
  await phone.sync();
  phone.link = links.good;
  await phone.sync();
  expect((await phone.onServer()).watched.at(-1).term).toBe('coffee');
});

test.each([
  ['a 503', answer(503, '{"code":"unauthorized","message":""}')],
  ["a proxy's 401", answer(401, '<h1>Sign in to the Wi-Fi</h1>')],
  ["a portal's 200", answer(200, '<h1>Welcome</h1>')],
  ['a 429', answer(429, '{"code":"rate-limited","message":""}')],
])('%s drops no edit and ends no session', async (_, reply) => {
  const phone = await openPhone(server);
  phone.basket.add('milk');
  await phone.sync();
  phone.basket.add('eggs');
  server.clock.advance(2 * 3_600_000);
  for (const path of ['/sync', '/auth/refresh']) {
    phone.link = only(path, async () => reply);
    await phone.sync();
    expect(phone.document()).toMatchObject({ expired: false, outbox: [{ name: 'eggs' }] });
    expect(phone.syncer.link.get()).toBe('server-error');
  }
});

test('a long outbox goes in batches of 100', async () => {
  const phone = await openPhone(server, { link: links.cut });
  phone.list.saveMany(Array.from({ length: 250 }, (_, at) => ({ name: `item ${at}` })));
  await phone.sync();
  Object.assign(phone, { link: links.good, requests: [] });
  await phone.sync();
  expect(phone.requests).toEqual(['/auth/anonymous', '/sync', '/sync', '/sync']);
  expect(await phone.onServer()).toEqual(phone.records());
});

test('a phone pulls at intervals and on coming back, and rests in the background', async () => {
  const [phone, other] = await openTwoPhones(server);
  other.basket.add('milk');
  await other.sync();
  phone.timers.advance(15_000);
  await expect.poll(() => termsIn(phone.records())).toEqual(['milk']);

  phone.foreground.emit(false);
  await phone.sync();
  phone.requests = [];
  phone.timers.advance(3_600_000);
  other.basket.add('eggs');
  await other.sync();
  expect(phone.requests).toEqual([]);
  phone.foreground.emit(true);
  await expect.poll(() => termsIn(phone.records())).toEqual(['milk', 'eggs']);
});
