import { z } from 'zod';

export const maxTermLength = 60;
export const maxQuantity = 99;
export const maxStores = 100;

/** In lower case, as PostgreSQL gives it back. */
export const idSchema = z.guid().toLowerCase();

/** One tidy line. PostgreSQL cannot hold a NUL or half an emoji, which pasted text may have. */
export function lineSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim())
    .max(maxLength);
}

export const termSchema = lineSchema(maxTermLength).min(1);
export const quantitySchema = z.int().min(1).max(maxQuantity);

export const localeSchema = z
  .string()
  .max(35)
  .regex(/^[A-Za-z]{2,3}([-_][A-Za-z\d]+)*$/);

export const storeIdsSchema = z
  .array(idSchema)
  .max(maxStores)
  .overwrite((ids) => [...new Set(ids)]);

/** Always as `toISOString` writes it, so that instants compare as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => new Date(text).toISOString())
  .regex(/^[1-9]/);
