import { existsSync } from 'node:fs';
import serveStatic from '@fastify/static';
import type { Routes } from './routes';

/** Expo puts a hash of a file's contents into its name. */
const hashedName = /[.-][\da-f]{32}(@\dx)?\.[\w.]+$/;

/** Serves the built web app, where there is one. Its screens have addresses under `/app/`. */
export async function webApp(app: Routes, folder: string): Promise<void> {
  if (!existsSync(folder)) return;
  await app.register(serveStatic, {
    root: folder,
    index: false,
    dotfiles: 'ignore',
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const policy = hashedName.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      reply.header('cache-control', policy);
    },
  });
  for (const url of ['/', '/app', '/app/*']) {
    app.get(url, { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html'));
  }
}
