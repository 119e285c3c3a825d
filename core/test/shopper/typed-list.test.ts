import fc from 'fast-check';
import { expect, test } from 'vitest';
import { termSchema } from '../../src/shopper/fields';
import { readTypedList, typedListText } from '../../src/shopper/typed-list';

const seed = 11;
const read = (text) => readTypedList(text).map(({ term, quantity }) => `${quantity}|${term}`);

test.each([
  ['milk, bread, coffee', ['1|milk', '1|bread', '1|coffee']],
  ['milk,bread;coffee, and tea,', ['1|milk', '1|bread', '1|coffee', '1|tea']],
  ['Dairy:\r\n- [ ] milk\r\n\r\n  * butter x 2\r\n', ['1|milk', '2|butter']],
  [
    '1. milk\n2) 2x butter\n3.eggs\n4. 1.5 l cola',
    ['1|milk', '2|butter', '1|eggs', '1|1.5 l cola'],
  ],
  ['• milk • bread', ['1|milk', '1|bread']],
  ['\u2060- \u2060milk\n✔️ bread', ['1|milk', '1|bread']],
  ['milk\t2\nbread\t1', ['2|milk', '1|bread']],
  ['milk, 2, bread', ['2|milk', '1|bread']],
  ['Brot, 1,5 l Milch, 6 Eier', ['1|Brot', '1|1,5 l Milch', '1|6 Eier']],
  ['2x 7up, tea (x3), jam (4x), 5× ham', ['2|7up', '3|tea', '4|jam', '5|ham']],
  ['butter x 200, salt x 0', ['200|butter', '0|salt']],
  [' ,\n- \n;', []],
])('reads %j', (text, items) => {
  expect(read(text)).toEqual(items);
});

const singles = [
  '1,5 l Milch',
  '1.5 l milk',
  'Milch 3,5%',
  'Milch, 3,5%',
  'milk, 2 l',
  '2% milk',
  '2 lemons',
  '2 XL eggs',
  '6 x 33 cl cola',
  'Cola 6x1,5 l',
  'Weetabix 24',
  '7 up',
  'cheese (mild, grated)',
  'mac and cheese',
  'a_b',
  '100%',
  '🥛',
];

test.each([...singles, 'milk (1l'])('keeps %j as one term', (term) => {
  expect(readTypedList(term)).toEqual([{ term, quantity: 1 }]);
});

const anyItem = fc.record({
  term: fc.oneof(
    fc.constantFrom(...singles.filter((term) => term !== '100%')),
    fc.stringMatching(/^[a-zäöüß]{4,9}( [a-z]{2,8})?$/),
  ),
  quantity: fc.integer({ min: 1, max: 99 }),
});

test('a list reads the same however it is parted, marked and counted', () => {
  const style = fc.record({
    between: fc.constantFrom('\n', '\r\n', '\n\n', ', ', '; ', ',\n'),
    marker: fc.constantFrom('', '- ', '* ', '• ', '– ', '7. ', '12) ', '[ ] ', '- [x] ', '\t☐ '),
    count: fc.constantFrom(' x #', ' x#', ' ×#', ' #x', ' (x#)', ' * #'),
  });
  fc.assert(
    fc.property(fc.array(anyItem), style, (items, { between, marker, count }) => {
      const lines = items.map(({ term, quantity }) => marker + term + count.replace('#', quantity));
      expect(readTypedList(lines.join(between))).toEqual(items);
    }),
    { seed, numRuns: 300 },
  );
});

test('items that are put back in the field read as they were', () => {
  fc.assert(
    fc.property(fc.array(anyItem), (items) => {
      expect(readTypedList(typedListText(items))).toEqual(items);
    }),
    { seed },
  );
});

test('any text gives tidy terms, and loses no word', () => {
  const noise = fc.string({
    unit: fc.constantFrom(...',;•()[]-*×x.12 \n\t\0', '\ud83d'),
    maxLength: 12,
  });
  fc.assert(
    fc.property(noise, noise, noise, (before, between, after) => {
      const terms = readTypedList(`${before}milk${between}bread${after}`).map(({ term }) => term);
      expect(terms.join()).toMatch(/milk.*bread/);
      for (const term of terms) expect(termSchema.parse(term)).toBe(term);
    }),
    { seed, numRuns: 1000 },
  );
});
