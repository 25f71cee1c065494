import { readFile, stat } from 'node:fs/promises';
import { isPdf, PAPER_LIMITS, PaperError, type PlacedWords, ReadError, readPaper } from '@grain/reader';
import { wordsOfPdf } from '@grain/reader/pdf';
import { OperatorError } from '../operator-error';
import { type NodeReader, openReader } from '../papers/open-reader';

async function pagesIn(file: string, reader: () => Promise<NodeReader>): Promise<PlacedWords[]> {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new OperatorError(`There is no such file: ${file}`);
  if (found.size > PAPER_LIMITS.fileBytes) throw new PaperError('too_large');
  const bytes = await readFile(file);
  if (!isPdf(bytes)) return [await (await reader()).readPage(bytes)];
  return wordsOfPdf(bytes, async (pixels) => (await reader()).readScan(pixels));
}

/** Prints one line of JSON for one document: what it says, or why it could not be read. */
export async function readOnePaper(files: string[], { threads }: { threads?: string }): Promise<void> {
  const started = performance.now();
  // A PDF with text needs no model.
  let opening: Promise<NodeReader> | undefined;
  const reader = (): Promise<NodeReader> => (opening ??= openReader(threads));
  try {
    if (files.length > PAPER_LIMITS.pages) throw new PaperError('too_many_pages');
    const pages: PlacedWords[] = [];
    for (const file of files) pages.push(...(await pagesIn(file, reader)));
    const { doubts, ...paper } = readPaper(pages);
    const reasons = Object.fromEntries(doubts.map(({ path, reason }) => [path, reason]));
    const ms = Math.round(performance.now() - started);
    console.log(JSON.stringify({ file: files[0], ...paper, doubts: Object.keys(reasons), reasons, ms }));
  } catch (error) {
    if (!(error instanceof PaperError || error instanceof ReadError)) throw error;
    console.log(JSON.stringify({ file: files[0], error: error.message }));
  }
}
