import type { Routes, Services } from '../http/routes';
import { flyerRoutes, offerRoutes } from './browse-routes';
import { openCatalog } from './catalog';
import { copyRoute } from './copy-route';
import { preloadWhenIdle } from './preload';
import { tripRoutes } from './trip-routes';

export function catalogRoutes(app: Routes, services: Services): void {
  const catalog = openCatalog(services.db, services.settings.cachedOffers);
  offerRoutes(app, services, catalog);
  flyerRoutes(app, services, catalog);
  tripRoutes(app, services, catalog);
  copyRoute(app, catalog);
  preloadWhenIdle(app, catalog);
}
