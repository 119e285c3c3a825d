import { beforeEach, expect, test } from 'vitest';
import { groupList } from '../../core/src/shopper/list';
import { anOffer, aStore } from '../../core/test/support/offers';
import { settableClock } from '../../server/test/support/server';
import { links, openPhone, termsIn } from './support/phone';

const store = aStore();
const butter = anOffer('Butter 250 g', 199, { storeId: store.id });

let phone;
beforeEach(
  async () => void (phone = await openPhone({ clock: settableClock() }, { link: links.cut })),
);

test('duplicates, the limit and values out of range come back as refusals, and are not queued', () => {
  const terms = Array.from({ length: 99 }, (_, at) => ({ term: `item ${at}` }));
  expect(
    phone.basket.addMany([{ term: 'Käse' }, { term: 'kase' }, ...terms, { term: 'milk' }]),
  ).toEqual({
    added: 100,
    refusals: [
      { code: 'duplicate', in: 'basket', name: 'kase' },
      { code: 'limit', in: 'basket', name: 'milk' },
    ],
  });
  expect(phone.basket.setQuantity(phone.records().basket[0].id, 100).code).toBe('invalid');
  expect(phone.watched.add('  ').code).toBe('invalid');
  expect(phone.store.unsentCount.get()).toBe(100);
});

test('a saved trip totals 3.98 for butter x 2, and lists salt without a price', () => {
  phone.list.saveMany([
    { offer: butter, store, quantity: 2 },
    { name: 'salt', store },
  ]);
  expect(groupList(phone.records().list, [])).toMatchObject([
    {
      total: 398,
      unpricedCount: 1,
      entries: [{ snapshotName: 'Butter 250 g' }, { snapshotName: 'salt' }],
    },
  ]);
  expect(phone.list.save({ offer: butter, store })).toEqual({
    code: 'duplicate',
    in: 'list',
    name: 'Butter 250 g',
  });
});

test("saving a trip unticks what is left from last week's", () => {
  phone.list.save({ offer: butter, store });
  const [{ id }] = phone.records().list;
  phone.list.setBought(id, true);
  expect(phone.list.saveMany([{ offer: butter, store, quantity: 3 }]).added).toBe(1);
  expect(phone.records().list).toMatchObject([{ id, bought: false, quantity: 3 }]);
});

test('an undo puts records back as and where they were', () => {
  phone.basket.addMany(['milk', 'eggs', 'bread'].map((term) => ({ term, quantity: 2 })));
  phone.list.saveMany([{ offer: butter, store }, { name: 'salt' }]);
  phone.list.setBought(phone.records().list[0].id, true);
  const before = phone.records();

  const undos = [phone.basket.remove(before.basket[1].id), phone.list.clearBought()];
  expect(termsIn(phone.records())).toEqual(['milk', 'bread']);
  expect(phone.records().list).toMatchObject([{ snapshotName: 'salt' }]);
  expect(undos.flatMap((undo) => undo())).toEqual([]);
  expect(phone.records()).toEqual(before);
});

test('a tick leaves every other record the same object, also in another tab', async () => {
  phone.basket.add('milk');
  phone.list.saveMany([{ name: 'salt' }, { offer: butter, store }]);
  await phone.sync();
  const tab = await phone.openTab();
  const before = [phone.records(), tab.records()];
  phone.list.setBought(before[0].list[0].id, true);
  await expect.poll(() => tab.records().list[0].bought).toBe(true);

  [phone.records(), tab.records()].forEach((after, at) => {
    expect(after.list[1]).toBe(before[at].list[1]);
    expect(after.basket).toBe(before[at].basket);
    expect(after.profile).toBe(before[at].profile);
  });
});

test('a profile edit carries only the fields that differ', async () => {
  phone.changeProfile({ storeIds: [store.id], cardStoreIds: [], locale: undefined });
  phone.changeProfile({ storeIds: [store.id] });
  await phone.sync();
  expect(phone.document().outbox.map(({ edit }) => edit.changes)).toEqual([
    { storeIds: [store.id] },
  ]);
});
