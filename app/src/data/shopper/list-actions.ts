import type { Amount } from '@grocery/core/catalog/measure';
import type { Offer } from '@grocery/core/catalog/offer';
import { findTwin } from '@grocery/core/shopper/apply';
import type { ChangesOf, Edit } from '@grocery/core/shopper/edit';
import { offerSnapshot, plainSnapshot, type ListStore } from '@grocery/core/shopper/snapshot';
import type { Editor } from './editor';

/** An offer, or a plain item. For a match, give its `packs` as the quantity, and its `weighed`. */
export type NewEntry = { quantity?: number } & (
  | { offer: Offer; store: ListStore; weighed?: Amount | null }
  | { name: string; store?: ListStore | null }
);

export function listActions(editor: Editor) {
  const draft = (entry: NewEntry, index = 0) => ({
    ...('offer' in entry
      ? offerSnapshot(entry.offer, entry.store, entry.weighed)
      : plainSnapshot(entry.name, entry.store)),
    id: editor.newId(),
    quantity: entry.quantity ?? 1,
    bought: false,
    addedAt: editor.addedAt('list', index),
  });

  // What is still ticked from the last trip is wanted again, which "Already in list" would hide.
  const wanting = (entry: NewEntry, index = 0, replaces = false): Edit => {
    const record = draft(entry, index);
    const twin = findTwin(editor.records, 'list', { ...record, twinIds: [] });
    return twin && (twin.bought || replaces)
      ? { type: 'change', in: 'list', id: twin.id, changes: record }
      : { type: 'add', in: 'list', record };
  };
  const change = (id: string, changes: ChangesOf['list']) =>
    editor.one({ type: 'change', in: 'list', id, changes });

  return {
    save: (entry: NewEntry) => editor.one({ type: 'add', in: 'list', record: draft(entry) }),
    saveMany: (entries: readonly NewEntry[]) =>
      editor.many(entries.map((entry, index) => wanting(entry, index))),
    /** What is listed already takes the trip's quantity and price, so that the totals agree. */
    saveTrip: (entries: readonly NewEntry[]) =>
      editor.many(entries.map((entry, index) => wanting(entry, index, true))),
    addPlain: (name: string, store?: ListStore | null, quantity?: number) =>
      editor.one(wanting({ name, store, quantity })),
    setBought: (id: string, bought: boolean) => change(id, { bought }),
    setQuantity: (id: string, quantity: number) => change(id, { quantity }),
    remove: (id: string) => editor.remove('list', [id]),
    clearBought: () =>
      editor.remove(
        'list',
        editor.records.list.filter(({ bought }) => bought).map(({ id }) => id),
      ),
  };
}
