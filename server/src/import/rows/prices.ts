import type { Offer } from '@grocery/core/catalog/offer';
import { singlePrice } from '@grocery/core/catalog/promotion';
import { readPromotion } from '@grocery/core/catalog/promotion-wording';
import { splitPerMeasure } from '@grocery/core/catalog/size';
import { checkSign } from '../cells/price';
import type { Field } from '../columns/fields';
import type { Row } from '../columns/table';
import { readMultibuy } from './multibuy';
import { emptyCell, readPriceCell, type PriceCell } from './price-cell';
import { Skip } from './skip';
import type { RowStyle } from './style';

export type Prices = Pick<
  Offer,
  'price' | 'regularPrice' | 'cardPrice' | 'pricedPer' | 'promotion'
>;

function readCells(row: Row, style: RowStyle, withSale: boolean) {
  const faults: Skip[] = [];
  function read(field: Field, isNeeded: boolean): PriceCell {
    const cell = readPriceCell(row, field, style);
    if (!(cell instanceof Skip)) return cell;
    // A remark where a side price belongs does not put the price itself in doubt.
    if (isNeeded || cell.code !== 'bad-price') faults.push(cell);
    return emptyCell;
  }
  const sale = withSale ? read('sale_price', /\d/.test(row.text('sale_price'))) : emptyCell;
  const listed = read('price', true);
  const cells = {
    sale,
    listed,
    regular: read('regular_price', listed === emptyCell && sale === emptyCell),
    card: read('card_price', false),
    total: read('multibuy_price', false),
    wording: read('promotion', true),
  };
  return faults[0] ?? cells;
}

function measureAfterPrice(row: Row, locale: string) {
  const text = row
    .text('price_per')
    .slice(0, 40)
    .replace(/^(?:\/|per|pro|je) ?/i, '');
  return text ? splitPerMeasure(`1/${text}`, locale)?.per : null;
}

/** What a row costs. Without `withSale`, what it costs outside the days of its sale price. */
export function readPrices(row: Row, style: RowStyle, withSale: boolean): Prices | Skip {
  const { currency, locale } = style.store;
  const sign = row.text('currency');
  const cells =
    (sign ? checkSign(sign, currency)?.at(row, 'currency') : null) ??
    readCells(row, style, withSale);
  if (cells instanceof Skip) return cells;
  const { sale, listed, regular, card, total, wording } = cells;

  const isSaleFirst = !row.table.mapping.price || 'sale_price' in row.table.mapping;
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
  return {
    price,
    regularPrice: was?.price ?? null,
    cardPrice: card.price !== null && card.price < (price ?? Infinity) ? card.price : null,
    pricedPer: paid.per ?? measureAfterPrice(row, locale) ?? null,
    promotion,
  };
}
