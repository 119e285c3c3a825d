import { normalise } from '@grocery/core/matching/text';
import { groupList } from '@grocery/core/shopper/list';
import type { Records } from '@grocery/core/shopper/records';
import { useCallback, useMemo } from 'react';
import { useObservable, useSelected } from '../use-observable';
import type { Refusal } from './document';
import { useShopper } from './ShopperProvider';

function useRecords<Part>(select: (records: Records) => Part): Part {
  return useSelected(useShopper().store.records, select);
}

export const useProfile = () => useRecords(({ profile }) => profile);
export const useChangeProfile = () => useShopper().changeProfile;

export const useBasket = () => useRecords(({ basket }) => basket);
export const useBasketActions = () => useShopper().basket;

export const useList = () => useRecords(({ list }) => list);
export const useListActions = () => useShopper().list;

export function useListGroups() {
  const list = useList();
  const { cardStoreIds } = useProfile();
  return useMemo(() => groupList(list, cardStoreIds), [list, cardStoreIds]);
}

/** The entry that an offer is saved as, if it is. */
export function useSavedEntry(offerId: string) {
  return useRecords(({ list }) => list.find((entry) => entry.offerId === offerId));
}

export const useWatched = () => useRecords(({ watched }) => watched);
export const useWatchedActions = () => useShopper().watched;

/** The watched item for a term, however it is spelled. */
export function useWatchedItem(term: string) {
  const key = normalise(term);
  return useRecords(({ watched }) => watched.find((item) => normalise(item.term) === key));
}

export function useSyncStatus() {
  const { syncer, file, retry } = useShopper();
  return { link: useObservable(syncer.link), storage: useObservable(file.trouble), retry };
}

/** Edits that the phone accepted and the server then refused. They stay until dismissed. */
export function useLateRefusals(): { refusals: readonly Refusal[]; dismiss: () => void } {
  const { file, dismissRefusals } = useShopper();
  const refusals = useSelected(file.document, (document) => document.refusals);
  const dismiss = useCallback(() => void dismissRefusals(refusals), [dismissRefusals, refusals]);
  return { refusals, dismiss };
}
