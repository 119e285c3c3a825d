import { offerNames, offerRow } from './support/offers';
import { day } from './support/site';
import { button, chooseStores, expectAccessible, openTab, screen } from './support/steps';
import { expect, test } from './support/test';

const thisWeek = { valid_from: day(0), valid_to: day(5) };
const shown = (date) =>
  new Date(date).toLocaleDateString('en-GB', { day: 'numeric', month: 'short', timeZone: 'UTC' });

async function openDeals(page, ...stores) {
  await chooseStores(page, ...stores);
  await openTab(page, 'Deals');
}

test.describe('with three stores', () => {
  test.beforeEach(async ({ page, site }) => {
    await site.publishOffers([
      {
        store: 'Orchard',
        name: 'Salted Butter 250 g',
        brand: 'Meadow',
        price: '1.99',
        regular_price: '2.49',
        card_price: '1.49',
        ...thisWeek,
      },
      { store: 'Orchard', name: 'Salmon Fillet', price: '19.90/kg', themes: 'Lunar New Year' },
      {
        store: 'Orchard',
        name: 'Tortilla Chips 200 g',
        promotion: 'Buy 1 Get 1 Free',
        ...thisWeek,
      },
      { store: 'Orchard', name: 'Porridge Oats 1 kg', price: '1.20', barcode: '02000000000015' },
      {
        store: 'Harbour Foods',
        name: 'Salted Butter 500 g',
        price: '3.60',
        barcode: '2999999999991',
      },
      { store: 'Far Market', name: 'Whole Milk 1 l', price: '0.50', regular_price: '1.00' },
    ]);
    await openDeals(page, 'Orchard', 'Harbour Foods');
  });

  test('the dairy chip shows only dairy offers from the chosen stores, each with a price', async ({
    page,
  }) => {
    await expect(page.getByRole('radio')).toContainText([
      'All',
      'Fruit',
      'Vegetables',
      'Dairy',
      'Meat',
      'Bakery',
      'Coffee',
      'Drinks',
      'Household',
      'Drugstore',
      'Pets',
    ]);

    await page.getByRole('radio', { name: 'Dairy' }).click();

    await expect
      .poll(() => offerNames(page))
      .toEqual(['Salted Butter 250 g', 'Salted Butter 500 g']);
    for (const part of [
      '£1.99',
      'was £2.49',
      '−20%',
      '£1.49 with card',
      '£7.96/kg',
      'Orchard',
      `Until ${shown(day(5))}`,
    ]) {
      await expect(offerRow(page, 'Salted Butter 250 g')).toContainText(part);
    }
    await expect(offerRow(page, 'Salted Butter 500 g')).toContainText(/£3\.60.*Shelf price/);
    await expectAccessible(page);

    await page.getByRole('checkbox', { name: 'My stores only' }).uncheck();
    await expect
      .poll(() => offerNames(page))
      .toEqual(['Whole Milk 1 l', 'Salted Butter 250 g', 'Salted Butter 500 g']);
  });

  test("a feed's own theme narrows the deals, and an empty choice leads back", async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.getByRole('checkbox', { name: 'Lunar New Year' }).check();
    await expect.poll(() => offerNames(page)).toEqual(['Salmon Fillet']);
    await expect(offerRow(page, 'Salmon Fillet')).toContainText('£19.90/kg');

    await page.getByRole('radio', { name: 'Fruit' }).click();
    await button(page, 'Show all deals').click();

    await expect(offerRow(page, 'Tortilla Chips')).toContainText('Buy 1 Get 1 Free');
    await expect(offerRow(page, 'Tortilla Chips')).not.toContainText('£');
    await expectAccessible(page);
  });

  test('saving an offer again says "Already in list" and adds nothing', async ({ page }) => {
    await button(page, 'Save to list: Salted Butter 250 g').click();
    await offerRow(page, 'Salted Butter 250 g').click();
    await expect(page).toHaveURL(/\/app\/offers\//);

    await button(page, 'In list: Salted Butter 250 g').click();

    await expect(page.getByText('Already in list')).toBeVisible();
    await button(page, 'Open list').click();
    await expect(page.getByRole('checkbox', { name: 'Salted Butter' })).toHaveCount(1);
    await expect(page.getByRole('heading', { name: 'Orchard' })).toContainText('£1.99');
  });

  test('an offer has its facts, its like at her other stores, an address and a way back', async ({
    page,
  }) => {
    await offerRow(page, 'Salted Butter 250 g').click();
    await expect(screen(page)).toContainText(
      /BrandMeadow.*Unit price£7\.96\/kg.*Valid.*SourceFlyer/,
    );
    await expect(screen(page)).toContainText('Too few earlier prices to judge this one.');
    await expect(screen(page)).not.toContainText('30-day low');
    await button(page, /^Watch '.*butter'$/i).click();
    await expect(button(page, /^Watching/)).toBeVisible();
    await expectAccessible(page);

    await offerRow(page, 'Salted Butter 500 g').click();
    await expect(screen(page)).toContainText('SourceOther');
    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Salted Butter 250 g' })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Salted Butter 250 g' })).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByRole('tablist')).toBeVisible();
  });

  test('nutrition shows only for a barcode that the bundled file has', async ({ page }) => {
    const section = page.getByRole('heading', { name: 'Add nutrition info' });
    await offerRow(page, 'Porridge Oats').click();
    await section.scrollIntoViewIfNeeded();
    await expect(screen(page)).toContainText('Nutri-Score A');
    await expect(page.getByRole('img', { name: 'Rolled porridge oats' })).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
    await expectAccessible(page);

    await page.goBack();
    await offerRow(page, 'Salted Butter 500 g').click();
    await expect(page.getByRole('heading', { name: 'Price history' })).toBeVisible();
    await expect(section).toBeHidden();
  });
});

test('a real cut ranks above a deeper one that was the price ten days ago', async ({
  page,
  site,
}) => {
  const publish = (from, to, butter, coffee, claim = {}) => {
    const dates = { valid_from: day(from), valid_to: day(to) };
    const rows = [
      { name: 'Salted Butter 250 g', price: butter, ...claim, ...dates },
      { name: 'Ground Coffee 500 g', price: coffee, ...dates },
    ];
    return site.publishOffers(rows, { now: `${day(from)}T00:30:00Z` });
  };
  await publish(-30, -10, '1.29', '6.00');
  await publish(-9, -1, '1.69', '6.00');
  await publish(0, 5, '1.29', '5.40', { regular_price: '1.69' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await openDeals(page, 'Corner Shop');

  await expect.poll(() => offerNames(page)).toEqual(['Ground Coffee 500 g', 'Salted Butter 250 g']);
  await expect(offerRow(page, 'Ground Coffee')).toContainText(/was £6\.00Real cut.*−10%/);
  await expect(offerRow(page, 'Salted Butter')).toContainText(/was £1\.69.*−24%/);
  await expect(offerRow(page, 'Salted Butter')).not.toContainText('Real cut');

  await offerRow(page, 'Salted Butter').click();
  await expect(screen(page)).toContainText('Same price 10 days ago');
  await expect(
    page.getByRole('img', { name: /^Prices: £1\.29 from .*; £1\.69 from .*; £1\.29 on/ }),
  ).toBeVisible();

  await page.goBack();
  await offerRow(page, 'Ground Coffee').click();
  await expect(screen(page)).toContainText(/Lowest in 30 days.*30-day low: £5\.40/);
  await expectAccessible(page);
});

test('an offer says when it has not begun, has ended or is gone', async ({ page, site }) => {
  const lastWeek = { valid_from: day(-8), valid_to: day(-2) };
  await site.publishOffers([{ name: 'Lemons 500 g', price: '0.99', ...lastWeek }], {
    now: `${day(-8)}T12:00:00Z`,
  });
  const { offerIds } = await site.publishOffers([
    { name: 'Leeks 500 g', price: '0.79', valid_from: day(2), valid_to: day(4) },
  ]);
  await chooseStores(page, 'Corner Shop');

  await page.goto(`/app/offers/${offerIds['Leeks 500 g']}`);
  await expect(screen(page)).toContainText('This offer starts on');
  await expect(button(page, 'Save to list: Leeks 500 g')).toBeVisible();

  await page.goto(`/app/offers/${offerIds['Lemons 500 g']}`);
  await expect(screen(page)).toContainText('Offer ended on');
  await expect(button(page, /^Watch 'lemons?'$/i)).toBeVisible();
  await expect(button(page, /^Save to list/)).toBeHidden();

  await page.goto('/app/offers/00000000-0000-4000-8000-000000000000');
  await expect(screen(page)).toContainText('This offer is gone');
  await button(page, 'Browse deals').click();
  await expect(screen(page)).toContainText('No offers here today');
});

test('a long list loads as she scrolls, and has most of a small phone to itself', async ({
  page,
  site,
}) => {
  const rows = Array.from({ length: 160 }, (_, at) => ({
    name: `Candle No. ${at}`,
    price: '5.00',
    regular_price: '9.00',
  }));
  await site.publishOffers([...rows, { name: 'Table Salt 750 g', price: '0.65' }]);
  await page.setViewportSize({ width: 320, height: 568 });
  await openDeals(page, 'Corner Shop');
  const top = (await offerRow(page, 'Candle').first().boundingBox()).y;
  const bottom = (await page.getByRole('tablist').boundingBox()).y;
  expect(bottom - top).toBeGreaterThan(568 * 0.6);

  await page.mouse.move(160, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await offerNames(page)).toContain('Table Salt 750 g');
  }).toPass({ intervals: [200] });

  expect((await offerNames(page)).length).toBeLessThan(30);
});
