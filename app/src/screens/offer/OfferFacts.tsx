import type { Offer } from '@grocery/core/catalog/offer';
import type { Store } from '@grocery/core/catalog/store';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../i18n/formats';
import { usePackWording } from '../../offers/offer-wording';
import { StoreMark } from '../../stores/StoreMark';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

interface Props {
  offer: Offer;
  store: Store;
  ended: boolean;
  /** Further buttons. */
  children: ReactNode;
}

export function OfferFacts({ offer, store, ended, children }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const size = usePackWording()({ ...offer, unitPrice: null }, store.currency);
  const { id: offerId, flyerId, unitPrice, unit, source, validFrom, validTo } = offer;
  const valid =
    source === 'other' && !ended
      ? t('offerDetail.since', { day: formats.day(validFrom) })
      : formats.days(validFrom, validTo, 'weekday');
  return (
    <>
      <View style={styles.facts}>
        <Fact
          label={t('offerDetail.store')}
          value={store.name}
          mark={<StoreMark store={store} size={22} />}
        />
        <Fact label={t('offerDetail.brand')} value={offer.brand} />
        <Fact
          label={t('offerDetail.pack')}
          value={[offer.pricedPer && t('offers.byWeight'), size].filter(Boolean).join(', ')}
        />
        <Fact
          label={t('offerDetail.unitPrice')}
          value={unitPrice === null ? null : formats.unitPrice(unitPrice, unit, store.currency)}
        />
        <Fact label={t('offerDetail.valid')} value={valid} />
        <Fact label={t('offerDetail.source')} value={t(`offerDetail.sources.${source}`)} />
        <View style={styles.buttons}>
          {flyerId !== null && (
            <Button
              small
              kind="tinted"
              glyph={BookOpen}
              label={t('offerDetail.showInFlyer')}
              onPress={() => navigation.navigate('Flyer', { flyerId, offerId })}
            />
          )}
          {children}
        </View>
      </View>
      <Divider />
    </>
  );
}

function Fact({ label, value, mark }: { label: string; value: string | null; mark?: ReactNode }) {
  if (!value) return null;
  return (
    <Row accessible style={styles.fact}>
      <Text colour="detail" style={styles.label}>
        {label}
      </Text>
      {mark}
      <Text style={styles.value}>{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.s, padding: space.l },
  fact: { alignItems: 'flex-start' },
  label: { minWidth: 88 },
  value: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, marginTop: space.xs },
});
