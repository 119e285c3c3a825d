import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** The route's pattern. The address itself holds the shopper's words. */
export function routeOf(request: FastifyRequest): string {
  return `${request.method} ${request.routeOptions.url ?? '(no route)'}`;
}

/** One line a request, in place of Fastify's, which hold the query string and the caller's address. */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const line = {
      route: routeOf(request),
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime * 10) / 10,
      userId: request.userId || undefined,
    };
    request.log.info(line, 'request');
  }
}
