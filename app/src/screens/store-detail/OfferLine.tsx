import type { Offer } from '@grocery/core/catalog/offer';
import type { Candidate } from '@grocery/core/trip/comparison';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../i18n/formats';
import { offerTitle, usePackWording } from '../../offers/offer-wording';
import { OfferPicture } from '../../offers/OfferPicture';
import { PromotionTags } from '../../offers/PromotionTags';
import { Cost } from '../../trip/Cost';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Tap, type TapProps } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

interface Props extends Omit<TapProps, 'children'> {
  offer: Offer;
  /** What she would buy of it. An offer with no price has none. */
  purchase?: Candidate;
  currency: string;
  tags?: ReactNode;
}

/** An offer, priced at the quantity that her basket asks for. */
export function OfferLine({ offer, purchase, currency, tags, style, ...tap }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const pack = usePackWording()(offer, currency, purchase);
  return (
    <Tap {...tap} style={[styles.line, style]}>
      <OfferPicture offer={offer} size={56} />
      <View style={styles.words}>
        <Text numberOfLines={3}>{offerTitle(offer)}</Text>
        {pack ? <Text variant="detail">{pack}</Text> : null}
        <Row wrap gap="xs">
          {tags}
          <PromotionTags offer={offer} currency={currency} purchase={purchase} />
          {offer.source === 'flyer' && (
            <Tag label={t('offers.until', { day: formats.day(offer.validTo) })} />
          )}
        </Row>
      </View>
      {purchase && (
        <Cost amount={purchase.cost} currency={currency} estimated={purchase.weighed !== null} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.m },
  words: { flex: 1, gap: 2 },
});
