import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startExpoService } from '../support/expo-service';
import { publishOffers } from '../support/offers';
import { createTestServer } from '../support/server';
import { beans, bread } from './town';

const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
const entry = (name) => [
  '--import',
  tsx,
  fileURLToPath(new URL(`../../src/${name}.ts`, import.meta.url)),
];
const eventually = (check) => vi.waitUntil(check, { timeout: 90_000 });

test(
  "the operator's import leads to one push, which a killed server's successor does not repeat",
  { timeout: 180_000 },
  async () => {
    const expo = await startExpoService();
    const api = await createTestServer({ clock: () => new Date() });
    const cwd = await mkdtemp(join(tmpdir(), 'grocery-watch-'));
    onTestFinished(() => Promise.all([expo.close(), api.close(), rm(cwd, { recursive: true })]));
    expect(new URL(expo.url).hostname).toBe('127.0.0.1');
    const env = {
      DATABASE_URL: api.database.url,
      SECRET_KEY: 'a key that only tests use',
      SMTP_URL: 'smtp://127.0.0.1:0',
      MAIL_FROM: 'deals@example.com',
      EXPO_BASE_URL: expo.url,
      PORT: '0',
    };
    function startMain() {
      const child = spawn(process.execPath, entry('main'), { cwd, env, stdio: 'ignore' });
      onTestFinished(() => void child.kill('SIGKILL'));
      return child;
    }

    // Where it is about noon, so that the day cannot end during the test.
    const hoursBehind = new Date().getUTCHours() - 12;
    const timeZone = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
    const { storeId } = await publishOffers(api.db, [bread], { timeZone, source: 'bakery' });
    const her = await api.signIn();
    await her.patch('/profile', { storeIds: [storeId], pushToken: 'ExponentPushToken[phone]' });
    for (const term of ['coffee', 'tea'])
      await her.put(`/watched-items/${randomUUID()}`, { term, storeIds: [], notify: true });

    expo.faults = ['hang'];
    const first = startMain();
    await writeFile(join(cwd, 'offers.csv'), 'name,price\nGround Coffee 500 g,4.99\n');
    await promisify(execFile)(
      process.execPath,
      [...entry('operator'), 'import', 'offers.csv', '--store', 'Corner Shop'],
      { cwd, env },
    );
    await eventually(() => expo.taken.length > 0);
    first.kill('SIGKILL');
    await once(first, 'close');

    const [{ id: offerId }] = (await her.get('/offers?term=coffee')).body.offers;
    startMain();
    await publishOffers(api.db, [beans('9.49'), { name: 'Black Tea 250 g', price: '1.99' }], {
      source: 'more',
    });
    await eventually(() => expo.taken.length > 1);

    expect(expo.taken).toMatchObject([
      { to: 'ExponentPushToken[phone]', title: '1 new offer for “coffee”', data: { offerId } },
      { title: '1 new offer for “tea”' },
    ]);
  },
);
