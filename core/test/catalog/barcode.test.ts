import { expect, test } from 'vitest';
import { normaliseBarcode } from '../../src/catalog/barcode';

test.each([
  ['711719814153', '0711719814153'],
  ['0711719814153', '0711719814153'],
  ['00711719814153', '0711719814153'],
  ["'4000000000013'", '4000000000013'],
  ['4000000000013.0', '4000000000013'],
  ['0000020000011', '20000011'],
  ['4.00638E+12', null],
  ['0000000000000', null],
  ['4011', null],
  ['None', null],
])('the barcode %s is %s', (text, barcode) => {
  expect(normaliseBarcode(text)).toBe(barcode);
});
