import { findRecord } from '@grocery/core/shopper/apply';
import { noRecords, type WatchedItem } from '@grocery/core/shopper/records';
import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWatched } from '../../data/shopper/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { OfferList } from '../../offers/OfferList';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { useMatches } from './use-matches';
import { useStopWatching } from './use-stop-watching';
import { WatchSettings } from './WatchSettings';

export function WatchedMatchesScreen({ route, navigation }: ScreenProps<'WatchedMatches'>) {
  const item = findRecord(
    { ...noRecords, watched: useWatched() },
    'watched',
    route.params.watchedItemId,
  );
  // She has removed it, here or on another phone.
  const isGone = useIsFocused() && !item;
  useEffect(() => {
    if (isGone) navigation.goBack();
  }, [isGone, navigation]);
  return item ? <Matches key={item.id} item={item} /> : null;
}

function Matches({ item }: { item: WatchedItem }) {
  const { t } = useTranslation();
  const stopWatching = useStopWatching();
  const [aboveTargetToo, setAboveTargetToo] = useState(false);
  const { offers, newIds, hidesSome } = useMatches(item, { aboveTargetToo });
  return (
    <Screen
      title={item.term}
      actions={
        <IconButton
          glyph={Trash}
          colour="onHeader"
          label={t('watched.remove')}
          onPress={() => stopWatching(item)}
        />
      }
      footer={
        hidesSome && (
          <Button
            small
            kind="plain"
            label={t('watched.showDearer')}
            onPress={() => setAboveTargetToo(true)}
          />
        )
      }
    >
      <WatchSettings item={item} />
      <OfferList
        offers={offers}
        newIds={newIds}
        empty={
          <EmptyState
            glyph={Bell}
            title={t(hidesSome ? 'watched.aboveTarget' : 'watched.noOffer')}
            text={t('watched.noOfferHint')}
          />
        }
      />
    </Screen>
  );
}
