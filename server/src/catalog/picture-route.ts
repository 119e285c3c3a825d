import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database/connect';
import { notFound } from '../http/refuse';
import type { Routes } from '../http/routes';
import { pictures } from './tables';

/** It takes no token, since an image element sends none. */
export function pictureRoute(app: Routes, db: Database): void {
  const schema = {
    summary: 'A logo, a product picture or a flyer page',
    params: z.object({ name: z.string() }),
  };
  app.get('/pictures/:name', { schema }, async ({ params }, reply) => {
    const [picture] = await db.select().from(pictures).where(eq(pictures.name, params.name));
    if (!picture) return notFound(reply, 'picture');
    reply.type('image/webp').headers({
      'cache-control': 'public, max-age=31536000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
      'access-control-allow-origin': '*',
    });
    return picture.webp;
  });
}
