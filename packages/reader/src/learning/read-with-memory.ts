import { DECIMALS, exact, READ_FIELDS } from '@grain/ledger';
import { lbsPerBushel } from '../fields/crop-names';
import type { Findings, Ticket } from '../fields/find-fields';
import type { Place } from '../fields/tokens';
import type { Corners } from '../photo';
import { type Attempt, layOut, readPicture } from '../read-picture';
import type { FarmHints, FieldName } from '../reading';
import { inverse, project, projectionOnto } from '../text/geometry';
import type { Picture, View } from '../text/picture';
import { Sheet } from '../text/sheet';
import { standUpright } from '../text/upright';
import { overlaysOn } from './know-form';
import { type KnownReading, readKnownForm } from './known-form';
import { byLetterhead } from './letterhead';
import type { Span, Taught } from './memory';
import { Paper } from './paper';
import { isShaky, needsSecondOpinion, weigh } from './second-opinion';

export interface Remembered extends Pick<Attempt, 'sheet' | 'ticket'> {
  corners: Corners;
  /** How many saved tickets were found to be on this form. */
  lessons: number;
  /** The fields that they gave no place for. */
  fromSight: FieldName[];
}

/** A span of one view of the photo, as a place in another. */
function placeOf(span: Span, from: View, to: View): Place {
  const [toPhoto, toView] = [projectionOnto(from.corners), inverse(projectionOnto(to.corners))];
  const at = (x: number, y: number): { x: number; y: number } => {
    const point = project(toView, project(toPhoto, { x: x / from.width, y: y / from.height }));
    return { x: point.x * to.width, y: point.y * to.height };
  };
  const [start, end] = [at(span.left, span.y - span.height / 2), at(span.right, span.y + span.height / 2)];
  const [left, right, y, height] = [start.x, end.x, (start.y + end.y) / 2, Math.abs(end.y - start.y)];
  return { left, right, y, height, line: { strip: { left, right, height, spine: [y, y] }, glyphs: [] } };
}

function ticketOf(known: KnownReading, view: View, hints: FarmHints, sight?: Attempt): Ticket {
  const seen = sight?.ticket;
  const entries = READ_FIELDS.map((name) => {
    const isWorkedOut = name === 'netBushels' && seen?.printedBushels === null;
    const finding = (!isWorkedOut && seen?.findings[name]) || null;
    const verdict = weigh(name, known, finding);
    if (verdict?.by !== 'form')
      return [name, verdict ? { ...finding, confidence: verdict.confidence } : null];
    const { value, span } = known.fields[name]!;
    const places = span ? [placeOf(span, view, sight?.sheet.view ?? view)] : [];
    return [name, { value, confidence: verdict.confidence, places }];
  });
  const findings = Object.fromEntries(entries) as Findings;
  const lbsPerBu = findings.crop && lbsPerBushel(findings.crop.value, hints);
  const { netLbs, netBushels } = findings;
  const atOdds = seen?.warnings.filter(({ code }) => code === 'weights_do_not_add_up') ?? [];
  const unread = known.missed
    .filter((name) => !findings[name] && (known.placed.includes(name) || seen?.unread?.[name]))
    .map((name) => [name, seen?.unread?.[name] ?? []]);
  return {
    findings,
    scaleBushels: netLbs && lbsPerBu ? exact.divide(netLbs.value, lbsPerBu, DECIMALS.bushels) : null,
    printedBushels: netBushels?.value ?? null,
    warnings: [...(known.isMetric ? [{ code: 'metric', unit: 'kg' } as const] : []), ...atOdds],
    unread: Object.fromEntries(unread) as Ticket['unread'],
  };
}

interface ByForm {
  known: KnownReading;
  lessons: number;
  sheet: Sheet;
}

async function readByForm(
  picture: Picture,
  sheet: Sheet,
  learned: Taught[],
  hints: FarmHints,
): Promise<ByForm | undefined> {
  const paper = new Paper(picture, sheet);
  const form = await byLetterhead(paper, await overlaysOn(sheet, learned));
  const lessons = form.overlays.length;
  if (lessons === 0) return undefined;
  const known = await readKnownForm(paper, form, hints);
  return { known, lessons, sheet };
}

/** How many fields a reading has settled. */
function worthOf(byForm: ByForm | undefined): number {
  const fields = Object.values(byForm?.known.fields ?? {});
  return fields.reduce((sum, field) => sum + (field?.confidence ?? 0) * (field?.doubt ? 0.5 : 1), 0);
}

/** Reads a ticket by its form if the farm has saved one like it, and at first sight as far as it has not. */
export async function readWithMemory(
  picture: Picture,
  crop: Corners | undefined,
  hints: FarmHints,
): Promise<Remembered> {
  const learned = (hints.saved ?? []).filter((ticket): ticket is Taught => ticket.form !== undefined);
  const laidOut = await layOut(picture, crop);
  const upright = learned.length > 0 && (await standUpright(new Sheet(picture, laidOut.layout)));
  const quick = upright ? await readByForm(picture, upright, learned, hints) : undefined;
  if (quick && !needsSecondOpinion(quick.known)) {
    const { known, sheet, lessons } = quick;
    return {
      sheet,
      ticket: ticketOf(known, sheet.view, hints),
      corners: laidOut.corners,
      lessons,
      fromSight: [],
    };
  }

  const sight = await readPicture(picture, crop, hints, false, laidOut);
  // With every line read, and perhaps from closer, a form may be found or laid on better.
  const isWorthRedoing = upright && (!quick || isShaky(quick.known));
  const again = isWorthRedoing ? await readByForm(picture, sight.sheet, learned, hints) : undefined;
  const best = worthOf(again) > worthOf(quick) ? again : quick;
  if (!best) return { ...sight, lessons: 0, fromSight: READ_FIELDS };
  const { known, sheet, lessons } = best;
  const fromSight = READ_FIELDS.filter((name) => !known.fields[name] && !known.placed.includes(name));
  return { ...sight, ticket: ticketOf(known, sheet.view, hints, sight), lessons, fromSight };
}
