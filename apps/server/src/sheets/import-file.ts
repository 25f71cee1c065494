import { setImmediate } from 'node:timers/promises';
import { type Command, type FarmReader, localDay, newKeysOf } from '@grain/ledger';
import {
  findImportTable,
  type ImportName,
  type ImportOptions,
  type ImportPlan,
  pauses,
  planImport,
  readFile,
  rematch,
  SheetError,
  type Spelling,
} from '@grain/sheets';
import type { Sql } from '../db/database';
import { SqlFarm } from '../db/sql-farm';
import { type Caller, checkMember } from '../farms/membership';
import { writeFarm } from '../farms/write-farm';
import { ApiError } from '../http/api-error';
import { accepted } from '../records/refusals';
import type { Services } from '../services';

export interface ImportRequest extends Spelling {
  kind: ImportName;
  bytes: Uint8Array;
  preview: boolean;
  tab?: string;
  buyer?: string;
  crop?: string;
  /** Field to heading, for columns whose names the import does not know. */
  columns: Record<string, string>;
}

export type ImportAnswer = Omit<ImportPlan, 'commands' | 'sample'> & { columns: Record<string, string> };

/** One version at a time, so that others may write to the farm between them. */
async function save(services: Services, caller: Caller, commands: Command[]): Promise<void> {
  const pause = pauses();
  await writeFarm(services, caller, async (write) => {
    await write.expect(commands);
    for (const command of commands) {
      // These passed a dry run, so a refusal means that the farm changed meanwhile. Sending the file again carries on.
      accepted(await write.run(command, { arrival: 'asked' }));
      await pause();
    }
  });
  await setImmediate();
}

/** A reader that looks up each batch's tickets at once, and forgets the answers when the next batch begins. */
function expecting(tx: Sql, farmId: string): FarmReader & Required<Pick<ImportOptions, 'expect'>> {
  let stored = new SqlFarm(tx, farmId);
  return {
    tables: stored.tables,
    get: (table, id) => stored.get(table, id),
    range: (table, query) => stored.range(table, query),
    sum: (table, selection, field) => stored.sum(table, selection, field),
    async expect(commands) {
      stored = new SqlFarm(tx, farmId);
      for (const keys of newKeysOf(commands)) await stored.expect(keys);
    },
  };
}

export async function importFile(
  services: Services,
  caller: Caller,
  request: ImportRequest,
): Promise<ImportAnswer> {
  const { kind, bytes, preview, tab, columns, ...options } = request;
  try {
    const table = rematch(findImportTable(await readFile(bytes), kind, tab), columns);
    const today = localDay(new Date(services.now()));
    async function planOn(tx: Sql, how: Pick<ImportOptions, 'save' | 'countsOnly'>): Promise<ImportPlan> {
      const { expect, ...farm } = expecting(tx, caller.farmId);
      const actor = await checkMember(tx, caller);
      return planImport(farm, kind, table, { ...options, ...how, actor, today, expect });
    }
    // Saving reads no snapshot, since each batch must find those before it in the farm.
    const {
      commands: _commands,
      sample: _sample,
      ...plan
    } = preview
      ? await services.database.snapshot((tx) => planOn(tx, { countsOnly: true }))
      : await planOn(services.database.read, { save: (commands) => save(services, caller, commands) });
    const matched = Object.entries(table.matches).map(
      ([field, at = 0]) => [field, table.headings[at] ?? ''] as const,
    );
    return { ...plan, columns: Object.fromEntries(matched) };
  } catch (error) {
    if (!(error instanceof SheetError)) throw error;
    throw new ApiError(error.code === 'too_large' ? 413 : 400, error.code, error.message);
  }
}
