import { keepSnapshots } from '../backups/snapshots';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { stopSignal } from './stop-signal';

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await startServer(settings);
  const stopped = stopSignal();
  const { log, database } = server.services;
  log.info({ url: server.url, database: database.dialect, dataDir: settings.dataDir }, 'started');
  // For a person, so apart from the log.
  console.error(`\nGrain Tickets is running at ${server.url}\n`);
  const stopSnapshots = keepSnapshots(server.services);
  await stopped;
  log.info('stopping');
  await stopSnapshots();
  await server.close();
  log.info('stopped');
}
