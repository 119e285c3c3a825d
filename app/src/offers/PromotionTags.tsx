import type { Offer } from '@grocery/core/catalog/offer';
import type { Candidate } from '@grocery/core/trip/comparison';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../i18n/formats';
import { Tag } from '../ui/Tag';
import { promotionWording } from './price-wording';

interface Props {
  offer: Pick<Offer, 'promotion' | 'cardPrice' | 'pricedPer'>;
  currency: string;
  /** Marks the terms that lowered the cost beside it. */
  purchase?: Pick<Candidate, 'usesCard' | 'usesMultibuy'>;
}

/** The terms of an offer's price, as tags for a `<Row wrap>`: promotion, card and sale by weight. */
export function PromotionTags({
  offer: { promotion, cardPrice, pricedPer },
  currency,
  purchase,
}: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const withCard = (offer: string) => t('offers.withCard', { offer });
  return (
    <>
      {promotion && (
        <Tag
          tone={purchase?.usesMultibuy ? 'saving' : 'info'}
          label={promotionWording(t, promotion)}
        />
      )}
      {purchase?.usesCard ? (
        <Tag tone="saving" label={t('offers.cardPrice')} />
      ) : (
        cardPrice !== null && (
          <Tag tone="info" label={withCard(formats.money(cardPrice, currency))} />
        )
      )}
      {pricedPer && <Tag label={t('offers.byWeight')} />}
    </>
  );
}
