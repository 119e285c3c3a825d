import { formatMoney, type Money } from '@grocery/core/catalog/money';
import type { Promotion } from '@grocery/core/catalog/promotion';
import { readPromotion } from '@grocery/core/catalog/promotion-wording';
import { splitLeadingMeasure } from '../cells/measure';
import { readPrice } from '../cells/price';
import type { Row } from '../columns/table';
import type { RowStyle } from './style';

/** Another of the row's prices that is `count` times this one, which shows this one to be for one. */
function totalBeside(row: Row, price: Money, count: number, style: RowStyle): Money | undefined {
  const { columns, header } = row.table;
  return row.line.cells
    .filter(
      (_, place) => place !== columns.regular_price && /price|preis/i.test(header[place] ?? ''),
    )
    .map((cell) => readPrice(cell ?? '', style.column('price')))
    .find(
      (other): other is Money =>
        typeof other === 'number' && Math.abs(other - price * count) < count,
    );
}

/** Matches "2", "2/", "2/$" and "Sale 2 for". */
const multibuyCount = /^\d\d?(?=(?:\.0)?$)|(?<=^| )\d\d?(?= ?(?:\/|for|für) ?[$£€]?$)/i;

/**
 * A multibuy whose count has a column of its own, as "2" or "2/". Unless the row shows the total
 * elsewhere, its price is that total.
 */
export function readMultibuy(
  row: Row,
  prices: { price: Money | null; total: Money | null },
  style: RowStyle,
): { promotion: Promotion; isPriceTotal: boolean } | null {
  const count = Number(multibuyCount.exec(row.text('multibuy_count'))?.[0]);
  if (!(count >= 2)) return null;
  const stated = prices.total ?? (prices.price && totalBeside(row, prices.price, count, style));
  const price = stated ?? prices.price;
  if (!price) return null;
  const { currency, locale } = style.store;
  const { remainder } = splitLeadingMeasure(row.text('price_per'), locale);
  const text =
    `${count} ${locale.startsWith('de') ? 'für' : 'for'} ${formatMoney(price, currency, locale)} ${remainder}`.trim();
  const needsCard =
    readPromotion(`${row.text('multibuy_count')} ${remainder}`, currency)?.needsCard ?? false;
  return {
    promotion: { text, rule: { type: 'multibuy', count, price }, needsCard },
    isPriceTotal: !stated,
  };
}
