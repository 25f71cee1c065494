/** What the farm's saved tickets say of a buyer's loads. */
import type { SavedTicket } from '@grain/ledger';
import { lbsPerBushel } from '../fields/crop-names';
import { isWet } from '../fields/shrink';
import { LBS_PER_KG } from '../fields/weight-figures';
import type { FarmHints, FieldName } from '../reading';
import type { PlaceDoubt } from './gather';
import { isProven, type Spot } from './locate';
import { followsRule, isShrunk, type Load } from './shrink-rule';

/** The latest say enough, and a buyer may change its rule. */
const LOADS_WEIGHED = 6;
/** Fuel, mud and the driver. */
export const TARE_DRIFT = 400;

/** Weights are in the paper's units. */
export interface Experience {
  /** What the farm's trucks have weighed empty, at any buyer. */
  tares: number[];
  /** What every weight so far was a multiple of. */
  step: number;
  loads: Load[];
}

function loadOf(
  figure: (
    field: 'netLbs' | 'netBushels' | `${'moisture' | 'dockage' | 'foreignMaterial'}Pct`,
  ) => number | null,
  crop: string | null,
  hints: FarmHints,
): Load[] {
  const [netLbs, netBushels, moisturePct] = [figure('netLbs'), figure('netBushels'), figure('moisturePct')];
  const lbsPerBu = crop && lbsPerBushel(crop, hints);
  if (!crop || !lbsPerBu || !netLbs || !netBushels || moisturePct === null) return [];
  const [dockagePct, foreignMaterialPct] = [figure('dockagePct') ?? 0, figure('foreignMaterialPct') ?? 0];
  return [{ crop, moisturePct, dockagePct, foreignMaterialPct, scaleBushels: netLbs / lbsPerBu, netBushels }];
}

function loadsOf(own: readonly SavedTicket[], hints: FarmHints): Load[] {
  return own
    .flatMap((ticket) => loadOf((field) => ticket[field], ticket.crop, hints))
    .slice(0, LOADS_WEIGHED);
}

/** `own` are one buyer's tickets. */
export function experienceOf(own: readonly SavedTicket[], isMetric: boolean, hints: FarmHints): Experience {
  const onPaper = (lbs: number | null): number[] =>
    lbs ? [isMetric ? Math.round(lbs / LBS_PER_KG) : lbs] : [];
  const weights = own.flatMap(({ grossLbs, tareLbs }) => [grossLbs, tareLbs].flatMap(onPaper));
  return {
    tares: (hints.saved ?? []).flatMap(({ tareLbs }) => onPaper(tareLbs)),
    step: [20, 10, 5].find((step) => weights.every((weight) => weight % step === 0)) ?? 1,
    loads: loadsOf(own, hints),
  };
}

/** The doubts about places that a ticket's figures, taken together, lift or raise. */
export function borneOut(
  figure: (field: FieldName) => number | null,
  crop: string | null,
  own: readonly SavedTicket[],
  hints: FarmHints,
  tareSpot: Spot | undefined,
): Partial<Record<FieldName, PlaceDoubt | undefined>> {
  const [[load], earlier] = [loadOf(figure, crop, hints), loadsOf(own, hints)];
  const isRuled = !!load && followsRule(load, earlier);
  const tare = figure('tareLbs') ?? Infinity;
  const isTruck = (lbs: number): boolean =>
    own.some(({ tareLbs }) => tareLbs && Math.abs(tareLbs - lbs) <= TARE_DRIFT);
  // A ticket that was saved with its net for its tare would vouch for its own mistake.
  const isKnownTruck = !!tareSpot && isProven(tareSpot) && isTruck(tare) && !isTruck(figure('netLbs') ?? 0);
  const isSpared = (each: Load): boolean =>
    (isWet(each.crop, each.moisturePct) || each.dockagePct > 0) && !isShrunk(each);
  return {
    // A sum holds with its tare and net exchanged, so only the bushels or the truck can say which is which.
    ...((isRuled || isKnownTruck) && { grossLbs: undefined, tareLbs: undefined, netLbs: undefined }),
    ...(isRuled &&
      isShrunk(load) && {
        netBushels: undefined,
        ...(isWet(load.crop, load.moisturePct) && { moisturePct: undefined }),
      }),
    // Until a wet load has shown that this buyer takes nothing off, these may be the gross bushels.
    ...(load && isSpared(load) && !earlier.some(isSpared) && { netBushels: 'unproven' }),
  };
}
