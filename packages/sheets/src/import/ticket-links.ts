/** Where a row's load came from and went to: its bin, its field and its contracts. */
import {
  type Contract,
  isInWindow,
  itemsOf,
  nameKeyOf,
  plainNumber,
  type Ticket,
  type TicketInput,
} from '@grain/ledger';
import { quoted, type Values } from '../reading/field';
import { readSplit, type SplitPart } from '../split';
import type { ImportWork } from './import-kind';
import { openingTicketId } from './opening-balance';
import type { TICKET_COLUMNS } from './ticket-fields';

type TicketValues = Values<typeof TICKET_COLUMNS>;
type Load = Pick<TicketValues, 'date'> & { buyerId: string | null; crop: string | null };

const NO_CONTRACT = /^(spot|cash|(open )?storage|stored?|dp|delayed price|unpriced|no|0)$/i;

export interface Allocated {
  allocations?: TicketInput['allocations'];
  /** Contract numbers that the farm does not have. */
  unknown: string[];
}

export interface TicketLinks {
  binNamed(name: string | null): string | undefined;
  sourceOf(values: TicketValues): Pick<Ticket, 'binId' | 'fieldId' | 'source'>;
  allocate(values: TicketValues, load: Load): Promise<Allocated>;
}

function idsByName(items: { id: string; name: string }[]): (name: string | null) => string | undefined {
  const ids = new Map(items.map(({ id, name }) => [nameKeyOf(name), id]));
  return (name) => (name === null ? undefined : ids.get(nameKeyOf(name)));
}

export async function ticketLinks({ farm, notes, lists }: ImportWork): Promise<TicketLinks> {
  const binNamed = idsByName(await farm.range('bins', { index: 'all' }));
  const fieldNamed = idsByName(await itemsOf(farm, 'fields'));
  const ownerNamed = idsByName(await itemsOf(farm, 'owners'));
  const contracts = new Map<string, Contract[]>();
  for (const contract of await farm.range('contracts', { index: 'byEndDate' })) {
    const number = plainNumber(contract.contractNo);
    contracts.set(number, [...(contracts.get(number) ?? []), contract]);
  }
  const named = new Set<Contract>();

  /** Two buyers can use one number, and one buyer can use it again another year. */
  async function contractFor(
    contractNo: string,
    { buyerId, crop, date }: Load,
  ): Promise<Contract | undefined> {
    const fit = (contract: Contract): number =>
      4 * Number(contract.crop === crop) +
      2 * Number(contract.buyerId === buyerId) +
      Number(isInWindow(contract, date ?? ''));
    const [contract] = [...(contracts.get(plainNumber(contractNo)) ?? [])].sort((a, b) => fit(b) - fit(a));
    if (!contract || named.has(contract)) return contract;
    named.add(contract);
    if ((await farm.get('tickets', openingTicketId(contract.id)))?.status === 'reviewed') {
      notes.add(
        `Contract ${contract.contractNo} has an opening balance. If that stands for these same loads, void it, or they will count twice.`,
      );
    }
    return contract;
  }

  /** A book may put the farm's own name in that column, so only a landlord's part adds an owner. */
  async function ownerFor(name: string | null, kind: SplitPart['kind']): Promise<string | null> {
    const id = ownerNamed(name) ?? (kind === 'landlord' ? (await lists.owner(name)).id : null);
    if (name && !id) notes.add(`The farm has no owner ${quoted(name)}, so those loads are not in that name.`);
    return id;
  }

  return {
    binNamed,
    sourceOf({ bin, source }) {
      const binId = binNamed(bin) ?? binNamed(bin && `Bin ${bin}`) ?? binNamed(source) ?? null;
      if (bin && !binId) notes.add(`The farm has no bin ${quoted(bin)}, so those loads come out of no bin.`);
      return {
        binId,
        fieldId: fieldNamed(source) ?? null,
        source: /^(the )?field$/i.test(source ?? '') ? 'field' : null,
      };
    },
    async allocate({ id, split, contractNo, unitPrice, owner }, load) {
      if (!split && !contractNo && !unitPrice && !owner) return { unknown: [] };
      const whole: SplitPart = {
        kind: unitPrice ? 'spot' : 'storage',
        bushels: null,
        contractNo,
        owner,
        unitPrice: unitPrice || null,
        soldOn: null,
      };
      const allocations: Allocated['allocations'] = [];
      const unknown: string[] = [];
      for (const { contractNo, owner, ...given } of (split && id && readSplit(split)) || [whole]) {
        const part = { ...given, ownerId: await ownerFor(owner, given.kind) };
        const contract = contractNo ? await contractFor(contractNo, load) : undefined;
        if (contractNo && !contract && !NO_CONTRACT.test(contractNo)) unknown.push(contractNo);
        if (contract)
          allocations.push({ ...part, kind: 'contract', contractId: contract.id, unitPrice: null });
        else allocations.push({ ...part, kind: part.kind === 'contract' ? 'storage' : part.kind });
      }
      return { allocations, unknown };
    },
  };
}
