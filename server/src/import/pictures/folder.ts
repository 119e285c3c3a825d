import { realpath } from 'node:fs/promises';
import { isAbsolute, relative, resolve, sep } from 'node:path';
import { cannotRead, readBytes } from '../files/bytes';
import { Refused } from '../refusal';

/** Reads a file that a feed names, which neither `..` nor a link may lead out of its folder. */
export async function readBeside(
  folder: string | null,
  name: string,
  maxBytes: number,
): Promise<Buffer> {
  if (folder === null) return readBytes(name, maxBytes);
  const root = await realpath(folder);
  function inside(path: string): string {
    const way = relative(root, path);
    if (way.split(sep)[0] !== '..' && !isAbsolute(way) && !name.includes('://')) return path;
    throw new Refused(
      'outside-folder',
      `"${name}" is outside the feed's folder, so it is not read.`,
    );
  }
  const path = await realpath(inside(resolve(root, name))).catch((error: unknown) =>
    cannotRead(name, error),
  );
  return readBytes(inside(path), maxBytes, name);
}
