import type { Deal } from '@grocery/core/catalog/deal';
import type { Offer } from '@grocery/core/catalog/offer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../i18n/formats';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { usePriceWording } from './price-wording';
import { PromotionTags } from './PromotionTags';

interface Props {
  offer: Offer;
  currency: string;
  deal: Deal | null;
  large?: boolean;
}

const inRow = { figure: 'price', wording: 'heading', per: 'label', was: 'detail' } as const;
const inDetail = { figure: 'total', wording: 'price', per: 'heading', was: 'body' } as const;

/** The price as the shelf would show it, with its discount and terms. With no price, the wording. */
export function OfferPrice({ offer, currency, deal, large }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { headline, per } = usePriceWording()(offer, currency);
  const variants = large ? inDetail : inRow;
  const priced = offer.price !== null;
  const untold = {
    promotion: priced ? offer.promotion : null,
    cardPrice: priced || offer.promotion ? offer.cardPrice : null,
    pricedPer: null,
  };
  return (
    <Row wrap>
      <Text
        variant={priced ? variants.figure : variants.wording}
        numberOfLines={large ? undefined : 3}
        style={styles.words}
      >
        {headline}
        {per ? <Text variant={variants.per}>{per}</Text> : null}
      </Text>
      {deal && (
        <Text variant={variants.was} colour="detail" style={styles.words}>
          {t('offers.was')}{' '}
          <Text variant={variants.was} colour="detail" style={styles.struck}>
            {formats.money(deal.was, currency)}
          </Text>
        </Text>
      )}
      {deal?.type === 'real' && <Tag tone="saving" label={t('offers.realCut')} />}
      <PromotionTags offer={untold} currency={currency} />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
