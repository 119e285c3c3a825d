import { signIn } from './support/account';
import { addToBasket } from './support/basket';
import { banner, offlineBanner, readyForOffline, test } from './support/link';
import { addToList, entry } from './support/list';
import { button, chooseStores, expectAccessible, openTab, screen } from './support/steps';
import { expect } from './support/test';

const things = ['candles', 'matches', 'string'];
const ticked = (page) => screen(page).getByRole('checkbox', { checked: true });
const listOn = (site) =>
  site.rows('select snapshot_name as name, bought from list_entries order by 1');
const termsOn = async (site) =>
  (await site.rows('select term from basket_items order by 1')).map(({ term }) => term);

async function fillList(page, site) {
  for (const name of things) await addToList(page, name);
  await expect.poll(() => listOn(site)).toHaveLength(things.length);
}

test.beforeEach(async ({ page, site }) => {
  await site.publishOffers([{ name: 'Whole Milk 1 l', price: '1.09' }]);
  await chooseStores(page, 'Corner Shop');
});

test('an item added in airplane mode appears, outlasts a reload, and syncs once back online', async ({
  page,
  site,
  airplaneMode,
}) => {
  await readyForOffline(page, 1);
  await airplaneMode(true);
  await addToBasket(page, 'milk');
  await expect(button(page, 'More milk')).toBeVisible();

  await page.reload();
  await expect(button(page, 'More milk')).toBeVisible();
  await expect(offlineBanner(page)).toBeVisible();
  await expectAccessible(page);
  expect(await termsOn(site)).toEqual([]);

  await airplaneMode(false);
  await expect.poll(() => termsOn(site)).toEqual(['milk']);
  await expect(offlineBanner(page)).toBeHidden();
});

test('three ticks made while requests hang outlast a restart, and the list never blanks', async ({
  page,
  site,
  link,
}) => {
  await fillList(page, site);
  await readyForOffline(page, 1);
  link.set('hanging');
  for (const name of things) await entry(page, name).check();
  await expect(offlineBanner(page)).toBeVisible();

  await page.reload();
  await expect(ticked(page)).toHaveCount(3);
  await page.evaluate(() => {
    window.tickCounts = new Set();
    const count = () =>
      window.tickCounts.add(document.querySelectorAll('main [aria-checked=true]').length);
    new MutationObserver(count).observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
    });
  });
  await expect(offlineBanner(page)).toBeVisible();
  link.set('good');

  await expect(offlineBanner(page)).toBeHidden({ timeout: 45_000 });
  expect(await listOn(site)).toEqual(things.map((name) => ({ name, bought: true })));
  expect(await page.evaluate(() => [...window.tickCounts])).toEqual([3]);
});

test('adding, ticking and unticking with no network leave one unticked entry on the server', async ({
  page,
  site,
  airplaneMode,
}) => {
  await airplaneMode(true);
  await addToList(page, 'candles');
  await entry(page, 'candles').check();
  await entry(page, 'candles').uncheck();
  await expect(banner(page, 'Offline')).toBeVisible();

  await airplaneMode(false);
  await expect(banner(page, 'Offline')).toBeHidden();
  expect(await listOn(site)).toEqual([{ name: 'candles', bought: false }]);
});

test('two phones on one account that tick different entries offline keep both ticks', async ({
  page,
  site,
  link,
  browser,
}) => {
  await fillList(page, site);
  await signIn(page, site);
  const other = await browser.newPage();
  await chooseStores(other, 'Corner Shop');
  await openTab(other, 'List');
  await signIn(other, site);
  await expect(entry(other, 'string')).toBeVisible();

  link.set('cut');
  await entry(page, 'candles').check();
  await entry(other, 'string').check();
  for (const phone of [page, other]) await expect(banner(phone, 'Offline')).toBeVisible();
  link.set('good');

  for (const phone of [page, other]) {
    await expect(ticked(phone)).toHaveCount(2, { timeout: 45_000 });
    await expect(entry(phone, 'matches')).not.toBeChecked();
  }
  await other.close();
});

test("two tabs see each other's offline edits, and closing one loses none", async ({
  page,
  context,
  site,
  airplaneMode,
}) => {
  await readyForOffline(page, 1);
  await airplaneMode(true);
  const tab = await context.newPage();
  await tab.goto('/');
  await Promise.all([addToBasket(page, 'milk'), addToBasket(tab, 'bread')]);
  await Promise.all([addToBasket(page, 'tea'), addToBasket(tab, 'eggs')]);
  for (const each of [page, tab]) await expect(button(each, /^More /)).toHaveCount(4);

  await tab.close();
  await airplaneMode(false);
  await expect.poll(() => termsOn(site)).toEqual(['bread', 'eggs', 'milk', 'tea']);
});

test('a 5xx shows the retry banner, while her edit is kept and the device compares', async ({
  page,
  site,
  link,
}) => {
  await readyForOffline(page, 1);
  await page.clock.install();
  await page.reload();
  link.set('failing');
  await addToBasket(page, 'milk');
  await button(page, 'Compare').click();
  await expect(screen(page)).toContainText('£1.09');
  await expect(banner(page, 'The server has a problem')).toBeVisible();
  await expectAccessible(page);

  // With the clock stopped, no retry of the app's own can come before hers.
  await page.clock.pauseAt(Date.now() + 60_000);
  link.set('good');
  await button(page, 'Retry').click();
  await expect.poll(() => termsOn(site)).toEqual(['milk']);
  await page.clock.resume();
  await expect(banner(page, 'The server has a problem')).toBeHidden();
});

test('a failed write of a copy or of an edit is shown, and made good when there is room', async ({
  page,
  site,
}) => {
  const warning = banner(page, 'Could not save on this device');
  const refuseWrites = (keyStart) => page.evaluate((start) => (window.refused = start), keyStart);
  await readyForOffline(page, 1);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (key.startsWith(window.refused)) throw new DOMException('Full', 'QuotaExceededError');
      return put.call(this, value, key);
    };
  });

  await refuseWrites('catalog.store.');
  await site.publishOffers([{ name: 'Whole Milk 1 l', price: '0.99' }]);
  await openTab(page, 'List');
  await expect(warning).toBeVisible();
  await refuseWrites(null);
  await button(page, 'Retry').click();
  await expect(warning).toBeHidden();

  await refuseWrites('');
  await addToList(page, 'candles');
  await expect(warning).toBeVisible();
  await refuseWrites(null);
  await expect.poll(() => listOn(site)).toEqual([{ name: 'candles', bought: false }]);
  await expect(warning).toBeHidden();
});
