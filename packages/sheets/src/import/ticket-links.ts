/** Where a row's load came from and went to: its bin, its field and its contracts. */
import {
  type Contract,
  formatDay,
  isInWindow,
  itemsOf,
  nameKeyOf,
  plainNumber,
  type Ticket,
  type TicketInput,
} from '@grain/ledger';
import { quoted, type Values } from '../reading/field';
import { readSplit, type SplitPart } from '../split';
import { binFinder, type BinFinder } from './bin-names';
import type { ImportWork } from './import-kind';
import type { TICKET_COLUMNS } from './ticket-fields';
import { isSold } from './ticket-status';

type TicketValues = Values<typeof TICKET_COLUMNS>;
type Load = Pick<TicketValues, 'date'> & { buyerId: string | null; crop: string | null };

const NO_CONTRACT = /^(spot|cash|sold|(open )?storage|stored?|dp|delayed price|unpriced|no|0)$/i;

export interface Allocated {
  allocations?: TicketInput['allocations'];
  remarks: string[];
}

export interface TicketLinks {
  binNamed: BinFinder;
  sourceOf(values: TicketValues): Pick<Ticket, 'binId' | 'fieldId' | 'source'>;
  allocate(values: TicketValues, load: Load, known?: Ticket): Promise<Allocated>;
}

function idsByName(items: { id: string; name: string }[]): (name: string | null) => string | undefined {
  const ids = new Map(items.map(({ id, name }) => [nameKeyOf(name), id]));
  return (name) => (name === null ? undefined : ids.get(nameKeyOf(name)));
}

export async function ticketLinks({ farm, notes, lists }: ImportWork): Promise<TicketLinks> {
  const binNamed = await binFinder(farm);
  const fieldNamed = idsByName(await itemsOf(farm, 'fields'));
  const ownerNamed = idsByName(await itemsOf(farm, 'owners'));
  const contracts = new Map<string, Contract[]>();
  for (const contract of await farm.range('contracts', { index: 'byEndDate' })) {
    const number = plainNumber(contract.contractNo);
    contracts.set(number, [...(contracts.get(number) ?? []), contract]);
  }

  /** Two buyers can use one number, one buyer can use it again another year, and a farm may call several "Cash". */
  function contractsFor(
    { contractNo, contractId }: SplitPart,
    { buyerId, crop, date }: Load,
    known?: Ticket,
  ): Contract[] {
    const fit = (contract: Contract): number =>
      16 * Number(contract.id === contractId) +
      8 * Number(contract.crop === crop) +
      4 * Number(contract.buyerId === buyerId) +
      2 * Number(known?.allocations.some((part) => part.contractId === contract.id) ?? false) +
      Number(isInWindow(contract, date ?? ''));
    const isWord = NO_CONTRACT.test(contractNo ?? '');
    const numbered = (contracts.get(plainNumber(contractNo ?? '')) ?? []).filter(
      (contract) =>
        !isWord || contract.id === contractId || (contract.crop === crop && contract.buyerId === buyerId),
    );
    const best = Math.max(...numbered.map(fit));
    return numbered.filter((contract) => fit(contract) === best);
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
      const binId = (binNamed(bin) ?? (fieldNamed(source) ? undefined : binNamed(source)))?.id ?? null;
      if (bin && !binId) notes.add(`The farm has no bin ${quoted(bin)}, so those loads come out of no bin.`);
      return {
        binId,
        fieldId: fieldNamed(source) ?? null,
        source: /^(the )?field$/i.test(source ?? '') ? 'field' : null,
      };
    },
    async allocate({ id, split, contractNo, unitPrice, owner, status, disposition }, load, known) {
      const isSpot = Boolean(unitPrice) || [status, disposition, contractNo].some(isSold);
      if (!split && !contractNo && !isSpot && !owner) return { remarks: [] };
      const whole: SplitPart = {
        kind: isSpot ? 'spot' : 'storage',
        bushels: null,
        contractNo,
        contractId: null,
        owner,
        unitPrice: unitPrice || null,
        soldOn: null,
      };
      const allocations: Allocated['allocations'] = [];
      const remarks: string[] = [];
      for (const given of (split && id && readSplit(split)) || [whole]) {
        const { contractNo, owner, ...rest } = given;
        const part = { ...rest, contractId: null, ownerId: await ownerFor(owner, given.kind) };
        const [contract, another] = contractNo ? contractsFor(given, load, known) : [];
        if (contract && another)
          remarks.push(
            `More than one contract is numbered ${quoted(contract.contractNo)}. This load is on the one that ends ${formatDay(contract.endDate)}`,
          );
        if (contractNo && !contract && !NO_CONTRACT.test(contractNo)) {
          // A load that is on a contract is not taken off it by a number that means nothing.
          if (known) return { remarks };
          remarks.push(
            `The farm has no contract ${quoted(contractNo)}, so this load is on none. Import the contract, then this file again`,
          );
        }
        if (contract)
          allocations.push({ ...part, kind: 'contract', contractId: contract.id, unitPrice: null });
        else allocations.push({ ...part, kind: part.kind === 'contract' ? 'storage' : part.kind });
        if (!contract && !id && part.kind === 'spot' && !part.unitPrice)
          notes.add('Loads marked as sold that have no price are sales that wait for one, under Payments.');
      }
      // Nor is a sale undone by a file that only lacks its price.
      const saysLess =
        known &&
        known.allocations.some((part) => part.contractId ?? part.unitPrice) &&
        !contractNo &&
        !unitPrice &&
        !split;
      return saysLess ? { remarks } : { allocations, remarks };
    },
  };
}
