import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTermComparison } from '../../data/catalog/comparison';
import { useChosenStores } from '../../data/catalog/stores';
import { useNow } from '../../data/use-now';
import { OfferRow } from '../../offers/OfferRow';
import { Divider } from '../../ui/Divider';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

/** The best offer for a term at each of her stores but this one. */
export function Elsewhere({ term, storeId }: { term: string; storeId: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const others = useChosenStores().data?.filter(({ id }) => id !== storeId) ?? [];
  const cards = useTermComparison(
    term,
    others.map(({ id }) => id),
  ).data?.stores;
  if (!cards?.length) return null;

  const best = new Map(
    cards.map((card) => [card.storeId, (card.matches[0] ?? card.unpriced[0])?.offer ?? null]),
  );
  const offers = [...best.values()].filter((offer) => offer !== null);
  const without = others.filter(({ id }) => best.get(id) === null).map(({ name }) => name);
  return (
    <Section
      title={t('offerDetail.elsewhere')}
      hint={offers.length > 0 ? t('offerDetail.elsewhereHint', { term }) : undefined}
    >
      {offers.length > 0 && (
        <View style={styles.rows}>
          {offers.map((offer, at) => (
            <View key={offer.id}>
              {at > 0 && <Divider />}
              <OfferRow offer={offer} now={now} />
            </View>
          ))}
        </View>
      )}
      {without.length > 0 && (
        <Text variant="detail">{t('offerDetail.notAt', { term, stores: without.join(', ') })}</Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.l } });
