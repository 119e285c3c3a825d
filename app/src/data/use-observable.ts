import { useSyncExternalStore } from 'react';
import type { Observable } from './observable';

/** Renders again only when the selected part changes. `select` must not make a new object. */
export function useSelected<Value, Part>(
  source: Observable<Value>,
  select: (value: Value) => Part,
) {
  return useSyncExternalStore(source.subscribe, () => select(source.get()));
}

export function useObservable<Value>(source: Observable<Value>): Value {
  return useSyncExternalStore(source.subscribe, source.get);
}
