import type { FarmReader } from '../kernel/farm-reader';
import type { Notice } from '../kernel/outcome';
import { cropWord } from '../lists/crops';
import { add } from '../values/exact';
import { formatBushels, formatDay } from '../values/format';
import { binBefore, countAfter, isSettled, roomBu, workedOut } from './balance';
import type { Bin, Movement } from './records';

export interface Misfit extends Notice {
  code: 'capacity' | 'not_enough_grain' | 'mixed_crops';
}

/** `day` is given for a bin as it stood then. */
export function notEnoughGrain({ name, currentBu }: Bin, day?: string): Misfit {
  const [is, has] = day ? ['was', 'had'] : ['is', 'has'];
  const lack = currentBu === 0 ? `${is} empty` : `${has} only ${formatBushels(currentBu)} bu`;
  return { code: 'not_enough_grain', message: `${name} ${lack}${on(day)}` };
}

function on(day: string | undefined): string {
  return day ? ` on ${formatDay(day)}` : '';
}

async function mixedCrops(
  farm: FarmReader,
  bin: Bin,
  leg: Movement,
  day?: string,
): Promise<Misfit | undefined> {
  if (bin.currentBu === 0 || !bin.crop || !leg.crop || leg.crop === bin.crop) return undefined;
  const [held, moved] = [await cropWord(farm, bin.crop), await cropWord(farm, leg.crop)];
  const message = `${bin.name} ${day ? 'held' : 'holds'} ${held}${on(day)}, not ${moved}, and crops can't be mixed`;
  return { code: 'mixed_crops', message };
}

/** Exactly full and exactly empty fit. Only an Adjust may overfill, and an over-full bin can be drawn down. */
function wrongAmount(bin: Bin, leg: Movement, changeBu: number, day?: string): Misfit | undefined {
  if (add(bin.currentBu, changeBu) < 0) return notEnoughGrain(bin, day);
  if (changeBu <= roomBu(bin) || leg.type === 'adjust') return undefined;
  const [room, capacity] = [formatBushels(roomBu(bin)), formatBushels(bin.capacityBu)];
  const message = `${bin.name} ${day ? 'had' : 'has'} room for ${room} bu${on(day)}; its capacity is ${capacity} bu`;
  return { code: 'capacity', message };
}

/**
 * A movement dated before a count changes no balance, so the present one cannot judge it: the bin as it was then does.
 * What crossed a scale, or was measured, is surer than the book was, and need only be of the right crop.
 */
async function misfitThen(farm: FarmReader, leg: Movement): Promise<Misfit | undefined> {
  const bin = await binBefore(farm, leg);
  if (!bin || leg.measuredBu === 0) return undefined;
  const isSure = leg.ticketId !== null || leg.netLbs !== null || leg.isCount;
  return (
    (await mixedCrops(farm, bin, leg, leg.date)) ??
    (isSure ? undefined : wrongAmount(bin, leg, leg.changeBu, leg.date))
  );
}

/** Why movements of one crop cannot be applied together, or voided together. Judged on the present balance. */
export async function misfitOf(
  farm: FarmReader,
  legs: Movement[],
  becoming: 'applied' | 'void',
): Promise<Misfit | undefined> {
  const effects = new Map<string, { leg: Movement; changeBu: number }>();
  for (const leg of legs) {
    if (await countAfter(farm, leg)) {
      const misfit = becoming === 'applied' && !(await isSettled(farm, leg)) && (await misfitThen(farm, leg));
      if (misfit) return misfit;
      continue;
    }
    const changeBu = becoming === 'applied' ? (await workedOut(farm, leg)).changeBu : -leg.changeBu;
    effects.set(leg.binId, { leg, changeBu: add(effects.get(leg.binId)?.changeBu ?? 0, changeBu) });
  }
  for (const [binId, { leg, changeBu }] of effects) {
    const bin = changeBu !== 0 && (await farm.get('bins', binId));
    const misfit = bin && ((await mixedCrops(farm, bin, leg)) ?? wrongAmount(bin, leg, changeBu));
    if (misfit) return misfit;
  }
  return undefined;
}
