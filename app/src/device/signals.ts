import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Signal } from './ports';

/**
 * Emits only when the network state differs from the previous one. Android repeats an unchanged
 * state on every signal strength or bandwidth update, and subscribers abort requests on each event.
 */
export const network: Signal = {
  subscribe(listener) {
    let previousStateKey: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      const stateKey = JSON.stringify([type, isConnected, isInternetReachable]);
      if (stateKey === previousStateKey) return;
      previousStateKey = stateKey;
      listener(isConnected !== false);
    });
    return () => subscription.remove();
  },
};

export const foreground: Signal = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
