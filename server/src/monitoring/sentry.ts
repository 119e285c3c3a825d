import { defaultStackParser, makeNodeTransport, NodeClient, type Exception } from '@sentry/node';
import type { ErrorDescription } from './describe-error';

/** Sentry lists a cause before its effect. */
function exceptionsOf({ type, code, frames, cause }: ErrorDescription): Exception[] {
  const stacktrace = { frames: defaultStackParser(frames.join('\n')) };
  return [...(cause ? exceptionsOf(cause) : []), { type, value: code, stacktrace }];
}

/**
 * A client of its own with no integrations, which is given nothing but the description. The SDK's
 * defaults would add request bodies, addresses, console text and SQL parameters.
 */
export function connectSentry(dsn: string) {
  const client = new NodeClient({
    dsn,
    integrations: [],
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    sendClientReports: false,
  });
  client.init();
  return {
    send(error: ErrorDescription, during: string, userId?: string): void {
      client.captureEvent({
        level: 'error',
        exception: { values: exceptionsOf(error) },
        transaction: during,
        user: userId ? { id: userId } : undefined,
      });
    },
    close: () => client.close(2000),
  };
}
