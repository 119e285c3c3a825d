import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { PushPermission } from '../../device/push-port';
import { useServices } from '../../services';
import { useShopper } from '../shopper/ShopperProvider';
import { useTokenInProfile } from './token-in-profile';
import { useUnregisterAfterSignOut } from './unregister-after-sign-out';

interface Permission {
  /** Null until the device has said. */
  status: PushPermission | null;
  ask: () => void;
  openSettings: () => void;
}

const PermissionContext = createContext<Permission | null>(null);

/** Knows whether the app may notify her, and keeps this phone's token in her profile. */
export function PushProvider({ children }: { children: ReactNode }) {
  const { push, foreground } = useServices();
  const { t } = useTranslation();
  const [status, setStatus] = useState<PushPermission | null>(null);

  // Android 13 shows its question only once there is a channel.
  const channelName = t('watched.channel');
  useEffect(() => void push.nameChannel(channelName), [push, channelName]);

  const read = useCallback(
    () =>
      push.permission().then((next) =>
        // Android may ask twice, so after her first "no" it still reads as unasked.
        setStatus((old) => (old === 'denied' && next === 'unasked' ? old : next)),
      ),
    [push],
  );
  useEffect(() => {
    void read();
    return foreground.subscribe((onScreen) => {
      if (onScreen) void read();
    });
  }, [read, foreground]);

  useTokenInProfile(status === 'granted');
  useUnregisterAfterSignOut();

  const { syncer } = useShopper();
  useEffect(() => push.onArrive(() => void syncer.sync()), [push, syncer]);

  const permission = useMemo(
    () => ({
      status,
      ask: () => void push.ask().then(setStatus),
      openSettings: () => void push.openSettings().then(read),
    }),
    [push, read, status],
  );
  return <PermissionContext value={permission}>{children}</PermissionContext>;
}

export function usePushPermission(): Permission {
  const permission = use(PermissionContext);
  if (!permission) throw new Error('usePushPermission needs a PushProvider above it.');
  return permission;
}
