import { offerNames, offerRow } from './support/offers';
import { button, chooseStores, expectAccessible, openTab, screen } from './support/steps';
import { expect, test } from './support/test';

const field = (page) => page.getByRole('searchbox', { name: 'Search offers' });
const isSearch = (url) => url.pathname === '/search';
const queryOf = (request) => new URL(request.url()).searchParams.get('q');

test.beforeEach(async ({ page, site }) => {
  await site.publishOffers([
    { store: 'Orchard', name: 'Milk Chocolate 100 g', price: '0.49' },
    { store: 'Orchard', name: 'Fresh British Whole Milk 1 l', price: '1.09' },
    { store: 'Orchard', name: 'Crème Fraîche 300 ml', price: '1.15' },
    { store: 'Far Market', name: 'Saffron 1 g', price: '3.50' },
  ]);
  const copied = page.waitForEvent('requestfinished', (request) => request.url().endsWith('/copy'));
  await chooseStores(page, 'Orchard');
  await copied;
  await button(page, 'Search').click();
});

test('results follow 300 ms after the last key, with the thing itself first', async ({ page }) => {
  await expect(field(page)).toBeFocused();
  await expectAccessible(page);
  const asked = [];
  await page.route(isSearch, (route) => {
    asked.push(queryOf(route.request()));
    return route.continue();
  });
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 30_000);

  for (const key of 'milk') {
    await page.keyboard.press(key);
    await page.clock.runFor(299);
  }
  expect(asked).toEqual([]);
  await page.clock.runFor(1);
  await expect.poll(() => asked).toEqual(['milk']);

  await page.clock.resume();
  await expect
    .poll(() => offerNames(page))
    .toEqual(['Fresh British Whole Milk 1 l', 'Milk Chocolate 100 g']);
  await expect(button(page, "Watch 'milk'")).toBeVisible();
  await expectAccessible(page);
});

test('the query stays in the address, through an offer and a reload', async ({ page }) => {
  await button(page, 'milk').click();
  await expect(page).toHaveURL(/\/app\/search\?q=milk$/);
  await offerRow(page, 'Whole Milk').click();
  await expect(page).toHaveURL(/\/app\/offers\//);

  await page.goBack();
  await page.reload();

  await expect(field(page)).toHaveValue('milk');
  await expect(offerRow(page, 'Whole Milk')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(page).toHaveURL(/\/app\/search$/);
  await expect(field(page)).toBeFocused();
});

test('a query with no results can be watched, or tried at all stores', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await field(page).fill('saffron');
  await button(page, "Watch 'saffron'").click();
  await expectAccessible(page);

  await button(page, 'Look in all stores').click();
  await expect(offerRow(page, 'Saffron 1 g')).toContainText('Far Market');

  await button(page, 'Back').click();
  await openTab(page, 'Watched');
  await expect(screen(page).getByRole('button', { name: 'saffron' }).first()).toBeVisible();
});

for (const [trouble, answer] of [
  ['hangs', () => undefined],
  ['fails', (route) => route.fulfill({ status: 500 })],
]) {
  test(`the phone searches its own copy when the server ${trouble}`, async ({ page }) => {
    await page.route(isSearch, answer);

    await field(page).fill('CREME fra');

    await expect.poll(() => offerNames(page)).toEqual(['Crème Fraîche 300 ml']);
  });
}

test('a late reply does not replace a newer one', async ({ page }) => {
  const held = [];
  await page.route(isSearch, async (route) => {
    const response = await route.fetch();
    if (queryOf(route.request()) === 'milk') held.push(() => route.fulfill({ response }));
    else await route.fulfill({ response });
  });
  await field(page).fill('milk');
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await field(page).fill('creme');
  await expect.poll(() => offerNames(page)).toEqual(['Crème Fraîche 300 ml']);

  await Promise.all(held.map((release) => release()));

  await button(page, 'Save to list: Crème Fraîche 300 ml').click();
  await expect(page.getByText('Saved to your list')).toBeVisible();
  expect(await offerNames(page)).toEqual(['Crème Fraîche 300 ml']);
});
