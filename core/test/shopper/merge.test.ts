import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalise } from '../../src/matching/text';
import { findRecord } from '../../src/shopper/apply';
import { mergeRecords } from '../../src/shopper/merge';
import { collections } from '../../src/shopper/records';
import { nameOf } from '../../src/shopper/rules';
import { adding, after, anyEdits, idOf, seeded } from './any-edits';

const keyOf = (record) => normalise(nameOf(record));

test('a merge has each term of either account once, and still finds it by its old id', () => {
  const holds = fc.property(anyEdits(), anyEdits(100), (first, second) => {
    const [from, into] = [after(first), after(second)];
    const { records } = mergeRecords(from, into);
    for (const name of collections) {
      const both = [...from[name], ...into[name]];
      expect(records[name].map(keyOf).sort()).toEqual([...new Set(both.map(keyOf))].sort());
      // These edits also use one id for different things, which no phone does.
      const reused = both.flatMap(({ twinIds }) => twinIds);
      for (const record of both.filter(({ id }) => !reused.includes(id)))
        expect(keyOf(findRecord(records, name, record.id))).toBe(keyOf(record));
    }
  });
  fc.assert(holds, seeded);
});

test('what both accounts had asks for no less than either did', () => {
  const account = (id, fields, changes) =>
    after([
      { type: 'profile', changes },
      ...collections.map((name) => adding(name, idOf(id), 'milk', fields)),
    ]);
  const [north, south] = [idOf(8), idOf(9)];
  const from = account(
    1,
    { quantity: 3, notify: true },
    { storeIds: [north], locale: 'en', pushToken: 'new' },
  );
  const into = account(
    2,
    { bought: true, storeIds: [south] },
    { storeIds: [south], locale: 'de', pushToken: 'old' },
  );
  expect(mergeRecords(from, into)).toMatchObject({
    report: { added: 0, joined: 3 },
    records: {
      profile: { storeIds: [south, north], locale: 'de', pushToken: 'new' },
      basket: [{ quantity: 3 }],
      list: [{ quantity: 3, bought: false }],
      watched: [{ notify: true, storeIds: [] }],
    },
  });
});

test('the last place on the list goes to what is still to be bought, and the rest is named', () => {
  const into = after(
    Array.from({ length: 299 }, (_, at) => adding('list', idOf(at), `item ${at}`)),
  );
  const from = after([
    adding('list', idOf(500), 'milk', { bought: true }),
    adding('list', idOf(501), 'eggs'),
  ]);
  const { records, report } = mergeRecords(from, into);
  expect(records.list).toHaveLength(300);
  expect(report).toMatchObject({ added: 1, leftOut: { list: ['milk'] } });
});

test('two different records that share an id are both kept', () => {
  const [from, into] = ['milk', 'eggs'].map((term) => after([adding('basket', idOf(1), term)]));
  expect(mergeRecords(from, into, () => idOf(2)).records.basket).toMatchObject([
    { id: idOf(1), term: 'eggs' },
    { id: idOf(2), term: 'milk' },
  ]);
});
