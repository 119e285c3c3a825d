import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { Settings } from '../settings';
import type { Routes } from './routes';

export async function browserHeaders(app: Routes, { corsOrigins }: Settings): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Feeds name pictures on their retailers' hosts.
        imgSrc: ["'self'", 'data:', 'blob:', 'https:', 'http:'],
        // The app's Sentry host is set when it is built, so the server does not know it.
        connectSrc: ["'self'", 'https:'],
        // It would break the app over plain HTTP on a local network.
        upgradeInsecureRequests: null,
      },
    },
    // Over plain HTTP, browsers answer these two with an error in the console.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
  });

  // Most replies are one shopper's own. The routes that may be cached say so themselves.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  if (corsOrigins.length === 0) return;
  await app.register(cors, {
    origin: corsOrigins,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after'],
    maxAge: 7200,
  });
}
