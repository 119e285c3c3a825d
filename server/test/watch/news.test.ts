import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { reclassifyStores } from '../../src/import/reclassify';
import { undoImport } from '../../src/import/undo';
import { beans, bread, coffee, march, openTown } from './town';

test('new offers make one push with their count, which leads to the best value', async () => {
  const town = await openTown();
  const her = await town.watcher('coffee');

  const { offerIds } = await town.importOffers([
    coffee('5.99'),
    beans('9.49'),
    { name: 'Coffee Filters', price: '0.99' },
  ]);

  expect(await her.pushes()).toEqual([
    {
      title: '2 new offers for “coffee”',
      body: 'Coffee Beans 1 kg at Corner Shop, £9.49, and 1 more',
      data: { offerId: offerIds['Coffee Beans 1 kg'] },
    },
  ]);
  expect(await town.rows('select status, offer_id from notifications')).toEqual([
    { status: 'sent', offer_id: offerIds['Coffee Beans 1 kg'] },
  ]);
});

test('a push is in her language, in which she may also name the thing', async () => {
  const town = await openTown();
  const her = await town.watcher('Kaffee', { profile: { locale: 'de_AT' } });

  await town.importOffers([coffee('5.99')]);

  expect(await her.pushes()).toMatchObject([
    {
      title: '1 neues Angebot für „Kaffee“',
      body: 'Ground Coffee 500 g bei Corner Shop, 5,99\u00a0£',
    },
  ]);
});

test('ham is not told of shampoo or graham crackers', async () => {
  const town = await openTown();
  const her = await town.watcher('ham');

  await town.importOffers([
    { name: 'Shampoo', price: '1.99' },
    { name: 'Graham Crackers', price: '2.49' },
  ]);

  expect(await her.item()).toMatchObject({ news: [], lastMatchAt: null });
});

test.each([
  ['notify off', { notify: false }],
  ['no token', { profile: { pushToken: null } }],
])('with %s there is no push, and sync still brings the news', async (_name, fields) => {
  const town = await openTown();
  const her = await town.watcher('coffee', fields);
  const sync = async (revision) =>
    (await her.post('/sync', { deviceId: randomUUID(), revision, edits: [] })).body;
  const { revision } = await sync(null);

  const { offerIds } = await town.importOffers([coffee('5.99')]);

  const at = town.server.clock().toISOString();
  expect((await sync(revision)).records.watched).toMatchObject([
    { lastMatchAt: at, news: [{ offerId: offerIds['Ground Coffee 500 g'], at }] },
  ]);
  expect(await town.rows('select from notifications')).toEqual([]);
});

test('what was there when she began watching is not news, even if the job had not yet run', async () => {
  const town = await openTown();
  await town.publish([coffee('5.99')]);
  const her = await town.watcher('coffee');

  await town.importOffers([coffee('5.99'), beans('19.00')]);

  expect(await her.pushes()).toMatchObject([{ body: 'Coffee Beans 1 kg at Corner Shop, £19.00' }]);
});

test('only the stores in scope count, and one that she chooses later brings no old offers', async () => {
  const town = await openTown();
  const market = await town.importOffers([bread], { store: 'Market' });
  const atHers = await town.watcher('coffee');
  const atMarket = await town.watcher('coffee', { storeIds: [market.storeId] });

  await town.publish([coffee('5.99')], { store: 'Market' });
  await atHers.patch('/profile', { storeIds: [town.storeId, market.storeId] });
  await town.importOffers([beans('9.49')]);

  expect(await atHers.pushes()).toMatchObject([
    { body: 'Coffee Beans 1 kg at Corner Shop, £9.49' },
  ]);
  expect(await atMarket.pushes()).toMatchObject([{ body: 'Ground Coffee 500 g at Market, £5.99' }]);
});

test("one file's offers at several stores make one push", async () => {
  const town = await openTown();
  const market = await town.importOffers([bread], { store: 'Market' });
  const her = await town.watcher('coffee', { storeIds: [town.storeId, market.storeId] });

  await town.importOffers([
    coffee('5.99', { store: 'Corner Shop' }),
    coffee('4.99', { store: 'Market' }),
  ]);

  expect(await her.pushes()).toMatchObject([
    { body: 'Ground Coffee 500 g at Market, £4.99, and 1 more' },
  ]);
});

test('the same file again, or with its rows shuffled, is no news', async () => {
  const town = await openTown();
  const her = await town.watcher('coffee');
  const rows = [coffee('5.99'), beans('9.49', march(10, 16))];
  await town.importOffers(rows);
  const told = await her.item();

  await town.runAt('11T12:00');
  await town.importOffers(rows);
  await town.importOffers([...rows].reverse());

  expect(await her.pushes()).toHaveLength(1);
  expect(await her.item()).toEqual(told);
});

const thisWeek = march(10, 13);
const nextWeek = march(15, 20);
const unsized = (price) => ({ name: 'Ground Coffee', price });

test.each([
  ['a shelf price that is cut', [coffee('5.99')], [coffee('5.49')], 1],
  ['a shelf price that rises', [coffee('5.99')], [coffee('6.49')], 0],
  ['a new picture', [coffee('5.99')], [coffee('5.99', { image: 'https://example.com/a.jpg' })], 0],
  ['a new multibuy', [coffee('5.99')], [coffee('5.99', { promotion: '2 for £10' })], 1],
  [
    "a card price, without the store's card",
    [coffee('5.99')],
    [coffee('5.99', { card_price: '4.99' })],
    0,
  ],
  ['the next flyer at the same price', [coffee('4.99', thisWeek)], [coffee('4.99', nextWeek)], 0],
  ['the next flyer at a higher price', [coffee('4.99', thisWeek)], [coffee('5.29', nextWeek)], 0],
  ['the next flyer at a lower price', [coffee('4.99', thisWeek)], [coffee('4.49', nextWeek)], 1],
  [
    'a flyer offer that is extended',
    [coffee('4.99', march(10, 16))],
    [coffee('4.99', march(10, 20))],
    0,
  ],
  [
    'a flyer offer that is back after a week off',
    [coffee('4.99', march('01', '07'))],
    [coffee('4.99', nextWeek)],
    1,
  ],
  ['a flyer offer below the shelf price', [coffee('5.99')], [coffee('4.99', nextWeek)], 1],
  ['a flyer offer at the shelf price', [coffee('5.99')], [coffee('5.99', nextWeek)], 0],
  [
    'a rise in one of two rows with one name',
    [unsized('1.65'), unsized('2.40')],
    [unsized('1.75'), unsized('2.40')],
    0,
  ],
  [
    'a cut in one of two rows with one name',
    [unsized('1.65'), unsized('2.40')],
    [unsized('1.55'), unsized('2.40')],
    1,
  ],
])('the pushes for %s', async (_name, before, after, count) => {
  const town = await openTown();
  await town.importOffers(before);
  const her = await town.watcher('coffee');
  await town.runAt('15T12:00');

  await town.importOffers(after);

  expect(await her.pushes()).toHaveLength(count);
  expect((await her.item()).news).toHaveLength(count);
});

test('a rise is no news when the job first runs after a later import', async () => {
  const town = await openTown();
  await town.importOffers([coffee('5.99')]);
  const her = await town.watcher('coffee');

  await town.publish([coffee('6.49')]);
  await town.importOffers([coffee('6.49'), bread]);

  expect((await her.item()).news).toEqual([]);
});

test('an undone rise is no cut', async () => {
  const town = await openTown();
  await town.importOffers([coffee('5.99')]);
  const her = await town.watcher('coffee');
  await town.importOffers([coffee('59.90')]);

  await undoImport(town.server.db, 'Corner Shop');
  await town.runAt('10T13:00');

  expect(await town.rows("select price from offers where name like '%Coffee%'")).toEqual([
    { price: 599 },
  ]);
  expect((await her.item()).news).toEqual([]);
});

test('an offer that only a newer lexicon knows for coffee is no news', async () => {
  const town = await openTown();
  const her = await town.watcher('coffee');
  await town.publish([coffee('5.99')]);
  await town.rows(
    "update offers set kinds = '{tea}'; update stores set classifier_version = 'older'",
  );
  await town.runAt('10T13:00');

  await reclassifyStores(town.server.db);
  await town.runAt('10T14:00');

  expect((await her.get('/offers?term=coffee')).body.offers).toHaveLength(1);
  expect((await her.item()).news).toEqual([]);
});

test('a target price holds news back until it is met, by pack, by unit or with a card', async () => {
  const town = await openTown();
  const target = { price: 450, per: 'pack' };
  const byPack = await town.watcher('coffee', { target });
  const withCard = await town.watcher('coffee', {
    target,
    profile: { cardStoreIds: [town.storeId] },
  });
  const byUnit = await town.watcher('coffee', { target: { price: 950, per: 'unit' } });

  await town.importOffers([coffee('5.99', { card_price: '4.49' }), beans('9.49')]);

  expect(await byPack.pushes()).toEqual([]);
  expect(await withCard.pushes()).toMatchObject([
    { body: 'Ground Coffee 500 g at Corner Shop, £4.49 with your card' },
  ]);
  expect(await byUnit.pushes()).toMatchObject([
    { body: 'Coffee Beans 1 kg at Corner Shop, £9.49' },
  ]);

  await town.importOffers([coffee('4.50'), beans('9.49')]);

  expect(await byPack.pushes()).toMatchObject([
    { body: 'Ground Coffee 500 g at Corner Shop, £4.50' },
  ]);
});

test('120 new offers are all counted, while what is remembered stays bounded', async () => {
  const town = await openTown();
  const her = await town.watcher('coffee');
  const many = (count) =>
    Array.from({ length: count }, (_, at) => ({
      name: `Ground Coffee ${200 + at} g`,
      price: '3.00',
    }));

  await town.importOffers(many(120));
  await town.importOffers(many(130));
  await town.runAt('11T12:00');

  expect((await her.pushes()).map(({ title }) => title)).toEqual([
    '120 new offers for “coffee”',
    '10 new offers for “coffee”',
  ]);
  expect((await her.item()).news).toHaveLength(50);
  await town.runAt('19T12:00');
  expect(await town.rows('select from notifications')).toEqual([]);
});
