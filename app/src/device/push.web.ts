import type { Push } from './push-port';
import { unsupportedPush } from './push-unsupported';

/** Expo's push service does not reach browsers. */
export const createPush = (): Push => unsupportedPush;
