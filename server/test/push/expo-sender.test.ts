import { expect, test } from 'vitest';
import { outcomeOfError } from '../../src/push/expo-replies';
import { expoOnLoopback } from '../support/expo-sender';
import { startExpoService } from '../support/expo-service';

const { expo, sender, impatient } = await expoOnLoopback({ expoAccessToken: 'robot' });

const tokenOf = (number) => `ExponentPushToken[${number}]`;
const messages = (count) =>
  Array.from({ length: count }, (_, number) => ({
    notificationId: String(number),
    token: tokenOf(number),
    title: 'Title',
    body: 'Body',
    data: { offerId: 'an offer' },
    expiresAt: new Date('2027-03-11T00:00:00Z'),
  }));

async function typesOf(sending) {
  const outcomes = await sending;
  return Array.from({ length: outcomes.size }, (_, number) => outcomes.get(String(number)).type);
}

test("a message goes out with its offer, its expiry and the app's channel, and gets a ticket", async () => {
  const outcomes = await sender.send(messages(1));

  expect(expo.taken).toEqual([
    {
      to: tokenOf(0),
      title: 'Title',
      body: 'Body',
      data: { offerId: 'an offer' },
      expiration: 1804723200,
      priority: 'high',
      channelId: 'watched-items',
    },
  ]);
  expect(expo.requests[0].headers.authorization).toBe('Bearer robot');
  expect(outcomes.get('0')).toEqual({ type: 'sent', ticket: expect.any(String) });
});

test('650 messages go in batches of 100, and the last not within the first second', async () => {
  const startMs = performance.now();

  expect(new Set(await typesOf(sender.send(messages(650))))).toEqual(new Set(['sent']));

  const sizes = expo.requests.map((request) => request.messages.length);
  expect(sizes.sort()).toEqual([100, 100, 100, 100, 100, 100, 50]);
  expect(expo.requests.at(-1).atMs - startMs).toBeGreaterThan(1000);
});

test('a 429 is waited out, and the message is taken once', async () => {
  expo.faults = [429];

  expect(await typesOf(sender.send(messages(1)))).toEqual(['sent']);
  expect([expo.requests.length, expo.taken.length]).toEqual([2, 1]);
});

test.each([500, 503])('a %i fails its own batch only', async (status) => {
  expo.faults = [status];

  const types = await typesOf(sender.send(messages(200)));

  expect(types.filter((type) => type === 'failed')).toHaveLength(100);
  expect(expo.taken).toHaveLength(100);
});

test('a hang ends at the time-out, with the outcome unknown, and nothing is sent again', async () => {
  expo.faults = ['hang'];

  expect(await typesOf(impatient.send(messages(1)))).toEqual(['unknown']);
  expect(expo.requests).toHaveLength(1);
});

test('a refused connection has surely sent nothing', async () => {
  const gone = await startExpoService();
  await gone.close();

  expect(await fetch(gone.url).catch(outcomeOfError)).toEqual({
    type: 'failed',
    reason: 'ECONNREFUSED',
  });
});

test('tickets tell a dead token from another failure, and a malformed token is not even sent', async () => {
  expo.ticketErrors = { [tokenOf(1)]: 'DeviceNotRegistered', [tokenOf(2)]: 'InvalidCredentials' };
  const batch = messages(4);
  batch[3].token = 'not a token';

  expect(await typesOf(sender.send(batch))).toEqual(['sent', 'dead-token', 'failed', 'dead-token']);
  expect(expo.requests[0].messages).toHaveLength(3);
});

test("a token from another project does not cost its batch's other pushes", async () => {
  expo.projects = { [tokenOf(1)]: '@other/app' };

  expect(await typesOf(sender.send(messages(3)))).toEqual(['sent', 'sent', 'sent']);
  expect(expo.taken.map(({ to }) => to)).toEqual([0, 2, 1].map(tokenOf));
});

test('receipts tell a dead token from another failure, and leave out those that are not ready', async () => {
  expo.receiptErrors = { [tokenOf(1)]: 'DeviceNotRegistered', [tokenOf(2)]: 'MessageRateExceeded' };
  const tickets = [...(await sender.send(messages(3))).values()].map(({ ticket }) => ticket);

  const receipts = await sender.receipts([...tickets, 'not ready']);

  expect([...receipts]).toEqual([
    [tickets[0], { type: 'sent', ticket: null }],
    [tickets[1], { type: 'dead-token' }],
    [tickets[2], { type: 'failed', reason: 'MessageRateExceeded' }],
  ]);
});
