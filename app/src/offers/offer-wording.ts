import type { Offer } from '@grocery/core/catalog/offer';
import { normalise } from '@grocery/core/matching/text';
import type { Candidate } from '@grocery/core/trip/comparison';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../i18n/formats';

/** The name, after the brand where the name does not hold it. */
export function offerTitle({ name, brand }: Pick<Offer, 'name' | 'brand'>): string {
  return brand && !normalise(name).includes(normalise(brand)) ? `${brand} ${name}` : name;
}

type Pack = Pick<Offer, 'size' | 'pricedPer' | 'unit' | 'unitPrice'>;
type Purchase = Pick<Candidate, 'packs' | 'weighed' | 'unitCost'>;

/**
 * Words a pack: "250 g · £7.96/kg", or nothing where the feed gives no size. With a purchase it
 * words what she would buy and pay: "2 × about 400 g · £19.90/kg".
 */
export function usePackWording() {
  const { t } = useTranslation();
  const formats = useFormats();
  return (offer: Pack, currency: string, purchase?: Purchase): string => {
    const { packs, weighed, unitCost } = purchase ?? {
      packs: 1,
      weighed: null,
      unitCost: offer.unitPrice,
    };
    const amount = weighed ?? offer.size;
    if (!amount && packs > 1) return t('offers.packs', { count: packs });
    const unitPrice = unitCost !== null && formats.unitPrice(unitCost, offer.unit, currency);
    if (amount?.measure === 'piece' && amount.value === 1) {
      return [formats.amount({ ...amount, value: packs }), packs > 1 && unitPrice]
        .filter(Boolean)
        .join(' · ');
    }
    const exact = amount && formats.amount(amount);
    const size = exact && offer.pricedPer ? t('offers.about', { value: exact }) : exact;
    return [size && packs > 1 ? `${packs} × ${size}` : size, unitPrice].filter(Boolean).join(' · ');
  };
}
