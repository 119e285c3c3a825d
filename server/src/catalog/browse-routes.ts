import { offersPage } from '@grocery/core/browse/offers-page';
import { themesOnOffer } from '@grocery/core/browse/themes';
import { flyerSchema } from '@grocery/core/catalog/flyer';
import { offerSchema } from '@grocery/core/catalog/offer';
import * as wire from '@grocery/core/wire/catalog';
import { preferencesIn } from '../accounts/preferences';
import { notFound } from '../http/refuse';
import { idParamsSchema, type Routes, type Services } from '../http/routes';
import type { Catalog } from './catalog';
import { findFlyer, listFlyers } from './flyers';
import { findOffer, offersOfFlyer, priceHistory } from './offers';
import { searchStores } from './search';
import { listStores } from './stores';

export function offerRoutes(app: Routes, { db, clock }: Services, catalog: Catalog): void {
  const preferencesOf = preferencesIn(db);
  const localeOf = async (userId: string) => (await preferencesOf(userId)).locale;

  app.get(
    '/stores',
    {
      schema: { summary: 'The active stores, by name', response: { 200: wire.storesReplySchema } },
    },
    async () => ({ stores: await listStores(db) }),
  );

  app.get(
    '/offers',
    {
      schema: {
        summary: 'A page of running offers: the best deals first or, with a term, its best matches',
        querystring: wire.offersQuerySchema,
        response: { 200: wire.offersPageSchema },
      },
    },
    async ({ query, userId }) => {
      const [locale, indexes] = await Promise.all([
        query.locale ?? localeOf(userId),
        catalog.indexes(query.storeIds),
      ]);
      return offersPage(indexes, { ...query, locale, now: clock(), day: query.date });
    },
  );

  app.get(
    '/themes',
    {
      schema: {
        summary: 'The shopping themes that some running offer has',
        querystring: wire.storesQuerySchema,
        response: { 200: wire.themesReplySchema },
      },
    },
    async ({ query }) => {
      const indexes = await catalog.indexes(query.storeIds);
      return { themes: themesOnOffer(indexes, { now: clock(), day: query.date }) };
    },
  );

  app.get(
    '/search',
    {
      schema: {
        summary: 'The running offers that have the words, the thing itself first',
        querystring: wire.searchQuerySchema,
        response: { 200: wire.offersReplySchema },
      },
    },
    async ({ query, userId }) => {
      const [locale, stores] = await Promise.all([
        query.locale ?? localeOf(userId),
        catalog.stores(query.storeIds),
      ]);
      const search = { query: query.q, locale, limit: query.limit, now: clock(), day: query.date };
      return { offers: await searchStores(db, stores, search) };
    },
  );

  app.get(
    '/offers/:id',
    { schema: { summary: 'One offer', params: idParamsSchema, response: { 200: offerSchema } } },
    async ({ params }, reply) => (await findOffer(db, params.id)) ?? notFound(reply, 'offer'),
  );

  app.get(
    '/offers/:id/history',
    {
      schema: {
        summary: "The known prices of an offer's product",
        params: idParamsSchema,
        response: { 200: wire.historyReplySchema },
      },
    },
    async ({ params }, reply) => {
      const periods = await priceHistory(db, params.id);
      return periods ? { periods } : notFound(reply, 'offer');
    },
  );
}

export function flyerRoutes(app: Routes, { db, clock }: Services, catalog: Catalog): void {
  app.get(
    '/flyers',
    {
      schema: {
        summary: 'The current and coming flyers',
        querystring: wire.storesQuerySchema,
        response: { 200: wire.flyersReplySchema },
      },
    },
    async ({ query }) => {
      const states = await catalog.states(query.storeIds);
      return { flyers: await listFlyers(db, states, { now: clock(), day: query.date }) };
    },
  );

  app.get(
    '/flyers/:id',
    { schema: { summary: 'One flyer', params: idParamsSchema, response: { 200: flyerSchema } } },
    async ({ params }, reply) => (await findFlyer(db, params.id)) ?? notFound(reply, 'flyer'),
  );

  app.get(
    '/flyers/:id/offers',
    {
      schema: {
        summary: "A flyer's offers",
        params: idParamsSchema,
        response: { 200: wire.offersReplySchema },
      },
    },
    async ({ params }, reply) => {
      const flyer = await findFlyer(db, params.id);
      return flyer ? { offers: await offersOfFlyer(db, flyer) } : notFound(reply, 'flyer');
    },
  );
}
