import { useWatchedActions } from '../shopper/hooks';
import { usePushPermission } from './PushProvider';

/** A new watched item notifies her only if she has already allowed that; it never asks. */
export function useStartWatching() {
  const { add } = useWatchedActions();
  const { status } = usePushPermission();
  return (term: string) => add(term, { notify: status === 'granted' });
}
