/** A PDF's pages as placed words. It has an entry of its own, since pdf.js is large and does not run under Hermes. */
import {
  getDocument,
  type PDFDocumentProxy,
  type PDFPageProxy,
  Util,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { type Pixels, READ_SIDE_PX } from '../photo';
import { type PlacedWords, placeRuns, type TextRun } from '../text/placed-words';
import { PAPER_LIMITS, PaperError } from './paper-error';

/** A scan may carry a few words of text, such as a fax header or a page number. */
const FEWEST_LETTERS = 60;
/** A letter page at 600 dots an inch is 34 million. pdf.js leaves a larger picture out. */
const MOST_IMAGE_PIXELS = 50_000_000;
/** From the baseline up to the middle of a digit, as a part of the font's size. */
const MIDDLE = 0.35;

export interface PdfPage {
  count: number;
  /** Undefined when the page is only a picture. */
  text(): Promise<PlacedWords | undefined>;
  draw(): Promise<Pixels>;
}

/** pdf.js makes canvases by itself, in a browser and on Node, but does not declare how. */
interface CanvasFactory {
  create(width: number, height: number): { context: CanvasRenderingContext2D };
}

/** Text that is turned against most of the page, such as a watermark, is left out. */
async function textOf(page: PDFPageProxy): Promise<PlacedWords | undefined> {
  const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
  const turns = [0, 90, 180, 270].map((rotation) => {
    const viewport = page.getViewport({ scale: 1, rotation });
    const runs = items.flatMap(({ str, transform, width }): TextRun[] => {
      const [a, b, , d, left, baseline] = Util.transform(viewport.transform, transform);
      const height = Math.abs(d);
      const isLevel = a > 10 * Math.abs(b);
      return isLevel ? [{ text: str, left, right: left + width, y: baseline - MIDDLE * height, height }] : [];
    });
    return { viewport, runs, letters: runs.reduce((sum, { text }) => sum + text.trim().length, 0) };
  });
  const upright = turns.reduce((best, turn) => (turn.letters > best.letters ? turn : best));
  return upright.letters < FEWEST_LETTERS ? undefined : placeRuns(upright.runs, upright.viewport);
}

async function draw(pdf: PDFDocumentProxy, page: PDFPageProxy): Promise<Pixels> {
  const size = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: READ_SIDE_PX / Math.max(size.width, size.height) });
  const [width, height] = [Math.ceil(viewport.width), Math.ceil(viewport.height)];
  const { context } = (pdf.canvasFactory as CanvasFactory).create(width, height);
  await page.render({ canvasContext: context, viewport }).promise;
  const { data } = context.getImageData(0, 0, width, height);
  return { data: new Uint8Array(data.buffer, data.byteOffset, data.length), width, height, format: 'RGBA' };
}

function refuse(cause: Error): never {
  throw new PaperError(cause.name === 'PasswordException' ? 'locked' : 'damaged', cause);
}

/** Each page is good until the next is asked for. */
export async function* pagesOfPdf(bytes: Uint8Array): AsyncGenerator<PdfPage> {
  if (bytes.length > PAPER_LIMITS.fileBytes) throw new PaperError('too_large');
  const loading = getDocument({
    // pdf.js takes its bytes away from the caller.
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    stopAtErrors: true,
    maxImageSize: MOST_IMAGE_PIXELS,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loading.promise.catch(refuse);
    if (pdf.numPages > PAPER_LIMITS.pages) throw new PaperError('too_many_pages');
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number).catch(refuse);
      yield {
        count: pdf.numPages,
        text: () => textOf(page).catch(refuse),
        draw: () => draw(pdf, page).catch(refuse),
      };
      page.cleanup();
    }
  } finally {
    await loading.destroy();
  }
}

/** Every page's words: its own text, or what `readScan` makes of its picture. */
export async function wordsOfPdf(
  bytes: Uint8Array,
  readScan: (pixels: Pixels) => Promise<PlacedWords>,
  onPage?: (done: number, count: number) => void,
): Promise<PlacedWords[]> {
  const pages: PlacedWords[] = [];
  for await (const page of pagesOfPdf(bytes)) {
    onPage?.(pages.length, page.count);
    pages.push((await page.text()) ?? (await readScan(await page.draw())));
  }
  return pages;
}
