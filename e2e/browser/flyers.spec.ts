import { aPicture } from '../../server/test/support/offers';
import { offerNames, offerRow } from './support/offers';
import { day } from './support/site';
import { button, chooseStores, expectAccessible, openTab, screen } from './support/steps';
import { expect, test } from './support/test';
import { centreOf, doubleTap, touch } from './support/touch';

const produce = [
  'Apples',
  'Pears',
  'Plums',
  'Leeks',
  'Lemons',
  'Limes',
  'Carrots',
  'Onions',
  'Grapes',
];
const weekly = {
  title: 'Weekly offers',
  valid_from: day(-1),
  valid_to: day(5),
  offers: [...produce, 'Ground Coffee', 'Table Salt'].map((name, at) => ({
    id: name,
    name: `${name} 500 g`,
    price: `${at + 1}.49`,
  })),
  pages: [
    {
      image: '1.svg',
      hotspots: produce.map((offer, at) => ({
        offer,
        x: (at % 3) / 3,
        y: Math.floor(at / 3) / 3,
        w: 0.33,
        h: 0.33,
      })),
    },
    { image: '2.svg', hotspots: [{ offer: 'Ground Coffee', x: 0.5, y: 0.8, w: 0.5, h: 0.2 }] },
    { image: '3.svg' },
  ],
};
const nextWeek = {
  title: 'Next week',
  valid_from: day(6),
  valid_to: day(12),
  pages: [{ image: '1.svg' }],
};
const pictures = Object.fromEntries(
  ['teal', 'gold', 'plum'].map((colour, at) => [`${at + 1}.svg`, aPicture(600, 900, colour)]),
);

const hotspot = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} 500 g, `) });
const card = (page, name = '500 g') => page.getByRole('group', { name });
const openFlyer = (page) => page.getByRole('button', { name: 'Weekly offers' }).click();
const shifted = ({ x, y }, right, down = 0) => ({ x: x + right, y: y + down });

/** Where a hotspot lies once the page has come to rest. */
async function boxOf(page, name) {
  await (await hotspot(page, name).elementHandle()).waitForElementState('stable');
  return hotspot(page, name).boundingBox();
}

test.beforeEach(async ({ page, site }) => {
  await site.publishFeed([{ name: 'Orchard', flyers: [weekly, nextWeek] }], pictures);
  await chooseStores(page, 'Orchard');
  await openTab(page, 'Flyers');
});

test('a hotspot and "+ List" put the offer on the list, under its store with its price', async ({
  page,
}) => {
  await expect(screen(page)).toContainText(/Orchard.*Weekly offers.*Coming soon.*Next week/);
  await expectAccessible(page);
  await openFlyer(page);

  await hotspot(page, 'Pears').tap();
  await button(card(page, 'Pears'), '+ List: Pears 500 g').tap();

  await expect(hotspot(page, 'Pears')).toHaveAccessibleName('Pears 500 g, £2.49, In list');
  await expectAccessible(page);
  await page.goBack();
  await openTab(page, 'List');
  await expect(page.getByRole('heading', { name: 'Orchard' })).toContainText('£2.49');
  await expect(page.getByRole('checkbox', { name: 'Pears 500 g' })).toContainText('£2.49');
});

test('a hotspot stays true after a pinch and a pan', async ({ page }) => {
  await openFlyer(page);
  const whole = await boxOf(page, 'Lemons');
  const middle = await centreOf(hotspot(page, 'Lemons'));

  await touch(page, [
    [shifted(middle, -40), shifted(middle, -170)],
    [shifted(middle, 40), shifted(middle, 170)],
  ]);
  const zoomed = await boxOf(page, 'Lemons');
  expect(zoomed.width).toBeGreaterThan(whole.width * 2);
  expect(Math.abs(zoomed.x + zoomed.width / 2 - middle.x)).toBeLessThan(20);
  expect(Math.abs(zoomed.y + zoomed.height / 2 - middle.y)).toBeLessThan(20);

  await touch(page, [[shifted(middle, 140, 210), shifted(middle, -140, -210)]]);
  await boxOf(page, 'Grapes');
  await expect(card(page)).toBeHidden();
  await page.touchscreen.tap(middle.x, middle.y);

  await expect(card(page, 'Grapes')).toContainText('£9.49');
  await expect(screen(page)).toContainText('Page 1 of 3');
});

test('a double tap zooms in on its spot and opens no card, and buttons zoom too', async ({
  page,
}) => {
  await openFlyer(page);
  const whole = await boxOf(page, 'Leeks');
  const spot = await centreOf(hotspot(page, 'Leeks'));
  const zoom = async () => (await boxOf(page, 'Leeks')).width / whole.width;

  await doubleTap(page, spot);

  await expect.poll(zoom).toBeCloseTo(2.5);
  expect((await centreOf(hotspot(page, 'Leeks'))).x).toBeCloseTo(spot.x, -1);
  await button(page, 'Zoom in').click();
  await expect.poll(zoom).toBeCloseTo(5);
  await button(page, 'Zoom out').click();
  await expect.poll(zoom).toBeCloseTo(2.5);
  await doubleTap(page, spot);
  await expect.poll(zoom).toBeCloseTo(1);
  await expect(button(page, 'Zoom out')).toBeDisabled();
  await expect(card(page)).toBeHidden();
});

test('pages turn by swipe and by button, and the address keeps the page', async ({ page }) => {
  await openFlyer(page);
  const middle = await centreOf(hotspot(page, 'Lemons'));

  await touch(page, [[shifted(middle, 120), shifted(middle, -120)]]);

  await expect(hotspot(page, 'Ground Coffee')).toBeInViewport({ ratio: 0.99 });
  await expect(hotspot(page, 'Lemons')).toBeHidden();
  await page.reload();
  await expect(screen(page)).toContainText('Page 2 of 3');
  await button(page, 'Next page').click();
  await expect(button(page, 'Next page')).toBeDisabled();
  await button(page, 'Previous page').click();
  await expect(hotspot(page, 'Ground Coffee')).toBeInViewport({ ratio: 0.99 });
});

test("an offer's link opens the flyer at that offer", async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/app/search?q=coffee');
  await offerRow(page, 'Ground Coffee').click();

  await button(page, 'Show in flyer').click();

  await expect(screen(page)).toContainText('Page 2 of 3');
  await expect(hotspot(page, 'Ground Coffee')).toBeInViewport({ ratio: 0.99 });
  await expectAccessible(page);
  await button(card(page, 'Ground Coffee'), 'Details').click();
  await expect(page.getByRole('heading', { name: 'Ground Coffee 500 g' })).toBeVisible();
  await page.goBack();
  await expect(card(page, 'Ground Coffee')).toBeVisible();
});

test("a page's offers can be reached by keyboard, and as a list", async ({ page }) => {
  await openFlyer(page);
  await hotspot(page, 'Grapes').press('Enter');
  await expect(card(page, 'Grapes')).toBeVisible();
  await expect(hotspot(page, 'Grapes')).toBeInViewport({ ratio: 0.99 });
  await page.keyboard.press('Tab');
  await expect(button(page, 'Close')).toBeFocused();

  await button(page, 'Show as list').click();
  await button(page, 'Next page').click();

  await expect.poll(() => offerNames(page)).toEqual(['Ground Coffee 500 g', 'Table Salt 500 g']);
  await expect(page.getByRole('heading', { name: 'on no given page' })).toBeVisible();
  await expectAccessible(page);
});

test('a page that cannot load shows a placeholder, and loads on another try', async ({ page }) => {
  await page.route('**/pictures/*', (route) => route.abort());
  await openFlyer(page);
  await expect(page.getByRole('heading', { name: 'This page could not be loaded' })).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Try again').tap();

  await hotspot(page, 'Apples').click();
  await expect(card(page, 'Apples')).toBeVisible();
});
