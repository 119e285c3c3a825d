import { addToBasket } from './support/basket';
import { day } from './support/site';
import { button, chooseStores, expectAccessible, openTab, screen } from './support/steps';
import { expect, test } from './support/test';

const cards = (page) => screen(page).getByRole('button', { name: /\d+\/\d+ item/ });
const card = (page, store) =>
  screen(page).getByRole('button', { name: new RegExp(`^${store} \\d+/`) });
const verdict = (page) => screen(page).getByRole('heading').first();
const group = (page, name) => page.getByRole('group', { name, exact: true });
const listHeading = (page, store) => screen(page).getByRole('heading', { name: store });
const offers = (store, prices) =>
  Object.entries(prices).map(([name, price]) => ({ store, name, price }));

async function compare(page, stores, basket) {
  await chooseStores(page, ...stores);
  await addToBasket(page, basket);
  await button(page, 'Compare').tap();
}

async function expectAccessibleInBothSchemes(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
}

const dairy = [
  ...offers('Alder', {
    'Salted Butter 250 g': '1.99',
    'Farm Butter 200 g': '1.79',
    'Butter Beans 400 g': '0.49',
    'Whole Milk 1 l': '1.09',
  }),
  ...offers('Birch', { 'Salted Butter 250 g': '2.19', 'Whole Milk 1 l': '0.99' }),
];

test('each store gets a card with its total and count, and two butters at 1.99 add 3.98', async ({
  page,
  site,
}) => {
  await site.publishOffers(dairy);
  await compare(page, ['Alder', 'Birch'], 'butter, milk');
  await expect(cards(page)).toHaveText([
    /Alder2\/2 items£3\.08/,
    /Birch2\/2 items£3\.18.*£0\.10 more than Alder on 2 items/,
  ]);
  await expect(verdict(page)).toHaveText(
    'Alder is cheapest: £0.10 less than Birch on 2 items, like for like.',
  );

  await button(page, 'Back').tap();
  await button(page, 'More butter').tap();
  await button(page, 'Compare').tap();
  await expect(card(page, 'Alder')).toContainText('£5.07');
  await card(page, 'Alder').tap();
  await expect(group(page, 'butter')).toContainText('Salted Butter 250 g2 × 250 g · £7.96/kg£3.98');

  await button(page, 'Save to list: Salted Butter 250 g').tap();
  await button(page, 'In list: Salted Butter 250 g').tap();
  await expect(page.getByText('Already in list')).toBeVisible();
  await button(page, 'Open list').tap();
  await expect(screen(page).getByRole('checkbox')).toHaveText([/2 × Salted Butter 250 g.*£3\.98/]);
});

test('a term with no offer is named, can be watched, and is saved with the trip without a price', async ({
  page,
  site,
}) => {
  await site.publishOffers([
    ...dairy,
    { store: 'Alder', name: 'Ground Coffee 250 g', promotion: 'Buy 1 Get 1 Free' },
    ...offers('Cedar', { 'Shampoo 300 ml': '1.50' }),
  ]);
  await compare(page, ['Alder', 'Birch', 'Cedar'], 'butter x 2, saffron, salt, coffee');
  await expect(cards(page)).toHaveText([
    /Alder1\/4 items£3\.98Missing: saffron, salt, coffee/,
    /Birch/,
    /Cedar0\/4 itemsNo matches[^£]*$/,
  ]);

  await card(page, 'Alder').tap();
  await expect(group(page, 'coffee')).toHaveText(
    /not in the total.*Ground Coffee[^£]*Buy 1 Get 1 Free[^£]*$/,
  );
  await button(group(page, 'saffron'), 'Watch this').tap();
  await expectAccessibleInBothSchemes(page);
  await button(page, 'Save trip to list').tap();
  await button(page, 'Saved – open list').tap();
  await expect(listHeading(page, 'Alder')).toContainText('£3.98');
  await expect(screen(page).getByRole('checkbox')).toHaveText([
    /Salted Butter/,
    'saffron',
    'salt',
    'coffee',
  ]);

  await openTab(page, 'Watched');
  await expect(screen(page).getByText('saffron', { exact: true })).toBeVisible();
  await expect
    .poll(() => site.rows('select term from watched_items'))
    .toEqual([{ term: 'saffron' }]);
});

test('the list comes to the card’s total, with weighed goods, a multibuy and one offer for two terms', async ({
  page,
  site,
}) => {
  await site.publishOffers([
    ...offers('Alder', {
      'Salmon Fillet 400 g': '19.90/kg',
      'Mature Cheddar 400 g': '2.50',
      'Bananas 1 kg': '0.90',
    }),
    { store: 'Alder', name: 'Penne Pasta 500 g', price: '1.50', promotion: '3 for £3.00' },
    { store: 'Alder', name: 'Orange Juice 1 l', price: '1.99', card_price: '1.49' },
  ]);
  await compare(page, ['Alder'], 'salmon, pasta x 3, cheese, cheddar, bananna, orange juice');
  await expect(card(page, 'Alder')).toContainText('about£18.85');
  await card(page, 'Alder').tap();
  await expect(group(page, 'salmon')).toContainText(
    'about 400 g · £19.90/kgSold by weightabout£7.96',
  );
  await expect(group(page, 'pasta')).toContainText('3 for £3.00£3.00');
  await expect(group(page, 'bananna')).toContainText('read as “banana');
  await expect(group(page, 'orange juice')).toContainText('£1.49 with card£1.99');

  await button(group(page, 'cheese'), /^Save to list/).tap();
  await button(page, 'Save trip to list').tap();
  await button(page, 'Saved – open list').tap();
  await expect(listHeading(page, 'Alder')).toContainText('£18.85');
});

test('a swap changes the totals, is remembered, and can be taken back', async ({ page, site }) => {
  await site.publishOffers(dairy);
  await compare(page, ['Alder', 'Birch'], 'butter x 2, milk');
  await card(page, 'Alder').tap();
  await button(page, 'Save trip to list').tap();
  await button(page, 'Swap butter').tap();
  await expect(page.getByRole('radio')).toHaveText([
    /Salted Butter.*Best value£3\.98/,
    /Farm Butter.*£8\.95\/kg£3\.58/,
  ]);
  await expectAccessibleInBothSchemes(page);
  await page.getByRole('radio', { name: 'Farm Butter' }).tap();
  await expect(screen(page)).toContainText('£4.67');
  await button(page, 'Replace').tap();
  await expect
    .poll(() => site.rows('select snapshot_name as name from list_entries order by 1'))
    .toEqual([{ name: 'Farm Butter 200 g' }, { name: 'Whole Milk 1 l' }]);

  await button(page, 'Back').tap();
  await expect(page).toHaveURL(/compare$/);
  await page.reload();
  await expect(card(page, 'Alder')).toContainText('£4.67');
  await card(page, 'Alder').tap();
  await expect(group(page, 'butter')).toContainText('Your choice');
  await button(page, 'Swap butter').tap();
  await button(page, 'Back to the best price').tap();
  await expect(screen(page)).toContainText('£5.07');

  await button(page, /^Salted Butter/).tap();
  await expect(page).toHaveURL(/offers\//);
});

test('the trip’s day decides which offers count', async ({ page, site }) => {
  await site.publishOffers([
    { name: 'Ground Coffee 500 g', price: '4.00', valid_from: day(14), valid_to: day(14) },
    { name: 'Whole Milk 1 l', price: '0.80', valid_from: day(0), valid_to: day(13) },
  ]);
  await compare(page, ['Corner Shop'], 'milk, coffee');
  await expect(cards(page)).toHaveText([/£0\.80Missing: coffee/]);
  await page.getByRole('radio').last().tap();
  await expect(cards(page)).toHaveText([/£4\.00Missing: milk/]);
  await cards(page).tap();
  await expect(group(page, 'coffee')).toContainText('£4.00');

  await page.goto(`/app/compare?day=${day(-3)}`);
  await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();
  await expect(cards(page)).toHaveText([/£0\.80/]);
});

test('two stops at 5.00 save 1.00, and are saved in one tap', async ({ page, site }) => {
  await site.publishOffers([
    ...offers('Alder', { 'Whole Milk 1 l': '1.00', 'Ground Coffee 500 g': '6.00' }),
    ...offers('Birch', { 'Whole Milk 1 l': '2.00', 'Ground Coffee 500 g': '4.00' }),
  ]);
  await compare(page, ['Alder', 'Birch'], 'milk, coffee');
  await expect(cards(page)).toHaveText([/Birch.*£6\.00/, /Alder.*£7\.00/]);
  await expectAccessibleInBothSchemes(page);
  await button(page, 'Two stops save £1.00').tap();
  await expect(button(page, 'Save both stops to list')).toBeInViewport({ ratio: 1 });
  await expect(group(page, 'Two stops')).toContainText(
    /£5\.00£1\.00 less than Birch on 1 item.*Birch£4\.00coffee.*Alder£1\.00milk/,
  );

  await button(page, 'Save both stops to list').tap();
  await button(page, 'Saved – open list').tap();
  await expect(listHeading(page, 'Alder')).toContainText('£1.00');
  await expect(listHeading(page, 'Birch')).toContainText('£4.00');
});

test('a lower total is not called cheaper, and unknown sizes and other currencies stand apart', async ({
  page,
  site,
}) => {
  await site.publishOffers([
    ...offers('Alder', {
      'Whole Milk 1 l': '1.00',
      'Ground Coffee 500 g': '6.00',
      'Clear Honey': '2.05',
    }),
    ...offers('Birch', {
      'Whole Milk 1 l': '1.20',
      'Table Salt 750 g': '0.50',
      'Clear Honey': '2.00',
    }),
  ]);
  await site.publishOffers(offers('Dublin Dairy', { 'Whole Milk 1 l': '0.10' }), {
    locale: 'en-IE',
    currency: 'EUR',
  });
  await compare(page, ['Alder', 'Birch', 'Dublin Dairy'], 'milk, coffee, salt, honey');
  await expect(verdict(page)).toHaveText(
    'Birch comes first by total, but Alder is £0.20 less on 1 item, like for like.',
  );
  await expect(cards(page)).toHaveText([
    /Birch/,
    /£0\.20 less than Birch on 1 item, like for like£0\.05 more than Birch on 1 item of unknown size/,
    /€0\.10[^£]*$/,
  ]);
  await expect(page.getByRole('heading', { name: 'Prices in EUR, compared apart' })).toBeVisible();
});
