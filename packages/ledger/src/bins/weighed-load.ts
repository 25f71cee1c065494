/** A load that crossed the farm's own scale, or a grain cart's, on its way into a bin. */
import { z } from 'zod';
import type { FarmReader } from '../kernel/farm-reader';
import type { Problem, Warning } from '../kernel/outcome';
import type { Crop } from '../lists/crops';
import * as input from '../values/input';
import { unlikelyWeight } from '../values/plausible-weight';
import { baseMoistureOf, dryBushels } from './dry-bushels';
import type { Movement } from './records';

export const weightsInput = z.object({
  grossLbs: input.pounds('Gross').default(null),
  tareLbs: input.pounds('Tare', 0).default(null),
  netLbs: input.pounds('Net weight').default(null),
  moisturePct: input.percent('Moisture', 40).default(null),
});

type Weights = z.output<typeof weightsInput>;

export function isWeighed({ grossLbs, netLbs }: Pick<Weights, 'grossLbs' | 'netLbs'>): boolean {
  return grossLbs !== null || netLbs !== null;
}

function netLbsOf({ grossLbs, tareLbs, netLbs }: Weights): number | null {
  return grossLbs !== null && tareLbs !== null ? grossLbs - tareLbs : netLbs;
}

export function problemsWithWeights(weights: Weights): Problem[] {
  const netLbs = netLbsOf(weights);
  if (netLbs === null) return [{ field: 'tareLbs', message: 'Enter the tare weight' }];
  if (netLbs <= 0) return [{ field: 'tareLbs', message: 'Gross must be more than tare' }];
  const agrees = netLbs === (weights.netLbs ?? netLbs);
  return agrees ? [] : [{ field: 'netLbs', message: 'Net weight must be gross less tare' }];
}

export function doubtsAboutWeights(weights: Weights): Warning[] {
  const unlikely = unlikelyWeight({ ...weights, netLbs: netLbsOf(weights) });
  return unlikely ? [{ code: 'unlikely_figure', message: unlikely.message }] : [];
}

type Figured = Pick<Movement, keyof Weights | 'standardLbsPerBu' | 'baseMoisturePct' | 'bushels'>;

/** The weights with their dry bushels, and the two figures of the crop that gave them. */
export async function figureLoad(farm: FarmReader, crop: Crop, weights: Weights): Promise<Figured> {
  const { grossLbs, tareLbs, moisturePct } = weights;
  const weighed = {
    netLbs: netLbsOf(weights) ?? 0,
    moisturePct,
    standardLbsPerBu: crop.standardLbsPerBu,
    baseMoisturePct: await baseMoistureOf(farm, crop),
  };
  return { grossLbs, tareLbs, ...weighed, bushels: dryBushels(weighed) };
}
