import { z } from 'zod';
import { webAppFolder } from './folders';
import { StartupError } from './startup-error';

const wholeNumber = (min: number, max: number) =>
  z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);
const address = (protocol: RegExp, example: string) =>
  z.string(`must be set to an address like ${example}`).regex(protocol, { abort: true });
const list = z.string().transform((text) => text.split(',').map((part) => part.trim()));
const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list the addresses of your proxies, like loopback,10.0.0.0/8',
);

const serverVariables = z.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://USER:PASSWORD@HOST:5432/grocery_deals'),
  SECRET_KEY: z
    .string('must be set to at least 16 random characters; `openssl rand -hex 32` makes some')
    .min(16),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  TRUST_PROXY: list.pipe(z.array(proxy)).default([]),
  CORS_ORIGINS: list.default([]),
  RATE_LIMIT_SCALE: wholeNumber(1, 1_000_000).default(1),
  CACHED_OFFERS: wholeNumber(1, 100_000_000).default(1_200_000),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
  SENTRY_DSN: address(/^https?:\/\/.+@.+\/\d+$/, 'https://KEY@HOST/PROJECT').optional(),
  // Expo's SDK reads this one by itself.
  EXPO_BASE_URL: address(/^https?:\/\/./, 'https://exp.host').optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
});

const mailVariables = z.object({
  SMTP_URL: address(/^smtps?:\/\/./, 'smtps://USER:PASSWORD@HOST:465').refine(
    (url) => URL.canParse(url),
    'must be a URL, with any special characters in its password escaped',
  ),
  MAIL_FROM: address(/.@./, 'deals@example.com'),
});

type Environment = Record<string, string | undefined>;

function parse<T>(schema: z.ZodType<T>, environment: Environment): T {
  // `NAME=` in a .env file leaves the setting unset.
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new StartupError([...new Set(lines)].join('\n'));
}

function toSettings(variables: z.infer<typeof serverVariables>) {
  return {
    databaseUrl: variables.DATABASE_URL,
    secretKey: variables.SECRET_KEY,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUST_PROXY,
    corsOrigins: variables.CORS_ORIGINS,
    rateLimitScale: variables.RATE_LIMIT_SCALE,
    cachedOffers: variables.CACHED_OFFERS,
    logLevel: variables.LOG_LEVEL,
    sentryDsn: variables.SENTRY_DSN,
    expoAccessToken: variables.EXPO_ACCESS_TOKEN,
    webAppFolder,
  };
}

export type Settings = ReturnType<typeof toSettings>;

export interface MailSettings {
  smtpUrl: string;
  mailFrom: string;
}

/** For an entry point that brings its own `Mailer`. */
export function readSettings(environment: Environment): Settings {
  return toSettings(parse(serverVariables, environment));
}

export function readSettingsWithMail(environment: Environment): Settings & MailSettings {
  const variables = parse(serverVariables.extend(mailVariables.shape), environment);
  return { ...toSettings(variables), smtpUrl: variables.SMTP_URL, mailFrom: variables.MAIL_FROM };
}
