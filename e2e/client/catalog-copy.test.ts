import { expect, test } from 'vitest';
import { candidatesQuery } from '../../app/src/data/catalog/candidates';
import { comparisonQuery } from '../../app/src/data/catalog/comparison';
import { flyerOffersQuery, flyersQuery } from '../../app/src/data/catalog/flyers';
import { offerQuery } from '../../app/src/data/catalog/offer';
import { offerPagesQuery } from '../../app/src/data/catalog/offer-pages';
import { searchQuery } from '../../app/src/data/catalog/search';
import { themesQuery } from '../../app/src/data/catalog/themes';
import { eventually, openCatalogPhone, phoneInTown } from './support/catalog-phone';
import { answer, links, only } from './support/phone';
import { aFlyer, corner, publishTown } from './support/town';

const dayMs = 86_400_000;
const cheaperButter = {
  ...corner,
  offers: [...corner.offers, { name: 'Value Butter 250 g', price: 0.99 }],
};

const copyKeys = (keys) => [...keys].filter((key) => key.startsWith('catalog.store.'));
const downloads = (phone) => phone.requests.splice(0).filter((url) => url.endsWith('/copy'));

async function totalsOffline(phone, trip) {
  const { value } = await (await phone.restart(links.cut)).ask(comparisonQuery, trip);
  return value.stores.map(({ total }) => total);
}

test('after a cold start with no network, the device gives the answers that the server gave', async () => {
  const { phone, storeIds, offerIds, trip } = await phoneInTown();
  const scope = { storeIds, locale: 'en' };
  const [flyer] = (await phone.ask(flyersQuery, storeIds)).value.flyers;
  const swap = {
    term: 'milk',
    quantity: 2,
    swaps: { [storeIds[0]]: offerIds['Organic Milk 1 l'] },
  };
  const questions = [
    [offerQuery, offerIds['White Bread 800 g']],
    [flyerOffersQuery, flyer.id],
    [flyersQuery, storeIds],
    [comparisonQuery, trip],
    [comparisonQuery, { ...trip, items: [swap], cardStoreIds: storeIds }],
    [comparisonQuery, { ...trip, date: '2027-03-15' }],
    [
      candidatesQuery,
      { storeId: storeIds[0], term: 'milk', quantity: 1, hasCard: true, locale: 'en' },
    ],
    [searchQuery, 'mil', scope],
    [themesQuery, storeIds],
  ];
  async function answersOf({ ask, catalog }) {
    const answers = [];
    for (const question of questions) answers.push(await ask(...question));
    for (const filter of [{}, { category: 'dairy' }, { term: 'milk' }]) {
      const query = offerPagesQuery(catalog, { ...scope, ...filter, limit: 2 });
      answers.push(...(await catalog.client.infiniteQuery({ ...query, pages: 10 })).pages);
    }
    return answers;
  }

  const online = await answersOf(phone);
  expect(online.map(({ trouble }) => trouble)).toEqual(Array(17).fill(null));
  const offline = await answersOf(await phone.restart(links.cut));
  expect(offline).toEqual(online.map(({ value }) => ({ value, trouble: 'offline' })));
});

test('starting, editing and comparing online neither read nor write nor fetch a copy', async () => {
  const { phone: before, storeIds, trip } = await phoneInTown();
  const phone = await before.restart();
  phone.basket.add('milk');
  await phone.settle();
  await phone.ask(comparisonQuery, trip);
  expect([...copyKeys(phone.touched), ...downloads(phone)]).toEqual([]);

  phone.link = links.cut;
  await phone.ask(themesQuery, [storeIds[1]]);
  await phone.ask(searchQuery, 'milk', { storeIds: [storeIds[1]], locale: 'en' });
  expect(copyKeys(phone.touched)).toEqual([`catalog.store.${storeIds[1]}`]);
});

test('an import brings only the copy of the store that changed', async () => {
  const { server, phone, storeIds, trip } = await phoneInTown();
  expect(downloads(phone)).toHaveLength(2);
  await publishTown(server, [cheaperButter]);
  await phone.settle();
  expect(downloads(phone)).toEqual([`/stores/${storeIds[0]}/copy`]);
  expect(await totalsOffline(phone, trip)).toEqual([557, 179]);
});

test('an import that changes only a flyer reaches the device', async () => {
  const { server, phone, storeIds } = await phoneInTown();
  await publishTown(server, [{ ...corner, flyers: [aFlyer('Spring savings')] }]);
  await phone.settle();
  const { value } = await (await phone.restart(links.cut)).ask(flyersQuery, storeIds);
  expect(value.flyers.map(({ title }) => title)).toContain('Spring savings');
});

test('shelf prices are renewed without a download, but not by the imports of a later revision', async () => {
  const { server, phone, storeIds, offerIds } = await phoneInTown();
  downloads(phone);
  server.clock.advance(2 * dayMs);
  await publishTown(server);
  await phone.settle();
  expect(downloads(phone)).toEqual([]);

  server.clock.advance(dayMs);
  await publishTown(server, [cheaperButter]);
  phone.link = only(`/stores/${storeIds[0]}/copy`, links.cut);
  await phone.settle();
  const offline = await phone.restart(links.cut);
  const { value } = await offline.ask(offerQuery, offerIds['Whole Milk 1 l']);
  expect(value.validTo).toBe('2027-03-26');
  expect(offline.catalog.ledger.entries.get()[storeIds[0]].confirmedAtMs).toBe(
    Date.parse('2027-03-12T12:00Z'),
  );
});

test('a copy never expires, though its offers and flyers end', async () => {
  const { server, phone, storeIds, trip } = await phoneInTown();
  server.clock.advance(10 * dayMs);
  expect(await totalsOffline(phone, trip)).toEqual([308, 179]);
  const offline = await phone.restart(links.cut);
  expect((await offline.ask(flyersQuery, storeIds)).value).toEqual({ flyers: [] });
});

test.each([
  ['is cut', links.cut],
  ['meets a 5xx', links.failing],
  ["gets a Wi-Fi's sign-in page", async () => answer(200, '<html>Welcome</html>')],
  [
    'gets a later format',
    async () => answer(200, '{"revision":2,"renewals":{},"copy":{"version":999,"rows":[]}}'),
  ],
])('a refetch that %s leaves the old copy, and is made again', async (_, link) => {
  const { server, phone, storeIds, trip } = await phoneInTown();
  await publishTown(server, [cheaperButter]);
  phone.link = only(`/stores/${storeIds[0]}/copy`, link);
  await phone.settle();
  phone.link = links.cut;
  expect((await phone.ask(comparisonQuery, trip)).value.stores[0].total).toBe(657);

  phone.link = links.good;
  server.clock.advance(60_000);
  await phone.settle();
  phone.link = links.cut;
  expect((await phone.ask(comparisonQuery, trip)).value.stores[0].total).toBe(557);
});

test('a failed write is shown, does not download over and over, and ends with a retry', async () => {
  const { server, phone, trip } = await phoneInTown();
  const { downloader, refresher } = phone.catalog;
  await publishTown(server, [cheaperButter]);
  downloads(phone);
  phone.noRoomForCopies = true;
  await phone.settle();
  await phone.settle();
  expect(downloader.storageFailed.get()).toBe(true);
  expect(downloads(phone)).toHaveLength(1);

  phone.noRoomForCopies = false;
  await refresher.refresh();
  await eventually(() => expect(downloader.storageFailed.get()).toBe(false));
  expect(await totalsOffline(phone, trip)).toEqual([557, 179]);
});

test('a damaged copy counts as missing, and is fetched again', async () => {
  const { phone: before, storeIds, trip } = await phoneInTown();
  const key = `catalog.store.${storeIds[0]}`;
  before.storage.values.set(key, before.storage.values.get(key).replace('"columns"', '"col'));
  const phone = await before.restart(links.cut);
  const { value } = await phone.ask(comparisonQuery, trip);
  expect(value.stores.map(({ storeId }) => storeId)).toEqual([storeIds[1]]);
  expect(phone.catalog.ledger.entries.get()[storeIds[0]]).toBeUndefined();

  const online = await phone.restart(links.good);
  await online.settle();
  expect(await totalsOffline(online, trip)).toEqual([657, 179]);
});

test('a store that she no longer chooses loses its copy, with no network too', async () => {
  const { phone, storeIds } = await phoneInTown();
  phone.link = links.cut;
  phone.changeProfile({ storeIds: [storeIds[1]] });
  await eventually(() =>
    expect(copyKeys(phone.storage.values.keys())).toEqual([`catalog.store.${storeIds[1]}`]),
  );
});

test('a second tab uses the copy that the first one fetched', async () => {
  const { server, phone, trip } = await phoneInTown();
  const tab = await openCatalogPhone(server, {
    storage: phone.storage.tab(),
    secrets: phone.secrets,
    link: links.cut,
  });
  await tab.ask(comparisonQuery, trip);
  await publishTown(server, [cheaperButter]);
  await phone.settle();
  expect((await tab.ask(comparisonQuery, trip)).value.stores[0].total).toBe(557);
  tab.link = links.good;
  await tab.settle();
  expect(downloads(tab)).toEqual([]);
});

test.each(['signOut', 'deleteAccount'])(
  '%s leaves no copy, not even one that was on its way',
  async (action) => {
    const { phone, storeIds, otherStoreId } = await phoneInTown();
    let arrive;
    phone.link = only(`/flyers?storeIds=${otherStoreId}`, ({ deliver }) =>
      deliver().then((reply) => new Promise((resolve) => (arrive = () => resolve(reply)))),
    );
    phone.changeProfile({ storeIds: [...storeIds, otherStoreId] });
    await eventually(() => expect(arrive).toBeDefined());

    expect((await phone.session[action]()).ok).toBe(true);
    arrive();
    await phone.settle();
    expect([...phone.storage.values.keys()]).toEqual(['shopper']);
    expect(phone.picturesForgotten).toBe(true);
  },
);
