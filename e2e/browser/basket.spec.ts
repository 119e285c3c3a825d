import { addToBasket, basketField } from './support/basket';
import { button, chooseStores, expectAccessible } from './support/steps';
import { expect, test } from './support/test';
import { centreOf, touch } from './support/touch';

const terms = (page) => page.getByRole('button', { name: /^Edit / });
const term = (page, name) => button(page, `Edit ${name}`);
const quantity = (page, name) =>
  page.getByRole('group', { name: `Quantity of ${name}`, exact: true });
const handle = (page, name) => page.getByRole('img', { name: `Drag to move ${name}`, exact: true });
const numbered = (count) => Array.from({ length: count }, (_, index) => `item ${index + 1}`);
const stored = (site) => async () =>
  (await site.rows('select term from basket_items order by position')).map((row) => row.term);

async function slide(page, locator, { x = 0, y = 0 }) {
  const from = await centreOf(locator);
  await touch(page, [[from, { x: from.x + x, y: from.y + y }]]);
}

async function drag(page, name, onto) {
  await touch(page, [[await centreOf(handle(page, name)), await centreOf(handle(page, onto))]], {
    holdMs: 200,
  });
}

test.beforeEach(async ({ page, site }) => {
  await site.publishOffers([
    { store: 'Alder', name: 'Whole Milk 1 l', price: '1.09' },
    { store: 'Birch', name: 'Whole Milk 1 l', price: '1.19' },
  ]);
  await chooseStores(page, 'Alder');
});

test('an empty basket cannot be compared, and fills from everyday things', async ({ page }) => {
  await expect(page.getByText('Add things you usually buy')).toBeVisible();
  await expect(button(page, 'Compare')).toBeDisabled();
  await expectAccessible(page);

  const bread = page.getByRole('checkbox', { name: 'bread' });
  const place = await bread.boundingBox();
  for (const name of ['milk', 'eggs', 'bread', 'coffee', 'eggs'])
    await page.getByRole('checkbox', { name }).tap();
  await expect(terms(page)).toHaveText(['milk', 'bread', 'coffee']);
  await expect.poll(() => bread.boundingBox()).toEqual(place);
  await expect(button(page, 'Compare')).toBeEnabled();

  await button(page, 'Alder Change').tap();
  await expect(page.getByRole('checkbox', { name: 'Birch' })).not.toBeChecked();
});

test('terms are typed, suggested and counted, and a duplicate is refused', async ({
  page,
  site,
}) => {
  await addToBasket(page, 'Käse, 1,5 l Milch');
  await page.keyboard.type('98x butt');
  await expectAccessible(page);
  await button(page.getByRole('group', { name: 'Suggestions' }), 'butter').tap();
  await expect(terms(page)).toHaveText(['Käse', '1,5 l Milch', 'butter']);
  await expect(basketField(page)).toBeFocused();

  await page.keyboard.type(' KASE ');
  await button(page, 'Add').tap();
  await expect(page.getByRole('alert')).toHaveText('“KASE” is already in your basket');
  await expect(basketField(page)).toHaveValue('KASE');
  await addToBasket(page, `tea, ${'very '.repeat(12)}long`);
  await expect(page.getByRole('alert')).toContainText('60 characters');
  await addToBasket(page, 'tea x 100');
  await expect(page.getByRole('alert')).toContainText('from 1 to 99');

  await expect(button(page, 'Less Käse')).toBeDisabled();
  await button(page, 'More butter').tap();
  await expect(quantity(page, 'butter')).toHaveText('99');
  await expect(button(page, 'More butter')).toBeDisabled();
  await expect.poll(stored(site)).toEqual(['Käse', '1,5 l Milch', 'butter']);
});

test('a pasted list keeps its lines, and what passes 100 items stays in the field', async ({
  page,
  context,
  site,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() =>
    navigator.clipboard.writeText('- oat milk\n- butter x 2\n3. rye bread\n'),
  );
  await basketField(page).press('ControlOrMeta+v');
  await button(page, 'Add').tap();
  await expect(terms(page)).toHaveText(['oat milk', 'butter', 'rye bread']);
  await expect(quantity(page, 'butter')).toHaveText('2');

  await addToBasket(page, ['butter', ...numbered(97), 'tea x 3', 'jam'].join('\n'));
  await expect(page.getByRole('alert')).toContainText('“butter” is already in your basket');
  await expect(page.getByRole('alert')).toContainText(
    '“tea” was not added: the basket holds at most 100 items (and 1 more)',
  );
  await expect(basketField(page)).toHaveValue('tea x 3\njam');
  await expect(term(page, 'item 97')).toBeInViewport();
  await expect.poll(stored(site)).toHaveLength(100);
});

test('a swipe deletes a term, and Undo puts it back in its place', async ({ page, site }) => {
  await addToBasket(page, 'milk, bread x 3, coffee');
  await slide(page, quantity(page, 'milk'), { x: -40 });
  await slide(page, quantity(page, 'bread'), { x: -240 });
  await expect(terms(page)).toHaveText(['milk', 'coffee']);

  await button(page, 'Undo').click();
  await expect(terms(page)).toHaveText(['milk', 'bread', 'coffee']);
  await expect(quantity(page, 'bread')).toHaveText('3');
  await expect.poll(stored(site)).toEqual(['milk', 'bread', 'coffee']);

  await button(page, 'Empty the basket').click();
  await expect(terms(page)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(terms(page)).toHaveText(['milk', 'bread', 'coffee']);
});

test('a term is dragged to a new place in a scrolled list', async ({ page, site }) => {
  await addToBasket(page, numbered(30).join('\n'));
  await expect(term(page, 'item 30')).toBeInViewport();
  const ending = (...numbers) => [...numbered(25), ...numbers.map((number) => `item ${number}`)];

  await drag(page, 'item 29', 'item 26');
  await expect.poll(stored(site)).toEqual(ending(29, 26, 27, 28, 30));
  await drag(page, 'item 26', 'item 28');
  await expect.poll(stored(site)).toEqual(ending(29, 27, 28, 26, 30));

  // A handle that was only tapped must let go: the rows still take taps, and the list scrolls.
  await handle(page, 'item 27').tap();
  await button(page, 'More item 30').tap();
  await expect(quantity(page, 'item 30')).toHaveText('2');
  await slide(page, term(page, 'item 29'), { y: 250 });
  await expect(term(page, 'item 30')).not.toBeInViewport();
  await expect(terms(page)).toHaveText(ending(29, 27, 28, 26, 30));
});

test('a short swipe that starts on a drag handle releases the row', async ({ page }) => {
  await addToBasket(page, 'milk, bread');

  await slide(page, handle(page, 'milk'), { x: -40 });
  await button(page, 'More bread').tap();

  await expect(quantity(page, 'bread')).toHaveText('2');
});

test('a sheet renames, moves and removes a term with buttons', async ({ page, site }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await addToBasket(page, 'milk, bread, coffee');
  await expect(terms(page)).toHaveCount(3);
  await expectAccessible(page);
  await term(page, 'coffee').tap();
  await button(page, 'Move up').tap();
  await expect(page.getByText('Position 2 of 3')).toBeVisible();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('Milk');
  await button(page, 'Done').tap();
  await expect(page.getByRole('alert')).toHaveText('“Milk” is already in your basket');
  await expectAccessible(page);
  await name.fill('ground coffee');
  await button(page, 'Close').tap();
  await expect(terms(page)).toHaveText(['milk', 'ground coffee', 'bread']);

  await term(page, 'milk').tap();
  await button(page, 'Remove').tap();
  await expect.poll(stored(site)).toEqual(['ground coffee', 'bread']);
});

test('a mouse that wanders over the rows opens nothing and leaves no row stuck', async ({
  page,
}) => {
  async function pull(locator, { x = 0, y = 0 }) {
    const from = await centreOf(locator);
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    for (let step = 1; step <= 8; step++) {
      await page.mouse.move(from.x + (x * step) / 8, from.y + (y * step) / 8);
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await page.mouse.up();
  }
  await addToBasket(page, 'milk, bread, coffee, tea');
  await pull(term(page, 'bread'), { x: -50 });
  await pull(quantity(page, 'bread'), { y: 120 });
  await pull(handle(page, 'milk'), {});
  await button(page, 'More tea').click();
  await expect(quantity(page, 'tea')).toHaveText('2');
  await expect(terms(page)).toHaveText(['milk', 'bread', 'coffee', 'tea']);
});
