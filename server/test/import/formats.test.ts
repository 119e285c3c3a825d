import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { german, noon, thisWeek, useCatalog } from './support';

const { load, loadFiles, offers, prices } = useCatalog();

const header = 'name,price,valid_from,valid_to';
const body =
  '"Apples, red",1299.00,2027-03-08,2027-03-14\nCrème fraîche,1.35,2027-03-08,2027-03-14';
const clean = `${header}\n${body}\n`;
const records = [
  { name: 'Apples, red', price: 1299, ...thisWeek },
  { name: 'Crème fraîche', price: 1.35, ...thisWeek },
];
const expected = [
  { ...records[0], price: 129_900 },
  { ...records[1], price: 135 },
];
const spelled = (head, separator, [high, low], from, to) =>
  [head.split(','), ['Apples, red', high, from, to], ['Crème fraîche', low, from, to]]
    .map((cells) => cells.join(separator))
    .join('\n');
const dayCell = (day) => ({ value: new Date(day), format: 'dd/mm/yyyy' });
const workbook = await writeWorkbook([
  { sheet: 'Notes', data: [['Sent on Monday']] },
  {
    sheet: 'Prices',
    data: [
      ['Week 10'],
      header.split(','),
      ...records.map((row) => [row.name, row.price, dayCell(row.validFrom), dayCell(row.validTo)]),
    ],
  },
]).toBuffer();

test.each(
  Object.entries({
    'plain CSV': clean,
    'a byte-order mark and Windows line ends': `\ufeff${clean.replaceAll('\n', '\r\n')}`,
    'old Mac line ends': clean.replaceAll('\n', '\r'),
    'mixed line ends': clean.replace('\n', '\r\n'),
    'title rows and empty rows': `Prices; week 10\n,,,\n\n${clean.replaceAll('\n', '\n\n')},,,`,
    'a repeated header': clean.replace('\nCr', `\n${header}\nCr`),
    'trailing separators': `${header}\n${body.replace('\n', ',\n')},`,
    'decomposed accents': clean.normalize('NFD'),
    'tabs and capitals': spelled(
      'NAME,PRICE,VALID FROM,VALID TO',
      '\t',
      ['£1,299.00', '£1.35'],
      '8 Mar 2027',
      '14 Mar 2027',
    ),
    'German headers': `sep=;\n${spelled('Artikel,Preis,Gültig ab,Gueltig bis', ';', ['1.299,00', '1,35'], '08.03.27', '14.03.27')}`,
    'padded pipes': spelled(
      'Product Name,currentPrice,Start,End',
      ' | ',
      ['1299', '1.350'],
      '3/8/2027',
      '3/14/2027',
    ),
    XLSX: workbook,
    JSON: JSON.stringify(records),
    'JSON Lines': records.map((record) => JSON.stringify(record)).join('\r\n'),
    'JSON under a key': JSON.stringify({
      name: 'Week 10',
      pages: [{ name: 'Front' }],
      offers: records,
    }),
    'JSON as lists': JSON.stringify([header.split(','), ...records.map(Object.values)]),
    'JSON keyed by id': JSON.stringify({ data: { ...records } }),
    'JSON in groups, with nested prices and days said once': JSON.stringify({
      ...thisWeek,
      aisles: records.map(({ name, price }) => ({
        name: 'Fresh',
        products: [{ title: name, price: { amount: price } }],
      })),
    }),
    XML: `<list valid_from="2027-03-08" valid_to="2027-03-14">${records
      .map(
        ({ name, price }) =>
          `<row><name><![CDATA[${name}]]></name><price currency="GBP">${price}</price></row>`,
      )
      .join('')}</list>`,
  }),
)('the same offers come from %s', async (_, content) => {
  expect(await load(content)).toMatchObject({ refusal: null, skipped: [] });
  expect(await offers()).toMatchObject(expected);
});

test.each(['windows-1252', 'utf-16'])(
  '%s needs --encoding once, and UTF-8 may follow it',
  async (encoding) => {
    const bytes = iconv.encode(clean, encoding);
    expect((await load(bytes)).refusal.message).toContain(`--encoding ${encoding}`);
    await load(bytes, { encoding });
    expect((await load(bytes)).sources).toMatchObject([{ unchanged: 2 }]);
    expect((await load(clean)).sources).toMatchObject([{ unchanged: 2 }]);
    expect(await offers()).toMatchObject(expected);
  },
);

test('unknown columns are listed, --map names them loosely, and only that source remembers', async () => {
  const table = (price) => `Shop, Thing ,Price,Till amount\nNorth,Tea,9.00,${price}`;
  const noStore = { store: undefined };
  expect((await load(table('1.00'), noStore)).refusal.message).toMatch(
    /--map name=COLUMN.*Shop, Thing, Price/,
  );
  expect(
    (await load(table('1.00'), { map: { name: 'Thing', price: 'Cost' } })).refusal.message,
  ).toContain('no column "Cost"');

  await load(table('1.00'), { ...noStore, map: { name: 'THING', price: ' till_amount ' } });
  await load(table('1.10'), noStore);
  expect(await prices()).toEqual([['Tea', 110]]);
  expect((await load(table('1.00').replace('North', 'South'), noStore)).refusal.code).toBe(
    'missing-column',
  );
  expect((await load(table('1.00'), { ...noStore, ...thisWeek })).refusal.code).toBe(
    'missing-column',
  );
});

test('columns mapped by number lose no first row of a file without a header', async () => {
  await load('Jam,2.00\nTea,1.00', { map: { name: '1', price: '2' } });
  expect(await prices()).toEqual([
    ['Jam', 200],
    ['Tea', 100],
  ]);
});

test('columns that only resemble a field are left alone', async () => {
  const { files } = await load(
    'flyer_id,category name,store_id,cost price,price_from,name,price\n1,Tea,2,0.50,0.60,Tea,1.00',
  );
  expect(files[0].columns).toEqual({ name: 'name', price: 'price', category: 'category name' });
});

test("rows below a list of stores take their store's name", async () => {
  const stores = ['North', 'South'].map((name) => ({ name, offers: [{ name: 'Tea', price: 1 }] }));
  const report = await load(JSON.stringify({ stores }), { store: undefined });
  expect(report.sources).toMatchObject([{ store: 'North' }, { store: 'South' }]);
});

test("a shop export's sale price that has ended is not the shelf price", async () => {
  await load(
    'Name,Date sale price starts,Date sale price ends,Sale price,Regular price\nTea,2027-02-01,2027-02-07,3,4',
  );
  expect(await offers()).toMatchObject([
    { price: 300, validTo: '2027-02-07' },
    { price: 400, validTo: null },
  ]);
});

const merchant = (items) =>
  `<?xml version="1.0"?>\n<rss xmlns:g="http://base.google.com/ns/1.0"><channel><title>Shop</title>\n${items
    .map((item) => `<item>${item}</item>`)
    .join('\n')}</channel></rss>`;
const honey = `<g:id>1</g:id><title>Honig &amp; Wabe</title><g:price>15.00 EUR</g:price><g:unit_pricing_measure>500g</g:unit_pricing_measure><g:shipping><g:price>4.00 EUR</g:price></g:shipping>`;

test("a Merchant feed's sale price holds on its own days, until the feed drops it", async () => {
  const sale = `<g:sale_price>12.00 EUR</g:sale_price><g:sale_price_effective_date>2027-03-12T00:00+0100/2027-03-14T23:59+0100</g:sale_price_effective_date>`;
  const soldOut =
    '<title>Tee</title><g:price>2.00 EUR</g:price><g:availability>out_of_stock</g:availability>';
  const report = await load(merchant([honey + sale, soldOut]), german);
  expect(report.skipped).toMatchObject([{ line: 4, code: 'out-of-stock' }]);
  expect(await offers()).toMatchObject([
    { name: 'Honig & Wabe', price: 1500, unitPrice: 3000, validTo: null },
    { price: 1200, regularPrice: 1500, validFrom: '2027-03-12', validTo: '2027-03-14' },
  ]);

  await load(merchant([honey]), { now: noon('2027-03-11') });
  expect(await prices()).toEqual([['Honig & Wabe', 1500]]);
});

test('a tab-separated Merchant feed has its sale price at once, and quotes are just text', async () => {
  await load(
    'id\ttitle\tprice\tsale_price\n1\t"Best" Pizza 12"\t5.00 GBP\t4.00 GBP\n2\tTea\t1.00 GBP\t',
  );
  expect(await prices()).toEqual([
    ['"Best" Pizza 12"', 400],
    ['Tea', 100],
  ]);
});

test.each([
  ['name,price\nTea,1.00\n"Jam,2.', 'row 3 opens a quotation mark'],
  ['name;price\n"Jam;1.00\nTea;2.00\nPizza 12";3.00', 'encloses the rows up to line 4'],
  ['[{"name": "Tea", "price": 1}, {"na', 'is not valid JSON'],
  ['{"name": "Tea", "price": 1}\n{"na', 'line 2, is not valid JSON'],
  [merchant([honey, honey]).slice(0, -20), 'is not valid XML'],
  [`<!DOCTYPE a [<!ENTITY b "Tea">]><a><name>&b;</name><price>1</price></a>`, 'is not valid XML'],
  [workbook.subarray(0, 900), 'cannot be read as an XLSX workbook'],
  ['name,price,price\nTea,1.00,2.00', 'two columns called "price"'],
])('a damaged file gets a message that names the cause: %#', async (content, message) => {
  expect((await load(content)).refusal.message).toContain(message);
});

test('a CRLF that spans two 64 KB chunks counts as one line end', async () => {
  const padding = 'name,price,note\r\nTea,1.00,'.padEnd(2 ** 16 - 1, 'x');
  const report = await load(`${padding}\r\nJam,,`);
  expect(report.skipped).toMatchObject([{ line: 3 }]);
});

test('a quoted cell may contain line breaks and separators', async () => {
  await load('name,price\n"Apples, red\nclass 1, loose",2.00');
  expect(await prices()).toEqual([['Apples, red class 1, loose', 200]]);
});

test('a JSON file that starts with a comment is refused as invalid JSON', async () => {
  const report = await loadFiles({ 'week.json': `// Week 10\n${JSON.stringify(records)}` });
  expect(report.refusal.message).toContain('is not valid JSON');
});

test('a formula error in an XLSX price cell skips its row', async () => {
  const rows = [
    ['name', 'price', 'regular_price'],
    ['Tea', 1.5, 2],
  ];
  const parts = unzipSync(await writeWorkbook(rows).toBuffer());
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const errorCell = '<c r="B2" t="e"><v>#REF!</v></c>';
  parts[sheetPath] = strToU8(strFromU8(parts[sheetPath]).replace(/<c r="B2".*?<\/c>/, errorCell));

  const report = await load(zipSync(parts));

  expect(report.skipped).toMatchObject([{ line: 2, reason: 'price "#REF!" is not a price' }]);
});
