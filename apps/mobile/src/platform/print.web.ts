/** Shows the report alone on paper, and never on the screen. */
const ONLY_ON_PAPER = `
@media screen { #page-to-print { display: none } }
@media print {
  html, body { height: auto !important; overflow: visible !important; background: none !important; color-scheme: light }
  body > :not(#page-to-print) { display: none !important }
}`;

/** Phones' browsers print the top page whichever frame asks, so the report is put in that page. */
export async function printPage(html: string): Promise<void> {
  const report = new DOMParser().parseFromString(html, 'text/html');
  const page = Object.assign(document.createElement('div'), { id: 'page-to-print' });
  const styles = Array.from(report.querySelectorAll('style'), (style) =>
    Object.assign(style, { media: 'print' }),
  );
  page.append(...styles, ...report.body.childNodes);
  page.append(Object.assign(document.createElement('style'), { textContent: ONLY_ON_PAPER }));
  document.body.append(page);
  await Promise.allSettled(Array.from(page.querySelectorAll('img'), (image) => image.decode()));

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
  window.print();
}

export const sharePdf = undefined;
