import { aPicture } from '../../server/test/support/offers';
import { storedOnDevice } from './support/account';
import { addToBasket } from './support/basket';
import { banner, offlineBanner, readyForOffline, test } from './support/link';
import { offerNames, offerRow } from './support/offers';
import { day } from './support/site';
import { button, chooseStores, openTab, screen } from './support/steps';
import { expect } from './support/test';

const flyer = {
  title: 'Weekly offers',
  valid_from: day(-1),
  valid_to: day(5),
  offers: [{ id: 'coffee', name: 'Ground Coffee 500 g', price: 3.49, regular_price: 4.99 }],
  pages: [1, 2, 3, 4].map((page) => ({
    image: `${page}.svg`,
    hotspots: page === 1 ? [{ offer: 'coffee', x: 0, y: 0, w: 1, h: 0.5 }] : [],
  })),
};
const pictures = Object.fromEntries(
  ['teal', 'gold', 'plum', 'navy'].map((colour, at) => [
    `${at + 1}.svg`,
    aPicture(600, 900, colour),
  ]),
);
const shelf = (prices) => Object.entries(prices).map(([name, price]) => ({ name, price }));
const stores = [
  {
    name: 'Alder',
    offers: shelf({ 'Whole Milk 1 l': 1.09, 'White Bread 800 g': 0.95 }),
    flyers: [flyer],
  },
  { name: 'Birch', offers: shelf({ 'Skimmed Milk 2 l': 1.79, 'Rye Bread 500 g': 1.4 }) },
  { name: 'Cedar', offers: shelf({ 'Jersey Milk 1 l': 2.1 }) },
];

const cards = (page) => screen(page).getByRole('button', { name: /\d+\/\d+ item/ });
const searchField = (page) => page.getByRole('searchbox', { name: 'Search offers' });
const keptPictures = (page) =>
  page.evaluate(async () => (await (await caches.open('pictures')).keys()).length);
const picturesDrawn = (page) =>
  screen(page)
    .locator('img')
    .evaluateAll((all) => all.length > 0 && all.every((each) => each.naturalWidth > 0));

test.beforeEach(async ({ page, site }) => {
  await site.publishFeed(stores, pictures);
  await chooseStores(page, 'Alder', 'Birch');
  await readyForOffline(page, 2);
});

test('with only the dairy chip ever opened, Compare gives the same cards offline as online', async ({
  page,
  airplaneMode,
}) => {
  await openTab(page, 'Deals');
  await page.getByRole('radio', { name: 'Dairy' }).click();
  await expect.poll(() => offerNames(page)).toHaveLength(2);
  await airplaneMode(true);
  await page.goto('/');
  await addToBasket(page, 'milk, bread, coffee');
  await button(page, 'Compare').click();
  await expect(cards(page)).toHaveText([/Alder3\/3 items£5\.53/, /Birch2\/3 items£3\.19/]);
  await expect(offlineBanner(page)).toBeVisible();
  const offline = await screen(page).textContent();

  const answered = page.waitForResponse('**/compare-basket');
  await airplaneMode(false);
  await answered;
  await expect(offlineBanner(page)).toBeHidden();
  await expect(screen(page)).toHaveText(offline);
});

test('after an offline reload, Deals, an offer, Search and Watched work from the copy', async ({
  page,
  airplaneMode,
}) => {
  await airplaneMode(true);
  await page.goto('/app/deals');
  await expect.poll(() => offerNames(page)).toHaveLength(5);
  await expect.poll(() => picturesDrawn(page)).toBe(true);
  await page.getByRole('radio', { name: 'Bakery' }).click();
  await expect.poll(() => offerNames(page)).toHaveLength(2);
  await expect(offlineBanner(page)).toBeVisible();

  await offerRow(page, 'Rye Bread').click();
  await expect(page).toHaveURL(/\/offers\//);
  await page.reload();
  await expect(screen(page)).toContainText(/Rye Bread 500 g.*£1\.40.*Birch/);

  await page.goto('/app/search?q=skim');
  await expect.poll(() => offerNames(page)).toEqual(['Skimmed Milk 2 l']);
  await expect(offlineBanner(page)).toBeVisible();

  await page.goto('/app/watched');
  await page.getByRole('textbox', { name: 'Watch an item' }).fill('coffee');
  await button(screen(page), 'Add').click();
  await screen(page)
    .getByRole('button', { name: /^coffee .*£3\.49/ })
    .click();
  await expect.poll(() => offerNames(page)).toEqual(['Ground Coffee 500 g']);
  await expect(offlineBanner(page)).toBeVisible();
});

test('on a hanging link the device answers, and newer prices follow by themselves', async ({
  page,
  site,
  link,
}) => {
  await button(page, 'Search').click();
  link.set('hanging');
  await searchField(page).fill('rye');
  await expect(offerRow(page, 'Rye Bread')).toContainText('£1.40');
  await expect(offlineBanner(page)).toBeVisible();

  const searches = [];
  page.on('request', (request) => request.url().includes('/search?') && searches.push(request));
  await searchField(page).fill('skimmed');
  await expect(offerRow(page, 'Skimmed Milk')).toContainText('£1.79');
  expect(searches).toEqual([]);

  await site.publishFeed([{ name: 'Birch', offers: shelf({ 'Skimmed Milk 2 l': 1.59 }) }]);
  link.set('good');
  await expect(offerRow(page, 'Skimmed Milk')).toContainText('£1.59', { timeout: 45_000 });
});

test('a store chosen offline is named as having no prices, and is not shown as having no matches', async ({
  page,
  airplaneMode,
}) => {
  await addToBasket(page, 'milk');
  await airplaneMode(true);
  await page.goto('/app/stores');
  await page.getByRole('checkbox', { name: 'Cedar' }).click();
  await button(page, 'Save').click();
  await button(page, 'Compare').click();
  await expect(cards(page)).toHaveText([/Alder/, /Birch/]);
  await expect(banner(page, 'No saved prices for Cedar')).toBeVisible();

  await airplaneMode(false);
  await expect(cards(page)).toHaveText([/Alder/, /Birch/, /Cedar/]);
});

test('a flyer page that she has seen opens offline, and another shows a placeholder', async ({
  page,
  airplaneMode,
}) => {
  const hotspot = page.getByRole('button', { name: /^Ground Coffee 500 g, £3\.49/ });
  const placeholder = page.getByRole('heading', { name: 'This page could not be loaded' });
  await openTab(page, 'Flyers');
  await page.getByRole('button', { name: 'Weekly offers' }).click();
  await expect(hotspot).toBeVisible();
  await expect.poll(() => picturesDrawn(page)).toBe(true);

  await airplaneMode(true);
  await page.goto('/app/flyers');
  await page.getByRole('button', { name: 'Weekly offers' }).click();
  await expect(hotspot).toBeVisible();
  await expect.poll(() => picturesDrawn(page)).toBe(true);
  await expect(placeholder).toBeHidden();

  for (const number of [2, 3, 4]) {
    await button(page, 'Next page').click();
    await expect(screen(page)).toContainText(`Page ${number} of 4`);
  }
  await expect(placeholder).toBeVisible();
});

test('deleting the account removes the copies and the pictures that she has seen', async ({
  page,
}) => {
  await openTab(page, 'Flyers');
  await expect.poll(() => keptPictures(page)).toBeGreaterThan(0);
  expect(await storedOnDevice(page)).toContain('Rye');

  await button(page, 'Settings').click();
  await button(page, 'Delete account and data').click();
  await button(page, 'Delete everything').click();

  await expect(page.getByRole('checkbox', { name: 'Alder' })).not.toBeChecked();
  await expect.poll(() => storedOnDevice(page)).not.toContain('catalog');
  expect(await keptPictures(page)).toBe(0);
});
