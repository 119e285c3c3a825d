import { classify } from '@grocery/core/matching/classify';
import { iconOf } from '@grocery/core/matching/kinds';
import { icons as emoji } from '@iconify-json/fluent-emoji-flat';
import { letters, widthOf, wrap } from './lettering';
import { pounds, type Priced } from './prices';
import { type SampleStore, storeSettings } from './stores';

const page = { width: 1000, height: 1500 };
const [ink, grey, yellow] = ['#1B1B1F', '#5A5A63', '#FFD21E'];

/** A lead deal across the page, then two columns. */
const boxes = [
  { x: 30, y: 220, w: 940, h: 350 },
  ...[590, 875, 1160].flatMap((y) => [30, 510].map((x) => ({ x, y, w: 460, h: 265 }))),
];

const svg = (width: number, height: number, body: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;

export function drawLogo({ colour, emblem }: SampleStore): string {
  return svg(
    300,
    300,
    `<rect width="300" height="300" fill="${colour}"/><path transform="scale(3)" fill="#fff" d="${emblem}"/>`,
  );
}

function picture(name: string, x: number, y: number, size: number): string {
  const { kinds } = classify(
    { name, brand: null, keywords: [], category: null },
    storeSettings.locale,
  );
  const body = emoji.icons[iconOf(kinds) ?? 'shopping-bags']?.body ?? '';
  return `<g transform="translate(${x} ${y}) scale(${size / 32})">${body}</g>`;
}

function priceFlash({ pence, wasPence, cardPence, promotion }: Priced, colour: string): string {
  const figure = promotion ?? pounds(cardPence ?? pence);
  const size = promotion ? 38 : 60;
  const width = widthOf(figure, size) + 32;
  const terms = wasPence
    ? `was ${pounds(wasPence)}`
    : `${pounds(pence)} ${promotion ? 'each' : 'without card'}`;
  return `${letters(terms, { x: 0, y: -84, size: 22, fill: grey, anchor: 1 })}
    <g transform="rotate(-3)">
      <rect x="${-width}" y="-74" width="${width}" height="70" rx="10" fill="${wasPence ? colour : yellow}"/>
      ${letters(figure, { x: -16, y: -39 + size * 0.34, size, fill: wasPence ? '#fff' : ink, anchor: 1 })}
    </g>`;
}

/** Drawn 265 high, and as wide as its box allows. */
function tile(deal: Priced, width: number, colour: string): string {
  const { name, brand, size } = deal.product;
  const isLead = width > 500;
  const left = isLead ? 300 : 205;
  const nameSize = isLead ? 36 : 26;
  const lines = wrap(name, nameSize, width - left - 16);
  const lineAt = (index: number) => 14 + (index + 1) * nameSize * 1.12;
  return `<rect width="${width}" height="265" rx="16" fill="#fff"/>
    ${isLead ? picture(name, 36, 20, 225) : picture(name, 16, 46, 172)}
    ${lines.map((line, index) => letters(line, { x: left, y: lineAt(index), size: nameSize, fill: ink })).join('')}
    ${letters([brand, size].filter(Boolean).join(', '), { x: left, y: lineAt(lines.length - 1) + 27, size: 20, fill: grey })}
    <g transform="translate(${width - 18} 246)">${priceFlash(deal, colour)}</g>`;
}

interface PageContent {
  title: string;
  days: string;
  number: number;
  deals: Priced[];
}

/** A flyer's page, with where each deal lies on it in pixels. */
export function drawPage(store: SampleStore, { title, days, number, deals }: PageContent) {
  const placed = boxes.flatMap((box, index) => (deals[index] ? [{ box, deal: deals[index] }] : []));
  const tiles = placed.map(({ box: { x, y, w, h }, deal }) => {
    const scale = h / 265;
    return `<g transform="translate(${x} ${y}) scale(${scale})">${tile(deal, w / scale, store.colour)}</g>`;
  });
  const body = `<rect width="100%" height="100%" fill="${store.paper}"/>
    <path d="M0 0H1000V300L0 380Z" fill="${store.colour}"/>
    <path transform="translate(14 12) scale(1.25)" fill="#fff" d="${store.emblem}"/>
    ${letters(store.name, { x: 140, y: 102, size: 76, fill: '#fff' })}
    ${letters(title, { x: 34, y: 184, size: 48, fill: yellow })}
    ${letters(days, { x: 968, y: 184, size: 32, fill: '#fff', anchor: 1 })}
    ${tiles.join('')}
    ${letters(store.slogan, { x: 34, y: 1472, size: 28, fill: store.colour })}
    ${letters(String(number), { x: 966, y: 1472, size: 28, fill: store.colour, anchor: 1 })}`;
  return {
    picture: svg(page.width, page.height, body),
    hotspots: placed.map(({ box, deal }) => ({ offer: deal.product.id, ...box })),
  };
}
