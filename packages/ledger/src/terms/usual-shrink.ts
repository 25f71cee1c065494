/** A buyer's shrink, worked out from its own tickets where nobody has typed it. */
import type { FarmReader } from '../kernel/farm-reader';
import { plainCropName } from '../lists/crop-names';
import { findCrop } from '../lists/crops';
import type { Ticket } from '../tickets/records';
import { daysAfter, daysBetween } from '../values/day';
import { type GradedLoad, shrunkBushels } from './figure-load';
import { NO_SHRINK, type Shrink } from './records';

/** The bases that buyers are known to use, the commonest first. */
export const USUAL_BASES: Readonly<Record<string, readonly number[]>> = {
  corn: [15, 15.5, 14],
  soybeans: [13],
  wheat: [13.5, 13],
  milo: [14],
  oats: [13.5, 14],
  barley: [13.5, 14.5],
  canola: [10],
};

/** Percent of weight for each point. The first is by far the most common. */
export const USUAL_SHRINK_RATES: readonly number[] = [1.4, 1.183, 1.2, 1.25, 1.3, 1.35, 1.5, 2, 3];

const TICKETS_TO_AGREE = 5;
/** The wet tickets nearest in time decide, so a buyer's change of rule is followed. */
const MOST_WITNESSES = 15;
const TICKETS_EACH_SIDE = 100;
/** Elevators round pounds and bushels in their own ways. */
const ROUNDING_BU = 0.06;

function rulesFor(bases: readonly number[]): Shrink[] {
  const atEachBase = (rule: (base: number) => Partial<Shrink>): Shrink[] =>
    bases.map((base) => ({ ...NO_SHRINK, baseMoisturePct: base, ...rule(base) }));
  return [
    ...USUAL_SHRINK_RATES.flatMap((rate) => atEachBase(() => ({ shrinkPctPerPoint: rate }))),
    ...USUAL_SHRINK_RATES.flatMap((rate) =>
      atEachBase((from) => ({ shrinkTiers: [{ from, rate: rate / 2, per: 'half' }] })),
    ),
    ...atEachBase(() => ({ shrinksWaterOnly: true })),
  ];
}

type Witness = Ticket & GradedLoad & { netBushels: number };

/** Buyers take dockage off before the shrink or alongside it, and some only grade it. */
function explains(rule: Shrink, ticket: Witness): boolean {
  const dry = shrunkBushels(rule, { ...ticket, dockagePct: 0 });
  const dirt = (ticket.dockagePct ?? 0) / 100;
  const ways = [dry, dry * (1 - dirt), dry - ticket.scaleBushels * dirt];
  return dry < ticket.scaleBushels && ways.some((left) => Math.abs(left - ticket.netBushels) < ROUNDING_BU);
}

export interface Haul {
  /** The ticket in question, which is no witness for itself. */
  id?: string;
  buyerId: string;
  crop: string;
  date: string;
}

async function witnessesTo(farm: FarmReader, haul: Haul, driest: number): Promise<Witness[]> {
  const near = { index: 'byBuyerAndCrop', key: [haul.buyerId, haul.crop], limit: TICKETS_EACH_SIDE } as const;
  const before = await farm.range('tickets', { ...near, to: haul.date, reverse: true });
  const after = await farm.range('tickets', { ...near, from: daysAfter(haul.date, 1) });
  const isWitness = (ticket: Ticket): ticket is Witness =>
    ticket.id !== haul.id &&
    ticket.status === 'reviewed' &&
    ticket.overriddenBy !== null &&
    ticket.scaleBushels !== null &&
    (ticket.moisturePct ?? 0) > driest;
  return [...before, ...after]
    .filter(isWitness)
    .map((ticket) => ({ ticket, daysAway: Math.abs(daysBetween(haul.date, ticket.sortDate)) }))
    .sort((a, b) => a.daysAway - b.daysAway)
    .slice(0, MOST_WITNESSES)
    .map(({ ticket }) => ticket);
}

/**
 * The rules that explain five or more of the buyer's wet tickets, and most of them, the likeliest first.
 * There are several where the tickets can't tell them apart, as when every moisture is a whole number.
 */
export async function usualShrinkRules(farm: FarmReader, haul: Haul): Promise<Shrink[]> {
  const name = (await findCrop(farm, haul.crop))?.name ?? '';
  const bases = USUAL_BASES[plainCropName(name)?.toLowerCase() ?? ''];
  if (!bases) return [];
  const witnesses = await witnessesTo(farm, haul, Math.min(...bases));
  if (witnesses.length < TICKETS_TO_AGREE) return [];

  const scored = rulesFor(bases).map((rule) => ({
    rule,
    agreeing: witnesses.filter((ticket) => explains(rule, ticket)).length,
  }));
  const most = Math.max(...scored.map(({ agreeing }) => agreeing));
  if (most < TICKETS_TO_AGREE || most * 2 <= witnesses.length) return [];
  return scored.filter(({ agreeing }) => agreeing === most).map(({ rule }) => rule);
}
