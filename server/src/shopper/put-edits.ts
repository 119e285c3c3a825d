import { findRecord } from '@grocery/core/shopper/apply';
import { nextPosition } from '@grocery/core/shopper/basket';
import type { ChangesOf, Edit } from '@grocery/core/shopper/edit';
import type { Records } from '@grocery/core/shopper/records';
import { offerSnapshot, plainSnapshot, type Snapshot } from '@grocery/core/shopper/snapshot';
import type { ListPut } from '@grocery/core/wire/shopper';
import { eq } from 'drizzle-orm';
import { readOffers } from '../catalog/offers';
import { offers, stores } from '../catalog/tables';
import type { Transaction } from '../database/connect';

/** A plain client's PUT, which becomes the same edits that the app sends. */
export interface Put {
  tx: Transaction;
  records: Records;
  now: Date;
}

export function putBasketItem(
  { records }: Put,
  id: string,
  changes: ChangesOf['basket'] & { term: string },
): Edit[] {
  const change: Edit = { type: 'change', in: 'basket', id, changes };
  if (findRecord(records, 'basket', id)) return [change];
  const record = {
    id,
    term: changes.term,
    quantity: 1,
    position: nextPosition(records.basket),
    swaps: {},
  };
  return [{ type: 'add', in: 'basket', record }, change];
}

export function putWatchedItem(
  { records, now }: Put,
  id: string,
  changes: ChangesOf['watched'] & { term: string },
): Edit[] {
  if (findRecord(records, 'watched', id)) return [{ type: 'change', in: 'watched', id, changes }];
  const defaults = {
    storeIds: [],
    notify: false,
    target: null,
    addedAt: now.toISOString(),
    seenAt: null,
  };
  return [{ type: 'add', in: 'watched', record: { id, ...defaults, ...changes } }];
}

export async function putListEntry({ tx, records, now }: Put, id: string, body: ListPut) {
  const old = findRecord(records, 'list', id);
  const { offerId = old?.offerId, storeId = old?.storeId } = body;
  if (old && offerId === old.offerId && storeId === old.storeId) {
    return [{ type: 'change', in: 'list', id, changes: body }] satisfies Edit[];
  }

  const name = body.snapshotName ?? (offerId === old?.offerId ? old?.snapshotName : undefined);
  const snapshot = await takeSnapshot(tx, { offerId, storeId, snapshotName: name });
  if (!snapshot) return offerId ? 'no-offer' : 'invalid';
  const changes = { ...snapshot, ...body, storeId: snapshot.storeId ?? storeId ?? null };
  if (old) return [{ type: 'change', in: 'list', id, changes }] satisfies Edit[];
  const record = { id, quantity: 1, bought: false, addedAt: now.toISOString(), ...changes };
  return [{ type: 'add', in: 'list', record }] satisfies Edit[];
}

/** Of the offer while it exists. Otherwise the entry has only what the client says of it. */
async function takeSnapshot(tx: Transaction, wanted: ListPut): Promise<Snapshot | undefined> {
  const [offer] = wanted.offerId ? await readOffers(tx, eq(offers.id, wanted.offerId)) : [];
  const storeId = offer?.storeId ?? wanted.storeId;
  const [store] = storeId ? await tx.select().from(stores).where(eq(stores.id, storeId)) : [];
  if (offer && store) return offerSnapshot(offer, store);
  return wanted.snapshotName ? plainSnapshot(wanted.snapshotName, store) : undefined;
}
