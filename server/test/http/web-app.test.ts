import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestServer } from '../support/server';

const bundle = '/_expo/static/js/web/main-0123456789abcdef0123456789abcdef.js';
const devOrigin = 'http://localhost:8081';
const files = {
  '/index.html': '<title>Deals</title>',
  '/sw.js': 'worker',
  [bundle]: 'plain',
  [`${bundle}.br`]: brotliCompressSync('compressed by the build'),
};

let server, webAppFolder;
beforeAll(async () => {
  webAppFolder = await mkdtemp(join(tmpdir(), 'web-app-'));
  for (const [path, contents] of Object.entries(files)) {
    await mkdir(dirname(webAppFolder + path), { recursive: true });
    await writeFile(webAppFolder + path, contents);
  }
  server = await createTestServer({ settings: { webAppFolder }, env: { CORS_ORIGINS: devOrigin } });
});
afterAll(() => Promise.all([server.close(), rm(webAppFolder, { recursive: true })]));

test.each(['/', '/app', '/app/', '/app/offers/1.5?from=list', '/index.html'])(
  '%s opens the app, which a browser must check anew each time',
  async (url) => {
    expect(await server.get(url)).toMatchObject({
      status: 200,
      body: '<title>Deals</title>',
      headers: { 'cache-control': 'no-cache' },
    });
  },
);

test('the service worker is checked anew, and a hashed file is kept for a year', async () => {
  expect((await server.get('/sw.js')).headers['cache-control']).toBe('no-cache');

  const { headers, raw } = await server.get(bundle, { 'accept-encoding': 'gzip, br' });

  expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  expect(brotliDecompressSync(raw).toString()).toBe('compressed by the build');
});

test.each(['/no-such-route', '/_expo/static/js/web/gone.js'])(
  '%s is a 404, not the app',
  async (url) => {
    expect(await server.get(url)).toMatchObject({ status: 404, body: { code: 'not-found' } });
  },
);

test("the security headers allow other hosts' pictures and plain HTTP, and no foreign script", async () => {
  const { headers } = await server.get('/');
  const policy = headers['content-security-policy'].split(';');

  expect(policy).toContain("script-src 'self'");
  expect(policy).toContain("img-src 'self' data: blob: https: http:");
  expect(policy).not.toContain('upgrade-insecure-requests');
  expect(headers['x-content-type-options']).toBe('nosniff');
});

test('only a listed origin may call the API, with any method', async () => {
  const ask = (origin) =>
    server.send('OPTIONS', '/account', undefined, {
      origin,
      'access-control-request-method': 'DELETE',
    });

  expect((await ask(devOrigin)).headers).toMatchObject({
    'access-control-allow-origin': devOrigin,
    'access-control-allow-methods': expect.stringContaining('DELETE'),
  });
  expect((await ask('https://example.com')).headers).not.toHaveProperty(
    'access-control-allow-origin',
  );
  const refused = await server.get('/account', { origin: devOrigin });
  expect(refused).toMatchObject({
    status: 401,
    headers: { 'access-control-allow-origin': devOrigin },
  });
});
