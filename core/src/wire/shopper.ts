import { z } from 'zod';
import { deltaSchema } from '../shopper/delta';
import { changeSchemas, editSchema, refusalCodeSchema } from '../shopper/edit';
import { idSchema, instantSchema } from '../shopper/fields';
import { profileSchema, recordsSchema } from '../shopper/records';
import { accountSchema } from './accounts';

export const maxEditsPerSync = 100;

const numberSchema = z.int().min(1).describe('Rises with each edit made on one device.');

export const syncRequestSchema = z.object({
  deviceId: idSchema,
  revision: z.int().nullable().describe('Of the records that the device has; null for none.'),
  edits: z
    .array(
      z.object({
        number: numberSchema,
        // One malformed edit is refused by itself, and does not hold up the batch.
        edit: editSchema.nullable().catch(null),
      }),
    )
    .max(maxEditsPerSync),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncReplySchema = z.object({
  account: accountSchema,
  revision: z.int(),
  refusals: z
    .array(z.object({ number: numberSchema, code: refusalCodeSchema.catch('invalid') }))
    .describe('Every other edit of the request has been applied, now or earlier.'),
  delta: deltaSchema.optional().describe('What changed since the revision in the request.'),
  records: recordsSchema.optional().describe('Everything, for a device that is further behind.'),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

export const dataExportSchema = recordsSchema.extend({
  exportedAt: instantSchema,
  account: accountSchema.extend({ createdAt: instantSchema }),
});
export type DataExport = z.infer<typeof dataExportSchema>;

export const profileReplySchema = profileSchema.extend({ id: idSchema, createdAt: instantSchema });

// In a PUT, a field that is left out keeps its value, or takes its default in a new record.

export const basketPutSchema = changeSchemas.basket.required({ term: true });

export const watchedPutSchema = changeSchemas.watched.required({ term: true });

export const listPutSchema = changeSchemas.list
  .omit({ details: true, store: true })
  .describe(
    'An `offerId` alone takes the snapshot from the offer. A `snapshotName` alone makes a plain item.',
  );
export type ListPut = z.infer<typeof listPutSchema>;
