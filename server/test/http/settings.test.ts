import { expect, test } from 'vitest';
import { readSettingsWithMail } from '../../src/settings';

const required = {
  DATABASE_URL: 'postgres://localhost/deals',
  SECRET_KEY: 'long enough for a test',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'deals@example.com',
};

test('by default the server listens on loopback and trusts no proxy or other origin', () => {
  expect(readSettingsWithMail({ ...required, PORT: '', SENTRY_DSN: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
    corsOrigins: [],
    sentryDsn: undefined,
  });
});

test('every missing setting is named at once, on a line of its own', () => {
  expect(() => readSettingsWithMail({})).toThrow(
    /^DATABASE_URL must .*\nSECRET_KEY must .*\nSMTP_URL must .*\nMAIL_FROM must .*$/,
  );
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['SECRET_KEY', 'hunter2'],
  ['DATABASE_URL', 'mysql://root:hunter2@localhost'],
  ['SMTP_URL', 'localhost:25'],
  ['SMTP_URL', 'smtp://user:hunter#2@localhost:25'],
  ['TRUST_PROXY', 'true'],
  ['CACHED_OFFERS', '0.5'],
  ['SENTRY_DSN', 'hunter2'],
])('%s=%s is refused without being repeated', (name, value) => {
  const read = () => readSettingsWithMail({ ...required, [name]: value });

  expect(read).toThrow(new RegExp(`^${name} must [^\n]+$`));
  expect(read).not.toThrow(value);
});
