import { dayIn, type Day } from '@grocery/core/catalog/day';
import { classifierVersion } from '@grocery/core/matching/classify';
import { count, desc, eq } from 'drizzle-orm';
import { stores } from '../../catalog/tables';
import { headerOf } from '../columns/table';
import { newStoreId } from '../ids';
import type { Delivery } from '../delivery';
import { reclassifyStore } from '../reclassify';
import { Refused } from '../refusal';
import type { Run } from '../run';
import { chooseSettings } from './defaults';
import { lockStore, type StoreRow } from './lock';
import type { StoreSettings } from './settings';

/** A store that this import has locked. */
export interface OpenStore extends StoreRow {
  today: Day;
  isNew: boolean;
  isLocaleGuessed: boolean;
}

/** By name, in lower case. */
export type OpenStores = ReadonlyMap<string, OpenStore>;

const settingNames = [
  ['locale', 'locale'],
  ['currency', 'currency'],
  ['timeZone', 'time zone'],
] as const;

async function createStore(
  { tx, report }: Run,
  name: string,
  given: Partial<StoreSettings>,
  { tables }: Delivery,
) {
  const own = tables.flatMap(({ table, stores }) =>
    [...stores.values()]
      .filter((store) => store.name.toLowerCase() === name.toLowerCase())
      .map(({ clues }) => ({ clues, nameHeader: headerOf(table, 'name') })),
  );
  const others = await tx
    .select({ locale: stores.locale, currency: stores.currency, timeZone: stores.timeZone })
    .from(stores)
    .groupBy(stores.locale, stores.currency, stores.timeZone)
    .orderBy(desc(count()), stores.locale);
  const file = { clues: own.map(({ clues }) => clues), nameHeader: own[0]?.nameHeader ?? '' };
  const settings = chooseSettings(given, file, others);
  const { currency } = settings;
  if (!currency) {
    throw new Refused('bad-option', `Nothing shows the currency of ${name}. Give --currency.`);
  }

  let id = newStoreId(name);
  // A store that was renamed keeps the id of its first name.
  while (await tx.$count(stores, eq(stores.id, id))) id = newStoreId(id);
  const [store] = await tx
    .insert(stores)
    .values({ ...settings, currency, id, name, classifierVersion: classifierVersion() })
    .returning();
  if (!store) throw new Error('The store was not inserted.');

  const chosen = settingNames
    .filter(([key]) => !given[key])
    .map(([key, word]) => `${word} ${store[key]}`);
  if (chosen.length > 0) {
    report.notes.push(
      `Chosen for the new store ${name}: ${chosen.join(', ')}. The "store" command changes that.`,
    );
  }
  return store;
}

function checkSettings({ report }: Run, store: StoreRow, given: Partial<StoreSettings>): void {
  if (given.currency && given.currency !== store.currency) {
    throw new Refused(
      'wrong-currency',
      `These prices are in ${given.currency}, but the currency of ${store.name} is ${store.currency}.`,
    );
  }
  for (const [key, word] of settingNames) {
    if (!given[key] || given[key] === store[key]) continue;
    report.notes.push(
      `${store.name} keeps its ${word} ${store[key]}. The "store" command changes that.`,
    );
  }
  if (!store.active) report.notes.push(`${store.name} is deactivated, so shoppers do not see it.`);
}

/** Locks every store that the files name, making those that are new. */
export async function openStores(run: Run, delivery: Delivery): Promise<OpenStores> {
  const { tx, options } = run;
  const names = [
    ...delivery.feedStores.map(({ name }) => name),
    ...delivery.tables.flatMap((table) => [...table.stores.values()].map(({ name }) => name)),
  ];
  if (names.length === 0 && options.store) names.push(options.store);
  const spellings = new Map(names.toReversed().map((name) => [name.toLowerCase(), name]));

  const open = new Map<string, OpenStore>();
  // Imports lock in one order, so that two never wait for each other.
  for (const [key, name] of [...spellings].sort(([a], [b]) => (a < b ? -1 : 1))) {
    const described = delivery.feedStores.find((store) => store.name.toLowerCase() === key);
    const given = {
      locale: described?.locale ?? options.locale,
      currency: described?.currency ?? options.currency,
      timeZone: described?.time_zone ?? options.timeZone,
    };
    const known = await lockStore(tx, name);
    if (known) checkSettings(run, known, given);
    const store = known
      ? await reclassifyStore(tx, known)
      : await createStore(run, name, given, delivery);
    open.set(key, {
      ...store,
      today: dayIn(store.timeZone, run.now),
      isNew: !known,
      isLocaleGuessed: !known && !given.locale,
    });
    const { id, locale, currency, timeZone } = store;
    run.report.stores.push({ id, name: store.name, locale, currency, timeZone, created: !known });
  }
  return open;
}
