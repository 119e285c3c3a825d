import { useShopper } from '../shopper/ShopperProvider';
import { useSelected } from '../use-observable';

export function useSession() {
  const { document } = useShopper().file;
  return {
    /** Null until the phone has reached the server. */
    userId: useSelected(document, ({ account }) => account?.userId ?? null),
    /** Null for an anonymous shopper. */
    email: useSelected(document, ({ account }) => account?.email ?? null),
    /** The server ended the session. Her records wait for `carryOver`, `startAfresh` or a sign-in. */
    expired: useSelected(document, ({ expired }) => expired),
  };
}

export const useSessionActions = () => useShopper().session;
