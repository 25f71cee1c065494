/** How a record's field is described once, for its row, its input, its history and its spreadsheets. */
import type { z } from 'zod';
import { column } from './column';
import { formatBushels, formatDay, formatDollars, formatMonth, formatNumber, formatPrice } from './format';
import * as input from './input';
import { describeTiers, type Tier } from './tiers';

/** How each kind of value that needs no looking up is told to a farmer. */
export const PLAIN_KINDS = {
  text: String,
  /** A ticket or contract number: text that spreadsheets like to mistake for a figure. */
  code: String,
  /** One of a few fixed words. */
  choice: (value: string) => (value === 'hta' ? 'HTA' : value.charAt(0).toUpperCase() + value.slice(1)),
  yesNo: (value: boolean) => (value ? 'Yes' : 'No'),
  photo: () => 'attached',
  photoChanges: (changes: { how: string }[]) => changes.map(({ how }) => how).join(', then '),
  day: formatDay,
  month: formatMonth,
  year: String,
  number: formatNumber,
  pounds: (value: number) => `${formatNumber(value)} lbs`,
  bushels: (value: number) => `${formatBushels(value)} bu`,
  lbsPerBu: (value: number) => `${formatNumber(value)} lbs/bu`,
  percent: (value: number) => `${formatNumber(value)}%`,
  price: formatPrice,
  dollars: formatDollars,
  percentTiers: (tiers: Tier[]) => describeTiers(tiers, (rate) => `${formatNumber(rate)}%`),
  priceTiers: (tiers: Tier[]) => describeTiers(tiers, formatPrice),
} satisfies Record<string, (value: never) => string>;

export type PlainKind = keyof typeof PLAIN_KINDS;
/** The id of another record. */
export type LinkKind = 'buyer' | 'crop' | 'bin' | 'field' | 'contract' | 'owner';
export type FieldKind = PlainKind | LinkKind | 'parts' | 'shares';

export function isPlain(kind: FieldKind): kind is PlainKind {
  return kind in PLAIN_KINDS;
}

export function showPlain(kind: PlainKind, value: unknown): string {
  return value === null || value === undefined ? '' : PLAIN_KINDS[kind](value as never);
}

export interface FieldWords {
  label: string;
  kind: FieldKind;
}

interface Stored<Column extends z.ZodType = z.ZodType> {
  column: Column;
  seenBy: 'everyone' | 'finance';
}

export interface ShownField extends Stored, FieldWords {
  /** What a person may give for it, with its bounds. Without one it is worked out. */
  input?: z.ZodType;
  /** Its heading in an export, or null to leave it out on purpose. */
  title: string | null;
  /** What other programs call it, the surest first, with commas between. An import then reads it by itself. */
  headings?: string;
  /** Headings that mean it only if the column's middle figure lies in `range`, as "Net" may be pounds or bushels. */
  vague?: { headings: string; range: readonly [number, number] };
}

export type Field = ShownField | (Stored & { kind: 'internal' });

/** The names of the fields that have this property. */
export type FieldsWith<Fields, Key extends string> = {
  [Name in keyof Fields]: Key extends keyof Fields[Name] ? Name : never;
}[keyof Fields];

/** One property of each field that has it, by the field's name. */
export function pluck<Fields extends Record<string, Field>, Key extends keyof ShownField>(
  fields: Fields,
  key: Key,
): { [Name in FieldsWith<Fields, Key>]: Fields[Name][Key & keyof Fields[Name]] } {
  const having = Object.entries(fields).filter(([, field]) => key in field);
  return Object.fromEntries(having.map(([name, field]) => [name, (field as ShownField)[key]])) as never;
}

/** Bookkeeping, which no person reads or types. */
export function internal<Columns extends Record<string, z.ZodType>>(
  seenBy: Stored['seenBy'],
  columns: Columns,
): { [Name in keyof Columns]: Stored<Columns[Name]> & { kind: 'internal' } } {
  const fields = Object.entries(columns).map(([name, stored]) => [
    name,
    { kind: 'internal', column: stored, seenBy },
  ]);
  return Object.fromEntries(fields);
}

interface Typed<Kind extends FieldKind, Value> {
  kind: Kind;
  label: string;
  column: z.ZodType<Value | null>;
  input: z.ZodType<Value | null, string | number | null>;
}

function typedAs<Kind extends FieldKind, Value, Bounds extends number[]>(
  kind: Kind,
  stored: z.ZodType<Value>,
  inputFor: (label: string, ...bounds: Bounds) => Typed<Kind, Value>['input'],
): (label: string, ...bounds: Bounds) => Typed<Kind, Value> {
  return (label, ...bounds) => ({
    kind,
    label,
    column: stored.nullable(),
    input: inputFor(label, ...bounds),
  });
}

/** Fields that a person types, or leaves blank. Each takes its label, and the bound that its `input` takes. */
export const typed = {
  text: typedAs('text', column.text, (label, longest: number) => input.text(label, longest)),
  code: typedAs('code', column.text, (label, longest: number) => input.text(label, longest)),
  day: typedAs('day', column.day, () => input.day),
  year: typedAs('year', column.whole, () => input.cropYear),
  pounds: typedAs('pounds', column.pounds, (label, least: number) => input.pounds(label, least)),
  bushels: typedAs('bushels', column.bushels, (label) => input.bushels(label)),
  lbsPerBu: typedAs('lbsPerBu', column.hundredths, input.poundsPerBushel),
  percent: typedAs('percent', column.percent, input.percent),
  price: typedAs('price', column.price, input.price),
  /** By id or by name. */
  crop: typedAs('crop', column.text, (label) => input.text(label)),
  link: <Kind extends LinkKind>(kind: Kind, label: string): Typed<Kind, string> =>
    typedAs(kind, column.text, () => input.reference(kind))(label),
};
