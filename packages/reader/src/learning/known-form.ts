/** Reads a ticket on a form that the farm has saved before: only the places that hold its values. */
import { DECIMALS, exact, READ_FIELDS, type SavedTicket } from '@grain/ledger';
import { lbsPerBushel } from '../fields/crop';
import { isCrop, readCrop } from './crop-name';
import type { FarmHints, FieldName } from '../reading';
import type { Choice } from './choice';
import { Clue } from './clue';
import { readDay } from './days';
import { experienceOf, loadOf } from './experience';
import { readFigures, type Figures } from './figures';
import type { Overlay } from './know-form';
import { hasOtherLabel } from './labels';
import type { Known } from './letterhead';
import { isAgreed, locate, type Spot } from './locate';
import { OFTEN_BLANK, overlap, type Span } from './memory';
import { spanOf, type Paper } from './paper';
import { readContractNo, readTicketNo } from './serials';
import { followsRule, isDryAndClean, ROUNDING_BU } from './shrink-rule';
import { LBS_PER_KG } from './units';
import { runsOf } from './words';

/** Below this, a field is worth another look. */
const SETTLED = 0.95;

export interface KnownField extends Choice<string | number> {
  span?: Span;
  /** Its characters may be clear, and yet this may not be the field's place. */
  isPlaceInDoubt?: boolean;
}

export interface KnownReading {
  fields: Partial<Record<FieldName, KnownField>>;
  /** Fields with no value that may be printed all the same. */
  missed: FieldName[];
  /** The digits of figures that lie where the saved tickets had none. */
  newFigures: string[];
  isMetric: boolean;
  isExpected: (field: FieldName) => boolean;
}

type Clues = Partial<Record<FieldName, Clue>>;
type Choices = Partial<Record<FieldName, Choice<string | number>>>;

/** Too long to be the same as another figure by chance, so a second place for one is a repeat. */
const LONG: FieldName[] = ['ticketNo', 'date', 'grossLbs', 'tareLbs', 'netLbs', 'contractNo'];
/** Neither a sum nor its look says which field one of these is. */
const LABELLED: FieldName[] = [
  'ticketNo',
  'tareLbs',
  'moisturePct',
  'dockagePct',
  'foreignMaterialPct',
  'contractNo',
];

function inFarmUnits(figures: Figures, isMetric: boolean, lbsPerBu: number | null): Figures {
  if (!isMetric) return figures;
  const { grossLbs, tareLbs, netLbs, netBushels } = figures;
  const inPounds = (kg?: Choice<number>): Choice<number> | undefined =>
    kg && { ...kg, value: Math.round(kg.value * LBS_PER_KG) };
  const [gross, tare, net] = [grossLbs, tareLbs, netLbs].map(inPounds);
  // Rounding each on its own could leave them a pound apart.
  if (gross && tare && net && Math.abs(gross.value - tare.value - net.value) < 2)
    net.value = gross.value - tare.value;
  const bushels =
    netBushels && lbsPerBu
      ? {
          ...netBushels,
          value: exact.divide(Number((netBushels.value * LBS_PER_KG).toFixed(2)), lbsPerBu, DECIMALS.bushels),
        }
      : undefined;
  return { ...figures, grossLbs: gross, tareLbs: tare, netLbs: net, netBushels: bushels };
}

/** Figures that lie where no saved ticket had any print, as a contract's number does on the first load that has one. */
async function newFiguresOn(
  paper: Paper,
  overlays: readonly Overlay[],
  usualHeight: number,
): Promise<string[]> {
  const marks = overlays.flatMap(({ taught, alignment }) =>
    taught.form.marks.map((mark) => alignment.place(mark)),
  );
  const spans = paper.sheet.strips.map(spanOf).filter((span) => {
    const covering = marks.filter(
      (mark) => Math.abs(mark.y - span.y) < 0.6 * span.height && overlap(mark, span) > 0,
    );
    const beyond = span.right - Math.max(span.left, ...covering.map(({ right }) => right));
    return (
      beyond > 1.8 * usualHeight &&
      span.height > 0.7 * usualHeight &&
      span.right - span.left < 14 * span.height
    );
  });
  const figures: string[] = [];
  for (const span of spans.slice(0, 6)) {
    const runs = runsOf((await paper.see(span, 0)).glyphs);
    figures.push(
      ...runs
        .filter(
          ({ isFigure, text, glyphs }) =>
            isFigure && text.length >= 4 && glyphs.every(({ char }) => !/[.:/]/.test(char)),
        )
        .map(({ text }) => text),
    );
  }
  return figures;
}

/** Of the spots that as many tickets vouch for, the one to read, and whether another says something else. */
async function clueAmong(
  paper: Paper,
  field: FieldName,
  spots: Spot[],
  lessons: number,
): Promise<{ clue: Clue; isDisputed: boolean }> {
  const [first, ...others] = spots as [Spot, ...Spot[]];
  const ties = others.filter((spot) => spot.lessons.length === first.lessons.length);
  const isRepeat = (spot: Spot): boolean =>
    spot.lessons.every(({ overlay }) => first.lessons.some((lesson) => lesson.overlay === overlay));
  const clue = new Clue(first, LONG.includes(field) ? ties.filter(isRepeat) : []);
  await clue.look(paper);
  const isSettled = field !== 'netBushels' && (LONG.includes(field) || isAgreed(first));
  const rivals = ties.filter((spot) => !(isSettled && isRepeat(spot))).map((spot) => new Clue(spot));
  for (const rival of rivals) await rival.look(paper);
  const differing = rivals.filter(({ readings }) => readings.length > 0 && readings[0] !== clue.readings[0]);
  if (field === 'netBushels' && differing.every(({ spot }) => isRepeat(spot))) {
    // A dry load's gross bushels and its net are the same, and so is a first load's total to date. The net is the least.
    const sameLength = differing.filter(({ readings }) => Number(readings[0]) > Number(clue.readings[0]) / 2);
    const [least] = [clue, ...sameLength].sort((a, b) => Number(a.readings[0]) - Number(b.readings[0]));
    return { clue: least!, isDisputed: false };
  }
  const isOnOneWord =
    first.lessons.length === 1 && !isAgreed(first) && (lessons === 1 || !LONG.includes(field));
  return { clue, isDisputed: differing.length > 0 || isOnOneWord };
}

export async function readKnownForm(
  paper: Paper,
  { overlays, buyer }: Known,
  hints: FarmHints,
): Promise<KnownReading> {
  const taught = overlays.map((overlay) => overlay.taught);
  const own = (hints.saved ?? []).filter((ticket) => taught.some((each) => each.buyer === ticket.buyer));
  const valuesOf = (field: 'ticketNo' | 'date' | 'contractNo'): string[] =>
    own.flatMap((ticket: SavedTicket) => ticket[field] ?? []);
  const spots = locate(overlays, paper.sheet.strips);
  const isMetric = taught.some(({ form }) => form.isMetric);
  const listsCrops = taught.some(({ form }) => form.listsCrops);

  const crop = listsCrops ? undefined : await readCrop(paper, spots.get('crop') ?? [], hints);
  const lbsPerBu = crop ? lbsPerBushel(String(crop.value), hints) : null;
  const measure =
    crop && lbsPerBu
      ? {
          crop: String(crop.value),
          weightEach: isMetric ? 1 : lbsPerBu,
          bushelsEach: isMetric ? LBS_PER_KG / lbsPerBu : 1,
        }
      : undefined;
  const experience = experienceOf(own, isMetric, hints);

  const clues: Clues = {};
  const doubted = new Set<FieldName>();
  for (const [field, some] of spots) {
    if (field === 'buyer' || field === 'crop') continue;
    const { clue, isDisputed } = await clueAmong(paper, field, some, overlays.length);
    clues[field] = clue;
    if (isDisputed || (LABELLED.includes(field) && clue.hasInk && (await hasOtherLabel(paper, clue))))
      doubted.add(field);
  }

  const days = [...valuesOf('date'), ...(hints.today ? [hints.today] : [])];
  const choose = (): Choices => ({
    ticketNo: clues.ticketNo && readTicketNo(clues.ticketNo, valuesOf('ticketNo')),
    date: clues.date && readDay(clues.date, days),
    contractNo:
      clues.contractNo &&
      readContractNo(clues.contractNo, [...valuesOf('contractNo'), ...(hints.openContractNos ?? [])]),
    ...inFarmUnits(readFigures(clues, measure, experience), isMetric, lbsPerBu),
  });
  let choices = choose();
  for (;;) {
    const unsettled = READ_FIELDS.flatMap((field) => {
      const clue = clues[field];
      const isBlank = clue && !clue.hasInk && clue.seen.length > 1 && OFTEN_BLANK.includes(field);
      return clue?.hasLookLeft && !isBlank && (choices[field]?.confidence ?? 0) < SETTLED ? [clue] : [];
    });
    if (unsettled.length === 0) break;
    for (const clue of unsettled) await clue.look(paper);
    choices = choose();
  }

  const fields: KnownReading['fields'] = { buyer, crop };
  for (const field of READ_FIELDS) {
    const choice = choices[field];
    if (choice)
      fields[field] = { ...choice, span: clues[field]?.spot.span, isPlaceInDoubt: doubted.has(field) };
  }

  const [load] = loadOf(
    Object.fromEntries(
      READ_FIELDS.map((field) => [field, fields[field]?.value ?? null]),
    ) as unknown as SavedTicket,
    hints,
  );
  const isUnshrunk = (each: typeof load): boolean =>
    !!each && !isDryAndClean(each) && each.scaleBushels - each.netBushels < ROUNDING_BU;
  const tare = Number(fields.tareLbs?.value);
  const isRuled = !!load && !!fields.netBushels && followsRule(load, experience.loads);
  const isShrunk = isRuled && load.scaleBushels - load.netBushels > ROUNDING_BU;
  const borneOut: FieldName[] = [
    ...(isRuled || own.some(({ tareLbs }) => Math.abs((tareLbs ?? 0) - tare) < 700)
      ? (['grossLbs', 'tareLbs', 'netLbs'] as const)
      : []),
    ...(isShrunk ? (['netBushels'] as const) : []),
    ...(isShrunk && !isDryAndClean({ ...load, dockagePct: 0 }) ? (['moisturePct'] as const) : []),
  ];
  for (const field of borneOut) if (fields[field]) fields[field].isPlaceInDoubt = false;
  if (isUnshrunk(load) && !experience.loads.some(isUnshrunk)) fields.netBushels!.isPlaceInDoubt = true;

  // Corn and soybeans are seldom docked. Another crop's first ticket may have a row that theirs did not.
  const mayBeDocked =
    !!crop &&
    !/^(corn|soybeans)$/.test(crop.value) &&
    !taught.some((ticket) => isCrop(crop.value, ticket.crop));
  const mayBePrinted = (field: FieldName): boolean => {
    const clue = clues[field];
    if (clue) return clue.hasInk || !OFTEN_BLANK.includes(field);
    if (taught.some(({ form }) => form.missed.includes(field))) return true;
    if (field === 'contractNo') return false;
    if (field === 'netBushels')
      return experience.loads.some((each) => each.scaleBushels - each.netBushels > ROUNDING_BU);
    return taught.some((ticket) => ticket[field] !== null) || (field === 'dockagePct' && mayBeDocked);
  };
  const usualHeight = Math.min(...Object.values(clues).map(({ spot }) => spot.span.height));
  return {
    fields,
    missed: READ_FIELDS.filter((field) => !fields[field] && mayBePrinted(field)),
    newFigures: clues.contractNo ? [] : await newFiguresOn(paper, overlays, usualHeight),
    isMetric,
    isExpected: (field) => spots.has(field),
  };
}
