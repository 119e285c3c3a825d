import type { Money } from '@grocery/core/catalog/money';
import type { Offer } from '@grocery/core/catalog/offer';
import { singlePrice } from '@grocery/core/catalog/promotion';
import { readPromotion } from '@grocery/core/catalog/promotion-wording';
import { readMeasure } from '../cells/measure';
import { checkSign, readPrice } from '../cells/price';
import type { Row } from '../columns/table';
import { readMultibuy } from './multibuy';
import { emptyCell, readPriceCell, type PriceCell } from './price-cell';
import { Skip } from './skip';
import type { RowStyle } from './style';

export type Prices = Pick<
  Offer,
  'price' | 'regularPrice' | 'cardPrice' | 'pricedPer' | 'promotion'
>;

/** A remark where a side price belongs does not put the price itself in doubt. */
function forgiving(cell: PriceCell | Skip): PriceCell | Skip {
  return cell instanceof Skip && cell.code === 'bad-price' ? emptyCell : cell;
}

function readCells(row: Row, style: RowStyle, withSale: boolean) {
  const listed = readPriceCell(row, 'price', style);
  if (listed instanceof Skip) return listed;
  const hasSale = withSale && /\d/.test(row.text('sale_price'));
  const sale = hasSale ? readPriceCell(row, 'sale_price', style) : emptyCell;
  if (sale instanceof Skip) return sale;
  const stated = readPriceCell(row, 'regular_price', style);
  const regular = listed === emptyCell && sale === emptyCell ? stated : forgiving(stated);
  if (regular instanceof Skip) return regular;
  const card = forgiving(readPriceCell(row, 'card_price', style));
  if (card instanceof Skip) return card;
  const total = forgiving(readPriceCell(row, 'multibuy_price', style));
  if (total instanceof Skip) return total;
  const wording = readPriceCell(row, 'promotion', style);
  return wording instanceof Skip ? wording : { listed, sale, regular, card, total, wording };
}

const cardWords = String.raw`(?:with |mit )?(?:\S*(?:card|karte)|nectar|member|app)(?: price|[ -]?preis)?:?`;
const priceWithCard = new RegExp(`^(.+?) ${cardWords}$|^${cardWords} (.+)$`, 'i');

/** As in "£1.50 Clubcard Price". */
function cardPriceIn(text: string, style: RowStyle): Money | null {
  const [, before, after] = priceWithCard.exec(text.slice(0, 60)) ?? [];
  const figure = before ?? after;
  const price = figure ? readPrice(figure, style.column('card_price')) : null;
  return price instanceof Skip ? null : price;
}

/** What a row costs. Without `withSale`, what it costs outside the days of its sale price. */
export function readPrices(row: Row, style: RowStyle, withSale: boolean): Prices | Skip {
  const { currency, locale } = style.store;
  const sign = row.text('currency');
  const cells =
    (sign ? checkSign(sign, currency)?.at(row.quote('currency')) : null) ??
    readCells(row, style, withSale);
  if (cells instanceof Skip) return cells;
  const { sale, listed, regular, card, total, wording } = cells;

  // A "sale price" above the price is a multibuy's total, or stale. An operator's own choice stands.
  const { mapping } = row.table;
  const isSaleFirst =
    (sale.price ?? 0) < (listed.price ?? 0) && (!mapping.price || 'sale_price' in mapping);
  const candidates = isSaleFirst ? [sale, listed] : [listed, sale];
  const paid = [...candidates, wording, regular].find(({ price }) => price !== null) ?? emptyCell;
  const multibuy = readMultibuy(row, { price: paid.price, total: total.price }, style);

  const promotions = [
    multibuy?.promotion,
    sale.promotion,
    listed.promotion,
    // Beside a price, a figure in the promotion column may be a saving, so it stays mere wording.
    wording.price && wording !== paid
      ? readPromotion(row.text('promotion'), currency)
      : wording.promotion,
    card.promotion && { ...card.promotion, needsCard: true },
  ];
  const promotion = promotions.find((each) => each?.rule) ?? promotions.find(Boolean) ?? null;
  const price = singlePrice({ price: multibuy?.isPriceTotal ? null : paid.price, promotion });
  const was = [regular, listed].find(
    (cell) =>
      cell !== paid &&
      (!cell.per || cell.per.value === paid.per?.value || cell.per.measure === 'piece') &&
      (cell.price ?? 0) > (price ?? Infinity),
  );
  const cardPrice =
    card.price ??
    cardPriceIn(row.text('card_price'), style) ??
    cardPriceIn(promotion?.text ?? '', style);
  return {
    price,
    regularPrice: was?.price ?? null,
    cardPrice: cardPrice && cardPrice < (price ?? Infinity) ? cardPrice : null,
    pricedPer: (price === null ? card : paid).per ?? readMeasure(row.text('price_per'), locale),
    promotion,
  };
}
