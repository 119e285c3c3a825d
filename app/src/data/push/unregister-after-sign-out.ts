import { useEffect } from 'react';
import { useServices } from '../../services';
import { useWatched } from '../shopper/hooks';
import { useShopper } from '../shopper/ShopperProvider';
import { useSelected } from '../use-observable';

/**
 * Unregisters the device while the current account neither has nor needs its push token, which is
 * the state after a sign-out or an account deletion. An offline sign-out leaves the token on the
 * server. Android needs a network to unregister, so each network and foreground event retries.
 */
export function useUnregisterAfterSignOut(): void {
  const { push, foreground, network } = useServices();
  const { document } = useShopper().file;
  const hasToken = useSelected(document, ({ pushToken }) => pushToken !== null);
  const needsToken = useWatched().some(({ notify }) => notify);

  useEffect(() => {
    if (hasToken || needsToken) return;
    const unregisterDevice = () => void push.unregisterDevice();
    const unsubscribeForeground = foreground.subscribe(unregisterDevice);
    const unsubscribeNetwork = network.subscribe(unregisterDevice);
    unregisterDevice();
    return () => {
      unsubscribeForeground();
      unsubscribeNetwork();
    };
  }, [hasToken, needsToken, push, foreground, network]);
}
