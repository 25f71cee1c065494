/** Each format keeps its copy under keys of its own, so that a tab which still runs an older app can mix nothing in. */
import {
  EARLIER_FORMATS,
  FORMAT,
  MemoryFarm,
  project,
  stepsFrom,
  StoredTables,
  TABLE_NAMES,
  upgradeRows,
  type Member,
  type StoredRow,
} from '@grain/ledger';
import type { Namespace } from '../device/namespace';
import { letScreenDraw } from '../scheduling';
import { type Changes, rowsOf, tablesOf } from './changes';
import { StoredCopy } from './stored-copy';

export function storedCopyIn(
  farmNamespace: Namespace,
  newId: () => string,
  format: number = FORMAT,
): StoredCopy {
  return new StoredCopy(farmNamespace.under(format === 1 ? 'copy' : `copy-${format}`), newId);
}

async function upgradedFarm(segments: string[], format: number, member: Member): Promise<MemoryFarm> {
  const rows = new Map<string, Map<string, StoredRow>>();
  for (const segment of segments) {
    const changes = JSON.parse(segment) as Changes;
    for (const [table, { deleted = [] }] of tablesOf(changes)) {
      const byId = rows.get(table) ?? new Map<string, StoredRow>();
      rows.set(table, byId);
      for (const id of deleted) byId.delete(id);
      for (const row of rowsOf(changes, table)) byId.set(row.id, row);
    }
    await letScreenDraw();
  }
  const tables = new StoredTables();
  for (const [table, byId] of rows) tables.set(table, [...byId.values()]);
  const whole = await upgradeRows(tables, stepsFrom(format));

  // The steps may have worked out rows and fields that this member is not shown.
  const farm = new MemoryFarm();
  for (const table of TABLE_NAMES) {
    farm.load(
      table,
      [...whole.rows(table).values()].flatMap((row) => project(table, row, member) ?? []),
    );
  }
  return farm;
}

/**
 * Turns a copy that an earlier release left into today's, so that the farm shows with no signal. The cursor is kept:
 * by it the server sees that a fresh copy is due, and whether it was restored meanwhile.
 */
export async function upgradeCopy(
  farmNamespace: Namespace,
  newId: () => string,
  member: Member | null,
): Promise<void> {
  const current = storedCopyIn(farmNamespace, newId);
  for (const format of [...EARLIER_FORMATS].reverse()) {
    const old = storedCopyIn(farmNamespace, newId, format);
    if (await old.isEmpty()) continue;
    const manifest = await old.manifest();
    if (manifest && member && !(await current.manifest())) {
      const segments = await old.readTexts(manifest);
      // A copy that is damaged, or too partial for the steps, is dropped: the server has another.
      const farm = segments && (await upgradedFarm(segments, format, member).catch(() => undefined));
      if (farm) await current.fill(manifest, farm);
    }
    await old.clear();
  }
}
