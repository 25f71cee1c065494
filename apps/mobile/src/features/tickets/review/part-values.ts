/** A ticket's allocations as its form holds them. */
import { type Part, parseNumber, type SizedPart, sizedParts, type TicketInput } from '@grain/ledger';

import { typed } from '@/features/lists';
import { newId } from '@/features/session';

/** Where a part goes when that is no contract. No id can begin with "@". */
export const ELSEWHERE = { storage: '@storage', spot: '@spot', landlord: '@landlord' } as const;

export const KIND_NAMES = {
  storage: 'At elevator, unpriced',
  spot: 'Spot sale',
  landlord: 'Landlord’s share',
} satisfies Record<keyof typeof ELSEWHERE, string>;

export interface PartValues {
  id: string;
  /** A contract's id, or one of `ELSEWHERE`. */
  contractId: string;
  /** Blank for the farm's own, and on a contract, which has its seller. */
  ownerId: string;
  /** Blank on the last part, which takes the rest. */
  bushels: string;
  unitPrice: string;
}

export function kindOf({ contractId }: Pick<PartValues, 'contractId'>): Part['kind'] {
  return contractId.startsWith('@') ? (contractId.slice(1) as Part['kind']) : 'contract';
}

export function partValuesOf({ id, kind, contractId, ownerId, bushels, unitPrice }: Part): PartValues {
  const place = kind === 'landlord' && ownerId ? 'storage' : kind;
  return {
    id,
    contractId: place === 'contract' ? (contractId ?? '') : ELSEWHERE[place],
    ownerId: contractId ? '' : (ownerId ?? ''),
    bushels: typed(bushels),
    unitPrice: typed(unitPrice),
  };
}

export function partsToSave(parts: PartValues[]): TicketInput['allocations'] {
  return parts.map((part, at) => {
    const kind = kindOf(part);
    return {
      id: part.id,
      kind,
      bushels: at < parts.length - 1 ? part.bushels : null,
      contractId: kind === 'contract' ? part.contractId : null,
      ownerId: kind === 'contract' ? null : part.ownerId,
      unitPrice: kind === 'spot' ? part.unitPrice : null,
    };
  });
}

/** The parts with the bushels that each would get, as typed so far. */
export function sized(parts: PartValues[], netBushels: number | null): SizedPart[] {
  const allocations = parts.map((part, at): Part => {
    const kind = kindOf(part);
    const bushels = at < parts.length - 1 ? parseNumber(part.bushels) || 0 : null;
    const contractId = kind === 'contract' ? part.contractId : null;
    const ownerId = (!contractId && part.ownerId) || null;
    return {
      id: part.id,
      kind,
      bushels,
      contractId,
      ownerId,
      unitPrice: null,
      soldOn: null,
      lotId: null,
      payOn: null,
    };
  });
  return sizedParts({ allocations, netBushels });
}

function newPart(contractId: string, bushels: number | null): PartValues {
  return { id: newId(), contractId, ownerId: '', bushels: typed(bushels), unitPrice: '' };
}

/** Holds the last part to `bushels` and sends the rest to `contractId`. With 0, the whole part goes there. */
export function splitLast(parts: PartValues[], bushels: number | null, contractId: string): PartValues[] {
  const others = parts.slice(0, -1);
  const last = parts.at(-1);
  if (!last) return parts;
  if (bushels === 0) return [...others, { ...last, contractId }];
  return [...others, { ...last, bushels: typed(bushels) }, newPart(contractId, null)];
}
