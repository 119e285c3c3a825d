import { normalise } from '@grocery/core/matching/text';
import { findRecord } from '@grocery/core/shopper/apply';
import { applyDelta } from '@grocery/core/shopper/delta';
import type { Edit } from '@grocery/core/shopper/edit';
import { collections, limits, type Collection, type Records } from '@grocery/core/shopper/records';
import { nameOf } from '@grocery/core/shopper/rules';
import type { SyncReply } from '@grocery/core/wire/shopper';
import type { Queued, Refusal, ShopperDocument } from './document';

export type NamedEdit = Omit<Queued, 'number'>;

/** The name is taken now, because the record may be gone when the server refuses the edit. */
export function named(records: Records, edit: Edit): NamedEdit {
  if (edit.type === 'profile') return { edit, name: '' };
  const record = edit.type === 'add' ? edit.record : findRecord(records, edit.in, edit.id);
  return { edit, name: record ? nameOf(record) : '' };
}

export function refusalOf({ edit, name }: NamedEdit, code: Refusal['code']): Refusal {
  return { code, in: edit.type === 'profile' ? 'profile' : edit.in, name };
}

export function enqueue(
  document: ShopperDocument,
  edits: readonly NamedEdit[],
  leap = 0,
): ShopperDocument {
  if (edits.length === 0) return document;
  let { pushToken } = document;
  let lastNumber = document.lastNumber + leap;
  const outbox = [...document.outbox];
  for (const { edit, name } of edits) {
    outbox.push({ number: ++lastNumber, edit, name });
    if (edit.type === 'profile' && edit.changes.pushToken) pushToken = edit.changes.pushToken;
  }
  return { ...document, lastNumber, outbox, pushToken };
}

/** Takes the server's answer to a batch into the document. */
export function settle(
  document: ShopperDocument,
  batch: readonly Queued[],
  { account, revision, refusals, records, delta }: SyncReply,
): ShopperDocument {
  const sent = new Set(batch.map(({ number }) => number));
  const codes = new Map(refusals.map(({ number, code }) => [number, code]));
  const refused = document.outbox.flatMap((queued) => {
    const code = codes.get(queued.number);
    return code ? [refusalOf(queued, code)] : [];
  });
  const merged = records && account.userId !== document.account?.userId;
  const all = [
    ...document.refusals,
    ...(merged ? leftOut(document.confirmed, records, batch) : []),
    ...refused,
  ];
  return {
    ...document,
    revision,
    confirmed: records ?? (delta ? applyDelta(document.confirmed, delta) : document.confirmed),
    outbox: document.outbox.filter(({ number }) => !sent.has(number)),
    // One message a record: the edits that follow a refused one fail for the same reason.
    refusals: all.filter((one) => one === all.find((other) => sameSubject(one, other))),
  };
}

export function sameSubject(a: Refusal, b: Refusal): boolean {
  return a.in === b.in && a.name === b.name;
}

/** What a merge had no room for, where its report never reached the phone. */
function leftOut(before: Records, after: Records, batch: readonly Queued[]): Refusal[] {
  const removed = batch.flatMap(({ edit }) => (edit.type === 'remove' ? [edit.id] : []));
  return collections.flatMap((name) =>
    before[name]
      .filter(({ id }) => !findRecord(after, name, id) && !removed.includes(id))
      .map((record): Refusal => ({ code: 'limit', in: name, name: nameOf(record) })),
  );
}

/** The next edits to send. It leaves out those that are stuck, and those that must follow them. */
export function nextBatch(
  { outbox, confirmed }: ShopperDocument,
  stuck: ReadonlySet<number>,
  size: number,
): Queued[] {
  if (stuck.size === 0) return outbox.slice(0, size);
  const waiting = new Set<string>();
  const makingRoom = new Set<Collection>();
  const added = { basket: 0, list: 0, watched: 0 };
  const batch = outbox.filter((queued) => {
    const { edit } = queued;
    const subjects = subjectsOf(queued);
    const needsRoom =
      edit.type === 'add' &&
      confirmed[edit.in].length + ++added[edit.in] > limits[edit.in] &&
      makingRoom.has(edit.in);
    if (!stuck.has(queued.number) && !needsRoom && !subjects.some((one) => waiting.has(one))) {
      return true;
    }
    for (const subject of subjects) waiting.add(subject);
    if (edit.type === 'remove') makingRoom.add(edit.in);
    return false;
  });
  return batch.slice(0, size);
}

/** Edits that share a subject keep their order. "milk" added again must follow "milk" removed. */
function subjectsOf({ edit, name }: Queued): string[] {
  if (edit.type === 'profile') return Object.keys(edit.changes);
  const newName = edit.type === 'change' && edit.in !== 'list' ? edit.changes.term : undefined;
  return [edit.type === 'add' ? edit.record.id : edit.id, name, newName ?? name].map(
    (subject) => `${edit.in} ${normalise(subject)}`,
  );
}
