import { buildApp } from '../../src/app';
import { startMonitor } from '../../src/monitoring/monitor';
import { readSettings } from '../../src/settings';
import { createTestDatabase } from './database';

function testSettings(databaseUrl, env = {}) {
  return readSettings({
    DATABASE_URL: databaseUrl,
    SECRET_KEY: 'a key that only tests use',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...env,
  });
}

/** A clock that stands still until it is set or advanced. */
export function settableClock(start = '2027-03-10T12:00:00Z') {
  let now = new Date(start);
  return Object.assign(() => now, {
    set: (instant) => void (now = new Date(instant)),
    advance: (ms) => void (now = new Date(now.getTime() + ms)),
  });
}

function verbs(send) {
  return {
    send,
    get: (url, headers?) => send('GET', url, undefined, headers),
    post: (url, body = {}, headers?) => send('POST', url, body, headers),
    put: (url, body) => send('PUT', url, body),
    patch: (url, body) => send('PATCH', url, body),
    delete: (url) => send('DELETE', url),
  };
}

/**
 * The real app on a database of its own, or on `options.database` to make a second instance.
 * Calls give `{status, body, headers, raw}`. Mail is kept in `mails`.
 */
export async function createTestServer(options = {}) {
  const database = options.database ?? (await createTestDatabase());
  const { db } = database;
  const settings = { ...testSettings(database.url, options.env), ...options.settings };
  const clock = options.clock ?? settableClock(options.now);
  const mails = [];
  const mailer = options.mailer ?? { send: async (mail) => void mails.push(mail) };
  const monitor = await startMonitor(settings, options.logStream);
  const app = await buildApp({ db, settings, clock, mailer, monitor });

  async function send(method, url, payload?, headers?) {
    const reply = await app.inject({ method, url, payload, headers });
    const isJson = /json/.test(reply.headers['content-type']) && !reply.headers['content-encoding'];
    const body = isJson && reply.body ? reply.json() : reply.body;
    return { status: reply.statusCode, headers: reply.headers, body, raw: reply.rawPayload };
  }

  /** A caller that sends just this token, whatever the reply. */
  const withToken = (token) =>
    verbs((method, url, payload, headers) =>
      send(method, url, payload, { authorization: `Bearer ${token}`, ...headers }),
    );

  /** A new anonymous shopper. Like the app she refreshes once on a 401, so the clock may jump. */
  async function signIn() {
    const shopper = {
      ...(await send('POST', '/auth/anonymous', {})).body,
      ...verbs(async (...call) => {
        const reply = await withToken(shopper.accessToken).send(...call);
        if (reply.status !== 401) return reply;
        const renewed = await send('POST', '/auth/refresh', { refreshToken: shopper.refreshToken });
        if (renewed.status !== 200) return reply;
        return withToken(Object.assign(shopper, renewed.body).accessToken).send(...call);
      }),
      async signInAs(email) {
        await shopper.post('/auth/email/code', { email });
        const reply = await shopper.post('/auth/email/verify', { email, code: lastCode() });
        if (reply.status === 200) Object.assign(shopper, reply.body);
        return reply;
      },
    };
    return shopper;
  }

  const lastCode = () => /\d{6}/.exec(mails.at(-1).text)[0];

  async function close() {
    await app.close();
    await monitor.close();
    if (!options.database) await database.close();
  }

  const parts = { app, db, database, settings, clock, monitor, mails };
  return { ...parts, ...verbs(send), withToken, signIn, lastCode, close };
}
