import { addDays } from '@grocery/core/catalog/day';
import { priorLowOf } from '@grocery/core/catalog/history';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { undoImport } from '../../src/import/undo';
import { nextWeek, noon, thisWeek, useCatalog } from './support';

const { database, load, offers, history, sources, stores } = useCatalog();
const milkAt = (price, day, options = {}) =>
  load(`name,price\nMilk 1 l,${price}`, { now: noon(day), ...options });
const undo = (source) => undoImport(database().db, 'corner shop', source);

test('each shelf price is kept with the days on which it stood', async () => {
  await milkAt('1.29', '2027-02-20');
  await milkAt('1.69', '2027-03-01');
  await milkAt('1.69', '2027-03-05');
  await milkAt('1.29', '2027-03-10');
  expect(await history()).toMatchObject([
    { price: 129, validFrom: '2027-02-20', validTo: '2027-02-28' },
    { price: 169, validFrom: '2027-03-01', validTo: '2027-03-09' },
  ]);
  expect(await offers()).toMatchObject([{ price: 129, validFrom: '2027-03-10', priorLow: 129 }]);
});

test('a price that had lapsed, or never began, is not claimed for those days', async () => {
  await milkAt('1.00', '2027-02-01');
  await milkAt('1.20', '2027-03-01');
  await milkAt('0.10', '2027-03-10', nextWeek);
  await milkAt('0.90', '2027-03-10', nextWeek);
  expect(await history()).toMatchObject([{ price: 100, validTo: '2027-02-15' }]);
});

test("a flyer offer's prior low is core's, whatever order the weeks come in", async () => {
  const week = fc.record({
    start: fc.nat(45),
    days: fc.nat(9),
    price: fc.integer({ min: 100, max: 300 }),
  });
  let run = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(week, { minLength: 2, maxLength: 5 }), async (weeks) => {
      const store = `Shop ${run++}`;
      const periods = weeks.map(({ start, days, price }) => {
        const from = addDays('2027-02-01', start);
        return { from, to: addDays(from, days), price };
      });
      let report;
      for (const [at, { from, to, price }] of periods.entries()) {
        report = await milkAt(price / 100, '2027-03-10', {
          store,
          source: `s${at}`,
          validFrom: from,
          validTo: to,
        });
      }
      const own = (await offers()).filter(({ storeId }) => storeId === report.stores[0].id);
      expect(own).toHaveLength(periods.length);
      for (const { validFrom, priorLow } of own)
        expect(priorLow).toBe(priorLowOf(periods, validFrom));
    }),
    { seed: 7, numRuns: 12 },
  );
});

test('an ended flyer is said to be so, and its prices outlast its offers for 400 days', async () => {
  const report = await milkAt('0.80', '2027-03-10', {
    validFrom: '2026-08-06',
    validTo: '2026-08-12',
  });
  expect(report).toMatchObject({ refusal: null, sources: [{ added: 1, endedOn: '2026-08-12' }] });

  await milkAt('1.00', '2027-04-20');
  expect(await offers()).toMatchObject([{ price: 100 }]);
  expect(await history()).toMatchObject([
    { price: 80, validFrom: '2026-08-06', validTo: '2026-08-12' },
  ]);

  await milkAt('1.00', '2027-10-01');
  expect(await history()).toMatchObject([{ price: 100 }]);
});

test('undo brings back offers, history and the source, even after the bad file came twice', async () => {
  await load('name,price\nMilk,1.20\nBread,2.00\nEggs,3.00', { now: noon('2027-02-20') });
  await load('name,price\nMilk,1.00\nBread,2.00\nEggs,3.00', { now: noon('2027-03-01') });
  await load('name,price\nMilk,0.90', nextWeek);
  const seen = async () => [
    await offers(),
    await history(),
    (await sources()).map((source) => ({ ...source, undo: null })),
  ];
  const before = await seen();

  await load('name,price\nMilk,0.01\nBread,2.00\nJam,9.00', { now: noon('2027-03-11') });
  await load('name,price\nMilk,0.01\nBread,2.00\nJam,9.00', { now: noon('2027-03-12') });
  expect(await undo()).toMatchObject([{ source: 'shelf' }]);

  expect(await seen()).toEqual(before);
  expect(await stores()).toMatchObject([{ revision: 5 }]);
  expect(await undo('shelf')).toMatchObject({ code: 'not-found' });
});

test("undoing a source's first import removes the source", async () => {
  await milkAt('1.00', '2027-03-10');
  await milkAt('0.90', '2027-03-10', thisWeek);
  await undo('flyer');
  expect(await offers()).toMatchObject([{ price: 100 }]);
  expect(await sources()).toMatchObject([{ name: 'shelf' }]);
});
