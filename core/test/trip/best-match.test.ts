import { describe, expect, test } from 'vitest';
import { costOf, pricingOf } from '../../src/trip/cost';
import { anOffer } from '../support/offers';
import { buy, promoted } from './shop';

const perKg = { pricedPer: { value: 1, measure: 'kg' as const } };

describe('the best match', () => {
  test('has the lowest unit price, times the quantity', () => {
    const offers = [anOffer('Butter 250 g', 199), anOffer('Butter 200 g', 179)];
    expect(buy(offers, 'butter', { quantity: 2 })).toMatchObject({
      offer: { name: 'Butter 250 g' },
      packs: 2,
      cost: 398,
      unitCost: 796,
    });
  });

  test('is a bulk pack only where she asks for that much, or nothing is smaller', () => {
    const sack = anOffer('Potatoes 7.5 kg', 449);
    const offers = [sack, anOffer('Potatoes 1 kg', 129)];
    expect(buy(offers, 'potatoes')?.cost).toBe(129);
    expect(buy(offers, '6 kg potatoes')).toMatchObject({ packs: 1, cost: 449 });
    expect(buy([sack], 'potatoes')?.cost).toBe(449);
  });

  test('weighs pieces by their typical weight', () => {
    expect(buy([anOffer('Apple each', 45), anOffer('Apples 1 kg', 199)], 'apples')?.cost).toBe(199);
  });

  test('takes singular produce for one piece', () => {
    expect(buy([anOffer('Gala Apple', 45), anOffer('Apples 1 kg', 199)], 'apples')?.cost).toBe(199);
  });

  test('takes an unknown size for the usual amount, and shows no unit price for it', () => {
    const sized = anOffer('Butter 250 g', 199);
    expect(buy([sized, anOffer('Butter', 189)], 'butter')).toMatchObject({
      cost: 189,
      unitCost: null,
      offer: { size: null },
    });
    expect(buy([sized, anOffer('Butter', 209)], 'butter')?.cost).toBe(199);
  });

  test('goes by the count where a kind is counted and the name also gives a weight', () => {
    expect(
      buy([anOffer('Eggs 6 Pack 330g', 150), anOffer('Eggs 15 Pack 800g', 240)], 'eggs')?.cost,
    ).toBe(240);
  });

  test('goes by unit price for words that the lexicon lacks', () => {
    expect(buy([anOffer('Zorbex 200 g', 150), anOffer('Zorbex 500 g', 250)], 'zorbex')?.cost).toBe(
      250,
    );
  });
});

describe('a stated amount', () => {
  test('is covered by the cheapest whole packs', () => {
    const offers = [anOffer('Milk 1 l', 109), anOffer('Milk 2 l', 249)];
    expect(buy(offers, '2 l milk')).toMatchObject({
      offer: { name: 'Milk 1 l' },
      packs: 2,
      cost: 218,
    });
    expect(buy(offers, '1.5 l milk', { quantity: 2 })).toMatchObject({ packs: 3, cost: 327 });
  });

  test('counts pieces where it has no unit', () => {
    expect(buy([anOffer('Lemon each', 40)], '2 lemons')).toMatchObject({ packs: 2, cost: 80 });
    expect(buy([anOffer('Eggs 6 Pack', 150)], '12 eggs')).toMatchObject({ packs: 2, cost: 300 });
  });

  test('counts packs of what has no pieces', () => {
    expect(buy([anOffer('Milk 1 l', 109)], '3 milk')).toMatchObject({ packs: 3, cost: 327 });
  });

  test('counts the cans in a multipack, and does not pay for a surplus', () => {
    const offers = [anOffer('Lager 4 x 440ml', 400), anOffer('Lager 12 x 440ml', 1000)];
    expect(buy(offers, '6 beers')).toMatchObject({ packs: 2, cost: 800 });
    expect(buy(offers, '10 beers')).toMatchObject({ packs: 1, cost: 1000 });
  });

  test('counts whole packs where she says so, and tins of what is tinned', () => {
    expect(buy([anOffer('Eggs 6 Pack', 150)], '2 boxes of eggs')?.cost).toBe(300);
    expect(buy([anOffer('Chopped Tomatoes 400 g', 45)], '2 tinned tomatoes')?.cost).toBe(90);
  });

  test("allows for a label's rounding", () => {
    expect(buy([anOffer('Milk 2.27 l', 165)], '4 pints milk')?.packs).toBe(1);
  });

  test('prefers packs that are known to cover it', () => {
    expect(buy([anOffer('Milk', 60), anOffer('Milk 2 l', 249)], '2 l milk')?.cost).toBe(249);
  });
});

describe('goods sold by weight', () => {
  test('7.90 per kg is cheaper than 0.99 per 100 g', () => {
    const per100g = { pricedPer: { value: 0.1, measure: 'kg' as const } };
    expect(buy([anOffer('Ham', 99, per100g), anOffer('Ham', 790, perKg)], 'ham')).toMatchObject({
      offer: { price: 790 },
      unitCost: 790,
    });
  });

  test('about 400 g at 19.90 per kg cost about 7.96', () => {
    expect(buy([anOffer('Salmon (about 400 g)', 1990, perKg)], 'salmon')).toMatchObject({
      cost: 796,
      weighed: { value: 0.4, measure: 'kg' },
    });
  });

  test('are weighed out to a stated amount, and cost the same on the list', () => {
    const ham = anOffer('Ham', 1000, perKg);
    const match = buy([ham], '330 g ham');
    expect(match).toMatchObject({ packs: 1, cost: 330 });
    expect(costOf(pricingOf(ham, match?.weighed), 1, false)).toBe(330);
  });
});

describe('promotions', () => {
  test.each([
    [1, 150, false],
    [2, 300, false],
    [3, 300, true],
    [4, 450, true],
  ])('%i at 1.50 with "3 for 3.00" cost %i', (quantity, cost, usesMultibuy) => {
    expect(
      buy([anOffer('Pasta 500 g', 150, promoted('3 for 3.00'))], 'pasta', { quantity }),
    ).toMatchObject({ cost, usesMultibuy });
  });

  test('a multibuy wins once it is reached', () => {
    const offers = [
      anOffer('Pasta 500 g', 150, promoted('3 for 3.00')),
      anOffer('Pasta 500 g', 120),
    ];
    expect(buy(offers, 'pasta', { quantity: 2 })?.cost).toBe(240);
    expect(buy(offers, 'pasta', { quantity: 3 })?.cost).toBe(300);
  });

  test('one of "2 for 5.00" with no single price costs 2.50, with the wording', () => {
    expect(buy([anOffer('Pasta', null, promoted('2 for 5.00'))], 'pasta')).toMatchObject({
      cost: 250,
      offer: { promotion: { text: '2 for 5.00' } },
    });
  });

  test.each([
    ['Buy 1 Get 1 Free', [200, 200, 400, 400]],
    ['BOGO 50%', [200, 300, 500, 600]],
    ['3 for 2', [200, 400, 400, 600]],
    ['2 for £5', [200, 400, 600, 800]],
  ])('one to four at 2.00 with "%s" cost %j', (wording, costs) => {
    const offer = anOffer('Pasta', 200, promoted(wording));
    expect([1, 2, 3, 4].map((packs) => costOf(offer, packs, false))).toEqual(costs);
  });

  test("a card price counts only with that store's card", () => {
    const offers = [anOffer('Pasta', 199, { regularPrice: 249, cardPrice: 149 })];
    expect(buy(offers, 'pasta')).toMatchObject({ cost: 199, usesCard: false });
    expect(buy(offers, 'pasta', { hasCard: true })).toMatchObject({ cost: 149, usesCard: true });
  });

  test("so does a card holders' multibuy", () => {
    const offers = [anOffer('Pasta', 200, promoted('2 for £3 with card'))];
    expect(buy(offers, 'pasta', { quantity: 2 })?.cost).toBe(400);
    expect(buy(offers, 'pasta', { quantity: 2, hasCard: true })).toMatchObject({
      cost: 300,
      usesCard: true,
      usesMultibuy: true,
    });
  });
});
