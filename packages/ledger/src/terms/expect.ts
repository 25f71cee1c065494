/** A ticket held against its buyer's terms. They suggest and question, and never change a ticket. */
import type { FarmReader } from '../kernel/farm-reader';
import type { Ticket } from '../tickets/records';
import { daysBetween } from '../values/day';
import { DECIMALS, ratio, subtract } from '../values/exact';
import { formatBushels } from '../values/format';
import {
  dirtPctOf,
  type FiguredLoad,
  figureLoad,
  type GradedLoad,
  hasShrink,
  shrunkBushels,
} from './figure-load';
import { type Shrink, termsOn } from './records';
import { type Haul, usualShrinkRules } from './usual-shrink';

/** Less than this is the scale's rounding, and not worth a word with the line waiting. */
const WORTH_ASKING_BU = 0.5;

export interface BuyersShrink {
  /** The likeliest first. Typed terms are one rule. */
  rules: [Shrink, ...Shrink[]];
  source: 'terms' | 'tickets';
}

/** How the buyer shrinks: as typed, or else as its tickets show. */
export async function shrinkOf(farm: FarmReader, haul: Haul): Promise<BuyersShrink | undefined> {
  const typed = await termsOn(farm, haul.buyerId, haul.crop, haul.date);
  if (typed && hasShrink(typed)) return { rules: [typed], source: 'terms' };
  const foreignMaterialFreePct = typed?.foreignMaterialFreePct ?? null;
  const rules = (await usualShrinkRules(farm, haul)).map((rule) => ({ ...rule, foreignMaterialFreePct }));
  return rules[0] && { rules: [rules[0], ...rules.slice(1)], source: 'tickets' };
}

/** Whether some of it was left at the elevator unpriced, even if that has been sold since. */
function wasStored({ allocations }: Ticket): boolean {
  return allocations.some(({ kind, soldOn }) => kind === 'storage' || Boolean(soldOn));
}

export interface ExpectedBushels {
  bushels: number;
  /** How far the ticket's own bushels fall below them, or 0 where no reading of the terms is broken. */
  shortBu: number;
  source: BuyersShrink['source'];
}

/** The least that a rule can leave: with the dirt taken alongside the shrink, and not before it. */
function leastUnder(rule: Shrink, load: GradedLoad): number {
  const dry = shrunkBushels(rule, { ...load, dockagePct: 0, foreignMaterialPct: 0 });
  return dry - (load.scaleBushels * dirtPctOf(rule, load)) / 100;
}

/** Nothing where the ticket lacks a weight or a moisture, or the buyer's shrink is not known. It needs no finance. */
export async function expectedBushels(
  farm: FarmReader,
  ticket: Ticket,
): Promise<ExpectedBushels | undefined> {
  const { id, buyerId, crop, date, scaleBushels, netBushels, moisturePct } = ticket;
  if (!buyerId || !crop || !date || !scaleBushels || !netBushels || !moisturePct) return undefined;
  const shrink = await shrinkOf(farm, { id, buyerId, crop, date });
  if (!shrink) return undefined;
  const load = { ...ticket, scaleBushels, isStored: wasStored(ticket) };
  const bushels = shrunkBushels(shrink.rules[0], load);
  const least = Math.min(...shrink.rules.map((rule) => leastUnder(rule, load)));
  const isShort = netBushels < least - WORTH_ASKING_BU;
  return { bushels, shortBu: isShort ? subtract(bushels, netBushels) : 0, source: shrink.source };
}

export function describeShort({ shortBu }: ExpectedBushels): string {
  return `${formatBushels(shortBu)} bu less than this buyer's usual shrink`;
}

export interface SoldShare {
  /** The ticket's own bushels that were sold: all, or one part's. */
  bushels: number;
  pricePerBu: number;
  /** The day that stored grain was sold. Storage runs from delivery until then. */
  soldOn?: string | null;
}

/** What the buyer should pay for these bushels of a ticket. Nothing where no terms were typed for its day. */
export async function expectedPay(
  farm: FarmReader,
  ticket: Ticket,
  { bushels, pricePerBu, soldOn }: SoldShare,
): Promise<FiguredLoad | undefined> {
  const { buyerId, crop, date, netBushels } = ticket;
  const terms = buyerId && crop && date && (await termsOn(farm, buyerId, crop, date));
  if (!terms || !netBushels) return undefined;
  const load = { ...ticket, scaleBushels: ticket.scaleBushels ?? netBushels, isStored: Boolean(soldOn) };
  const wetBushels = ratio([load.scaleBushels, bushels], [netBushels], DECIMALS.bushels);
  return figureLoad(terms, load, {
    bushels,
    wetBushels,
    pricePerBu,
    daysStored: daysBetween(date, soldOn ?? date),
  });
}
