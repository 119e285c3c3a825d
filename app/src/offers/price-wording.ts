import { formatPer } from '@grocery/core/catalog/measure';
import type { Offer } from '@grocery/core/catalog/offer';
import type { Promotion } from '@grocery/core/catalog/promotion';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../i18n/formats';

const namesCard = /card|karte|member|mitglied|\bapp\b/i;

/** The retailer's wording, with the need for a card where it does not say so itself. */
export function promotionWording(t: TFunction, { text, needsCard }: Promotion): string {
  return needsCard && !namesCard.test(text) ? t('offers.withCard', { offer: text }) : text;
}

/** Words an offer's price ("£7.90" and "/kg"), or whatever the store says in place of one. */
export function usePriceWording() {
  const { t, i18n } = useTranslation();
  const formats = useFormats();
  return (
    { price, pricedPer, promotion, cardPrice }: Offer,
    currency: string,
  ): { headline: string; per: string } => {
    const per = pricedPer ? `/${formatPer(pricedPer, i18n.language)}` : '';
    if (price !== null) return { headline: formats.money(price, currency), per };
    if (promotion) return { headline: promotionWording(t, promotion), per: '' };
    if (cardPrice === null) return { headline: t('offers.noPrice'), per: '' };
    return {
      headline: t('offers.withCard', { offer: formats.money(cardPrice, currency) + per }),
      per: '',
    };
  };
}
