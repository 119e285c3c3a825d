import type { ReactNode } from 'react';
import { LoadFailed } from './LoadFailed';
import { Loading } from './Loading';

interface Props {
  on: { loading: boolean; failed: boolean; retry: () => void }[];
  /** What to say once every answer is in, and there is still nothing to show. */
  children: ReactNode;
}

/** Stands in for content that is not there: because a load failed, is under way, or found nothing. */
export function Pending({ on: loads, children }: Props) {
  const failures = loads.filter(({ failed }) => failed);
  if (failures.length > 0)
    return <LoadFailed onRetry={() => failures.forEach(({ retry }) => retry())} />;
  return loads.some(({ loading }) => loading) ? <Loading /> : children;
}
