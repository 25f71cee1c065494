import type { Ticket } from './fields/find-fields';
import type { LabelKind } from './fields/labels';
import { sureOf, textOf } from './fields/line';
import type { Page } from './fields/page';
import type { Figure, Label, Place } from './fields/tokens';
import type { FieldName } from './reading';
import type { Sheet } from './text/sheet';
import type { Strip } from './text/strips';

/** Below this, a field is worth another look. */
const SETTLED = 0.9;
/** Nearly every ticket has these. */
const USUAL: FieldName[] = ['ticketNo', 'date', 'buyer', 'crop', 'netLbs', 'moisturePct', 'testWeight'];
const FIELD_OF: Partial<Record<LabelKind, FieldName>> = {
  ticketNo: 'ticketNo',
  date: 'date',
  crop: 'crop',
  gross: 'grossLbs',
  tare: 'tareLbs',
  net: 'netLbs',
  moisture: 'moisturePct',
  testWeight: 'testWeight',
  dockage: 'dockagePct',
  netBushels: 'netBushels',
  contractNo: 'contractNo',
};

export function missingFields({ findings }: Ticket): FieldName[] {
  return USUAL.filter((field) => !findings[field]);
}

/** Labels whose field was not found. */
export function emptyLabels(page: Page, { findings }: Ticket): Label[] {
  return page.labels.filter(({ kind }) => FIELD_OF[kind] && !findings[FIELD_OF[kind]]?.places.length);
}

/** The nearest line on each side where a label's value, or a value's label, would be. */
function beside(sheet: Sheet, place: Place, direction: 1 | -1): Strip[] {
  const others = sheet.strips.filter((strip) => strip !== place.line.strip);
  const rows = (strip: Strip): number => (direction * (strip.spine[0]! - place.y)) / place.height;
  const gap = (strip: Strip): number => direction * (strip.left + strip.right - place.left - place.right);
  const inRow = others
    .filter((strip) => Math.abs(rows(strip)) < 0.7 && gap(strip) > 0)
    .sort((a, b) => gap(a) - gap(b));
  const inColumn = others.filter(
    (strip) =>
      rows(strip) > 0.5 &&
      rows(strip) < 2.5 &&
      strip.left < place.right + place.height &&
      strip.right > place.left - place.height,
  );
  return [...inRow.slice(0, 1), ...inColumn];
}

/** The lines where another look could change a field. */
export function doubtfulStrips(sheet: Sheet, page: Page, ticket: Ticket): Set<Strip> {
  const findings = Object.values(ticket.findings).filter((finding) => finding !== null);
  const settled = findings.filter(({ confidence }) => confidence >= SETTLED).flatMap(({ places }) => places);
  const isUnclear = (strip: Strip): boolean =>
    sheet.glyphsOf(strip).length === 0 || sureOf(sheet.glyphsOf(strip)) < 0.97;
  const isExplained = (strip: Strip): boolean =>
    settled.some(({ line }) => line.strip === strip) ||
    page.pairs.some(
      ({ label, chance }) => label.line.strip === strip && label.likeness === 1 && chance > 0.8,
    );
  const strips = new Set(
    findings
      .filter(({ confidence }) => confidence < SETTLED)
      .flatMap(({ places }) => places.map(({ line }) => line.strip)),
  );

  // Nothing on a ticket can check its date, and a thin 1 is lost without a trace: 4/12 is read as 4/2.
  for (const { line } of ticket.findings.date?.places ?? []) {
    if (sheet.looksAt(line.strip) === 1 && /(?<!\d)\d[/-]/.test(textOf(line.glyphs))) strips.add(line.strip);
  }

  // A figure with no label, or a label with no figure: the other may be garbled.
  const firstRow = Math.min(...page.labels.filter(({ kind }) => FIELD_OF[kind]).map(({ y }) => y));
  const isStray = (figure: Figure): boolean =>
    figure.form === 'number' &&
    /\d[.,]\d|\d{4}/.test(figure.text) &&
    figure.y > firstRow - figure.height &&
    !settled.includes(figure) &&
    page.chanceOfOther(figure) < 0.7;
  const strays = page.figures.filter(isStray).filter(({ line }) => line.glyphs.length < 24);
  const empties = emptyLabels(page, ticket);
  const suspects = [
    ...strays.flatMap((figure) => [figure.line.strip, ...beside(sheet, figure, -1)]),
    ...empties.flatMap((label) => beside(sheet, label, 1)),
    ...(missingFields(ticket).length > 0
      ? sheet.strips.filter((strip) => strip.right - strip.left < 9 * strip.height)
      : []),
  ];
  for (const strip of suspects) if (isUnclear(strip) && !isExplained(strip)) strips.add(strip);
  const isOpen = (label: Label): boolean => {
    const field = label.kind === 'weighing' ? 'grossLbs' : FIELD_OF[label.kind];
    return !!field && (ticket.findings[field]?.confidence ?? 0) < SETTLED;
  };
  for (const { label, value, chance } of page.pairs) {
    if (chance < 0.1 || !isOpen(label)) continue;
    strips.add(value.line.strip);
    if (label.ambiguous) strips.add(label.line.strip);
  }
  return strips;
}
