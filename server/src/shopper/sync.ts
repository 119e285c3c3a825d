import { applyBatch, type EditLog } from '@grocery/core/shopper/batch';
import type { SyncReply, SyncRequest } from '@grocery/core/wire/shopper';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import type { Transaction } from '../database/connect';
import type { Services } from '../http/routes';
import { readShopper, shopperStatesIn } from './read';
import { movedEnds } from './shelf-prices';
import { devices } from './tables';
import { lockShoppers, writeRecords } from './write';

const maxDevices = 20;

/** Gives the sync call. Its reply is undefined where the account is gone. */
export function syncIn({ db, clock }: Services) {
  const stateOf = shopperStatesIn(db);

  async function unchanged(userId: string, revision: number): Promise<SyncReply | undefined> {
    const state = await stateOf(userId);
    if (!state || (state.revision ?? 0) !== revision) return undefined;
    if (movedEnds(state.drifted, clock()).size > 0) return undefined;
    return { account: { userId, email: state.email }, revision, refusals: [] };
  }

  return async (userId: string, request: SyncRequest): Promise<SyncReply | undefined> => {
    const { edits, revision } = request;
    const reply =
      edits.length === 0 && revision !== null ? await unchanged(userId, revision) : undefined;
    return reply ?? db.transaction((tx) => exchange(tx, userId, request, clock()));
  };
}

async function exchange(
  tx: Transaction,
  userId: string,
  { deviceId, revision: known, edits }: SyncRequest,
  now: Date,
): Promise<SyncReply | undefined> {
  await lockShoppers(tx, [userId]);
  const shopper = await readShopper(tx, userId, now, deviceId);
  if (!shopper) return undefined;
  const account = { userId, email: shopper.email };
  const { records, log, refusals } = applyBatch(shopper.records, shopper.log, edits);
  if (log === shopper.log && records === shopper.stored) {
    return { account, revision: shopper.revision, refusals, records };
  }

  const revision = shopper.revision + 1;
  const remembering = edits.length > 0 ? remember(tx, { userId, id: deviceId, log, revision }) : [];
  const delta = await writeRecords(tx, shopper, records, now, remembering);
  return { account, revision, refusals, ...(known === shopper.revision ? { delta } : { records }) };
}

function remember(
  tx: Transaction,
  device: { userId: string; id: string; log: EditLog; revision: number },
) {
  const { log, revision } = device;
  const hers = eq(devices.userId, device.userId);
  const leastRecent = tx
    .select({ id: devices.id })
    .from(devices)
    .where(and(hers, ne(devices.id, device.id)))
    .orderBy(desc(devices.revision))
    .offset(maxDevices - 1);
  return [
    tx
      .insert(devices)
      .values(device)
      .onConflictDoUpdate({ target: [devices.userId, devices.id], set: { log, revision } }),
    tx.delete(devices).where(and(hers, inArray(devices.id, leastRecent))),
  ];
}
