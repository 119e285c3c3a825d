import * as SecureStore from 'expo-secure-store';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { Secrets } from './ports';
import { updateInTurn } from './update-in-turn';

// Tokens rotate, so a copy restored to a second phone would sign one of the two out.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain survives an uninstall, but SQLite files do not. A secret is therefore readable
 * only if `writtenKeys` lists its key, so a reinstalled app starts without the previous session.
 */
export function createSecrets(): Secrets {
  const writtenKeys = new SQLiteStorage('secret-keys');

  async function getItem(key: string): Promise<string | null> {
    const isWritten = (await writtenKeys.getItem(key)) !== null;
    return isWritten ? SecureStore.getItemAsync(key, options) : null;
  }

  async function setItem(key: string, value: string): Promise<void> {
    await SecureStore.setItemAsync(key, value, options);
    await writtenKeys.setItem(key, 'true');
  }

  const removeItem = (key: string) => SecureStore.deleteItemAsync(key, options);

  return { getItem, update: updateInTurn({ getItem, setItem, removeItem }) };
}
