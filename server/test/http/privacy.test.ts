import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createTestServer } from '../support/server';
import { addStore } from '../support/shelves';

async function startSentryMock() {
  const reports = [];
  const http = createServer(async (request, response) => {
    reports.push(await text(request));
    response.end('{}');
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  onTestFinished(() => void http.close());
  return { reports, dsn: `http://key@127.0.0.1:${http.address().port}/1` };
}

test('logs and error reports hold her id, and none of her words, addresses or tokens', async () => {
  const marker = 'zanzibarqux';
  const sentry = await startSentryMock();
  const lines = [];
  const server = await createTestServer({
    env: { LOG_LEVEL: 'info', SENTRY_DSN: sentry.dsn, TRUST_PROXY: 'loopback' },
    logStream: { write: (line) => lines.push(line) },
    mailer: { send: ({ to }) => Promise.reject(new Error(`550 no such user\n    at ${to}`)) },
  });
  onTestFinished(server.close);
  await addStore(server.db);
  const shopper = await server.signIn();
  const headers = { 'x-forwarded-for': '192.0.2.77', 'user-agent': marker, referer: marker };
  const calls = [
    ['PUT', `/basket-items/${randomUUID()}`, { term: marker, quantity: 1, position: 0 }],
    ['PUT', `/watched-items/${marker}`, { term: marker, [marker]: true }],
    ['PATCH', '/profile', { pushToken: `ExponentPushToken[${marker}]` }],
    ['POST', '/compare-basket', { storeIds: [], items: [{ term: marker, quantity: 1 }] }],
    ['POST', '/auth/email/code', { email: `${marker}@example.com` }],
    ['POST', '/auth/refresh', { refreshToken: marker }],
    ['GET', `/search?q=${marker}`],
    ['GET', `/${marker}?term=${marker}`],
    ['GET', `/offers/${marker}%zz`],
  ];
  const callAll = async () => {
    for (const [method, url, body] of calls) await shopper.send(method, url, body, headers);
  };

  await server.db.execute(`alter table basket_items add check (term <> '${marker}')`);
  await callAll();
  await server.db.execute('alter table offers rename to gone');
  await callAll();
  const failures = lines.filter((line) => JSON.parse(line).msg === 'failure');
  await expect.poll(() => sentry.reports.length, { timeout: 30_000 }).toBe(failures.length);

  const [log, reports] = [lines.join(''), sentry.reports.join('')];
  for (const kept of [log, reports]) {
    for (const told of [
      shopper.userId,
      'PUT /basket-items/:id',
      'GET /search',
      '23514',
      'sign-in code',
    ]) {
      expect(kept).toContain(told);
    }
    for (const secret of [marker, '192.0.2.77', shopper.accessToken, shopper.refreshToken]) {
      expect(kept).not.toContain(secret);
    }
  }
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ route: 'POST /compare-basket', status: 200, userId: shopper.userId }),
  );
});
