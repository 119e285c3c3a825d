import { spawn } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { importFiles } from '../../../server/src/import/import-files';

const repositoryRoot = new URL('../../../', import.meta.url);
const storeNames = ['North Market', 'South Market'];
const articlesPerStore = 150;
export const articleCount = storeNames.length * articlesPerStore;

/**
 * Successive versions of one price list. All rows of a version have the same price, in minor units,
 * so a response with two prices mixes two imports.
 */
export const catalogs = {
  initial: { price: 300, products: [] },
  withCoffee: { price: 200, products: ['Ground Coffee 500 g'] },
  withCoffeeAndTea: { price: 100, products: ['Ground Coffee 500 g', 'Black Tea 250 g'] },
};

function formatCsv({ price, products }) {
  const formatRow = (storeName, name) => `${storeName},${name},${(price / 100).toFixed(2)}`;
  const articleRows = storeNames.flatMap((storeName) =>
    Array.from({ length: articlesPerStore }, (_, index) =>
      formatRow(storeName, `Article ${index}`),
    ),
  );
  const productRows = products.map((name) => formatRow(storeNames[0], name));
  return ['store,name,price', ...articleRows, ...productRows].join('\n');
}

/** A time zone where it is about noon, so that pushes are not deferred and the day does not end. */
function getNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

async function writeCatalogFile(directory, catalog) {
  const file = join(directory, 'prices.csv');
  await writeFile(file, formatCsv(catalog));
  return file;
}

export async function importCatalog({ database, tempDirectory }, catalog) {
  const file = await writeCatalogFile(tempDirectory, catalog);
  const options = { locale: 'en-GB', currency: 'GBP', timeZone: getNoonTimeZone() };
  const { refusal } = await importFiles(database.db, [file], options, () => new Date());
  if (refusal) throw new Error(`The import was refused: ${refusal.message}`);
}

/** Starts the operator's import command, and returns its child process. */
export async function spawnImport({ database, tempDirectory }, catalog) {
  const file = await writeCatalogFile(tempDirectory, catalog);
  return spawn(process.execPath, ['--import', 'tsx', 'server/src/operator.ts', 'import', file], {
    cwd: repositoryRoot,
    env: { DATABASE_URL: database.url },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** The number of "Article" rows among `offers`, and their distinct prices. */
export function summarizeArticles(offers) {
  const articles = offers.filter(({ name }) => name.startsWith('Article'));
  return { count: articles.length, prices: [...new Set(articles.map(({ price }) => price))] };
}
