import { z } from 'zod';
import type { References } from '../kernel/command';
import type { Problem } from '../kernel/outcome';
import * as input from '../values/input';
import { MOVEMENT_TYPES } from './records';
import { isWeighed, problemsWithWeights, weightsInput } from './weighed-load';

export const moveInput = z.object({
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

export type Move = z.output<typeof moveInput>;

export function problemsWith(move: Move): Problem[] {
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

export function referencesOfMove(move: Partial<Move>): References {
  return { bins: [move.binId, move.toBinId, move.wetBinId], fields: [move.fieldId], crops: [move.crop] };
}
