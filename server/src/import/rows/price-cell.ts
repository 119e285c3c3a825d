import { readPromotion } from '@grocery/core/catalog/promotion-wording';
import { splitPerMeasure } from '@grocery/core/catalog/size';
import { signIn } from '../cells/currency';
import { checkSign, readPrice } from '../cells/price';
import type { Field } from '../columns/fields';
import type { Row } from '../columns/table';
import { limits } from '../limits';
import { qualifyPrice, type PriceCell } from './qualifiers';
import { Skip } from './skip';
import type { RowStyle } from './style';

export const emptyCell: PriceCell = { price: null, per: null, promotion: null };

const dealWording =
  /\d ?%|\d.* off\b|\bsave\b.*\d|\bhalf (?:price|off)|\bcoupon|\d.* with card|rabatt|\bspare?n?\b.*\d/i;
/** As in "£1.20 (£2.40/kg)". */
const unitPriceAfter = /(?<=\d.*) ?\([^()]*(?:\/|=|per |pro |je )[^()]*\)$/;

const remark =
  /^was \S+ (?=now)|(?<=[.,]\d\d(?: ?€)?\*?),? (?:save|was|statt|zzgl|in[ck]l|\+ ?(?:pfand|deposit|crv))\b.*$/i;
/** "500 g" is a size, whereas "3.99 lb" and "$4 lb" are prices by weight. */
const bareSize = /^\d+(?:[.,]\d)? (?!ea)\p{L}+\.?$/iu;

function readFigureCell(row: Row, field: Field, style: RowStyle): PriceCell | Skip {
  const column = style.column(field);
  const cell = row.cell(field);
  let price = readPrice(cell, column);
  let { per } = column;
  if (price instanceof Skip && price.code === 'bad-price' && typeof cell === 'string') {
    const own = cell.replace(unitPriceAfter, '').replace(remark, '');
    const parts =
      own.includes('(') || bareSize.test(own) ? null : splitPerMeasure(own, style.store.locale);
    price = readPrice(parts?.priceText ?? own, column);
    per = parts?.per ?? per;
  }
  if (price instanceof Skip) return price;
  // Retailers write 0 for "none".
  return price === 0 ? emptyCell : { price, per, promotion: null };
}

const embeddedPrice =
  /^(\D*?) ?([$£€] ?\d*[.,]?\d+|\d+[.,]\d\d(?: ?[€$])?|\d+[¢p])(?![.,]?\d),? ?(.*)$/;

/** Reads a price with known qualifiers, such as "$2.99/lb with card". Returns null for other text. */
function readQualifiedCell(text: string, field: Field, style: RowStyle): PriceCell | null {
  const [, prefix = '', priceText = '', suffix = ''] = embeddedPrice.exec(text) ?? [];
  const price = readPrice(priceText, style.column(field));
  if (price instanceof Skip || price === 0) return null;
  const cell = qualifyPrice(price, { prefix, suffix }, style.store);
  if (!cell.isRecognized) return null;
  return { ...cell, promotion: cell.promotion && { ...cell.promotion, text } };
}

/** A yes, a no or a bare number in a promotion column tells a shopper nothing. */
const flag = /^(?:true|false|yes|no|ja|nein|wahr|falsch|[ynjx]|\d+(?:\.0)?)$/i;

export function readPriceCell(row: Row, field: Field, style: RowStyle): PriceCell | Skip {
  const text = row.text(field);
  const isWording = field === 'promotion';
  if (!text || (isWording && flag.test(text))) return emptyCell;
  if (text.length > limits.nameLength) {
    return isWording ? emptyCell : new Skip('bad-price', 'is not a price').at(row.quote(field));
  }

  const { currency } = style.store;
  const sign = signIn(text) ?? style.column(field).sign;
  const read = (sign ? checkSign(sign, currency) : null) ?? readFigureCell(row, field, style);
  if (!(read instanceof Skip)) return read;
  if (read.code !== 'bad-price') return read.at(row.quote(field));

  const wording = { ...emptyCell, promotion: readPromotion(text, currency) };
  if (isWording || wording.promotion?.rule) return wording;
  const qualified = readQualifiedCell(text, field, style);
  if (qualified) return qualified;
  return dealWording.test(text) ? wording : read.at(row.quote(field));
}
