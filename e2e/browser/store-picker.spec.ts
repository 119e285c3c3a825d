import { button, chooseStores, expectAccessible, screen } from './support/steps';
import { expect, test } from './support/test';

const offers = [{ name: 'Whole Milk 1 l', price: '1.09' }];
const leeds = { latitude: 53.8123, longitude: -1.5456 };

test.beforeEach(({ site }) =>
  site.publishFeed([
    {
      name: 'Orchard',
      offers,
      branches: [
        { lat: 51.5, lng: -0.1 },
        { lat: 53.8, lng: -1.55 },
      ],
    },
    { name: 'Basket Barn', offers, branches: [{ lat: 53.5, lng: -2.2 }] },
    { name: 'Harbour Foods', offers },
  ]),
);

test('Continue stays disabled until a store is picked', async ({ page }) => {
  await page.goto('/');
  const orchard = page.getByRole('checkbox', { name: 'Orchard' });
  await expect(orchard).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();

  await orchard.check();
  await expectAccessible(page);
  await orchard.uncheck();
  await expect(button(page, 'Continue')).toBeDisabled();

  await orchard.check();
  await button(page, 'Continue').click();
  await expect(page.getByText('Add things you usually buy')).toBeVisible();
});

test('her location sorts stores by their nearest branch, and is not sent', async ({
  page,
  context,
}) => {
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(leeds);
  await page.goto('/');

  await button(page, 'Use my location').click();

  await expect(page.getByRole('checkbox')).toHaveText([
    /Orchard0\.9 mi/,
    /Basket Barn34 mi/,
    /Harbour Foods$/,
  ]);
  await page.getByRole('checkbox').first().check();
  const synced = page.waitForRequest((request) => request.postData()?.includes('storeIds'));
  await button(page, 'Continue').click();
  await synced;
  expect(sent.join()).not.toMatch(/53\.81|1\.545/);
});

test('without permission, stores stay alphabetical and a note says why', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/');

  await button(page, 'Use my location').click();

  await expect(page.getByText('Location access was denied')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveText([/Basket Barn/, /Harbour Foods/, /Orchard/]);
});

test('Settings changes her stores, cards and language', async ({ page, site }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await chooseStores(page, 'Orchard');
  await button(page, 'Settings').click();
  await button(page, 'Change stores').click();
  await page.getByRole('checkbox', { name: 'Harbour Foods' }).check();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await page.getByRole('switch', { name: 'I have the Harbour Foods card' }).check();
  await page.getByRole('radio', { name: 'Deutsch' }).check();

  await expect(screen(page)).toContainText('Mit Kundenkarte');
  await expectAccessible(page);
  await expect
    .poll(() =>
      site.rows(
        'select locale, cardinality(store_ids) stores, cardinality(card_store_ids) cards from profiles',
      ),
    )
    .toEqual([{ locale: 'de-GB', stores: 2, cards: 1 }]);

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await button(page, 'Zurück').click();
  await expect(page).toHaveURL('/app/basket');
});
