import type { Ticket } from './fields/find-fields';
import type { LabelKind } from './fields/labels';
import { sureOf } from './fields/line';
import type { Page } from './fields/page';
import type { FieldName } from './reading';
import type { Sheet } from './text/sheet';
import type { Strip } from './text/strips';

/** Below this, a field is worth another look. */
const SETTLED = 0.93;
/** Nearly every ticket has these. */
const USUAL: FieldName[] = ['ticketNo', 'date', 'buyer', 'crop', 'netLbs', 'moisturePct', 'testWeight'];
const LABELLED: Partial<Record<FieldName, LabelKind>> = {
  ticketNo: 'ticketNo',
  date: 'date',
  crop: 'crop',
  grossLbs: 'gross',
  tareLbs: 'tare',
  netLbs: 'net',
  moisturePct: 'moisture',
  testWeight: 'testWeight',
  dockagePct: 'dockage',
  netBushels: 'netBushels',
  contractNo: 'contractNo',
};

export function missingFields({ findings }: Ticket): FieldName[] {
  return USUAL.filter((field) => !findings[field]);
}

/** Fields whose label is there and whose value is not. */
export function emptyLabels(page: Page, { findings }: Ticket): FieldName[] {
  const fields = Object.keys(LABELLED) as FieldName[];
  return fields.filter((field) => page.has(LABELLED[field]!) && !findings[field]?.places.length);
}

/** The lines that another look could change a field by. */
export function doubtfulStrips(sheet: Sheet, page: Page, ticket: Ticket): Set<Strip> {
  const strips = new Set<Strip>();
  for (const finding of Object.values(ticket.findings)) {
    if (finding && finding.confidence < SETTLED)
      for (const place of finding.places) strips.add(place.line.strip);
  }
  if (ticket.warnings.some(({ code }) => code === 'weights_do_not_add_up')) return strips;

  const used = Object.values(ticket.findings).flatMap((finding) => finding?.places ?? []);
  const unlabelled = page.figures.filter(
    (figure) =>
      figure.form === 'number' && /\d[.,]\d|\d{4}/.test(figure.text) && page.chanceOfOther(figure) < 0.7,
  );
  const isShort = (strip: Strip): boolean => strip.right - strip.left < 9 * strip.height;
  const isUnclear = (strip: Strip): boolean =>
    sureOf(sheet.glyphsOf(strip)) < 0.9 || sheet.glyphsOf(strip).length === 0;
  // A figure with no label: the label may be the garbled line before it or over it.
  for (const figure of unlabelled.filter((each) => isShort(each.line.strip))) {
    for (const strip of sheet.strips.filter(isShort).filter(isUnclear)) {
      const rise = (figure.y - strip.spine[0]!) / figure.height;
      const over =
        rise > 0 && rise < 2.5 && strip.left < figure.right && strip.right > figure.left - 4 * figure.height;
      const isOwn = strip === figure.line.strip && !used.includes(figure);
      const isKnown = page.labels.some((label) => label.line.strip === strip && label.likeness === 1);
      if (isOwn || (!isKnown && (over || (Math.abs(rise) < 0.8 && strip.left < figure.left))))
        strips.add(strip);
    }
  }
  if (missingFields(ticket).length + emptyLabels(page, ticket).length > 0) {
    for (const strip of sheet.strips)
      if (sheet.looksAt(strip) > 0 && isShort(strip) && isUnclear(strip)) strips.add(strip);
  }
  return strips;
}
