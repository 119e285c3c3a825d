import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.close());

const anAddress = () => `${randomUUID()}@example.com`;
const add = (shopper, term) =>
  shopper.put(`/basket-items/${randomUUID()}`, { term, quantity: 1, position: 0 });
const termsOf = async (shopper) =>
  (await shopper.get('/basket-items')).body.items.map(({ term }) => term).sort();
const verify = (shopper, email, code) => shopper.post('/auth/email/verify', { email, code });
const wrongCode = { status: 400, body: { code: 'wrong-code' } };

async function askForCode(shopper, email) {
  expect((await shopper.post('/auth/email/code', { email })).status).toBe(204);
  return server.lastCode();
}

async function phoneWith(terms, email?) {
  const shopper = await server.signIn();
  for (const term of terms) await add(shopper, term);
  if (email) await shopper.signInAs(email);
  return shopper;
}

test('an anonymous shopper who signs in keeps her id and her records', async () => {
  const shopper = await phoneWith(['milk']);
  const { userId } = shopper;

  const { body } = await shopper.signInAs(' Shopper@Example.com ');

  expect(body).toMatchObject({ userId, email: 'shopper@example.com', merge: null });
  expect(await termsOf(shopper)).toEqual(['milk']);
});

test('a second phone joins the account, and the two baskets merge without duplicates', async () => {
  const email = anAddress();
  const first = await phoneWith(['milk', 'bread'], email);
  const second = await phoneWith(['MILK', 'coffee']);

  const { body } = await second.signInAs(email);

  expect(body).toMatchObject({ userId: first.userId, merge: { added: 1, joined: 1 } });
  for (const phone of [first, second])
    expect(await termsOf(phone)).toEqual(['bread', 'coffee', 'milk']);
});

test('phones that bring a new address at the same moment end in one account', async () => {
  const email = anAddress();
  const phones = [];
  for (const term of ['a', 'b', 'c', 'd']) {
    const phone = await phoneWith([term]);
    phones.push({ phone, code: await askForCode(phone, email) });
  }

  const replies = await Promise.all(phones.map(({ phone, code }) => verify(phone, email, code)));

  expect(new Set(replies.map(({ body }) => body.userId)).size).toBe(1);
  expect(await termsOf(phones[0].phone)).toEqual(['a', 'b', 'c', 'd']);
});

describe('when the reply to a merging sign-in is lost', () => {
  async function afterLostReply() {
    const email = anAddress();
    const { userId } = await phoneWith(['milk'], email);
    const phone = await phoneWith(['tea']);
    const code = await askForCode(phone, email);
    await verify(phone, email, code);
    return { phone, email, code, userId };
  }

  test('the same call works again', async () => {
    const { phone, email, code, userId } = await afterLostReply();

    const { body } = await verify(phone, email, code);

    expect(body).toMatchObject({ userId, merge: { added: 1 } });
    expect(await termsOf(server.withToken(body.accessToken))).toEqual(['milk', 'tea']);
  });

  test('her old tokens reach the merged account, days later too', async () => {
    const { phone, email, userId } = await afterLostReply();
    server.clock.advance(3 * 86_400_000);

    expect((await phone.get('/account')).body).toEqual({ userId, email });
    expect(await termsOf(phone)).toEqual(['milk', 'tea']);
  });
});

test('a merging sign-in that is sent twice at once succeeds twice', async () => {
  const email = anAddress();
  await phoneWith(['milk'], email);
  const phone = await phoneWith(['tea']);
  const code = await askForCode(phone, email);

  const [one, other] = await Promise.all([verify(phone, email, code), verify(phone, email, code)]);

  expect(one.status).toBe(200);
  expect(other.body).toEqual(one.body);
});

test('once the new tokens are used, the anonymous ones and the code have ended', async () => {
  const email = anAddress();
  const phone = await server.signIn();
  const { accessToken, refreshToken } = phone;
  await phone.signInAs(email);

  expect(await verify(phone, email, server.lastCode())).toMatchObject(wrongCode);
  expect((await server.withToken(accessToken).get('/account')).status).toBe(401);
  expect((await server.post('/auth/refresh', { refreshToken })).status).toBe(401);
});

test('a code works only for its address, on its phone, and for ten minutes', async () => {
  const email = anAddress();
  const phone = await server.signIn();
  const code = await askForCode(phone, email);

  expect(await verify(phone, anAddress(), code)).toMatchObject(wrongCode);
  expect(await verify(await server.signIn(), email, code)).toMatchObject(wrongCode);
  server.clock.advance(10 * 60_000);
  expect(await verify(phone, email, code)).toMatchObject(wrongCode);
});

test('an account with an address is never merged into another', async () => {
  const [hers, other] = [anAddress(), anAddress()];
  await phoneWith([], other);
  const phone = await phoneWith([], hers);

  const reply = await phone.post('/auth/email/code', { email: other });

  expect(reply).toMatchObject({ status: 409, body: { code: 'already-signed-in' } });
});

test.each([
  ['its own token', { pushToken: 'ExponentPushToken[a]' }, null],
  ['no word on a token', {}, null],
  ['another token', { pushToken: 'ExponentPushToken[b]' }, 'ExponentPushToken[a]'],
  ['that it has no token', { pushToken: null }, 'ExponentPushToken[a]'],
])('a phone that signs out and gives %s ends only its own pushes', async (_name, body, left) => {
  const email = anAddress();
  const [leaving, staying] = [await phoneWith(['milk'], email), await phoneWith([], email)];
  await leaving.patch('/profile', { pushToken: 'ExponentPushToken[a]' });

  await leaving.post('/auth/sign-out', body);

  expect((await leaving.get('/account')).status).toBe(401);
  expect((await staying.get('/profile')).body.pushToken).toBe(left);
  expect(await termsOf(staying)).toEqual(['milk']);
});
