import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  convertToDisplayPrice,
  convertToStoredPrice,
  getDisplayUnit,
} from '../../src/catalog/display-unit';

test.each([
  ['kg', 'en-GB', 'kg', 1100],
  ['kg', 'en-US', 'lb', 499],
  ['l', 'en-US', 'qt', 1041],
  ['piece', 'en-US', 'piece', 1100],
])(
  '1100 per %s in %s is displayed per %s as %i',
  (measure, locale, expectedName, expectedPrice) => {
    const unit = getDisplayUnit(measure, locale);

    expect(unit.name).toBe(expectedName);
    expect(convertToDisplayPrice(1100, unit)).toBe(expectedPrice);
  },
);

test('a price typed in a US unit is displayed unchanged after it is stored', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1_000_000 }),
      fc.constantFrom('kg', 'l'),
      (price, measure) => {
        const unit = getDisplayUnit(measure, 'en-US');

        expect(convertToDisplayPrice(convertToStoredPrice(price, unit), unit)).toBe(price);
      },
    ),
    { seed: 1 },
  );
});
