import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { findProductFacts } from '../../src/import/product-facts';
import { toCsv } from '../support/offers';
import { manyRows, useCatalog } from './support';

const { database, load, offers, prices, stores, query } = useCatalog();
const entry = fileURLToPath(new URL('../../src/operator.ts', import.meta.url));
const folder = await mkdtemp(join(tmpdir(), 'grocery-operator-'));
afterAll(() => rm(folder, { recursive: true }));

const save = (name, content) => writeFile(join(folder, name), content);
const today = { now: undefined, store: 'Depot' };

function operator(words, settings = {}) {
  const env = { ...process.env, DATABASE_URL: database().url, INIT_CWD: folder, ...settings };
  let child;
  const ended = new Promise((resolve) => {
    child = execFile(
      process.execPath,
      ['--import', 'tsx', entry, ...words.split(' ')],
      { env },
      (_, out, err) => resolve({ code: child.exitCode, out, err }),
    );
  });
  return Object.assign(ended, { child });
}

test('a dry run shows the columns, some rows and every skipped one, and publishes nothing', async () => {
  await save('week.csv', 'Thing,Price,Shelf\nTea 250 g,£1.50,A\n=Jam,,B');
  const { code, out } = await operator(
    'import week.csv --store Depot --map name=thing --dry-run --skipped left.csv',
  );

  expect(code).toBe(0);
  expect(out).toContain(
    'Columns: name="Thing", price="Price"\n  Not used: Shelf\n  line 2: Tea 250 g | 250 g | £1.50 | shelf price',
  );
  expect(out).toContain('week.csv, line 3: "=Jam" has no price');
  expect(out).toContain('Depot (shelf): 1 added, 0 changed, 0 unchanged, 0 withdrawn');
  expect(await readFile(join(folder, 'left.csv'), 'utf8')).toContain(
    'week.csv,3,no-price,"""=Jam"" has no price"',
  );
  expect(await stores()).toEqual([]);
});

test('the skipped-rows file opens in a spreadsheet as UTF-8 text, with no formula', async () => {
  await save('=week.csv', 'name,price\nTea,1.00\nKäse;=1+1,');
  await operator('import =week.csv --store Depot --skipped skipped.csv');

  expect((await readFile(join(folder, 'skipped.csv'), 'utf8')).split('\r\n')).toEqual([
    '\ufefffile,line,code,reason',
    `"'=week.csv",3,no-price,"""Käse;'=1+1"" has no price"`,
    '',
  ]);
});

test('an unchanged file exits 0, and a fault exits 1 with one line', async () => {
  await load('name,price\nTea,1.00', today);
  await save('same.csv', 'name,price\nTea,1.00');
  const [same, lost, unreachable] = await Promise.all([
    operator('import same.csv --store Depot --json'),
    operator('import lost.csv --store Depot'),
    operator('sources', {
      DATABASE_URL: database().url.replace('grocery_scratch', 'grocery_missing'),
    }),
  ]);
  expect([same.code, JSON.parse(same.out).sources[0].unchanged]).toEqual([0, 1]);
  expect(lost).toMatchObject({
    code: 1,
    err: expect.stringMatching(/^Cannot read .*lost\.csv: no such file.*\n$/),
  });
  expect(unreachable).toMatchObject({
    code: 1,
    err: expect.stringMatching(/^Cannot use .* DATABASE_URL.*\n$/),
  });
});

test('an import that is killed while it publishes leaves everything whole', async () => {
  await load(manyRows(50), today);
  const before = await offers();
  await save('next.csv', toCsv(manyRows(60, '2.00')));
  // The source is written after its offers, so the import stops here half done.
  const blocker = await database().db.$client.connect();
  await blocker.query('begin; select from sources for update');

  const running = operator('import next.csv --store Depot');
  const waiting = () =>
    query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
  await expect.poll(waiting, { timeout: 50_000 }).toHaveLength(1);
  expect(await offers()).toEqual(before);
  running.child.kill('SIGKILL');
  await running;
  blocker.release(true);

  expect(await offers()).toEqual(before);
  expect((await load(manyRows(60, '2.00'), today)).sources).toMatchObject([
    { added: 10, changed: 50 },
  ]);
});

test('sources, undo and store do what they say', async () => {
  await load('name,price\nTea,1.00', today);
  await load('name,price\nTea,9.00', today);
  expect((await operator('sources')).out).toMatch(/Depot +shelf +1 +today +today +\S+ +ok/);

  await Promise.all([
    operator('undo --store depot'),
    operator('store Depot --deactivate --branch -33.9,151.2'),
  ]);
  expect(await prices()).toEqual([['Tea', 100]]);
  expect(await stores()).toMatchObject([{ active: false, branches: [{ lat: -33.9, lng: 151.2 }] }]);
});

const products = [
  { code: '711719814153', product_name: 'Green "tea', nutriscore_grade: 'a' },
  { code: '5012345678900', product_name: 'Plum jam', nutriscore_grade: 'unknown' },
  { code: '5012345678917', product_name: 'Not on offer', nutriscore_grade: 'e' },
];
const facts = {
  '0711719814153': { productName: 'Green "tea', nutriscoreGrade: 'a' },
  5012345678900: { productName: 'Plum jam' },
};
const onOffer = 'name,price,barcode\nTea,1.00,0711719814153\nJam,2.00,5012345678900';

test('products writes the facts of the barcodes on offer, with their credit', async () => {
  await load(onOffer);
  await save('export.csv', toCsv(products));
  await operator('products export.csv --out products.json');
  expect(JSON.parse(await readFile(join(folder, 'products.json'), 'utf8'))).toEqual({
    credit: expect.stringContaining('Open Food Facts'),
    ...facts,
  });
});

test.each([
  [
    'export.csv.gz',
    gzipSync(
      [Object.keys(products[0]), ...products.map(Object.values)]
        .map((cells) => cells.join('\t'))
        .join('\n'),
    ),
  ],
  ['export.jsonl', products.map((product) => JSON.stringify(product)).join('\n')],
])('product facts are found in %s', async (name, content) => {
  await load(onOffer);
  await save(name, content);
  expect(Object.fromEntries(await findProductFacts(database().db, join(folder, name)))).toEqual(
    facts,
  );
});
