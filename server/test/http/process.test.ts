import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { withDatabase } from '../../dev/postgres';
import { createTestDatabase } from '../support/database';
import { startSmtpServer } from '../support/smtp';

let database;
beforeAll(async () => void (database = await createTestDatabase()));
afterAll(() => database.close());

function runMain(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: new URL('../../src', import.meta.url),
    env: {
      DATABASE_URL: database.url,
      SECRET_KEY: 'a key that only tests use',
      SMTP_URL: 'smtp://127.0.0.1:0',
      MAIL_FROM: 'deals@example.com',
      EXPO_BASE_URL: 'http://127.0.0.1:0',
      PORT: '0',
      ...env,
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return {
    child,
    ended: once(child, 'close').then(([exitCode]) => ({ exitCode, output })),
    says: (pattern) => vi.waitUntil(() => pattern.exec(output)?.[0], { timeout: 50_000 }),
  };
}

test('a database that cannot be used gets one line and no stack trace', async () => {
  const { ended } = runMain({ DATABASE_URL: withDatabase(database.url, 'never_made') });

  expect(await ended).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Cannot use the database at DATABASE_URL .*never_made.*\n$/),
  });
});

test('a port that is taken gets one line and no stack trace', async () => {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  onTestFinished(() => void holder.close());

  const { ended } = runMain({ PORT: String(holder.address().port), LOG_LEVEL: 'warn' });

  expect(await ended).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Cannot listen .*\n$/),
  });
});

test('on SIGTERM a request under way is answered, and then the process ends cleanly', async () => {
  let acceptMail;
  const smtp = await startSmtpServer({
    onMailFrom: (_from, _session, done) => (acceptMail = done),
  });
  onTestFinished(smtp.close);
  const main = runMain({ SMTP_URL: smtp.url });
  const url = await main.says(/http:\/\/127\.0\.0\.1:\d+/);
  const { accessToken } = await (await fetch(`${url}/auth/anonymous`, { method: 'POST' })).json();
  const underWay = fetch(`${url}/auth/email/code`, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'shopper@example.com' }),
  });
  await vi.waitUntil(() => acceptMail, { timeout: 20_000 });

  main.child.kill('SIGTERM');
  await main.says(/stopping/);
  acceptMail();

  expect((await underWay).status).toBe(204);
  expect((await main.ended).exitCode).toBe(0);
});
