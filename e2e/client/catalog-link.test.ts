import { expect, test } from 'vitest';
import { comparisonQuery } from '../../app/src/data/catalog/comparison';
import { offerQuery } from '../../app/src/data/catalog/offer';
import { searchQuery } from '../../app/src/data/catalog/search';
import { eventually, phoneInTown } from './support/catalog-phone';
import { links, only } from './support/phone';
import { corner, publishTown } from './support/town';

const stateOf = (phone) => phone.catalog.refresher.state.get();
const asked = (phone, path) =>
  eventually(() => expect(phone.requests.some((url) => url.startsWith(path))).toBe(true));

/** Lets the phone's time pass, in steps too small for a good request to seem to hang. */
const inTime = (phone, check) =>
  eventually(() => {
    phone.timers.advance(50);
    check();
  });

test('on a hanging link the device answers after three seconds, and from then on at once', async () => {
  const { phone, storeIds, trip } = await phoneInTown();
  phone.link = links.hanging;
  const results = phone.show(searchQuery, 'butter', { storeIds, locale: 'en' });
  await asked(phone, '/search');
  phone.timers.advance(2999);
  expect([results(), stateOf(phone)]).toEqual([undefined, 'online']);

  phone.timers.advance(1);
  await eventually(() =>
    expect(results().value.offers).toMatchObject([{ name: 'Salted Butter 250 g' }]),
  );
  expect(stateOf(phone)).toBe('offline');
  expect((await phone.ask(comparisonQuery, trip)).trouble).toBe('offline');
  expect(phone.requests).not.toContain('/compare-basket');
});

test('a hang that the sync has met spares the next screen its wait', async () => {
  const { phone, trip } = await phoneInTown();
  phone.link = links.hanging;
  void phone.sync();
  await inTime(phone, () => expect(phone.syncer.link.get()).toBe('offline'));
  expect((await phone.ask(comparisonQuery, trip)).trouble).toBe('offline');
});

test('open screens go back to the server by themselves, with no word from the network', async () => {
  const { phone, trip } = await phoneInTown();
  phone.link = links.cut;
  const comparison = phone.show(comparisonQuery, trip);
  await eventually(() =>
    expect([comparison().trouble, stateOf(phone)]).toEqual(['offline', 'offline']),
  );
  phone.link = links.good;
  await inTime(phone, () =>
    expect([comparison().trouble, stateOf(phone)]).toEqual([null, 'online']),
  );
});

test('a route that fails is answered by the device, and is an error until it works again', async () => {
  const { phone, trip } = await phoneInTown();
  phone.link = only('/compare-basket', links.failing);
  const comparison = phone.show(comparisonQuery, trip);
  await eventually(() => expect(stateOf(phone)).toBe('server-error'));
  expect(comparison().value.stores[0].total).toBe(657);
  await phone.settle();
  expect(stateOf(phone)).toBe('server-error');

  phone.link = links.good;
  await phone.catalog.refresher.refresh();
  await eventually(() => expect([comparison().trouble, stateOf(phone)]).toEqual([null, 'online']));
});

test('the banner stays steady while a question that nothing can answer is tried again', async () => {
  const { phone, otherStoreId, trip } = await phoneInTown();
  phone.link = only('/compare-basket', links.failing);
  const states = [];
  phone.catalog.refresher.state.subscribe(() => states.push(stateOf(phone)));
  phone.show(comparisonQuery, { ...trip, storeIds: [otherStoreId] });
  await eventually(() => expect(states).toEqual(['server-error']));
  phone.link = only('/compare-basket', links.hanging);
  await phone.settle();
  expect(phone.requests.filter((url) => url === '/compare-basket')).toHaveLength(2);
  expect(states).toEqual(['server-error']);
});

test('with no copy of a store, a slow answer is waited for and a cut link fails', async () => {
  const { phone, otherStoreId, trip } = await phoneInTown();
  const elsewhere = { ...trip, storeIds: [otherStoreId] };
  phone.link = only('/compare-basket', ({ deliver }) => {
    phone.timers.advance(5000);
    return deliver();
  });
  expect(await phone.ask(comparisonQuery, elsewhere)).toMatchObject({
    trouble: null,
    value: { stores: [{ total: 210 }] },
  });
  phone.link = links.cut;
  await expect(phone.ask(comparisonQuery, elsewhere)).rejects.toThrow('offline');
});

test('an offer that the server does not have, or a mistyped address, is gone and no error', async () => {
  const { phone, storeIds } = await phoneInTown();
  for (const id of [storeIds[0], 'no-such-id']) {
    expect(await phone.ask(offerQuery, id)).toEqual({ value: null, trouble: null });
  }
});

test.each([
  ['on coming to the foreground', (phone) => phone.foreground.emit(true)],
  ['within a minute', (phone) => phone.timers.advance(60_000)],
  [
    'when another screen comes into view',
    (phone) => {
      phone.catalog.refresher.catchUp();
      phone.timers.advance(3000);
    },
  ],
])('an open screen shows an import %s', async (_, happen) => {
  const { server, phone, trip } = await phoneInTown();
  const comparison = phone.show(comparisonQuery, trip);
  await eventually(() => expect(comparison().value.stores[0].total).toBe(657));
  await publishTown(server, [
    { ...corner, offers: [...corner.offers, { name: 'Value Butter 250 g', price: 0.99 }] },
  ]);
  happen(phone);
  await eventually(() => expect(comparison().value.stores[0].total).toBe(557));
});

test("an open screen drops an offer at the store's midnight, and is not fetched again before", async () => {
  const { server, phone, trip } = await phoneInTown();
  server.clock.set('2027-03-14T23:59:00Z');
  await phone.settle();
  const comparison = phone.show(comparisonQuery, trip);
  await eventually(() => expect(comparison().value.stores[0].unmatched).toEqual([]));
  await phone.settle();
  expect(phone.requests.filter((url) => url === '/compare-basket')).toHaveLength(1);

  server.clock.advance(60_000);
  phone.timers.advance(60_000);
  await eventually(() => expect(comparison().value.stores[0].unmatched).toEqual(['coffee']));
});

test('a download that hung is begun again when the link is back', async () => {
  const { phone, storeIds, otherStoreId, trip } = await phoneInTown();
  const path = `/stores/${otherStoreId}/copy`;
  phone.link = only(path, links.hanging);
  phone.changeProfile({ storeIds: [...storeIds, otherStoreId] });
  await asked(phone, path);
  phone.link = links.cut;
  await phone.ask(comparisonQuery, trip);

  phone.link = links.good;
  phone.network.emit(true);
  await eventually(() => expect(phone.catalog.ledger.entries.get()[otherStoreId]).toBeDefined());
});
