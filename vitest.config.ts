import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.ts'], ...timeouts } },
      {
        test: {
          name: 'server',
          // The tests in e2e/client drive the app's data layer against the real server.
          include: ['server/test/**/*.test.ts', 'e2e/client/**/*.test.ts'],
          globalSetup: 'server/test/support/template.ts',
          ...timeouts,
        },
      },
      {
        test: {
          name: 'faults',
          include: ['e2e/faults/*.test.ts', 'server/test/http/malformed.test.ts'],
          globalSetup: ['server/test/support/template.ts', 'e2e/faults/support/build-server.ts'],
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
      { test: { name: 'release', include: ['e2e/release/*.test.ts'], testTimeout: 900_000 } },
    ],
  },
});
