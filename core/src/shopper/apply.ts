import type { ChangesOf, DraftOf, Edit, RefusalCode } from './edit';
import { limits, type Collection, type Collections, type RecordOf, type Records } from './records';
import { inOrder, rules } from './rules';

const maxTwins = 8;

export interface Applied {
  /** Records that the edit left alone are the same objects as before. */
  records: Records;
  refusal: RefusalCode | null;
}

/** The one place where an edit takes effect, on the phone and on the server. */
export function applyEdit(records: Records, edit: Edit): Applied {
  switch (edit.type) {
    case 'profile':
      return {
        records: { ...records, profile: { ...records.profile, ...edit.changes } },
        refusal: null,
      };
    case 'add':
      return add(records, edit.in, edit.record);
    case 'change':
      return change(records, edit.in, edit.id, edit.changes);
    case 'remove':
      return {
        records: replace(records, edit.in, findRecord(records, edit.in, edit.id), undefined),
        refusal: null,
      };
  }
}

/** The record with this id, or the one that was kept in its place. */
export function findRecord<Name extends Collection>(
  records: Collections,
  name: Name,
  id: string,
): RecordOf[Name] | undefined {
  const all = records[name];
  return all.find((one) => one.id === id) ?? all.find((one) => one.twinIds.includes(id));
}

// Normalising every term again for each edit would make a long outbox slow to replay.
const keys = new WeakMap<object, string>();

/** Another record for the same term or offer. */
export function findTwin<Name extends Collection>(
  records: Collections,
  name: Name,
  record: RecordOf[Name],
): RecordOf[Name] | undefined {
  const key = keyOf(name, record);
  return records[name].find((other) => keyOf(name, other) === key);
}

function keyOf<Name extends Collection>(name: Name, record: RecordOf[Name]): string {
  let key = keys.get(record);
  if (key === undefined) keys.set(record, (key = rules[name].keyOf(record)));
  return key;
}

export function withTwins<Kept extends RecordOf[Collection]>(kept: Kept, ids: string[]): Kept {
  const twinIds = [...new Set([...kept.twinIds, ...ids])].filter((id) => id !== kept.id);
  return { ...kept, twinIds: twinIds.slice(-maxTwins) };
}

export function replace<Name extends Collection>(
  records: Records,
  name: Name,
  old: RecordOf[Name] | undefined,
  next: RecordOf[Name] | undefined,
): Records {
  const all: Collections = records;
  const rest = all[name].filter((record) => record !== old);
  return { ...records, [name]: next ? inOrder(name, [...rest, next]) : rest };
}

function add<Name extends Collection>(records: Records, name: Name, draft: DraftOf[Name]): Applied {
  if (records[name].some(({ id }) => id === draft.id)) return { records, refusal: null };
  const record = rules[name].create(draft);
  const kept = findTwin(records, name, record);
  if (kept) {
    const noted = withTwins(kept, [record.id]);
    return { records: replace(records, name, kept, noted), refusal: 'duplicate' };
  }
  if (records[name].length >= limits[name]) return { records, refusal: 'limit' };
  return { records: replace(records, name, undefined, record), refusal: null };
}

function change<Name extends Collection>(
  records: Records,
  name: Name,
  id: string,
  changes: ChangesOf[Name],
): Applied {
  const old = findRecord(records, name, id);
  if (!old) return { records, refusal: 'gone' };
  const record = rules[name].change(old, changes);
  if (keyOf(name, record) !== keyOf(name, old) && findTwin(records, name, record)) {
    return { records, refusal: 'duplicate' };
  }
  return { records: replace(records, name, old, record), refusal: null };
}
