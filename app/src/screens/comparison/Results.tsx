import type { Comparison, StoreCard } from '@grocery/core/trip/comparison';
import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { LiveText } from '../../ui/LiveText';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { toastRoom } from '../../ui/Toast';
import { StoreResult } from './StoreResult';
import { TwoStopsResult } from './TwoStopsResult';
import { useComparisonWording } from './wording';

interface Props {
  comparison: Comparison;
  /** The next comparison is on its way. */
  stale: boolean;
  onOpen: (storeId: string) => void;
}

export function Results({ comparison, stale, onOpen }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const page = useRef<ScrollView>(null);
  const twoStopsBox = useRef<View>(null);
  const content = useRef<View>(null);
  const { stores: cards, verdict, twoStops } = comparison;
  const stocked = cards.filter(({ matches }) => matches.length > 0);
  const [currency = '', ...otherCurrencies] = new Set(stocked.map((card) => card.currency));
  const wording = useComparisonWording(currency);

  const result = (card: StoreCard) => (
    <StoreResult
      key={card.storeId}
      card={card}
      leads={card === stocked[0]}
      onPress={() => onOpen(card.storeId)}
    />
  );
  const resultsIn = (shown: string) =>
    stocked.filter((card) => card.currency === shown).map(result);
  const showTwoStops = () => {
    if (content.current)
      twoStopsBox.current?.measureLayout(content.current, (_, y) => page.current?.scrollTo({ y }));
  };

  return (
    <ScrollView ref={page}>
      <View
        ref={content}
        collapsable={false}
        aria-busy={stale}
        style={[styles.page, stale && styles.stale]}
      >
        <LiveText role="heading" variant="heading">
          {wording.verdict(comparison)}
        </LiveText>
        {twoStops && (
          <Button
            small
            kind="tinted"
            glyph={ArrowDown}
            label={wording.formatTwoStopsHint(twoStops, verdict)}
            onPress={showTwoStops}
            style={styles.hint}
          />
        )}
        {resultsIn(currency)}
        {twoStops && (
          <View ref={twoStopsBox} collapsable={false}>
            <TwoStopsResult trip={twoStops} cards={stocked} currency={currency} stale={stale} />
          </View>
        )}
        {otherCurrencies.map((other) => (
          <Fragment key={other}>
            <Text role="heading" variant="strong" style={styles.apart}>
              {t('comparison.otherCurrency', { currency: other })}
            </Text>
            {resultsIn(other)}
          </Fragment>
        ))}
        {cards.filter((card) => !stocked.includes(card)).map(result)}
        {(verdict.type === 'no-matches' || verdict.type === 'only-store') && (
          <Button
            kind="tinted"
            label={t('comparison.moreStores')}
            onPress={() => navigation.navigate('Stores')}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: space.m,
    paddingHorizontal: space.l,
    paddingTop: space.xs,
    paddingBottom: toastRoom,
  },
  stale: { opacity: 0.5 },
  hint: { alignSelf: 'flex-start', maxWidth: '100%' },
  apart: { marginTop: space.m },
});
