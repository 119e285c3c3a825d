import type { Clock } from '@grocery/core/catalog/day';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import { buildApp } from './app';
import { connect } from './database/connect';
import { migrate } from './database/migrate';
import { reclassifyStores } from './import/reclassify';
import type { Mailer } from './mail/mailer';
import { startMonitor, type Monitor } from './monitoring/monitor';
import type { PushSender } from './push/sender';
import type { Settings } from './settings';
import { StartupError } from './startup-error';
import { startWatchWorker } from './watch/worker';

interface ServerParts {
  settings: Settings;
  mailer: Mailer;
  pushSender: PushSender;
  clock: Clock;
  /** Adds an entry point's own routes. */
  moreRoutes?: (app: FastifyInstance) => void;
  /** By default, standard output. */
  logStream?: DestinationStream;
}

export interface RunningServer {
  url: string;
  monitor: Monitor;
  /** Lets the requests under way finish, and then lets go of everything. */
  close: () => Promise<void>;
}

function reasonOf(error: unknown): string {
  const { message, code, cause } = error as NodeJS.ErrnoException;
  return cause ? reasonOf(cause) : message || String(code);
}

async function prepareDatabase(url: string): Promise<void> {
  const db = connect(url);
  try {
    await migrate(db);
  } catch (error) {
    throw new StartupError(
      `Cannot use the database at DATABASE_URL (${reasonOf(error)}). ` +
        'Check the address, and that PostgreSQL runs and has that database.',
    );
  } finally {
    await db.$client.end();
  }
}

/** Migrates the database, starts the watch job and listens. */
export async function startServer(parts: ServerParts): Promise<RunningServer> {
  const { settings, mailer, pushSender, clock } = parts;
  await prepareDatabase(settings.databaseUrl);

  const monitor = await startMonitor(settings, parts.logStream);
  const db = connect(settings.databaseUrl, { timeoutMs: 20_000 });
  const app = await buildApp({ db, settings, clock, mailer, monitor });
  parts.moreRoutes?.(app);
  const stopWorker = startWatchWorker(settings.databaseUrl, { clock, pushSender, monitor });

  const closing = new AbortController();
  const reclassifying = reclassifyStores(db, closing.signal).catch((error: unknown) =>
    monitor.report(error, { during: 'reclassify' }),
  );

  async function close() {
    closing.abort();
    // Fastify ends only the connections that are idle now, and would wait a minute for the others.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    await Promise.all([
      app.close().finally(() => clearInterval(sweep)),
      stopWorker(),
      reclassifying,
    ]);
    await db.$client.end();
    await monitor.close();
  }

  try {
    const url = await app.listen({ host: settings.host, port: settings.port });
    return { url, monitor, close };
  } catch (error) {
    await close();
    throw new StartupError(`Cannot listen (${reasonOf(error)}). Set another HOST or PORT.`);
  }
}
