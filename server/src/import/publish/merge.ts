import { formatMoney } from '@grocery/core/catalog/money';
import { sql } from 'drizzle-orm';
import type { Run } from '../run';
import type { Session } from '../transaction';

type Dropped = Record<'tableNumber' | 'line' | 'keptTable' | 'keptLine', number> &
  Record<'price' | 'keptPrice', number | null> &
  Record<'storeId' | 'name', string | null>;

/** Rows that share an id but are different things each get their own. Nothing shows whose history is whose. */
const partVariants = sql`
  update incoming i
  set id = (left(i.id::text, 24) || left(encode(sha256(convert_to(concat(i.id, i.variant, i.valid_to - date '2000-01-01'), 'UTF8')), 'hex'), 12))::uuid,
      product_id = case when not clash.has_variants then i.product_id end
  from (
    select id, min(variant collate "C") <> max(variant collate "C") as has_variants
    from incoming group by id
    having min(variant collate "C") <> max(variant collate "C") or min(valid_to) <> max(valid_to)
  ) clash
  where i.id = clash.id`;

/**
 * Row order never decides which of an offer's rows stays. One id at several prices is one product
 * in several branches, and only the highest is safe to promise. One name and size at several
 * prices is usually two products, such as chilled and long-life juice, and the lowest can be had.
 */
const dropRepeats = sql`
  with ranked as (
    select ctid as place, row_number() over same as rank, first_value(price) over same as kept_price,
      first_value(table_number) over same as kept_table, first_value(line) over same as kept_line
    from incoming
    where id in (select id from incoming group by id having count(*) > 1)
    window same as (
      partition by id
      order by valid_from desc, case when variant = '' then price else -price end,
        regular_price, card_price, promotion, barcode,
        cardinality(kinds) desc, category = 'other', feed_category, name, brand, size_value,
        image_url, keywords, feed_themes, flyer_id, table_number, line)
  )
  delete from incoming i using ranked r
  where i.ctid = r.place and r.rank > 1
  returning table_number as "tableNumber", line, price,
    kept_table as "keptTable", kept_line as "keptLine", kept_price as "keptPrice",
    case when price is distinct from kept_price then store_id end as "storeId",
    case when price is distinct from kept_price then name end as name`;

/** The products with several staged offers. The later passes skip all others where they can. */
const createSharedProducts = sql`
  create temporary table shared_products on commit drop as
  select product_id from incoming where product_id is not null group by product_id having count(*) > 1`;

/** Offers that the retailer tells apart only by its own ids must not share a history. */
const partProducts = sql`
  update incoming i set product_id = i.id
  from (
    select source_id, product_id, valid_to from incoming
    where product_id in (select product_id from shared_products)
    group by source_id, product_id, valid_to, case when valid_to is not null then valid_from end
    having count(*) > 1
  ) shared
  where (i.source_id, i.product_id) = (shared.source_id, shared.product_id)
    and i.valid_to is not distinct from shared.valid_to`;

/** Returns the deleted rows. Most files have no duplicate id, which one cheap scan shows. */
async function deleteDuplicateRows(tx: Session): Promise<Dropped[]> {
  const duplicates = await tx.execute(
    sql`select from incoming group by id having count(*) > 1 limit 1`,
  );
  if (duplicates.rowCount === 0) return [];
  await tx.execute(partVariants);
  const { rows } = await tx.execute<Dropped>(dropRepeats);
  return rows;
}

/** Leaves one staged row for each offer, and reports the others. */
export async function mergeRepeats({ tx, report }: Run): Promise<void> {
  const rows = await deleteDuplicateRows(tx);
  await tx.execute(createSharedProducts);
  await tx.execute(sql`analyze shared_products`);
  await tx.execute(partProducts);

  const fileOf = (tableNumber: number) => report.files[tableNumber]?.file ?? '';
  const stores = new Map(report.stores.map((store) => [store.id, store]));
  for (const { tableNumber, line, name, price, storeId, keptTable, keptLine, keptPrice } of rows) {
    const file = fileOf(tableNumber);
    const kept = `line ${keptLine}${keptTable === tableNumber ? '' : ` of ${fileOf(keptTable)}`}`;
    const store = stores.get(storeId ?? '');
    if (!store || !name) {
      report.skipped.push({ file, line, code: 'repeat', reason: `it repeats ${kept}` });
      continue;
    }
    const shown = (money: number | null) =>
      money === null ? 'no price' : formatMoney(money, store.currency, store.locale);
    const reason = `"${name}" at ${shown(price)} conflicts with ${shown(keptPrice)} on ${kept}, which is kept`;
    report.skipped.push({ file, line, code: 'conflict', reason });
  }
  report.skipped.sort((a, b) => (a.file === b.file ? a.line - b.line : a.file < b.file ? -1 : 1));
}
