import { readFile } from 'node:fs/promises';
import { askForCode, enterCode, signIn, storedOnDevice } from './support/account';
import { addToList, entry } from './support/list';
import { button, chooseStores, expectAccessible, openTab } from './support/steps';
import { expect, test } from './support/test';

const listed = async (site) =>
  (await site.rows('select snapshot_name from list_entries order by 1')).map(
    (row) => row.snapshot_name,
  );

test.beforeEach(async ({ page, site }) => {
  await site.publishOffers([{ name: 'Whole Milk 1 l', price: '1.09' }]);
  await chooseStores(page, 'Corner Shop');
  await addToList(page, 'candles');
  await expect.poll(() => listed(site)).toEqual(['candles']);
});

test('a mailed code signs her in, and further phones share her records', async ({
  page,
  site,
  browser,
}) => {
  await signIn(page, site);

  const used = await browser.newPage();
  await chooseStores(used, 'Corner Shop');
  await addToList(used, 'string');
  await signIn(used, site);
  await expect(entry(used, 'candles')).toBeVisible();
  await used.close();

  const fresh = await browser.newPage();
  await fresh.goto('/');
  await button(fresh, 'I already have an account').click();
  await button(fresh, 'Send code').click();
  await expect(fresh.getByRole('alert')).toHaveText('Enter an address like name@example.com');
  await askForCode(fresh);
  const { code } = site.mails.at(-1);
  await enterCode(fresh, code === '000000' ? '111111' : '000000');
  await expect(fresh.getByRole('alert')).toHaveText('That code is wrong or has expired');
  await expectAccessible(fresh);
  await enterCode(fresh, code);
  await openTab(fresh, 'List');
  await expect(fresh.getByRole('checkbox')).toHaveText(['string', 'candles']);
  await fresh.close();
});

test('signing out asks about unsent edits, and then leaves nothing on the phone', async ({
  page,
  site,
  context,
}) => {
  await signIn(page, site);
  await context.setOffline(true);
  await addToList(page, 'string');
  await addToList(page, 'stamps');
  await button(page, 'Settings').click();
  expect(await storedOnDevice(page)).toContain('stamps');

  await button(page, 'Sign out').click();
  await expect(page.getByRole('heading', { name: '2 edits have not been sent' })).toBeVisible();
  await button(page, 'Sign out anyway').click();

  await expect(page.getByRole('heading', { name: 'Where do you shop?' })).toBeVisible();
  expect(await storedOnDevice(page)).not.toMatch(/candles|stamps|shopper@/);
});

test('after a refused refresh her records wait on the phone until she carries them over', async ({
  page,
  site,
}) => {
  await site.rows('delete from users');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'You were signed out' })).toBeVisible();
  await expectAccessible(page);
  expect(await listed(site)).toEqual([]);

  await button(page, 'Carry them over').click();

  await openTab(page, 'List');
  await expect(entry(page, 'candles')).toBeVisible();
  await expect.poll(() => listed(site)).toEqual(['candles']);
});

test('she exports her data, and deleting the account leaves no row of hers', async ({
  page,
  site,
}) => {
  const [{ id }] = await site.rows('select id from users');
  await button(page, 'Settings').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export my data').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '"snapshotName": "candles"',
  );

  await button(page, 'Delete account and data').click();
  await expectAccessible(page);
  await button(page, 'Delete everything').click();
  await expect(page.getByText('Your account was deleted')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Corner Shop' })).not.toBeChecked();
  const [{ everything }] = await site.rows(
    "select schema_to_xml('public', false, false, '')::text everything",
  );
  expect(everything).toContain('Whole Milk');
  expect(everything).not.toMatch(new RegExp(`${id}|candles`));
});
