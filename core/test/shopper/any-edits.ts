import fc from 'fast-check';
import { applyEdit } from '../../src/shopper/apply';
import { editSchema } from '../../src/shopper/edit';
import { collections, noRecords } from '../../src/shopper/records';
import { plainSnapshot } from '../../src/shopper/snapshot';

export const seeded = { seed: 1, numRuns: 200 };

export const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** An add with the fields of all three collections, of which the schema keeps the right ones. */
export function adding(name, id, term, fields = {}) {
  const record = {
    ...plainSnapshot(term),
    ...{ id, term, quantity: 1, position: 0, swaps: {}, bought: false },
    ...{ storeIds: [], notify: false, target: null, seenAt: null, addedAt: '2027-03-10T12:00:00Z' },
    ...fields,
  };
  return editSchema.parse({ type: 'add', in: name, record });
}

export const after = (edits, start = noRecords) =>
  edits.reduce((records, edit) => applyEdit(records, edit).records, start);

const name = fc.constantFrom(...collections);
const term = fc.constantFrom('milk', 'MILK', 'Käse', 'kase', 'eggs', '🥛');
const quantity = fc.integer({ min: 1, max: 99 });
const changes = fc.record(
  {
    term,
    snapshotName: term,
    quantity,
    position: fc.nat(5),
    bought: fc.boolean(),
    notify: fc.boolean(),
  },
  { requiredKeys: [] },
);

/** Edits over so few ids and terms that they often meet. */
export function anyEdits(firstId = 0) {
  const id = fc.nat(5).map((number) => idOf(firstId + number));
  const other = fc.record({ type: fc.constantFrom('change', 'remove'), in: name, id, changes });
  const edit = fc.oneof(
    fc.tuple(name, id, term, changes).map((parts) => adding(...parts)),
    other.map((one) => editSchema.parse(one)),
  );
  return fc.array(edit, { maxLength: 40, size: 'max' });
}
