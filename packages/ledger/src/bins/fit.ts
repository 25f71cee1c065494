import type { FarmReader } from '../kernel/farm-reader';
import type { Notice } from '../kernel/outcome';
import { cropWord } from '../lists/crops';
import { add } from '../values/exact';
import { formatBushels } from '../values/format';
import { countAfter, roomBu, workedOut } from './balance';
import type { Bin, Movement } from './records';

export interface Misfit extends Notice {
  code: 'capacity' | 'not_enough_grain' | 'mixed_crops';
}

export function notEnoughGrain({ name, currentBu }: Bin): Misfit {
  const message = currentBu === 0 ? `${name} is empty` : `${name} has only ${formatBushels(currentBu)} bu`;
  return { code: 'not_enough_grain', message };
}

/** Exactly full and exactly empty fit. Only an Adjust may overfill, and an over-full bin can be drawn down. */
async function misfitIn(
  farm: FarmReader,
  bin: Bin,
  leg: Movement,
  changeBu: number,
): Promise<Misfit | undefined> {
  if (changeBu === 0) return undefined;
  if (bin.currentBu > 0 && bin.crop && leg.crop && leg.crop !== bin.crop) {
    const [held, moved] = [await cropWord(farm, bin.crop), await cropWord(farm, leg.crop)];
    return {
      code: 'mixed_crops',
      message: `${bin.name} holds ${held}, not ${moved}, and crops can't be mixed`,
    };
  }
  if (add(bin.currentBu, changeBu) < 0) return notEnoughGrain(bin);
  if (changeBu > roomBu(bin) && leg.type !== 'adjust') {
    const [room, capacity] = [formatBushels(roomBu(bin)), formatBushels(bin.capacityBu)];
    return {
      code: 'capacity',
      message: `${bin.name} has room for ${room} bu; its capacity is ${capacity} bu`,
    };
  }
  return undefined;
}

/** Why movements of one crop cannot be applied together, or voided together. Judged on the present balance. */
export async function misfitOf(
  farm: FarmReader,
  legs: Movement[],
  becoming: 'applied' | 'void',
): Promise<Misfit | undefined> {
  const effects = new Map<string, { leg: Movement; changeBu: number }>();
  for (const leg of legs) {
    if (await countAfter(farm, leg)) continue;
    const changeBu = becoming === 'applied' ? (await workedOut(farm, leg)).changeBu : -leg.changeBu;
    effects.set(leg.binId, { leg, changeBu: add(effects.get(leg.binId)?.changeBu ?? 0, changeBu) });
  }
  for (const [binId, { leg, changeBu }] of effects) {
    const bin = await farm.get('bins', binId);
    const misfit = bin && (await misfitIn(farm, bin, leg, changeBu));
    if (misfit) return misfit;
  }
  return undefined;
}
