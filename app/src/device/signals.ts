import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Signal } from './ports';

export const network: Signal = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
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
