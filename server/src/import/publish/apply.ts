import { addDays } from '@grocery/core/catalog/day';
import { shelfPriceLifeDays } from '@grocery/core/catalog/offer';
import { eq, sql, type SQL } from 'drizzle-orm';
import { sources, stores, type UndoPoint } from '../../catalog/tables';
import { queueWatchJob } from '../../watch/queue';
import type { Run } from '../run';
import { inSources, type Plan } from './compare';
import { saveFlyers } from './flyers';
import { recordEndedPrices, refreshPriorLows } from './history';
import { allColumns, carriedColumns, columnList, statedColumns } from './columns';

const manyOffers = 5000;

const revisionOf = ({ source }: Plan) => source.store.revision + 1;

async function writeOffers({ tx, now }: Run, plans: Plan[]): Promise<void> {
  const targets = plans.map((plan) => ({
    source_id: plan.source.id,
    revision: revisionOf(plan),
    today: plan.source.store.today,
  }));
  await tx.execute(sql`
    create temporary table targets on commit drop as
    select * from json_to_recordset(${JSON.stringify(targets)}) as t(source_id uuid, revision int, today date)`);
  await tx.execute(sql`analyze targets`);

  await recordEndedPrices(tx);
  await tx.execute(
    sql`delete from replaced_offers o where ${inSources(plans.map(({ source }) => source))}`,
  );
  await tx.execute(sql`
    insert into replaced_offers (${columnList(allColumns)})
    select ${columnList(allColumns)} from offers where id in (select id from changes where change <> 'added')`);
  await tx.execute(
    sql`delete from offers where id in (select id from changes where change = 'withdrawn')`,
  );

  const written = columnList([...statedColumns, ...carriedColumns, 'revision']);
  const values = sql`${columnList(statedColumns, 'i')}, ${columnList(carriedColumns, 'c')}, t.revision`;
  const staged = sql`changes c join incoming i using (id) join targets t on t.source_id = c.source_id`;
  const isNews = sql`(o.price, o.card_price, o.promotion, o.valid_from, o.valid_to)
    is distinct from (i.price, i.card_price, i.promotion, c.valid_from, i.valid_to)`;
  await tx.execute(sql`
    update offers o set (${written}) = (${values}),
      changed_revision = case when ${isNews} then t.revision else o.changed_revision end,
      changed_at = case when ${isNews} then ${now} else o.changed_at end,
      previous_price = case when ${isNews} then o.price else o.previous_price end
    from ${staged} where c.change = 'changed' and o.id = c.id`);
  await tx.execute(sql`
    insert into offers (${written}, changed_revision, changed_at)
    select ${values}, t.revision, ${now} from ${staged} where c.change = 'added'`);

  if (plans.reduce((sum, { counts }) => sum + counts.added, 0) < manyOffers) return;
  // Searches would be slow, and badly planned, until autovacuum came round.
  await tx.execute(sql`select gin_clean_pending_list('offers_search')`);
  await tx.execute(
    sql`analyze (skip_locked) offers (id, store_id, source_id, product_id, valid_from, valid_to, search)`,
  );
}

async function writeSource({ tx, now }: Run, plan: Plan): Promise<void> {
  const { id, name, store, reading } = plan.source;
  const [before] = await tx.select().from(sources).where(eq(sources.id, id));
  const undo: UndoPoint = {
    revision: revisionOf(plan),
    flyers: plan.flyersBefore,
    source: before
      ? {
          importedAt: before.importedAt.toISOString(),
          changedAt: before.changedAt.toISOString(),
          currentUntil: before.currentUntil,
          encoding: before.encoding,
          mapping: before.mapping,
        }
      : null,
  };
  const renewal = {
    ...reading,
    importedAt: now,
    currentUntil: addDays(store.today, shelfPriceLifeDays),
  };
  const change = { ...renewal, changedAt: now, undo };
  await tx
    .insert(sources)
    .values({ id, name, storeId: store.id, ...change })
    .onConflictDoUpdate({
      target: sources.id,
      set: plan.hasChanges ? change : renewal,
    });
  if (plan.flyersAfter) await saveFlyers(tx, id, plan.flyersAfter);
  if (plan.hasChanges) {
    await tx
      .update(stores)
      .set({ revision: revisionOf(plan) })
      .where(eq(stores.id, store.id));
  }
}

/** In a new store, only a product with several staged offers can have an earlier price. */
function selectAffectedProducts(plans: Plan[]): SQL {
  return plans.every(({ source }) => source.store.isNew)
    ? sql`select product_id from shared_products`
    : sql`select product_id from changes`;
}

/** Carries out the plans. An offer that has not changed is not written. */
export async function apply(run: Run, plans: Plan[]): Promise<void> {
  const changing = plans.filter(({ hasChanges }) => hasChanges);
  if (changing.length > 0) await writeOffers(run, changing);
  for (const plan of plans) await writeSource(run, plan);
  run.onProgress('Publishing', 3, 4);
  if (changing.length > 0) await refreshPriorLows(run.tx, selectAffectedProducts(changing));
  await queueWatchJob(run.tx);
}
