import { fileURLToPath } from 'node:url';
import { day } from './support/site';
import { button, chooseStores, expectAccessible, openTab, screen } from './support/steps';
import { expect, test } from './support/test';
import { centreOf, touch } from './support/touch';

// The development root shows the logged pushes as notifications.
const devBuild = fileURLToPath(new URL('../../app/dev/dist', import.meta.url));
test.use({ webAppFolder: process.env.DEV_WEB_APP_FOLDER ?? devBuild });

const shelves = [
  { store: 'Corner Shop', name: 'Ground Coffee 500 g', price: '5.99' },
  { store: 'Market', name: 'Ground Coffee 250 g', price: '3.49' },
];
const deal = (name, price) => [{ name, price, valid_from: day(0), valid_to: day(3) }];

const toggle = (page, term) => page.getByRole('switch', { name: `Notify me about ${term}` });
const row = (page, term) => screen(page).getByRole('button', { name: new RegExp(`^${term} `) });
const pushes = (page) =>
  page.getByRole('log', { name: 'Notifications' }).getByRole('button', { name: /new offer/ });
const offers = (page) => screen(page).getByRole('button', { name: /^(Ground )?Coffee/ });

async function watch(page, term) {
  await page.getByRole('textbox', { name: 'Watch an item' }).fill(term);
  await button(screen(page), 'Add').click();
}

test.beforeEach(async ({ page, site }) => {
  await site.publishOffers(shelves);
  await chooseStores(page, 'Corner Shop', 'Market');
  await openTab(page, 'Watched');
  await watch(page, 'coffee');
});

test('a new coffee offer brings one push, which opens the offer, and another that day brings none', async ({
  page,
  site,
}) => {
  await toggle(page, 'coffee').click();
  await button(page, 'Allow').click();
  await expect
    .poll(() => site.rows('select from profiles where push_token is not null'))
    .toHaveLength(1);
  await watch(page, 'tea');
  await expect(toggle(page, 'tea')).toBeChecked();
  await expect.poll(() => site.rows('select from watched_items where notify')).toHaveLength(2);

  const { offerIds } = await site.publishOffers(deal('Coffee Beans 1 kg', '9.49'));
  await expect(pushes(page)).toHaveText([/1 new offer for “coffee”/]);
  await pushes(page).click();
  await expect(page).toHaveURL(new RegExp(`/offers/${offerIds['Coffee Beans 1 kg']}`));
  await expect(page.getByRole('heading', { name: 'Coffee Beans 1 kg' })).toBeVisible();

  // The push for tea shows that the job has been through this import.
  await site.publishOffers(
    [...deal('Ground Coffee 1 kg', '7.99'), ...deal('Black Tea 250 g', '1.99')],
    { source: 'extra' },
  );
  await expect(pushes(page)).toHaveText([/1 new offer for “tea”/]);
  expect(await site.rows('select from push_log')).toHaveLength(2);
});

test('after a denial the toggle says "Turn on in settings", and news is still marked until she looks', async ({
  page,
  site,
}) => {
  await toggle(page, 'coffee').click();
  await button(page, "Don't allow").click();
  await expect(button(page, 'Turn on in settings')).toBeVisible();
  await expect.poll(() => site.rows('select from watched_items where notify')).toHaveLength(1);

  await site.publishOffers(deal('Coffee Beans 1 kg', '19.00'));
  await expect
    .poll(() => site.rows('select from watched_items where last_match_at is not null'))
    .toHaveLength(1);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Watched 1 new' })).toBeVisible();
  await expect(row(page, 'coffee')).toContainText(/1 new.*£5\.99 at Corner Shop.*Last match/);
  await expectAccessible(page);

  await row(page, 'coffee').click();
  await expect(offers(page)).toHaveText([
    /^Coffee Beans.*New$/,
    /^Ground Coffee 500 g/,
    /^Ground Coffee 250 g/,
  ]);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Watched', exact: true })).toBeVisible();
  expect(await site.rows('select from push_log')).toEqual([]);

  await button(page, 'Turn on in settings').click();
  await button(page, 'Allow').click();
  await expect(button(page, 'Turn on in settings')).toBeHidden();
});

test('a target price and a choice of stores narrow the matches', async ({ page, site }) => {
  await row(page, 'coffee').click();
  await button(page, 'Target price').click();
  const price = page.getByRole('textbox', { name: 'Highest price, in GBP' });
  await price.fill('12.005');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a price above zero, such as 3.99');
  await expectAccessible(page);
  await price.fill('12');
  await page.getByRole('radio', { name: 'Per kg' }).click();
  await button(page, 'Save').click();
  await expect(offers(page)).toHaveText([/^Ground Coffee 500 g/]);

  await button(page, 'My stores').click();
  await page.getByRole('checkbox', { name: 'Market' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { name: 'Nothing at your price yet' })).toBeVisible();
  await button(page, 'Show the other offers').click();
  await expect(offers(page)).toHaveText([/^Ground Coffee 250 g/]);

  await button(page, 'Back').click();
  await expect(row(page, 'coffee')).toContainText('Market · Up to £12.00/kg');
  await expect
    .poll(() => site.rows('select target, cardinality(store_ids) as stores from watched_items'))
    .toEqual([{ target: { price: 1200, per: 'unit' }, stores: 1 }]);
});

test('a swipe or a button stops watching, and either can be undone', async ({ page }) => {
  const empty = page.getByRole('heading', { name: 'Hear when it goes on sale' });
  await expect(row(page, 'coffee')).toContainText('£5.99');
  const { y } = await centreOf(row(page, 'coffee'));
  await touch(page, [
    [
      { x: 300, y },
      { x: 20, y },
    ],
  ]);
  await expect(empty).toBeVisible();
  await button(page, 'Undo').click();

  await row(page, 'coffee').click();
  await button(page, 'Stop watching').click();
  await expect(empty).toBeVisible();
  await button(page, 'Undo').click();
  await expect(row(page, 'coffee')).toBeVisible();
});
