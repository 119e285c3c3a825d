import type { Day } from '@grocery/core/catalog/day';
import type { Store } from '@grocery/core/catalog/store';
import type { BasketItem } from '@grocery/core/shopper/records';
import type { StoreCard } from '@grocery/core/trip/comparison';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { StoreMark } from '../../stores/StoreMark';
import { TripSummary } from '../../trip/TripSummary';
import { Divider } from '../../ui/Divider';
import { space, useColours } from '../../ui/theme';
import { toastRoom } from '../../ui/Toast';
import { MatchRow } from './MatchRow';
import { SwapSheet } from './SwapSheet';
import { UnmatchedRow } from './UnmatchedRow';

interface Props {
  store: Store;
  card: StoreCard;
  basket: readonly BasketItem[];
  day: Day | undefined;
}

export function TripItems({ store, card, basket, day }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const [swappingId, setSwappingId] = useState<string>();
  const { currency } = card;
  const lines = basket
    .map((item) => ({
      key: item.id,
      item,
      match: card.matches.find(({ term }) => term === item.term),
    }))
    // An item that is newer than the card is not known to be missing.
    .filter(({ item, match }) => match ?? card.unmatched.includes(item.term));
  const swapping = lines.find(({ key }) => key === swappingId);
  return (
    <>
      <FlatList
        data={lines}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View style={[styles.summary, { backgroundColor: colours.panel }]}>
            <TripSummary
              mark={<StoreMark store={store} />}
              name={t('trip.total')}
              matchCount={card.matches.length}
              trip={card}
            />
          </View>
        }
        renderItem={({ item: { item, match } }) =>
          match ? (
            <MatchRow
              item={item}
              match={match}
              currency={currency}
              onSwap={() => setSwappingId(item.id)}
            />
          ) : (
            <UnmatchedRow
              item={item}
              unpriced={card.unpriced.find(({ term }) => term === item.term)?.offer}
              currency={currency}
            />
          )
        }
      />
      {swapping?.match && (
        <SwapSheet
          store={store}
          item={swapping.item}
          match={swapping.match}
          day={day}
          onClose={() => setSwappingId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: toastRoom },
  summary: { padding: space.l },
});
