import { backupStatusSchema } from '@grain/sync';
import { farmParams } from '../http/answers';
import type { App } from '../http/app-type';
import type { Services } from '../services';
import { backupStatus } from './backup-schedule';

export function backupRoutes(app: App, services: Services): void {
  app.get(
    '/farms/:farmId/backup',
    {
      config: { access: 'owner' },
      schema: {
        tags: ['farms'],
        summary: "How the server's daily backup is doing",
        params: farmParams,
        response: { 200: backupStatusSchema },
      },
    },
    async () => backupStatus(services),
  );
}
