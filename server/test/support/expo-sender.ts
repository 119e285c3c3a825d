import { afterAll, beforeEach, expect, vi } from 'vitest';
import { startExpoService } from './expo-service';

/** The real sender, and its mock service. The SDK reads its address once, so a test file has one pair. */
export async function expoOnLoopback(options = {}) {
  const expo = await startExpoService();
  vi.stubEnv('EXPO_BASE_URL', expo.url);
  expect(new URL(process.env.EXPO_BASE_URL).hostname).toBe('127.0.0.1');
  beforeEach(expo.reset);
  afterAll(expo.close);
  const { expoSender } = await import('../../src/push/expo-sender');
  return {
    expo,
    sender: await expoSender(options),
    impatient: await expoSender({ timeoutMs: 1500 }),
  };
}
