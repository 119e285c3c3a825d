import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { offersPage } from '../../src/browse/offers-page';
import { encodeStoreCopy, isStoreCopy, type StoreCopy } from '../../src/browse/store-copy';
import { StoreIndex } from '../../src/browse/store-index';
import { encodeTextColumn, TextColumnReader } from '../../src/browse/text-column';
import { anyOffers } from '../support/any-offers';
import { anOffer, aStore, indexOf } from '../support/offers';
import { compare, now } from '../trip/shop';

test('any offers come back from their stored copy, which is the same in any order', () => {
  const extras = fc.record({
    flyerId: fc.option(fc.uuid()),
    keywords: fc.array(fc.string()),
    barcode: fc.option(fc.string()),
    imageUrl: fc.option(fc.string()),
  });
  fc.assert(
    fc.property(anyOffers, fc.array(extras), (plain, more) => {
      const store = aStore();
      const offers = plain.map((offer, at) => ({ ...offer, ...more[at], storeId: store.id }));
      const text = JSON.stringify(encodeStoreCopy(offers));
      const index = new StoreIndex(store, JSON.parse(text) as StoreCopy);
      expect(index.size).toBe(offers.length);
      expect(offers.map(({ id }) => index.offer(id))).toEqual(offers);
      expect(JSON.stringify(encodeStoreCopy(offers.reverse()))).toBe(text);
    }),
    { seed: 3 },
  );
});

test('any name is decoded from its words with its exact spacing and length', () => {
  const anyName = fc.string({ unit: fc.constantFrom('a', 'é', '🎉', ' ', '%') });
  fc.assert(
    fc.property(fc.array(anyName), (names) => {
      const reader = new TextColumnReader(encodeTextColumn(names));
      expect(names.map((_, row) => [reader.getText(row), reader.getLength(row)])).toEqual(
        names.map((name) => [name, name.length]),
      );
    }),
    { seed: 3 },
  );
});

test('an id is not found across two neighbours, or with the start of another store', () => {
  const index = indexOf([
    anOffer('Milk', 100, { id: 'abcdef01-1111-1111-1111-222222222222' }),
    anOffer('Milk', 200, { id: 'abcdef01-3333-3333-3333-444444444444' }),
  ]);
  expect(index.offer('abcdef01-3333-3333-3333-444444444444')?.price).toBe(200);
  expect(index.offer('abcdef01-2222-2222-2222-333333333333')).toBeNull();
  expect(index.offer('abcdef02-3333-3333-3333-444444444444')).toBeNull();
  expect(index.offer('')).toBeNull();
});

test('a copy of another version, or something else, is not taken for a copy', () => {
  const copy = encodeStoreCopy([anOffer('Milk', 100)]);
  expect([copy, encodeStoreCopy([])].map(isStoreCopy)).toEqual([true, true]);
  expect([{ ...copy, version: 0 }, { offers: [] }, null].map(isStoreCopy)).toEqual([
    false,
    false,
    false,
  ]);
});

describe('a renewed shelf price', () => {
  const milk = { ...anOffer('Milk', 100), renewedBy: 'shelves' };

  test('leaves the copy as it was', () => {
    expect(encodeStoreCopy([{ ...milk, validTo: '2027-01-05' }])).toEqual(
      encodeStoreCopy([{ ...milk, validTo: '2027-01-19' }]),
    );
  });

  test('runs again in an index that has already been asked', () => {
    const index = new StoreIndex(aStore(), encodeStoreCopy([milk]), { shelves: '2027-01-05' });
    const counts = () => [
      compare([index], ['milk']).stores[0]?.matches.length,
      offersPage([index], { locale: 'en', limit: 9, now }).offers.length,
    ];
    expect(counts()).toEqual([0, 0]);
    index.renew({ shelves: '2027-01-19' });
    expect(counts()).toEqual([1, 1]);
    expect(index.offer(milk.id)?.validTo).toBe('2027-01-19');
    index.renew({});
    expect(counts()).toEqual([0, 0]);
  });
});
