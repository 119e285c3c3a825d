import { offersPage } from '@grocery/core/browse/offers-page';
import type { Offer } from '@grocery/core/catalog/offer';
import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Catalog } from './catalog';
import { useCatalog } from './CatalogProvider';
import { loaded, useScope, type Loaded, type Scope, type StoreChoice } from './loaded';

const defaultPageSize = 50;

interface DealFilter {
  category?: Offer['category'];
  theme?: string;
}

type Request = Scope & DealFilter & { term?: string; limit: number };

interface Pages extends Loaded<Offer[]> {
  hasMore: boolean;
  loadingMore: boolean;
  /** Safe to call at any time, as a list's `onEndReached` does. */
  loadMore: () => void;
}

export function offerPagesQuery({ api, copies, clock, link, seen }: Catalog, request: Request) {
  return infiniteQueryOptions({
    queryKey: ['offers', request],
    initialPageParam: undefined as string | undefined,
    queryFn: async ({ pageParam: cursor, signal }) => {
      const page = { ...request, cursor };
      const answer = await link.answer(
        {
          server: (token, options) => api.offers(token, page, options),
          device: () =>
            copies.ask(page.storeIds, (indexes) => offersPage(indexes, { ...page, now: clock() })),
        },
        signal,
      );
      seen.add(answer.value.offers);
      return answer;
    },
    // The server and the device write the same cursors, so a list can go on with either.
    getNextPageParam: ({ value }) => value.nextCursor,
  });
}

function usePages(request: Request): Pages {
  const query = useInfiniteQuery(offerPagesQuery(useCatalog(), request));
  const { data, isRefetching } = query;
  const pages = data?.pages;
  const offers = useMemo(() => {
    // An import between two pages can bring an offer again, at its new price.
    const all = pages?.flatMap(({ value }) => value.offers);
    return all && [...new Map(all.map((offer) => [offer.id, offer])).values()];
  }, [pages]);
  return {
    ...loaded(query, offers),
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (!query.hasNextPage) return;
      // During a refetch the first call only waits for it to end.
      const next = () => query.fetchNextPage({ cancelRefetch: false });
      void (isRefetching ? next().then(next) : next());
    },
  };
}

/** The offers that run today, best deals first. */
export function useDeals({ category, theme, allStores }: DealFilter & StoreChoice = {}): Pages {
  return usePages({ ...useScope({ allStores }), category, theme, limit: defaultPageSize });
}

interface MatchOptions {
  /** Empty or left out for her chosen stores. */
  storeIds?: string[];
  pageSize?: number;
}

/** The offers that a term matches today, best value first. */
export function useMatchingOffers(
  term: string,
  { storeIds = [], pageSize = defaultPageSize }: MatchOptions = {},
): Pages {
  return usePages({
    ...useScope(),
    ...(storeIds.length > 0 && { storeIds }),
    term,
    limit: pageSize,
  });
}
