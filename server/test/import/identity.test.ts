import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { noon, thisWeek, useCatalog } from './support';

const { load, offers, prices, stores, history } = useCatalog();

test('the same rows again, in any order, change nothing and keep their ids', async () => {
  const row = fc.record({
    id: fc.constantFrom('', '', '1', '2'),
    name: fc.constantFrom('Milk', 'MILK', 'Milk 1 l', 'Bread'),
    barcode: fc.constantFrom('', '5012345678900', '5012345678917'),
    category: fc.constantFrom('', 'Featured', 'Dairy'),
    price: fc.constantFrom('1.00', '1.50', '2.00/kg'),
    valid_to: fc.constantFrom('', '2027-03-14', '2027-03-20'),
  });
  const orders = fc
    .array(row, { minLength: 1, maxLength: 25, size: 'max' })
    .chain((rows) =>
      fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
    );
  let run = 0;
  await fc.assert(
    fc.asyncProperty(orders, async ([rows, shuffled]) => {
      const store = `Shop ${run++}`;
      await load(rows, { store });
      const snapshot = async () => [
        (await offers()).sort((a, b) => a.id.localeCompare(b.id)),
        await stores(),
      ];
      const before = await snapshot();

      const report = await load(shuffled, { store, now: noon('2027-03-11') });

      expect(report.refusal).toBeNull();
      expect(await snapshot()).toEqual(before);
    }),
    { seed: 4, numRuns: 15 },
  );
});

test("ids are valid uuids that start as their store's does", async () => {
  await load('name,price\nMilk,1.65\nMilk,2.40\nBread,1.00');
  const [store] = await stores();
  const ids = (await offers()).map(({ id }) => z.uuid().parse(id).slice(0, 8));
  expect(ids).toEqual(Array(3).fill(store.id.slice(0, 8)));
});

test('one id at 2.52, 3.39 and 3.29 is one offer at the highest, and the conflict is reported', async () => {
  const report = await load('id,name,price\n7,Tea,2.52\n7,Tea,3.39\n7,Tea,3.29');
  expect(await prices()).toEqual([['Tea', 339]]);
  expect(report.skipped).toMatchObject([
    {
      line: 2,
      code: 'conflict',
      reason: '"Tea" at £2.52 conflicts with £3.39 on line 3, which is kept',
    },
    { line: 4, code: 'conflict' },
  ]);
});

test('one name with no id or size at 1.65 and 2.40 is two offers, with no history', async () => {
  await load('name,price\nTea,1.65\nTea,2.40\nTea,1.65');
  expect(await offers()).toMatchObject([
    { price: 165, productId: null },
    { price: 240, productId: null },
  ]);
  await load('name,price\nTea,1.50\nTea,2.40', { now: noon('2027-03-20') });
  expect(await history()).toEqual([]);
});

test('one name and size at two prices is one offer at the lower', async () => {
  const report = await load('name,price\nApple Juice 1 l,1.60\nApple Juice 1 l,0.99');
  expect(await prices()).toEqual([['Apple Juice 1 l', 99]]);
  expect(report.skipped).toMatchObject([{ line: 2, code: 'conflict' }]);
});

test('different products under one damaged id are all kept', async () => {
  await load('id,name,price\n4.00638E+12,Tea,1.00\n4.00638E+12,Coffee,3.00');
  expect(await prices()).toEqual([
    ['Coffee', 300],
    ['Tea', 100],
  ]);
});

test('barcodes 711719814153 and 0711719814153 are the same product', async () => {
  await load('name,barcode,price\nTea,711719814153,2.00');
  const again = await load('name,barcode,price\nTea,0711719814153,2.00');
  await load('name,barcode,price\nFine Tea,0711719814153,1.50', thisWeek);

  expect(again.sources).toMatchObject([{ unchanged: 1 }]);
  const [flyer, shelf] = await offers();
  expect(flyer).toMatchObject({ barcode: '0711719814153', productId: shelf.productId });
});

test('a renamed offer keeps its id, and namesakes with their own ids share no history', async () => {
  await load('id,name,price\n001,Honey,4.00\n002,Honey,7.00');
  const [small, large] = await offers();
  expect(small.productId).not.toBe(large.productId);

  await load('id,name,price\n1,Clear Honey,4.00\n2,Honey,7.00');
  expect(await offers()).toMatchObject([
    { id: small.id },
    { id: large.id, productId: large.productId },
  ]);
});
