import { minorDigits } from '@grocery/core/catalog/money';
import { placeSchema } from '@grocery/core/catalog/store';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { sources, stores } from '../../catalog/tables';
import type { Database } from '../../database/connect';
import { checkOptions } from '../options';
import { redoKinds } from '../reclassify';
import { orRefusal, Refused } from '../refusal';
import { inTransaction, type Session } from '../transaction';
import { describeStore } from './describe';
import { lockKnownStore, lockStore, type StoreRow } from './lock';
import { nameSchema, storeSettingsSchema } from './settings';

const editSchema = z
  .object({
    ...storeSettingsSchema.shape,
    name: nameSchema,
    active: z.boolean(),
    /** A file, or an http(s) address. */
    logo: z.string(),
    branch: z.array(placeSchema),
  })
  .partial();
export type StoreEdit = z.infer<typeof editSchema>;

async function checkEdit(tx: Session, store: StoreRow, { name, currency }: StoreEdit) {
  const namesake = name ? await lockStore(tx, name) : undefined;
  if (namesake && namesake.id !== store.id) {
    throw new Refused('bad-option', `There is already a store called ${namesake.name}.`);
  }
  const movesThePoint = currency && minorDigits(currency) !== minorDigits(store.currency);
  if (movesThePoint && (await tx.$count(sources, eq(sources.storeId, store.id))) > 0) {
    throw new Refused(
      'wrong-currency',
      `${currency} and ${store.currency} differ in their decimals, so the store's prices would change. Undo its imports first.`,
    );
  }
}

async function edit(tx: Session, name: string, given: StoreEdit): Promise<StoreRow> {
  const { logo, branch, ...changes } = checkOptions(editSchema, given);
  const before = await lockKnownStore(tx, name);
  await checkEdit(tx, before, changes);
  const locale = changes.locale ?? before.locale;
  const hasNewKinds = locale !== before.locale && (await redoKinds(tx, { ...before, locale }));
  await tx
    .update(stores)
    .set({ ...changes, revision: before.revision + Number(hasNewKinds) })
    .where(eq(stores.id, before.id));
  await describeStore(tx, before.id, { logo, branches: branch, folder: null });

  return lockKnownStore(tx, changes.name ?? name);
}

export function editStore(
  db: Database,
  name: string,
  changes: StoreEdit,
): Promise<StoreRow | Refused> {
  return orRefusal(inTransaction(db, (tx) => edit(tx, name, changes)));
}
