import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import type { Monitor } from '../monitoring/monitor';
import { refuse, unauthorized } from './refuse';
import { routeOf } from './request-log';

const codesByStatus: Record<number, string> = {
  404: 'not-found',
  413: 'too-large',
  415: 'unsupported-type',
};

/** The account was deleted or merged between the check of its token and a write. */
function lostItsAccount({ cause }: Error): boolean {
  return (
    cause instanceof pg.DatabaseError && /_(users|sessions)_id_fk$/.test(cause.constraint ?? '')
  );
}

export function errorHandler(monitor: Monitor) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const status = error.statusCode ?? 500;
    if (status < 500) {
      const code = codesByStatus[status] ?? 'invalid-request';
      refuse(reply, status, { code, message: error.message });
    } else if (lostItsAccount(error)) {
      unauthorized(reply);
    } else {
      monitor.report(error, { during: routeOf(request), userId: request.userId || undefined });
      refuse(reply.header('cache-control', 'no-store'), 500, {
        code: 'server-error',
        message: 'The server failed. Try again.',
      });
    }
  };
}
