import { expect, test } from 'vitest';
import { manyRows, useCatalog } from './support';

const { load } = useCatalog();

test('a table that is large enough to be read on threads gives what a small one does', async () => {
  const first = [
    { name: 'Whole Milk 1 l', price: '£1.09' },
    { name: 'Tea' },
    { name: 'Jam', price: '2 for £3' },
  ];
  const small = await load([...first, ...manyRows(10)]);

  const large = await load([...first, ...manyRows(50_000)], { dryRun: true });

  expect(large.sources).toMatchObject([{ added: 49_990, changed: 0, unchanged: 12 }]);
  expect([large.skipped, large.files[0].sample]).toEqual([small.skipped, small.files[0].sample]);
}, 180_000);
