import type { Day } from '@grocery/core/catalog/day';
import { dealOf } from '@grocery/core/catalog/deal';
import type { Offer } from '@grocery/core/catalog/offer';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { DealBadge } from '../../offers/DealBadge';
import { offerTitle, usePackWording } from '../../offers/offer-wording';
import { OfferPicture } from '../../offers/OfferPicture';
import { OfferPrice } from '../../offers/OfferPrice';
import { SaveButton } from '../../offers/SaveButton';
import { useOpenOffer } from '../../offers/use-open-offer';
import { useValidityWording } from '../../offers/validity-wording';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

interface Props {
  offer: Offer;
  currency: string;
  today: Day;
  onClose: () => void;
}

/** The offer that she tapped on a page. */
export function OfferCard({ offer, currency, today, onClose }: Props) {
  const { t } = useTranslation();
  const openOffer = useOpenOffer();
  const pack = usePackWording()(offer, currency);
  const validity = useValidityWording()(offer, today);
  const deal = dealOf(offer, today);

  // Otherwise a screen reader would have to pass the rest of the page to get here.
  const words = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS === 'web') words.current?.focus();
    else if (words.current) AccessibilityInfo.sendAccessibilityEvent(words.current, 'focus');
  }, [offer.id]);

  return (
    <View role="group" aria-label={offer.name} style={styles.card}>
      <Row gap="m" style={styles.head}>
        <OfferPicture offer={offer} size={64} />
        <View ref={words} accessible tabIndex={-1} style={styles.fill}>
          <Text numberOfLines={2}>{offerTitle(offer)}</Text>
          <OfferPrice offer={offer} currency={currency} deal={deal} />
          <Text variant="detail" numberOfLines={2}>
            {[pack, validity].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {deal && <DealBadge deal={deal} style={styles.badge} />}
        <IconButton
          glyph={X}
          colour="detail"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
      </Row>
      <Row>
        <Button
          small
          kind="tinted"
          label={t('flyers.details')}
          onPress={() => openOffer(offer.id)}
        />
        <SaveButton small quiet offer={offer} label={t('flyers.add')} style={styles.fill} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
  head: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  badge: { top: -space.xs, left: -space.xs },
  close: { margin: -space.s },
});
