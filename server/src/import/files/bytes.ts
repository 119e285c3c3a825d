import { readFile, stat } from 'node:fs/promises';
import { overLimit } from '../limits';
import { messageOf, Refused } from '../refusal';

export function cannotRead(name: string, error: unknown): never {
  const reason = messageOf(error).replace(/^\w+: |, \w+ '.*$/g, '');
  throw new Refused('unreadable-file', `Cannot read ${name}: ${reason}.`);
}

/** Reads a file once, so that every pass sees the same bytes even if it is being replaced. */
export async function readBytes(path: string, maxBytes: number, name = path): Promise<Buffer> {
  const refuse = (error: unknown) => cannotRead(name, error);
  const stats = await stat(path).catch(refuse);
  if (!stats.isFile()) refuse('it is not a file');
  if (stats.size > maxBytes) throw overLimit(name, maxBytes, 'bytes');
  return readFile(path).catch(refuse);
}
