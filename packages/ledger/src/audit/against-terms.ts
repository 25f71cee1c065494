/** Each charge, held against what the buyer's terms allow. A kind that the terms do not state is not judged. */
import type { FarmReader } from '../kernel/farm-reader';
import { totalOf } from '../money/deductions';
import type { Deduction } from '../money/records';
import { expectedPay } from '../terms/expect';
import { CHARGE_KINDS, type Charges } from '../terms/figure-load';
import { type Terms, termsOn } from '../terms/records';
import { deliveriesOf } from '../tickets/deliveries';
import { add, subtract, sumOf } from '../values/exact';
import { isSameMoney, type Share } from './shares';

type Kind = keyof Charges;

export interface Excess {
  kind: Kind;
  charged: number;
  allowed: number;
}

export interface Overcharges {
  onShares: Map<Share, Excess[]>;
  onCheck: Excess[];
  /** Kinds that were charged, and that no terms speak for. */
  unchecked: Kind[];
}

function states(terms: Terms, kind: Kind): boolean {
  const tiers = [terms.testWeightTiers, terms.damageTiers, terms.foreignMaterialTiers];
  return {
    drying: terms.dryingPerPoint !== null || Boolean(terms.dryingTiers?.length),
    discount: tiers.some((each) => each?.length),
    checkoff: terms.checkoffPerBu !== null || terms.checkoffPct !== null,
    storage: terms.storagePerBuPerDay !== null,
  }[kind];
}

function amountOf(deductions: Deduction[], kind: Kind): number {
  return totalOf(deductions.filter((each) => each.kind === kind));
}

async function allowedOn(farm: FarmReader, { load, bushels }: Share): Promise<Partial<Charges>> {
  const { ticket, pricePerBu, sale } = load;
  const terms = ticket.crop && ticket.date && (await termsOn(farm, sale.buyerId, ticket.crop, ticket.date));
  const soldOn = deliveriesOf(ticket).find(({ destination }) => destination === sale.id)?.soldOn;
  const expected = pricePerBu && (await expectedPay(farm, ticket, { bushels, pricePerBu, soldOn }));
  if (!terms || !expected) return {};
  const judged = CHARGE_KINDS.filter((kind) => states(terms, kind) && !expected.ungraded.includes(kind));
  return Object.fromEntries(judged.map((kind) => [kind, expected.charges[kind]]));
}

export function excessOf(excesses: Excess[]): number {
  return sumOf(excesses, ({ charged, allowed }) => subtract(charged, allowed));
}

export async function findOvercharges(
  farm: FarmReader,
  shares: Share[],
  atFoot: Deduction[],
): Promise<Overcharges> {
  const allowed: Partial<Charges>[] = [];
  for (const share of shares) allowed.push(await allowedOn(farm, share));
  const all = [...atFoot, ...shares.flatMap(({ deductions }) => deductions)];
  // Some buyers call drying a moisture discount. Where no drying is charged by name, a discount may stand for it.
  const hasDrying = amountOf(all, 'drying') !== 0;
  const limitOf = (charges: Partial<Charges>, kind: Kind): number | undefined => {
    const limit = charges[kind];
    return kind === 'discount' && limit !== undefined && !hasDrying ? add(limit, charges.drying ?? 0) : limit;
  };
  const over = (kind: Kind, charged: number, limit: number | undefined, loads: number): Excess[] =>
    limit !== undefined && charged > limit && !isSameMoney(charged, limit, loads)
      ? [{ kind, charged, allowed: limit }]
      : [];

  const onShares = new Map(
    shares.map((share, at) => [
      share,
      CHARGE_KINDS.flatMap((kind) =>
        over(kind, amountOf(share.deductions, kind), limitOf(allowed[at]!, kind), 2),
      ),
    ]),
  );
  const isJudged = (kind: Kind): boolean => shares.length > 0 && allowed.every((charges) => kind in charges);
  const onCheck = CHARGE_KINDS.filter(isJudged).flatMap((kind) => {
    const room = sumOf(shares.entries(), ([at, { deductions }]) =>
      Math.max(0, subtract(limitOf(allowed[at]!, kind)!, amountOf(deductions, kind))),
    );
    return over(kind, amountOf(atFoot, kind), room, shares.length);
  });
  return {
    onShares,
    onCheck,
    unchecked: CHARGE_KINDS.filter((kind) => !isJudged(kind) && amountOf(all, kind) > 0),
  };
}
