import { searchOffers } from '@grocery/core/browse/search-offers';
import { StoreIndex } from '@grocery/core/browse/store-index';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { anOffer } from '../../../core/test/support/offers';
import { createTestServer } from '../support/server';
import { addStore } from '../support/shelves';

const english = [
  'Milk Chocolate',
  'Coconut Milk 400 ml',
  'British Whole Milk 1 l',
  'Organic Semi Skimmed Milk 2 l',
  'Organic Milk Chocolate',
  'Vine Tomatoes',
  'Chopped Tomatoes',
  'Shampoo',
  '100% Orange Juice',
  'Party_Mix 🎉',
  'Strawberries',
];
const german = [
  'Vollmilchschokolade',
  'Buttermilch',
  'Frische Vollmilch 3,5 % 1 l',
  'Bergkäse',
  'Weißwurst',
];

let server, shopper, stores;
beforeAll(async () => {
  server = await createTestServer({ now: '2027-03-10T12:00:00Z' });
  shopper = await server.signIn();
  const { db } = server;
  stores = [
    await addStore(db, [
      ...english.map((name) => anOffer(name, 100)),
      anOffer('Gold Blend', 100, { brand: 'Roastwell', keywords: ['arabica'] }),
      anOffer('Ended Milk', 100, { validTo: '2027-03-09' }),
      anOffer('Coming Milk', 100, { validFrom: '2027-03-11' }),
    ]),
    await addStore(
      db,
      german.map((name) => anOffer(name, 100, { locale: 'de-DE', validTo: null })),
      { locale: 'de-DE' },
    ),
    await addStore(db, [anOffer('Lapsed Milk', 100, { validTo: null })], {
      currentUntil: '2027-03-09',
    }),
  ];
  await addStore(db, [anOffer('Milk Elsewhere', 100)]);
});
afterAll(() => server.close());

async function search(q, limit = 50) {
  const query = new URLSearchParams({ q, limit, storeIds: stores.map(({ id }) => id) });
  return (await shopper.get(`/search?${query}`)).body.offers;
}
const namesFor = async (q) => (await search(q)).map(({ name }) => name);

test.each(['milk', 'MIL'])(
  '"%s" finds all running offers with the word, and milk itself first',
  async (q) => {
    const names = (await namesFor(q)).filter((name) => !german.includes(name));

    expect(names).toEqual([
      'British Whole Milk 1 l',
      'Organic Semi Skimmed Milk 2 l',
      'Milk Chocolate',
      'Coconut Milk 400 ml',
      'Organic Milk Chocolate',
    ]);
  },
);

test.each([
  ['roastw', ['Gold Blend']],
  ['arabica', ['Gold Blend']],
  ['strawberry', ['Strawberries']],
  ['KAESE', ['Bergkäse']],
  ['weisswurst', ['Weißwurst']],
  ['strawbery', ['Strawberries']],
  ['cheese', ['Bergkäse']],
  ['awberr', ['Strawberries']],
  ['ham', []],
  ['🎉', ['Party_Mix 🎉']],
  ['_', ['Party_Mix 🎉']],
  ['%', ['100% Orange Juice', 'Frische Vollmilch 3,5 % 1 l']],
  ["\\ ' & | ! :* (", []],
  ['  ', []],
])('"%s" finds %j', async (q, names) => {
  expect(await namesFor(q)).toEqual(names);
});

test('the server and the phone give the same offers in the same order', async () => {
  const indexes = [];
  for (const store of stores) {
    const { copy, renewals } = (await shopper.get(`/stores/${store.id}/copy`)).body;
    indexes.push(new StoreIndex(store, copy, renewals));
  }
  const pieceOfName = fc
    .tuple(
      fc.constantFrom(...english, ...german),
      fc.constantFrom(0, 0, 0, 2, 5, 8),
      fc.integer({ min: 1, max: 20 }),
    )
    .map(([name, from, length]) => [...name].slice(from, from + length).join(''));

  await fc.assert(
    fc.asyncProperty(pieceOfName, fc.constantFrom(2, 50), async (query, limit) => {
      const onPhone = searchOffers(indexes, { query, limit, locale: 'en', now: server.clock() });
      expect(await search(query, limit)).toEqual(onPhone);
    }),
    { seed: 5, numRuns: 300 },
  );
});
