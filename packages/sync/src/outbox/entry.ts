import {
  type Command,
  FORMAT,
  project,
  projectCommand,
  type Row,
  stepsFrom,
  type TableName,
  upgradeCommand,
} from '@grain/ledger';
import type { Receipt } from '../protocol';

/** A row as a command left it on this device. */
export interface Effect {
  table: TableName;
  id: string;
  after?: Row;
}

/** One submitted command, from the form to its receipt. */
export interface Entry {
  id: string;
  /** Its place among this device's commands. */
  order: number;
  /** The command's. The first release stored none. */
  format?: number;
  command: Command;
  today: string;
  now: string;
  /** Lets start-up show the command before enough of the farm is loaded to replay it. */
  effects?: Effect[];
  receipt?: Receipt;
  /** Set once it is resent: the version of its first receipt. */
  firstVersion?: number;
}

/** Resent commands go first, in the order that the server first took them. */
export function inSendingOrder(entries: Iterable<Entry>): Entry[] {
  const turn = (entry: Entry): number => entry.firstVersion ?? Number.MAX_SAFE_INTEGER;
  return [...entries].sort((a, b) => turn(a) - turn(b) || a.order - b.order || (a.id < b.id ? -1 : 1));
}

export function withoutEffects({ effects: _, ...entry }: Entry): Entry {
  return entry;
}

/** Every entry that is read from storage passes through this. Its effects are rows of its own format, so they go. */
export function upgraded(entry: Entry): Entry {
  const { format = 1, command, today } = entry;
  if (format >= FORMAT) return entry;
  return {
    ...withoutEffects(entry),
    format: FORMAT,
    command: upgradeCommand(command, today, stepsFrom(format)) as Command,
  };
}

const DRIVER = { role: 'employee', canFinance: false, status: 'active' } as const;

function differ(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) !== JSON.stringify(b);
}

export function holdsMoney({ command }: Entry): boolean {
  return differ(command, projectCommand(command));
}

/** Whether the rows that the command left behind have anything in them that a driver may not see. */
export function showsMoney({ effects = [] }: Entry): boolean {
  return effects.some(({ table, after }) => after && differ(after, project(table, after, DRIVER)));
}
