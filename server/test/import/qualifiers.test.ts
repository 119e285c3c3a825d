import { describe, expect, test } from 'vitest';
import { useCatalog } from './support';

const { load, offers } = useCatalog();

const perPound = { pricedPerValue: expect.closeTo(0.4536, 3), pricedPerMeasure: 'kg' };
const twoForFive = { rule: { type: 'multibuy', count: 2, price: 500 } };

async function importOffer(row) {
  await load([{ name: 'Jam', ...row }], { locale: 'en-US' });
  const [offer] = await offers();
  return offer;
}

describe('text in the price cell', () => {
  test.each([
    ['$3.99lb', { price: 399, ...perPound }],
    ['$1.99/lb $4.39/kg', { price: 199, ...perPound }],
    ['$1.20 each (est.)', { price: 120, promotion: null }],
    ['$2 Was $3', { price: 200 }],
    ['$2.99/lb with card', { price: null, cardPrice: 299, ...perPound }],
    ['Member price $2.99', { price: null, cardPrice: 299 }],
    ['$2.50 ea when you buy 2', { price: 250, promotion: twoForFive }],
    ['2 for $5 or $2.99 each', { price: 299, promotion: twoForFive }],
    ['$3 each or 2 for $5', { price: 300, promotion: twoForFive }],
    ['Starting at $3.99', { price: 399, promotion: { text: 'Starting at $3.99' } }],
  ])('"%s" is a price', async (price, expected) => {
    expect(await importOffer({ price })).toMatchObject(expected);
  });

  test.each(['Save $2.00', '$2.00 off with card', '$2.00 reward with card'])(
    '"%s" is wording without a price',
    async (text) => {
      const expected = { price: null, cardPrice: null, promotion: { text } };
      expect(await importOffer({ price: text })).toMatchObject(expected);
    },
  );

  test.each(['500 g', '12 oz', '$2.99-$4.99', '$5 voucher when you buy 2'])(
    '"%s" is skipped',
    async (price) => {
      const report = await load([{ name: 'Jam', price }], { locale: 'en-US' });
      expect(report.skipped).toMatchObject([{ code: 'bad-price' }]);
    },
  );

  test('a card price column may repeat the name of the card', async () => {
    const offer = await importOffer({ price: '2.00', card_price: 'Clubcard Price $1.50' });
    expect(offer).toMatchObject({ price: 200, cardPrice: 150 });
  });
});

describe('text in the columns before and after the price', () => {
  test.each([
    ['2/$', '', { price: 250, promotion: twoForFive }],
    ['SALE 2 for', '', { price: 250, promotion: twoForFive }],
    ['2/', 'or $2.99 ea.', { price: 299, promotion: twoForFive }],
    ['2/', 'with card', { price: null, promotion: { ...twoForFive, needsCard: true } }],
    ['1/', '', { price: 500, promotion: null }],
    ['SAVE', '', { price: null, promotion: { text: 'SAVE $5.00' } }],
    ['', '% off', { price: null, promotion: { text: '5% off' } }],
    ['', '/lb $11.02/kg', { price: 500, ...perPound, promotion: null }],
    ['', '/lb with card', { price: null, cardPrice: 500, ...perPound }],
    ['Buy 1 Get 1 Free', '', { price: 500, promotion: { rule: { type: 'buy-get' } } }],
    ['Must buy 3', 'Ea.', { price: 500, promotion: { rule: { count: 3, price: 1500 } } }],
    ['', 'limit 4', { price: 500, promotion: { text: '$5.00 limit 4', rule: null } }],
  ])('"%s" 5.00 "%s"', async (prefix, suffix, expected) => {
    const row = { pre_price_text: prefix, price: '5.00', post_price_text: suffix };
    expect(await importOffer(row)).toMatchObject(expected);
  });

  test('the regular price applies without the card', async () => {
    const row = { price: '5.00', original_price: '7.00', post_price_text: 'with card' };
    expect(await importOffer(row)).toMatchObject({
      price: 700,
      regularPrice: null,
      cardPrice: 500,
    });
  });

  test('a regular price above the multibuy total is dropped', async () => {
    const row = { pre_price_text: '2/', price: '5.00', original_price: '6.98' };
    expect(await importOffer(row)).toMatchObject({ price: 250, regularPrice: null });
  });

  test('a promotion in the prefix column needs no price', async () => {
    const offer = await importOffer({ pre_price_text: 'Buy 1 Get 1 Free', price: '' });
    expect(offer).toMatchObject({ price: null, promotion: { rule: { type: 'buy-get' } } });
  });
});
