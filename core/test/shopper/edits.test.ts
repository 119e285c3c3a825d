import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalise } from '../../src/matching/text';
import { applyEdit } from '../../src/shopper/apply';
import { moveEdits } from '../../src/shopper/basket';
import { applyBatch, emptyLog } from '../../src/shopper/batch';
import { applyDelta, deltaBetween } from '../../src/shopper/delta';
import { instantSchema, termSchema } from '../../src/shopper/fields';
import {
  collections,
  limits,
  maxPosition,
  noRecords,
  recordsSchema,
} from '../../src/shopper/records';
import { nameOf } from '../../src/shopper/rules';
import { latestNewsAt, unseenOfferIds } from '../../src/shopper/watched';
import { adding, after, anyEdits, idOf, seeded } from './any-edits';

const change = (name, changes) => ({ type: 'change', in: name, id: idOf(1), changes });

test('any edits leave valid records, with no id and no term twice', () => {
  const holds = fc.property(anyEdits(), (edits) => {
    const records = after(edits);
    expect(recordsSchema.parse(records)).toEqual(records);
    for (const all of collections.map((name) => records[name])) {
      expect(new Set(all.map(({ id }) => id)).size).toBe(all.length);
      expect(new Set(all.map((one) => normalise(nameOf(one)))).size).toBe(all.length);
    }
  });
  fc.assert(holds, seeded);
});

test('a delta turns a copy of the earlier records into the later ones', () => {
  const holds = fc.property(anyEdits(), anyEdits(), (first, second) => {
    const earlier = after(first);
    const later = after(second, earlier);
    expect(applyDelta(structuredClone(earlier), deltaBetween(earlier, later))).toEqual(later);
  });
  fc.assert(holds, seeded);
});

test('however batches overlap, repeat and overtake, each edit counts once and keeps its verdict', () => {
  const anyBatches = fc.array(fc.uniqueArray(fc.nat(39)), { maxLength: 20 });
  const holds = fc.property(anyEdits(), anyBatches, (edits, batches) => {
    let state = { records: noRecords, log: emptyLog };
    let expected = noRecords;
    const verdicts = new Map();
    for (const numbers of batches) {
      const batch = numbers
        .filter((at) => edits[at])
        .map((number) => ({ number, edit: edits[number] }));
      state = applyBatch(state.records, state.log, batch);
      for (const { number, edit } of batch) {
        if (!verdicts.has(number)) {
          const { records, refusal } = applyEdit(expected, edit);
          expected = records;
          verdicts.set(number, refusal);
        }
        expect(state.refusals.find((one) => one.number === number)?.code ?? null).toBe(
          verdicts.get(number),
        );
      }
    }
    expect(state.records).toEqual(expected);
  });
  fc.assert(holds, seeded);
});

test("a device's log stays bounded", () => {
  const logOf = (step) =>
    applyBatch(
      noRecords,
      emptyLog,
      Array.from({ length: 1000 }, (_, at) => ({ number: at * step, edit: null })),
    ).log;
  expect(logOf(1).done).toEqual([[0, 999]]);
  expect([logOf(2).done.length, logOf(2).refusals.length]).toEqual([200, 200]);
});

test.each(collections)('a full %s takes no more until one is removed', (name) => {
  const full = after(
    Array.from({ length: limits[name] }, (_, at) => adding(name, idOf(at), `item ${at}`)),
  );
  const milk = adding(name, idOf(999), 'milk');
  expect(applyEdit(full, milk)).toEqual({ records: full, refusal: 'limit' });
  expect(
    applyEdit(after([{ type: 'remove', in: name, id: idOf(0) }], full), milk).refusal,
  ).toBeNull();
});

test('a move gives the order that she asked for, whatever the positions', () => {
  const position = fc.oneof(fc.nat(3), fc.nat(5000), fc.constant(maxPosition));
  const anyMoves = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 30 });
  const holds = fc.property(fc.array(position, { minLength: 1 }), anyMoves, (positions, moves) => {
    let records = after(
      positions.map((position, at) => adding('basket', idOf(at), `item ${at}`, { position })),
    );
    const order = records.basket.map(({ id }) => id);
    for (const [from, to] of moves.map((move) => move.map((at) => at % order.length))) {
      records = after(moveEdits(records.basket, order[from], to), records);
      order.splice(to, 0, ...order.splice(from, 1));
      expect(records.basket.map(({ id }) => id)).toEqual(order);
    }
    expect(recordsSchema.safeParse(records).success).toBe(true);
  });
  fc.assert(holds, seeded);
});

test('swaps change store by store, and go when the term becomes another', () => {
  const [north, south, offer] = [7, 8, 9].map(idOf);
  const swapped = after([
    adding('basket', idOf(1), 'milk', { swaps: { [north]: offer } }),
    change('basket', { swaps: { [south]: offer } }),
  ]);
  const swapsAfter = (changes) => after([change('basket', changes)], swapped).basket[0].swaps;
  expect(swapsAfter({ term: 'Milk' })).toEqual({ [north]: offer, [south]: offer });
  expect(swapsAfter({ swaps: { [north]: null } })).toEqual({ [south]: offer });
  expect(swapsAfter({ term: 'eggs' })).toEqual({});
});

test('news is unseen until she has seen its time', () => {
  const news = ['11', '12', '10'].map((day) => ({
    offerId: day,
    at: `2027-03-${day}T08:00:00.000Z`,
  }));
  expect(unseenOfferIds({ news, seenAt: null })).toEqual(['11', '12', '10']);
  expect(unseenOfferIds({ news, seenAt: news[0].at })).toEqual(['12']);
  expect(unseenOfferIds({ news, seenAt: latestNewsAt({ news }) })).toEqual([]);
});

test('a term that the phone accepts reads the same on the server, and can be stored', () => {
  const unit = fc.constantFrom('a', 'ä', ' ', '\n', '\0', '\ud83e', '\udd5b', '🥛');
  const holds = fc.property(fc.string({ unit }), (text) => {
    const { data: term } = termSchema.safeParse(text);
    fc.pre(term !== undefined);
    expect(termSchema.parse(term)).toBe(term);
    expect(term.isWellFormed() && !term.includes('\0')).toBe(true);
  });
  fc.assert(holds, seeded);
});

test.each(['soon', '2027-02-30T00:00:00Z', '0000-01-01T00:00:00Z', '9999-12-31T23:00:00-05:00'])(
  '%s is no instant',
  (text) => expect(instantSchema.safeParse(text).success).toBe(false),
);
