import type { Flyer } from '@grocery/core/catalog/flyer';
import type { Offer } from '@grocery/core/catalog/offer';
import { useCallback, useMemo, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import type { Zoom } from './use-placement';

export const wholePage: Zoom = { scale: 1 };

export type Reading = ReturnType<typeof useReading>;

/** Where she is in a flyer. The page and the chosen offer are kept in the address. */
export function useReading(
  { navigation, route }: ScreenProps<'Flyer'>,
  { pages }: Flyer,
  loaded: Offer[] | undefined,
) {
  const { offerId, page } = route.params;
  const offers = useMemo(() => new Map(loaded?.map((offer) => [offer.id, offer])), [loaded]);
  const named = page
    ? Number(page) - 1
    : pages.findIndex(({ hotspots }) => hotspots.some((each) => each.offerId === offerId));
  const index = pages[named] ? named : 0;
  const [zoom, zoomTo] = useState(wholePage);
  const [asList, setAsList] = useState(false);

  const turnTo = useCallback(
    (next: number) => {
      navigation.setParams({ page: String(next + 1), offerId: undefined });
      zoomTo(wholePage);
    },
    [navigation],
  );
  const choose = useCallback(
    (id: string | undefined) => navigation.setParams({ page: String(index + 1), offerId: id }),
    [navigation, index],
  );

  const chosen = offerId === undefined || asList ? undefined : offers.get(offerId);
  return {
    offers,
    index,
    lastIndex: pages.length - 1,
    turnTo,
    zoom,
    zoomTo,
    chosen,
    choose,
    asList,
    setAsList,
  };
}
