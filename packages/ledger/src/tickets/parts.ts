/** How a ticket's bushels are allocated. */
import { invalidField, type Refused } from '../kernel/outcome';
import { add, subtract, sumOf } from '../values/exact';
import { formatBushels } from '../values/format';
import type { PartChange, TicketChanges } from './changes';
import type { Part, Ticket } from './records';

export const AT_ELEVATOR: Part = {
  id: '1',
  kind: 'storage',
  bushels: null,
  contractId: null,
  ownerId: null,
  unitPrice: null,
  soldOn: null,
  lotId: null,
  payOn: null,
};

/** A part that the field's shares made, and that no person typed. */
export function isSharePart({ id }: { id?: string }): boolean {
  return id?.startsWith('share-') ?? false;
}

export type SizedPart = Part & { bushels: number };
type Allocated = Pick<Ticket, 'allocations' | 'netBushels'>;

function fixedBu(parts: Pick<Part, 'bushels'>[]): number {
  return sumOf(parts.slice(0, -1), (part) => part.bushels);
}

/** The parts with the remainder worked out. */
export function sizedParts({ allocations, netBushels }: Allocated): SizedPart[] {
  const remainder = subtract(netBushels ?? 0, fixedBu(allocations));
  return allocations.map((part) => ({ ...part, bushels: part.bushels ?? remainder }));
}

export function bushelsOnContract(ticket: Ticket, contractId: string): number {
  if (ticket.status !== 'reviewed') return 0;
  return sumOf(sizedParts(ticket), (part) => (part.contractId === contractId ? part.bushels : 0));
}

function withRemainder(parts: Part[]): Part[] {
  return parts.map((part, at) => (at === parts.length - 1 ? { ...part, bushels: null } : part));
}

/** Parts that fit within the ticket: the first to overrun becomes the remainder, and those after it go. */
export function trimParts({ allocations, netBushels }: Allocated): Part[] {
  let taken = 0;
  const overrun = allocations.findIndex(
    (part) => (taken = add(taken, part.bushels ?? 0)) > (netBushels ?? 0),
  );
  return overrun < 0 ? allocations : withRemainder(allocations.slice(0, overrun + 1));
}

/** Grain that sat at the elevator is sold on the day that this is said, so that earlier statements stand. */
function spotDay(before: Ticket, earlier: Part | undefined, today: string): string | null {
  const wasStored = (earlier ? [earlier] : before.allocations).some((part) => part.kind === 'storage');
  return wasStored && before.status === 'reviewed' && today > before.sortDate ? today : null;
}

function partFrom(given: PartChange, at: number, before: Ticket, today: string): Part {
  const id = given.id ?? String(at + 1);
  const earlier = before.allocations.find((part) => part.id === id);
  const kind = given.kind ?? (given.contractId ? 'contract' : given.unitPrice ? 'spot' : 'storage');
  const isSold = kind === 'contract' || kind === 'spot';
  const soldOn =
    given.soldOn ?? earlier?.soldOn ?? (kind === 'spot' ? spotDay(before, earlier, today) : null);
  return {
    id,
    kind,
    bushels: given.bushels,
    contractId: kind === 'contract' ? given.contractId : null,
    ownerId: given.ownerId,
    // A driver's form never held the price, so a missing one must not blank it.
    unitPrice: kind === 'spot' ? (given.unitPrice ?? earlier?.unitPrice ?? null) : null,
    soldOn: isSold ? soldOn : null,
    lotId: earlier?.lotId ?? null,
    payOn: kind === 'spot' ? (earlier?.payOn ?? null) : null,
  };
}

/** `contractId` and `unitPrice` each mean "the whole load, like this". Repeating what stands changes nothing. */
function shorthand(before: Ticket, { contractId, unitPrice }: TicketChanges): PartChange[] | undefined {
  const id = before.allocations.find((part) => !isSharePart(part))?.id;
  // A price does not change whose load it is. A contract does, since it has its seller.
  const ownerId = before.allocations.length === 1 ? (before.allocations[0]?.ownerId ?? null) : null;
  const whole = { ...AT_ELEVATOR, id, ownerId, kind: undefined };
  if (contractId && contractId !== before.contractId) return [{ ...whole, contractId, ownerId: null }];
  const staysOnContract = contractId === undefined ? before.contractId : contractId;
  if (staysOnContract) return undefined;
  if (unitPrice && unitPrice !== before.unitPrice) return [{ ...whole, unitPrice }];
  const isCleared = before.contractId !== null || (unitPrice === null && before.unitPrice !== null);
  return isCleared ? [whole] : undefined;
}

export function partsAfter(before: Ticket, changes: TicketChanges, today: string): Part[] | Refused {
  if (
    changes.unitPrice &&
    changes.unitPrice !== before.unitPrice &&
    before.contractId &&
    changes.contractId === undefined
  ) {
    return invalidField(
      'unitPrice',
      "A load on a contract earns the contract's price. Take it off the contract first",
    );
  }
  const given = shorthand(before, changes) ?? changes.allocations;
  if (!given) return before.allocations;
  const parts = withRemainder(given.map((part, at) => partFrom(part, at, before, today)));
  if (new Set(parts.map((part) => part.id)).size < parts.length) {
    return invalidField('allocations', 'Each part needs an id of its own');
  }
  for (const [at, part] of parts.entries()) {
    if (part.kind === 'contract' && !part.contractId) {
      return invalidField(`allocations.${at}.contractId`, 'Choose a contract');
    }
    if (part.bushels === null && at < parts.length - 1) {
      return invalidField(`allocations.${at}.bushels`, 'Enter the bushels for this part');
    }
  }
  return parts;
}

export function dropsPrice(before: Part[], after: Part[]): boolean {
  const priced = new Set(after.filter((part) => part.unitPrice).map((part) => part.id));
  return before.some((part) => part.unitPrice && !priced.has(part.id));
}

/** Parts that were just typed must add up. The last may leave its bushels out. */
export function unevenParts(given: PartChange[], netBushels: number): Refused | undefined {
  const last = given.at(-1)?.bushels ?? null;
  const total = add(fixedBu(given), last ?? 0);
  if (last === null ? total <= netBushels : total === netBushels) return undefined;
  const message = `The parts come to ${formatBushels(total)} bu, but the load is ${formatBushels(netBushels)} bu`;
  return invalidField('allocations', message);
}
