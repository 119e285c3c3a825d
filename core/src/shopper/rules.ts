import { normalise } from '../matching/text';
import type { ChangesOf, DraftOf } from './edit';
import { maxStores } from './fields';
import type { BasketItem, Collection, RecordOf } from './records';

interface Rules<Name extends Collection> {
  /** Two records with one key are duplicates. */
  keyOf: (record: RecordOf[Name]) => string;
  rankOf: (record: RecordOf[Name]) => number | string;
  create: (draft: DraftOf[Name]) => RecordOf[Name];
  change: (record: RecordOf[Name], changes: ChangesOf[Name]) => RecordOf[Name];
  /** One record for two, when accounts merge. It asks for no less than either did. */
  join: (kept: RecordOf[Name], twin: RecordOf[Name]) => RecordOf[Name];
}

/** All that differs between the basket, the list and the watched items. */
export const rules: { [Name in Collection]: Rules<Name> } = {
  basket: {
    keyOf: (item) => normalise(item.term),
    rankOf: (item) => item.position,
    create: (draft) => ({ ...draft, twinIds: [] }),
    change: (item, changes) => ({
      ...item,
      ...changes,
      swaps: withSwaps(isRenamed(item, changes) ? {} : item.swaps, changes.swaps),
    }),
    join: (kept, twin) => ({
      ...kept,
      quantity: Math.max(kept.quantity, twin.quantity),
      swaps: withSwaps(twin.swaps, kept.swaps),
    }),
  },
  list: {
    keyOf: (entry) => entry.offerId ?? `${entry.storeId ?? ''} ${normalise(entry.snapshotName)}`,
    rankOf: (entry) => entry.addedAt,
    create: (draft) => ({ ...draft, twinIds: [] }),
    change: (entry, changes) => ({ ...entry, ...changes }),
    join: (kept, twin) => ({
      ...kept,
      quantity: Math.max(kept.quantity, twin.quantity),
      bought: kept.bought && twin.bought,
    }),
  },
  watched: {
    keyOf: (item) => normalise(item.term),
    rankOf: (item) => item.addedAt,
    create: (draft) => ({ ...draft, twinIds: [], lastMatchAt: null, news: [] }),
    change: (item, changes) => ({
      ...item,
      ...changes,
      ...(isRenamed(item, changes) && { lastMatchAt: null, news: [] }),
    }),
    join: (kept, twin) => ({
      ...kept,
      notify: kept.notify || twin.notify,
      storeIds:
        kept.storeIds.length > 0 && twin.storeIds.length > 0
          ? joinStores(kept.storeIds, twin.storeIds)
          : [],
      target: kept.target ?? twin.target,
    }),
  },
};

/** What a message calls a record. */
export function nameOf(record: DraftOf[Collection]): string {
  return 'term' in record ? record.term : record.snapshotName;
}

export function joinStores(first: readonly string[], second: readonly string[]): string[] {
  return [...new Set([...first, ...second])].slice(0, maxStores);
}

/** The same order on every phone and on the server, whatever order the records came in. */
export function inOrder<Name extends Collection>(
  name: Name,
  records: readonly RecordOf[Name][],
): RecordOf[Name][] {
  const { rankOf } = rules[name];
  return [...records].sort((a, b) => compare(rankOf(a), rankOf(b)) || compare(a.id, b.id));
}

function compare<Value>(a: Value, b: Value): number {
  return Number(a > b) - Number(a < b);
}

function isRenamed(item: { term: string }, { term }: { term?: string }): boolean {
  return term !== undefined && normalise(term) !== normalise(item.term);
}

function withSwaps(swaps: BasketItem['swaps'], changes: ChangesOf['basket']['swaps']) {
  if (!changes) return swaps;
  const chosen = Object.entries({ ...swaps, ...changes }).filter(
    (swap): swap is [string, string] => swap[1] !== null,
  );
  return Object.fromEntries(chosen.slice(-maxStores));
}
