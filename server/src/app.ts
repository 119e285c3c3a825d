import compress from '@fastify/compress';
import fastify, { type FastifyBaseLogger } from 'fastify';
import { createRateLimits } from './accounts/rate-limits';
import { requireSignIn } from './accounts/require-sign-in';
import { accountRoutes, sessionRoutes } from './accounts/routes';
import { pictureRoute } from './catalog/picture-route';
import { catalogRoutes } from './catalog/routes';
import { errorHandler } from './http/errors';
import { browserHeaders } from './http/headers';
import { healthRoute } from './http/health';
import { describeRoutes } from './http/openapi';
import { notFound } from './http/refuse';
import { RequestLog } from './http/request-log';
import type { Routes, Services } from './http/routes';
import { validateWithZod } from './http/validation';
import { webApp } from './http/web-app';
import { shopperRoutes } from './shopper/routes';

/** The whole HTTP interface, not yet listening. */
export async function buildApp(services: Services): Promise<Routes> {
  const { db, settings, monitor } = services;
  const loggerInstance: FastifyBaseLogger = monitor.log;
  const app: Routes = fastify({
    loggerInstance,
    logController: new RequestLog(),
    frameworkErrors: errorHandler(monitor),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: 1024 * 1024,
    requestTimeout: 30_000,
  }).withTypeProvider();

  app.setErrorHandler(errorHandler(monitor));
  app.setNotFoundHandler((_request, reply) => notFound(reply, 'route'));
  validateWithZod(app);
  await browserHeaders(app, settings);
  // Up to this size, a trip through the thread pool costs more than the compression itself.
  await app.register(compress, { globalDecompression: false, syncThreshold: 256 * 1024 });
  await describeRoutes(app);

  const limits = createRateLimits(db, settings);
  healthRoute(app, db);
  sessionRoutes(app, services, limits);
  pictureRoute(app, db);
  await webApp(app, settings.webAppFolder);

  await app.register((signedIn: Routes, _options, done) => {
    requireSignIn(signedIn, services);
    accountRoutes(signedIn, services, limits);
    shopperRoutes(signedIn, services);
    catalogRoutes(signedIn, services);
    done();
  });

  return app;
}
