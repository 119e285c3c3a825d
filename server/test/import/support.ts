import { afterAll, beforeAll, beforeEach } from 'vitest';
import { offers, pastPrices, sources, stores } from '../../src/catalog/tables';
import { createTestDatabase } from '../support/database';
import { importContent, toCsv } from '../support/offers';

export const noon = (day) => `${day}T12:00:00Z`;
export const thisWeek = { validFrom: '2027-03-08', validTo: '2027-03-14' };
export const nextWeek = { validFrom: '2027-03-15', validTo: '2027-03-21' };
export const german = { locale: 'de-DE' };

export function manyRows(count, price = '1.00') {
  return Array.from({ length: count }, (_, at) => ({ id: `P${at}`, name: `Product ${at}`, price }));
}

/** A database that is empty before each test, where it is Wednesday 10 March 2027. */
export function useCatalog() {
  let database;
  beforeAll(async () => {
    database = await createTestDatabase();
  });
  afterAll(() => database.close());
  const query = async (text, values) => (await database.db.$client.query(text, values)).rows;
  beforeEach(async () => {
    const tables = 'offers replaced_offers past_prices pictures flyers sources stores'.split(' ');
    await query(tables.map((table) => `delete from ${table};`).join(''));
  });

  const loadFiles = (contents, options = {}) =>
    importContent(database.db, contents, {
      store: 'Corner Shop',
      locale: 'en-GB',
      now: noon('2027-03-10'),
      ...options,
    });
  const allOffers = () =>
    database.db.select().from(offers).orderBy(offers.name, offers.validFrom, offers.price);
  return {
    database: () => database,
    query,
    loadFiles,
    load: (table, options = {}) =>
      loadFiles({ 'offers.csv': Array.isArray(table) ? toCsv(table) : table }, options),
    offers: allOffers,
    prices: async () => (await allOffers()).map(({ name, price }) => [name, price]),
    stores: () => database.db.select().from(stores).orderBy(stores.name),
    sources: () => database.db.select().from(sources).orderBy(sources.name),
    history: () =>
      database.db.select().from(pastPrices).orderBy(pastPrices.validFrom, pastPrices.price),
  };
}
