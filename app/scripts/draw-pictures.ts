// Draws assets/drawn: the app's icons from its logo, and an illustration for each kind of product.
// It also lists the pictures in assets/products for the bundler.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { iconNames } from '@grocery/core/matching/kinds';
import { icons as emoji } from '@iconify-json/fluent-emoji-flat';
import sharp from 'sharp';
import { categoryIcons } from '../src/offers/category-icons';

const folder = 'assets/drawn';
const cobalt = '#0B41CD';
const illustrationPx = 288;

async function drawIcons(): Promise<void> {
  const logo = await readFile('assets/logo.svg');
  await sharp(logo).resize(1024).flatten({ background: cobalt }).toFile(`${folder}/icon.png`);
  // Android shows only the middle two thirds of an adaptive icon.
  const margin = 152;
  await sharp(logo)
    .resize(1024 - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#0000' })
    .toFile(`${folder}/mark.png`);
}

async function drawIllustration(name: string): Promise<void> {
  const icon = emoji.icons[name];
  if (!icon) throw new Error(`Fluent Emoji has no picture named ${name}`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${illustrationPx}" height="${illustrationPx}" viewBox="0 0 32 32">${icon.body}</svg>`;
  await sharp(Buffer.from(svg)).webp({ quality: 85, effort: 2 }).toFile(`${folder}/${name}.webp`);
}

/** The source of a module that finds pictures by name, since Metro bundles only a literal path. */
function table(title: string, names: string[], pathOf: (name: string) => string): string {
  const entries = names.map(
    (name) => `  ${JSON.stringify(name)}: require(${JSON.stringify(pathOf(name))}),\n`,
  );
  return `export const ${title}: Record<string, number> = {\n${entries.join('')}};\n`;
}

async function main(): Promise<void> {
  const names = [...new Set([...iconNames(), ...Object.values(categoryIcons)])].sort();
  await mkdir(folder, { recursive: true });
  await Promise.all([drawIcons(), ...names.map(drawIllustration)]);
  await writeFile(
    `${folder}/illustrations.ts`,
    table('illustrations', names, (name) => `./${name}.webp`),
  );
  const fronts = (await readdir('assets/products')).filter((name) =>
    /\.(webp|png|jpe?g)$/.test(name),
  );
  await writeFile(
    `${folder}/product-pictures.ts`,
    table('productPictures', fronts, (name) => `../products/${name}`),
  );
}

void main();
