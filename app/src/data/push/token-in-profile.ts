import { useEffect } from 'react';
import { useServices } from '../../services';
import { useSession } from '../session/hooks';
import { useChangeProfile, useWatched } from '../shopper/hooks';

/**
 * A profile has one token, so pushes go to the phone that she opened last. The token leaves the
 * phone only once she wants a push.
 */
export function useTokenInProfile(permitted: boolean): void {
  const { push, foreground, network } = useServices();
  const changeProfile = useChangeProfile();
  const { userId } = useSession();
  const wanted = useWatched().some(({ notify }) => notify) && permitted;

  useEffect(() => {
    if (!wanted) return;
    let stopped = false;
    const send = (due = true) => {
      if (!due) return;
      void push.token().then((pushToken) => {
        if (pushToken && !stopped) changeProfile({ pushToken });
      });
    };
    const stops = [push.onTokenChange(send), foreground.subscribe(send), network.subscribe(send)];
    send();
    return () => {
      stopped = true;
      for (const stop of stops) stop();
    };
  }, [wanted, userId, push, foreground, network, changeProfile]);
}
