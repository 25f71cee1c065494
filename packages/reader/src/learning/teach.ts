/** Learns a form from one saved ticket, by finding on the paper each value that the person confirmed. */
import { type Form, FORM_LIMITS, HIGHLIGHT_BELOW, READ_FIELDS } from '@grain/ledger';
import { listedCrops } from '../fields/crop';
import type { Ticket } from '../fields/find-fields';
import type { Attempt } from '../read-picture';
import type { FarmHints, FieldName, TicketFields } from '../reading';
import { isCrop } from './crop-name';
import {
  cropMatches,
  dateMatches,
  figureMatches,
  letterheadMatches,
  type Match,
  type PlacedRun,
  placedRuns,
  serialMatches,
} from './matches';
import { type Mark, middleOf, OFTEN_BLANK, overlap, type Place, type Span } from './memory';
import { spanOf } from './paper';
import { asPrinted, type FigureField, WEIGHTS } from './units';
import { runsOf, significant, wordsOf } from './words';

const PLACES_A_FIELD = 3;
/** With fewer of its figures on the paper, the photo is of another ticket, or too poor to learn from. */
const LEAST_FIGURES = 3;
/** The one crop whose name is inside a common label. */
const IN_PRICE = 'rice';
const MOST_LISTED = 8;
const FORM_WIDTH = 1000;

/** A unit says nothing of the figure that it follows. */
function isWorded(words: string): boolean {
  return words.length > 1 && !/^([LI]BS?|KG|BU|MT|[AP]M)$/.test(words);
}

function isOn(a: Span, b: Span): boolean {
  return Math.abs(a.y - b.y) < 0.5 * a.height && overlap(a, b) > 0;
}

/** The words just before a value in its row, or else those over it. */
function labelOf(value: Span, runs: readonly PlacedRun[]): Mark | undefined {
  const [before] = runs
    .filter(
      ({ span, text }) =>
        Math.abs(span.y - value.y) < 0.6 * value.height && middleOf(span) < value.left && text.length > 1,
    )
    .sort((a, b) => b.span.right - a.span.right);
  const [over] = runs
    .filter(
      ({ span }) =>
        span.y < value.y - 0.6 * value.height &&
        span.y > value.y - 3 * value.height &&
        overlap(span, value) > 0,
    )
    .sort((a, b) => b.span.y - a.span.y);
  const gapTo = (run: PlacedRun): number =>
    run === before ? (value.left - run.span.right) / 4 : value.y - run.span.y;
  const [label] = [before, over]
    .filter((run): run is PlacedRun => !!run && isWorded(wordsOf([run])))
    .sort((a, b) => gapTo(a) - gapTo(b));
  return label && { ...label.span, words: wordsOf([label]) };
}

/** How many characters may have been misread, in a value that is still taken to be there. */
function slipsAllowed(field: FieldName, { isClear }: Match, isWhereSeen: boolean): number {
  // The farm may call a buyer anything. Then the print that the reader took for the name stands for it.
  if (field === 'buyer') return isWhereSeen ? Infinity : 1.5;
  if (field === 'crop') return 1;
  const isShort = field.endsWith('Pct') || field === 'testWeight';
  return (isShort || isClear ? 0.5 : 1.5) + Number(isWhereSeen);
}

function bestPlaces(field: FieldName, matches: Match[], seen: Ticket): Place[] {
  const isWhereSeen = ({ span }: Match): boolean =>
    !!seen.findings[field]?.places.some((place) => isOn(place, span));
  // A guess that a hurried driver let stand is no second witness.
  const isSeenSurely = (seen.findings[field]?.confidence ?? 0) >= HIGHLIGHT_BELOW;
  const near = matches
    .filter((match) => match.slips < slipsAllowed(field, match, isWhereSeen(match)))
    .sort((a, b) => a.slips - b.slips);
  const best = near.filter(({ slips }) => slips <= near[0]!.slips + (field === 'buyer' ? 0 : 0.2));
  return best
    .filter((match) => best.find((other) => isOn(other.span, match.span)) === match)
    .sort((a, b) => Number(isWhereSeen(b)) - Number(isWhereSeen(a)) || a.span.y - b.span.y)
    .slice(0, PLACES_A_FIELD)
    .map((match) => {
      const { span, decimals, datePattern, label, hasSlashedZero } = match;
      const isAgreed = field === 'buyer' ? match.slips < 1.5 : isSeenSurely && isWhereSeen(match);
      return {
        ...span,
        field,
        isAgreed,
        ...(decimals !== undefined && { decimals }),
        ...(datePattern && { datePattern }),
        ...(label && { label }),
        ...(hasSlashedZero && { hasSlashedZero }),
      };
    });
}

/** Whether the reader saw a field that the person left blank or did not take from the paper, and may be right. */
function seemsPrinted(field: FieldName, seen: Ticket, saved: TicketFields): boolean {
  if (field === 'netBushels') {
    const share = (seen.printedBushels ?? 0) / (saved.netBushels ?? Infinity);
    return share > 0.8 && share < 1;
  }
  // Many forms have no grade but moisture and test weight, and no contract. There a blank is the person's word.
  const isBlankOnPurpose = saved[field] === null && OFTEN_BLANK.includes(field);
  return !isBlankOnPurpose && (seen.findings[field]?.confidence ?? 0) >= HIGHLIGHT_BELOW;
}

/** Takes the reader's own attempt at the photo. Null if that does not show the saved ticket. */
export function teach(
  { sheet, page, ticket: seen }: Attempt,
  saved: TicketFields,
  hints: FarmHints,
): Form | null {
  const { lines, width } = sheet.words;
  const runs = placedRuns(lines);
  const inList = listedCrops(page, hints);
  const seenAsCrop = [...inList, ...(seen.findings.crop?.places ?? [])];
  const crops = cropMatches(runs, hints).filter(
    ({ span, runsOn }) => !runsOn || seenAsCrop.some((place) => isOn(place, span)),
  );
  const listed = crops.filter(({ span }) => inList.some((each) => isOn(each, span))).slice(0, MOST_LISTED);
  // Where two crops are named, finding one of them again says nothing, even if they do not look like a list.
  const named = crops.filter(({ slips, crop }) => slips < 0 && crop !== IN_PRICE);
  const listsCrops = new Set([...listed, ...named].map(({ crop }) => crop)).size > 1;

  const matchesOf = (field: FieldName, isMetric: boolean): Match[] => {
    const value = saved[field];
    if (value === null) return [];
    // A figure that is exactly another field's is not this one misread.
    const others = READ_FIELDS.map((each) => significant(String(saved[each]))).filter(
      (digits) => digits !== significant(String(value)),
    );
    const figures = runs.filter(
      ({ isFigure, text }) => isFigure && (text.length < 4 || !others.includes(text)),
    );
    if (typeof value === 'number') {
      const printed = asPrinted(field as FigureField, value, isMetric, saved.crop, hints);
      return printed ? figureMatches(figures, printed.value, printed.decimals, field.endsWith('Lbs')) : [];
    }
    if (field === 'date') return dateMatches(lines, value);
    if (field === 'buyer') return letterheadMatches(lines, value);
    return field === 'crop' ? crops.filter(({ crop }) => isCrop(crop, value)) : serialMatches(figures, value);
  };
  const placesIn = (isMetric: boolean, fields: readonly FieldName[]): Place[] =>
    fields.flatMap((field) => bestPlaces(field, matchesOf(field, isMetric), seen));
  const fieldsIn = (places: Place[]): number => new Set(places.map(({ field }) => field)).size;
  const isMetric = fieldsIn(placesIn(true, WEIGHTS)) > fieldsIn(placesIn(false, WEIGHTS));
  const places = [
    ...placesIn(
      isMetric,
      READ_FIELDS.filter((field) => field !== 'crop' || !listsCrops),
    ),
    ...(listsCrops ? listed : []).map(({ span, label }): Place => ({
      ...span,
      label,
      field: 'crop',
      isAgreed: true,
    })),
  ];
  const isOwn = ({ field }: Place): boolean => !['buyer', 'crop', 'date', 'contractNo'].includes(field);
  if (fieldsIn(places.filter(isOwn)) < LEAST_FIGURES) return null;

  const scaled = <Any extends Span>(span: Any): Any => {
    const at = (length: number): number => Math.round((length * FORM_WIDTH) / width);
    return { ...span, left: at(span.left), right: at(span.right), y: at(span.y), height: at(span.height) };
  };
  const largest = [...lines].sort((a, b) => b.strip.height - a.strip.height).slice(0, FORM_LIMITS.marks);
  return {
    marks: largest.map(({ strip, glyphs }) => {
      const words = wordsOf(runsOf(glyphs));
      return scaled({ ...spanOf(strip), words: isWorded(words) ? words : '' });
    }),
    places: places.map((place) => {
      const label = place.label ?? labelOf(place, runs);
      return { ...scaled(place), ...(label && { label: scaled(label) }) };
    }),
    missed: READ_FIELDS.filter(
      (field) => places.every((place) => place.field !== field) && seemsPrinted(field, seen, saved),
    ),
    isMetric,
    listsCrops,
  };
}
