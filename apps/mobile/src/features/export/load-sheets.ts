import type * as sheets from '@grain/sheets';

export type Sheets = typeof sheets;

/** The spreadsheet libraries are large, so this is the app's only import of them, and it waits until they are needed. */
export function loadSheets(): Promise<Sheets> {
  return import('@grain/sheets').catch((cause: unknown) => {
    throw new Error(
      'This part of the app could not be fetched. With a signal, reload the page and try again.',
      { cause },
    );
  });
}
