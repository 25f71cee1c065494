/** What the reader made of a ticket's paper, field by field. */
import { z } from 'zod';
import * as input from '../values/input';
import { printedFields } from './changes';
import type { boxSchema } from './shapes';

const readFields = printedFields.extend({
  buyer: input.text('Buyer'),
  contractNo: input.text('Contract number'),
});

export const READ_FIELDS = readFields.keyof().options;
export type ReadField = (typeof READ_FIELDS)[number];
export type ReadValue<Field extends ReadField> = NonNullable<z.output<typeof readFields>[Field]>;
/** A ticket's fields as a person confirmed them. One that is left out is null. */
export const readValuesSchema = z.object(
  Object.fromEntries(READ_FIELDS.map((field) => [field, readFields.shape[field].prefault(null)])),
) as unknown as typeof readFields;

export type Box = z.output<typeof boxSchema>;

export type FieldReading<Value> =
  | { state: 'read'; value: Value; confidence: number; box?: Box }
  /** Printed, but not read. */
  | { state: 'unread'; box?: Box }
  /** Not on the paper, as far as the reader can tell. */
  | { state: 'absent' }
  /** Read, but the weights that it followed from have been changed since. */
  | { state: 'outdated'; value: Value; box?: Box }
  /** A person typed it, and a later photo clearly shows something else. */
  | { state: 'gainsaid'; value: Value; box?: Box }
  /** A person typed it, or said that it is right. */
  | { state: 'checked'; value: Value | null; box?: Box };

export type FieldReadings = { [Field in ReadField]: FieldReading<ReadValue<Field>> };

export interface Reading {
  /** `netBushels` is the printed figure only, and never one that was worked out. */
  fields: FieldReadings;
  /** Net pounds ÷ the crop's standard pounds, when both are known. */
  scaleBushels: number | null;
}

export function mapFields(readingOf: (field: ReadField) => FieldReading<string | number>): FieldReadings {
  return Object.fromEntries(READ_FIELDS.map((field) => [field, readingOf(field)])) as FieldReadings;
}

export function valueIn<Value>(field: FieldReading<Value>): Value | null {
  return 'value' in field ? field.value : null;
}

export function boxIn(field: FieldReading<unknown>): Box | undefined {
  return field.state === 'absent' ? undefined : field.box;
}

/** What no ticket could say, such as 155% moisture or a tare above the gross, was not read. It costs the rest nothing. */
export function withoutImpossible(reading: Reading): Reading {
  const fields = mapFields((name) => {
    const field: FieldReading<string | number> = reading.fields[name];
    if (field.state !== 'read') return field;
    const value = readFields.shape[name].safeParse(field.value).data ?? null;
    return value === null ? { state: 'unread', box: field.box } : { ...field, value };
  });
  const [gross, tare] = [valueIn(fields.grossLbs), valueIn(fields.tareLbs)];
  if (gross !== null && tare !== null && gross <= tare) {
    fields.grossLbs = { state: 'unread', box: boxIn(fields.grossLbs) };
    fields.tareLbs = { state: 'unread', box: boxIn(fields.tareLbs) };
  }
  return { ...reading, fields };
}
