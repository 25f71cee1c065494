import { mapFields, type Reading, resultOf } from '@grain/ledger';
import { isScaleTicket, type Ticket } from './fields/find-fields';
import { textOf, type Line } from './fields/line';
import type { Place } from './fields/tokens';
import type { Box, Corners, Point, QuarterTurns } from './photo';
import type { Attempt } from './read-picture';
import type { TicketReading } from './reading';
import { clamp, inverse, project, projectionOnto, turned } from './text/geometry';
import type { View } from './text/picture';

/** The turns of `kept` that make its top run the way the print does. */
function turnsOf(view: View, kept: Corners): QuarterTurns {
  const toKept = inverse(projectionOnto(kept));
  const [from, to] = [0.4, 0.6].map((x) =>
    project(toKept, project(projectionOnto(view.corners), { x, y: 0.5 })),
  ) as [Point, Point];
  return ((4 - Math.round(Math.atan2(to.y - from.y, to.x - from.x) / (Math.PI / 2))) % 4) as QuarterTurns;
}

function boxAround(places: Place[], view: View, stored: Corners): Box {
  const [toPhoto, toStored] = [projectionOnto(view.corners), inverse(projectionOnto(stored))];
  const points = places.flatMap(({ left, right, y, height }) =>
    [left, right].flatMap((x) =>
      [y - height / 2, y + height / 2].map((edge) =>
        project(toStored, project(toPhoto, { x: x / view.width, y: edge / view.height })),
      ),
    ),
  );
  const [xs, ys] = [points.map(({ x }) => clamp(x, 0, 1)), points.map(({ y }) => clamp(y, 0, 1))];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return {
    x: rounded(x, 4),
    y: rounded(y, 4),
    width: rounded(Math.max(...xs) - x, 4),
    height: rounded(Math.max(...ys) - y, 4),
  };
}

function rounded(value: number, decimals: number): number {
  return Math.floor(value * 10 ** decimals + 1e-6) / 10 ** decimals;
}

function inReadingOrder(lines: Line[]): Line[] {
  const rows: Line[][] = [];
  for (const line of lines) {
    const first = rows.at(-1)?.[0]?.strip;
    if (first && line.strip.spine[0]! - first.spine[0]! < first.height / 2) rows.at(-1)!.push(line);
    else rows.push([line]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.strip.left - b.strip.left));
}

export function readingOf(ticket: Ticket, boxOf: (places: Place[]) => Box | undefined): Reading {
  const { findings, unread, scaleBushels, printedBushels } = ticket;
  const fields = mapFields((name) => {
    const finding = findings[name];
    const isWorkedOut = name === 'netBushels' && printedBushels === null;
    if (finding && !isWorkedOut) {
      const confidence = rounded(clamp(finding.confidence, 0, 1), 2);
      return { state: 'read', value: finding.value, confidence, box: boxOf(finding.places) };
    }
    const places = unread?.[name];
    return places ? { state: 'unread', box: boxOf(places) } : { state: 'absent' };
  });
  return { fields, scaleBushels };
}

const NOTHING_READ: Reading = { fields: mapFields(() => ({ state: 'absent' })), scaleBushels: null };

/** What is no scale ticket gives no fields at all. */
export function toReading(
  { sheet, ticket }: Pick<Attempt, 'sheet' | 'ticket'>,
  corners: Corners,
  { allText, today }: { allText: boolean; today?: string },
): TicketReading {
  const quarterTurns = turnsOf(sheet.view, corners);
  const boxOf = (places: Place[]): Box | undefined =>
    places.length > 0 ? boxAround(places, sheet.view, turned(corners, quarterTurns)) : undefined;
  const isTicket = isScaleTicket(ticket);
  return {
    ...(isTicket ? resultOf(readingOf(ticket, boxOf), today) : { ...resultOf(NOTHING_READ), confidence: {} }),
    warnings: isTicket ? ticket.warnings : [],
    corners,
    quarterTurns,
    ...(allText && {
      lines: inReadingOrder(sheet.lines).map(({ glyphs }) => ({ text: textOf(glyphs).trim() })),
    }),
  };
}
