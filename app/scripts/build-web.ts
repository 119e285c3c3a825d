// Builds the web app into dist, or into the folder that is named.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import sharp from 'sharp';
import { expo } from '../app.json';
import { writeServiceWorker } from './service-worker';

const folder = process.argv[2] ?? 'dist';

function exportBundle(): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', folder],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

async function writeManifest(): Promise<void> {
  const icons = await Promise.all(
    [192, 512].map(async (sizePx) => {
      const src = `/icon-${sizePx}.png`;
      await sharp(expo.icon).resize(sizePx).toFile(join(folder, src));
      return { src, sizes: `${sizePx}x${sizePx}`, type: 'image/png' };
    }),
  );
  const manifest = {
    name: expo.name,
    short_name: 'Grocery Deals',
    start_url: '/',
    display: 'standalone',
    theme_color: expo.web.themeColor,
    background_color: expo.web.themeColor,
    icons,
  };
  await writeFile(join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));
}

async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, brotliOptions));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

async function main(): Promise<void> {
  console.log('Building the web app…');
  exportBundle();
  await writeManifest();
  await writeServiceWorker(folder);
  const names = await readdir(folder, { recursive: true });
  const compressible = names.filter((name) => /\.(js|css|html|ttf)$/.test(name));
  await Promise.all(compressible.map((name) => precompress(join(folder, name))));
  console.log(`The web app is in ${folder}.`);
}

void main();
