import { auditRoutes } from './papers/routes';
import { passwordRoutes } from './accounts/password-routes';
import { accountRoutes } from './accounts/routes';
import { backupRoutes } from './backups/routes';
import { farmRoutes, inviteRoutes } from './farms/routes';
import type { App } from './http/app-type';
import { monitoringRoutes } from './monitoring/routes';
import { photoRoutes } from './photos/routes';
import { historyRoutes } from './records/history';
import { positionRoutes } from './records/position-routes';
import { readRoutes } from './records/read-routes';
import { summaryRoutes } from './records/summary-routes';
import { expectationRoutes } from './records/expectation-routes';
import { writeRoutes } from './records/write-routes';
import type { Services } from './services';
import { exportRoutes } from './sheets/export-routes';
import { importFarmRoutes } from './sheets/import-farm';
import { importRoutes } from './sheets/import-routes';
import { syncRoutes } from './sync/routes';
import { webRoutes } from './web/routes';

export const ROUTES: ((app: App, services: Services) => void | Promise<void>)[] = [
  monitoringRoutes,
  accountRoutes,
  passwordRoutes,
  farmRoutes,
  inviteRoutes,
  backupRoutes,
  readRoutes,
  writeRoutes,
  summaryRoutes,
  expectationRoutes,
  positionRoutes,
  historyRoutes,
  photoRoutes,
  importRoutes,
  importFarmRoutes,
  auditRoutes,
  exportRoutes,
  syncRoutes,
  webRoutes,
];
