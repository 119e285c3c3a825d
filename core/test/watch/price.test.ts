import { expect, test } from 'vitest';
import { readPromotion } from '../../src/catalog/promotion-wording';
import { improvesOn } from '../../src/watch/price';
import { meetsTarget, targetMeasure } from '../../src/watch/target';
import { anOffer } from '../support/offers';

const reader = { store: { locale: 'en-GB' }, locale: 'en', hasCard: false };
const coffee = (price, fields?) => anOffer('Ground Coffee 500 g', price, fields);
const promoted = (text) => ({ promotion: readPromotion(text, 'GBP') });
const meets = (offer, term, price, per, hasCard = false) =>
  meetsTarget(offer, { term, target: { price, per } }, { ...reader, hasCard });

test('a target is met at its price and not a penny above, by pack or by unit', () => {
  expect([399, 398].map((price) => meets(coffee(399), 'coffee', price, 'pack'))).toEqual([
    true,
    false,
  ]);
  expect([798, 797].map((price) => meets(coffee(399), 'coffee', price, 'unit'))).toEqual([
    true,
    false,
  ]);
});

test('a card price meets a target only for a shopper with the card', () => {
  const offer = coffee(499, { cardPrice: 349 });
  expect(meets(offer, 'coffee', 400, 'pack')).toBe(false);
  expect(meets(offer, 'coffee', 400, 'pack', true)).toBe(true);
  expect(meets(offer, 'coffee', 700, 'unit', true)).toBe(true);
});

test('a target by unit is in the measure of the term, so the price of a piece is not taken for that of a kilogram', () => {
  expect(
    ['coffee', 'milk', 'eggs', 'zorbleflax'].map((term) => targetMeasure(term, reader)),
  ).toEqual(['kg', 'l', 'piece', 'kg']);
  const sachets = anOffer('Ground Coffee', 300, { size: { value: 10, measure: 'piece' } });
  expect(meets(sachets, 'coffee', 1000, 'unit')).toBe(false);
});

test('goods sold by weight meet a target by their stated measure', () => {
  const ham = anOffer('Ham', 99, { pricedPer: { value: 0.1, measure: 'kg' } });
  expect([990, 989].map((price) => meets(ham, 'ham', price, 'unit'))).toEqual([true, false]);
});

test('an offer with no price, or by unit with no size, meets no target', () => {
  expect(meets(coffee(null), 'coffee', 9999, 'pack')).toBe(false);
  expect(meets(anOffer('Ground Coffee', 199), 'coffee', 9999, 'unit')).toBe(false);
  expect(meetsTarget(coffee(null), { term: 'coffee', target: null }, reader)).toBe(true);
});

test.each([
  ['a cut', coffee(149), coffee(150), true],
  ['the same price', coffee(150), coffee(150), false],
  ['a rise', coffee(151), coffee(150), false],
  ['a new multibuy', coffee(150, promoted('3 for 3.00')), coffee(150), true],
  ['the end of a multibuy', coffee(150), coffee(150, promoted('3 for 3.00')), false],
  ['a cut in place of a multibuy', coffee(120), coffee(150, promoted('3 for 3.00')), true],
  ['a promotion with no price', coffee(null, promoted('Buy 1 Get 1 Free')), coffee(150), true],
  [
    'that promotion again',
    coffee(null, promoted('Buy 1 Get 1 Free')),
    coffee(null, promoted('Buy 1 Get 1 Free')),
    false,
  ],
  ['a price that went missing', coffee(null), coffee(150), false],
])('whether %s improves on the earlier offer', (_name, offer, earlier, improves) => {
  expect(improvesOn(offer, earlier, false)).toBe(improves);
});
