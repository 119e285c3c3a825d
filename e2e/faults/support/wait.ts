import { vi } from 'vitest';

/** Covers the watch worker's database timeout plus one interval of its schedule. */
const recoveryTimeoutMs = 180_000;

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: recoveryTimeoutMs, interval: 100 });
}
