import { expect, test } from 'vitest';
import { noon, thisWeek, useCatalog } from './support';

const { load, offers } = useCatalog();

const shelfOffer = { price: 400, validTo: null };

function importSale(cells, options = {}) {
  return load(`name,price,sale_price,sale_price_from,sale_price_to\nTea,${cells}`, options);
}

test('a sale with a start and an end is an offer beside the shelf price', async () => {
  await importSale('4.00,3.00,2027-03-12,2027-03-14');
  expect(await offers()).toMatchObject([
    shelfOffer,
    { price: 300, regularPrice: 400, validFrom: '2027-03-12', validTo: '2027-03-14' },
  ]);
});

test('a sale with only an end starts today', async () => {
  await importSale('4.00,3.00,,2027-03-14');
  expect(await offers()).toMatchObject([
    { price: 300, validFrom: '2027-03-10', validTo: '2027-03-14' },
    shelfOffer,
  ]);
});

test('a future sale with no end runs for 14 days', async () => {
  await importSale('4.00,3.00,2027-03-15,');
  expect(await offers()).toMatchObject([shelfOffer, { price: 300, validTo: '2027-03-28' }]);
});

test('a started sale with no end is the shelf price', async () => {
  await importSale('4.00,3.00,2027-03-01,');
  expect(await offers()).toMatchObject([{ price: 300, regularPrice: 400, validTo: null }]);
});

test.each(['2027-03-01,', ',2027-03-14', '2027-03-15,', '2027-03-01,2027-03-14'])(
  'a sale dated "%s" is unchanged by the same file a day later',
  async (dates) => {
    await importSale(`4.00,3.00,${dates}`);
    const report = await importSale(`4.00,3.00,${dates}`, { now: noon('2027-03-11') });
    expect(report.sources).toMatchObject([{ added: 0, changed: 0, withdrawn: 0 }]);
  },
);

test.each(['', '0', '5.00'])('sale dates beside the sale price "%s" are ignored', async (price) => {
  await importSale(`4.00,${price},2027-03-08,2027-03-14`);
  expect(await offers()).toMatchObject([shelfOffer]);
});

test('a sale without a regular price is not reported as skipped', async () => {
  const report = await importSale(',3.00,2027-03-08,2027-03-14');
  expect(report.skipped).toEqual([]);
  expect(await offers()).toMatchObject([{ price: 300, ...thisWeek }]);
});

test('an invalid sale date is reported, and the shelf price is published', async () => {
  const report = await importSale('4.00,3.00,soon,');
  expect(report.skipped).toMatchObject([{ reason: 'sale_price_from "soon" is not a date' }]);
  expect(await offers()).toMatchObject([shelfOffer]);
});

test('--valid-from and --valid-to override the sale dates', async () => {
  await importSale('4.00,3.00,2027-02-01,2027-02-07', thisWeek);
  expect(await offers()).toMatchObject([{ price: 300, ...thisWeek }]);
});

test.each(['0000-00-00', '9999-12-31', '31.12.9999'])('%s means no end date', async (date) => {
  await load(`name,price,valid_to\nTea,4.00,${date}`);
  expect(await offers()).toMatchObject([shelfOffer]);
});
