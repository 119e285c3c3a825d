// `npm run dev`: the real server and app, with the sample and with stand-ins for mail and push.
import { randomBytes } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import getPort, { portNumbers } from 'get-port';
import { connect } from '../src/database/connect';
import type { Mailer } from '../src/mail/mailer';
import { readSettings } from '../src/settings';
import { startServer } from '../src/start';
import { StartupError } from '../src/startup-error';
import { prepareDevDatabase } from './database';
import { startExpo, untilBundled } from './expo';
import { pushLog } from './push-log';
import { loadSample } from './sample/load';

const clock = () => new Date();

const mailer: Mailer = {
  send({ to, text }) {
    console.log(`\nMail to ${to}:\n${text}\n`);
    return Promise.resolve();
  },
};

function printAddresses(appPort: number, serverPort: number): void {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  console.log(`\nOpen the app:    http://localhost:${appPort}`);
  if (lan) console.log(`In Expo Go:      exp://${lan.address}:${appPort}`);
  console.log(`The API:         http://localhost:${serverPort}`);
  console.log('Set off a push:  npm run dev:deal -- coffee\nSign-in codes are printed here.\n');
}

async function main(): Promise<void> {
  const databaseUrl = await prepareDevDatabase();
  const given = Object.entries(process.env).filter(([, value]) => value);
  const settings = readSettings({
    // A phone on the same network has to reach the server.
    HOST: '0.0.0.0',
    PORT: String(await getPort({ port: portNumbers(3000, 3100) })),
    SECRET_KEY: randomBytes(32).toString('hex'),
    CORS_ORIGINS: '*',
    LOG_LEVEL: 'warn',
    ...Object.fromEntries(given),
    DATABASE_URL: databaseUrl,
  });
  const db = connect(databaseUrl);
  console.log('Loading the sample…');
  if ((await loadSample(db, clock())) === 'own-stores') {
    console.log('This database holds stores of your own, so the sample is left out.');
  }

  const server = await startServer({ settings, mailer, clock, ...(await pushLog(db)) });
  const serverPort = Number(new URL(server.url).port);
  const appPort = await getPort({ port: portNumbers(8081, 8181) });
  const expo = startExpo(appPort, serverPort);
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  process.on('exit', () => expo.kill());
  expo.on('exit', (code) => void server.close().then(() => process.exit(code ?? 0)));

  // If bundling fails, Expo says why, and tries again when a file changes.
  await untilBundled(`http://localhost:${appPort}`).catch(() => undefined);
  printAddresses(appPort, serverPort);
}

await main().catch((error: unknown) => {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
});
