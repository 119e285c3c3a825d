import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matches } from '../../src/matching/match';
import { readTerm } from '../../src/matching/term';
import { candidatesFor } from '../../src/trip/candidates';
import { costOf, pricingOf } from '../../src/trip/cost';
import { anyOffers, days } from '../support/any-offers';
import { anOffer, indexOf } from '../support/offers';
import { buy, compare, now } from './shop';

const seed = 3;
const terms = [
  'milk',
  'butter',
  'organic butter',
  '2 l milk',
  '300 g ham',
  '3 apples',
  'cheese',
  'zorbex',
];
const anyItems = fc.uniqueArray(
  fc.record({ term: fc.constantFrom(...terms), quantity: fc.integer({ min: 1, max: 9 }) }),
  {
    selector: ({ term }) => term,
    minLength: 1,
  },
);
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

test('the best of packs of like size is the one that a plain scan finds cheapest', () => {
  const pack = fc.record({
    grams: fc.integer({ min: 100, max: 500 }),
    price: fc.integer({ min: 50, max: 900 }),
  });
  fc.assert(
    fc.property(fc.array(pack, { minLength: 1 }), (packs) => {
      const offers = packs.map(({ grams, price }) => anOffer(`Butter ${grams} g`, price));
      expect(buy(offers, 'butter')?.offer.unitPrice).toBe(
        Math.min(...offers.map(({ unitPrice }) => Number(unitPrice))),
      );
      const covering = packs.map(({ grams, price }) => Math.ceil(1000 / grams) * price);
      expect(buy(offers, '1 kg butter')?.cost).toBeLessThanOrEqual(Math.min(...covering));
    }),
    { seed },
  );
});

test("an item's candidates are what a plain scan finds, and the first is its match", () => {
  fc.assert(
    fc.property(
      anyOffers,
      anyItems,
      fc.constantFrom(...days),
      fc.boolean(),
      (offers, items, day, hasCard) => {
        const index = indexOf(offers);
        const [card] = compare([index], [], {
          items,
          day,
          cardStoreIds: hasCard ? [index.store.id] : [],
        }).stores;
        for (const item of items) {
          const term = readTerm(item.term, { storeLocale: 'en-GB', shopperLocale: 'en' });
          const scanned = offers.filter(
            (offer) =>
              matches(term, offer) &&
              offer.validFrom <= day &&
              day <= offer.validTo &&
              costOf(offer, 1, hasCard) !== null,
          );
          const candidates = candidatesFor(index, { ...item, hasCard, locale: 'en', now, day });
          expect(candidates.map(({ offer }) => offer.id).sort()).toEqual(
            scanned.map(({ id }) => id).sort(),
          );
          expect(card?.matches.find((match) => match.term === item.term)?.offer).toEqual(
            candidates[0]?.offer,
          );
        }
      },
    ),
    { seed },
  );
});

test('a card totals what its matches cost on the list, in any order of stores', () => {
  fc.assert(
    fc.property(fc.array(anyOffers, { maxLength: 4 }), anyItems, (stores, items) => {
      const indexes = stores.map((offers) => indexOf(offers));
      const comparison = compare(indexes, [], { items });
      expect(compare(indexes.reverse(), [], { items })).toEqual(comparison);
      for (const card of comparison.stores) {
        const onList = card.matches.map(({ offer, weighed, packs }) =>
          Number(costOf(pricingOf(offer, weighed), packs, false)),
        );
        expect(card.total).toBe(sum(onList));
        expect(card.matches.length + card.unmatched.length).toBe(items.length);
      }
    }),
    { seed },
  );
});

test('two stops buy each item once, at the cost on its card, and lose none of the first card', () => {
  fc.assert(
    fc.property(fc.array(anyOffers, { minLength: 2, maxLength: 4 }), anyItems, (offers, items) => {
      const { stores, twoStops } = compare(
        offers.map((own) => indexOf(own)),
        [],
        { items },
      );
      fc.pre(twoStops !== null);
      const bought = twoStops.stops.flatMap((stop) =>
        stores.flatMap((card) =>
          card.matches.filter(
            ({ term }) => card.storeId === stop.storeId && stop.terms.includes(term),
          ),
        ),
      );
      expect(twoStops.total).toBe(sum(bought.map(({ cost }) => cost)));
      expect([...bought.map(({ term }) => term), ...twoStops.unmatched].sort()).toEqual(
        items.map(({ term }) => term).sort(),
      );
      expect(stores[0]?.unmatched).toEqual(expect.arrayContaining(twoStops.unmatched));
      expect(twoStops.stops.every((stop) => stop.terms.length > 0)).toBe(true);
    }),
    { seed },
  );
});
