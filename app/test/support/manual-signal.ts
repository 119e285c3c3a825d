/** A signal of the device, such as its network's, that a test gives with `emit`. */
export function manualSignal() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (on) => listeners.forEach((listener) => listener(on)),
  };
}
