/** Each function answers the old sales that became part of another, by id. */
import { priceFrom } from '../../contracts/pricing';
import { statusOf } from '../../contracts/progress';
import { BLANK_PRICING, type Contract, type Pricing } from '../../contracts/records';
import { contractSaleId, lotSaleId, spotSaleId } from '../../deliveries/sale-id';
import { setFlags, UNFLAGGED } from '../../kernel/flag';
import type { Lot } from '../../money/records';
import { sizedParts, type SizedPart } from '../../tickets/parts';
import type { Ticket } from '../../tickets/records';
import { sumOf } from '../../values/exact';
import { groupsOf } from '../../values/groups';
import type { StoredTables } from '../step';

type OldContract = Contract & { parentId: string | null };

/** One that has gone its own way stays a contract. A driver's copy must decide the same, so no price counts. */
function isPartOf(part: OldContract, whole: OldContract | undefined): boolean {
  return (
    whole?.parentId === null &&
    (['buyerId', 'crop', 'cropYear'] as const).every((field) => part[field] === whole[field]) &&
    (part.closedOn === null) === (whole.closedOn === null) &&
    part.deliveredBu <= part.bushels
  );
}

function pricingFrom(part: OldContract, whole: OldContract): Pricing {
  const own = (half: 'futuresPrice' | 'basis' | 'feePerBu'): number | null =>
    part[half] === whole[half] ? null : (part[half] ?? 0);
  const halves = part.pricePerBu === null && {
    futuresPrice: own('futuresPrice'),
    basis: own('basis'),
    feePerBu: own('feePerBu'),
  };
  const { id, bushels, pricePerBu, pricedOn, updatedAt } = part;
  return { ...BLANK_PRICING, id, date: pricedOn ?? updatedAt.slice(0, 10), bushels, pricePerBu, ...halves };
}

function withParts(whole: OldContract, parts: OldContract[]): OldContract {
  const all = [whole, ...parts.sort((a, b) => a.entry - b.entry)];
  const pricings = parts.filter((part) => priceFrom(part) !== null).map((part) => pricingFrom(part, whole));
  const merged = {
    ...whole,
    bushels: sumOf(all, (each) => each.bushels),
    deliveredBu: sumOf(all, (each) => each.deliveredBu),
    pricings: pricings.length > 0 ? pricings : null,
    notes: [...new Set(all.flatMap(({ notes }) => notes ?? []))].join('\n') || null,
  };
  const status = statusOf(merged);
  const kept = { ...merged, status, archived: merged.archived && status !== 'open' };
  return whole.flags
    ? setFlags(
        kept,
        all.flatMap(({ flags }) => flags ?? []),
      )
    : kept;
}

export function mergePricedParts(tables: StoredTables): [string, string][] {
  const contracts = tables.get<OldContract>('contracts');
  const byId = new Map(contracts.map((contract) => [contract.id, contract]));
  const parts = contracts.filter((contract) => isPartOf(contract, byId.get(contract.parentId ?? '')));
  const partsOf = new Map(
    groupsOf(parts, (part) => part.parentId).map((group) => [group[0].parentId, group]),
  );
  const wholeIds = new Map(parts.map(({ id, parentId }) => [id, parentId ?? id]));
  const wholeOf = (id: string | null): string | null => wholeIds.get(id ?? '') ?? id;
  tables.set(
    'contracts',
    contracts
      .filter(({ id }) => !wholeIds.has(id))
      .map((contract) =>
        partsOf.has(contract.id) ? withParts(contract, partsOf.get(contract.id) ?? []) : contract,
      ),
  );
  tables.set(
    'tickets',
    tables.get<Ticket>('tickets').map((ticket) => ({
      ...ticket,
      contractId: wholeOf(ticket.contractId),
      allocations: ticket.allocations.map((part) => ({
        ...part,
        contractId: wholeOf(part.contractId),
        lotId: null,
        payOn: null,
      })),
    })),
  );
  return [...wholeIds].map(([id, wholeId]) => [contractSaleId(id), contractSaleId(wholeId)]);
}

interface Sold {
  lotId: string;
  ticket: Ticket;
  part: SizedPart;
}

/** A lot's parts were named `sale-ID`, and a second on the same ticket `sale-ID-2`. */
function soldParts(ticket: Ticket): Sold[] {
  if (ticket.status !== 'reviewed') return [];
  return sizedParts(ticket).flatMap((part) => {
    const first = part.id.replace(/-\d+$/, '');
    const name = ticket.allocations.some(({ id }) => id === first) ? first : part.id;
    const isSold =
      name.startsWith('sale-') && part.soldOn && (part.kind === 'spot' || part.kind === 'contract');
    return isSold ? { lotId: name.slice('sale-'.length), ticket, part } : [];
  });
}

const termsOf = ({ ticket, part }: Sold): string =>
  JSON.stringify([ticket.buyerId, ticket.crop, part.contractId, part.unitPrice, part.soldOn]);

/** A load whose terms were since changed by itself stays a sale of its own, so that no amount changes. */
export function gatherLots(tables: StoredTables): [string, string][] {
  const tickets = [...tables.get<Ticket>('tickets')].sort(
    (a, b) => a.sortDate.localeCompare(b.sortDate) || a.entry - b.entry,
  );
  const groups = groupsOf(tickets.flatMap(soldParts), (sold) => sold.lotId).map((group) =>
    groupsOf(group, termsOf).reduce((most, alike) => (alike.length >= most.length ? alike : most)),
  );
  const lotIds = new Map(
    groups.flat().map(({ ticket, part, lotId }) => [spotSaleId(ticket.id, part.id), lotId]),
  );
  tables.set(
    'tickets',
    tickets.map((ticket) => ({
      ...ticket,
      allocations: ticket.allocations.map((part) => ({
        ...part,
        lotId: lotIds.get(spotSaleId(ticket.id, part.id)) ?? null,
      })),
    })),
  );
  const lots = groups.map((group): Lot => {
    const [{ lotId: id, ticket, part }] = group;
    return {
      id,
      buyerId: ticket.buyerId ?? '',
      ownerId: part.ownerId,
      crop: ticket.crop ?? '',
      date: part.soldOn ?? ticket.sortDate,
      bushels: sumOf(group, (sold) => sold.part.bushels),
      unitPrice: part.unitPrice,
      contractId: part.contractId,
      payOn: null,
      ticketIds: [...new Set(group.map((sold) => sold.ticket.id))],
      status: 'sold',
      ...UNFLAGGED,
      createdBy: ticket.createdBy,
      entry: ticket.entry,
      updatedAt: ticket.updatedAt,
    };
  });
  // A driver's copy has no sales, and gets no lots.
  tables.set('lots', tables.get('sales').length > 0 ? lots : []);
  return groups
    .flat()
    .flatMap(({ ticket, part, lotId }): [string, string][] =>
      part.kind === 'spot' ? [[spotSaleId(ticket.id, part.id), lotSaleId(lotId)]] : [],
    );
}
