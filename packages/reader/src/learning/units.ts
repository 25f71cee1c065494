import { lbsPerBushel } from '../fields/crop';
import type { FarmHints, FieldName } from '../reading';

export const LBS_PER_KG = 2.20462262;

export type FigureField = Exclude<FieldName, 'ticketNo' | 'date' | 'buyer' | 'crop' | 'contractNo'>;

/**
 * A saved figure as the paper has it, and the decimals that it may have there. A metric ticket prints kilograms,
 * or tonnes with the same digits, and in place of bushels the weight after dockage.
 */
export function asPrinted(
  field: FigureField,
  value: number,
  isMetric: boolean,
  crop: string | null,
  hints: FarmHints,
): { value: number; decimals: number[] } | undefined {
  const isWeight = field.endsWith('Lbs');
  if (!isWeight && field !== 'netBushels') return { value, decimals: [1, 2, 0] };
  if (!isMetric) return { value, decimals: isWeight ? [0] : [2, 1, 0] };
  const lbsEach = isWeight ? 1 : crop && lbsPerBushel(crop, hints);
  return lbsEach ? { value: Math.round((value * lbsEach) / LBS_PER_KG), decimals: [0, -1] } : undefined;
}
