import { expect, test } from 'vitest';
import { groupList } from '../../src/shopper/list';
import { offerSnapshot, plainSnapshot } from '../../src/shopper/snapshot';
import { errandEntries, isListed } from '../../src/shopper/trip-entries';
import { anOffer, aStore } from '../support/offers';

const store = aStore();
const kg = (value) => ({ value, measure: 'kg' });
const butter = anOffer('Butter 250 g', 199);
const entriesFor = (matches, unmatched = [], basket = []) =>
  errandEntries({ store, matches, unmatched }, basket);
const saved = ({ offer, name, weighed, quantity }) => ({
  ...(offer ? offerSnapshot(offer, store, weighed) : plainSnapshot(name, store)),
  quantity,
  bought: false,
});

test('two weights of one loose offer share an entry that costs what both do', () => {
  const offer = anOffer('Ham', 2000, { pricedPer: kg(1) });
  const entries = entriesFor([
    { offer, packs: 1, weighed: kg(0.5) },
    { offer, packs: 2, weighed: kg(0.1) },
  ]);
  expect(entries).toHaveLength(1);
  expect(groupList(entries.map(saved), [])[0].total).toBe(1400);
});

test('a term with no match keeps its quantity, as a plain item of the store', () => {
  const basket = [
    { term: 'butter', quantity: 1 },
    { term: 'salt', quantity: 3 },
  ];
  const [salt, ...others] = entriesFor([], ['salt'], basket);
  expect([salt, others]).toEqual([{ store, name: 'salt', quantity: 3 }, []]);
  expect(isListed(salt, [saved({ ...salt, name: 'Salt' })])).toBe(true);
  expect(isListed(salt, [{ ...saved(salt), storeId: null }])).toBe(false);
});

test('an offer counts as listed only unticked, in the same quantity and at the same price', () => {
  const [wanted] = entriesFor([{ offer: butter, packs: 2, weighed: null }]);
  const changes = [{}, { bought: true }, { quantity: 1 }, { snapshotPrice: 179 }];
  expect(changes.map((change) => isListed(wanted, [{ ...saved(wanted), ...change }]))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
