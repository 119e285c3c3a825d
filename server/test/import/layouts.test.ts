import { describe, expect, test } from 'vitest';
import { german, thisWeek, useCatalog } from './support';

const { load, offers, stores } = useCatalog();

const croatian = { locale: 'hr-HR' };
const perKilogram = { pricedPerValue: 1, pricedPerMeasure: 'kg' };

describe('Croatian price lists', () => {
  test.each([
    'MPC za vrijeme posebnog oblika prodaje',
    'MPC poseb.oblik prod',
    'MPC_POSEBNA_PRODAJA',
    'POSEBNA_PRODAJA',
    'MaloprodajnaCijenaAkcija',
  ])('"%s" is the sale price', async (header) => {
    await load(`Naziv;MPC;${header}\nSir;3,00;2,00`, croatian);
    expect(await offers()).toMatchObject([{ price: 200, regularPrice: 300 }]);
  });

  test.each([
    ['Bomboni 15 g;0.02 kg;ko', { sizeValue: 0.015 }],
    ['Jaja;10.00 ko;ko', { sizeValue: 10, sizeMeasure: 'piece' }],
    ['Sol;1.00 kg;ko', { sizeValue: 1, pricedPerValue: null }],
    ['Sol 1 kg;1.00 kg;kg', { sizeValue: 1, pricedPerValue: null }],
    ['Kruške;1.00 kg;kg', { sizeValue: null, ...perKilogram }],
    ['Salama cca 300g;1.00 kg;kg', { sizeValue: 0.3, ...perKilogram }],
    ['Sir;0,3;kom', { sizeValue: null }],
  ])('name, quantity and unit %s', async (cells, expected) => {
    await load(`Naziv;Neto količina;Jedinica mjere;MPC\n${cells};3,00`, croatian);
    expect(await offers()).toMatchObject([expected]);
  });

  test('the size column may have another decimal mark than the prices', async () => {
    await load('Naziv;Neto količina(KG);MPC\nGrah;1.500;4,50\nRiža;0.400;1,20', croatian);
    expect(await offers()).toMatchObject([{ sizeValue: 1.5 }, { sizeValue: 0.4 }]);
  });
});

describe('a unit in the size header', () => {
  test('applies to a bare number', async () => {
    await load('name,price,weight_g\nJam,2.00,340');
    expect(await offers()).toMatchObject([{ sizeValue: 0.34, sizeMeasure: 'kg' }]);
  });

  test('yields to the size in the name', async () => {
    await load('name,price,Weight (kg)\nJuice 500 ml,2.00,0.560');
    expect(await offers()).toMatchObject([{ sizeValue: 0.5, sizeMeasure: 'l' }]);
  });
});

describe('flyer and shop APIs', () => {
  test('the store and the dates may be in nested lists', async () => {
    const result = {
      product: { name: 'Quark' },
      price: 0.79,
      advertisers: [{ name: 'Nordkauf' }],
      validityDates: [{ from: '2027-03-07T23:00:00Z', to: '2027-03-14T22:59:00Z' }],
    };
    await load(JSON.stringify({ results: [result] }), { ...german, store: undefined });
    expect(await stores()).toMatchObject([{ name: 'Nordkauf' }]);
    expect(await offers()).toMatchObject([{ name: 'Quark', price: 79, ...thisWeek }]);
  });

  test.each([
    ['validFrom', 'validTill'],
    ['fromDate', 'untilDate'],
    ['gueltig_von', 'gueltig_bis'],
  ])('rows inherit %s and %s from their wrapper', async (startKey, endKey) => {
    const wrapper = { [startKey]: thisWeek.validFrom, [endKey]: thisWeek.validTo };
    await load(JSON.stringify({ ...wrapper, docs: [{ titel: 'Quark', preis: 0.79 }] }), german);
    expect(await offers()).toMatchObject([thisWeek]);
  });

  test.each([
    { priceData: { price: '1,49 €', regularPrice: '1,99 €' } },
    { price: { regular: { value: 1.49 }, crossed: 1.99 } },
    { pricing: { now: 1.49, was: 1.99 } },
  ])('nested prices %j', async (prices) => {
    await load(JSON.stringify([{ name: 'Quark', ...prices }]), german);
    expect(await offers()).toMatchObject([{ price: 149, regularPrice: 199 }]);
  });

  test('a German description gives the size', async () => {
    await load(
      'name;price;description\nQuark;0,79;20 % Fett, je 250-g-Becher (1 kg = 3.16)',
      german,
    );
    expect(await offers()).toMatchObject([{ sizeValue: 0.25 }]);
  });
});

test('"Unit price" is the price of a table that has no other', async () => {
  await load('Item,Unit price\nJam,2.00');
  expect(await offers()).toMatchObject([{ price: 200 }]);
});
