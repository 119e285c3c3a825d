import { day } from './support/site';
import { button, chooseStores, expectAccessible, openTab, screen } from './support/steps';
import { expect, test } from './support/test';
import { centreOf, touch } from './support/touch';

const entry = (page, name) => page.getByRole('checkbox', { name });
const group = (page, name) => page.getByRole('heading', { name });

test.beforeEach(async ({ page, site }) => {
  const dates = { valid_from: day(-3), valid_to: day(1) };
  const { offerIds } = await site.publishOffers([
    { store: 'Orchard', name: 'Salted Butter 250 g', price: '1.99', ...dates },
    { store: 'Orchard', name: 'Whole Milk 1 l', price: '1.09' },
    { store: 'Harbour Foods', name: 'Plain Yogurt 500 g', price: '1.50', promotion: '3 for 3.00' },
  ]);
  await chooseStores(page, 'Orchard', 'Harbour Foods');
  await openTab(page, 'List');
  await button(page, 'Browse deals').click();
  for (const name of Object.keys(offerIds)) await button(page, `Save to list: ${name}`).click();
  await openTab(page, 'List');
});

test('each store keeps a running total through quantities, ticks and clearing', async ({
  page,
}) => {
  await expect(group(page, 'Orchard')).toContainText('£3.08');

  await button(page, 'Edit Plain Yogurt 500 g').click();
  await button(page, 'More Plain Yogurt 500 g').click();
  await button(page, 'More Plain Yogurt 500 g').click();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(entry(page, '3 × Plain Yogurt')).toContainText('£3.00');
  await expect(group(page, 'Harbour Foods')).toContainText('£3.00');

  await entry(page, 'Whole Milk').check();
  await expect(screen(page)).toContainText('1 of 2 bought · £1.09 so far');
  await expectAccessible(page);

  await button(page, 'Clear bought (1)').click();
  await expect(group(page, 'Orchard')).toContainText('£1.99');
  await button(page, 'Undo').click();
  await expect(entry(page, 'Whole Milk')).toBeChecked();
});

test('a swipe removes an entry without ticking it, and can be undone', async ({ page }) => {
  const { y } = await centreOf(entry(page, 'Salted Butter'));

  await touch(page, [
    [
      { x: 320, y },
      { x: 40, y },
    ],
  ]);

  await expect(entry(page, 'Salted Butter')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(entry(page, 'Salted Butter')).not.toBeChecked();
});

test('an entry whose offer ended yesterday is tagged and still shown', async ({ page }) => {
  await expect(screen(page)).not.toContainText('Offer ended');

  await page.clock.setSystemTime(`${day(2)}T09:00:00Z`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();

  await expect(entry(page, 'Salted Butter')).toContainText(/£1\.99.*Offer ended/);
  await expect(entry(page, 'Whole Milk')).not.toContainText('Offer ended');
  await expectAccessible(page);
});

test('what is still to buy is shared as text', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  // Chromium has a share sheet on some systems only.
  await page.evaluate(() => delete Navigator.prototype.share);
  await page.getByRole('textbox', { name: 'Add to the list' }).fill('<b>candles</b> x 2');
  await button(page, 'Add').click();
  await entry(page, 'Whole Milk').check();

  await button(page, 'Share list').click();

  await expect(page.getByText('List copied')).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split(/\r?\n/)).toEqual([
    'Harbour Foods – £1.50',
    '• Plain Yogurt 500 g – £1.50',
    '',
    'Orchard – £1.99',
    '• Salted Butter 250 g – £1.99',
    '',
    'Any store',
    '• 2 × <b>candles</b>',
  ]);
});
