import { isDeepStrictEqual } from 'node:util';
import type { Day } from '@grocery/core/catalog/day';
import type { Flyer } from '@grocery/core/catalog/flyer';
import { sql } from 'drizzle-orm';
import type { SourceReport } from '../report';
import { shelfSource, type Source } from '../sources';
import { anyOf, type Session } from '../transaction';
import { carriedColumns, columnList, statedColumns } from './columns';
import { replacedPeriods } from './coverage';
import { loadFlyers, replacedFlyers, withoutHotspotsOf } from './flyers';

/** What an import would do to one source. */
export interface Plan {
  source: Source;
  counts: SourceReport;
  hasChanges: boolean;
  flyersBefore: Flyer[];
  /** Null where they stay as they are. */
  flyersAfter: Flyer[] | null;
}

/** Both days are null for shelf prices. */
type Period = Record<'validFrom' | 'validTo', Day | null> &
  Record<'incoming' | 'published', number> & { sourceId: string };

/** For a table that is called `o`. The store's id lets the index find the source's. */
export function inSources(sources: readonly Source[]) {
  return sql`o.store_id = ${anyOf(sources.map(({ store }) => store.id))}
    and o.source_id = ${anyOf(sources.map(({ id }) => id))}`;
}

async function countPeriods(tx: Session, sources: Source[]): Promise<Period[]> {
  const { rows } = await tx.execute<Period>(sql`
    select source_id as "sourceId", case when valid_to is not null then valid_from end as "validFrom",
      valid_to as "validTo", sum(is_incoming)::int as incoming, sum(1 - is_incoming)::int as published
    from (
      select source_id, valid_from, valid_to, 1 as is_incoming from incoming
      union all select source_id, valid_from, valid_to, 0 from offers o where ${inSources(sources)}
    ) every
    group by 1, 2, 3`);
  return rows;
}

function periodsToReplace(source: Source, periods: Period[], hasFlyers: boolean): Period[] {
  const isEmptied = !hasFlyers && periods.every(({ incoming }) => incoming === 0);
  const undated = periods.filter(({ validTo, incoming }) => !validTo && incoming > 0);
  // A shelf list is whole, so a sale that it no longer names is over.
  if (isEmptied || (source.name === shelfSource && undated.length > 0)) return periods;
  const dated = periods.flatMap(({ validFrom, validTo, ...rest }) =>
    validFrom && validTo ? [{ ...rest, validFrom, validTo }] : [],
  );
  return [...undated, ...replacedPeriods(dated)];
}

/** Fills the temporary table `changes` with each offer that is added, changed or withdrawn. */
async function findChanges(tx: Session, sources: Source[], periods: Period[], flyerIds: string[]) {
  await tx.execute(sql`
    create temporary table changes on commit drop as
    select i.id, i.source_id, case when o.id is null then 'added' else 'changed' end as change, kept.*
    from incoming i
    left join offers o on o.id = i.id and ${inSources(sources)}
    cross join lateral (select
      case when o.name = i.name and o.size_value is not distinct from i.size_value and i.product_id is not null
        then coalesce(o.product_id, i.product_id) else i.product_id end as product_id,
      coalesce(i.flyer_id, case when not o.flyer_id = ${anyOf(flyerIds)} then o.flyer_id end) as flyer_id,
      case when o.id is null or i.has_first_day and i.valid_to is not null then i.valid_from
        when o.price is not distinct from i.price then least(o.valid_from, i.valid_to)
        else least(greatest(o.valid_from, i.valid_from), i.valid_to) end as valid_from
    ) kept
    where (${columnList([...statedColumns, ...carriedColumns], 'o')})
      is distinct from (${columnList(statedColumns, 'i')}, ${columnList(carriedColumns, 'kept')})`);

  await tx.execute(sql`
    with missing as materialized (
      select id, source_id, product_id, flyer_id, valid_from, valid_to from offers o
      where ${inSources(sources)} and not exists (select from incoming i where i.id = o.id)
    ), replaced as (
      select * from json_to_recordset(${JSON.stringify(periods)}) as p("sourceId" uuid, "validFrom" date, "validTo" date)
    )
    insert into changes (id, source_id, product_id, change)
    select id, source_id, product_id, 'withdrawn' from (
      select * from missing
      where flyer_id = ${anyOf(flyerIds)}
        or valid_to is null and source_id in (select "sourceId" from replaced where "validTo" is null)
        or (source_id, valid_from, valid_to) in (select * from replaced)
      union
      select o.* from missing o join incoming i using (source_id, product_id)
      where o.valid_to is not null and i.valid_to is not null
        and 2 * (least(o.valid_to, i.valid_to) - greatest(o.valid_from, i.valid_from) + 1) > o.valid_to - o.valid_from + 1
    ) gone`);
  await tx.execute(sql`analyze changes`);
}

async function flyersAfter(
  tx: Session,
  before: Flyer[],
  incoming: Flyer[],
): Promise<Flyer[] | null> {
  const replaced = replacedFlyers(before, incoming);
  const kept = before.filter((flyer) => !replaced.includes(flyer));
  const pictured = kept
    .flatMap(({ pages }) => pages)
    .flatMap(({ hotspots }) => hotspots.map(({ offerId }) => offerId));
  const { rows } =
    pictured.length === 0
      ? { rows: [] }
      : await tx.execute<{ id: string }>(
          sql`select id from changes where change = 'withdrawn' and id = ${anyOf(pictured)}`,
        );
  const withdrawn = new Set(rows.map(({ id }) => id));
  const after = [...kept.map((flyer) => withoutHotspotsOf(withdrawn, flyer)), ...incoming];
  return isDeepStrictEqual(new Set(before), new Set(after)) ? null : after;
}

/** Holds the staged offers and flyers against the published ones, and changes nothing yet. */
export async function compare(
  tx: Session,
  sources: Source[],
  flyers: ReadonlyMap<Source, Flyer[]>,
): Promise<Plan[]> {
  const allPeriods = await countPeriods(tx, sources);
  const sides = [];
  for (const source of sources) {
    const periods = allPeriods.filter(({ sourceId }) => sourceId === source.id);
    sides.push({
      source,
      periods,
      before: await loadFlyers(tx, source.id),
      incoming: flyers.get(source) ?? [],
    });
  }
  await findChanges(
    tx,
    sources,
    sides.flatMap(({ source, periods, incoming }) =>
      periodsToReplace(source, periods, incoming.length > 0),
    ),
    sides.flatMap(({ before, incoming }) => replacedFlyers(before, incoming).map(({ id }) => id)),
  );
  const { rows } = await tx.execute<{ id: string; change: string; count: number }>(
    sql`select source_id as id, change, count(*)::int from changes group by 1, 2`,
  );

  const plans: Plan[] = [];
  for (const { source, periods, before, incoming } of sides) {
    const own = rows.filter(({ id }) => id === source.id);
    const count = (change: string) => own.find((row) => row.change === change)?.count ?? 0;
    const stated = periods.filter((period) => period.incoming > 0);
    const lastDay = [...stated, ...incoming]
      .map(({ validTo }) => validTo ?? source.store.today)
      .sort()
      .at(-1);
    const after = await flyersAfter(tx, before, incoming);
    plans.push({
      source,
      hasChanges: own.length > 0 || after !== null,
      flyersBefore: before,
      flyersAfter: after,
      counts: {
        store: source.store.name,
        source: source.name,
        added: count('added'),
        changed: count('changed'),
        unchanged:
          stated.reduce((sum, period) => sum + period.incoming, 0) -
          count('added') -
          count('changed'),
        withdrawn: count('withdrawn'),
        flyers: incoming.length,
        endedOn: lastDay && lastDay < source.store.today ? lastDay : null,
      },
    });
  }
  return plans;
}
