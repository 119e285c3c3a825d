import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command on the release root, and gives what it prints. */
export async function expo(args, env = {}) {
  const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], {
    cwd: 'app',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
  return stdout;
}
