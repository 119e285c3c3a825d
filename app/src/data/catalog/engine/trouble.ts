import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Failure } from '../../../api/result';
import { Unanswered, type Answer } from './link';

type Data = Answer<unknown> | InfiniteData<Answer<unknown>> | undefined;

/** Why the device gave a query's data, or any page of it. */
export function troubleIn(queryData: unknown): Failure['kind'] | null {
  const data = queryData as Data;
  const answers = data && 'pages' in data ? data.pages : [data];
  return answers.find((answer) => answer?.trouble)?.trouble ?? null;
}

/** Why a query lacks the server's answer. Null if it has it, or is still waiting. */
export function troubleOf({
  state,
}: {
  state: { data: unknown; error: unknown };
}): Failure['kind'] | null {
  return state.error instanceof Unanswered ? state.error.trouble : troubleIn(state.data);
}

/** The troubles of what open screens show. */
export function troublesOnScreen(client: QueryClient): Failure['kind'][] {
  return client
    .getQueryCache()
    .findAll({ type: 'active' })
    .flatMap((query) => troubleOf(query) ?? []);
}

/** A query with no data loses its error while it is asked again, though it has not yet succeeded. */
export function isRetrying(client: QueryClient): boolean {
  return (
    client.isFetching({
      predicate: ({ state }) => state.data === undefined && state.errorUpdateCount > 0,
    }) > 0
  );
}
