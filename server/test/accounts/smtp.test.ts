import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { smtpMailer } from '../../src/mail/smtp-mailer';
import { createTestDatabase } from '../support/database';
import { createTestServer } from '../support/server';
import { startSmtpServer } from '../support/smtp';

let database;
beforeAll(async () => void (database = await createTestDatabase()));
afterAll(() => database.close());

const email = 'shopper@example.com';

async function setUp(smtpOptions?, timeoutMs?) {
  const smtp = await startSmtpServer(smtpOptions);
  const mailer = smtpMailer(
    { smtpUrl: smtp.url, mailFrom: 'Deals <deals@example.com>' },
    timeoutMs,
  );
  const server = await createTestServer({ database, mailer, env: { LOG_LEVEL: 'silent' } });
  onTestFinished(() => Promise.all([server.close(), smtp.close()]));
  return { mails: smtp.mails, shopper: await server.signIn() };
}

test.each([
  ['en-GB', 'It works for 10 minutes'],
  ['de-AT', 'Er gilt 10 Minuten'],
])('a code sent over SMTP in %s signs her in', async (locale, wording) => {
  const { mails, shopper } = await setUp();

  await shopper.post('/auth/email/code', { email, locale });

  expect(mails).toMatchObject([{ from: 'deals@example.com', to: email }]);
  expect(mails[0].raw).toContain(wording);
  const { body } = await shopper.post('/auth/email/verify', { email, code: mails[0].code });
  expect(body.email).toBe(email);
});

test("without a locale, the mail is in her profile's language", async () => {
  const { mails, shopper } = await setUp();
  await shopper.patch('/profile', { locale: 'de' });

  await shopper.post('/auth/email/code', { email });

  expect(mails[0].raw).toContain('Er gilt 10 Minuten');
});

test.each([
  ['refuses the address', { onRcptTo: (_to, _session, done) => done(new Error('No')) }],
  ['never greets', { onConnect: () => undefined }],
  ['stalls on the text', { onData: (stream) => stream.resume() }],
])('she is told when the mail server %s', async (_name, smtpOptions) => {
  const { shopper } = await setUp(smtpOptions, 500);

  const reply = await shopper.post('/auth/email/code', { email });

  expect(reply).toMatchObject({ status: 503, body: { code: 'mail-failed' } });
});
