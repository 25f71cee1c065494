import type { SavedTicket } from '@grain/ledger';
import { lbsPerBushel } from '../fields/crop';
import type { FarmHints } from '../reading';
import type { Experience } from './figures';
import type { Load } from './shrink-rule';
import { LBS_PER_KG } from './units';

/** The latest say enough, and a buyer may change its rule. */
const LOADS_WEIGHED = 6;

export function loadOf(ticket: SavedTicket, hints: FarmHints): Load[] {
  const { crop, netLbs, netBushels, moisturePct } = ticket;
  const lbsPerBu = crop && lbsPerBushel(crop, hints);
  if (!crop || !lbsPerBu || !netLbs || !netBushels || moisturePct === null) return [];
  const [dockagePct, foreignMaterialPct] = [ticket.dockagePct ?? 0, ticket.foreignMaterialPct ?? 0];
  return [{ crop, moisturePct, dockagePct, foreignMaterialPct, scaleBushels: netLbs / lbsPerBu, netBushels }];
}

/** `own` are one buyer's tickets. The farm's trucks weigh the same at every buyer. */
export function experienceOf(own: readonly SavedTicket[], isMetric: boolean, hints: FarmHints): Experience {
  const onPaper = (lbs: number | null): number[] =>
    lbs ? [isMetric ? Math.round(lbs / LBS_PER_KG) : lbs] : [];
  const weights = own.flatMap(({ grossLbs, tareLbs }) => [grossLbs, tareLbs].flatMap(onPaper));
  return {
    tares: (hints.saved ?? []).flatMap(({ tareLbs }) => onPaper(tareLbs)),
    step: [20, 10, 5].find((step) => weights.every((weight) => weight % step === 0)) ?? 1,
    loads: own.flatMap((ticket) => loadOf(ticket, hints)).slice(0, LOADS_WEIGHED),
  };
}
