import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { importFiles } from '../../src/import/import-files';
import { aPicture } from '../support/offers';
import { manyRows, thisWeek, useCatalog } from './support';

const { database, load, loadFiles } = useCatalog();
const over = (limit) => ({
  code: 'over-limit',
  message: expect.stringContaining(`over the limit of ${limit}`),
});

test('a file that is too large is refused unread', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'grocery-limit-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'huge.csv');
  await writeFile(path, '');
  await truncate(path, 600 * 2 ** 20);
  expect((await importFiles(database().db, [path], {}, () => new Date())).refusal).toEqual(
    over('500 MB'),
  );
});

function swollenWorkbook() {
  const zip = Buffer.from(
    zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(100) }, { level: 0 }),
  );
  const unpackedSizeAt = zip.indexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(2 ** 31, unpackedSizeAt);
  return zip;
}

test.each([
  ['300 MB', swollenWorkbook()],
  [
    '30,000,000 cells',
    zipSync({ 'xl/worksheets/sheet1.xml': Buffer.from('<c r="XFD1048576"><v>1</v></c>') }),
  ],
  ['32 levels', '['.repeat(5000) + ']'.repeat(5000)],
  ['32 levels', '<a>'.repeat(5000)],
  ['1 MB', `name,price\n${'x'.repeat(2 ** 21)},1.00`],
  ['5,000,000 rows', `name,price\n${'a,1\n'.repeat(5_000_001)}`],
  ['2,000 columns', `name,price${',x'.repeat(2000)}`],
  ['1,000 stores', manyRows(1001).map((row) => ({ ...row, store: row.name }))],
])('input over the limit of %s is refused', async (limit, content) => {
  expect((await load(content)).refusal).toEqual(over(limit));
});

test('a picture with too many pixels is refused undrawn', async () => {
  const report = await loadFiles({ 'page.svg': aPicture(20_000, 20_000) }, thisWeek);
  expect(report.refusal).toEqual(over('100,000,000 pixels'));
});
