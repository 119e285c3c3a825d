import type { PushData } from '@grocery/core/wire/push';
import type { Push, PushPermission } from '../../src/device/push-port';

/** A phone's notifications. `answer` is what she says when the system asks. */
export function memoryPush({
  status = 'unasked' as PushPermission,
  answer = 'granted' as PushPermission,
} = {}) {
  const state = {
    status,
    token: 'ExponentPushToken[first]',
    asked: 0,
    settingsOpened: 0,
    isRegistered: false,
  };
  let tokenListener: (() => void) | undefined;
  let openListener: ((data: PushData) => void) | undefined;
  let tapped: PushData | undefined;

  const push: Push = {
    nameChannel: async () => undefined,
    permission: async () => state.status,
    ask: async () => {
      state.asked++;
      if (state.status === 'unasked') state.status = answer;
      return state.status;
    },
    openSettings: async () => void state.settingsOpened++,
    token: async () => {
      state.isRegistered = true;
      return state.token;
    },
    unregisterDevice: async () => {
      state.isRegistered = false;
    },
    onTokenChange: (listener) => {
      tokenListener = listener;
      return () => (tokenListener = undefined);
    },
    onArrive: () => () => undefined,
    onOpen: (listener) => {
      openListener = listener;
      if (tapped) listener(tapped);
      tapped = undefined;
      return () => (openListener = undefined);
    },
  };

  return {
    ...push,
    state,
    changeToken(token: string) {
      state.token = token;
      tokenListener?.();
    },
    tap(data: PushData) {
      if (openListener) openListener(data);
      else tapped = data;
    },
  };
}
