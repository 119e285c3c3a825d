import { expect, test } from 'vitest';
import { entryCost, entryStanding, groupList } from '../../src/shopper/list';
import { offerSnapshot, plainSnapshot } from '../../src/shopper/snapshot';
import { compareBasket } from '../../src/trip/compare';
import { anOffer, aStore, indexOf } from '../support/offers';
import { adding, idOf } from './any-edits';

const north = aStore({ name: 'North' });
const east = aStore({ name: 'East', currency: 'NZD', timeZone: 'Pacific/Auckland' });

const entryOf = (snapshot, fields = {}) =>
  adding('list', idOf(1), '', { ...snapshot, ...fields }).record;
const saved = (offer, store = north, fields = {}) => entryOf(offerSnapshot(offer, store), fields);

test('groups go by store name with running totals, and no entry without a price counts as 0', () => {
  const groups = groupList(
    [
      entryOf(plainSnapshot('salt')),
      saved(anOffer('Butter 250 g', 199), north, { quantity: 2 }),
      saved(anOffer('Crisps', null), east),
      saved(anOffer('Whole Milk 1 l', 109), north, { bought: true }),
      entryOf(plainSnapshot('saffron', north)),
    ],
    [],
  );
  expect(groups).toMatchObject([
    { store: { name: 'East', currency: 'NZD' }, total: null, unpricedCount: 1 },
    {
      storeId: north.id,
      total: 507,
      openTotal: 398,
      boughtTotal: 109,
      boughtCount: 1,
      unpricedCount: 1,
    },
    { storeId: null, total: null },
  ]);
});

test('a multibuy counts once it is reached', () => {
  const promotion = {
    text: '3 for 3.00',
    rule: { type: 'multibuy', count: 3, price: 300 },
    needsCard: false,
  };
  const offer = anOffer('Yogurt', 150, { promotion });
  expect(
    [1, 2, 3, 4].map((quantity) => entryCost(saved(offer, north, { quantity }), false)),
  ).toEqual([150, 300, 300, 450]);
});

test("a card price counts only with that store's card", () => {
  const entries = [saved(anOffer('Butter 250 g', 199, { cardPrice: 149 }))];
  expect(groupList(entries, [east.id])[0].total).toBe(199);
  expect(groupList(entries, [north.id])[0].total).toBe(149);
});

test('a saved trip totals what its card did, with amounts and goods sold by weight', () => {
  const index = indexOf([
    anOffer('Whole Milk 1 l', 109),
    anOffer('Chicken Breast', 990, { pricedPer: { value: 1, measure: 'kg' } }),
  ]);
  const items = [
    { term: '2 l milk', quantity: 60 },
    { term: '300 g chicken breast', quantity: 2 },
  ];
  const [card] = compareBasket([index], {
    items,
    cardStoreIds: [],
    locale: 'en',
    now: new Date('2027-03-10'),
  }).stores;
  const entries = card.matches.map(({ offer, weighed, packs }) =>
    entryOf(offerSnapshot(offer, north, weighed), { quantity: packs }),
  );
  expect([groupList(entries, [])[0].total, card.total]).toEqual([13_674, 13_674]);
});

test("an entry ends at midnight in its store's time zone", () => {
  const entry = saved(
    anOffer('Butter', 199, { validFrom: '2027-02-22', validTo: '2027-02-28' }),
    east,
  );
  const at = (time) => entryStanding(entry, new Date(`${time}+13:00`));
  expect(['2027-02-21T23:30', '2027-02-28T23:30', '2027-03-01T00:00'].map(at)).toEqual([
    'coming',
    'current',
    'ended',
  ]);
  expect(entryStanding(entryOf(plainSnapshot('salt')), new Date('2099-01-01'))).toBe('current');
});

test('an offer can be saved however long its texts are', () => {
  const long = `a${'🥛'.repeat(2000)}`;
  const promotion = { text: long, rule: null, needsCard: false };
  const entry = saved({
    ...anOffer('Milk', 109),
    name: long,
    brand: long,
    imageUrl: long,
    promotion,
  });
  expect(entry).toMatchObject({ snapshotName: long.slice(0, 499), details: { imageUrl: null } });
});
