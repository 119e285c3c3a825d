import { dayIn } from '@grocery/core/catalog/day';
import { dealOf } from '@grocery/core/catalog/deal';
import { convertToDisplayPrice, getDisplayUnit } from '@grocery/core/catalog/display-unit';
import type { Offer } from '@grocery/core/catalog/offer';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../data/catalog/stores';
import { StoreMark } from '../stores/StoreMark';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { DealBadge } from './DealBadge';
import { offerTitle, usePackWording } from './offer-wording';
import { OfferPicture } from './OfferPicture';
import { OfferPrice } from './OfferPrice';
import { SaveButton } from './SaveButton';
import { useOpenOffer } from './use-open-offer';
import { useValidityWording } from './validity-wording';

interface Props {
  offer: Offer;
  now: Date;
  isNew?: boolean;
}

const pictureSize = 76;

/** True for goods sold by weight whose displayed unit price would only repeat `price`. */
function isPricedPerDisplayUnit({ pricedPer, price, unit, unitPrice }: Offer, locale: string) {
  if (pricedPer === null || unitPrice === null) return false;
  return convertToDisplayPrice(unitPrice, getDisplayUnit(unit, locale)) === price;
}

/** An offer in a list. A tap opens it, and the round button saves it. */
export const OfferRow = memo(function OfferRow({ offer, now, isNew }: Props) {
  const { t, i18n } = useTranslation();
  const openOffer = useOpenOffer();
  const packWording = usePackWording();
  const validityWording = useValidityWording();
  const store = useStore(offer.storeId);
  // A list takes a row with no height as room for more, and would fetch every page.
  if (!store) return <View style={styles.row} />;

  const today = dayIn(store.timeZone, now);
  const deal = dealOf(offer, today);
  const repeatsPrice = isPricedPerDisplayUnit(offer, i18n.language);
  const pack = packWording(repeatsPrice ? { ...offer, unitPrice: null } : offer, store.currency);
  return (
    <View style={styles.row}>
      <Tap onPress={() => openOffer(offer.id)} style={styles.offer}>
        <OfferPicture offer={offer} size={pictureSize} />
        <View style={styles.words}>
          <Text numberOfLines={2}>{offerTitle(offer)}</Text>
          <OfferPrice offer={offer} currency={store.currency} deal={deal} />
          <View style={styles.besideButton}>
            {pack ? <Text variant="detail">{pack}</Text> : null}
            <Row wrap>
              <Row gap="xs" style={styles.shrinks}>
                <StoreMark store={store} size={18} />
                <Text variant="label" numberOfLines={1} style={styles.shrinks}>
                  {store.name}
                </Text>
              </Row>
              <Text variant="detail" style={styles.shrinks}>
                {validityWording(offer, today)}
              </Text>
              {isNew && <Tag tone="good" label={t('offers.new')} />}
            </Row>
          </View>
        </View>
        {deal && <DealBadge deal={deal} style={styles.badge} />}
      </Tap>
      <SaveButton round offer={offer} style={styles.save} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: pictureSize },
  offer: {
    flexDirection: 'row',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: { flex: 1, justifyContent: 'space-between' },
  besideButton: { minHeight: 40, justifyContent: 'flex-end', gap: 2, paddingRight: 48 },
  shrinks: { flexShrink: 1 },
  badge: { top: space.s, left: space.m },
  save: { position: 'absolute', right: space.m, bottom: space.s },
});
