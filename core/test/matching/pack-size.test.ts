import { expect, test } from 'vitest';
import type { Amount } from '../../src/catalog/measure';
import { classify } from '../../src/matching/classify';

function classifyPack(name: string, size: Amount, locale: string, pricedPer?: Amount) {
  return classify({ name, brand: null, keywords: [], category: null, size, pricedPer }, locale)
    .kinds;
}

test('a fruit with a volume in the size column is a drink', () => {
  expect(classifyPack('Apfel', { value: 1, measure: 'l' }, 'de-AT')).toEqual(['apple:mixed']);
});

test('a US pint of berries is fresh fruit', () => {
  expect(classifyPack('Blueberries', { value: 0.473, measure: 'l' }, 'en-US')).toEqual([
    'blueberry',
  ]);
});

test('a size in the name overrides the size column', () => {
  expect(classifyPack('Apfel 2 kg', { value: 1, measure: 'l' }, 'de-AT')).toEqual(['apple']);
});

test('a drained weight in the size column marks a tin', () => {
  expect(classifyPack('Ananas', { value: 0.26, measure: 'kg' }, 'de-AT')).toEqual([
    'pineapple:tinned',
  ]);
});

test('the weight of one piece is not a drained weight', () => {
  expect(classifyPack('Gurke', { value: 0.38, measure: 'kg' }, 'de-AT')).toEqual(['cucumber']);
});

test('the size of goods sold by weight is ignored', () => {
  const amount = { value: 0.1, measure: 'kg' } as const;
  expect(classifyPack('Hendlfilet', amount, 'de-AT', amount)).toEqual(['chicken-breast']);
});
