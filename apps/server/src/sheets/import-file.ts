import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { type Command, type FarmReader, first, localDay, newKeysOf } from '@grain/ledger';
import {
  findImportTable,
  type ImportName,
  type ImportOptions,
  type ImportPlan,
  pauses,
  planImport,
  planUndo,
  type UndoPlan,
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
  overwrite: boolean;
  fileName?: string;
  /** Field to heading, for columns whose names the import does not know. */
  columns: Record<string, string>;
}

export type ImportAnswer = Omit<ImportPlan, 'batches' | 'sample' | 'unnamed'> & {
  /** Null when nothing was saved. */
  id: string | null;
  columns: Record<string, string>;
};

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

/** Works a plan out on one snapshot for a preview. Saving reads none, since each batch must find those before it in the farm. */
function previewOrSave<Plan>(
  services: Services,
  caller: Caller,
  preview: boolean,
  plan: (farm: FarmReader, options: ImportOptions) => Promise<Plan>,
): Promise<Plan> {
  async function planOn(tx: Sql, how: Pick<ImportOptions, 'save' | 'countsOnly'>): Promise<Plan> {
    const { expect, ...farm } = expecting(tx, caller.farmId);
    const [actor, today] = [await checkMember(tx, caller), localDay(new Date(services.now()))];
    return plan(farm, { ...how, actor, today, expect });
  }
  return preview
    ? services.database.snapshot((tx) => planOn(tx, { countsOnly: true }))
    : planOn(services.database.read, { save: (commands) => save(services, caller, commands) });
}

export async function importFile(
  services: Services,
  caller: Caller,
  request: ImportRequest,
): Promise<ImportAnswer> {
  const { kind, bytes, preview, tab, columns, ...given } = request;
  try {
    const table = rematch(findImportTable(await readFile(bytes), kind, tab), columns);
    const importId = preview ? undefined : randomUUID();
    const plan = await previewOrSave(services, caller, preview, (farm, options) =>
      planImport(farm, kind, table, { ...given, ...options, importId }),
    );
    const matched = Object.entries(table.matches).map(
      ([field, at = 0]) => [field, table.headings[at] ?? ''] as const,
    );
    const id = importId && plan.added + plan.updated > 0 ? importId : null;
    return { ...plan, id, columns: Object.fromEntries(matched) };
  } catch (error) {
    if (!(error instanceof SheetError)) throw error;
    throw new ApiError(error.code === 'too_large' ? 413 : 400, error.code, error.message);
  }
}

export function undoImport(
  services: Services,
  caller: Caller,
  id: string,
  preview: boolean,
): Promise<UndoPlan> {
  return previewOrSave(services, caller, preview, async (farm, options) => {
    if (!(await first(farm, 'imports', { index: 'byImport', key: [id] })))
      throw new ApiError(404, 'not_found', 'There is no such import, or it has been undone.');
    return planUndo(farm, id, options);
  });
}
