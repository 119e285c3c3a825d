import { addDays } from '@grocery/core/catalog/day';
import { priorLowOf } from '@grocery/core/catalog/history';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useCatalog } from './support';

const { load, offers, query } = useCatalog();

const periodArbitrary = fc
  .record({ offset: fc.nat(50), length: fc.nat(9), price: fc.integer({ min: 100, max: 300 }) })
  .map(({ offset, length, price }) => {
    const from = addDays('2027-02-01', offset);
    return { from, to: addDays(from, length), price };
  });

/** For each product, price periods that may overlap, leave gaps or lie outside the 30-day window. */
const histories = fc.sample(
  fc.uniqueArray(periodArbitrary, { minLength: 2, maxLength: 6, selector: ({ from }) => from }),
  { seed: 7, numRuns: 400 },
);

function toRow(productIndex, { from, to, price }) {
  return {
    name: 'Milk 1 l',
    brand: productIndex,
    price: (price / 100).toFixed(2),
    valid_from: from,
    valid_to: to,
  };
}

function expectPriorLowsToMatchCore(storedOffers) {
  const expected = storedOffers.map(({ brand, validFrom }) =>
    priorLowOf(histories[brand], validFrom),
  );
  expect(expected).toEqual(expect.arrayContaining([null, expect.any(Number)]));
  expect(storedOffers.map(({ priorLow }) => priorLow)).toEqual(expected);
}

const historyRows = histories.flatMap((periods, index) =>
  periods.map((period) => toRow(index, period)),
);

test('the stored prior low equals priorLowOf over the published offers', async () => {
  await load(historyRows);

  expectPriorLowsToMatchCore(await offers());
});

test('the stored prior low equals priorLowOf over the past prices', async () => {
  await load(historyRows);
  await query(`
    with ended as (delete from offers returning *)
    insert into past_prices (product_id, source_id, price, valid_from, valid_to)
    select product_id, source_id, price, valid_from, valid_to from ended`);

  const period = { from: '2027-03-20', to: '2027-03-26', price: 150 };
  await load(histories.map((_, index) => toRow(index, period)));

  expectPriorLowsToMatchCore(await offers());
});
