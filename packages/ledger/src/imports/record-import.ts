import { z } from 'zod';
import { byId, defineCommand, MAX_COMMANDS_PER_VERSION, nothingElse, stamp } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { done } from '../kernel/outcome';
import * as input from '../values/input';
import { type ImportPart, stepSchema } from './records';

const count = z.int().min(0).max(MAX_COMMANDS_PER_VERSION);

const partFields = z.object({
  importId: input.id,
  fileName: input.note('File name'),
  kind: z.string().regex(/^[a-z]{1,20}$/),
  added: count,
  updated: count,
  /** They may hold prices, so a device takes them off the command when its member loses finance. */
  steps: z.array(stepSchema).max(MAX_COMMANDS_PER_VERSION).nullable().default(null),
});

/** Changes no other record. An undo is planned from it as ordinary commands, each under its own rules. */
export const recordImport = defineCommand({
  kind: 'action',
  table: 'imports',
  permission: 'member',
  defersTotals: true,
  input: z.object({ id: input.id, changes: partFields }),
  refersTo: nothingElse,
  async run(work, { id, changes }) {
    if (!(await work.farm.get('imports', id))) work.farm.add('imports', { id, ...changes, ...stamp(work) });
    return done(id);
  },
});

/** Takes the steps that were undone off an import's part. It keeps those of the records in `keep`. */
export const forgetImport = defineCommand({
  kind: 'action',
  table: 'imports',
  permission: 'owner',
  defersTotals: true,
  input: byId.extend({ keep: z.array(input.anyId).max(MAX_COMMANDS_PER_VERSION) }),
  refersTo: nothingElse,
  async run({ farm }, { id, keep }) {
    const part = await farm.get('imports', id);
    if (!part) return done(id);
    const steps = (part.steps ?? []).filter((step) => keep.includes(step.id));
    const added = steps.filter(({ was }) => !was).length;
    if (steps.length === 0) await farm.delete('imports', id);
    else await farm.put('imports', { ...part, steps, added, updated: steps.length - added });
    return done(id);
  },
});

export type PastImport = Pick<
  ImportPart,
  'id' | 'fileName' | 'kind' | 'added' | 'updated' | 'createdBy' | 'updatedAt'
>;

/** Newest first. */
export async function pastImports(farm: FarmReader): Promise<PastImport[]> {
  const byImport = new Map<string, PastImport>();
  for (const part of await farm.range('imports', { index: 'all', reverse: true })) {
    const { importId: id, fileName, kind, createdBy, updatedAt } = part;
    const later = byImport.get(id);
    const [added, updated] = [part.added + (later?.added ?? 0), part.updated + (later?.updated ?? 0)];
    byImport.set(id, { id, fileName, kind, added, updated, createdBy, updatedAt });
  }
  return [...byImport.values()].filter(({ added, updated }) => added + updated > 0);
}
