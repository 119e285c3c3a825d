import fc from 'fast-check';
import { readPromotion } from '../../src/catalog/promotion-wording';
import { anOffer } from './offers';

export const days = ['2027-01-01', '2027-01-06', '2027-01-09', '2027-01-20'] as const;

const money = fc.integer({ min: 1, max: 2000 });
const seldom = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, value);

const anyName = fc
  .tuple(
    fc.constantFrom('', 'Organic', 'Hillside', "Zoë's"),
    fc.constantFrom(
      'Whole Milk',
      'Milk 3,5 %',
      'Milk Chocolate',
      'Butter',
      'Ham',
      'Apples',
      'Cheddar',
      'Zorbex',
    ),
    fc.constantFrom('', '250 g', '1 l', '6 x 330ml', '7.5 kg', '4 pack', 'each', 'per kg'),
  )
  .map((parts) => parts.join(' ').trim());

const anyFields = fc.record({
  id: fc.uuid(),
  brand: seldom(fc.constant('Brookfield')),
  regularPrice: seldom(money),
  cardPrice: seldom(money),
  priorLow: seldom(money),
  promotion: seldom(
    fc
      .constantFrom('3 for £3', 'BOGO', '2 for £1 with card', 'New')
      .map((text) => readPromotion(text, 'GBP')),
  ),
  source: fc.constantFrom('flyer', 'other'),
  validFrom: fc.constantFrom(days[0], days[0], days[1], days[2]),
  validTo: fc.constantFrom(days[2], days[3]),
});

/** A store's offers, of few enough products that terms find several. */
export const anyOffers = fc.uniqueArray(
  fc
    .tuple(anyName, fc.option(money), anyFields)
    .map(([name, price, fields]) => anOffer(name, price, fields)),
  { selector: ({ id }) => id, maxLength: 40, size: 'max' },
);
