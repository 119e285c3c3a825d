import { storeCopyVersion } from '@grocery/core/browse/store-copy';
import { copyReplySchema } from '@grocery/core/wire/catalog';
import { z } from 'zod';

const copyStart = `,"copy":{"version":${storeCopyVersion},`;
/** Closes the last column's array, that column, `columns`, `copy` and the reply. */
const copyEnd = ']}}}}';
const headSchema = copyReplySchema.omit({ copy: true });

/**
 * A store's copy as the server wrote it. Parsing megabytes would stall the screen, so only the
 * fields before the copy are read. That is enough to refuse a proxy's page or another version.
 * `copyEnd` detects a truncated body: on Android, Expo's `Response.text()` resolves with the bytes
 * received so far when the connection drops.
 */
export const copyTextSchema = z
  .string()
  .includes(copyStart)
  .endsWith(copyEnd)
  .transform((text) => {
    const head: unknown = JSON.parse(`${text.slice(0, text.indexOf(copyStart))}}`);
    return { ...headSchema.parse(head), text };
  });
export type CopyText = z.infer<typeof copyTextSchema>;
