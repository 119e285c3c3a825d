import { describe, expect, test } from 'vitest';
import { iconNames, iconOf, kindName } from '../../src/matching/kinds';
import { suggestTerms } from '../../src/matching/suggest';
import { normalise } from '../../src/matching/text';
import { termIn } from './shelf';

describe('amounts', () => {
  test.each([
    ['2 l milk', 2, 'l', 'milk'],
    ['milk 2l', 2, 'l', 'milk'],
    ['500g of flour', 0.5, 'kg', 'flour'],
    ['1,5 kg Kartoffeln', 1.5, 'kg', 'potato'],
    ['6 x 330ml cola', 1.98, 'l', 'cola'],
    ['2 lemons', 2, 'piece', 'lemon'],
    ['lemons x 3', 3, 'piece', 'lemon'],
    ['two bottles of wine', 2, 'piece', 'wine'],
    ['a dozen eggs', 12, 'piece', 'egg'],
    ['half a dozen eggs', 6, 'piece', 'egg'],
  ])('%s is %d %s of %s', (text, value, measure, id) => {
    expect(termIn(text, 'en-GB', 'de')).toMatchObject({
      amount: { value, measure },
      kind: { id },
      qualifiers: [],
    });
  });

  test.each([
    '2% milk',
    '7 up',
    '5 spice',
    'pound cake',
    '00 flour',
    '3 ply toilet paper',
    'a coffee',
    '0 l milk',
    '2 l',
  ])('%s states none', (text) => {
    expect(termIn(text).amount).toBeNull();
  });
});

describe('typos', () => {
  test.each([
    ['brocolli', 'broccoli'],
    ['tomatos', null],
    ['chiken breast', 'chicken breast'],
    ['organic yoghrut', 'organic yoghurt'],
    ['orange juce', 'orange juice'],
    ['cheeze', 'cheese'],
    ['Milka', null],
    ['mild', null],
    ['beard oil', null],
    ['Hillcrest butter', null],
  ])('%s is corrected to %s', (text, corrected) => {
    expect(termIn(text).corrected).toBe(corrected);
  });
});

test('terms that differ only in case, accents or spaces normalise alike, and emoji do not', () => {
  expect(normalise('  Crème   FRAÎCHE ')).toBe('creme fraiche');
  expect(normalise('🥛')).not.toBe(normalise('🍞'));
});

describe('suggestions', () => {
  const terms = (prefix: string, locale = 'en-GB', limit = 5) =>
    suggestTerms(prefix, locale, limit).map(({ term }) => term);

  test('everyday things come first, with their pictures', () => {
    expect(suggestTerms('m', 'en-GB', 3)[0]).toEqual({ term: 'milk', icon: 'glass-of-milk' });
    expect(terms('kaf', 'de-DE')[0]).toBe('Kaffee');
    expect(terms('Käs', 'de-DE')[0]).toBe('Käse');
  });

  test('a later word counts once the starts run out, and the limit holds', () => {
    expect(terms('fraic')).toEqual(['crème fraîche']);
    expect(terms('c', 'en-GB', 4)).toHaveLength(4);
  });

  test('there are none for blank text or a language with no word list', () => {
    expect([...terms(' '), ...terms('ml', 'cs-CZ')]).toEqual([]);
  });
});

describe('stored kinds', () => {
  test.each([
    [['whole-milk'], 'de-DE', 'Vollmilch'],
    [['raspberry:frozen'], 'en-GB', 'frozen raspberries'],
    [['potato:mixed'], 'en-GB', null],
    [['of-a-later-release', 'butter'], 'en-GB', 'butter'],
  ])('%s is found in %s by %s', (kinds, locale, name) => {
    expect(kindName(kinds, locale)).toBe(name);
  });

  test('a known kind has a listed picture, and an unknown one has none', () => {
    expect(iconNames()).toContain(iconOf(['tomato:dried']));
    expect(iconOf(['constructor'])).toBeNull();
  });
});
