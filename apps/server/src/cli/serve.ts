import { startServer } from '../server';
import { readSettings } from '../settings';

/** Resolves at Ctrl-C or a service manager's stop. A second one ends the process at once. */
export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    const stop = (): void => {
      process.off('SIGINT', stop).off('SIGTERM', stop);
      resolve();
    };
    process.on('SIGINT', stop).on('SIGTERM', stop);
  });
}

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await startServer(settings);
  const stopped = stopSignal();
  const { log, database } = server.services;
  log.info({ url: server.url, database: database.dialect, dataDir: settings.dataDir }, 'started');
  // For a person, so apart from the log.
  console.error(`\nGrain Tickets is running at ${server.url}\n`);
  await stopped;
  log.info('stopping');
  await server.close();
  log.info('stopped');
}
