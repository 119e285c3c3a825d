import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { Storage } from './ports';
import { updateInTurn } from './update-in-turn';

/** On SQLite, because AsyncStorage on Android cannot read a value of over 2 MB. */
export function createStorage(): Storage {
  const sqlite = new SQLiteStorage('storage');
  const items = {
    getItem: (key: string) => sqlite.getItem(key),
    setItem: (key: string, value: string) => sqlite.setItem(key, value),
    removeItem: (key: string) => sqlite.removeItem(key),
  };
  return {
    ...items,
    update: updateInTurn(items),
    keys: () => sqlite.getAllKeys(),
    onUpdateElsewhere: () => () => undefined,
  };
}
