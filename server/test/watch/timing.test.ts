import { expect, test } from 'vitest';
import { undoImport } from '../../src/import/undo';
import { startOfDay } from '../../src/watch/store-time';
import { beans, bread, coffee, march, openTown } from './town';

async function withSecondOffer(days = march(10, 16)) {
  const town = await openTown();
  const her = await town.watcher('coffee');
  await town.importOffers([coffee('5.99')]);
  await town.importOffers([beans('19.00', days)]);
  return { town, her };
}

test('a second offer on the day of a push gets none that day, and one the next morning', async () => {
  const { town, her } = await withSecondOffer();

  for (const time of ['10T20:00', '11T00:01', '11T07:59']) await town.runAt(time);
  expect(await her.pushes()).toHaveLength(1);

  for (const time of ['11T08:00', '12T08:00']) await town.runAt(time);
  expect((await her.pushes()).slice(1)).toMatchObject([
    { title: '1 new offer for “coffee”', body: 'Coffee Beans 1 kg at Corner Shop, £19.00' },
  ]);
});

test('a second offer that has ended by the next day gets no push', async () => {
  const { town, her } = await withSecondOffer(march(10, 10));

  await town.runAt('11T08:00');

  expect(await her.pushes()).toHaveLength(1);
});

test.each([
  ['its import is undone', ({ town }) => undoImport(town.server.db, 'Corner Shop')],
  ['its price rises', ({ town }) => town.importOffers([beans('21.00', march(10, 16))])],
  [
    'she sees it in the app',
    async ({ her }) => her.change({ seenAt: (await her.item()).lastMatchAt }),
  ],
  ['she turns notify off', ({ her }) => her.change({ notify: false })],
  ['she sets a target below it', ({ her }) => her.change({ target: { price: 500, per: 'pack' } })],
  ['she renames the watched item', ({ her }) => her.change({ term: 'tea' })],
  ['she drops the store', ({ her }) => her.patch('/profile', { storeIds: [] })],
])('a waiting offer gets no push once %s', async (_name, happen) => {
  const { town, her } = await withSecondOffer();

  await happen({ town, her });
  await town.runAt('11T08:00');

  expect(await her.pushes()).toHaveLength(1);
  expect(await town.rows('select status from notifications')).toEqual([{ status: 'sent' }]);
});

test("an import's own pushes go out at night, but it wakes nobody for yesterday's", async () => {
  const { town, her } = await withSecondOffer();
  const other = await town.watcher('tea');
  await town.runAt('11T03:00');

  await town.importOffers([{ name: 'Black Tea 250 g', price: '1.99' }], { source: 'tea' });

  expect(await other.pushes()).toHaveLength(1);
  expect(await her.pushes()).toHaveLength(1);
});

test('a second offer just before midnight is not pushed just after it', async () => {
  const town = await openTown();
  const her = await town.watcher('coffee');
  await town.importOffers([coffee('5.99')]);
  await town.runAt('10T23:55');
  await town.importOffers([coffee('4.99')]);

  await town.runAt('11T00:01');

  expect(await her.pushes()).toHaveLength(1);
});

test('an offer imported before it starts is announced on its first day, with no further import', async () => {
  const town = await openTown();
  const early = await town.watcher('coffee');
  await town.importOffers([coffee('4.49', march(15, 21))]);
  await town.importOffers([coffee('4.99', march(15, 21))]);
  const late = await town.watcher('coffee');

  await town.runAt('14T12:00');
  expect((await early.item()).news).toEqual([]);

  await town.runAt('15T00:01');
  expect((await early.item()).news).toHaveLength(1);
  expect(await early.pushes()).toEqual([]);

  await town.runAt('15T08:00');
  expect(await early.pushes()).toMatchObject([
    { body: 'Ground Coffee 500 g at Corner Shop, £4.99' },
  ]);
  expect(await late.pushes()).toEqual(await early.pushes());
});

test("next week's renewal, imported early, is no news on its first day", async () => {
  const town = await openTown();
  await town.importOffers([coffee('4.99', march(10, 14)), coffee('4.99', march(15, 21))]);
  const her = await town.watcher('coffee');

  await town.runAt('15T08:00');

  expect((await her.item()).news).toEqual([]);
});

test("the day and the daytime are the store's", async () => {
  const town = await openTown();
  const auckland = { store: 'Harbour Foods', timeZone: 'Pacific/Auckland' };
  const { storeId } = await town.importOffers([bread], auckland);
  const her = await town.watcher('coffee', { storeIds: [storeId] });
  await town.importOffers([coffee('4.99', march(15, 21))], auckland);

  await town.runAt('14T18:59');
  expect(await her.pushes()).toEqual([]);

  await town.runAt('14T19:00');
  await town.runAt('15T02:00');
  await town.importOffers([beans('9.49')], auckland);
  expect(await her.pushes()).toHaveLength(1);
});

test.each([
  ['Europe/London', '2027-03-29', '2027-03-28T23:00:00Z'],
  ['Asia/Kathmandu', '2027-03-10', '2027-03-09T18:15:00Z'],
  ['Pacific/Kiritimati', '2027-03-10', '2027-03-09T10:00:00Z'],
  ['Pacific/Pago_Pago', '2027-03-10', '2027-03-10T11:00:00Z'],
])('in %s, %s starts at %s', (zone, day, instant) => {
  expect(startOfDay(zone, day)).toEqual(new Date(instant));
});

test("signing in to another account keeps both the day's limit and the waiting push", async () => {
  const { town, her } = await withSecondOffer();
  await (await town.server.signIn()).signInAs('shopper@example.com');

  await her.signInAs('shopper@example.com');
  await town.importOffers([coffee('4.99')]);
  expect(await her.pushes()).toHaveLength(1);

  await town.runAt('11T08:00');
  expect((await her.pushes())[1].title).toBe('2 new offers for “coffee”');
});

test('a phone that moves to a new account gets no push from the old one', async () => {
  const town = await openTown();
  const old = await town.watcher('coffee');
  await town.watcher('coffee', { profile: { pushToken: old.token } });

  await town.importOffers([coffee('5.99')]);

  expect(await old.pushes()).toHaveLength(1);
});

test('a deleted shopper leaves no notification and no logged push', async () => {
  const { town, her } = await withSecondOffer();

  await her.delete('/account');
  await town.runAt('11T08:00');

  expect(await town.rows('select 1 from notifications union all select 1 from push_log')).toEqual(
    [],
  );
});
