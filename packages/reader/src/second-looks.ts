import type { Ticket } from './fields/find-fields';
import { FIELD_OF } from './fields/labels';
import { sureOf, textOf } from './fields/line';
import { Neighbours } from './fields/neighbours';
import type { Page } from './fields/page';
import type { Label } from './fields/tokens';
import type { FieldName } from './reading';
import type { Sheet } from './text/sheet';
import type { Strip } from './text/strips';

/** Below this, a field is worth another look. */
const SETTLED = 0.86;
/** Below this, a field is as good as missing. */
const A_GUESS = 0.3;
/** Another look will not change a line that was read this clearly. */
const CLEAR = 0.97;
/** A label or a figure that was misread is no longer than this, and a sentence costs as much as five of them. */
const SHORT_LINE = 24;
/** Nearly every ticket has these. */
const USUAL: FieldName[] = ['ticketNo', 'date', 'buyer', 'crop', 'netLbs', 'moisturePct'];
const WEIGHTS: FieldName[] = ['grossLbs', 'tareLbs', 'netLbs'];

export function missingFields({ findings }: Ticket): FieldName[] {
  return USUAL.filter((field) => (findings[field]?.confidence ?? 0) < A_GUESS);
}

/** Fields that are in doubt, or that the page should have and has not given. */
function openFields(page: Page, ticket: Ticket): FieldName[] {
  const labelled = page.labels.map(({ kind }) => FIELD_OF[kind]);
  const isWanted = (field: FieldName): boolean =>
    USUAL.includes(field) || labelled.includes(field) || !!ticket.unread?.[field];
  return (Object.keys(ticket.findings) as FieldName[]).filter((field) => {
    const finding = ticket.findings[field];
    if (field === 'netBushels' && ticket.printedBushels === null) return isWanted(field);
    return finding ? finding.confidence < SETTLED : isWanted(field) || WEIGHTS.includes(field);
  });
}

/** A label's own line, unless that is plainly the label alone, the nearest line right of it, and those just under it, whether or not anything was read in them. */
function valueStrips(sheet: Sheet, label: Label): Strip[] {
  const others = sheet.strips.filter((strip) => strip !== label.line.strip);
  const rows = (strip: Strip): number => (strip.spine[0]! - label.y) / label.height;
  const inRow = others
    .filter((strip) => Math.abs(rows(strip)) < 0.8 && strip.left > label.left)
    .sort((a, b) => a.left - b.left);
  const under = others.filter(
    (strip) =>
      rows(strip) > 0.5 &&
      rows(strip) < 2.5 &&
      strip.left < label.right + label.height &&
      strip.right > label.left,
  );
  const isPlain =
    label.likeness === 1 &&
    label.start === 0 &&
    label.line.glyphs.length - label.end < 2 &&
    inRow.length + under.length > 0;
  return [...(isPlain ? [] : [label.line.strip]), ...inRow.slice(0, 1), ...under.slice(0, 1)];
}

/** The lines where another look could change a field. */
export function doubtfulStrips(sheet: Sheet, page: Page, ticket: Ticket): Set<Strip> {
  const open = openFields(page, ticket);
  const neighbours = new Neighbours(page);
  const places = open.flatMap((field) => [
    ...(ticket.findings[field]?.places ?? []),
    ...(ticket.suspects?.[field] ?? []),
  ]);
  const tokens = page.tokens.filter((token) => places.includes(token));
  // The value may be clear, and its label garbled.
  const labels = tokens.flatMap((token) => [neighbours.next(token, 'left'), neighbours.next(token, 'above')]);
  const garbled = labels.filter(
    (token) => token?.type === 'words' || (token?.type === 'label' && token.likeness < 1),
  );
  const ownLabels = page.labels.filter(({ kind }) =>
    open.includes(kind === 'weighing' ? 'grossLbs' : FIELD_OF[kind]!),
  );
  // With a usual field nowhere in sight, it may be in any short line that has digits.
  const isLost = missingFields(ticket).some((field) => field !== 'buyer' && field !== 'crop');
  const strays = isLost
    ? page.lines.filter(
        ({ glyphs }) => glyphs.length < SHORT_LINE && /\d/.test(textOf(glyphs)) && sureOf(glyphs) < 0.8,
      )
    : [];
  const nearBy = [
    ...garbled.flatMap((place) => place?.line.strip ?? []),
    ...ownLabels.flatMap((label) => valueStrips(sheet, label)),
    ...strays.map(({ strip }) => strip),
  ].filter((strip) => {
    const text = textOf(sheet.glyphsOf(strip));
    // Words are matched loosely, so two looks are enough for them.
    const couldBeFigure = /\d/.test(text) || text.length < 4;
    return couldBeFigure
      ? text.length < 1.5 * SHORT_LINE
      : text.length < SHORT_LINE && sheet.looksAt(strip) < 2;
  });
  const strips = [...places.map(({ line }) => line.strip), ...nearBy];
  const unclear = strips.filter(
    (strip) => sheet.glyphsOf(strip).length === 0 || sureOf(sheet.glyphsOf(strip)) < CLEAR,
  );
  // A point or a thin 1 is lost without a trace: 4/12 is read as 4/2.
  const short = (ticket.findings.date?.places ?? []).filter(({ line }) =>
    /(?<!\d)\d[/-]/.test(textOf(line.glyphs)),
  );
  const once = [...short, ...open.flatMap((field) => ticket.findings[field]?.places ?? [])].map(
    ({ line }) => line.strip,
  );
  return new Set([...unclear, ...once.filter((strip) => sheet.looksAt(strip) === 1)]);
}
