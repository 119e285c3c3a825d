import type { Clock } from '@grocery/core/catalog/day';
import { eq } from 'drizzle-orm';
import { stores as storesTable } from '../catalog/tables';
import type { Database } from '../database/connect';
import { readDelivery, type Delivery } from './delivery';
import { buildFlyers, placeFlyers } from './feed/flyers';
import { checkOptions, importOptionsSchema, type ImportOptions } from './options';
import { apply } from './publish/apply';
import { compare } from './publish/compare';
import { heldAsEmpty, holdIfShrunk } from './publish/hold';
import { mergeRepeats } from './publish/merge';
import { prune } from './publish/prune';
import { stageOffers } from './publish/stage';
import { orRefusal, Refused } from './refusal';
import { rememberedReadings } from './remembered';
import type { ImportReport, OnProgress } from './report';
import type { Run } from './run';
import { Sources } from './sources';
import { describeStore } from './stores/describe';
import { openStores } from './stores/open';
import { inTransaction } from './transaction';

async function publish(run: Run, delivery: Delivery): Promise<void> {
  const { tx, options, report, onProgress } = run;
  const stores = await openStores(run, delivery);
  for (const store of stores.values()) if (!store.isNew) await prune(tx, store);

  const sources = new Sources(options);
  const placed = placeFlyers(delivery.feedStores, stores, sources);
  await stageOffers(run, delivery.tables, { stores, sources, flyers: placed });
  const describesStores =
    report.skipped.length === 0 &&
    delivery.feedStores.some(
      ({ name, logo, branches }) => logo ?? branches ?? stores.get(name.toLowerCase())?.isNew,
    );
  if (sources.all().length === 0 && options.confirm && options.source && stores.size > 0) {
    for (const store of stores.values()) sources.of(store, false);
  } else if (sources.all().length === 0 && !describesStores) throw heldAsEmpty(report);

  onProgress('Publishing', 0, 4);
  await mergeRepeats(run);
  const flyers = await buildFlyers(run, placed);
  onProgress('Publishing', 1, 4);
  const plans = await compare(tx, sources.all(), flyers);
  report.sources = plans.map(({ counts }) => counts);
  if (!options.confirm) holdIfShrunk(report.sources);
  onProgress('Publishing', 2, 4);
  if (!options.dryRun) await apply(run, plans);

  for (const [key, store] of stores) {
    const described = delivery.feedStores.filter(({ name }) => name.toLowerCase() === key);
    for (const description of described) await describeStore(tx, store.id, description);
    if (
      store.isNew &&
      described.length === 0 &&
      !plans.some(({ source }) => source.store.id === store.id)
    ) {
      // Such as "Total" in the store column of a last line.
      await tx.delete(storesTable).where(eq(storesTable.id, store.id));
      report.stores = report.stores.filter(({ id }) => id !== store.id);
    }
  }
}

/** Publishes what the files hold in one transaction: all of it or, with a refusal, none. */
export async function importFiles(
  db: Database,
  paths: readonly string[],
  given: ImportOptions,
  clock: Clock,
  onProgress: OnProgress = () => undefined,
): Promise<ImportReport> {
  const dryRun = given.dryRun ?? false;
  const report: ImportReport = {
    refusal: null,
    dryRun,
    files: [],
    stores: [],
    sources: [],
    skipped: [],
    notes: [],
  };
  async function attempt(): Promise<void> {
    const options = checkOptions(importOptionsSchema, given);
    onProgress('Looking over the files', 0, 1);
    const delivery = await readDelivery(paths, options, await rememberedReadings(db, options));
    report.notes.push(...delivery.notes);
    await inTransaction(
      db,
      (tx) => publish({ tx, options, now: clock(), report, onProgress }, delivery),
      dryRun ? 'rollback' : 'commit',
    );
  }
  const outcome = await orRefusal(attempt());
  if (outcome instanceof Refused) report.refusal = { code: outcome.code, message: outcome.message };
  return report;
}
