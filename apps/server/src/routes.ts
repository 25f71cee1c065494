import { accountRoutes } from './accounts/routes';
import { farmRoutes, inviteRoutes } from './farms/routes';
import type { App } from './http/app-type';
import { monitoringRoutes } from './monitoring/routes';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';
import { webRoutes } from './web/routes';

export const ROUTES: ((app: App, services: Services) => void | Promise<void>)[] = [
  monitoringRoutes,
  accountRoutes,
  farmRoutes,
  inviteRoutes,
  syncRoutes,
  webRoutes,
];
