/** What is kept of each release's own code, so that later ones can be run against it. */
export { FORMAT } from '@grain/ledger';
export { createClient } from '@grain/sync';
export { buildApp } from '../../app';
export { migrate } from '../../db/migrate';
export { startServer } from '../../server';
export { createServices } from '../../services';
export { readSettings } from '../../settings';
export { afterRestore } from '../../sync/after-restore';
export { chooseWork } from '../../sync/testing/simulator/work';
