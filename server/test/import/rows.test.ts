import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fields } from '../../src/import/columns/fields';
import { german, useCatalog } from './support';

const { load, offers, prices } = useCatalog();

test.each([
  ['de-DE', '', 129_900],
  ['en-GB', '\nTea;0,99', 129_900],
])('1.299 is read by the locale %s and the rest of the column %j', async (locale, rest, price) => {
  await load(`name;price\nOven;1.299${rest}`, { locale });
  expect((await prices())[0]).toEqual(['Oven', price]);
});

test.each([
  ['en-GB', ''],
  ['de-DE', '\nTea;0.99'],
  ['de-DE', '\nTea;0.99\nJam;1,50'],
  [undefined, ''],
])('1.299 is left out, naming the cell, for %s beside %j', async (locale, rest) => {
  const { skipped } = await load(`name;price\nOven;1.299${rest}`, { locale });
  expect(skipped).toMatchObject([
    { line: 2, code: 'ambiguous', reason: expect.stringContaining('price "1.299"') },
  ]);
});

test.each([
  ['en-GB', '', '2027-04-03'],
  ['en-US', '', '2027-03-04'],
  ['en-GB', '\nTea,1.00,03/25/2027', '2027-03-04'],
])(
  '03/04/2027 is read by the locale %s and the rest of the column %j',
  async (locale, rest, validTo) => {
    await load(`name,price,valid_to\nJam,1.00,03/04/2027${rest}`, { locale });
    expect((await offers())[0]).toMatchObject({ validTo });
  },
);

test('03/04/2027 in Canada gets a message that names the cell', async () => {
  const { refusal } = await load('name,price,valid_to\nJam,1.00,03/04/2027', { locale: 'en-CA' });
  expect(refusal.message).toContain('line 2: valid_to "03/04/2027" is ambiguous');
});

test.each(['price,regular_price', 'Sale price,Regular price', 'Aktionspreis,Preis'])(
  'an empty or 0 sale price gives the regular 3.69, and 2.99 needs no regular one: %s',
  async (header) => {
    await load(`name,${header}\nA,,3.69\nB,0,3.69\nC,2.99,\nD,2.99,3.69\nE,2.99,0.00`);
    expect((await offers()).map(({ price, regularPrice }) => [price, regularPrice])).toEqual([
      [369, null],
      [369, null],
      [299, null],
      [299, 369],
      [299, null],
    ]);
  },
);

test.each([
  'name,price\nTee,£1.48',
  'name,Price (GBP)\nTee,1.48',
  'name,price,currency\nTee,1.48,GBP',
  'name,price\nTee,2 for £3',
])('pounds for a store in euros are refused, naming the currency: %j', async (table) => {
  const { refusal } = await load(table, { ...german, currency: 'EUR' });
  expect(refusal.message).toContain("is in GBP, but the store's currency is EUR");
  expect(await offers()).toEqual([]);
});

const multibuy = (count, price) => ({ rule: { type: 'multibuy', count, price } });
const perPound = { pricedPerValue: expect.closeTo(0.4536, 3), pricedPerMeasure: 'kg' };

test.each([
  [{ offer: '2 for $5' }, { price: 250, promotion: { text: '2 for $5', ...multibuy(2, 500) } }],
  [{ offer: '$3.99 lb' }, { price: 399, ...perPound, unitPrice: 880 }],
  [{ offer: 'Sale Price $4.49' }, { price: 449, promotion: null }],
  [{ offer: 'Buy 1 Get 1 Free' }, { price: null, promotion: { rule: { type: 'buy-get' } } }],
  [{ price: '$1.50 off with coupon' }, { price: null, promotion: { rule: null } }],
  [
    { price: '1.50', promotion: '3 for 3.00' },
    { price: 150, promotion: multibuy(3, 300) },
  ],
  [
    { price: '1.50', promotion: 'TRUE' },
    { price: 150, promotion: null },
  ],
  [{ price: '$1.20 ($2.40/kg)' }, { price: 120, pricedPerValue: null }],
  [
    { price: '9.00', pre_price_text: '2/' },
    { price: 450, promotion: multibuy(2, 900) },
  ],
  [
    { price: '4.50', raw_price: '9.0', multi_buy_qty: '2' },
    { price: 450, promotion: multibuy(2, 900) },
  ],
  [
    { price: '2.99', post_price_text: '/lb' },
    { price: 299, ...perPound },
  ],
  [{ price: '3.00', promo_price: '5.00' }, { price: 300 }],
  [{ price_cents: '199' }, { price: 199 }],
  [{ price: '$3.99 Save $1' }, { price: 399 }],
  [{ price: '$5.99 with card' }, { price: null, cardPrice: 599 }],
  [{ card_price: '$5.99/lb' }, { price: null, cardPrice: 599, ...perPound }],
  [
    { retail_price: '4.00', package_price: '3.25' },
    { price: 325, regularPrice: 400 },
  ],
  [
    { price: '1.99', regular_price: '2.49', card_price: '1.49' },
    { price: 199, regularPrice: 249, cardPrice: 149 },
  ],
  [
    { price: '2.00', promotion: '$1.50 with card' },
    { price: 200, cardPrice: 150 },
  ],
  [
    { price: '2.00', size: '0,5000', unit: 'kg' },
    { sizeValue: 0.5, unitPrice: 400 },
  ],
  [{ price: '2.00', name: 'Jam 144g', size: '0.14', unit: 'kg' }, { sizeValue: 0.144 }],
  [
    { price: '2.00', size: '1.5', unit: '1,5l' },
    { sizeValue: 1.5, sizeMeasure: 'l' },
  ],
  [
    { price: '2.00', size: '', unit: 'KG' },
    { pricedPerValue: 1, sizeValue: null },
  ],
  [
    { price: '2.00', name: 'Jam 500 g', unit: 'kg' },
    { pricedPerValue: null, unitPrice: 400 },
  ],
  [
    { price: '4.49', size: '1', unit: 'ca. 2,3kg', unit_price: '4.49' },
    { pricedPerValue: 1, sizeValue: 2.3 },
  ],
  [
    { price: '2.00', unit_price: '8.00', unit: 'kg' },
    { pricedPerValue: null, sizeValue: 0.25 },
  ],
  [{ price: '2.00', description: 'Selected varieties, 1 lb. bag' }, { unitPrice: 441 }],
  [
    { price: '2.00', brand: 'None', barcode: "'4006381333931'" },
    { brand: null, barcode: '4006381333931' },
  ],
  [
    { price: '2.00', image: 'https://shop.example/a.png' },
    { imageUrl: 'https://shop.example/a.png' },
  ],
  [{ price: '2.00', image: 'javascript:alert(1)' }, { imageUrl: null }],
  [
    { price: '2.00', name: ' A\\N  "b"\t{c} ', keywords: 'x\\y|"z"' },
    { name: 'A\\N "b" {c}', keywords: ['x\\y', '"z"'] },
  ],
])('%j', async (row, expected) => {
  await load([{ name: 'Jam', ...row }], { locale: 'en-US' });
  expect(await offers()).toMatchObject([expected]);
});

test('prices that look like cents are not published as pounds', async () => {
  const rows = Array.from({ length: 12 }, (_, at) => ({ name: `Jam ${at}`, price: `${at + 1}99` }));
  expect((await load(rows)).refusal.message).toContain('--cents');
  await load(rows, { cents: true });
  expect((await prices())[0]).toEqual(['Jam 0', 199]);
});

test('a file with only integer prices is refused even if none ends in 9', async () => {
  const rows = Array.from({ length: 12 }, (_, index) => ({
    name: `Jam ${index}`,
    price: `${index + 1}50`,
  }));

  const { refusal } = await load(rows);

  expect(refusal.message).toContain('--cents');
});

test('every skipped row is reported with its line and its reason', async () => {
  const table = [
    'name,price,brand',
    '"Two\nlines",1.00',
    ',1.00',
    'Tea,',
    '',
    'Jam,ask',
    'Ham,1,29,',
    'Total,9.00',
    'Egg,1.00,',
  ];
  const { skipped } = await load(table.join('\n'));
  expect(skipped.map(({ line, code }) => [line, code])).toEqual([
    [4, 'no-name'],
    [5, 'no-price'],
    [7, 'bad-price'],
    [8, 'bad-row'],
    [9, 'bad-row'],
  ]);
  expect(await prices()).toEqual([
    ['Egg', 100],
    ['Two lines', 100],
  ]);
});

test('whatever the cells hold, each row is published or reported', async () => {
  const pieces = [
    '0',
    '1',
    '99999999999',
    '2027-03-',
    '12',
    '.',
    ',',
    '/',
    ' ',
    '£',
    'p',
    'kg',
    ' for ',
    'x',
    '%',
    '\\',
    '"',
    '\0',
    '😀',
    'e9',
  ];
  const junk = fc.oneof(
    fc.constant(''),
    fc.string({ unit: fc.constantFrom(...pieces), maxLength: 5 }),
    fc.string({ unit: 'binary' }),
  );
  const column = fc.constantFrom(
    ...fields.filter((field) => field !== 'store' && !/^sale_(dates|price_)/.test(field)),
  );
  const rows = fc
    .sample(fc.dictionary(column, junk, { maxKeys: 4 }), { seed: 3, numRuns: 3000 })
    .map((cells, at) => ({ row: at, name: `Jam ${at}`, price: '1.00', ...cells }));

  const report = await load(rows, { currency: 'GBP' });

  expect(report.refusal).toBeNull();
  expect((await offers()).length + report.skipped.length).toBe(rows.length);
});
