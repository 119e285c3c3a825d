import { expect, test } from 'vitest';
import { reclassifyStores } from '../../src/import/reclassify';
import { sourceAges } from '../../src/import/source-ages';
import { editStore } from '../../src/import/stores/edit';
import { noon, thisWeek, useCatalog } from './support';

const { database, load, offers, stores, query } = useCatalog();
const edit = (changes, name = 'corner shop') => editStore(database().db, name, changes);

test.each([
  ['Whole Milk,1.09', {}, ['en-GB', 'GBP', 'Europe/London']],
  ['Whole Milk,$1.09', {}, ['en-US', 'USD', 'America/New_York']],
  ['Whole Milk,$1.09', { locale: 'en_ca' }, ['en-CA', 'CAD', 'America/Toronto']],
  ['Whole Milk,549.00 PKR', {}, ['en-PK', 'PKR', 'Asia/Karachi']],
  ['Frische Vollmilch,1.09', {}, ['de-DE', 'EUR', 'Europe/Berlin']],
  ['Frische Vollmilch,1.09', { timeZone: 'europe/vienna' }, ['de-AT', 'EUR', 'Europe/Vienna']],
])(
  'a new store with %s and %j is %j, and the report says so',
  async (row, given, [locale, currency, timeZone]) => {
    const { notes } = await load(`name,price\n${row}`, { locale: undefined, ...given });
    expect(await stores()).toMatchObject([{ locale, currency, timeZone }]);
    expect(notes).toEqual([expect.stringContaining(`currency ${currency}`)]);
  },
);

test('a new store whose file shows nothing is like the other stores', async () => {
  await load('name,price\nWhole Milk,1.00', { locale: 'en-AU', timeZone: 'Australia/Perth' });
  await load('name,price\nWhole Milk,1.00', { locale: undefined, store: 'Depot' });
  expect((await stores())[1]).toMatchObject({ currency: 'AUD', timeZone: 'Australia/Perth' });
});

test.each([
  [{ store: undefined }, 'Give --store NAME'],
  [{ currency: 'EUR' }, 'the currency of Corner Shop is GBP'],
  [{ currency: 'pounds' }, '--currency'],
  [{ timeZone: 'Mars/Olympus' }, '--time-zone "Mars/Olympus"'],
  [{ locale: 'not a locale' }, '--locale'],
  [{ encoding: 'morse' }, '--encoding'],
  [{ validTo: '14.3.2027' }, '--valid-to "14.3.2027": write the day as YYYY-MM-DD'],
  [{ map: { cost: 'price' } }, 'the fields are store, id, name'],
])('%j is refused', async (options, message) => {
  await load('name,price\nTea,1.00');
  expect((await load('name,price\nTea,2.00', options)).refusal.message).toContain(message);
  expect(await offers()).toMatchObject([{ price: 100 }]);
});

test('one name in two stores is classified by each locale', async () => {
  await load('name,price\nSalt,1.00', { store: 'North' });
  await load('name,price\nSalt,1.00', { store: 'South', locale: 'en-US' });
  await load('store,name,price\nNorth,Chips,1.00\nSouth,Chips,2.00', { store: undefined });

  const [british, american] = await offers();
  expect(british.kinds).not.toEqual(american.kinds);
});

test('a remark in the store column makes no store', async () => {
  await load('store,name,price\nNorth,Tea,1.00\nPrices include tax', { store: undefined });
  expect(await stores()).toMatchObject([{ name: 'North' }]);
});

test('a renamed store keeps its offers, and its old name is free again', async () => {
  await load('name,price\nTea,1.00');
  await edit({ name: 'Depot', active: false });
  expect(await load('name,price\nTea,1.00', { store: 'Depot' })).toMatchObject({
    sources: [{ unchanged: 1 }],
    notes: [expect.stringContaining('deactivated')],
  });
  expect((await load('name,price\nTea,2.00')).stores).toMatchObject([{ created: true }]);
  expect(await edit({ name: 'DEPOT' })).toMatchObject({ code: 'bad-option' });
  expect(await edit({ currency: 'JPY' })).toMatchObject({ code: 'wrong-currency' });
  expect(await edit({}, 'Nowhere')).toMatchObject({ code: 'not-found' });
});

test("kinds from another release's lexicon are redone once, with the retailer's themes kept", async () => {
  await load('name,price,category,themes\nWhole Milk 1 l,1.09,Chilled,Local');
  const before = await offers();
  const age = () =>
    query(
      `update offers set kinds = '{old}', category = 'other', themes = '{}', search = ''; update stores set classifier_version = 'old'`,
    );
  expect(before[0]).toMatchObject({ category: 'dairy', themes: expect.arrayContaining(['local']) });

  await age();
  await Promise.all([reclassifyStores(database().db), reclassifyStores(database().db)]);
  expect([await offers(), (await stores())[0].revision]).toEqual([before, 2]);

  await age();
  await load('name,price\nYeast,0.50', thisWeek);
  expect((await offers())[0]).toEqual(before[0]);
});

test('sources that are late, frozen or ended stand out', async () => {
  const tea = (source, day, options) =>
    load('name,price\nTea,1.00', { source, now: noon(day), ...options });
  await tea('frozen', '2027-03-01');
  await tea('ended', '2027-03-10', thisWeek);
  await tea('late', '2027-03-10');
  await tea('frozen', '2027-03-19');
  await tea('ok', '2027-03-19');

  const ages = await sourceAges(database().db, new Date(noon('2027-03-20')));

  expect(ages.map(({ state }) => state)).toEqual(['ended', 'frozen', 'late', 'ok']);
  expect(ages[1]).toMatchObject({
    offers: 1,
    importedDaysAgo: 1,
    changedDaysAgo: 19,
    lastDay: '2027-04-02',
  });
});
