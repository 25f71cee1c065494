/** A contract's delivery window and futures month. */
import { dayOf, monthNumber, parseMonth } from '@grain/ledger';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { doubted, type Found, MISSING, NOTHING } from '../found';
import { dayIn, MONTH_NAME } from '../values';
import type { Terms } from './terms';

const YEAR = "(?:20\\d\\d|'?\\d\\d)(?!\\d)";
const DAY = `(?:\\d{4}[-/.]\\d\\d?[-/.]\\d\\d?|\\d\\d?[-/.]\\d\\d?[-/.](?:\\d{4}|\\d\\d)|${MONTH_NAME} ?\\d\\d?(?:st|nd|rd|th)?[,. ]+\\d{4}|\\d\\d?[- ]?${MONTH_NAME}[-, ]*${YEAR})`;
const UNTIL = ' ?(?:-|–|—|to|through|thru|and|until|/) ?';
const DAY_TO_DAY = new RegExp(
  `^(?:from|between)? ?(?<start>${DAY}|${MONTH_NAME} ?\\d\\d?|\\d\\d?/\\d\\d?)(?:${UNTIL}| )(?<end>${DAY})`,
  'i',
);
const WITHIN_MONTH = new RegExp(
  `^(?<month>${MONTH_NAME}) ?(?<from>\\d\\d?)${UNTIL}(?<to>\\d\\d?)[,. ]+(?<year>\\d{4})`,
  'i',
);
const WHOLE_MONTHS = new RegExp(
  `^(?<half>fh|lh|first half|last half)? ?(?:of )?(?<first>${MONTH_NAME})(?: ?${YEAR})??(?:${UNTIL}(?<last>${MONTH_NAME}))?[-, ]*(?<year>${YEAR})(?![,./]* ?\\d)`,
  'i',
);
const MONTH_AND_YEAR = `${MONTH_NAME}[-, ]*${YEAR}`;
const SYMBOL = '\\b(?:Z?[CSWO]|K[WE]|MWE?|RS)[FHKNQUXZ] ?\\d\\d?\\b';

type Period = [start: string, end: string];

export function firstDayIn(text: string): string | undefined {
  const written = new RegExp(`^${DAY}`, 'i').exec(text)?.[0];
  return written && dayIn(written);
}

function dayOfMonth(year: string, name: string, day: number | 'last'): string | undefined {
  const month = monthNumber(name.toLowerCase().replace('.', ''));
  const first = dayOf({ year: year.replace("'", ''), month, day: 1 });
  if (!first) return undefined;
  const last = getDaysInMonth(new Date(Number(first.slice(0, 4)), month - 1));
  return dayOf({ year: first.slice(0, 4), month, day: day === 'last' ? last : day });
}

function wholeMonths({
  half = '',
  first = '',
  last = first,
  year = '',
}: Partial<Record<string, string>>): (string | undefined)[] {
  const end = dayOfMonth(year, last, /^f/i.test(half) ? 15 : 'last');
  return [dayIn(`${first} ${/^l/i.test(half) ? 16 : 1}`, end), end];
}

/** "10/1/26 to 11/30/26", "Oct 1 - Nov 30, 2026", "October 1-15, 2026", "Oct/Nov 2026" or "FH Nov 26". */
function periodIn(text: string): Period | undefined {
  const [days, within, months] = [DAY_TO_DAY, WITHIN_MONTH, WHOLE_MONTHS].map(
    (shape) => shape.exec(text)?.groups,
  );
  let period: (string | undefined)[] = [];
  if (days) period = [dayIn(days.start!, dayIn(days.end!)), dayIn(days.end!)];
  else if (within)
    period = [within.from, within.to].map((day) => dayOfMonth(within.year!, within.month!, Number(day)));
  else if (months) period = wholeMonths(months);
  const [start, end] = period;
  return start && end ? [start, end] : undefined;
}

const DELIVERY = '(?:delivery|deliver|deliv|dlvy|del|shipment|shipping|ship|period)';

export function findWindow(terms: Terms): Record<'startDate' | 'endDate', Found<string>> {
  const period = terms.find(
    [new RegExp(`(?:timeof)?${DELIVERY}(?:period|window|dates|months?|time)?|window`)],
    [`(?:between|from) (${DAY}.{5,32})`, `(?:deliver|ship)[^.]{0,80}?(?:during|in|for) (.{6,40})`],
    periodIn,
  );
  if (period.value) {
    const [start, end] = period.value;
    return checked({ ...period, value: start }, { ...period, value: end });
  }
  const dayUnder = (words: string): Found<string> =>
    terms.find(
      [
        new RegExp(`${DELIVERY}(?:${words})(?:date)?|(?:${words})(?:of)?${DELIVERY}(?:date)?`),
        new RegExp(`(?:${words})(?:date)?`),
      ],
      [],
      firstDayIn,
    );
  const [start, end] = [
    dayUnder('start(?:ing|s)?|begin(?:ning|s)?|from|first|earliest'),
    dayUnder('end(?:ing|s)?|through|thru|until|to|by|last|latest'),
  ];
  if (start.value && end.value) return checked(start, end);
  const [anywhere] = terms.said(`(${DAY}${UNTIL}${DAY})`, periodIn);
  return anywhere?.value
    ? checked({ ...anywhere, value: anywhere.value[0] }, { ...anywhere, value: anywhere.value[1] })
    : checked(start, end);
}

function checked(start: Found<string>, end: Found<string>): Record<'startDate' | 'endDate', Found<string>> {
  if (!start.value || !end.value || start.value <= end.value) return { startDate: start, endDate: end };
  const reason = 'Delivery ends before it starts';
  return { startDate: doubted(start, reason), endDate: doubted(end, reason) };
}

/** "ICE Jan 2027", "ZCH27", or "CZ6", whose decade is the delivery's. */
function monthIn(text: string, near: string | null): string | undefined {
  const written = new RegExp(
    `^(?:[a-z]+ ?){0,3}?(${MONTH_AND_YEAR})|^(\\d\\d?[-/]\\d{4}|\\d{4}-\\d\\d)\\b`,
    'i',
  ).exec(text);
  if (written) return parseMonth(written[1] ?? written[2]!);
  const [, code, year] = /([FHKNQUXZ]) ?(\d\d?)$/.exec(new RegExp(SYMBOL).exec(text)?.[0] ?? '') ?? [];
  if (!code || !year || (year.length === 1 && !near)) return undefined;
  const decade = Math.floor(Number(near?.slice(2, 4)) / 10) + Number(Number(year) < Number(near?.[3]) - 1);
  return parseMonth(code + (year.length === 1 ? decade + year : year));
}

/** `isNeeded` when a price rests on it. */
export function findFuturesMonth(terms: Terms, near: string | null, isNeeded: boolean): Found<string> {
  const found = terms.find(
    [
      /(futures?|fut|option|basis|reference|board|cbot|pricing|contract)(reference|ref)?(month|mo|option|contract|symbol)|futures?ref(erence)?/,
      /futures?|option|month|symbol|versus|vs/,
    ],
    [
      `(?:against|versus|vs\\.?|over|under) (?:the )?((?:[a-z]+ ){0,2}${MONTH_AND_YEAR})`,
      `(${MONTH_AND_YEAR}) (?:[a-z]+ ){0,2}(?:futures|chicago|cbot|cme|board)`,
      `(?:futures|cbot|cme)[^.]{0,24}?(${MONTH_AND_YEAR})(?![,/]? ?\\d{4})`,
      `(${SYMBOL})`,
    ],
    (text) => (firstDayIn(text) ? undefined : monthIn(text, near)),
  );
  return found.word ? found : isNeeded ? MISSING : NOTHING;
}
