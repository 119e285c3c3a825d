import type { Money } from '@grocery/core/catalog/money';
import type { Offer } from '@grocery/core/catalog/offer';
import { singlePrice } from '@grocery/core/catalog/promotion';
import { readPromotion } from '@grocery/core/catalog/promotion-wording';
import { splitLeadingMeasure } from '../cells/measure';
import { checkSign, readPrice } from '../cells/price';
import type { Row } from '../columns/table';
import { limits } from '../limits';
import { readMultibuy } from './multibuy';
import { emptyCell, readPriceCell } from './price-cell';
import { qualifyPrice, type PriceCell } from './qualifiers';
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

const singleAlternative = /^(\S+?) ?\/?(?:ea\.?|each),? or\b|\bor (\S+?) ?\/?(?:ea|each)\b/i;

/** Reads the price of one pack from wording such as "2 for $5 or $2.99 each". */
function readSingleAlternative(text: string, style: RowStyle): Money | null {
  const [, leadingPrice, trailingPrice] = singleAlternative.exec(text) ?? [];
  const price = readPrice(leadingPrice ?? trailingPrice ?? '', style.column('price'));
  return price instanceof Skip || price === 0 ? null : price;
}

/** Flyer APIs export the text printed before and after a price in columns of their own. */
function applyQualifierColumns(row: Row, cell: PriceCell, style: RowStyle): PriceCell {
  const prefix = row.text('multibuy_count').replace(/^[\d.]+ ?(?:\/|for)?$/i, '');
  const suffix = row.text('price_per');
  const text = `${prefix} ${suffix}`.trim();
  if (!text || text.length > limits.nameLength || cell.promotion) return cell;
  if (cell.price === null) {
    const promotion = readPromotion(text, style.store.currency);
    return promotion?.rule ? { ...cell, promotion } : cell;
  }
  const qualified = qualifyPrice(cell.price, { prefix, suffix }, style.store);
  return { ...qualified, per: cell.per ?? qualified.per };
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
  const pricedCells = [...candidates, wording, regular].filter(({ price }) => price !== null);
  const primary = pricedCells[0] ?? emptyCell;
  const fallback = pricedCells.find((cell) => cell !== primary && cell !== wording) ?? emptyCell;
  const multibuy = readMultibuy(row, { price: primary.price, total: total.price }, style);
  const qualified = multibuy ? primary : applyQualifierColumns(row, primary, style);
  const paid = qualified.isCardPrice || qualified.price === null ? fallback : qualified;

  const promotions = [
    multibuy?.promotion,
    sale.promotion,
    listed.promotion,
    qualified.promotion,
    // Beside a price, a figure in the promotion column may be a saving, so it stays mere wording.
    wording.price && wording !== primary
      ? readPromotion(row.text('promotion'), currency)
      : wording.promotion,
    card.promotion && { ...card.promotion, needsCard: true },
  ];
  const promotion = promotions.find((each) => each?.rule) ?? promotions.find(Boolean) ?? null;
  const multibuyTotal = multibuy?.isPriceTotal ? paid.price : null;
  const statedPrice = multibuyTotal ? null : paid.price;
  const price = singlePrice({
    price: statedPrice ?? (promotion && readSingleAlternative(promotion.text, style)),
    promotion,
  });
  const former = [regular, listed].find(
    (cell) =>
      cell !== primary &&
      cell.price !== null &&
      (!cell.per || cell.per.value === paid.per?.value || cell.per.measure === 'piece') &&
      cell.price > (price ?? Infinity) &&
      // A regular price above a multibuy's total may be a total as well.
      cell.price <= (multibuyTotal ?? Infinity),
  );
  const cardCell = qualified.isCardPrice ? qualified : card;
  const cardPrice = cardCell.price ?? cardPriceIn(promotion?.text ?? '', style);
  return {
    price,
    regularPrice: former?.price ?? null,
    cardPrice: cardPrice && cardPrice < (price ?? Infinity) ? cardPrice : null,
    pricedPer:
      qualified.per ??
      (price === null ? card : paid).per ??
      splitLeadingMeasure(row.text('price_per'), locale).per,
    promotion,
  };
}
