import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as wait } from 'node:timers/promises';

const root = new URL('../../app/dev/', import.meta.url);

/** Starts Expo on the development root, which needs no internet. */
export function startExpo(port: number, serverPort: number): ChildProcess {
  const cli = createRequire(root).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, 'start', '--web', '--port', String(port)], {
    cwd: root,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Or else Expo downloads React Native's debugger at start.
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...process.env,
      EXPO_PUBLIC_SERVER_PORT: String(serverPort),
    },
  });
}

/** Waits until the page is served and its bundle is built, so that it then opens at once. */
export async function untilBundled(pageUrl: string): Promise<void> {
  for (;;) {
    const page = await fetch(pageUrl).then(
      (reply) => reply.text(),
      () => '',
    );
    const script = /<script src="([^"]+)"/.exec(page)?.[1];
    if (script) {
      await (await fetch(new URL(script, pageUrl))).arrayBuffer();
      return;
    }
    await wait(250);
  }
}
