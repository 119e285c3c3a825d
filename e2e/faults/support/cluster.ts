import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { startServerProcess } from '../../../server/dev/server-process';
import { createTestDatabase } from '../../../server/test/support/database';
import { startDatabaseProxy } from '../../../server/test/support/database-proxy';
import { startExpoService } from '../../../server/test/support/expo-service';
import { startSmtpServer } from '../../../server/test/support/smtp';
import { catalogs, importCatalog } from './catalog';
import { fetchBody } from './http';
import { startLoad } from './load';
import { waitUntil } from './wait';

const instanceNames = ['first', 'second'];
const shopperCount = 12;
export const watchedTerms = ['coffee', 'tea'];

async function startInstance({ proxy, smtp, expo }, name) {
  const settings = {
    DATABASE_URL: proxy.url,
    SMTP_URL: smtp.url,
    EXPO_BASE_URL: expo.url,
    // Identifies the instance in the Authorization header of its push requests.
    EXPO_ACCESS_TOKEN: name,
    LOG_LEVEL: 'warn',
  };
  let server = await startServerProcess(settings);
  return {
    name,
    url: server.url,
    kill: () => server.stop('SIGKILL'),
    async restart() {
      server = await startServerProcess({ ...settings, PORT: new URL(server.url).port });
    },
  };
}

async function createShopper(instance) {
  const session = await fetchBody(instance, null, 'POST', '/auth/anonymous', {});
  const pushToken = `ExponentPushToken[${session.userId}]`;
  const { stores } = await fetchBody(instance, session, 'GET', '/stores');
  const storeIds = stores.map(({ id }) => id);
  await fetchBody(instance, session, 'PATCH', '/profile', { storeIds, pushToken });
  for (const term of watchedTerms) {
    const path = `/watched-items/${randomUUID()}`;
    await fetchBody(instance, session, 'PUT', path, { term, storeIds: [], notify: true });
  }
  return { ...session, pushToken };
}

/**
 * Registers hooks that run two built servers under load for one test file. The servers reach their
 * shared database through `proxy`; imports and `database` connect directly. The returned object is
 * filled in by `beforeAll`.
 */
export function setUpCluster() {
  const cluster = { instances: [], shoppers: [] };

  beforeAll(async () => {
    cluster.tempDirectory = await mkdtemp(join(tmpdir(), 'grocery-faults-'));
    cluster.database = await createTestDatabase();
    cluster.proxy = await startDatabaseProxy(cluster.database.url);
    cluster.expo = await startExpoService();
    cluster.smtp = await startSmtpServer({
      onMailFrom(_address, _session, accept) {
        if (!cluster.isSmtpStalled) accept();
      },
    });
    await importCatalog(cluster, catalogs.initial);
    for (const name of instanceNames) cluster.instances.push(await startInstance(cluster, name));
    while (cluster.shoppers.length < shopperCount) {
      cluster.shoppers.push(await createShopper(cluster.instances[0]));
    }
    cluster.load = startLoad(cluster);
    await cluster.load.waitForProgress(cluster.instances);
  });

  afterAll(async () => {
    await Promise.all(cluster.instances.map((instance) => instance.kill()));
    await cluster.load?.stop();
    await cluster.smtp?.close();
    await cluster.expo?.close();
    cluster.proxy?.close();
    await cluster.database?.close();
    await rm(cluster.tempDirectory, { recursive: true });
  });

  return cluster;
}

/** The recipient token of each push for `term` that the Expo mock has accepted. */
export function getPushRecipients({ expo }, term) {
  return expo.taken.filter(({ title }) => title.includes(term)).map(({ to }) => to);
}

export function waitForPushes(cluster, term) {
  return waitUntil(() => getPushRecipients(cluster, term).length >= shopperCount);
}
