import { createStore, del, get, keys, set, update } from 'idb-keyval';
import type { Storage } from './ports';

/** IndexedDB's transactions hold among tabs, also on plain http, which has no `navigator.locks`. */
export function openIndexedDb(name: string): Storage {
  const store = createStore(name, 'values');
  const tabs = new BroadcastChannel(name);
  return {
    getItem: async (key) => (await get<string | null>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    keys: () => keys<string>(store),
    async update(key, change) {
      let changed: boolean | undefined;
      await update<string | null>(
        key,
        (old = null) => {
          const value = change(old);
          changed = value !== old;
          return value;
        },
        store,
      );
      if (changed) tabs.postMessage(key);
    },
    onUpdateElsewhere(listener) {
      const hear = ({ data }: MessageEvent<string>) => listener(data);
      tabs.addEventListener('message', hear);
      return () => tabs.removeEventListener('message', hear);
    },
  };
}
