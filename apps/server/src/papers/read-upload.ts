import {
  isPdf,
  type Paper,
  PaperError,
  type PlacedWords,
  ReadError,
  readPaper,
  readStatement,
} from '@grain/reader';
import { plainCells, SheetError } from '@grain/sheets';
import { ApiError } from '../http/api-error';
import type { NodeReader } from './open-reader';

const JPEG = [0xff, 0xd8, 0xff];
const PNG = [0x89, 0x50, 0x4e, 0x47];

let opening: Promise<NodeReader> | undefined;

/** The models and pdf.js are loaded by the first paper that needs them, so a server that gets none stays small. */
function reader(): Promise<NodeReader> {
  return (opening ??= import('./open-reader').then(({ openReader }) => openReader('1')));
}

async function pagesOf(bytes: Uint8Array): Promise<PlacedWords[] | undefined> {
  const isPhoto = [JPEG, PNG].some((signature) => signature.every((byte, at) => bytes[at] === byte));
  if (isPhoto) return [await (await reader()).readPage(bytes)];
  if (!isPdf(bytes)) return undefined;
  const { wordsOfPdf } = await import('@grain/reader/pdf');
  return wordsOfPdf(bytes, async (pixels) => (await reader()).readScan(pixels));
}

/** A PDF, a photo, a spreadsheet or text, told apart by its bytes. */
export async function readUpload(bytes: Uint8Array): Promise<Paper> {
  try {
    const pages = await pagesOf(bytes);
    if (pages) return readPaper(pages);
    const { tabs, text } = await plainCells(bytes);
    return readStatement(tabs, text);
  } catch (error) {
    if (!(error instanceof PaperError || error instanceof SheetError || error instanceof ReadError))
      throw error;
    const isTooLarge = error.code.startsWith('too_');
    throw new ApiError(isTooLarge ? 413 : 400, isTooLarge ? 'too_large' : 'invalid', error.message);
  }
}
