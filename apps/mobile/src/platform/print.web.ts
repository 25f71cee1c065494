const FRAME_ID = 'page-to-print';

/** The page is printed from a frame of its own, so that none of the app's styles reach it. */
export async function printPage(html: string): Promise<void> {
  // Some browsers print after `print` has returned, so a frame stays until the next one replaces it.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, inert: true });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((loaded) => {
    frame.addEventListener('load', loaded);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const sharePdf = undefined;
