import { z } from 'zod';
import * as input from '../values/input';
import type { Flag } from './flag';
import { invalidField, notFound, type Outcome, type Refused, type Warning } from './outcome';
import type { Actor, Permission } from './permission';
import type { StagedFarm } from './staged-farm';
import type { Row, TableName } from './tables';

export const MAX_COMMANDS_PER_VERSION = 500;

/** A command's place in the farm's order of entry, from the version that commits it and its place in that batch. */
export function entryOf(version: number, position: number): number {
  return version * 1000 + position;
}

export interface Context {
  actor: Actor;
  /**
   * `asked`: someone is there to answer, in a form or by REST. `pushed`: the device accepted it earlier, so facts are
   * saved and flagged, never questioned. `resent`: pushed again after a restore, when what it names may be on its way.
   */
  arrival: 'asked' | 'pushed' | 'resent';
  /** An ISO timestamp. It is recorded, and decides nothing. */
  now: string;
  /** The day to use where a command gives none. */
  today: string;
  entry: number;
}

/** Some of a record's fields, or of a command's, with nothing known of their shape. */
export type Fields = Record<string, unknown>;

/** What a command's rule works with. Its writes are dropped if it refuses. */
export interface Work extends Context {
  farm: StagedFarm;
  confirmed: readonly string[];
  /** The command's record as its sender saw it, unchecked. REST and imports say nothing of that. */
  seen?: Fields;
  /** The fields of that record which somebody has changed since. */
  changedSince: readonly string[];
}

/** Ids by table. Blanks are passed over. */
export type References = { [T in TableName]?: readonly (string | null | undefined)[] };

/** For each key of an edit's `changes`, the field that it sets. Null where that is nobody's edit. */
export type Writes = ReadonlyMap<string, string | null>;

/**
 * What a command does to the record that its `id` names, which decides how it meets later work when it is resent.
 * An `edit` sets the fields in its `changes`, and keeps those that nobody has set since. A `delete` and a `dismissal`
 * give way to any later edit. An `action` is anything else, and stands whole.
 */
type Kind =
  | {
      kind: 'edit';
      writes: Writes;
      /** Whether the field holds what no person put there, so that replacing it unseen is no conflict. */
      isNobodysChoice?(row: Row, field: string): boolean;
    }
  | { kind: 'delete' | 'dismissal' | 'action' };

export type CommandDefinition<Input extends z.ZodType<{ id: string }> = z.ZodType<{ id: string }>> = Kind & {
  /** The table of the record that the outcome's id names. */
  table: TableName;
  permission: Permission;
  input: Input;
  /** The records that it needs, besides the one that its `id` names. */
  refersTo(input: z.output<Input>): References;
  /** It neither reads nor needs contract and sale totals, so a batch of them is summed once, at the end. */
  defersTotals?: true;
  run(work: Work, input: z.output<Input>): Promise<Outcome>;
};

export const nothingElse = (): References => ({});

/** Each key sets the field of its own name, but for those that are another way to say the same thing. */
export function fieldsOf<Schema extends z.ZodObject>(
  fields: Schema,
  sameAs: { [Key in keyof Schema['shape']]?: string | null } = {},
): Writes {
  return new Map(Object.keys(fields.shape).map((key) => [key, key in sameAs ? (sameAs[key] ?? null) : key]));
}

export function defineCommand<Input extends z.ZodType<{ id: string }>>(
  command: CommandDefinition<Input>,
): CommandDefinition<Input> {
  return command;
}

interface SaveInput<Values> {
  id: string;
  isNew: boolean;
  changes: Partial<Values>;
  /** The defaults that an edit's form filled in, where the command takes them. */
  suggested?: Partial<Values>;
}

type Save<Schema extends z.ZodObject> = z.ZodType<SaveInput<z.output<Schema>>, SaveInput<z.input<Schema>>>;

/**
 * Every save has this shape. An edit carries only the fields that changed, and a create that was already made
 * changes nothing. A new record must give each of the `needed` fields.
 */
export function saveOf<Schema extends z.ZodObject>(
  fields: Schema,
  needed: readonly (keyof Schema['shape'] & string)[] = [],
  { takesSuggested = false }: { takesSuggested?: boolean } = {},
): Save<Schema> {
  const withNeeded = (given: Record<string, unknown>): object => {
    const left = needed.filter((field) => given[field] === undefined);
    return left.length > 0 ? { ...given, ...Object.fromEntries(left.map((field) => [field, null])) } : given;
  };
  const changes = fields.partial().transform(withoutUndefined);
  return z.discriminatedUnion('isNew', [
    z.object({
      id: input.anyId,
      isNew: z.literal(false),
      changes,
      ...(takesSuggested && { suggested: changes.optional() }),
    }),
    z.object({
      id: input.id,
      isNew: z.literal(true),
      changes: z.preprocess((given) => withNeeded(Object(given)), changes),
    }),
  ]) as unknown as Save<Schema>;
}

/** An undefined field does not survive the trip to the server, so it must mean "not given" on the device too. */
export function withoutUndefined<Given extends object>(given: Given): Given {
  if (!Object.values(given).includes(undefined)) return given;
  return Object.fromEntries(Object.entries(given).filter(([, value]) => value !== undefined)) as Given;
}

export const byId = z.object({ id: input.anyId });

export const withReason = byId.extend({
  reason: input.required(input.note('Reason'), 'Say why, in a few words'),
});

export function stamp(work: Work): { createdBy: string; entry: number; updatedAt: string } {
  return { createdBy: work.actor.id, entry: work.entry, updatedAt: work.now };
}

/** Puts warnings to the person if there is one. Otherwise the ones that nobody confirmed come back as flags. */
export function question(work: Work, warnings: Warning[]): Refused | Flag[] {
  const open = warnings.filter((warning) => !work.confirmed.includes(warning.code));
  if (!open[0] || work.arrival !== 'asked') return open;
  const message = open.map((warning) => warning.message).join(' ');
  return { ok: false, refusal: { kind: 'question', code: open[0].code, message, warnings: open } };
}

/** A field names a record that is not there. */
export function missing(work: Work, field: string, noun: string): Refused {
  return work.arrival === 'asked' ? invalidField(field, `Choose a ${noun} from the list`) : notFound(noun);
}
