import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { storeCopyVersion } from '@grocery/core/browse/store-copy';
import type { CopyReply } from '@grocery/core/wire/catalog';
import pLimit from 'p-limit';
import { notFound } from '../http/refuse';
import { idParamsSchema, type Routes } from '../http/routes';
import type { Catalog } from './catalog';
import type { LoadedStore } from './index-cache';

const compressors = {
  br: (json: string) =>
    promisify(brotliCompress)(json, {
      params: { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 20 },
    }),
  gzip: (json: string) => promisify(gzip)(json),
};
type Encoding = keyof typeof compressors;

function tagOf({ revision, renewals }: Omit<CopyReply, 'copy'>): string {
  return `"${hash('sha1', JSON.stringify([storeCopyVersion, revision, renewals]), 'base64url')}"`;
}

export function copyRoute(app: Routes, catalog: Catalog): void {
  const compressed = new WeakMap<
    LoadedStore,
    { tag: string } & Partial<Record<Encoding, Promise<Buffer>>>
  >();

  // Each compression under way holds tens of megabytes.
  const inTurn = pLimit(2);

  function compressOnce(store: LoadedStore, body: CopyReply, encoding: Encoding): Promise<Buffer> {
    const tag = tagOf(body);
    let kept = compressed.get(store);
    if (kept?.tag !== tag) compressed.set(store, (kept = { tag }));
    return (kept[encoding] ??= inTurn(() => compressors[encoding](JSON.stringify(body))));
  }

  const schema = {
    summary: "All of a store's offers, for a phone to keep",
    description: 'Gives `{revision, renewals, copy}`, or a 304 to a matching If-None-Match.',
    params: idParamsSchema,
  };
  app.get('/stores/:id/copy', { schema, compress: false }, async ({ params, headers }, reply) => {
    reply.headers({ 'cache-control': 'private, no-cache', vary: 'accept-encoding, origin' });
    // An unchanged store is answered for without being in memory.
    const [state] = await catalog.states([params.id]);
    if (state && headers['if-none-match']?.includes(tagOf(state))) {
      return reply
        .code(304)
        .header('etag', `W/${tagOf(state)}`)
        .send();
    }
    const [store] = await catalog.stores([params.id]);
    if (!store) return notFound(reply, 'store');

    const body = { revision: store.revision, renewals: store.index.renewals, copy: store.copy };
    reply.type('application/json; charset=utf-8').header('etag', `W/${tagOf(body)}`);
    const encoding = negotiate<Encoding>(headers['accept-encoding'] ?? '', ['br', 'gzip']);
    if (!encoding) return JSON.stringify(body);
    const bytes = await compressOnce(store, body, encoding);
    return reply.header('content-encoding', encoding).send(bytes);
  });
}
