export function onWake(listener: () => void): () => void {
  const listening = new AbortController();
  window.addEventListener('online', listener, listening);
  window.addEventListener('offline', listener, listening);
  document.addEventListener('visibilitychange', () => document.hidden || listener(), listening);
  return () => listening.abort();
}

export function onUncaught(listener: (error: unknown) => void): () => void {
  const listening = new AbortController();
  window.addEventListener('error', (event) => event.error && listener(event.error), listening);
  window.addEventListener('unhandledrejection', (event) => listener(event.reason), listening);
  return () => listening.abort();
}
