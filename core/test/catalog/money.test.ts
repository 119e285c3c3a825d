import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, readTypedMoney, typedMoneyText } from '../../src/catalog/money';

test.each([
  [199, 'GBP', 'en-GB', '£1.99'],
  [129_900, 'EUR', 'de-DE', '1.299,00\u00a0€'],
  [480, 'JPY', 'en-US', '¥480'],
  [1250, 'KWD', 'en-GB', 'KWD\u00a01.250'],
])('%i minor units of %s are shown in %s as %s', (minor, currency, locale, text) => {
  expect(formatMoney(minor, currency, locale)).toBe(text);
});

test.each([
  ['1.99', 199],
  ['1,5', 150],
  [' £3 ', 300],
  [',69 €', 69],
  ['2.', 200],
  ['', null],
  ['.', null],
  ['1.299', null],
  ['-1', null],
  ['1e3', null],
  ['99999999999', null],
])('the typed amount "%s" is %s', (text, minor) => {
  expect(readTypedMoney(text, 'EUR')).toBe(minor);
});

test('any amount in a field is read back exactly', () => {
  const currency = fc.constantFrom('EUR', 'JPY', 'KWD');
  const locale = fc.constantFrom('en-GB', 'de-DE', 'de-CH');
  fc.assert(
    fc.property(fc.nat(), currency, locale, (minor, code, where) => {
      expect(readTypedMoney(typedMoneyText(minor, code, where), code)).toBe(minor);
    }),
    { seed: 3, numRuns: 500 },
  );
});
