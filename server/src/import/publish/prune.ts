import { addDays } from '@grocery/core/catalog/day';
import { sql } from 'drizzle-orm';
import { picturesRoute } from '../pictures/address';
import type { OpenStore } from '../stores/open';
import type { Session } from '../transaction';

const keepEndedDays = 30;
const keepHistoryDays = 400;

/** Removes a store's long-ended offers, whose prices join its history, and what nothing needs any more. */
export async function prune(tx: Session, { id, today }: OpenStore): Promise<void> {
  const cutOff = addDays(today, -keepEndedDays);
  // An old file that was only just imported stays as long, so that it can be looked at and undone.
  await tx.execute(sql`
    with ended as (
      delete from offers o using sources s
      where o.store_id = ${id} and s.id = o.source_id
        and coalesce(o.valid_to, s.current_until) < ${cutOff} and o.changed_at < ${cutOff}::date
      returning o.product_id, o.source_id, o.price, o.valid_from, coalesce(o.valid_to, s.current_until)
    )
    insert into past_prices (product_id, source_id, price, valid_from, valid_to)
    select * from ended where product_id is not null and price is not null
    except select product_id, source_id, price, valid_from, valid_to from past_prices
    where product_id in (select product_id from ended)`);
  await tx.execute(sql`
    delete from past_prices
    where source_id in (select id from sources where store_id = ${id})
      and valid_to < ${addDays(today, -keepHistoryDays)}`);
  await tx.execute(sql`
    delete from flyers f
    where store_id = ${id} and valid_to < ${cutOff}
      and not exists (select from offers where store_id = ${id} and flyer_id = f.id)`);
  await tx.execute(sql`
    with expired as (
      update sources set undo = null
      where store_id = ${id} and undo is not null and changed_at < ${cutOff}::date
      returning id
    )
    delete from replaced_offers where store_id = ${id} and source_id in (select id from expired)`);
  await tx.execute(sql`
    delete from pictures
    where store_id = ${id} and ${picturesRoute} || name not in (
      select url from (
        select logo_url from stores where id = ${id}
        union all select image_url from offers where store_id = ${id}
        union all select image_url from replaced_offers where store_id = ${id}
        union all select unnest(array[image_url, thumbnail_url])
          from flyer_pages p join flyers f on f.id = p.flyer_id where store_id = ${id}
        union all select unnest(array[page ->> 'imageUrl', page ->> 'thumbnailUrl'])
          from sources, jsonb_path_query(undo, '$.flyers[*].pages[*]') page where store_id = ${id}
      ) used (url)
      where starts_with(url, ${picturesRoute}))`);
}
