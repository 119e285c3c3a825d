import { expect, test } from 'vitest';
import { toCsv } from '../support/offers';
import { manyRows, nextWeek, noon, thisWeek, useCatalog } from './support';

const { load, loadFiles, offers, prices, sources, stores, query } = useCatalog();
const days = ({ validFrom, validTo }) => ({ valid_from: validFrom, valid_to: validTo });

test('reports what was added, changed, unchanged and withdrawn', async () => {
  await load('name,price\nMilk,1.00\nBread,2.00\nEggs,3.00');
  const report = await load('name,price\nMilk,1.00\nBread,1.80\nJam,2.50');
  expect(report.sources).toMatchObject([
    { source: 'shelf', added: 1, changed: 1, unchanged: 1, withdrawn: 1 },
  ]);
  expect(await offers()).toMatchObject([
    { name: 'Bread', price: 180, previousPrice: 200, changedRevision: 2 },
    { name: 'Jam', previousPrice: null, changedRevision: 2 },
    { name: 'Milk', changedRevision: 1 },
  ]);
});

test("next week's flyer leaves this week's offers until they end", async () => {
  await load('name,price\nMilk,1.00\nBread,2.00', thisWeek);
  await load('name,price\nMilk,0.90', nextWeek);
  expect(await offers()).toMatchObject([
    { name: 'Bread', ...thisWeek },
    { name: 'Milk', price: 100, ...thisWeek },
    { name: 'Milk', price: 90, ...nextWeek },
  ]);
});

test("neither a shared day nor a month-long offer in next week's flyer sweeps away this week's", async () => {
  await load(manyRows(10), thisWeek);
  const report = await load([
    ...manyRows(10).map((row) => ({ ...row, ...days(nextWeek), valid_from: thisWeek.validTo })),
    { name: 'Charcoal', price: '5.00', valid_from: '2027-03-01', valid_to: '2027-03-31' },
  ]);
  expect(report.sources).toMatchObject([{ added: 11, withdrawn: 0 }]);
});

test('a corrected flyer withdraws what it dropped, one-day offers included', async () => {
  const saturday = { valid_from: '2027-03-13', valid_to: '2027-03-13' };
  await load([
    { name: 'Milk', price: '1.00', ...days(thisWeek) },
    { name: 'Bread', price: '2.00', ...days(thisWeek) },
    { name: 'Cake', price: '3.00', ...saturday },
  ]);
  await load('name,price\nMilk,1.00', { ...thisWeek, validFrom: '2027-03-09' });
  expect(await prices()).toEqual([['Milk', 100]]);
});

test.each([[[{}, thisWeek]], [[thisWeek, {}]]])(
  'a shelf list and a flyer both stay: %j',
  async (order) => {
    for (const options of order) await load('name,price\nMilk,1.00', options);
    expect(await offers()).toMatchObject([{ validTo: '2027-03-14' }, { validTo: null }]);
  },
);

test('a named source replaces only itself', async () => {
  await load('name,price\nMilk,1.00');
  await load('name,price\nBread,2.00', { source: 'Bakery' });
  await load('name,price\nCake,3.00', { source: 'bakery' });
  expect(await prices()).toEqual([
    ['Cake', 300],
    ['Milk', 100],
  ]);
});

test('files in one command are one copy, and a bad one stops them all', async () => {
  const contents = {
    'a.csv': 'name,price\nMilk,1.00',
    'b.csv': 'Title;Price\nTea;2,00',
    'c.csv': 'x,y',
  };
  const refused = await loadFiles(contents, { files: ['a.csv', 'c.csv'] });
  expect([refused.refusal.code, await stores()]).toEqual(['missing-column', []]);

  await loadFiles(contents, { files: ['a.csv', 'b.csv'] });
  expect(await prices()).toEqual([
    ['Milk', 100],
    ['Tea', 200],
  ]);
});

test('an empty file, or a tenth of the rows after 5,000, is held back until confirmed', async () => {
  await load(manyRows(5000));
  const seen = async () => [
    await query('select count(*), sum(price) from offers'),
    await sources(),
    await stores(),
  ];
  const before = await seen();
  const later = { now: noon('2027-03-12') };

  expect((await load('', later)).refusal).toMatchObject({ code: 'empty' });
  expect((await load('id,name,price\n', later)).refusal).toMatchObject({ code: 'empty' });
  expect((await load(manyRows(500, '2.00'), later)).refusal).toEqual({
    code: 'shrunk',
    message: expect.stringMatching(/from 5000 offers to 500.*--confirm/),
  });
  expect(await seen()).toEqual(before);

  await load(manyRows(500), { confirm: true });
  expect(await offers()).toHaveLength(500);
  await load('', { confirm: true, source: 'shelf' });
  expect(await offers()).toEqual([]);
});

test('the same undated file every week for a month never lapses, and rewrites no offer', async () => {
  await load('name,price\nMilk,1.00');
  const versions = await query('select xmin from offers');
  for (const day of ['2027-03-17', '2027-03-24', '2027-03-31', '2027-04-07']) {
    expect((await sources())[0].currentUntil >= day).toBe(true);
    await load('name,price\nMilk,1.00', { now: noon(day) });
  }
  expect(await sources()).toMatchObject([{ currentUntil: '2027-04-21' }]);
  expect(await stores()).toMatchObject([{ revision: 1 }]);
  expect(await query('select xmin from offers')).toEqual(versions);
});

test("a price list that starts next week leaves today's prices standing", async () => {
  await load('name,price\nMilk,1.00');
  await load('name,price\nMilk,1.10', { validFrom: '2027-03-15' });
  expect(await offers()).toMatchObject([{ price: 100 }, { price: 110, validFrom: '2027-03-15' }]);

  await load('name,price\nMilk,1.10', { validFrom: '2027-03-15', now: noon('2027-03-16') });
  expect(await offers()).toMatchObject([{ price: 110, validFrom: '2027-03-15', validTo: null }]);
});

test('imports at once take turns, whatever the order of their stores', async () => {
  const table = (names, price) =>
    toCsv(names.flatMap((store) => manyRows(100, price).map((row) => ({ store, ...row }))));
  const reports = await Promise.all([
    load(table(['North', 'South'], '1.00'), { store: undefined }),
    load(table(['south', 'north'], '2.00'), { store: undefined }),
  ]);
  expect(reports.map(({ refusal }) => refusal)).toEqual([null, null]);
  expect(await query('select count(*)::int from offers group by price')).toEqual([{ count: 200 }]);
  expect(await stores()).toMatchObject([{ revision: 2 }, { revision: 2 }]);
});
