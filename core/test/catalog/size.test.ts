import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { amountSchema, formatAmount, formatPer } from '../../src/catalog/measure';
import { readPack, splitPerMeasure } from '../../src/catalog/size';
import { unitPriceOf } from '../../src/catalog/unit-price';

const kg = (value: number) => ({ value, measure: 'kg' as const });
const litres = (value: number) => ({ value, measure: 'l' as const });
const pieces = (value: number) => ({ value, measure: 'piece' as const });
const sizeOf = (name: string, locale = 'en-GB') => readPack({ name }, locale).size;

describe('the size in a name', () => {
  test.each([
    ['Walnuts 100 g', kg(0.1)],
    ['Oven Chips 2.1KG', kg(2.1)],
    ['Cola 6 x 33 cl', litres(1.98)],
    ['Yogurts 6X125G', kg(0.75)],
    ['Lager 2x12x330ml', litres(7.92)],
    ['Baked Beans 415g x 4', kg(1.66)],
    ['Whole Milk 4 Pints', litres(2.273045)],
    ['Whole Milk 1.13L (2 pint)', litres(1.13)],
    ['Squash 1.386L', litres(1.386)],
    ['Rice 1,000 g', kg(1)],
    ['Lamb Joint 1.0-1.2kg', kg(1)],
    ['Crackers, 100 - 200 G', kg(0.1)],
    ['Skewers, 480/640 G', kg(0.48)],
    ['Fish Oil Omega 3 - 250ml', litres(0.25)],
    ['Beef Joint (Approx. 1.4kg)', kg(1.4)],
    ['Chickpeas 400g (240g*)', kg(0.4)],
    ['Quark 20g Protein 200g', kg(0.2)],
    ['Teabags 232g x80', kg(0.232)],
    ['Sausages 8 Pack 454g', kg(0.454)],
    ['Beans 4 Pack 415g', kg(1.66)],
    ['Lentil Soup x4 400g', kg(1.6)],
    ['Bean Burgers 4 Pack 400g', kg(0.4)],
    ['Fish Fingers x10 250g', kg(0.25)],
    ['5oz Steak Burgers x2 284g', kg(0.284)],
    ['Wafer Bar Multipack 40g 4 Pack', kg(0.16)],
    ['Lager Cans x4 440ml', litres(1.76)],
    ['Orange Drink 8 Pack 380Ml', litres(3.04)],
    ['Fabric Conditioner 42 Washes, 1.386L', litres(1.386)],
    ['DRIED YEAST 5G', kg(0.005)],
    ['SPREJ ANTIL.250 ML', litres(0.25)],
    ['Oat Bars 3 Pack 40g', pieces(3)],
    ['Ice Cream Cones x4 125ml', pieces(4)],
    ['VRECICE 60 L 20 KOM', pieces(20)],
    ['Lettuce Hearts, Twin Pack x2', pieces(2)],
    ['Lemon each', pieces(1)],
    ['Loose Bananas', pieces(1)],
    ['12 Large Free Range Eggs', pieces(12)],
    ['Eggs, Half Dozen', pieces(6)],
    ['Muffin Cases (Pack of 54)', pieces(54)],
    ['Vitamin Gummies 3-12 Years x60', pieces(60)],
    ['Nappies Size 4, 44 Nappies, 9kg-14kg', pieces(44)],
    ['Nappies Size 5 32 Pack', pieces(32)],
    ['20 Strong Bin Liners 50 Litres', pieces(20)],
  ])('%s', (name, size) => {
    expect(sizeOf(name)).toEqual(size);
  });

  test.each([
    'Nappies Size 3 4-9kg',
    'Peanut Bar 20g Protein',
    '50L Bin Bags',
    'Memory Card 128GB',
    'Smartphone A16 5G',
    'Stroller, Birth to 22kg',
    'Water Filter Jug 2.4L',
    'Soft 3 Ply Toilet Rolls',
    'Omega 3 Eggs',
    'Loose Leaf Tea',
    'Pet Bed 30 x 40',
    'Dark 70% Chocolate',
    'Jam 500 ml or Peanut Butter 1 kg',
    'Biscuits 300 g or Cookies 85 g',
  ])('%s states none', (name) => {
    expect(sizeOf(name)).toBeNull();
  });

  test.each([
    ['Tortilla Chips, 8 oz', 'en-US', kg(0.226796)],
    ['Chives, .5 oz', 'en-US', kg(0.014175)],
    ['Flour, 5 lb', 'en-US', kg(2.267962)],
    ['Milk, Half Gallon', 'en-US', litres(1.892706)],
    ['Cream, 1 pint', 'en-US', litres(0.473176)],
    ['Cream, 1 pint', 'en-GB', litres(0.568261)],
    ['Cream 10 fl oz', 'en-GB', litres(0.284131)],
    ['Cola, 12 fl. oz cans, 8 pack', 'en-US', litres(2.839056)],
    ['Banane ca. 200 g', 'de-DE', kg(0.2)],
    ['Pils 20x0,5l', 'de-DE', litres(10)],
    ['Mehl 1.000 g', 'de-DE', kg(1)],
    ['Extrawurst 10 dag', 'de-AT', kg(0.1)],
    ['Eier 10 Stück', 'de-DE', pieces(10)],
    ['Brötchen 6er-Pack', 'de-DE', pieces(6)],
    ['Wasser 6 Flaschen à 1,5 l', 'de-DE', litres(9)],
    ['Müllbeutel 35l 20 Stück', 'de-DE', pieces(20)],
  ])('%s in %s', (name, locale, size) => {
    expect(sizeOf(name, locale)).toEqual(size);
  });
});

describe('a pack', () => {
  test.each([
    ['500g (1 kg = 3,98 €)', kg(0.5)],
    ['1 Stück ca. 200 g (1 kg = 2,29 €)', kg(0.2)],
    ['6x1,5l (1 l = 0,33 €)', litres(9)],
    ['1 Stück', pieces(1)],
    ['N/A', null],
  ])('has the size of the cell %s', (sizeText, size) => {
    expect(readPack({ name: 'Ware', sizeText }, 'de-DE')).toEqual({ size, pricedPer: null });
  });

  test.each([
    ['Thunfisch 80g', '2x80g', kg(0.16)],
    ['Rapsöl 750ml', '0,75ml', litres(0.75)],
    ['Pfeffer 40 g', '0,400 kg', kg(0.04)],
    ['Kaffee 500g', '1 Stück', kg(0.5)],
  ])('named %s with the cell %s takes the surer size', (name, sizeText, size) => {
    expect(readPack({ name, sizeText }, 'de-DE').size).toEqual(size);
  });

  test('lets the unit price decide between its name and its cell', () => {
    const facts = { name: 'Brötchen 6x80g', sizeText: '6x480g', price: 239 };
    expect(readPack({ ...facts, unitPrice: { price: 498, per: kg(1) } }, 'de-DE').size).toEqual(
      kg(0.48),
    );
  });

  test('gets its size from a unit price, unless that is too rounded', () => {
    const sizeBy = (price: number, per: number) =>
      readPack({ name: 'Cheddar', price: 279, unitPrice: { price, per: kg(per) } }, 'en-GB').size;
    expect(sizeBy(797, 1)).toEqual(kg(0.35));
    expect(sizeBy(80, 0.1)).toEqual(kg(0.35));
    expect(sizeBy(8, 0.01)).toBeNull();
  });

  test('is sold by weight where its name or its price says so', () => {
    expect(readPack({ name: 'Chicken Thighs, per lb' }, 'en-US')).toEqual({
      size: null,
      pricedPer: kg(0.453592),
    });
    expect(readPack({ name: 'Ham per 100g' }, 'en-GB')).toEqual({ size: null, pricedPer: kg(0.1) });
    expect(readPack({ name: 'Steak ca. 400 g', pricedPer: kg(1) }, 'de-DE')).toEqual({
      size: kg(0.4),
      pricedPer: kg(1),
    });
    expect(readPack({ name: 'Ham 250g, £8.00 per kg' }, 'en-GB')).toEqual({
      size: kg(0.25),
      pricedPer: null,
    });
    expect(readPack({ name: 'Mangoes', pricedPer: pieces(1) }, 'en-GB')).toEqual({
      size: pieces(1),
      pricedPer: null,
    });
  });
});

test.each([
  ['£1.20/kg', { priceText: '£1.20', per: kg(1) }],
  ['(45.2p per 100ml)', { priceText: '45.2p', per: litres(0.1) }],
  ['$3.99 lb', { priceText: '$3.99', per: kg(0.453592) }],
  ['$7.99 Each', { priceText: '$7.99', per: pieces(1) }],
  ['500g (1 kg = 3,98 €)', { priceText: '3,98 €', per: kg(1) }],
  ['0,99 € je 100 g', { priceText: '0,99 €', per: kg(0.1) }],
  ['£1.48', null],
  ['2/$5', null],
])('%s parts into a price and a measure', (text, parts) => {
  expect(splitPerMeasure(text, 'en-US')).toEqual(parts);
});

describe('a unit price', () => {
  const unitPrice = (name: string, price: number | null) =>
    unitPriceOf({ price, ...readPack({ name }, 'en-GB') });

  test('is per kilogram or per litre', () => {
    expect(unitPrice('Walnuts 100 g', 249)).toEqual({ unit: 'kg', unitPrice: 2490 });
    expect(unitPrice('Cola 6 x 33 cl', 396)).toEqual({ unit: 'l', unitPrice: 200 });
    expect(unitPrice('Ham per 100 g', 99)).toEqual({ unit: 'kg', unitPrice: 990 });
  });

  test('is never guessed', () => {
    expect(unitPrice('Walnuts', 249).unitPrice).toBeNull();
    expect(unitPrice('Walnuts 100 g', null).unitPrice).toBeNull();
  });
});

test.each([
  [kg(0.5), 'en-GB', '500 g'],
  [kg(0.56699), 'en-GB', '567 g'],
  [litres(1.5), 'de-DE', '1,5 l'],
  [kg(0.453592), 'en-US', '1 lb'],
  [litres(0.354882), 'en-US', '12 fl oz'],
  [pieces(6), 'en-GB', '6'],
])('%o is shown in %s as %s', (amount, locale, text) => {
  expect(formatAmount(amount, locale)).toBe(text);
});

describe('for any input', () => {
  const seed = 3;

  test('a multipack is read back from how it is shown', () => {
    const each = fc.record({
      value: fc.integer({ min: 1, max: 400 }).map((n) => n / 100),
      measure: fc.constantFrom('kg', 'l'),
    });
    const locale = fc.constantFrom('en-GB', 'de-DE', 'en-US');
    fc.assert(
      fc.property(each, fc.integer({ min: 1, max: 24 }), locale, (amount, count, where) => {
        const size = sizeOf(`Goods ${count} x ${formatAmount(amount, where)}`, where);
        expect(size?.measure).toBe(amount.measure);
        expect(Number(size?.value) / (amount.value * count)).toBeCloseTo(
          1,
          where === 'en-US' ? 1 : 5,
        );
      }),
      { seed },
    );
  });

  test('a size is a sound amount or none', () => {
    const part = fc.constantFrom(
      ...'0|1|12|999999|,|.|/|-|x| | |g|kg|ml|pack|per|(|)|=|½|oz|or'.split('|'),
    );
    const text = fc.string({ unit: part, maxLength: 12 });
    fc.assert(
      fc.property(text, text, (name, sizeText) => {
        const { size, pricedPer } = readPack({ name, sizeText }, 'en-GB');
        const amounts = [size, pricedPer, splitPerMeasure(name, 'en-GB')?.per];
        expect(amountSchema.nullish().array().safeParse(amounts).success).toBe(true);
      }),
      { seed, numRuns: 5000 },
    );
  });
});

test.each([
  [1, 'en-US', 'kg'],
  [0.1, 'de-DE', '100 g'],
  [0.453592, 'en-CA', 'lb'],
  [0.02835, 'en-US', 'oz'],
])('a price for %s kg is per the measure that the store states, in %s', (value, locale, text) => {
  expect(formatPer({ value, measure: 'kg' }, locale)).toBe(text);
});
