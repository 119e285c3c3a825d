import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchingOffers } from '../../src/browse/matching-offers';
import { cursorSchema, offersPage } from '../../src/browse/offers-page';
import { themesOnOffer } from '../../src/browse/themes';
import type { Offer } from '../../src/catalog/offer';
import { anyOffers, days } from '../support/any-offers';
import { anOffer, indexOf } from '../support/offers';
import { now, promoted } from '../trip/shop';

const options = { locale: 'en', limit: 100, now };
const namesOf = (offers: Offer[]) => offers.map(({ name }) => name);

test('real cuts come before claimed ones, and offers with no price last', () => {
  const stores = [
    indexOf([
      anOffer('No price', null, promoted('BOGO')),
      anOffer('Shelf price', 100),
      anOffer('Deep claim', 100, { regularPrice: 900 }),
      anOffer('Small cut', 100, { priorLow: 110, validFrom: '2027-01-04' }),
    ]),
    indexOf([
      anOffer('Flyer price', 100, { source: 'flyer' }),
      anOffer('Multibuy', 100, promoted('3 for 2')),
      anOffer('Small claim', 100, { regularPrice: 120 }),
      anOffer('Deep cut', 100, { priorLow: 200, validFrom: '2027-01-04' }),
    ]),
  ];
  expect(namesOf(offersPage(stores, options).offers)).toEqual([
    'Deep cut',
    'Small cut',
    'Deep claim',
    'Small claim',
    'Multibuy',
    'Flyer price',
    'Shelf price',
    'No price',
  ]);
});

test('a cursor goes on from its place after an import', () => {
  const offers = [10, 20, 30, 40].map((price) =>
    anOffer(`Milk ${price}`, price, { regularPrice: 100 }),
  );
  const { nextCursor } = offersPage([indexOf(offers)], { ...options, limit: 2 });
  const imported = indexOf([anOffer('Milk 5', 5, { regularPrice: 100 }), ...offers.slice(2)]);
  expect(namesOf(offersPage([imported], { ...options, cursor: nextCursor }).offers)).toEqual([
    'Milk 30',
    'Milk 40',
  ]);
});

test('pages of any length hold each offer that passes the filter once', () => {
  const filters = [
    { filter: {}, passes: () => true },
    {
      filter: { category: 'dairy' as const },
      passes: (offer: Offer) => offer.category === 'dairy',
    },
    {
      filter: { theme: 'breakfast' },
      passes: (offer: Offer) => offer.themes.includes('breakfast'),
    },
    { filter: { term: 'zorbex' }, passes: (offer: Offer) => offer.name.includes('Zorbex') },
  ];
  fc.assert(
    fc.property(
      anyOffers,
      fc.constantFrom(...filters),
      fc.constantFrom(...days),
      fc.integer({ min: 1, max: 9 }),
      (offers, { filter, passes }, day, limit) => {
        const stores = [indexOf(offers.slice(0, 9)), indexOf(offers.slice(9))];
        const seen: string[] = [];
        let cursor: string | null = null;
        do {
          const page = offersPage(stores, { ...options, ...filter, day, limit, cursor });
          seen.push(...page.offers.map(({ id }) => id));
          cursor = cursorSchema.nullable().parse(page.nextCursor);
        } while (cursor);
        const running = offers.filter(
          (offer) => passes(offer) && offer.validFrom <= day && day <= offer.validTo,
        );
        expect(seen.sort()).toEqual(running.map(({ id }) => id).sort());
      },
    ),
    { seed: 3 },
  );
});

test("a term's offers go by unit price across stores, then bulk packs, then those with no price", () => {
  const stores = [
    indexOf([anOffer('Butter', null), anOffer('Butter 200 g', 179), anOffer('Butter 5 kg', 1000)]),
    indexOf([anOffer('Butter 250 g', 199), anOffer('Butter Beans', 50)]),
  ];
  expect(namesOf(matchingOffers(stores, { ...options, term: 'butter' }))).toEqual([
    'Butter 250 g',
    'Butter 200 g',
    'Butter 5 kg',
    'Butter',
  ]);
});

test("the themes on offer are those of running offers, the lexicon's first", () => {
  const stores = [
    indexOf([
      anOffer('Eggs', 100, { themes: ['advent', 'baking'] }),
      anOffer('Coal', 100, { themes: ['barbecue'], validTo: '2026-08-31' }),
    ]),
    indexOf([anOffer('Oats', 100, { themes: ['breakfast', 'baking'] })]),
  ];
  expect(themesOnOffer(stores, { now })).toEqual(['breakfast', 'baking', 'advent']);
});
