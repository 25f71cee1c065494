/** Learns a form from one saved ticket, by finding on the paper each value that the person confirmed. */
import { type Form, FORM_LIMITS, HIGHLIGHT_BELOW, READ_FIELDS } from '@grain/ledger';
import { distance } from 'fastest-levenshtein';
import { CODE_LETTERS, cropNames, isCrop } from './crop-name';
import type { Attempt } from '../read-picture';
import type { FarmHints, FieldName, TicketFields } from '../reading';
import type { Glyph } from '../text/recognise';
import { middleAt, type Strip } from '../text/strips';
import { DATE_PATTERNS, spellDay } from './days';
import { middleOf, OFTEN_BLANK, overlap, type Mark, type Place, type Span } from './memory';
import { spanOf } from './paper';
import { asPrinted, type FigureField } from './units';
import { lettersOf, likeness, runsOf, withoutPounds, wordsOf, type Run } from './words';

const PLACES_A_FIELD = 3;
/** With fewer of its fields on the paper, the photo is of another ticket, or too poor to learn from. */
const LEAST_FIELDS = 4;
const FORM_WIDTH = 1000;

type PlacedRun = Run & Span & { strip: Strip };

/** Somewhere that a value may be printed, and by how many characters the print there differs from it. */
type Match = Span & Pick<Place, 'decimals' | 'datePattern' | 'label'> & { slips: number };

function spanOver(glyphs: readonly Glyph[], strip: Strip): Span {
  const reach = 0.3 * strip.height;
  const [left, right] = [glyphs[0]!.x - reach, glyphs.at(-1)!.x + reach];
  return { left, right, y: middleAt(strip, (left + right) / 2), height: strip.height };
}

/** A unit says nothing of the figure that it follows. */
function isWorded(words: string): boolean {
  return words.length > 1 && !/^([LI]BS?|KG|BU|[AP]M)$/.test(words);
}

function only({ left, right, y, height }: Span): Span {
  return { left, right, y, height };
}

function significant(digits: string): string {
  return digits.replace(/\D/g, '').replace(/^0+/, '');
}

function serialMatches(figures: PlacedRun[], serial: string): Match[] {
  return figures.map((run) => ({
    ...only(run),
    slips: distance(significant(run.text), significant(serial)),
  }));
}

function figureMatches(figures: PlacedRun[], value: number, allowedDecimals: number[]): Match[] {
  return allowedDecimals.flatMap((decimals) => {
    const digits = Math.round(value * 10 ** decimals);
    if (Math.abs(digits - value * 10 ** decimals) > 1e-6) return [];
    return figures.map((run) => {
      const printedDecimals =
        /[.,](\d{1,2})$/.exec(run.glyphs.map(({ char }) => char).join(''))?.[1]?.length ?? 0;
      const text = String(digits).padStart(Math.max(0, decimals) + 1, '0');
      // A whole number that equals a grade is more likely a count or a code.
      const point =
        decimals >= 0 && printedDecimals !== decimals ? 0.4 : decimals === 0 && value < 100 ? 0.3 : 0;
      return { ...only(run), decimals, slips: distance(run.text, text) + point };
    });
  });
}

function dateMatches({ sheet }: Attempt, day: string): Match[] {
  return sheet.lines.flatMap(({ strip, glyphs }) => {
    const ink = glyphs.filter(({ char }) => /[a-z\d]/i.test(char));
    const line = ink.map(({ char }) => char.toUpperCase().replace('O', '0')).join('');
    if (line.replace(/\D/g, '').length < 3) return [];
    const matches = DATE_PATTERNS.flatMap((datePattern) =>
      spellDay(day, datePattern).flatMap((spelled) => {
        const text = spelled.replace(/\//g, '').replace(/O/g, '0');
        return ink.slice(0, Math.max(0, ink.length - text.length + 1)).map((_, at) => {
          const found = ink.slice(at, at + text.length);
          const isParted = glyphs.indexOf(found.at(-1)!) - glyphs.indexOf(found[0]!) >= text.length;
          const slips =
            distance(line.slice(at, at + text.length), text) + Number(!isParted && !/[A-Z]/.test(text));
          // 10/21/20 is also the start of 10/21/2020, so the longer wins a tie.
          return {
            ...spanOver(found, strip),
            datePattern,
            slips: slips + (8 - Math.min(8, text.length)) / 10,
          };
        });
      }),
    );
    return matches.sort((a, b) => a.slips - b.slips).slice(0, 1);
  });
}

function letterheadMatches({ sheet, ticket }: Attempt, buyer: string): Match[] {
  const [seen] = ticket.findings.buyer?.places ?? [];
  return sheet.lines.flatMap(({ strip, glyphs }) => {
    const [span, words] = [spanOf(strip), wordsOf(runsOf(glyphs))];
    const name = lettersOf(buyer);
    const unlike = 1 - Math.max(likeness(words, name), words.length >= 8 && name.includes(words) ? 0.8 : 0);
    // The farm may call a buyer anything. Then the print that the reader took for the name stands for it.
    const slips = unlike < 0.3 ? unlike : seen && isOn(seen, span) ? 0.9 : Infinity;
    return words.length < 3
      ? []
      : [{ ...span, label: { ...span, words }, slips: slips - strip.height / 1e4 }];
  });
}

/** Each crop's name in some words. A code must be a word by itself, and a long name may have a letter misread. */
function cropMatches(
  runs: PlacedRun[],
  hints: FarmHints,
): { crop: string; isAlone: boolean; match: Match }[] {
  return runs.flatMap(({ isFigure, glyphs, strip }) => {
    const ink = isFigure ? [] : glyphs.filter(({ char }) => /[a-z0]/i.test(char));
    const text = lettersOf(ink.map(({ char }) => char).join(''));
    const words = glyphs
      .map(({ char }) => char.toUpperCase())
      .join('')
      .split(/\W/);
    const found = cropNames(hints).flatMap(({ crop, letters }) => {
      if (letters.length <= CODE_LETTERS && !words.includes(letters)) return [];
      return ink.slice(0, Math.max(0, ink.length - letters.length + 1)).flatMap((_, at) => {
        const slips = distance(text.slice(at, at + letters.length), letters);
        if (slips > Number(letters.length > 4)) return [];
        const span = spanOver(ink.slice(at, at + letters.length), strip);
        // A crop in a long line is more likely part of a name or an address.
        const doubt = slips / 2 + (text.length > 30 ? 0.4 : 0) - letters.length / 100;
        return [
          {
            crop,
            isAlone: text.length <= letters.length + 2,
            match: { ...span, label: { ...span, words: letters }, slips: doubt },
          },
        ];
      });
    });
    return found.sort((a, b) => a.match.slips - b.match.slips).slice(0, 1);
  });
}

function isOn(a: Span, b: Span): boolean {
  return Math.abs(a.y - b.y) < 0.5 * a.height && overlap(a, b) > 0;
}

/** The words just before a value in its row, or else those over it. */
function labelOf(value: Span, runs: PlacedRun[]): Mark | undefined {
  const [before] = runs
    .filter((run) => Math.abs(run.y - value.y) < 0.6 * value.height && middleOf(run) < value.left)
    .filter((run) => run.text.length > 1)
    .sort((a, b) => b.right - a.right);
  const [over] = runs
    .filter((run) => run.y < value.y - 0.6 * value.height && run.y > value.y - 3 * value.height)
    .filter((run) => overlap(run, value) > 0)
    .sort((a, b) => b.y - a.y);
  const gapTo = (run: PlacedRun): number => (run === before ? (value.left - run.right) / 4 : value.y - run.y);
  const [label] = [before, over]
    .filter((run): run is PlacedRun => !!run && isWorded(wordsOf([run])))
    .sort((a, b) => gapTo(a) - gapTo(b));
  return label && { ...only(label), words: wordsOf([label]) };
}

/** How many characters may have been misread, in a value that is still taken to be there. */
function slipsAllowed(field: FieldName, isWhereSeen: boolean): number {
  if (field === 'buyer' || field === 'crop') return 1;
  const isShort = field.endsWith('Pct') || field === 'testWeight';
  return (isShort ? 0.5 : 1.5) + Number(isWhereSeen);
}

function bestPlaces(field: FieldName, matches: Match[], { ticket }: Attempt, saved: TicketFields): Place[] {
  const finding = ticket.findings[field];
  const isWhereSeen = (match: Match): boolean => !!finding?.places.some((place) => isOn(place, match));
  const near = matches
    .filter((match) => match.slips < slipsAllowed(field, isWhereSeen(match)))
    .sort((a, b) => a.slips - b.slips);
  const best = near.filter(({ slips }) => slips <= near[0]!.slips + (field === 'buyer' ? 0 : 0.2));
  const distinct = best.filter((match) => best.find((other) => isOn(other, match)) === match);
  const isSame =
    field !== 'buyer' || likeness(lettersOf(String(finding?.value)), lettersOf(saved.buyer ?? '')) > 0.7;
  return distinct
    .map(({ slips: _, ...match }) => ({
      ...match,
      field,
      isAgreed: isSame && isWhereSeen({ ...match, slips: 0 }),
    }))
    .sort((a, b) => Number(b.isAgreed) - Number(a.isAgreed) || a.y - b.y)
    .slice(0, PLACES_A_FIELD);
}

/** Whether the reader saw a field that the person left blank or did not take from the paper, and may be right. */
function seemsPrinted(field: FieldName, { ticket }: Attempt, saved: TicketFields): boolean {
  if (field === 'netBushels') {
    const share = (ticket.printedBushels ?? 0) / (saved.netBushels ?? Infinity);
    return share > 0.8 && share < 1;
  }
  // Many forms have no grade but moisture and test weight, and no contract. There a blank is the person's word.
  const isBlankOnPurpose = saved[field] === null && OFTEN_BLANK.includes(field);
  return !isBlankOnPurpose && (ticket.findings[field]?.confidence ?? 0) >= HIGHLIGHT_BELOW;
}

/** Null if the photo does not show the ticket. */
export function teach(attempt: Attempt, saved: TicketFields, hints: FarmHints): Form | null {
  const { sheet } = attempt;
  const runs = sheet.lines.flatMap(({ strip, glyphs }) =>
    runsOf(glyphs).map((run) => ({ ...run, ...spanOver(run.glyphs, strip), strip })),
  );
  const figures = runs.filter((run) => run.isFigure);
  const named = cropMatches(runs, hints);
  const listsCrops = new Set(named.filter(({ isAlone }) => isAlone).map(({ crop }) => crop)).size > 2;

  const matchesOf = (field: FieldName, isMetric: boolean): Match[] => {
    const value = saved[field];
    if (value === null) return [];
    if (typeof value === 'number') {
      const printed = asPrinted(field as FigureField, value, isMetric, saved.crop, hints);
      // A figure that is another field's exactly is not this one misread.
      const isTaken = ({ text }: Run): boolean =>
        READ_FIELDS.some((other) => saved[other] !== value && significant(String(saved[other])) === text);
      const free = (field.endsWith('Lbs') ? figures.map(withoutPounds) : figures).filter(
        (run) => !isTaken(run) || run.text === significant(String(value)),
      );
      return printed ? figureMatches(free, printed.value, printed.decimals) : [];
    }
    if (field === 'date') return dateMatches(attempt, value);
    if (field === 'buyer') return letterheadMatches(attempt, value);
    if (field !== 'crop') return serialMatches(figures, value);
    return named.filter(({ crop }) => isCrop(crop, value)).map(({ match }) => match);
  };
  const placesIn = (isMetric: boolean, fields: readonly FieldName[]): Place[] =>
    fields.flatMap((field) => bestPlaces(field, matchesOf(field, isMetric), attempt, saved));
  const fieldsIn = (places: Place[]): number => new Set(places.map(({ field }) => field)).size;
  const weights = ['grossLbs', 'tareLbs', 'netLbs'] as const;
  const isMetric = fieldsIn(placesIn(true, weights)) > fieldsIn(placesIn(false, weights));
  const places = placesIn(isMetric, READ_FIELDS);
  if (fieldsIn(places.filter(({ field }) => field !== 'buyer' && field !== 'crop')) < LEAST_FIELDS)
    return null;

  const scaled = <Any extends Span>(span: Any): Any => {
    const at = (length: number): number => Math.round((length * FORM_WIDTH) / sheet.view.width);
    return { ...span, left: at(span.left), right: at(span.right), y: at(span.y), height: at(span.height) };
  };
  const marks = [...sheet.lines]
    .sort((a, b) => b.strip.height - a.strip.height)
    .slice(0, FORM_LIMITS.marks)
    .map(({ strip, glyphs }) => {
      const words = wordsOf(runsOf(glyphs));
      return scaled({ ...spanOf(strip), words: isWorded(words) ? words : '' });
    });
  const labelled = (place: Place): Place => {
    const label = place.label ?? labelOf(place, runs);
    return { ...scaled(place), ...(label && { label: scaled(label) }) };
  };
  const missed = READ_FIELDS.filter(
    (field) => places.every((place) => place.field !== field) && seemsPrinted(field, attempt, saved),
  );
  return { marks, places: places.map(labelled), missed, isMetric, listsCrops };
}
