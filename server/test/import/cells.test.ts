import { addDays } from '@grocery/core/catalog/day';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDay, splitRange } from '../../src/import/cells/day';
import { readPrice } from '../../src/import/cells/price';

const berlin = { order: null, timeZone: 'Europe/Berlin', today: '2027-01-02' };

test.each([
  ['£1.48', 'GBP', 148],
  ['85p', 'GBP', 85],
  ['actual price£2.68', 'GBP', 268],
  ['£1,299.00', 'GBP', 129_900],
  ['1.299,00 €', 'EUR', 129_900],
  [',69', 'EUR', 69],
  ['-,99', 'EUR', 99],
  [2.388, 'EUR', 239],
  ['nur 2,- €*', 'EUR', 200],
  ["Fr. 1'299.–", 'CHF', 129_900],
  ['$.99', 'USD', 99],
  ['99¢', 'CAD', 99],
  ['549.00 PKR', 'PKR', 54_900],
  ['Rs. 1,25,000.00', 'INR', 12_500_000],
  ['¥298', 'JPY', 298],
  ['1.35E+00', 'GBP', 135],
  ['１.３５', 'GBP', 135],
  [1.1 + 2.2, 'GBP', 330],
])('%s in %s is %i', (cell, currency, price) => {
  expect(readPrice(cell, { currency, decimalMark: null })).toBe(price);
});

test.each([
  '-1.00',
  '(1.00)',
  '1.2.3',
  '1,99 - 2,49',
  'from £2',
  '20%',
  '500 g',
  '#VALUE!',
  '1 99',
  '9'.repeat(400),
])('%s is no price', (cell) =>
  expect(readPrice(cell, { currency: 'GBP', decimalMark: '.' })).toMatchObject({
    code: 'bad-price',
  }),
);

test('any amount is read back as any of these locales prints it', () => {
  const places = fc.constantFrom(
    'en-GB GBP',
    'en-US USD',
    'de-DE EUR',
    'de-AT EUR',
    'de-CH CHF',
    'fr-FR EUR',
    'en-IN INR',
  );
  fc.assert(
    fc.property(fc.nat(99_999_999), places, (minor, place) => {
      const [locale, currency] = place.split(' ');
      const text = (minor / 100).toLocaleString(locale, { style: 'currency', currency });
      expect(readPrice(text, { currency, decimalMark: null })).toBe(minor);
    }),
    { seed: 1 },
  );
});

test.each([
  '2027-01-14',
  '2027/1/14',
  '20270114',
  '14.01.2027',
  '14.1.27',
  'Do, 14.1.',
  '14/01/2027 00:00',
  '1/14/2027 11:59:00 PM',
  '14-Jan-27',
  'Thursday, January 14th, 2027',
  '14. Jänner 2027',
  'Jan 14',
  '46401',
  '2027-01-14T23:59:59-04:00',
  '2027-01-14T23:59:59Z',
  '2027-01-14T23:00:00Z',
])('%s as a last day is 14 January', (text) => {
  expect(readDay(text, 'last', berlin)).toBe('2027-01-14');
});

test("an instant in UTC starts on the store's day, and a date with no year is the nearest", () => {
  expect(readDay('2027-01-13T23:00:00Z', 'first', berlin)).toBe('2027-01-14');
  expect(readDay('28.12.', 'first', berlin)).toBe('2026-12-28');
});

test.each(['31.02.2027', 'soon', '13/13/2027', '0000-00-00'])('%s is no date', (text) => {
  expect(readDay(text, 'first', berlin)).toMatchObject({ code: 'bad-day' });
});

test.each([
  '7.1.-13.1.',
  '07.-13.01.2027',
  '07.01.2027 bis 13.01.2027',
  'Jan 7 – Jan 13',
  '2027-01-07T00:00-0800/2027-01-13T23:59-0800',
])('%s is a range', (text) => {
  expect(splitRange(text).map((end) => readDay(end, 'first', berlin))).toEqual([
    '2027-01-07',
    '2027-01-13',
  ]);
});

test('any day is read back as these locales print it', () => {
  const orders = {
    'en-GB': 'day-first',
    'en-US': 'month-first',
    'de-DE': 'day-first',
    'de-AT': 'day-first',
  };
  const styles = fc.constantFrom('short', 'medium', 'long', 'full');
  fc.assert(
    fc.property(
      fc.nat(2000),
      fc.constantFrom(...Object.keys(orders)),
      styles,
      (days, locale, dateStyle) => {
        const day = addDays('2025-01-01', days);
        const text = new Date(day).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
        expect(readDay(text, 'first', { ...berlin, order: orders[locale] })).toBe(day);
      },
    ),
    { seed: 2, numRuns: 400 },
  );
});
