import { normaliseBarcode } from '@grocery/core/catalog/barcode';
import type { Offer } from '@grocery/core/catalog/offer';
import { readList } from '../cells/text';
import { isFilled, type Row } from '../columns/table';
import { limits } from '../limits';
import { hasSalePeriod, readDays, type DayRules, type StatedDays } from './days';
import { readRowPack } from './pack';
import { readPrices, type Prices } from './prices';
import { Skip } from './skip';
import type { RowStyle } from './style';

/** An offer as its row states it, before it has an id or a kind. */
export interface StatedOffer
  extends
    Prices,
    StatedDays,
    Pick<Offer, 'name' | 'brand' | 'size' | 'barcode' | 'themes' | 'keywords'> {
  /** The retailer's own id. */
  code: string | null;
  category: string | null;
  image: string;
  /** False where the size is unknown, or only follows from a unit price. */
  isSizeStated: boolean;
}

export interface RowRules extends DayRules {
  /** A flyer may picture a product with neither price nor wording. */
  needsPrice: boolean;
}

const unavailable =
  /^(?:out[ _]?of[ _]?stock|sold[ _]?out|discontinued|unavailable|not available|ausverkauft|nicht (?:verfügbar|lieferbar|vorrätig|auf lager)|nedostupan|false|no|nein|0)$/i;

const sumLine = /^(?:(?:grand |sub)?totals?|(?:gesamt|zwischen)?summe|gesamt):?$/i;

function faultOf(row: Row, name: string): Skip | null {
  const { cells } = row.line;
  const { header, width } = row.table;
  if (
    cells.length > header.length &&
    (cells.length > width || cells.slice(header.length).some(isFilled))
  ) {
    return new Skip(
      'bad-row',
      `it has ${cells.length} cells under ${header.length} headers; a separator may lack its quotation marks`,
    );
  }
  if (!name) return new Skip('no-name', 'it has no name');
  if (sumLine.test(name) && !row.cell('brand') && !row.cell('id')) {
    return new Skip('bad-row', 'it is the sum of other rows');
  }
  if (name.length > limits.nameLength) {
    return new Skip('bad-row', `is over the limit of ${limits.nameLength} characters`).at(
      row.quote('name'),
    );
  }
  return unavailable.test(row.text('availability'))
    ? new Skip('out-of-stock', 'it is out of stock')
    : null;
}

const orNull = (text: string) => (text && text.length <= limits.nameLength ? text : null);
const furtherImages = / \| .*|, ?https?:.*/;

function readOffer(
  row: Row,
  name: string,
  part: 'whole' | 'sale' | 'outside-sale',
  style: RowStyle,
  rules: RowRules,
): StatedOffer | Skip {
  const prices = readPrices(row, style, part !== 'outside-sale');
  if (prices instanceof Skip) return prices;
  if (rules.needsPrice && !prices.price && !prices.cardPrice && !prices.promotion) {
    return new Skip('no-price', `"${name}" has no price`);
  }
  const days = readDays(row, part === 'sale' ? 'sale' : 'row', style, rules);
  if (days instanceof Skip) return days;
  const pack = readRowPack(row, name, prices, style);
  const [barcode] = readList(row.text('barcode'));
  return {
    name,
    code: orNull(row.text('id')),
    brand: orNull(row.text('brand')),
    price: prices.price,
    regularPrice: prices.regularPrice,
    cardPrice: prices.cardPrice,
    promotion: prices.promotion,
    pricedPer: pack.pricedPer,
    size: pack.size,
    isSizeStated: pack.isSizeStated,
    validFrom: days.validFrom,
    validTo: days.validTo,
    isDated: days.isDated,
    category: orNull(row.text('category')),
    themes: readList(row.text('themes').toLowerCase()),
    keywords: readList(row.text('keywords')),
    barcode: barcode ? normaliseBarcode(barcode) : null,
    image: row.text('image').replace(furtherImages, ''),
  };
}

/** A row gives one offer, or two where its sale price has days of its own. */
export function readRow(row: Row, style: RowStyle, rules: RowRules): (StatedOffer | Skip)[] {
  const name = row.text('name');
  const fault = faultOf(row, name);
  if (fault) return [fault];
  if (rules.override.validTo || !hasSalePeriod(row, style)) {
    return [readOffer(row, name, 'whole', style, rules)];
  }

  const regular = readOffer(row, name, 'outside-sale', style, rules);
  const sale = readOffer(row, name, 'sale', style, rules);
  if (regular instanceof Skip) return [regular.code === 'no-price' ? sale : regular];
  const isRedundant =
    !(sale instanceof Skip) &&
    sale.price === regular.price &&
    sale.promotion?.text === regular.promotion?.text;
  return isRedundant ? [regular] : [regular, sale];
}
