import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from '../settings';
import { describeError } from './describe-error';

export interface Monitor {
  /** An error goes under `err`, where it loses its message. */
  log: Logger;
  /** Logs a surprise and sends it to Sentry. `during` is fixed text, such as a route's pattern. */
  report: (error: unknown, context: { during: string; userId?: string }) => void;
  close: () => Promise<void>;
}

export async function startMonitor(
  { logLevel, sentryDsn }: Settings,
  logStream?: DestinationStream,
): Promise<Monitor> {
  const log = pino({ level: logLevel, serializers: { err: describeError } }, logStream);
  // The SDK is large, so a server without a DSN does not load it.
  const sentry = sentryDsn ? (await import('./sentry')).connectSentry(sentryDsn) : null;
  return {
    log,
    report(error, { during, userId }) {
      log.error({ err: error, during, userId }, 'failure');
      sentry?.send(describeError(error), during, userId);
    },
    async close() {
      await sentry?.close();
    },
  };
}
