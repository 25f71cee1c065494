/** Shows the report alone on paper, and never on the screen. */
const ONLY_ON_PAPER = `
@media screen { #page-to-print { display: none } }
@media print {
  html, body { height: auto !important; overflow: visible !important; background: none !important; color-scheme: light }
  body > :not(#page-to-print) { display: none !important }
}`;

/** Phones' browsers print the top page whichever frame asks, so the report is put in that page. */
function layOut(html: string): { page: HTMLElement; clear(): void } {
  const report = new DOMParser().parseFromString(html, 'text/html');
  const page = Object.assign(document.createElement('div'), { id: 'page-to-print' });
  const styles = Array.from(report.querySelectorAll('style'), (style) =>
    Object.assign(style, { media: 'print' }),
  );
  page.append(...styles, ...report.body.childNodes);
  page.append(Object.assign(document.createElement('style'), { textContent: ONLY_ON_PAPER }));
  document.body.append(page);

  const { title } = document;
  // It names the saved PDF.
  document.title = report.title;
  // Phones draw the preview after `print` has returned and `afterprint` has fired. So it stays until the app is used.
  const waiting = new AbortController();
  function clear(): void {
    waiting.abort();
    page.remove();
    if (document.title === report.title) document.title = title;
  }
  for (const type of ['pointerdown', 'keydown', 'click', 'popstate'])
    addEventListener(type, clear, { capture: true, signal: waiting.signal });
  return { page, clear };
}

export async function printPage(html: string): Promise<void> {
  const images = layOut(html).page.querySelectorAll('img');
  await Promise.allSettled(Array.from(images, (image) => image.decode()));
  window.print();
}

/** The browser's own Print would give one clipped page of the screen. Until the answer is called, it gives this page. */
export function onBrowserPrint(html: () => string): () => void {
  let shown: ReturnType<typeof layOut> | undefined;
  function prepare(): void {
    if (!document.getElementById('page-to-print')) shown = layOut(html());
  }
  addEventListener('beforeprint', prepare);
  return () => {
    removeEventListener('beforeprint', prepare);
    shown?.clear();
  };
}

export const sharePdf = undefined;
