import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { saveFile } from './save-file';

/** In points. iOS takes its margins from here, and Android from the page's own `@page` rule. */
const margins = { top: 43, right: 43, bottom: 43, left: 43 };

export async function printPage(html: string): Promise<void> {
  await printAsync({ html, margins }).catch((error: { code?: string }) => {
    // That is how iOS says that the person closed the print sheet.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

async function share(html: string, name: string): Promise<void> {
  const pdf = new File((await printToFileAsync({ html, margins })).uri);
  const bytes = await pdf.bytes();
  pdf.delete();
  await saveFile(name, 'application/pdf', [bytes]);
}

/** Undefined on the web, where the print dialog saves a PDF. */
export const sharePdf: typeof share | undefined = share;

/** Only a browser has a Print of its own. */
export function onBrowserPrint(_html: () => string): () => void {
  return () => undefined;
}
