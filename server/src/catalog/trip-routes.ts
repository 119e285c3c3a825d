import { constants } from 'node:zlib';
import { candidatesFor } from '@grocery/core/trip/candidates';
import { compareBasket } from '@grocery/core/trip/compare';
import { comparisonSchema } from '@grocery/core/trip/comparison';
import {
  candidatesReplySchema,
  candidatesRequestSchema,
  compareRequestSchema,
} from '@grocery/core/wire/catalog';
import { preferencesIn } from '../accounts/preferences';
import type { Routes, Services } from '../http/routes';
import { readBasket } from '../shopper/read';
import type { Catalog } from './catalog';
import { sendComparison } from './comparison-json';

/** At the usual levels, compressing a comparison takes several times as long as making it. */
const quickCompression = {
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  zlibOptions: { level: 1 },
};

export function tripRoutes(app: Routes, { db, clock }: Services, catalog: Catalog): void {
  const preferencesOf = preferencesIn(db);

  app.post(
    '/compare-basket',
    {
      schema: {
        summary: 'Price a basket at each store',
        body: compareRequestSchema,
        response: { 200: comparisonSchema },
      },
      compress: quickCompression,
    },
    async ({ body, userId }, reply) => {
      const { locale, cardStoreIds } = body;
      const [preferences, items, indexes] = await Promise.all([
        locale && cardStoreIds ? { locale, cardStoreIds } : preferencesOf(userId),
        body.items ?? readBasket(db, userId).then((basket) => basket.items),
        catalog.indexes(body.storeIds),
      ]);
      const comparison = compareBasket(indexes, {
        items,
        locale: locale ?? preferences.locale,
        cardStoreIds: cardStoreIds ?? preferences.cardStoreIds,
        now: clock(),
        day: body.date,
      });
      return sendComparison(reply, comparison);
    },
  );

  app.post(
    '/candidates',
    {
      schema: {
        summary: 'The offers that one item could be swapped to at one store, best first',
        body: candidatesRequestSchema,
        response: { 200: candidatesReplySchema },
      },
    },
    async ({ body, userId }) => {
      const [{ locale, cardStoreIds }, indexes] = await Promise.all([
        preferencesOf(userId),
        catalog.indexes([body.storeId]),
      ]);
      const wish = { locale, hasCard: cardStoreIds.includes(body.storeId), ...body };
      const when = { now: clock(), day: body.date };
      return { candidates: indexes.flatMap((index) => candidatesFor(index, { ...wish, ...when })) };
    },
  );
}
