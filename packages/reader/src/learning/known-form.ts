/** Reads a ticket on a form that the farm has saved before: only the places that hold its values. */
import { HIGHLIGHT_BELOW, READ_FIELDS } from '@grain/ledger';
import type { FarmHints, FieldName } from '../reading';
import type { Choice } from './choice';
import type { Clue } from './clue';
import { isCrop, readCrop, readTick } from './crop-name';
import { readDay } from './days';
import { borneOut, type Experience, experienceOf } from './experience';
import { isUsual, isUsualValue, readFigures } from './figures';
import { gather, type PlaceDoubt } from './gather';
import type { Known } from './letterhead';
import { isSameSpot } from './locate';
import { GRADES, OFTEN_BLANK, type Span, type Taught } from './memory';
import { newFiguresOn } from './new-print';
import type { Paper } from './paper';
import { readContractNo, readTicketNo } from './serials';
import { isShrunk } from './shrink-rule';
import { testimonyOf } from './testimony';
import { inFarmUnits, isFigureField, measureOf } from './units';

/** Below this, a field is worth another look. */
const SETTLED = 0.95;

export interface KnownField extends Choice<string | number> {
  span?: Span;
  doubt?: PlaceDoubt;
}

export interface KnownReading {
  fields: Partial<Record<FieldName, KnownField>>;
  /** The fields that the form has a place for. */
  placed: FieldName[];
  /** Fields with no value that may be printed all the same. */
  missed: FieldName[];
  newFigures: string[];
  isMetric: boolean;
}

type Clues = Partial<Record<FieldName, Clue>>;
type Choices = Partial<Record<FieldName, Choice<string | number>>>;

/** Looks again at what is not settled, for as long as there is a look left to take. */
async function settle(paper: Paper, clues: Clues, choose: () => Choices): Promise<Choices> {
  for (;;) {
    const choices = choose();
    const unsettled = READ_FIELDS.flatMap((field) => {
      const clue = clues[field];
      const isBlank = clue && !clue.hasInk && clue.seen.length > 1 && OFTEN_BLANK.includes(field);
      return clue?.hasLookLeft && !isBlank && (choices[field]?.confidence ?? 0) < SETTLED ? [clue] : [];
    });
    if (unsettled.length === 0) return choices;
    for (const clue of unsettled) await clue.look(paper);
  }
}

/** The fields that were found on the very print that another was. One of each pair is wrong. */
function onOnePlace(clues: Clues): FieldName[] {
  const all = Object.values(clues);
  return READ_FIELDS.filter((field) => {
    const clue = clues[field];
    return clue && all.some((other) => other !== clue && isSameSpot(clue.spot.span, other.spot.span));
  });
}

/** Whether a field that the form has no place for may be on this ticket. */
function mayBePrinted(
  field: FieldName,
  crop: string | undefined,
  taught: Taught[],
  { loads }: Experience,
): boolean {
  if (taught.some(({ form }) => form.missed.includes(field))) return true;
  // A load is put on a contract, and given bushels, whether or not its ticket prints them.
  if (field === 'contractNo') return false;
  if (field === 'netBushels') return loads.some(isShrunk);
  // Corn and soybeans are seldom docked. Another crop's first ticket may have a row that theirs did not.
  const isNewCrop =
    !!crop && !/^(corn|soybeans)$/.test(crop) && !taught.some((each) => isCrop(crop, each.crop));
  return taught.some((ticket) => ticket[field] !== null) || (field === 'dockagePct' && isNewCrop);
}

export async function readKnownForm(paper: Paper, known: Known, hints: FarmHints): Promise<KnownReading> {
  const { overlays, spots, own, disputed } = testimonyOf(
    known.overlays,
    paper.sheet.strips,
    hints.saved ?? [],
  );
  const taught = overlays.map((overlay) => overlay.taught);
  const earlier = (field: 'ticketNo' | 'date' | 'contractNo'): string[] =>
    own.flatMap((ticket) => ticket[field] ?? []);
  const isMetric = taught.some(({ form }) => form.isMetric);
  const experience = experienceOf(own, isMetric, hints);

  const listsCrops = taught.some(({ form }) => form.listsCrops);
  const crop = await (listsCrops ? readTick : readCrop)(paper, spots.get('crop') ?? [], hints);
  const measure = crop && measureOf(crop.value, isMetric, hints);
  const clues: Clues = {};
  const doubts: Partial<Record<FieldName, PlaceDoubt>> = {};
  for (const [field, some] of spots) {
    if (field !== 'buyer' && field !== 'crop')
      ({ clue: clues[field], doubt: doubts[field] } = await gather(paper, field, some));
  }
  for (const field of disputed) if (doubts[field] !== 'changed') doubts[field] = 'disputed';

  const days = [...earlier('date'), ...(hints.today ? [hints.today] : [])];
  const contracts = [...earlier('contractNo'), ...(hints.openContractNos ?? [])];
  const choices = await settle(paper, clues, () => ({
    ticketNo: clues.ticketNo && readTicketNo(clues.ticketNo, earlier('ticketNo')),
    date: clues.date && readDay(clues.date, days),
    contractNo: clues.contractNo && readContractNo(clues.contractNo, contracts),
    ...inFarmUnits(readFigures(clues, measure, experience), isMetric, measure),
  }));

  const figure = (field: FieldName): number | null => (choices[field] ? Number(choices[field].value) : null);
  Object.assign(doubts, borneOut(figure, crop?.value ?? null, own, hints, clues.tareLbs?.spot));
  for (const field of onOnePlace(clues)) doubts[field] = 'changed';
  // A grade that is not as it was may have changed places with another.
  const isOdd = (field: FieldName): boolean => {
    const clue = clues[field];
    if (!clue || !isFigureField(field)) return false;
    const isSure = (choices[field]?.confidence ?? 0) >= HIGHLIGHT_BELOW;
    const isRead = clue.readings.length > 0;
    const value = figure(field);
    const isUnusual = isSure ? !isUsualValue(field, value!) : isRead && !isUsual(field, clue);
    return doubts[field] === 'changed' || isUnusual || (!isRead && !OFTEN_BLANK.includes(field));
  };
  const hasOddGrade = GRADES.some(isOdd);
  for (const field of hasOddGrade ? GRADES : []) doubts[field] ??= 'disputed';
  const read = READ_FIELDS.filter((field) => (choices[field]?.confidence ?? 0) >= HIGHLIGHT_BELOW);
  const checksOut = read.length >= Object.keys(clues).length / 3;
  const fields: KnownReading['fields'] = { buyer: known.buyer, crop };
  for (const field of READ_FIELDS) {
    const choice = choices[field];
    if (choice)
      fields[field] = {
        ...choice,
        span: clues[field]?.spot.span,
        doubt: checksOut ? doubts[field] : 'changed',
      };
  }

  const isMissed = (field: FieldName): boolean => {
    const clue = clues[field];
    if (!checksOut || (hasOddGrade && GRADES.includes(field) && clue)) return true;
    return clue
      ? clue.hasInk || !OFTEN_BLANK.includes(field)
      : mayBePrinted(field, crop?.value, taught, experience);
  };
  const printHeight = Math.min(...Object.values(clues).map(({ spot }) => spot.span.height));
  return {
    fields,
    placed: checksOut ? [...spots.keys()] : [],
    missed: READ_FIELDS.filter((field) => !fields[field] && isMissed(field)),
    newFigures: clues.contractNo ? [] : await newFiguresOn(paper, overlays, printHeight),
    isMetric,
  };
}
