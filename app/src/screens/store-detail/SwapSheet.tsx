import type { Day } from '@grocery/core/catalog/day';
import type { Store } from '@grocery/core/catalog/store';
import type { BasketItem } from '@grocery/core/shopper/records';
import type { Candidate, Match } from '@grocery/core/trip/comparison';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCandidates } from '../../data/catalog/candidates';
import { useBasketActions, useListActions, useSavedEntry } from '../../data/shopper/hooks';
import { Button } from '../../ui/Button';
import { LoadFailed } from '../../ui/LoadFailed';
import { Loading } from '../../ui/Loading';
import { Sheet } from '../../ui/Sheet';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space, useColours } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { OfferLine } from './OfferLine';

interface Props {
  store: Store;
  item: BasketItem;
  match: Match;
  day: Day | undefined;
  onClose: () => void;
}

const pageSize = 30;

export function SwapSheet({ store, item: { id, term, quantity }, match, day, onClose }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const toast = useToast();
  const { swap } = useBasketActions();
  const list = useListActions();
  const listed = useSavedEntry(match.offer.id);
  const { data, failed, retry } = useCandidates({ storeId: store.id, term, quantity, day });
  const [shownCount, setShownCount] = useState(pageSize);
  const best = data?.[0];

  const choose = (candidate: Candidate) => {
    const { offer, packs, weighed } = candidate;
    // The best offer is not pinned, so that next week's best takes its place.
    swap(id, store.id, candidate === best ? null : offer.id);
    onClose();
    if (!listed || listed.bought || offer.id === match.offer.id) return;
    const replace = () => {
      list.remove(listed.id);
      list.saveTrip([{ offer, store, quantity: packs, weighed }]);
    };
    toast({
      text: t('trip.stillListed', { name: listed.snapshotName }),
      action: { label: t('trip.replace'), onPress: replace },
    });
  };

  const option = (candidate: Candidate) => {
    const chosen = candidate.offer.id === match.offer.id;
    return (
      <OfferLine
        key={candidate.offer.id}
        role="radio"
        aria-checked={chosen}
        offer={candidate.offer}
        purchase={candidate}
        currency={store.currency}
        tags={
          <>
            {chosen && <Tag tone="good" label={t('trip.chosen')} />}
            {candidate === best && <Tag tone="saving" label={t('trip.best')} />}
          </>
        }
        onPress={() => choose(candidate)}
        style={[
          styles.option,
          { borderColor: colours.line },
          chosen && { backgroundColor: colours.panel },
        ]}
      />
    );
  };

  const waiting = failed ? <LoadFailed onRetry={retry} /> : <Loading />;
  return (
    <Sheet title={t('trip.swapTerm', { term })} onClose={onClose}>
      {data ? (
        <>
          <Text variant="detail">
            {t('trip.candidates', { count: data.length, store: store.name })}
          </Text>
          {match.swapped && best && (
            <Button small kind="tinted" label={t('trip.backToBest')} onPress={() => choose(best)} />
          )}
          <View role="radiogroup" aria-label={term} style={styles.options}>
            {data.slice(0, shownCount).map(option)}
          </View>
          {data.length > shownCount && (
            <Button
              kind="plain"
              label={t('trip.showMore')}
              onPress={() => setShownCount(shownCount + pageSize)}
            />
          )}
        </>
      ) : (
        waiting
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -space.l },
  option: { borderTopWidth: 1, paddingHorizontal: space.l, paddingVertical: space.m },
});
