import type { StoreCard, TwoStops } from '@grocery/core/trip/comparison';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../data/catalog/stores';
import { useFormats } from '../../i18n/formats';
import { StoreMark } from '../../stores/StoreMark';
import { SaveTripButton } from '../../trip/SaveTripButton';
import { TripSummary } from '../../trip/TripSummary';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Price } from '../../ui/Price';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { radius, space, useColours } from '../../ui/theme';
import { Findings } from './Findings';
import { resultBox } from './StoreResult';
import { useComparisonWording } from './wording';

interface Props {
  trip: TwoStops;
  cards: readonly StoreCard[];
  currency: string;
  stale: boolean;
}

export function TwoStopsResult({ trip, cards, currency, stale }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const formats = useFormats();
  const wording = useComparisonWording(currency);
  const stores = useStores().data;

  const errands = trip.stops.flatMap((stop, index) => {
    const store = stores?.find(({ id }) => id === stop.storeId);
    const card = cards.find(({ storeId }) => storeId === stop.storeId);
    if (!store || !card) return [];
    const matches = card.matches.filter(({ term }) => stop.terms.includes(term));
    // What neither store has a price for is looked for at the first.
    return { ...stop, store, matches, unmatched: index === 0 ? trip.unmatched : [] };
  });
  if (errands.length < trip.stops.length) return null;
  const matches = errands.flatMap((errand) => errand.matches);

  return (
    <View
      role="group"
      aria-label={t('comparison.twoStops.title')}
      style={[resultBox, { backgroundColor: colours.panel, borderColor: colours.panel }]}
    >
      <TripSummary
        mark={
          <View style={[styles.mark, { backgroundColor: colours.text }]}>
            <Icon glyph={Route} colour="ground" />
          </View>
        }
        name={t('comparison.twoStops.title')}
        matchCount={matches.length}
        trip={{ ...trip, currency, estimated: matches.some(({ weighed }) => weighed !== null) }}
      />
      <View style={styles.lines}>
        {trip.adds && (
          <Text variant="label" colour="good">
            {t('comparison.twoStops.adds', {
              terms: wording.terms(trip.adds.terms),
              cost: formats.money(trip.adds.cost, currency),
            })}
          </Text>
        )}
        <Findings unmatched={trip.unmatched} likeForLike={trip.likeForLike} currency={currency} />
      </View>
      <Divider />
      {errands.map(({ store, terms, total }) => (
        <View key={store.id} style={styles.lines}>
          <Row>
            <StoreMark store={store} size={28} />
            <Text variant="strong" style={styles.name}>
              {store.name}
            </Text>
            <Price amount={total} currency={currency} />
          </Row>
          <Text variant="detail">{terms.join(', ')}</Text>
        </View>
      ))}
      <SaveTripButton label={t('comparison.twoStops.save')} errands={errands} busy={stale} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lines: { gap: space.xs },
  name: { flex: 1, minWidth: 0 },
});
