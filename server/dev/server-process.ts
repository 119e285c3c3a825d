import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import { promisify } from 'node:util';
import getPort from 'get-port';

const serverRoot = new URL('../', import.meta.url);

export async function buildServer(): Promise<void> {
  await promisify(execFile)(process.execPath, ['build.js'], { cwd: serverRoot });
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** The end of what it has printed. */
  output: () => string;
  /** Signals the process and waits for its end. Gives the exit code, or null if it was killed. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Nothing listens on port 0, so mail and pushes go nowhere unless the caller names a mock. */
const harmlessSettings = {
  SECRET_KEY: 'a key that only tests use',
  SMTP_URL: 'smtp://127.0.0.1:0',
  MAIL_FROM: 'deals@example.com',
  EXPO_BASE_URL: 'http://127.0.0.1:0',
};

const startTimeoutMs = 120_000;
const keptChunks = 200;

const isHealthy = (url: string) =>
  fetch(`${url}/health`, { signal: AbortSignal.timeout(5000) }).then(
    ({ ok }) => ok,
    () => false,
  );

/** Starts the built server on loopback, with no settings from the shell, and waits until it serves. */
export async function startServerProcess(
  settings: { DATABASE_URL: string } & Record<string, string>,
  nodeOptions: string[] = [],
): Promise<ServerProcess> {
  const env = { ...harmlessSettings, PORT: String(await getPort()), ...settings };
  const child = spawn(process.execPath, [...nodeOptions, 'dist/main.js'], { cwd: serverRoot, env });
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const ended = once(child, 'close').finally(() => process.off('exit', kill));

  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => chunks.push(chunk) > keptChunks && chunks.shift());
  }
  const output = () => Buffer.concat(chunks).toString();
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await ended;
    return child.exitCode;
  }

  const url = `http://127.0.0.1:${env.PORT}`;
  const deadlineMs = performance.now() + startTimeoutMs;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || performance.now() > deadlineMs) {
      await stop('SIGKILL');
      throw new Error(`The server did not start.\n${output()}`);
    }
    await wait(25);
  }
  return { url, pid: child.pid ?? 0, output, stop };
}
