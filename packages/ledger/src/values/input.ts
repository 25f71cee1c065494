/** What a form, a script or a file may give for each kind of value, and what to say when it is wrong. */
import { z } from 'zod';
import { DECIMALS, fromUnits, toUnits } from './exact';
import { formatNumber } from './format';
import { parseMonth } from './parse-month';
import { parseNumber } from './parse-number';

export const TEXT_LIMITS = { name: 120, note: 2000 } as const;

const ANY_ID = /^[\w:-]{1,200}$/;

/** The id of a record that a person creates. It is safe in a path and in a file name. */
export const id = z.string().regex(/^[\w-]{1,64}$/, 'An id is 1 to 64 letters, digits, - or _');
/** The id of any record. Those of derived records join their sources' ids with colons. */
export const anyId = z.string().regex(ANY_ID, 'That is not an id');

type Typed = string | number | null;
type Optional<T, Given = Typed> = z.ZodType<T | null, Given>;
type Reading<T> = { value: T | null } | { problem: string };

/** What to say of a value that is neither text nor a number. */
type WrongType = string | { error: (issue: { input: unknown }) => string };

function typed<T>(wrongType: WrongType, read: (given: string | number) => Reading<T>): Optional<T> {
  return z.union([z.string(), z.number(), z.null()], wrongType).transform((given, context) => {
    const reading = given === null ? { value: null } : read(given);
    if ('value' in reading) return reading.value;
    context.issues.push({ code: 'custom', message: reading.problem, input: given });
    return z.NEVER;
  });
}

/** The same input, but blank is an error. */
export function required<T>(schema: Optional<T>, whenBlank: string): z.ZodType<T, Typed> {
  return schema.transform((value, context) => {
    if (value !== null) return value;
    context.issues.push({ code: 'custom', message: whenBlank, input: value });
    return z.NEVER;
  });
}

// PostgreSQL refuses NUL, and half of a surrogate pair would not come back from either database as it went in.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export function text(label: string, limit: number = TEXT_LIMITS.name): Optional<string> {
  const error = ({ input }: { input: unknown }): string =>
    `${label} ${input === undefined ? 'is missing' : 'must be text'}`;
  return typed<string>({ error }, (given) => {
    const value = String(given).trim();
    if (value.length > limit) return { problem: `${label} can be ${formatNumber(limit)} characters at most` };
    if (UNSTORABLE.test(value)) return { problem: `${label} has a character that can't be stored` };
    return { value: value || null };
  });
}

export function note(label: string): Optional<string> {
  return text(label, TEXT_LIMITS.note);
}

function matching(problem: string, isValid: (value: string) => boolean): Optional<string> {
  return typed<string>(problem, (given) => {
    const value = String(given).trim();
    return value === '' || isValid(value) ? { value: value || null } : { problem };
  });
}

export function reference(label: string): Optional<string> {
  return matching(`Choose a ${label} from the list`, (value) => ANY_ID.test(value));
}

function isDay(value: string): boolean {
  return /^(19|20)/.test(value) && z.regexes.date.test(value);
}

export const day = matching('Enter a real date, like 2026-10-12', isDay);
export const month = matching('Enter a month with its year, like 2026-12', (value) =>
  Boolean(parseMonth(value)),
).transform((value) => (value && parseMonth(value)) ?? null);

function mustBeOneOf(label: string, options: readonly string[]): string {
  return `${label} must be one of: ${options.join(', ')}`;
}

/** One of a few words, in any letter case. */
export function choiceOrBlank<const T extends string>(label: string, options: readonly T[]): Optional<T> {
  const problem = mustBeOneOf(label, options);
  return typed<T>(problem, (given) => {
    const word = String(given).trim().toLowerCase();
    const value = options.find((option) => option.toLowerCase() === word) ?? null;
    return value || !word ? { value } : { problem };
  });
}

export function choice<const T extends string>(label: string, options: readonly T[]): z.ZodType<T, Typed> {
  return required(choiceOrBlank(label, options), mustBeOneOf(label, options));
}

interface Bounds {
  decimals: number;
  min: number;
  max: number;
  unit: string;
}

export function figure(label: string, { decimals, min, max, unit }: Bounds): Optional<number> {
  const notANumber = `${label} must be a number`;
  return typed<number>(notANumber, (given) => {
    const value = typeof given === 'string' ? parseNumber(given) : given;
    if (value === null) return { value };
    if (Number.isNaN(value)) return { problem: notANumber };
    if (min > 0 && value <= 0) return { problem: `${label} must be more than 0` };
    if (value < min || value > max) {
      const between = min < 0 ? ' to ' : '–';
      return { problem: `${label} must be ${formatNumber(min)}${between}${formatNumber(max)}${unit}` };
    }
    const stored = fromUnits(toUnits(value, decimals), decimals);
    // A script's 0.1 + 0.2 is 0.3, but 500.125 bushels is a mistake to point out.
    if (Math.abs(stored - value) < 1e-7) return { value: stored };
    return {
      problem: `${label} ${decimals ? `can have ${decimals} decimals at most` : 'must be a whole number'}`,
    };
  });
}

export const MAX_BUSHELS = 10_000_000;
const MAX_DOLLARS = 100_000_000;
const MAX_PRICE = 5000;

export function pounds(label: string, min: number = 1): Optional<number> {
  return figure(label, { decimals: DECIMALS.pounds, min, max: 1_000_000, unit: ' lb' });
}

export function bushels(label: string, min: number = 0.01): Optional<number> {
  return figure(label, { decimals: DECIMALS.bushels, min, max: MAX_BUSHELS, unit: ' bu' });
}

export function percent(label: string, max: number): Optional<number> {
  return figure(label, { decimals: DECIMALS.percent, min: 0, max, unit: '%' });
}

export function dollars(label: string, min: number = -MAX_DOLLARS): Optional<number> {
  return figure(label, { decimals: DECIMALS.dollars, min, max: MAX_DOLLARS, unit: ' dollars' });
}

export function price(label: string): Optional<number> {
  return figure(label, { decimals: DECIMALS.price, min: 0.00001, max: MAX_PRICE, unit: ' dollars' });
}

/** Dollars a bushel that are added to a price or taken from it. */
export function priceStep(label: string, min: number = -MAX_PRICE): Optional<number> {
  return figure(label, { decimals: DECIMALS.price, min, max: MAX_PRICE, unit: ' dollars' });
}

export function poundsPerBushel(label: string): Optional<number> {
  return figure(label, { decimals: 2, min: 1, max: 100, unit: ' lb/bu' });
}

export const acres = figure('Acres', { decimals: 2, min: 0.01, max: 100_000, unit: '' });

export const cropYear = matching('Crop year must be a year, like 2026', (value) => {
  return /^(18|19|20)\d\d$/.test(value);
}).transform((year) => (year === null ? null : Number(year)));
