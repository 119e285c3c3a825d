/** Storage in a map. `tab()` gives another view of it, which hears of this one's updates. */
export function memoryStorage(values = new Map(), listeners = new Set()) {
  const own = new Set();
  return {
    values,
    tab: () => memoryStorage(values, listeners),
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
    async update(key, change) {
      const old = values.get(key) ?? null;
      const value = change(old);
      if (value === old) return;
      if (value === null) values.delete(key);
      else values.set(key, value);
      for (const listener of listeners) if (!own.has(listener)) listener(key);
    },
    onUpdateElsewhere(listener) {
      own.add(listener);
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
