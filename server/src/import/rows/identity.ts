import type { Amount } from '@grocery/core/catalog/measure';
import { digest, idIn } from '../ids';
import type { StatedOffer } from './offer';

interface Identity {
  id: string;
  productId: string;
  /** Rows that share an id but differ in this are different things, and are all kept. */
  variant: string;
}

const amountKey = (amount: Amount | null) => (amount ? `${amount.value}${amount.measure}` : '');

/** Ids follow from what a row says it is, never from its place in the file. */
export function identify(offer: StatedOffer, storeId: string, sourceId: string): Identity {
  const { barcode, isSizeStated, validFrom, validTo } = offer;
  const size = isSizeStated ? amountKey(offer.size) : '';
  const described =
    `name ${offer.name}\n${offer.brand ?? ''}\n${size}\n${amountKey(offer.pricedPer)}`.toLowerCase();
  const product = barcode ? `barcode ${barcode}` : described;
  // A spreadsheet drops the zeros that a text file keeps.
  const code = offer.code?.replace(/^'?0*(\d+)(?:\.0|')?$/, '$1');
  const days = validTo ? (validFrom ?? `until ${validTo}`) : '';

  let variant = '';
  if (code ?? barcode) variant = digest(described).slice(0, 16);
  else if (!isSizeStated) variant = String(offer.price ?? offer.cardPrice ?? offer.promotion?.text);
  return {
    id: idIn(storeId, 'offer', `${sourceId}\n${days}\n${code ? `id ${code}` : product}`),
    productId: idIn(storeId, 'product', product),
    variant,
  };
}
