import { expect, test } from 'vitest';
import { findMatchingRows, termAt } from '../../src/browse/term-rows';
import { matches } from '../../src/matching/match';
import { anOffer, indexOf } from '../support/offers';

const stores = {
  'en-GB': {
    prefixes: ['', 'Organic', "Zoë's", 'Blue-Hill', 'Lactose Free', '3,5 %', 'Inorganic'],
    products: ['Milk', 'Whole Milk 1 l', 'Butter'],
  },
  'de-DE': {
    prefixes: ['', 'Bio', 'Laktosefreie', 'Müllerhof', 'Weißenbach', '3,5%'],
    products: ['Milch', 'Biomilch', 'Vollmilch 1 l'],
  },
};

test.each([
  ['en-GB', 'organic milk'],
  ['en-GB', 'zoes milk'],
  ['en-GB', 'blue hill milk'],
  ['en-GB', '3.5% milk'],
  ['en-GB', 'brookfield milk'],
  ['en-GB', 'zoes'],
  ['de-DE', 'Bio Milch'],
  ['de-DE', 'Muellerhof Milch'],
  ['de-DE', 'Weissenbach Milch'],
] as const)('in %s, the word index finds the same rows for "%s" as a scan', (locale, text) => {
  const { prefixes, products } = stores[locale];
  const names = prefixes.flatMap((prefix) => products.map((name) => `${prefix} ${name}`.trim()));
  const offers = [null, 'Brookfield Farm'].flatMap((brand) =>
    names.map((name) => anOffer(name, 100, { brand, locale })),
  );
  const index = indexOf(offers, { locale });
  const term = termAt(index, text, locale);
  const expectedRows = [...offers.keys()].filter((row) => matches(term, index.offerAt(row)));

  expect(expectedRows).not.toEqual([]);
  expect(findMatchingRows(index, term)).toEqual(expectedRows);
});
