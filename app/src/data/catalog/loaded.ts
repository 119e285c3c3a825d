import type { Offer } from '@grocery/core/catalog/offer';
import { queryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useProfile } from '../shopper/hooks';
import type { Catalog } from './catalog';
import type { Answer, Question } from './engine/link';
import { troubleIn } from './engine/trouble';

/** What every hook of the catalogue gives. */
export interface Loaded<Value> {
  data: Value | undefined;
  /** The answer is on its way. `data` may meanwhile hold the one before. */
  loading: boolean;
  /** There is nothing to show: neither the server nor the device could answer. */
  failed: boolean;
  retry: () => void;
  /** The device answered, from its copy of the chosen stores. */
  fromCopy: boolean;
}

type Shown = 'data' | 'isLoading' | 'isPlaceholderData' | 'isLoadingError' | 'refetch';

export function loaded<Value>(
  query: Pick<UseQueryResult, Shown>,
  data: Value | undefined,
): Loaded<Value> {
  return {
    data,
    loading: query.isLoading || query.isPlaceholderData,
    failed: query.isLoadingError,
    retry: () => void query.refetch(),
    fromCopy: troubleIn(query.data) !== null,
  };
}

export function loadedAnswer<Value>(query: UseQueryResult<Answer<Value>>): Loaded<Value> {
  return loaded(query, query.data?.value);
}

interface Resource<Value> extends Question<Value> {
  key: readonly unknown[];
  /** The offers in an answer that she can open. */
  offersIn?: (value: Value) => readonly Offer[];
}

export function catalogQuery<Value>({ link, seen }: Catalog, resource: Resource<Value>) {
  return queryOptions({
    queryKey: resource.key,
    queryFn: async ({ signal }) => {
      const answer = await link.answer(resource, signal);
      seen.add(resource.offersIn?.(answer.value) ?? []);
      return answer;
    },
  });
}

/** Whose offers a question is about, and the language that her words are read in. */
export interface Scope {
  /** Undefined for all stores. */
  storeIds: string[] | undefined;
  locale: string;
}

export interface StoreChoice {
  /** By default, only the chosen stores. The device knows no others. */
  allStores?: boolean;
}

export function useScope({ allStores }: StoreChoice = {}): Scope {
  const { storeIds, locale } = useProfile();
  return { storeIds: allStores ? undefined : storeIds, locale: locale ?? 'en' };
}
