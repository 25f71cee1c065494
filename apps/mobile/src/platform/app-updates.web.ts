import { Workbox } from 'workbox-window';

const CHECK_EVERY_MS = 60 * 60 * 1000;

let installed: Workbox | undefined;

/**
 * Starts the service worker, which stores the whole app for use with no signal. A new version is fetched in full
 * and then waits for the person's word, or for every tab to close, so that no form is reloaded under them.
 */
export function watchForUpdates(onReady: (install: () => void) => void): void {
  // Plain HTTP has no service workers, and the development server has no worker to give.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const worker = (installed = new Workbox('/sw.js'));
  worker.addEventListener('waiting', () =>
    onReady(() => {
      worker.addEventListener('controlling', () => window.location.reload());
      worker.messageSkipWaiting();
    }),
  );
  // Another tab has installed it: this one needs only to reload.
  worker.addEventListener(
    'controlling',
    ({ isUpdate }) => isUpdate && onReady(() => window.location.reload()),
  );
  setInterval(lookForUpdate, CHECK_EVERY_MS);
  worker.register().catch(() => undefined);
}

/** With no signal this fails, as registering does, and the next check makes up for it. */
export function lookForUpdate(): void {
  installed?.update().catch(() => undefined);
}
