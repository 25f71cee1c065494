import { HIGHLIGHT_BELOW } from '@grain/ledger';
import { listedCrops, tickBefore } from './fields/crop';
import { findFields, type Ticket } from './fields/find-fields';
import { sureOf } from './fields/line';
import { Page } from './fields/page';
import { WHOLE_PHOTO, type Corners } from './photo';
import type { FarmHints } from './reading';
import { doubtfulStrips, missingFields } from './second-looks';
import { amongFields, nextToFields, prose, smallPrint, startsAsField } from './small-print';
import { closer, detectLines, USUAL_PIXELS, type Layout } from './text/detect';
import { markedWord } from './text/marks';
import { findPaper } from './text/paper-edges';
import type { Picture } from './text/picture';
import type { Line } from './text/placed-words';
import { LOOKS } from './text/recognise';
import { Sheet } from './text/sheet';
import type { Strip } from './text/strips';
import { standUpright } from './text/upright';

/** Enough to find the lines that the usual pixels miss. */
const CLOSE_PIXELS = 2.3 * USUAL_PIXELS;

export interface Attempt {
  sheet: Sheet;
  page: Page;
  ticket: Ticket;
}

/** Gives every line one look, and a second if it is unclear. */
async function readEveryLine(sheet: Sheet): Promise<void> {
  await sheet.lookAt(sheet.strips.filter((strip) => sheet.looksAt(strip) === 0));
  await sheet.partRows(sheet.strips);
  await sheet.lookAt(sheet.strips.filter((strip) => sureOf(sheet.glyphsOf(strip)) < 0.95));
}

/** Reads what a ticket's fields can be in: the short lines, and then such small print as lies among them or starts as one does. */
async function firstLooks(sheet: Sheet, look: (strips: Strip[]) => Promise<Attempt>): Promise<Attempt> {
  const skipped = prose(sheet.strips);
  const unread = (strips: Strip[]): Strip[] =>
    strips.filter((strip) => sheet.looksAt(strip) === 0 && !skipped.includes(strip));
  const waiting = smallPrint(sheet.strips);
  let attempt = await look(unread(sheet.strips.filter((strip) => !waiting.includes(strip))));
  const peeked = new Set<Strip>();
  for (;;) {
    const wanted = amongFields(unread(waiting), attempt.ticket);
    if (wanted.length === 0) {
      for (const strip of nextToFields(unread(waiting), attempt.ticket).filter((each) => !peeked.has(each))) {
        peeked.add(strip);
        if (await startsAsField(sheet, strip)) wanted.push(strip);
      }
    }
    if (wanted.length === 0 && missingFields(attempt.ticket).length > 0) wanted.push(...unread(waiting));
    if (wanted.length === 0) return attempt;
    attempt = await look(wanted);
  }
}

/** The tick in a printed list of crops, as a line of print. */
async function tickOn(sheet: Sheet, page: Page, hints: FarmHints): Promise<Line[]> {
  const crops = listedCrops(page, hints);
  const ticked = crops.length > 0 ? await markedWord(sheet.picture, sheet.view, crops) : undefined;
  return ticked ? [tickBefore(ticked.word, ticked.sure)] : [];
}

/** Reads as little as will settle the ticket: each line once, and then the doubtful again. */
async function readSheet(sheet: Sheet, hints: FarmHints, allText: boolean): Promise<Attempt> {
  let ticks: Line[] = [];
  const look = async (strips: Strip[]): Promise<Attempt> => {
    await sheet.lookAt(strips);
    await sheet.partRows(strips);
    let page = new Page([...sheet.lines, ...ticks]);
    if (ticks.length === 0 && (ticks = await tickOn(sheet, page, hints)).length > 0)
      page = new Page([...page.lines, ...ticks]);
    return { sheet, page, ticket: findFields(page, hints) };
  };
  if (allText) await readEveryLine(sheet);
  let attempt = await firstLooks(sheet, look);
  for (let round = 1; round < LOOKS.length; round++) {
    const doubtful = [...doubtfulStrips(sheet, attempt.page, attempt.ticket)].filter(
      (strip) => sheet.looksAt(strip) < LOOKS.length,
    );
    if (doubtful.length === 0) break;
    attempt = await look(doubtful);
  }
  return attempt;
}

function worthOf({ ticket }: Attempt): number {
  return Object.values(ticket.findings).reduce(
    (sum, finding) => sum + (finding?.places.length ? 1 + Math.min(finding.confidence, HIGHLIGHT_BELOW) : 0),
    0,
  );
}

/** A ticket's lines of print, and the corners that hold all of them. */
export interface LaidOut {
  layout: Layout;
  corners: Corners;
}

/** Finds the lines inside `crop`, or wherever the ticket is: an edge that was found may prove to be a fold or a shadow. */
export async function layOut(
  picture: Picture,
  crop: Corners | undefined,
  pixels: number = USUAL_PIXELS,
): Promise<LaidOut> {
  const corners = crop ?? findPaper(picture);
  const layout = await detectLines(picture, corners, pixels);
  if (!layout.runsOff || crop || corners === WHOLE_PHOTO) return { layout, corners };
  return { layout: await detectLines(picture, WHOLE_PHOTO, 1.5 * pixels), corners: WHOLE_PHOTO };
}

/** Reads a ticket at first sight, from lines that were already `laidOut` if there are any. */
export async function readPicture(
  picture: Picture,
  crop: Corners | undefined,
  hints: FarmHints,
  allText: boolean,
  laidOut?: LaidOut,
): Promise<Attempt & { corners: Corners }> {
  const pixels = allText ? CLOSE_PIXELS : USUAL_PIXELS;
  const { layout, corners } = laidOut ?? (await layOut(picture, crop, pixels));
  const read = async (lines: Layout): Promise<Attempt> =>
    readSheet(await standUpright(new Sheet(picture, lines)), hints, allText);
  const first = await read(await closer(picture, layout));
  const missing = missingFields(first.ticket);
  // An edge that was taken for the paper's may have cut its head off, and faint print may show only from closer.
  const isCut =
    !crop && corners !== WHOLE_PHOTO && missing.some((field) => field === 'ticketNo' || field === 'buyer');
  const isCoarse = first.sheet.view.width * first.sheet.view.height < 0.7 * CLOSE_PIXELS;
  if (missing.length === 0 || !(isCut || isCoarse)) return { ...first, corners };

  const wider = isCut || missing.length > 1 ? (crop ?? WHOLE_PHOTO) : corners;
  const second = await read(await detectLines(picture, wider, CLOSE_PIXELS));
  return worthOf(second) > worthOf(first) + 0.5 ? { ...second, corners: wider } : { ...first, corners };
}
