import { z } from 'zod';
import { idSchema } from './fields';
import {
  basketItemSchema,
  byStoreSchema,
  collections,
  listEntrySchema,
  profileSchema,
  watchedItemSchema,
  type Collections,
} from './records';

/** What a phone says of a new record. The rest is the server's. */
const drafts = {
  basket: basketItemSchema.omit({ twinIds: true }),
  list: listEntrySchema.omit({ twinIds: true }),
  watched: watchedItemSchema.omit({ twinIds: true, lastMatchAt: true, news: true }),
};
export type DraftOf = { [Name in keyof typeof drafts]: z.infer<(typeof drafts)[Name]> };

export const changeSchemas = {
  basket: drafts.basket
    .omit({ id: true })
    .extend({
      swaps: byStoreSchema(idSchema.nullable()).describe('Only these stores change; null clears.'),
    })
    .partial(),
  list: drafts.list.omit({ id: true }).partial(),
  watched: drafts.watched.omit({ id: true }).partial(),
};
export type ChangesOf = {
  [Name in keyof typeof changeSchemas]: z.infer<(typeof changeSchemas)[Name]>;
};

const add = { type: z.literal('add') };
const change = { type: z.literal('change'), id: idSchema };

/** An edit carries only what changed, so two phones that change different things both win. */
export const editSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('profile'), changes: profileSchema.partial() }),
  z.discriminatedUnion('in', [
    z.object({ ...add, in: z.literal('basket'), record: drafts.basket }),
    z.object({ ...add, in: z.literal('list'), record: drafts.list }),
    z.object({ ...add, in: z.literal('watched'), record: drafts.watched }),
  ]),
  z.discriminatedUnion('in', [
    z.object({ ...change, in: z.literal('basket'), changes: changeSchemas.basket }),
    z.object({ ...change, in: z.literal('list'), changes: changeSchemas.list }),
    z.object({ ...change, in: z.literal('watched'), changes: changeSchemas.watched }),
  ]),
  z.object({ type: z.literal('remove'), in: z.enum(collections), id: idSchema }),
]);
export type Edit = z.infer<typeof editSchema>;

export function editsToRecreate({ basket = [], list = [], watched = [] }: Partial<Collections>) {
  return [
    ...basket.map((record): Edit => ({ type: 'add', in: 'basket', record })),
    ...list.map((record): Edit => ({ type: 'add', in: 'list', record })),
    ...watched.map((record): Edit => ({ type: 'add', in: 'watched', record })),
  ];
}

/** `gone`: the record was removed elsewhere. `invalid`: a value is out of range. */
export const refusalCodeSchema = z.enum(['duplicate', 'limit', 'gone', 'invalid']);
export type RefusalCode = z.infer<typeof refusalCodeSchema>;
