import type { PushData } from '@grocery/core/wire/push';
import type { Stop } from './ports';

export type PushPermission = 'unsupported' | 'unasked' | 'denied' | 'granted';

export interface Push {
  /** Gives our notifications their name in the system's settings. */
  nameChannel: (name: string) => Promise<void>;
  permission: () => Promise<PushPermission>;
  /** Shows the system's question, if the system still will. */
  ask: () => Promise<PushPermission>;
  openSettings: () => Promise<void>;
  /** Null while none can be had, as without a network. */
  token: () => Promise<string | null>;
  onTokenChange: (listener: () => void) => Stop;
  /** Invalidates the last result of `token`, if any. Never rejects; a later call retries. */
  unregisterDevice: () => Promise<void>;
  /** Tells of a push that comes while the app is on screen. */
  onArrive: (listener: () => void) => Stop;
  /** Tells once of each tapped push, the one that started the app included. */
  onOpen: (listener: (data: PushData) => void) => Stop;
}
