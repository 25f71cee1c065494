import { z } from 'zod';
import {
  byId,
  defineCommand,
  fieldsOf,
  missing,
  nothingElse,
  question,
  saveOf,
  stamp,
} from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { addFlags, UNFLAGGED } from '../kernel/flag';
import {
  blocked,
  done,
  hasHistory,
  invalidField,
  isRefused,
  notFound,
  type Warning,
} from '../kernel/outcome';
import { first, scan } from '../kernel/scan';
import { findCrop } from '../lists/crops';
import { nameKeyOf } from '../lists/names';
import { formatBushels } from '../values/format';
import * as input from '../values/input';
import { releaseHeld } from './post';
import type { Bin } from './records';
import { pathFrom } from './wet-bins';

const binFields = z.object({
  name: input.required(input.text('Name'), 'Enter a name'),
  capacityBu: input.required(input.bushels('Capacity'), 'Enter the capacity in bushels'),
  crop: input.text('Crop'),
  driesIntoId: input.reference('bin'),
  archived: z.boolean(),
});

const BLANK_BIN = {
  name: '',
  capacityBu: 0,
  crop: null,
  driesIntoId: null,
  currentBu: 0,
  needsCount: false,
  archived: false,
};

async function warningsAbout(farm: FarmReader, bin: Bin, before: Bin): Promise<Warning[]> {
  const warnings: Warning[] = [];
  const key = nameKeyOf(bin.name);
  const bins = key === nameKeyOf(before.name) ? [] : await farm.range('bins', { index: 'all' });
  const twin = bins.find(({ name, archived }) => !archived && nameKeyOf(name) === key);
  if (twin) warnings.push({ code: 'same_name', message: `The farm already has a bin named ${twin.name}.` });
  if (bin.capacityBu < Math.min(before.capacityBu, bin.currentBu)) {
    const [held, capacity] = [formatBushels(bin.currentBu), formatBushels(bin.capacityBu)];
    warnings.push({
      code: 'below_contents',
      message: `${bin.name} holds ${held} bu, which is more than a capacity of ${capacity} bu.`,
    });
  }
  return warnings;
}

export const saveBin = defineCommand({
  kind: 'edit',
  table: 'bins',
  permission: 'owner',
  defersTotals: true,
  input: saveOf(binFields, ['name', 'capacityBu']),
  writes: fieldsOf(binFields),
  refersTo: ({ changes }) => ({ crops: [changes.crop], bins: [changes.driesIntoId] }),
  async run(work, { id, isNew, changes }) {
    const stored = await work.farm.get('bins', id);
    if (stored && isNew) return done(id);
    if (!stored && !isNew) return notFound('bin');
    const before: Bin = stored ?? { id, ...BLANK_BIN, ...UNFLAGGED, ...stamp(work) };
    const bin = { ...before, ...changes, updatedAt: work.now };

    const crop = bin.crop && (await findCrop(work.farm, bin.crop))?.id;
    if (crop === undefined) return missing(work, 'crop', 'crop');
    const dryBin = changes.driesIntoId ? await work.farm.get('bins', changes.driesIntoId) : null;
    if (dryBin === undefined) return missing(work, 'driesIntoId', 'bin');
    if (dryBin && (await pathFrom(work.farm, dryBin)).some((passed) => passed.id === id))
      return invalidField('driesIntoId', `Grain from ${dryBin.name} would come back to this bin`);
    if (bin.currentBu > 0 && crop !== before.crop) {
      return blocked(
        'holds_grain',
        `${bin.name} holds grain, so its crop can't change until it is empty`,
        'crop',
      );
    }
    if (bin.archived && (bin.currentBu > 0 || bin.needsCount)) {
      return blocked('holds_grain', `Empty ${bin.name}, or count it as empty, before archiving it`);
    }
    const flags = question(work, await warningsAbout(work.farm, bin, before));
    if (isRefused(flags)) return flags;
    await work.farm.put('bins', addFlags({ ...bin, crop }, flags));
    await releaseHeld(work.farm, [id]);
    return done(id);
  },
});

export const deleteBin = defineCommand({
  kind: 'delete',
  table: 'bins',
  permission: 'owner',
  input: byId,
  refersTo: nothingElse,
  async run({ farm }, { id }) {
    const bin = await farm.get('bins', id);
    if (!bin) return notFound('bin');
    if (await first(farm, 'movements', { index: 'byBin', key: [id] })) return hasHistory(bin.name);
    const [passed] = await scan(
      farm,
      'movements',
      { index: 'byDate', limit: 1 },
      (leg) => leg.wetBinId === id,
    );
    if (passed) return hasHistory(bin.name);
    for (const wet of await farm.range('bins', { index: 'all' })) {
      if (wet.driesIntoId === id) await farm.put('bins', { ...wet, driesIntoId: null });
    }
    await farm.delete('bins', id);
    return done(id);
  },
});
