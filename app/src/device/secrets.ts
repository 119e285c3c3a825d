import * as SecureStore from 'expo-secure-store';
import type { Secrets } from './ports';
import { updateInTurn } from './update-in-turn';

// Tokens rotate, so a copy restored to a second phone would sign one of the two out.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecrets(): Secrets {
  const getItem = (key: string) => SecureStore.getItemAsync(key, options);
  return {
    getItem,
    update: updateInTurn({
      getItem,
      setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
      removeItem: (key) => SecureStore.deleteItemAsync(key, options),
    }),
  };
}
