import { describe, expect, test } from 'vitest';
import { anOffer } from '../support/offers';
import { buy } from '../trip/shop';

describe('a cheaper product that only contains the term is not picked', () => {
  test('milk picks whole milk over milk chocolate and coconut milk', () => {
    const offers = [
      anOffer('Milk Chocolate 100 g', 49),
      anOffer('Coconut Milk 400 ml', 39),
      anOffer('Whole Milk 1 l', 109),
    ];
    expect(buy(offers, 'milk')?.offer.name).toBe('Whole Milk 1 l');
  });

  test('coffee picks ground coffee over filters in the coffee category', () => {
    const offers = [
      anOffer('Coffee Filters', 99, { category: 'coffee' }),
      anOffer('Ground Coffee 500 g', 599),
    ];
    expect(buy(offers, 'coffee')?.offer.name).toBe('Ground Coffee 500 g');
  });

  test.each([
    ['tomatoes', 'Vine Tomatoes 500 g'],
    ['tinned tomatoes', 'Chopped Tomatoes 400 g'],
  ])('%s picks %s', (term, expectedName) => {
    const offers = [anOffer('Chopped Tomatoes 400 g', 45), anOffer('Vine Tomatoes 500 g', 150)];
    expect(buy(offers, term)?.offer.name).toBe(expectedName);
  });

  test('bread picks a loaf over a roll', () => {
    const offers = [anOffer('Bread Roll', 25), anOffer('Farmhouse Loaf 800 g', 129)];
    expect(buy(offers, 'bread')?.offer.name).toBe('Farmhouse Loaf 800 g');
  });
});

test('the match for a misspelled term reports the correction', () => {
  expect(buy([anOffer('Bananas', 99)], 'bananna')).toMatchObject({
    offer: { name: 'Bananas' },
    corrected: 'bananas',
  });
});

describe('a secondary variety', () => {
  const spreadable = anOffer('Spreadable Butter 500 g', 199);
  const unsalted = anOffer('Unsalted Butter 250 g', 199);

  test('loses to an ordinary variety with a higher unit price', () => {
    expect(buy([spreadable, unsalted], 'butter')?.offer.name).toBe(unsalted.name);
  });

  test('is picked when no ordinary variety is offered', () => {
    expect(buy([spreadable], 'butter')?.offer.name).toBe(spreadable.name);
  });

  test('sold by count does not undercut an ordinary variety sold by weight', () => {
    const offers = [anOffer('Coffee Pods, 10 pieces', 239), anOffer('Ground Coffee 227 g', 309)];
    expect(buy(offers, 'coffee')?.offer.name).toBe('Ground Coffee 227 g');
  });
});

test('whole produce is picked over cheaper cut produce', () => {
  const offers = [anOffer('Apple Slices', 60), anOffer('Gala Apples', 150)];
  expect(buy(offers, 'apples')?.offer.name).toBe('Gala Apples');
});

test('offers of unknown size rank by price even if their kinds have different usual amounts', () => {
  const offers = [anOffer('Black Tea', 150), anOffer('Green Tea', 120)];
  expect(buy(offers, 'tea')?.offer.name).toBe('Green Tea');
});

test('a stated piece count takes precedence over a count estimated from the weight', () => {
  const offers = [anOffer('Black Tea 80 Bags 160 g', 200), anOffer('Black Tea 60 Bags 180 g', 200)];
  expect(buy(offers, 'tea')?.offer.name).toBe('Black Tea 80 Bags 160 g');
});
