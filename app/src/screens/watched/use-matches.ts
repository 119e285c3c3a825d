import type { Offer } from '@grocery/core/catalog/offer';
import type { WatchedItem } from '@grocery/core/shopper/records';
import { latestNewsAt, newOfferIds } from '@grocery/core/shopper/watched';
import { meetsTarget } from '@grocery/core/watch/target';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useScope } from '../../data/catalog/loaded';
import { useMatchingOffers } from '../../data/catalog/offer-pages';
import { useStores } from '../../data/catalog/stores';
import { useProfile, useWatchedActions } from '../../data/shopper/hooks';
import { useNow } from '../../data/use-now';

/** A watched item's current matches, the new ones first. Showing them makes them seen. */
export function useMatches(item: WatchedItem, { aboveTargetToo }: { aboveTargetToo: boolean }) {
  const { id, term, storeIds } = item;
  const pages = useMatchingOffers(term, { storeIds, pageSize: 200 });
  const stores = useStores().data;
  const { locale } = useScope();
  const { cardStoreIds } = useProfile();

  // They stay tagged for as long as the screen is open.
  const [seenAt] = useState(item.seenAt);
  const now = useNow();
  const newIds = useMemo(() => new Set(newOfferIds({ ...item, seenAt }, now)), [item, seenAt, now]);

  const isNew = (offer: Offer) => newIds.has(offer.id);
  const isWanted = (offer: Offer) => {
    const store = stores?.find((one) => one.id === offer.storeId);
    return (
      aboveTargetToo ||
      !store ||
      meetsTarget(offer, item, { store, locale, hasCard: cardStoreIds.includes(store.id) })
    );
  };
  const all = pages.data ?? [];
  const shown = all.filter(isWanted).sort((a, b) => Number(isNew(b)) - Number(isNew(a)));
  const hidesSome = shown.length < all.length;
  const lacksNews = all.filter(isNew).length < newIds.size;

  // A new offer, or one at her price, can be on any page.
  const loadMore = useEffectEvent(pages.loadMore);
  useEffect(() => {
    if (lacksNews || hidesSome) loadMore();
  }, [lacksNews, hidesSome, all.length]);

  // An old copy on the device may lack the new offers, which she has then not seen.
  const isLooking = useIsFocused() && pages.data !== undefined && !(pages.fromCopy && lacksNews);
  const { markSeen } = useWatchedActions();
  const newsAt = latestNewsAt(item);
  useEffect(() => {
    if (isLooking) markSeen(id);
  }, [isLooking, newsAt, id, markSeen]);

  const loading = pages.loading || (shown.length === 0 && pages.loadingMore);
  return { offers: { ...pages, loading, data: pages.data && shown }, newIds, hidesSome };
}
