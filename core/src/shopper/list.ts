import { dayIn } from '../catalog/day';
import type { Money } from '../catalog/money';
import { type Standing, standingOn } from '../catalog/standing';
import { costOf } from '../trip/cost';
import type { ListEntry } from './records';

/** What an entry costs at its quantity, or null where it has no price. */
export function entryCost(entry: ListEntry, hasCard: boolean): Money | null {
  const { details, snapshotPrice: price, quantity } = entry;
  const bare = { cardPrice: null, pricedPer: null, size: null, promotion: null, kinds: [] };
  return costOf({ ...(details ?? bare), price }, quantity, hasCard);
}

/** Where the entry's offer stands on the day that it is at the store. A plain item is `current`. */
export function entryStanding(entry: ListEntry, now: Date): Standing {
  const today = dayIn(entry.store?.timeZone ?? 'UTC', now);
  return standingOn({ validFrom: entry.details?.validFrom, validTo: entry.validTo }, today);
}

export interface ListGroup {
  /** Null for the plain items that belong to no store. */
  storeId: string | null;
  store: ListEntry['store'];
  entries: ListEntry[];
  /** Of the entries that have a price; null where none has. */
  total: Money | null;
  /** The same, of the ticked entries. */
  boughtTotal: Money | null;
  /** The same, of the entries still to buy. */
  openTotal: Money | null;
  boughtCount: number;
  /** The entries that no total includes. */
  unpricedCount: number;
}

/** The list by store name, with the items for no store last. */
export function groupList(
  entries: readonly ListEntry[],
  cardStoreIds: readonly string[],
): ListGroup[] {
  const storeIds = new Set(entries.map(({ storeId }) => storeId));
  return [...storeIds]
    .map((storeId): ListGroup => {
      const own = entries.filter((entry) => entry.storeId === storeId);
      const hasCard = storeId !== null && cardStoreIds.includes(storeId);
      const lines = own.map((entry) => ({ bought: entry.bought, cost: entryCost(entry, hasCard) }));
      const bought = lines.filter((line) => line.bought);
      return {
        storeId,
        store: own.reduce<ListEntry['store']>((known, { store }) => store ?? known, null),
        entries: own,
        total: sum(lines),
        boughtTotal: sum(bought),
        openTotal: sum(lines.filter((line) => !line.bought)),
        boughtCount: bought.length,
        unpricedCount: lines.filter(({ cost }) => cost === null).length,
      };
    })
    .sort(({ store: a }, { store: b }) =>
      a && b ? a.name.localeCompare(b.name) : Number(!a) - Number(!b),
    );
}

function sum(lines: { cost: Money | null }[]): Money | null {
  return lines.reduce<Money | null>(
    (total, { cost }) => (cost === null ? total : (total ?? 0) + cost),
    null,
  );
}
