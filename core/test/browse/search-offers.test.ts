import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchOffers } from '../../src/browse/search-offers';
import { meetsQuery, readQuery, searchTokens } from '../../src/matching/search';
import { anyOffers, days } from '../support/any-offers';
import { anOffer, indexOf } from '../support/offers';
import { now } from '../trip/shop';

const options = { locale: 'en', limit: 100, now };

test('the thing itself comes first, also when it is half typed', () => {
  const stores = [
    indexOf([anOffer('Butter Beans', 50), anOffer('Milk', 90)]),
    indexOf([anOffer('Hillside Salted Butter 250 g', 199)]),
  ];
  const search = (query: string, limit = 9) =>
    searchOffers(stores, { ...options, query, limit }).map(({ name }) => name);
  expect(search('butter')).toEqual(['Hillside Salted Butter 250 g', 'Butter Beans']);
  expect(search('butt', 1)).toEqual(['Hillside Salted Butter 250 g']);
  expect(search('🙂')).toEqual([]);
});

test.each([
  ['another language', 'Käse', 'de-DE', 'Mature Cheddar 350 g'],
  ['a synonym', 'zucchini', 'en', 'Courgettes 500 g'],
  ['a typo', 'bananna', 'en', 'Bananas 5 Pack'],
  ['an amount', '2 zorbex', 'en', 'Zorbex'],
])('a query with %s finds what the same basket term matches', (_, query, locale, expectedName) => {
  const names = ['Mature Cheddar 350 g', 'Courgettes 500 g', 'Bananas 5 Pack', 'Zorbex'];
  const index = indexOf(names.map((name) => anOffer(name, 100)));

  const offers = searchOffers([index], { ...options, query, locale });

  expect(offers.map(({ name }) => name)).toEqual([expectedName]);
});

test('any query finds what a plain scan does', () => {
  const anyQuery = fc.constantFrom(
    'm',
    'milk',
    'organic but',
    'zoes',
    'brookfield ham',
    'dairy',
    '3,5%',
    '250 g',
    '330',
    'other',
  );
  fc.assert(
    fc.property(anyOffers, anyQuery, fc.constantFrom(...days), (offers, text, day) => {
      const query = readQuery(text);
      const scanned = offers.filter(
        (offer) =>
          query &&
          meetsQuery(query, searchTokens(offer)) &&
          offer.validFrom <= day &&
          day <= offer.validTo,
      );
      const found = searchOffers([indexOf(offers)], { ...options, query: text, day });
      expect(found.map(({ id }) => id).sort()).toEqual(scanned.map(({ id }) => id).sort());
    }),
    { seed: 3 },
  );
});
