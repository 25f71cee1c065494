import { z } from 'zod';
import { defineCommand, missing, nothingElse, question, stamp, withReason } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { futureDay } from '../kernel/future-day';
import {
  blocked,
  done,
  forbidden,
  invalid,
  invalidField,
  isRefused,
  notFound,
  type Problem,
} from '../kernel/outcome';
import { may } from '../kernel/permission';
import { scan } from '../kernel/scan';
import { findCrop } from '../lists/crops';
import { itemById } from '../lists/names';
import { cropYearOfHarvest, ensurePlanting } from '../plantings/harvest-year';
import * as input from '../values/input';
import { misfitOf, notEnoughGrain } from './fit';
import { applyOrHold, BLANK_MOVEMENT, legsOf, releaseHeld, setStatus } from './post';
import { type Bin, type Movement, MOVEMENT_TYPES } from './records';
import { figureLoad, isWeighed, problemsWithWeights, weightsInput } from './weighed-load';
import { endOfPath } from './wet-bins';

const moveInput = z.object({
  id: input.id,
  binId: input.required(input.reference('bin'), 'Choose a bin'),
  type: input.choice('Type', MOVEMENT_TYPES),
  /** Signed for an Adjust. */
  bushels: input.bushels('Bushels', -input.MAX_BUSHELS).default(null),
  /** Makes an Adjust a count. Zero is "Bin is empty". */
  measuredBu: input.bushels('Measured bushels', 0).default(null),
  /** The bin's own crop, if none is given. */
  crop: input.text('Crop').default(null),
  toBinId: input.reference('bin').default(null),
  fieldId: input.reference('field').default(null),
  cropYear: input.cropYear.default(null),
  ...weightsInput.shape,
  truck: input.text('Truck').default(null),
  /** Says that the load has already passed through this wet bin, so `binId` is where it stays. */
  wetBinId: input.reference('bin').default(null),
  date: input.required(input.day, 'Enter the date').optional(),
  note: input.note('Note').default(null),
});

function problemsWith(move: z.output<typeof moveInput>): Problem[] {
  const { type, bushels, measuredBu, binId, toBinId } = move;
  const problems: Problem[] = [];
  if (isWeighed(move)) {
    if (type !== 'in') return [{ field: 'netLbs', message: 'Only a load into a bin is given in pounds' }];
    if (bushels !== null) return [{ field: 'bushels', message: 'Give the pounds or the bushels, not both' }];
    problems.push(...problemsWithWeights(move));
  }
  if (measuredBu !== null) {
    if (type !== 'adjust')
      problems.push({ field: 'measuredBu', message: 'Only an Adjust takes a measurement' });
  } else if (bushels === null) {
    if (!isWeighed(move)) problems.push({ field: 'bushels', message: 'Enter the bushels' });
  } else if (bushels === 0 || (bushels < 0 && type !== 'adjust')) {
    problems.push({ field: 'bushels', message: 'Bushels must be more than 0' });
  }
  if (type === 'transfer' && (!toBinId || toBinId === binId)) {
    problems.push({ field: 'toBinId', message: 'Choose another bin to move the grain to' });
  }
  return problems;
}

/** Grain taken from a bin that the book calls empty is what the bin last held. */
async function unnamedCrop(farm: FarmReader, bin: Bin, isTaking: boolean): Promise<string | null> {
  if (bin.crop || !isTaking) return bin.crop;
  const latest = { index: 'byStatus', key: [bin.id, 'applied'], reverse: true, limit: 1 } as const;
  return (await scan(farm, 'movements', latest, ({ crop }) => crop !== null))[0]?.crop ?? null;
}

export const moveGrain = defineCommand({
  kind: 'action',
  table: 'movements',
  permission: 'member',
  defersTotals: true,
  input: moveInput,
  refersTo: (move) => ({
    bins: [move.binId, move.toBinId, move.wetBinId],
    fields: [move.fieldId],
    crops: [move.crop],
  }),
  async run(work, move) {
    const { farm } = work;
    const { id, type, measuredBu, note, date = work.today } = move;
    if (type === 'adjust' && !may(work.actor, 'owner')) return forbidden('only an Owner adjusts a bin');
    if (await farm.get('movements', id)) return done(id);
    const problems = problemsWith(move);
    if (problems.length > 0) return invalid(problems);

    const named = await farm.get('bins', move.binId);
    const toBinId = type === 'transfer' ? move.toBinId : null;
    const field = type === 'in' && move.fieldId ? await itemById(farm, 'fields', move.fieldId) : null;
    if (!named) return missing(work, 'binId', 'bin');
    if (move.wetBinId && !(await farm.get('bins', move.wetBinId))) return missing(work, 'wetBinId', 'bin');
    if (toBinId && !(await farm.get('bins', toBinId))) return missing(work, 'toBinId', 'bin');
    if (field === undefined) return missing(work, 'fieldId', 'field');
    const bin = type === 'in' && !move.wetBinId ? await endOfPath(farm, named) : named;
    const binId = bin.id;
    const isTaking =
      type === 'out' || type === 'transfer' || (measuredBu === null && (move.bushels ?? 0) < 0);
    const cropName = move.crop ?? (await unnamedCrop(farm, bin, isTaking)) ?? named.crop;
    const found = cropName === null ? null : await findCrop(farm, cropName);
    if (found === undefined) return missing(work, 'crop', 'crop');
    const crop = found?.id ?? null;
    if (crop === null && isTaking) return blocked('not_enough_grain', notEnoughGrain(bin).message, 'bushels');
    if (crop === null && measuredBu !== 0) return invalidField('crop', 'Choose the crop');

    const load = found && isWeighed(move) ? await figureLoad(farm, found, move) : undefined;
    const bushels = load?.bushels ?? (measuredBu === null ? (move.bushels ?? 0) : 0);
    const changeBu = type === 'out' || type === 'transfer' ? -bushels : bushels;
    const answer = question(work, futureDay(work, date));
    if (isRefused(answer)) return answer;

    const shared = { ...BLANK_MOVEMENT, ...stamp(work), sourceId: id, crop, bushels, date, note };
    const fieldId = field?.id ?? null;
    const cropYear = move.cropYear ?? (await cropYearOfHarvest(farm, { crop, fieldId, date }));
    if (fieldId && crop) await ensurePlanting(work, { fieldId, cropYear, crop });
    const harvest = {
      fieldId,
      cropYear,
      moisturePct: move.moisturePct,
      truck: move.truck,
      wetBinId: bin === named ? move.wetBinId : named.id,
      ...load,
    };
    const counted = { measuredBu, isCount: measuredBu !== null };
    const legs: Movement[] = [
      { ...shared, ...counted, ...(type === 'in' && harvest), id, binId, type, changeBu, toBinId },
    ];
    if (toBinId)
      legs.push({
        ...shared,
        id: `${id}:in`,
        binId: toBinId,
        type: 'in',
        changeBu: bushels,
        fromBinId: binId,
      });

    const misfit = await applyOrHold(farm, legs);
    // A weighed load is a fact, like a ticket.
    if (misfit && load)
      return done(id, [
        { ...misfit, message: `${misfit.message}. The load is saved; the bin needs a count.` },
      ]);
    if (!misfit || work.arrival !== 'asked') return done(id, misfit && [misfit]);
    return blocked(misfit.code, misfit.message, counted.isCount ? 'measuredBu' : 'bushels');
  },
});

export const voidMovement = defineCommand({
  kind: 'action',
  table: 'movements',
  permission: 'member',
  defersTotals: true,
  input: withReason,
  refersTo: nothingElse,
  async run({ farm, actor }, { id, reason }) {
    const movement = await farm.get('movements', id);
    if (!movement) return notFound('movement');
    if (movement.type === 'adjust' && !may(actor, 'owner')) return forbidden('only an Owner voids an Adjust');
    if (movement.ticketId)
      return blocked('from_ticket', 'This movement comes from a ticket. Edit or void the ticket');
    if (movement.status === 'void') return done(id);

    const legs = (await legsOf(farm, movement)).map((leg) => ({ ...leg, voidReason: reason }));
    const misfit = movement.status === 'applied' && (await misfitOf(farm, legs, 'void'));
    if (misfit) return blocked(misfit.code, `${misfit.message}, so this movement can't be voided`);
    await setStatus(farm, legs, 'void');
    await releaseHeld(
      farm,
      legs.map((leg) => leg.binId),
    );
    return done(id);
  },
});
