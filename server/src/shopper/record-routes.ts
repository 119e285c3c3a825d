import { applyEdit } from '@grocery/core/shopper/apply';
import { editSchema, type Edit } from '@grocery/core/shopper/edit';
import { collections, limits, profileSchema, recordsSchema } from '@grocery/core/shopper/records';
import {
  basketPutSchema,
  listPutSchema,
  profileReplySchema,
  watchedPutSchema,
} from '@grocery/core/wire/shopper';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { refuse, unauthorized } from '../http/refuse';
import { idParamsSchema, noContent, type Routes, type Services } from '../http/routes';
import { putBasketItem, putListEntry, putWatchedItem, type Put } from './put-edits';
import { readShopper } from './read';
import { lockShoppers, writeRecords } from './write';

const paths = { basket: '/basket-items', list: '/list-entries', watched: '/watched-items' };
const nouns = { basket: 'basket item', list: 'list entry', watched: 'watched item' };

const problems = {
  duplicate: [409, 'duplicate', 'The same term or offer is already there, under another id.'],
  limit: [
    409,
    'limit',
    `The limits are ${limits.basket} basket items, ${limits.list} list entries and ${limits.watched} watched items.`,
  ],
  gone: [404, 'not-found', 'There is no such record.'],
  invalid: [400, 'invalid-request', 'A new list entry needs an offerId or a snapshotName.'],
  'no-offer': [404, 'not-found', 'There is no such offer. To save it anyway, send a snapshotName.'],
} as const;

type Planned = Edit[] | keyof typeof problems;

/** One record at a time, for clients that do not keep an outbox. */
export function recordRoutes(app: Routes, { db, clock }: Services): void {
  async function edit(reply: FastifyReply, plan: (put: Put) => Planned | Promise<Planned>) {
    const { userId } = reply.request;
    const now = clock();
    const refusal = await db.transaction(async (tx) => {
      await lockShoppers(tx, [userId]);
      const shopper = await readShopper(tx, userId, now);
      if (!shopper) return 'no-account';
      let { records } = shopper;
      const edits = await plan({ tx, records, now });
      if (typeof edits === 'string') return edits;
      for (const one of edits) {
        const applied = applyEdit(records, editSchema.parse(one));
        if (applied.refusal) return applied.refusal;
        records = applied.records;
      }
      await writeRecords(tx, shopper, records, now);
      return null;
    });
    if (refusal === null) return reply.code(204).send();
    if (refusal === 'no-account') return unauthorized(reply);
    const [status, code, message] = problems[refusal];
    return refuse(reply, status, { code, message });
  }

  app.get(
    '/profile',
    { schema: { summary: 'The profile', response: { 200: profileReplySchema } } },
    async ({ userId }, reply) => {
      const shopper = await readShopper(db, userId, clock());
      if (!shopper) return unauthorized(reply);
      return { ...shopper.records.profile, id: userId, createdAt: shopper.createdAt };
    },
  );

  app.patch(
    '/profile',
    {
      schema: {
        summary: 'Change some fields of the profile',
        body: profileSchema.partial(),
        response: noContent,
      },
    },
    ({ body }, reply) => edit(reply, () => [{ type: 'profile', changes: body }]),
  );

  const byId = { params: idParamsSchema, response: noContent };

  for (const name of collections) {
    const response = { 200: z.object({ items: recordsSchema.shape[name] }) };
    app.get(
      paths[name],
      { schema: { summary: `Every ${nouns[name]}, in order`, response } },
      async ({ userId }, reply) => {
        const shopper = await readShopper(db, userId, clock());
        return shopper ? { items: shopper.records[name] } : unauthorized(reply);
      },
    );

    app.delete(
      `${paths[name]}/:id`,
      { schema: { summary: `Remove a ${nouns[name]}, if it is there`, ...byId } },
      ({ params }, reply) => edit(reply, () => [{ type: 'remove', in: name, id: params.id }]),
    );
  }

  app.put(
    `${paths.basket}/:id`,
    { schema: { summary: 'Add or change a basket item', body: basketPutSchema, ...byId } },
    ({ params, body }, reply) => edit(reply, (put) => putBasketItem(put, params.id, body)),
  );

  app.put(
    `${paths.list}/:id`,
    { schema: { summary: 'Add or change a list entry', body: listPutSchema, ...byId } },
    ({ params, body }, reply) => edit(reply, (put) => putListEntry(put, params.id, body)),
  );

  app.put(
    `${paths.watched}/:id`,
    { schema: { summary: 'Add or change a watched item', body: watchedPutSchema, ...byId } },
    ({ params, body }, reply) => edit(reply, (put) => putWatchedItem(put, params.id, body)),
  );
}
