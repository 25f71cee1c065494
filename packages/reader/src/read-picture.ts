import { HIGHLIGHT_BELOW } from '@grain/ledger';
import { doubtfulStrips, emptyLabels, missingFields } from './doubts';
import { findFields, type Ticket } from './fields/find-fields';
import { Page } from './fields/page';
import { WHOLE_PHOTO, type Corners } from './photo';
import type { FarmHints } from './reading';
import { amongFields, smallPrint } from './small-print';
import { detectLines, USUAL_PIXELS } from './text/detect';
import type { Picture } from './text/picture';
import { LOOKS } from './text/recognise';
import { Sheet } from './text/sheet';
import { standUpright } from './text/upright';

export interface Attempt {
  sheet: Sheet;
  page: Page;
  ticket: Ticket;
}

/** Reads as little as will settle the ticket: the short lines, then small print if need be, then the doubtful again. */
async function readSheet(sheet: Sheet, hints: FarmHints, allText: boolean): Promise<Attempt> {
  const unread = (strips: Sheet['strips']): Sheet['strips'] =>
    strips.filter((strip) => sheet.looksAt(strip) === 0);
  const after = async (strips: Iterable<Sheet['strips'][number]>): Promise<Attempt> => {
    await sheet.lookAt(strips);
    const page = new Page(sheet.lines);
    return { sheet, page, ticket: findFields(page, hints) };
  };
  const waiting = allText ? [] : smallPrint(sheet.strips);
  let attempt = await after(unread(sheet.strips.filter((strip) => !waiting.includes(strip))));
  for (;;) {
    const margins = attempt.page.labels.filter(({ start }) => start === 0).map(({ line }) => line.strip.left);
    const among = amongFields(unread(waiting), attempt.ticket, margins);
    const wanted = among.length === 0 && missingFields(attempt.ticket).length > 0 ? unread(waiting) : among;
    if (wanted.length === 0) break;
    attempt = await after(wanted);
  }
  for (let round = 1; round < LOOKS.length + 1; round++) {
    const doubtful = [...doubtfulStrips(sheet, attempt.page, attempt.ticket)].filter(
      (strip) => sheet.looksAt(strip) < LOOKS.length,
    );
    if (doubtful.length === 0) break;
    attempt = await after(doubtful);
  }
  return attempt;
}

function worthOf({ ticket }: Attempt): number {
  return Object.values(ticket.findings).reduce(
    (sum, finding) => sum + (finding?.places.length ? 1 + Math.min(finding.confidence, HIGHLIGHT_BELOW) : 0),
    0,
  );
}

export async function readPicture(
  picture: Picture,
  paper: Corners,
  hints: FarmHints,
  allText: boolean,
): Promise<Attempt> {
  const attempt = async (corners: Corners, pixels: number): Promise<Attempt> =>
    readSheet(
      await standUpright(new Sheet(picture, await detectLines(picture, corners, pixels))),
      hints,
      allText,
    );
  const first = await attempt(paper, USUAL_PIXELS);
  if (missingFields(first.ticket).length + emptyLabels(first.page, first.ticket).length === 0) return first;
  const second = await attempt(
    missingFields(first.ticket).length > 2 ? WHOLE_PHOTO : paper,
    2.2 * USUAL_PIXELS,
  );
  return worthOf(second) > worthOf(first) ? second : first;
}
