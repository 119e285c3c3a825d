import { historyWindowDays } from '@grocery/core/catalog/history';
import { sql, type SQL } from 'drizzle-orm';
import type { Session } from '../transaction';

/**
 * Keeps each published price that `changes` is about to end, up to the day before its successor.
 * One that is replaced on its first day keeps that day. One that never began is no history.
 */
export async function recordEndedPrices(tx: Session): Promise<void> {
  await tx.execute(sql`
    insert into past_prices (product_id, source_id, price, valid_from, valid_to, revision)
    select o.product_id, o.source_id, o.price, o.valid_from, ended.valid_to, t.revision
    from changes c
    join offers o using (id)
    join targets t on t.source_id = c.source_id
    join sources s on s.id = c.source_id
    left join incoming i on i.id = c.id
    cross join lateral (select greatest(o.valid_from, least(
      coalesce(o.valid_to, s.current_until),
      case when c.valid_from > o.valid_from then c.valid_from else t.today end - 1
    )) as valid_to) ended
    where c.change <> 'added' and o.product_id is not null and o.price is not null
      and o.valid_from <= t.today
      and (i.price, c.product_id) is distinct from (o.price, o.product_id)
      and not exists (
        select from past_prices p
        where (p.product_id, p.source_id, p.price, p.valid_from, p.valid_to)
          = (o.product_id, o.source_id, o.price, o.valid_from, ended.valid_to))`);
}

/**
 * Recomputes `prior_low` for every offer of `productIds`, a subquery. This is core's `priorLowOf`
 * in SQL, so that no history leaves the database; `prior-low.test.ts` checks that the two agree.
 */
export async function refreshPriorLows(tx: Session, productIds: SQL): Promise<void> {
  await tx.execute(sql`
    with touched as materialized (
      select o.id, o.product_id, o.price, o.prior_low, o.valid_from,
        coalesce(o.valid_to, s.current_until) as valid_to
      from offers o join sources s on s.id = o.source_id
      where o.product_id in (${productIds})
    ), periods as (
      select product_id, price, valid_from, valid_to from touched where price is not null
      union all
      select product_id, price, valid_from, valid_to from past_prices
      where product_id in (${productIds})
    ), lows as (
      select t.id, min(p.price) as low
      from touched t join periods p using (product_id)
      where p.valid_from < t.valid_from and p.valid_from <= p.valid_to
        and p.valid_to >= t.valid_from - ${historyWindowDays}::int
      group by t.id
    ), stale as materialized (
      select id, low from touched left join lows using (id) where prior_low is distinct from low
    )
    update offers o set prior_low = stale.low from stale where o.id = stale.id`);
}
