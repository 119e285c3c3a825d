import type { Day } from '@grocery/core/catalog/day';
import { dealOf } from '@grocery/core/catalog/deal';
import type { Offer } from '@grocery/core/catalog/offer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DealBadge } from '../../offers/DealBadge';
import { OfferPicture } from '../../offers/OfferPicture';
import { OfferPrice } from '../../offers/OfferPrice';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

interface Props {
  offer: Offer;
  currency: string;
  today: Day;
}

const tallestPicture = 240;
/** Leaves the name and the price in view on a small phone. */
const pictureShareOfWindow = 0.26;

export function OfferSummary({ offer, currency, today }: Props) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const deal = dealOf(offer, today);
  return (
    <View style={styles.summary}>
      <OfferPicture
        wide
        offer={offer}
        size={Math.min(tallestPicture, height * pictureShareOfWindow)}
      />
      <Text role="heading" aria-level={2} variant="title" style={styles.name}>
        {offer.name}
      </Text>
      <OfferPrice large offer={offer} currency={currency} deal={deal} />
      {deal && (
        <>
          <DealBadge large deal={deal} style={styles.badge} />
          <Text variant="detail">{t(`offerDetail.${deal.type}`)}</Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, padding: space.l, paddingBottom: 0 },
  name: { marginTop: space.s },
  badge: { top: space.xl, left: space.xl },
});
