/** Asks before the browser's own Back, or closing the page, leaves a screen. Answers the function that stops this. */
export function holdBrowserExits(mayLeave: () => Promise<boolean>): () => void {
  const holding = new AbortController();
  window.addEventListener('beforeunload', (event) => event.preventDefault(), holding);
  // Browsers from before 2026 may lack this, and then have no way to hold Back.
  (window.navigation as Navigation | undefined)?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      const { key } = event.destination;
      void mayLeave().then((yes) => yes && window.navigation.traverseTo(key));
    },
    holding,
  );
  return () => holding.abort();
}
