import { afterAll, beforeAll, expect, test } from 'vitest';
import { sessions, users } from '../../src/accounts/tables';
import { createTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.close());

const refresh = ({ refreshToken }) => server.post('/auth/refresh', { refreshToken });
const statusWith = async ({ accessToken }, instance = server) =>
  (await instance.withToken(accessToken).get('/account')).status;

test('an anonymous shopper gets tokens, which are stored only as hashes', async () => {
  const { userId, accessToken, refreshToken } = (await server.post('/auth/anonymous')).body;

  expect((await server.withToken(accessToken).get('/account')).body).toEqual({
    userId,
    email: null,
  });
  const stored = JSON.stringify(await server.db.select().from(sessions));
  expect(stored).not.toContain(accessToken);
  expect(stored).not.toContain(refreshToken);
});

test('no token, a made-up one and a token of the other kind are all refused', async () => {
  const shopper = await server.signIn();

  expect(await server.get('/account')).toMatchObject({
    status: 401,
    body: { code: 'unauthorized' },
  });
  expect(await statusWith({ accessToken: 'made-up' })).toBe(401);
  expect(await statusWith({ accessToken: shopper.refreshToken })).toBe(401);
  expect((await refresh({ refreshToken: shopper.accessToken })).status).toBe(401);
});

test('an access token ends after an hour, and a refresh three weeks later still works', async () => {
  const shopper = await server.signIn();
  server.clock.advance(3_600_000);
  expect(await statusWith(shopper)).toBe(401);

  server.clock.advance(21 * 86_400_000);
  const { body } = await refresh(shopper);

  expect(body.userId).toBe(shopper.userId);
  expect(await statusWith(body)).toBe(200);
});

test('a refresh whose reply was lost can be repeated until its successor is used', async () => {
  const shopper = await server.signIn();
  await refresh(shopper);

  const { body: kept } = await refresh(shopper);
  expect(kept.refreshToken).not.toBe(shopper.refreshToken);
  expect(await statusWith(kept)).toBe(200);

  expect((await refresh(kept)).status).toBe(200);
  expect((await refresh(shopper)).status).toBe(401);
});

test('two tabs that refresh at once both stay signed in', async () => {
  const shopper = await server.signIn();

  const replies = await Promise.all([refresh(shopper), refresh(shopper)]);

  for (const { body } of replies) expect(await statusWith(body)).toBe(200);
});

test('signing out ends the tokens at once on every instance, and an anonymous account too', async () => {
  const other = await createTestServer({ database: server.database, clock: server.clock });
  const shopper = await server.signIn();
  expect(await statusWith(shopper, other)).toBe(200);

  expect((await shopper.post('/auth/sign-out')).status).toBe(204);

  expect(await statusWith(shopper, other)).toBe(401);
  expect((await refresh(shopper)).status).toBe(401);
  expect((await server.db.select().from(users)).map(({ id }) => id)).not.toContain(shopper.userId);
  await other.close();
});

test('shoppers whose requests arrive together are each taken for themselves', async () => {
  const shoppers = await Promise.all(Array.from({ length: 20 }, server.signIn));

  const replies = await Promise.all(shoppers.map((shopper) => shopper.get('/account')));

  expect(replies.map(({ body }) => body.userId)).toEqual(shoppers.map(({ userId }) => userId));
});
