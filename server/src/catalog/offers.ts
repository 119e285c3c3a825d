import { hotspotOfferIds, inPageOrder } from '@grocery/core/browse/flyers';
import type { Flyer } from '@grocery/core/catalog/flyer';
import type { PricePeriod } from '@grocery/core/catalog/history';
import type { Offer } from '@grocery/core/catalog/offer';
import { sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connect';
import { offers } from './tables';

type StoredOffer = Offer & { renewedBy: string | null };

/** Builds a query whose rows are `StoredOffer`s, so that a whole store needs no mapping in JavaScript. */
export function buildOffersQuery(where: SQL, { table = 'offers', more = sql`` } = {}): SQL {
  return sql`
    select offers.id, offers.store_id as "storeId", flyer_id as "flyerId", offers.name, brand, category,
      to_json(themes) as themes, to_json(keywords) as keywords, to_json(kinds) as kinds,
      price, regular_price as "regularPrice", card_price as "cardPrice",
      case when priced_per_value is not null
        then json_build_object('value', priced_per_value, 'measure', priced_per_measure) end as "pricedPer",
      case when size_value is not null
        then json_build_object('value', size_value, 'measure', size_measure) end as size,
      unit, unit_price as "unitPrice", promotion, prior_low as "priorLow", barcode, image_url as "imageUrl",
      case when valid_to is null then 'other' else 'flyer' end as source,
      valid_from::text as "validFrom", coalesce(valid_to, current_until)::text as "validTo",
      case when valid_to is null then source_id end as "renewedBy" ${more}
    from ${sql.identifier(table)} offers join sources on sources.id = offers.source_id
    where ${where}
  `;
}

export async function readOffers<More = unknown>(
  db: Database | Transaction,
  where: SQL,
  options?: { table?: string; more?: SQL },
): Promise<(StoredOffer & More)[]> {
  const { rows } = await db.execute(buildOffersQuery(where, options));
  return rows as (StoredOffer & More)[];
}

const atActiveStore = sql`exists (select from stores where id = offers.store_id and active)`;

/** An offer is found for as long as it is kept, also before its first day and after its last. */
export async function findOffer(db: Database, id: string): Promise<Offer | undefined> {
  const [offer] = await readOffers(db, sql`${offers.id} = ${id} and ${atActiveStore}`);
  return offer;
}

export async function offersOfFlyer(db: Database, flyer: Flyer): Promise<Offer[]> {
  const shown = hotspotOfferIds(flyer);
  const found = await readOffers(
    db,
    sql`${offers.storeId} = ${flyer.storeId}
      and (${offers.flyerId} = ${flyer.id} or ${offers.id} = any(${sql.param(shown)}))`,
  );
  return inPageOrder(flyer, found);
}

/** Every known price of an offer's product in its store, oldest first. */
export async function priceHistory(
  db: Database,
  offerId: string,
): Promise<PricePeriod[] | undefined> {
  const [offer] = await db
    .select({ productId: offers.productId })
    .from(offers)
    .where(sql`${offers.id} = ${offerId} and ${atActiveStore}`);
  if (!offer) return undefined;
  const { rows } = await db.execute<PricePeriod>(sql`
    select valid_from::text as "from", valid_to::text as "to", price
    from past_prices where product_id = ${offer.productId}
    union all
    select valid_from::text, coalesce(valid_to, current_until)::text, price
    from offers join sources on sources.id = offers.source_id
    where product_id = ${offer.productId} and price is not null
    order by 1, 2, 3
  `);
  return rows;
}
