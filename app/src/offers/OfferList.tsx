import type { Offer } from '@grocery/core/catalog/offer';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Loaded } from '../data/catalog/loaded';
import { useRefresh } from '../data/catalog/status';
import { useNow } from '../data/use-now';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { Loading } from '../ui/Loading';
import { Pending } from '../ui/Pending';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { toastRoom } from '../ui/Toast';
import { OfferRow } from './OfferRow';

interface Props {
  offers: Loaded<Offer[]> & { hasMore?: boolean; loadingMore?: boolean; loadMore?: () => void };
  /** Shown in place of the list when the answer holds no offer. */
  empty: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** The offers to tag as new. */
  newIds?: ReadonlySet<string>;
  /** Each stands above the offer whose id is its key. */
  headings?: Record<string, string>;
}

const idOf = ({ id }: Offer) => id;
// A better deal that arrives above the first row should push it down, not hide above it.
const unanchored = { disabled: true };

/** Offers that load as she scrolls. Give it a new `key` to start again from the top. */
export function OfferList({ offers, empty, header, newIds, headings }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const refresh = useRefresh();
  const listRef = useRef<FlashListRef<Offer>>(null);
  useScrollToTop(listRef);
  const renderItem = useCallback<ListRenderItem<Offer>>(
    ({ item }) => (
      <>
        {headings?.[item.id] ? (
          <Text role="heading" aria-level={2} variant="heading" style={styles.heading}>
            {headings[item.id]}
          </Text>
        ) : null}
        <OfferRow offer={item} now={now} isNew={newIds?.has(item.id)} />
      </>
    ),
    [now, newIds, headings],
  );

  const { data, hasMore, loadingMore, loadMore } = offers;
  if (!data?.length) return <Pending on={[offers]}>{empty}</Pending>;
  return (
    <FlashList
      {...refresh}
      ref={listRef}
      data={data}
      keyExtractor={idOf}
      renderItem={renderItem}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={styles.end}>
          {loadingMore && <Loading />}
          {hasMore && !loadingMore && (
            <Button kind="plain" label={t('offers.showMore')} onPress={loadMore} />
          )}
        </View>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={4}
      maintainVisibleContentPosition={unanchored}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  heading: { padding: space.l, paddingBottom: 0 },
  end: { minHeight: toastRoom },
});
