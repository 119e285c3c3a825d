import { describe, expect, test } from 'vitest';
import { searchOffers } from '../../src/browse/search-offers';
import { anOffer, indexOf } from '../support/offers';
import { compare, now, promoted } from './shop';

const storeWith = (prices: Record<string, number>, currency = 'GBP') =>
  indexOf(
    Object.entries(prices).map(([name, price]) => anOffer(name, price)),
    { currency },
  );

describe('cards', () => {
  test('go by most matches and then lowest total, with no matches last', () => {
    const stores = [
      storeWith({}),
      storeWith({ Milk: 50 }),
      storeWith({ Milk: 120, Salt: 60 }),
      storeWith({ Milk: 100, Salt: 50 }),
    ];
    expect(compare(stores, ['milk', 'Salt']).stores).toMatchObject([
      { total: 150, unmatched: [], likeForLike: null },
      { total: 180, unmatched: [] },
      { total: 50, unmatched: ['Salt'] },
      { matches: [], unmatched: ['milk', 'Salt'], likeForLike: null },
    ]);
  });

  test('show an offer with no price, which is searchable but in no total', () => {
    const store = indexOf([
      anOffer('Bacon', null, promoted('Buy 1 Get 1 Free')),
      anOffer('Milk', 100),
    ]);
    expect(compare([store], ['bacon', 'milk']).stores[0]).toMatchObject({
      total: 100,
      matches: [{ term: 'milk' }],
      unmatched: ['bacon'],
      unpriced: [{ term: 'bacon', offer: { name: 'Bacon', price: null } }],
    });
    expect(searchOffers([store], { query: 'bacon', locale: 'en', limit: 5, now })).toHaveLength(1);
  });

  test('in different currencies are not ranked together', () => {
    const stores = [
      storeWith({ Milk: 100, Salt: 50 }),
      storeWith({ Milk: 90 }, 'EUR'),
      storeWith({ Milk: 120 }),
    ];
    expect(compare(stores, ['milk', 'salt'])).toMatchObject({
      mixedCurrencies: true,
      stores: [{ currency: 'GBP' }, { currency: 'GBP' }, { currency: 'EUR', likeForLike: null }],
      verdict: { type: 'cheapest', saving: 20 },
      twoStops: null,
    });
  });
});

describe('the verdict', () => {
  const verdict = (...stores: Record<string, number>[]) =>
    compare(
      stores.map((prices) => storeWith(prices)),
      ['milk', 'coffee', 'salt'],
    ).verdict;

  test('does not call the first card cheaper when another is, on what both have', () => {
    const a = storeWith({ Milk: 100, Coffee: 600 });
    const b = storeWith({ Milk: 120, Salt: 50 });
    expect(compare([a, b], ['milk', 'coffee', 'salt'])).toMatchObject({
      stores: [
        { storeId: b.store.id, total: 170 },
        {
          storeId: a.store.id,
          likeForLike: { sized: null, unsized: { stands: 'cheaper', by: 20, items: 1 } },
        },
      ],
      verdict: {
        type: 'cheaper-elsewhere',
        otherStoreId: a.store.id,
        saving: 20,
        items: 1,
        basis: 'pack',
        leadsBy: 'total',
      },
    });
  });

  test('compares equal amounts', () => {
    expect(verdict({ 'Coffee 250 g': 300 }, { 'Coffee 500 g': 500 })).toMatchObject({
      type: 'cheaper-elsewhere',
      saving: 50,
      basis: 'amount',
    });
  });

  test('rests on the items of known size where the others agree', () => {
    expect(
      verdict({ 'Milk 1 l': 100, Coffee: 300 }, { 'Milk 1 l': 120, Coffee: 500 }),
    ).toMatchObject({ type: 'cheapest', saving: 20, items: 1, basis: 'amount' });
  });

  test('is open where unknown sizes could turn it, or nothing is shared', () => {
    expect(
      verdict({ 'Milk 1 l': 100, Coffee: 500 }, { 'Milk 1 l': 120, Coffee: 300 }),
    ).toMatchObject({ type: 'unclear', reason: 'unknown-sizes' });
    expect(verdict({ Milk: 100 }, { Salt: 50 })).toMatchObject({
      type: 'unclear',
      reason: 'nothing-shared',
    });
  });

  test('names no winner in a tie, with one store, or with no matches', () => {
    expect(verdict({ 'Milk 1 l': 100 }, { 'Milk 2 l': 200 }).type).toBe('tie');
    expect(verdict({ Milk: 100 }, {}).type).toBe('only-store');
    expect(verdict({}, {}).type).toBe('no-matches');
    expect(verdict().type).toBe('no-matches');
  });
});

describe('two stops', () => {
  const twoStops = (...stores: Record<string, number>[]) =>
    compare(
      stores.map((prices) => storeWith(prices)),
      ['milk', 'coffee', 'salt'],
    ).twoStops;

  test('cost 5.00 and save 1.00 where one stop costs 6.00', () => {
    const a = storeWith({ 'Milk 1 l': 100, 'Coffee 500 g': 600 });
    const b = storeWith({ 'Milk 1 l': 200, 'Coffee 500 g': 400 });
    expect(compare([a, b], ['milk', 'coffee'])).toMatchObject({
      stores: [{ total: 600 }, { total: 700 }],
      twoStops: {
        stops: [
          { storeId: b.store.id, terms: ['coffee'], total: 400 },
          { storeId: a.store.id, terms: ['milk'], total: 100 },
        ],
        total: 500,
        likeForLike: { sized: { stands: 'cheaper', by: 100, items: 1 }, unsized: null },
        adds: null,
      },
    });
  });

  test('say what they add, and what neither store has', () => {
    expect(twoStops({ Milk: 100 }, { Coffee: 400 })).toMatchObject({
      total: 500,
      adds: { terms: ['coffee'], cost: 400 },
      unmatched: ['salt'],
    });
  });

  test('may leave out the first card', () => {
    expect(
      twoStops({ Milk: 300, Coffee: 300 }, { Milk: 100, Coffee: 900 }, { Milk: 900, Coffee: 100 }),
    ).toMatchObject({
      total: 200,
      likeForLike: { unsized: { by: 400, items: 2 } },
    });
  });

  test('are not offered for a few pence, or for a pack that is only smaller', () => {
    expect(twoStops({ Milk: 100, Coffee: 600 }, { Milk: 110, Coffee: 400 })).toBeNull();
    expect(
      twoStops({ 'Milk 1 l': 100, 'Coffee 500 g': 400 }, { 'Milk 1 l': 300, 'Coffee 250 g': 250 }),
    ).toBeNull();
  });
});

describe('the day', () => {
  test('a flyer price holds until Sunday, and the shelf price on Monday', () => {
    const store = indexOf([
      anOffer('Coffee', 1665),
      anOffer('Coffee', 1249, { source: 'flyer', validTo: '2027-01-10' }),
    ]);
    expect(compare([store], ['coffee'], { day: '2027-01-10' }).stores[0]?.total).toBe(1249);
    expect(compare([store], ['coffee'], { day: '2027-01-11' }).stores[0]?.total).toBe(1665);
  });

  test("a trip on Saturday has Saturday's offer, and not one that ends on Friday", () => {
    const saturday = '2027-01-09';
    const store = indexOf([
      anOffer('Milk', 100, { validFrom: saturday, validTo: saturday }),
      anOffer('Salt', 50, { validTo: '2027-01-08' }),
    ]);
    expect(compare([store], ['milk', 'salt']).stores[0]?.unmatched).toEqual(['milk']);
    expect(compare([store], ['milk', 'salt'], { day: saturday }).stores[0]?.unmatched).toEqual([
      'salt',
    ]);
  });

  test.each([
    ['Pacific/Auckland', '+13:00'],
    ['America/Los_Angeles', '-08:00'],
  ])('an offer that ends on the 28th is gone at midnight in %s', (timeZone, offset) => {
    const store = indexOf([anOffer('Milk', 100, { validTo: '2027-01-28' })], { timeZone });
    const matchesAt = (time: string) =>
      compare([store], ['milk'], { now: new Date(time + offset) }).stores[0]?.matches;
    expect(matchesAt('2027-01-28T23:30')).toHaveLength(1);
    expect(matchesAt('2027-01-29T00:00')).toHaveLength(0);
  });
});

describe('a swap', () => {
  const dear = anOffer('Butter 250 g', 299, { validTo: '2027-01-10' });
  const salt = anOffer('Salt', 50);
  const store = indexOf([anOffer('Butter 250 g', 199), dear, salt]);
  const cardWith = (offerId: string, day: string) =>
    compare([store], [], {
      items: [{ term: 'butter', quantity: 2, swaps: { [store.store.id]: offerId } }],
      day,
    }).stores[0];

  test('changes the total', () => {
    expect(cardWith(dear.id, '2027-01-10')).toMatchObject({
      total: 598,
      matches: [{ swapped: true, offer: { id: dear.id } }],
    });
  });

  test('lapses when its offer has ended, does not match or is gone', () => {
    const unswapped = { total: 398, matches: [{ swapped: false }] };
    expect(cardWith(dear.id, '2027-01-11')).toMatchObject(unswapped);
    expect(cardWith(salt.id, '2027-01-10')).toMatchObject(unswapped);
    expect(cardWith(anOffer('Butter', 1).id, '2027-01-10')).toMatchObject(unswapped);
  });
});
