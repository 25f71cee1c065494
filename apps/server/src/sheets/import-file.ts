import { setImmediate } from 'node:timers/promises';
import { type Command, type FarmReader, localDay, MAX_COMMANDS_PER_VERSION } from '@grain/ledger';
import {
  findTable,
  type ImportName,
  type ImportOptions,
  type ImportPlan,
  IMPORTS,
  pauses,
  planImport,
  readFile,
  rematch,
  SheetError,
  type Spelling,
} from '@grain/sheets';
import { SqlFarm } from '../db/sql-farm';
import { type Caller, checkMember } from '../farms/membership';
import { readFarm } from '../farms/read-farm';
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
  for (let at = 0; at < commands.length; at += MAX_COMMANDS_PER_VERSION) {
    await writeFarm(services, caller, async (write) => {
      const batch = commands.slice(at, at + MAX_COMMANDS_PER_VERSION);
      await write.expect(batch);
      for (const command of batch) {
        // These were rehearsed, so a refusal means that the farm changed meanwhile. Sending the file again carries on.
        accepted(await write.run(command, { arrival: 'asked' }));
        await pause();
      }
    });
    await setImmediate();
  }
}

type Plan = (
  farm: FarmReader,
  how: Pick<ImportOptions, 'actor' | 'save' | 'countsOnly'>,
) => Promise<ImportPlan>;

async function planOrSave(
  services: Services,
  caller: Caller,
  preview: boolean,
  plan: Plan,
): Promise<ImportPlan> {
  if (preview)
    return readFarm(services, caller, ({ farm, member }) => plan(farm, { actor: member, countsOnly: true }));
  // Not a snapshot: each batch must find the ones before it in the farm.
  const { read } = services.database;
  return plan(new SqlFarm(read, caller.farmId), {
    actor: await checkMember(read, caller),
    save: (commands) => save(services, caller, commands),
  });
}

export async function importFile(
  services: Services,
  caller: Caller,
  request: ImportRequest,
): Promise<ImportAnswer> {
  const { kind, bytes, preview, tab, columns, ...options } = request;
  try {
    const table = rematch(findTable(await readFile(bytes), IMPORTS[kind].fields, tab), columns);
    const today = localDay(new Date(services.now()));
    const {
      commands: _commands,
      sample: _sample,
      ...plan
    } = await planOrSave(services, caller, preview, (farm, how) =>
      planImport(farm, kind, table, { ...options, ...how, today }),
    );
    const matched = Object.entries(table.matches).map(
      ([field, at = 0]) => [field, table.headings[at] ?? ''] as const,
    );
    return { ...plan, columns: Object.fromEntries(matched) };
  } catch (error) {
    if (!(error instanceof SheetError)) throw error;
    throw new ApiError(error.code === 'too_large' ? 413 : 400, error.code, error.message);
  }
}
