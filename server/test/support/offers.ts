import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import Papa from 'papaparse';
import { importFiles } from '../../src/import/import-files';

/** Rows such as `{ name: 'Milk 1 l', price: '1.09' }` as a table in our own format. */
export function toCsv(rows) {
  return Papa.unparse(rows, { columns: [...new Set(rows.flatMap(Object.keys))] });
}

/**
 * Writes `{ name: content }` to a scratch folder and imports the first file, or those that
 * `options.files` names. Gives the report, a refusal included. `options.now` sets the clock.
 */
export async function importContent(db, contents, { now, files, ...options } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'grocery-feed-'));
  try {
    for (const [name, content] of Object.entries(contents)) {
      await mkdir(dirname(join(folder, name)), { recursive: true });
      await writeFile(join(folder, name), content);
    }
    const paths = (files ?? Object.keys(contents).slice(0, 1)).map((name) => join(folder, name));
    return await importFiles(db, paths, options, () => new Date(now ?? Date.now()));
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function publish(db, contents, options) {
  const report = await importContent(db, contents, options);
  const fault = report.refusal?.message ?? report.skipped[0]?.reason;
  if (fault) throw new Error(`The test's offers were not all published: ${fault}`);
  const storeIds = Object.fromEntries(report.stores.map(({ name, id }) => [name, id]));
  const { rows } = await db.$client.query(
    'select name, id from offers where store_id = any($1) order by revision, valid_from',
    [Object.values(storeIds)],
  );
  const offerIds = Object.fromEntries(rows.map(({ name, id }) => [name, id]));
  return { report, storeId: report.stores[0].id, storeIds, offerIds };
}

/**
 * Publishes rows through the real import, replacing what their source said before. A new store is
 * British unless the options say otherwise. Gives the ids of stores and offers by name.
 */
export function publishOffers(db, rows, options = {}) {
  const store = rows.some((row) => row.store) ? undefined : 'Corner Shop';
  return publish(
    db,
    { 'offers.csv': toCsv(rows) },
    { store, locale: 'en-GB', confirm: true, ...options },
  );
}

/** Publishes the `stores` of a feed in our own format, with its pictures as `{ name: bytes }`. */
export function publishFeed(db, stores, pictures = {}, options = {}) {
  const contents = { 'feed.json': JSON.stringify({ feed: 1, stores }), ...pictures };
  return publish(db, contents, { locale: 'en-GB', confirm: true, ...options });
}

/** A plain picture for a logo or a flyer page. Give it a name that ends in `.svg`. */
export function aPicture(width = 60, height = 6, colour = 'teal') {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="${colour}"/></svg>`;
}
