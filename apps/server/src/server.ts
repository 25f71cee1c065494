import type { AddressInfo } from 'node:net';
import { millisecondsInHour } from 'date-fns/constants';
import { forgetExpired } from './accounts/expiry';
import { buildApp } from './app';
import { refuseDamaged, refuseEmptied } from './backups/check-at-start';
import { claimFolder } from './db/claim-folder';
import type { App } from './http/app-type';
import { localUrl } from './http/local-url';
import { OperatorError } from './operator-error';
import { createServices, type Services } from './services';
import type { Settings } from './settings';

const SHUTDOWN_GRACE_MS = 10_000;

export interface RunningServer {
  url: string;
  app: App;
  services: Services;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

function explainListenFailure(error: unknown, { host, port }: Settings): unknown {
  const reasons: Record<string, string> = {
    EADDRINUSE: `Port ${port} is in use. Stop the other program, or set PORT to another number.`,
    EACCES: `This user may not use port ${port}. Set PORT to 1024 or more.`,
    EADDRNOTAVAIL: `HOST ${host} is not an address of this machine.`,
    ENOTFOUND: `HOST ${host} is not an address of this machine.`,
  };
  const reason = reasons[(error as NodeJS.ErrnoException).code ?? ''];
  return reason ? new OperatorError(reason) : error;
}

async function listen(settings: Settings, given?: Partial<Services>): Promise<RunningServer> {
  await refuseDamaged(settings);
  const services = await createServices(settings, given);
  const app = await buildApp(services);
  try {
    await refuseEmptied(services);
    await app.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    await app.close();
    await services.database.close();
    throw explainListenFailure(error, settings);
  }

  const tidy = setInterval(() => {
    forgetExpired(services).catch((err: unknown) => services.log.warn({ err }, 'could not tidy up'));
  }, millisecondsInHour);

  return {
    url: localUrl(app.server.address() as AddressInfo),
    app,
    services,
    async close() {
      clearInterval(tidy);
      // A connection that was busy would otherwise be kept alive after its answer.
      const closeIdle = setInterval(() => app.server.closeIdleConnections(), 20);
      const giveUp = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await app.close();
      clearInterval(closeIdle);
      clearTimeout(giveUp);
      await services.database.close();
    },
  };
}

export async function startServer(settings: Settings, given?: Partial<Services>): Promise<RunningServer> {
  // First, or a newer release could migrate the file under the server that is running.
  const releaseFolder = settings.databaseUrl ? undefined : claimFolder(settings.dataDir);
  try {
    const server = await listen(settings, given);
    return { ...server, close: () => server.close().finally(releaseFolder) };
  } catch (error) {
    releaseFolder?.();
    throw error;
  }
}
