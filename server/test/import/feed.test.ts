import { mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { format } from 'prettier';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { feedSchema } from '../../src/import/feed/schema';
import { importFiles } from '../../src/import/import-files';
import { undoImport } from '../../src/import/undo';
import { aPicture } from '../support/offers';
import { noon, thisWeek, useCatalog } from './support';

const { database, load, loadFiles, offers, prices, stores, query } = useCatalog();

const png = (width, height, colour) =>
  sharp(Buffer.from(aPicture(width, height, colour)))
    .png()
    .toBuffer();
const pictures = {
  'logo.svg': aPicture(10, 10),
  'wide.png': await png(3000, 300),
  'small.png': await png(40, 20, 'red'),
};
const tea = { id: 'T', name: 'Tea', price: 1.5 };
const jam = { id: 'J', name: 'Jam', image: 'small.png' };
const hotspots = [
  { offer: 'T', x: 300, y: 150, w: 600, h: 75 },
  { offer: 'J', x: 1500, y: 0, w: 1510, h: 300 },
];
const flyer = {
  valid_from: '2027-03-08',
  valid_to: '2027-03-14',
  offers: [tea, jam],
  pages: [{ image: 'wide.png', unit: 'pixel', hotspots }],
};
const feedOf = (store) => JSON.stringify({ feed: 1, stores: [{ name: 'Corner Shop', ...store }] });
const loadFeed = (store, files = {}, options = {}) =>
  loadFiles({ 'feed.json': feedOf(store), ...pictures, ...files }, options);
const pages = () =>
  query(
    'select p.* from flyer_pages p join flyers f on f.id = flyer_id order by valid_from, index',
  );
const pictureAt = async (url) =>
  sharp((await query("select webp from pictures where '/pictures/' || name = $1", [url]))[0].webp);

test('a feed brings a store, its logo and branches, and a flyer with hotspots', async () => {
  const store = {
    locale: 'de-AT',
    logo: 'logo.svg',
    branches: [{ lat: 48.2, lng: 16.4 }],
    flyers: [flyer],
  };
  await loadFeed(store);

  const [saved] = await stores();
  const [page] = await pages();
  const [jamOffer, teaOffer] = await offers();
  expect(saved).toMatchObject({
    currency: 'EUR',
    timeZone: 'Europe/Vienna',
    branches: store.branches,
  });
  expect(teaOffer).toMatchObject({ price: 150, flyerId: page.flyer_id, ...thisWeek });
  expect(page.hotspots).toEqual([
    { offerId: teaOffer.id, x: 0.1, y: 0.5, w: 0.2, h: 0.25 },
    { offerId: jamOffer.id, x: 0.5, y: 0, w: 0.5, h: 1 },
  ]);
  const urls = [saved.logoUrl, page.image_url, page.thumbnail_url, jamOffer.imageUrl];
  const widths = urls.map(async (url) => (await (await pictureAt(url)).metadata()).width);
  expect(await Promise.all(widths)).toEqual([256, 2400, 480, 40]);

  expect((await loadFeed(store)).sources).toMatchObject([{ unchanged: 2, flyers: 1 }]);
  expect([await stores(), await pages()]).toEqual([[saved], [page]]);
});

function aPdf(colours) {
  const pageObjects = colours.flatMap((colour, at) => {
    const drawing = `${colour} rg 0 0 100 20 re f 0 g BT /F 12 Tf 120 5 Td (Tea) Tj ET`;
    return [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 200 20] /Contents ${4 + 2 * at} 0 R /Resources << /Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>`,
      `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
    ];
  });
  const kids = colours.map((_, at) => `${3 + 2 * at} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${kids}] /Count ${colours.length} >>`,
    ...pageObjects,
  ];
  return `%PDF-1.4\n${objects.map((body, at) => `${at + 1} 0 obj\n${body}\nendobj\n`).join('')}trailer\n<< /Root 1 0 R >>\n%%EOF`;
}

test("a PDF's pages are drawn in order, text included, with hotspots in its points", async () => {
  const second = { unit: 'pixel', hotspots: [{ offer: 'T', x: 100, y: 0, w: 100, h: 10 }] };
  await loadFeed(
    { flyers: [{ ...flyer, pdf: 'week.pdf', pages: [{}, second] }] },
    { 'week.pdf': aPdf(['1 0 0', '0 0 1']) },
  );

  const [, back] = await pages();
  expect(back).toMatchObject({
    width_px: 2400,
    height_px: 240,
    hotspots: [{ x: 0.5, w: 0.5, h: 0.5 }],
  });
  const half = async (left) =>
    sharp(
      await (
        await pictureAt(back.image_url)
      )
        .extract({ left, top: 0, width: 1100, height: 240 })
        .toBuffer(),
    ).stats();
  expect((await half(0)).dominant).toEqual({ r: 8, g: 8, b: 248 });
  expect((await half(1300)).channels[2].min).toBeLessThan(50);
});

test("a flyer's pages and its table of offers may come in either order", async () => {
  await load('name,price\nTea,1.50', thisWeek);
  await loadFiles(pictures, { files: ['small.png', 'wide.png'], ...thisWeek });
  expect(await prices()).toEqual([['Tea', 150]]);
  await load('name,price\nTea,1.40', thisWeek);
  expect(await pages()).toMatchObject([{ width_px: 40 }, { width_px: 2400 }]);
});

test('a withdrawn offer takes its hotspot with it', async () => {
  await loadFeed({ flyers: [flyer] });
  await load('id,name,price\nT,Tea,1.40', thisWeek);
  const [offer] = await offers();
  expect(await pages()).toMatchObject([
    { flyer_id: offer.flyerId, hotspots: [{ offerId: offer.id }] },
  ]);
});

test('undo brings back a replaced flyer with its pictures, and long-ended ones are pruned', async () => {
  await loadFeed({ flyers: [flyer] });
  const before = [await pages(), await offers()];
  await loadFeed({
    flyers: [{ ...flyer, title: 'Wrong', offers: [tea], pages: [{ image: 'small.png' }] }],
  });
  expect(await pages()).toMatchObject([{ width_px: 40 }]);
  await loadFeed({ branches: [] });

  await undoImport(database().db, 'Corner Shop');
  expect([await pages(), await offers()]).toEqual(before);
  expect(await (await pictureAt(before[0][0].image_url)).metadata()).toMatchObject({
    format: 'webp',
  });

  await load('name,price\nMilk,1.00', { now: noon('2027-05-01') });
  expect([await pages(), await query('select name from pictures')]).toEqual([[], []]);
});

test.each([
  [{ pages: [{ image: 'wide.png', hotspots }] }, 'give the page "unit": "pixel"'],
  [
    { offers: [tea] },
    'stores[0].flyers[0].pages[0].hotspots[1]: the flyer has no offer with the id "J"',
  ],
  [{ pages: [{ image: 'lost.png' }] }, 'Cannot read lost.png: no such file'],
  [{ pages: [{ image: 'feed.json' }] }, 'cannot be read as a picture'],
  [{ pages: [], pdf: 'small.png' }, 'cannot be read as a PDF'],
  [{ validTo: '2027-03-14' }, 'Unrecognized key: "validTo"'],
])('a faulty flyer publishes nothing: %#', async (fault, message) => {
  const report = await loadFeed({ flyers: [{ ...flyer, ...fault }] });
  expect(report.refusal.message).toContain(message);
  expect([await stores(), await query('select name from pictures')]).toEqual([[], []]);
});

test('a feed reads no file outside its folder, by path, by link or from an SVG', async () => {
  const root = await mkdtemp(join(tmpdir(), 'grocery-folder-'));
  onTestFinished(() => rm(root, { recursive: true }));
  const outside = join(root, 'private.png');
  await writeFile(outside, pictures['small.png']);
  await mkdir(join(root, 'feed'));
  await symlink(outside, join(root, 'feed/link.png'));
  const drawnIn = aPicture(9, 9, 'blue').replace(
    '</svg>',
    `<image href="file://${outside}" width="9" height="9"/></svg>`,
  );
  await writeFile(join(root, 'feed/logo.svg'), drawnIn);
  async function loadFromFolder(store) {
    await writeFile(join(root, 'feed/feed.json'), feedOf(store));
    return importFiles(database().db, [join(root, 'feed/feed.json')], {}, () => new Date());
  }

  for (const path of ['../private.png', outside, 'link.png', `file://${outside}`]) {
    expect((await loadFromFolder({ logo: path })).refusal.code).toBe('outside-folder');
    await loadFromFolder({ offers: [{ ...tea, image: path }] });
    expect(await offers()).toMatchObject([{ imageUrl: null }]);
  }
  await loadFromFolder({ logo: 'logo.svg' });
  const [red] = (await (await pictureAt((await stores())[0].logoUrl)).stats()).channels;
  expect(red.max).toBeLessThan(20);
});

test('the published JSON Schema is current, and the documented example is valid', async () => {
  const schema = JSON.stringify(z.toJSONSchema(feedSchema, { io: 'input' }));
  await expect(await format(schema, { parser: 'json', printWidth: 100 })).toMatchFileSnapshot(
    '../../../docs/feed.schema.json',
  );

  const page = await readFile(new URL('../../../docs/feed.md', import.meta.url), 'utf8');
  expect(feedSchema.safeParse(JSON.parse(/```json(.*?)```/s.exec(page)[1])).error).toBeUndefined();
});
