import { openIndexedDb } from './indexed-db';
import type { Secrets } from './ports';

/** A browser has no keychain. Only pages of the app's own origin can read this database. */
export function createSecrets(): Secrets {
  return openIndexedDb('grocery-secrets');
}
