/** The service worker takes charge only once it has stored every file of the build, the reader's included. */
export async function areAppFilesStored(): Promise<boolean> {
  if (!navigator.serviceWorker?.controller) return false;
  return (await caches.match('/index.html', { ignoreSearch: true })) !== undefined;
}
