import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { rateLimits } from '../../src/accounts/tables';
import { createTestServer } from '../support/server';

let server;
beforeEach(async () => void (server = await createTestServer()));
afterEach(() => server.close());

async function anotherInstance(env = {}) {
  const other = await createTestServer({ database: server.database, env });
  onTestFinished(other.close);
  return other;
}

async function newAccount({ app }, remoteAddress, forwardedFor?) {
  const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
  const reply = await app.inject({
    method: 'POST',
    url: '/auth/anonymous',
    remoteAddress,
    headers,
  });
  return reply.statusCode;
}

/** Leaves every network seen so far with one new account to go. */
const nearlyUseUp = () => server.db.update(rateLimits).set({ points: 999 });

test("a network's limit on new accounts holds across instances", async () => {
  const other = await anotherInstance();
  await newAccount(server, '192.0.2.1');
  await nearlyUseUp();

  expect(await newAccount(other, '192.0.2.1')).toBe(200);
  expect(await newAccount(server, '::ffff:192.0.2.1')).toBe(429);
  expect(await newAccount(server, '192.0.2.2')).toBe(200);
});

test('the addresses of one IPv6 network count as one', async () => {
  await newAccount(server, '2001:db8:0:1::1');
  await nearlyUseUp();

  expect(await newAccount(server, '2001:db8:0:1::2')).toBe(200);
  expect(await newAccount(server, '2001:db8:0:1:ffff::3')).toBe(429);
  expect(await newAccount(server, '2001:db8:0:2::1')).toBe(200);
});

test('X-Forwarded-For counts only as far as a trusted proxy wrote it', async () => {
  const behindProxy = await anotherInstance({ TRUST_PROXY: 'loopback' });
  await newAccount(server, '192.0.2.1');
  await nearlyUseUp();
  await newAccount(server, '192.0.2.1');

  expect(await newAccount(server, '192.0.2.1', '192.0.2.9')).toBe(429);
  expect(await newAccount(behindProxy, '192.0.2.1', '192.0.2.9')).toBe(429);
  expect(await newAccount(behindProxy, '127.0.0.1', '192.0.2.9, 192.0.2.1')).toBe(429);
  expect(await newAccount(behindProxy, '127.0.0.1', '192.0.2.9')).toBe(200);
});

test('an address gets ten guesses, whatever the resends, phones and instances', async () => {
  const email = 'shopper@example.com';
  const phones = [await server.signIn(), await (await anotherInstance()).signIn()];
  const statuses = [];
  for (const phone of [...phones, phones[0]]) {
    await phone.post('/auth/email/code', { email: 'other@example.com' });
    const guesses = [1, 2, 3, 4, 5].map(() =>
      phone.post('/auth/email/verify', { email, code: '000000' }),
    );
    statuses.push(...(await Promise.all(guesses)).map(({ status }) => status));
  }

  expect(statuses).toEqual([...Array(10).fill(400), ...Array(5).fill(429)]);
  const withRightCode = await phones[0].signInAs(email);
  expect(withRightCode.body.code).toBe('rate-limited');
  expect(Number(withRightCode.headers['retry-after'])).toBeGreaterThan(0);
});

test('an address that never signs in is sent ten mails an hour', async () => {
  for (let asked = 0; asked < 12; asked++) {
    await (await server.signIn()).post('/auth/email/code', { email: 'shopper@example.com' });
  }

  expect(server.mails).toHaveLength(10);
});
