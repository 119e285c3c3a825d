import { openIndexedDb } from './indexed-db';
import type { Storage } from './ports';

export function createStorage(): Storage {
  return openIndexedDb('grocery-storage');
}
