import { flyerSchema } from '@grocery/core/catalog/flyer';
import { offerSchema } from '@grocery/core/catalog/offer';
import { comparisonSchema } from '@grocery/core/trip/comparison';
import { sessionSchema, verifyReplySchema } from '@grocery/core/wire/accounts';
import * as catalog from '@grocery/core/wire/catalog';
import { dataExportSchema, syncReplySchema } from '@grocery/core/wire/shopper';
import { z } from 'zod';
import type { Api, Call } from './api';
import { copyTextSchema } from './copy-text';
import { request, type Link, type Query } from './request';

const noContent = z.null();
/** A large store's copy is a megabyte or so, and the signal may be weak. */
const asDownload = { timeoutMs: 120_000, unparsed: true };

export function createHttpApi(link: Link): Api {
  const post =
    <Value>(path: string, reply: z.ZodType<Value>): Call<object, Value> =>
    (token, body, options) =>
      request(link, { method: 'POST', path, token, body, reply, ...options });
  const get =
    <Value>(path: string, reply: z.ZodType<Value>): Call<Query, Value> =>
    (token, query, options) =>
      request(link, { path, token, query, reply, ...options });
  const getOne =
    <Value>(
      pattern: string,
      reply: z.ZodType<Value>,
      manner?: typeof asDownload,
    ): Call<string, Value> =>
    (token, id, options) => {
      const path = pattern.replace(':id', encodeURIComponent(id));
      return request(link, { path, token, reply, ...manner, ...options });
    };
  const session = { method: 'POST', reply: sessionSchema } as const;

  return {
    signInAnonymously: (options) =>
      request(link, { ...session, path: '/auth/anonymous', body: {}, ...options }),
    refresh: (refreshToken, options) =>
      request(link, { ...session, path: '/auth/refresh', body: { refreshToken }, ...options }),
    requestCode: post('/auth/email/code', noContent),
    verifyCode: post('/auth/email/verify', verifyReplySchema),
    signOut: post('/auth/sign-out', noContent),
    deleteAccount: (token, options) =>
      request(link, { method: 'DELETE', path: '/account', token, reply: noContent, ...options }),
    exportData: (token, options) => get('/account/export', dataExportSchema)(token, {}, options),

    sync: post('/sync', syncReplySchema),

    stores: (token, options) => get('/stores', catalog.storesReplySchema)(token, {}, options),
    storeCopy: getOne('/stores/:id/copy', copyTextSchema, asDownload),
    offers: get('/offers', catalog.offersPageSchema),
    themes: get('/themes', catalog.themesReplySchema),
    offer: getOne('/offers/:id', offerSchema),
    history: getOne('/offers/:id/history', catalog.historyReplySchema),
    search: get('/search', catalog.offersReplySchema),
    compare: post('/compare-basket', comparisonSchema),
    candidates: post('/candidates', catalog.candidatesReplySchema),
    flyers: get('/flyers', catalog.flyersReplySchema),
    flyer: getOne('/flyers/:id', flyerSchema),
    flyerOffers: getOne('/flyers/:id/offers', catalog.offersReplySchema),

    pictureUrl: (address) => (address.startsWith('/') ? link.serverUrl + address : address),
  };
}
