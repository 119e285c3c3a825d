import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { pictures } from '../../catalog/tables';
import { limits, overLimit } from '../limits';
import { messageOf, Refused } from '../refusal';
import type { Session } from '../transaction';
import { picturesRoute } from './address';
import { readBeside } from './folder';

/** A page is twice a phone's width in pixels, so that its small print can be zoomed into. */
export const pictureSizes = {
  page: { width: 2400, height: 9600, quality: 76 },
  thumbnail: { width: 480, height: 1920, quality: 70 },
  product: { width: 640, height: 640, quality: 80 },
  logo: { width: 256, height: 256, quality: 90 },
};

export interface Original {
  name: string;
  /** Equal for equal pictures, so that one which is stored already is not made again. */
  fingerprint: string;
  /** Upright, in the pixels or points that hotspots are measured in. */
  width: number;
  height: number;
  isVector: boolean;
  bytes: () => Promise<Buffer>;
}

export function fingerprintOf(content: Buffer | string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 32);
}

/** Loaded on demand, since most imports have no pictures. */
async function loadSharp() {
  return (await import('sharp')).default;
}

function refusePicture(name: string) {
  return (error: unknown): never => {
    const [reason = ''] = messageOf(error).split('\n');
    throw new Refused('bad-picture', `${name} cannot be read as a picture: ${reason}.`);
  };
}

export async function openPicture(folder: string | null, name: string): Promise<Original> {
  const bytes = await readBeside(folder, name, limits.pictureBytes);
  const sharp = await loadSharp();
  // From bytes, not a path: that way an SVG has no folder from which to draw in other files.
  const { autoOrient, format } = await sharp(bytes.length > 0 ? bytes : Buffer.alloc(1), {
    limitInputPixels: false,
  })
    .metadata()
    .catch(refusePicture(name));
  if (autoOrient.width * autoOrient.height > limits.picturePixels) {
    throw overLimit(name, limits.picturePixels, 'pixels');
  }
  return {
    ...autoOrient,
    name,
    fingerprint: fingerprintOf(bytes),
    isVector: format === 'svg',
    bytes: () => Promise.resolve(bytes),
  };
}

/** Stores a picture at a phone's size, in the database so that any instance can serve it. */
export async function savePicture(
  tx: Session,
  storeId: string,
  original: Original,
  use: keyof typeof pictureSizes,
): Promise<{ url: string; widthPx: number; heightPx: number }> {
  const { width, height, quality } = pictureSizes[use];
  const name = `${fingerprintOf([storeId, original.fingerprint, width, height, quality].join())}.webp`;
  const url = picturesRoute + name;
  const [known] = await tx
    .select({ widthPx: pictures.widthPx, heightPx: pictures.heightPx })
    .from(pictures)
    .where(eq(pictures.name, name));
  if (known) return { url, ...known };

  const sharp = await loadSharp();
  const { data, info } = await sharp(await original.bytes(), { autoOrient: true })
    .resize({ width, height, fit: 'inside', withoutEnlargement: !original.isVector })
    .webp({ quality, effort: 3 })
    .toBuffer({ resolveWithObject: true })
    .catch(refusePicture(original.name));
  const size = { widthPx: info.width, heightPx: info.height };
  await tx.insert(pictures).values({ name, storeId, webp: data, ...size });
  return { url, ...size };
}
