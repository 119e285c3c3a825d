import { expect, test } from 'vitest';
import { meetsQuery, queryThing, readQuery, searchTokens } from '../../src/matching/search';
import { shelve } from './shelf';

function finds(text: string, name: string) {
  const query = readQuery(text);
  return query !== null && meetsQuery(query, searchTokens(shelve(name)));
}

test.each([
  ['milk', 'Milk Chocolate'],
  ['chocolate mi', 'Milk Chocolate'],
  ['strawberries', 'Strawberry Jam'],
  ['strawberrie', 'Strawberry Jam'],
  ['strawberry', 'Strawberries'],
  ['tomatoes soup', 'Tomato Soup'],
  ['bay leav', 'Bay Leaf'],
  ['KAESE', 'Bergkäse'],
  ['milch', 'Vollmilchschokolade'],
  ['schoko', 'Vollmilchschokolade'],
  ['3,5%', 'Milch 3,5 % Fett'],
  ['dairy', 'Whole Milk'],
])('%s finds %s', (text, name) => {
  expect(finds(text, name)).toBe(true);
});

test.each([
  ['ham', 'Shampoo'],
  ['choc milk', 'Milk Chocolate'],
  ['reis', 'Sparpreis'],
  ['(:*', 'Milk'],
])('%s does not find %s', (text, name) => {
  expect(finds(text, name)).toBe(false);
});

test.each(['milk', 'mil'])('the thing that %s names is milk', (text) => {
  expect(queryThing(text, { storeLocale: 'en-GB', shopperLocale: 'en-GB' })?.kind?.id).toBe('milk');
});
