import { editSchema, refusalCodeSchema } from '@grocery/core/shopper/edit';
import { collections, noRecords, recordsSchema } from '@grocery/core/shopper/records';
import { accountSchema } from '@grocery/core/wire/accounts';
import { z } from 'zod';

/**
 * The first turns format 1 into format 2, and so on. Any change to the schemas of records or edits
 * that a stored document would not meet needs one, which must carry the outbox along too.
 */
const migrations: ((document: object) => object)[] = [];
const format = migrations.length + 1;

const refusalSchema = z.object({
  code: refusalCodeSchema,
  in: z.enum([...collections, 'profile']),
  /** The term or the product's name. */
  name: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;

const queuedSchema = z.object({ number: z.int(), edit: editSchema, name: z.string() });
export type Queued = z.infer<typeof queuedSchema>;

const documentSchema = z.object({
  format: z.literal(format),
  deviceId: z.guid(),
  /** Whose records these are. Null until the server has heard of them. */
  account: accountSchema.nullable(),
  /** The account's session has ended, and she has not yet said what becomes of the records. */
  expired: z.boolean(),
  revision: z.int().nullable(),
  confirmed: recordsSchema,
  lastNumber: z.int(),
  outbox: z.array(queuedSchema),
  /** The server's refusals that she has not been shown. */
  refusals: z.array(refusalSchema),
  /** The push token that this phone gave the profile. */
  pushToken: z.string().nullable(),
});
export type ShopperDocument = z.infer<typeof documentSchema>;

export function emptyDocument(deviceId: string): ShopperDocument {
  return {
    format,
    deviceId,
    account: null,
    expired: false,
    revision: null,
    confirmed: noRecords,
    lastNumber: 0,
    outbox: [],
    refusals: [],
    pushToken: null,
  };
}

const anyFormatSchema = z.looseObject({ format: z.int().min(1) });

export function readDocument(text: string): ShopperDocument | 'newer' | 'unreadable' {
  try {
    const stored = anyFormatSchema.parse(JSON.parse(text));
    if (stored.format > format) return 'newer';
    const migrated = migrations
      .slice(stored.format - 1)
      .reduce<object>((document, migrate) => migrate(document), stored);
    return documentSchema.parse({ ...migrated, format });
  } catch {
    return 'unreadable';
  }
}
