import type { Problem } from '@grocery/core/wire/problem';
import type { FastifyReply } from 'fastify';

export function refuse(reply: FastifyReply, status: number, problem: Problem): FastifyReply {
  return reply.code(status).send(problem);
}

export function notFound(reply: FastifyReply, what: string): FastifyReply {
  return refuse(reply, 404, { code: 'not-found', message: `There is no such ${what}.` });
}

export function unauthorized(reply: FastifyReply): FastifyReply {
  return refuse(reply.header('www-authenticate', 'Bearer'), 401, {
    code: 'unauthorized',
    message: 'The token is missing, has expired or has been ended.',
  });
}
