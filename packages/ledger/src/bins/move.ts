import { missing, question, stamp, type Work } from '../kernel/command';
import { futureDay } from '../kernel/future-day';
import {
  blocked,
  done,
  forbidden,
  invalid,
  invalidField,
  isRefused,
  type Outcome,
  type Refused,
} from '../kernel/outcome';
import { may } from '../kernel/permission';
import { type Crop, findCrop } from '../lists/crops';
import { itemById } from '../lists/names';
import { cropYearOfHarvest, ensurePlanting } from '../plantings/harvest-year';
import { lastCropMoved } from './balance';
import { notEnoughGrain } from './fit';
import { emptyingAfter } from './late-count';
import { type Move, problemsWith } from './move-input';
import { cropOn, cropPlanted } from './moved-crop';
import { applyOrHold, BLANK_MOVEMENT, setStatus } from './post';
import type { Bin, Movement } from './records';
import { doubtsAboutWeights, figureLoad, isWeighed } from './weighed-load';
import { endOfPath } from './wet-bins';

/** What a movement names, as the farm has it. */
interface Resolved {
  /** Where the grain stays, which for a load into a wet bin is another. */
  bin: Bin;
  wetBinId: string | null;
  fieldId: string | null;
  /** Null only for a count of nothing. */
  crop: Crop | null;
  date: string;
}

async function resolve(work: Work, move: Move): Promise<Resolved | Refused> {
  const { farm } = work;
  const { type, measuredBu, date = work.today } = move;
  const named = await farm.get('bins', move.binId);
  const field = type === 'in' && move.fieldId ? await itemById(farm, 'fields', move.fieldId) : null;
  if (!named) return missing(work, 'binId', 'bin');
  if (move.wetBinId && !(await farm.get('bins', move.wetBinId))) return missing(work, 'wetBinId', 'bin');
  if (type === 'transfer' && !(await farm.get('bins', move.toBinId ?? '')))
    return missing(work, 'toBinId', 'bin');
  if (field === undefined) return missing(work, 'fieldId', 'field');

  const bin = type === 'in' && !move.wetBinId ? await endOfPath(farm, named) : named;
  const isTaking = type === 'out' || type === 'transfer' || (measuredBu === null && (move.bushels ?? 0) < 0);
  const cropName =
    move.crop ??
    (await cropOn(farm, bin, date)) ??
    // Grain taken from a bin that the book calls empty is what the bin last held.
    (isTaking ? await lastCropMoved(farm, bin.id, {}) : named.crop) ??
    (field && (await cropPlanted(farm, field.id, date)));
  const crop = cropName === null ? null : await findCrop(farm, cropName);
  if (crop === undefined) return missing(work, 'crop', 'crop');
  if (crop === null && isTaking) return blocked('not_enough_grain', notEnoughGrain(bin).message, 'bushels');
  if (crop === null && measuredBu !== 0) return invalidField('crop', 'Choose the crop');
  return { bin, wetBinId: bin === named ? move.wetBinId : named.id, fieldId: field?.id ?? null, crop, date };
}

/** What an In has beyond any other movement: where it grew, how it came, and what it weighed. */
async function harvestOf(work: Work, move: Move, resolved: Resolved): Promise<Partial<Movement>> {
  const { crop, fieldId, wetBinId, date } = resolved;
  if (move.type !== 'in' || !crop) return {};
  const cropYear = move.cropYear ?? (await cropYearOfHarvest(work.farm, { crop: crop.id, fieldId, date }));
  if (fieldId) await ensurePlanting(work, { fieldId, cropYear, crop: crop.id });
  const load = isWeighed(move) && (await figureLoad(work.farm, crop, move));
  return { fieldId, cropYear, wetBinId, truck: move.truck, moisturePct: move.moisturePct, ...load };
}

async function legsFor(work: Work, move: Move, resolved: Resolved): Promise<[Movement, ...Movement[]]> {
  const { id, type, measuredBu, toBinId, note } = move;
  const { bin, crop, date } = resolved;
  const harvest = await harvestOf(work, move, resolved);
  const bushels = harvest.bushels ?? (measuredBu === null ? (move.bushels ?? 0) : 0);
  const changeBu = type === 'out' || type === 'transfer' ? -bushels : bushels;
  const shared = {
    ...BLANK_MOVEMENT,
    ...stamp(work),
    sourceId: id,
    crop: crop?.id ?? null,
    bushels,
    date,
    note,
  };
  const own = {
    ...shared,
    ...harvest,
    id,
    binId: bin.id,
    type,
    changeBu,
    measuredBu,
    isCount: measuredBu !== null,
  };
  if (type !== 'transfer' || !toBinId) return [own];
  return [
    { ...own, toBinId },
    { ...shared, id: `${id}:in`, binId: toBinId, type: 'in', changeBu: bushels, fromBinId: bin.id },
  ];
}

/** `scaleTicketId` names the scanned ticket that a load's weights came from. */
export async function logMovement(
  work: Work,
  move: Move,
  scaleTicketId: string | null = null,
): Promise<Outcome> {
  const { farm } = work;
  if (move.type === 'adjust' && !may(work.actor, 'owner')) return forbidden('only an Owner adjusts a bin');
  if (await farm.get('movements', move.id)) return done(move.id);
  const problems = problemsWith(move);
  if (problems.length > 0) return invalid(problems);
  const resolved = await resolve(work, move);
  if (isRefused(resolved)) return resolved;
  const answer = question(work, [...futureDay(work, resolved.date), ...doubtsAboutWeights(move)]);
  if (isRefused(answer)) return answer;

  const [own, ...others] = await legsFor(work, move, resolved);
  const emptying = own.isCount && (await emptyingAfter(farm, own));
  if (emptying) await setStatus(farm, [emptying], 'applied');
  const misfit = await applyOrHold(farm, [{ ...own, scaleTicketId }, ...others]);
  if (!misfit) return done(move.id);
  // A weighed load is a fact, like a ticket.
  if (isWeighed(move))
    return done(move.id, [
      { ...misfit, message: `${misfit.message}. The load counts as harvested, but is held until it fits.` },
    ]);
  if (work.arrival !== 'asked') return done(move.id, [misfit]);
  return blocked(misfit.code, misfit.message, own.isCount ? 'measuredBu' : 'bushels');
}
