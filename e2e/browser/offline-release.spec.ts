import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { addToBasket } from './support/basket';
import { offlineBanner, readyForOffline, test } from './support/link';
import { button, chooseStores } from './support/steps';
import { expect } from './support/test';

const threeWeeksMs = 21 * 86_400_000;

// A copy of the build that the test may change, less the compressed files that would hide a change.
test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  webAppFolder: async ({}, provide) => {
    const folder = await mkdtemp(join(tmpdir(), 'grocery-release-'));
    const filter = (path) => !/\.(br|gz)$/.test(path);
    await cp(process.env.WEB_APP_FOLDER ?? 'app/dist', folder, { recursive: true, filter });
    await provide(folder);
    await rm(folder, { recursive: true });
  },
});

async function release(folder) {
  const page = join(folder, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('<body>', '<body id="newer">'));
  // Playwright cannot load TypeScript from the app's workspace, which is CommonJS.
  const script = `require('./app/scripts/service-worker').writeServiceWorker(process.argv[1])`;
  await promisify(execFile)(process.execPath, ['--require', 'tsx/cjs', '--eval', script, folder]);
}

test('an offline edit syncs when the app is opened three weeks later in a newer release', async ({
  page,
  context,
  site,
  airplaneMode,
  webAppFolder,
}) => {
  const terms = () => site.rows('select term from basket_items');
  await site.publishOffers([{ name: 'Whole Milk 1 l', price: '1.09' }]);
  await chooseStores(page, 'Corner Shop');
  await readyForOffline(page, 1);
  await airplaneMode(true);
  await addToBasket(page, 'milk');
  await expect(offlineBanner(page)).toBeVisible();

  await release(webAppFolder);
  await site.rows(`update sessions set access_expires_at = access_expires_at - interval '21 days'`);
  await context.clock.setSystemTime(Date.now() + threeWeeksMs);
  // The old release fetches the new one, but may not send the edit.
  await context.route('**/sync', (route) => route.abort());
  await page.evaluate(
    () => (navigator.serviceWorker.oncontrollerchange = () => (window.replaced = true)),
  );
  await airplaneMode(false);
  await expect.poll(() => page.evaluate(() => window.replaced)).toBe(true);

  await airplaneMode(true);
  await context.unrouteAll();
  await page.reload();
  await expect(page.locator('body')).toHaveId('newer');
  await expect(button(page, 'More milk')).toBeVisible();
  expect(await terms()).toEqual([]);

  await airplaneMode(false);
  await expect.poll(terms).toEqual([{ term: 'milk' }]);
  expect(await site.rows('select from users')).toHaveLength(1);
});
