import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { anOffer } from '../../../core/test/support/offers';
import { flyerPages, flyers, pastPrices, pictures } from '../../src/catalog/tables';
import { createTestServer } from '../support/server';
import { addStore } from '../support/shelves';

let server, db, shopper;
beforeEach(async () => {
  server = await createTestServer({ now: '2027-03-10T12:00:00Z' });
  db = server.db;
  shopper = await server.signIn();
});
afterEach(() => server.close());

const namesAt = async (url) => (await shopper.get(url)).body.offers.map(({ name }) => name);

test('the active stores come by name, each with its revision and renewals', async () => {
  const last = await addStore(db, [], { name: 'Zest', branches: [{ lat: 51.5, lng: -0.1 }] });
  const first = await addStore(db, [], { name: 'acorn' });
  await addStore(db, [], { name: 'Closed', active: false });

  expect((await shopper.get('/stores')).body.stores).toEqual(
    [first, last].map((store) => ({
      ...store,
      revision: 1,
      renewals: { [store.id]: '2027-03-23' },
    })),
  );
});

test('an offer is the same in a page, in a search and by its id', async () => {
  const offer = anOffer('Chicken Thighs 400 g', 1990, {
    brand: 'Hill "Farm"',
    keywords: ['free range', 'a,b'],
    regularPrice: 2290,
    cardPrice: 1790,
    pricedPer: { value: 0.453592, measure: 'kg' },
    promotion: {
      text: '2 for £35',
      rule: { type: 'multibuy', count: 2, price: 3500 },
      needsCard: false,
    },
    validTo: null,
  });
  const store = await addStore(db, [offer]);
  const expected = { ...offer, storeId: store.id, source: 'other', validTo: '2027-03-23' };

  expect((await shopper.get(`/offers?storeIds=${store.id}`)).body).toEqual({
    offers: [expected],
    nextCursor: null,
  });
  expect((await shopper.get(`/search?q=chick&storeIds=${store.id}`)).body).toEqual({
    offers: [expected],
  });
  expect((await shopper.get(`/offers/${offer.id}`)).body).toEqual(expected);
});

test('pages give every offer once, the deepest cut first', async () => {
  const offers = Array.from({ length: 25 }, (_, at) =>
    anOffer(`Tea ${at}`, 100 + at * 10, { regularPrice: 500 }),
  );
  const stores = [await addStore(db, offers.slice(12)), await addStore(db, offers.slice(0, 12))];
  const url = `/offers?limit=10&storeIds=${stores.map(({ id }) => id)}`;

  let page = (await shopper.get(url)).body;
  const seen = [...page.offers];
  while (page.nextCursor) {
    page = (await shopper.get(`${url}&cursor=${page.nextCursor}`)).body;
    seen.push(...page.offers);
  }

  expect(seen.map(({ id }) => id)).toEqual(offers.map(({ id }) => id));
});

test('offers are filtered by category, theme, term and date', async () => {
  const store = await addStore(db, [
    anOffer('Whole Milk 1 l', 109, { themes: ['breakfast'] }),
    anOffer('Milk Chocolate 100 g', 49, { themes: ['Easter'] }),
    anOffer('Charcoal', 499, {
      themes: ['barbecue'],
      validFrom: '2027-03-13',
      validTo: '2027-03-13',
    }),
  ]);
  const url = `/offers?storeIds=${store.id}`;

  expect(await namesAt(`${url}&category=dairy`)).toEqual(['Whole Milk 1 l']);
  expect(await namesAt(`${url}&theme=Easter`)).toEqual(['Milk Chocolate 100 g']);
  expect(await namesAt(`${url}&term=milk`)).toEqual(['Whole Milk 1 l']);
  expect(await namesAt(url)).not.toContain('Charcoal');
  expect(await namesAt(`${url}&date=2027-03-13`)).toContain('Charcoal');
  expect((await shopper.get(`/themes?storeIds=${store.id}`)).body.themes).toEqual([
    'breakfast',
    'Easter',
  ]);
});

test("an offer that ends on the 28th is found at 23:30 in the store's zone and gone at 00:00", async () => {
  await addStore(db, [anOffer('Butter', 199, { validTo: '2027-02-28' })], {
    timeZone: 'Australia/Sydney',
  });

  for (const [instant, names] of [
    ['2027-02-28T23:30:00+11:00', ['Butter']],
    ['2027-03-01T00:00:00+11:00', []],
  ]) {
    server.clock.set(instant);
    expect(await namesAt('/offers')).toEqual(names);
    expect(await namesAt('/search?q=butter')).toEqual(names);
  }
});

test('unknown, repeated and inactive stores are left out of a long list', async () => {
  const hidden = anOffer('Salted Butter', 99);
  const closed = await addStore(db, [hidden], { active: false });
  const open = await addStore(db, [anOffer('Butter', 199)], { id: randomUUID() });
  const ids = [
    closed.id,
    open.id,
    open.id.toUpperCase(),
    ...Array.from({ length: 150 }, () => randomUUID()),
  ];

  expect(await namesAt(`/offers?storeIds=${ids}`)).toEqual(['Butter']);
  expect(await namesAt(`/search?q=butter&storeIds=${ids}`)).toEqual(['Butter']);
  expect(await namesAt('/search?q=butter&storeIds=')).toEqual([]);
  expect((await shopper.get(`/offers/${hidden.id}`)).status).toBe(404);
});

test("a history holds the product's past and standing prices, and none for rows that cannot be told apart", async () => {
  const productId = randomUUID();
  const sale = anOffer('Coffee', 129, {
    productId,
    validFrom: '2027-03-08',
    validTo: '2027-03-14',
  });
  const shelf = anOffer('Coffee', 169, { productId, validFrom: '2027-03-01', validTo: null });
  const nameless = anOffer('Tea', 99);
  const store = await addStore(db, [sale, shelf, nameless]);
  await db.insert(pastPrices).values({
    productId,
    sourceId: store.id,
    price: 129,
    validFrom: '2027-02-01',
    validTo: '2027-02-28',
  });

  expect((await shopper.get(`/offers/${sale.id}/history`)).body.periods).toEqual([
    { from: '2027-02-01', to: '2027-02-28', price: 129 },
    { from: '2027-03-01', to: '2027-03-23', price: 169 },
    { from: '2027-03-08', to: '2027-03-14', price: 129 },
  ]);
  expect((await shopper.get(`/offers/${nameless.id}/history`)).body.periods).toEqual([]);
  expect((await shopper.get(`/offers/${randomUUID()}/history`)).status).toBe(404);
});

test('current and coming flyers come with their pages in order, and give their offers', async () => {
  const [ended, current, coming] = [1, 8, 15].map((first) => ({
    id: randomUUID(),
    validFrom: `2027-03-${String(first).padStart(2, '0')}`,
    validTo: `2027-03-${String(first + 6).padStart(2, '0')}`,
  }));
  const [listed, pictured] = ['Pears', 'Apples'].map((name) =>
    anOffer(name, 99, { flyerId: coming.id }),
  );
  const { id: storeId } = await addStore(db, [listed, pictured, anOffer('Plums', 99)]);
  const hotspots = [{ offerId: pictured.id, x: 0, y: 0, w: 0.5, h: 0.5 }];
  const page = {
    imageUrl: '/pictures/a',
    thumbnailUrl: '/pictures/b',
    widthPx: 10,
    heightPx: 14,
    hotspots,
  };
  for (const flyer of [coming, ended, current]) {
    await db.insert(flyers).values({ ...flyer, storeId, sourceId: storeId });
    await db
      .insert(flyerPages)
      .values([1, 0].map((index) => ({ ...page, id: randomUUID(), flyerId: flyer.id, index })));
  }

  const { body } = await shopper.get(`/flyers?storeIds=${storeId}`);

  const pages = [0, 1].map((index) => ({ ...page, index }));
  expect(body.flyers).toMatchObject([current, coming].map((flyer) => ({ ...flyer, pages })));
  expect((await shopper.get(`/flyers/${coming.id}`)).body).toEqual(body.flyers[1]);
  expect(await namesAt(`/flyers/${coming.id}/offers`)).toEqual(['Apples', 'Pears']);
});

test('a picture needs no token, is kept for good, and may be shown on another origin', async () => {
  const webp = Buffer.from('RIFF....WEBP');
  const { id: storeId } = await addStore(db);
  await db.insert(pictures).values({ name: 'abc.webp', storeId, widthPx: 1, heightPx: 1, webp });

  expect(await server.get('/pictures/abc.webp')).toMatchObject({
    raw: webp,
    headers: {
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
    },
  });
  expect(await server.get('/pictures/gone.webp')).toMatchObject({
    status: 404,
    headers: { 'cache-control': 'no-store' },
  });
});
