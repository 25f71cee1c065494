/**
 * What a contract's bushels sell for. Its pricings and rolls are played in order of date over its own terms.
 *
 * An HTA of 50,000 bu at $4.85 with a fee of 0.03 rolls 30,000 by a spread of 0.14 and a fee of 0.02. Priced at a
 * basis of −0.30, those earn 4.85 + 0.14 − 0.30 − 0.03 − 0.02 = $4.64. The other 20,000 stay on their month.
 */
import { daysAfter } from '../values/day';
import { add, DECIMALS, divide, multiply, subtract, sumOf } from '../values/exact';
import type { Contract, Pricing } from './records';

type Halves = Pick<Contract, 'pricePerBu' | 'futuresPrice' | 'basis' | 'feePerBu'>;

/** Bushels that are on the same terms. */
export interface Leg extends Halves, Pick<Contract, 'futuresMonth' | 'priceBy'> {
  bushels: number;
  rollFees: number;
}

export interface PricedBushels {
  bushels: number;
  pricePerBu: number;
  /** Null when they had their price from the start. */
  pricedOn: string | null;
  /** Null when the price is in the contract's own terms. */
  pricingId: string | null;
}

export interface ContractPricing {
  /** In the order that loads take them. */
  priced: PricedBushels[];
  unpriced: Leg[];
  pricedBu: number;
  unpricedBu: number;
  /** Of the priced bushels. Null while there are none. */
  averagePrice: number | null;
  value: number;
}

/** Null while a half is missing, which is never the same as $0. */
export function priceFrom(
  { pricePerBu, futuresPrice, basis, feePerBu }: Halves,
  rollFees = 0,
): number | null {
  if (pricePerBu !== null) return pricePerBu;
  if (futuresPrice === null || basis === null) return null;
  return add(futuresPrice, basis, -(feePerBu ?? 0), -rollFees);
}

export function valueOf(bushels: number, pricePerBu: number | null): number | null {
  return pricePerBu === null ? null : multiply(bushels, pricePerBu, DECIMALS.dollars);
}

/** The pricings and rolls that stand, oldest first. */
export function standingPricings({ pricings }: Pick<Contract, 'pricings'>): Pricing[] {
  return (pricings ?? []).filter(({ undone }) => !undone).sort((a, b) => a.date.localeCompare(b.date));
}

/** Takes bushels out of the legs: those on the month first, then the oldest. */
function take(legs: Leg[], { bushels, futuresMonth }: Pricing): Leg[] {
  const isOnMonth = (leg: Leg): number => Number(leg.futuresMonth === futuresMonth);
  const taken: Leg[] = [];
  let left = bushels;
  for (const leg of [...legs].sort((a, b) => isOnMonth(b) - isOnMonth(a))) {
    const size = Math.min(left, leg.bushels);
    if (size > 0) taken.push({ ...leg, bushels: size });
    leg.bushels = subtract(leg.bushels, size);
    left = subtract(left, size);
  }
  return taken;
}

/** The spread is the new month's futures less the old. It adds to futures that are set, and comes off a set basis. */
function rolled(leg: Leg, { spread, feePerBu, toMonth, priceBy }: Pricing, type: Contract['type']): Leg {
  const moved =
    type === 'basis'
      ? { basis: leg.basis === null ? null : subtract(leg.basis, spread ?? 0) }
      : { futuresPrice: leg.futuresPrice === null ? null : add(leg.futuresPrice, spread ?? 0) };
  return { ...leg, ...moved, futuresMonth: toMonth, priceBy, rollFees: add(leg.rollFees, feePerBu ?? 0) };
}

export function priceOfLeg(leg: Leg, set: Halves): number | null {
  const halves = {
    pricePerBu: set.pricePerBu,
    futuresPrice: set.futuresPrice ?? leg.futuresPrice,
    basis: set.basis ?? leg.basis,
    feePerBu: set.feePerBu ?? leg.feePerBu,
  };
  return priceFrom(halves, leg.rollFees);
}

export function pricingOf(contract: Contract): ContractPricing {
  const { bushels, pricePerBu, futuresPrice, basis, feePerBu, futuresMonth, priceBy } = contract;
  const legs: Leg[] = [
    { bushels, pricePerBu, futuresPrice, basis, feePerBu, futuresMonth, priceBy, rollFees: 0 },
  ];
  const priced: PricedBushels[] = [];
  const unpriced: Leg[] = [];
  const place = (leg: Leg, price: number | null, pricedOn: string | null, pricingId: string | null): void => {
    if (price === null) unpriced.push(leg);
    else priced.push({ bushels: leg.bushels, pricePerBu: price, pricedOn, pricingId });
  };
  for (const pricing of standingPricings(contract)) {
    for (const leg of take(legs, pricing)) {
      if (pricing.kind === 'roll') legs.push(rolled(leg, pricing, contract.type));
      else place(leg, priceOfLeg(leg, pricing), pricing.date, pricing.id);
    }
  }
  for (const leg of legs)
    if (leg.bushels > 0) place(leg, priceFrom(leg, leg.rollFees), contract.pricedOn, null);

  const pricedBu = sumOf(priced, (part) => part.bushels);
  const value = sumOf(priced, (part) => valueOf(part.bushels, part.pricePerBu));
  const averagePrice = averageOf(priced);
  return { priced, unpriced, pricedBu, unpricedBu: subtract(bushels, pricedBu), averagePrice, value };
}

export function averageOf(parts: { bushels: number; pricePerBu: number }[]): number | null {
  const [first] = parts;
  if (!first || parts.every(({ pricePerBu }) => pricePerBu === first.pricePerBu))
    return first?.pricePerBu ?? null;
  const value = sumOf(parts, (part) => valueOf(part.bushels, part.pricePerBu));
  return divide(
    value,
    sumOf(parts, (part) => part.bushels),
    DECIMALS.price,
  );
}

/** The price of the whole contract, or its average. Null until every bushel has one. */
export function priceOf(contract: Contract): number | null {
  const { unpricedBu, averagePrice } = pricingOf(contract);
  return unpricedBu > 0 ? null : averagePrice;
}

/** The prices that loads take in turn. Overage earns the last one, once the contract is wholly priced. */
export function pricesOf(contract: Contract): PricedBushels[] {
  const { priced, unpricedBu } = pricingOf(contract);
  const isOpenEnded = (at: number): boolean => unpricedBu === 0 && at === priced.length - 1;
  return priced.map((part, at) => (isOpenEnded(at) ? { ...part, bushels: Infinity } : part));
}

/** Of `bushels` that come after the first `skippedBu`, those that have a price, each run of them with its price. */
export function pricedRuns<Run extends { bushels: number }>(
  runs: Run[],
  skippedBu: number,
  bushels: number,
): Run[] {
  const found: Run[] = [];
  let [toSkip, left] = [skippedBu, bushels];
  for (const run of runs) {
    const skipped = Math.min(toSkip, run.bushels);
    const size = Math.min(left, run.bushels === Infinity ? left : subtract(run.bushels, skipped));
    if (size > 0) found.push({ ...run, bushels: size });
    [toSkip, left] = [subtract(toSkip, skipped), subtract(left, size)];
  }
  return found;
}

export function withUndone(contract: Contract, pricingId: string): Contract {
  const pricings = contract.pricings?.map((each) =>
    each.id === pricingId ? { ...each, undone: true } : each,
  );
  return { ...contract, pricings: pricings ?? null };
}

/** The half that this type of contract leaves for later, as it was before it was set. */
export function withoutOwnPrice(contract: Contract): Contract {
  const laterHalf = contract.type === 'hta' ? { basis: null } : { futuresPrice: null };
  return { ...contract, ...laterHalf, pricePerBu: null, pricedOn: null };
}

/** The contract with only the prices and rolls that it had at the end of a day. */
export function contractPricedBy(contract: Contract, day: string): Contract {
  const pricings = standingPricings(contract).filter(({ date }) => date <= day);
  const then = { ...contract, pricings: pricings.length > 0 ? pricings : null };
  return (contract.pricedOn ?? day) > day ? withoutOwnPrice(then) : then;
}

/**
 * The day by which the next of its unpriced bushels must be priced or rolled. Unless the buyer has set one, it is
 * the last day before their futures month, or else the last day of delivery.
 */
export function priceByDay(contract: Contract): string | null {
  const days = pricingOf(contract).unpriced.map(
    ({ priceBy, futuresMonth }) =>
      priceBy ?? (futuresMonth ? daysAfter(`${futuresMonth}-01`, -1) : contract.endDate),
  );
  return days.sort()[0] ?? null;
}
