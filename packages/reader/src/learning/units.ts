import { DECIMALS } from '@grain/ledger';
import { lbsPerBushel } from '../fields/crop-names';
import { LBS_PER_KG } from '../fields/weight-figures';
import type { FarmHints, FieldName } from '../reading';
import type { Choice } from './choice';

export const WEIGHTS = ['grossLbs', 'tareLbs', 'netLbs'] as const;

export type FigureField = Exclude<FieldName, 'ticketNo' | 'date' | 'buyer' | 'crop' | 'contractNo'>;

export function isFigureField(field: FieldName): field is FigureField {
  return !['ticketNo', 'date', 'buyer', 'crop', 'contractNo'].includes(field);
}

export type Figures = Partial<Record<FigureField, Choice<number>>>;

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

/** How a ticket measures one crop. Its net quantity is in bushels, or on a metric ticket in kilograms. */
export interface Measure {
  crop: string;
  /** The weight of one unit of the net quantity, in the paper's unit. */
  weightEach: number;
  /** And that unit in bushels. */
  bushelsEach: number;
}

export function measureOf(crop: string, isMetric: boolean, hints: FarmHints): Measure | undefined {
  const lbsPerBu = lbsPerBushel(crop, hints);
  if (!lbsPerBu) return undefined;
  return isMetric
    ? { crop, weightEach: 1, bushelsEach: LBS_PER_KG / lbsPerBu }
    : { crop, weightEach: lbsPerBu, bushelsEach: 1 };
}

export function inFarmUnits(figures: Figures, isMetric: boolean, measure: Measure | undefined): Figures {
  if (!isMetric) return figures;
  const times = (
    figure: Choice<number> | undefined,
    by: number,
    decimals: number,
  ): Choice<number> | undefined =>
    figure && { ...figure, value: Number((figure.value * by).toFixed(decimals)) };
  const [gross, tare, net] = WEIGHTS.map((field) => times(figures[field], LBS_PER_KG, 0));
  // Rounding each on its own could leave them a pound apart.
  if (gross && tare && net && Math.abs(gross.value - tare.value - net.value) < 2)
    net.value = gross.value - tare.value;
  const netBushels = measure && times(figures.netBushels, measure.bushelsEach, DECIMALS.bushels);
  return { ...figures, grossLbs: gross, tareLbs: tare, netLbs: net, netBushels };
}
