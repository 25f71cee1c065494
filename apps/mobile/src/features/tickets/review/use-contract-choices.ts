import {
  type Contract,
  contractsFor,
  type FarmReader,
  formatBushels,
  leftToDeliverBu,
  type Ticket,
} from '@grain/ledger';

import { useNames } from '@/features/lists';
import { useFarmQuery } from '@/features/session';
import type { Option } from '@/ui';

import { ELSEWHERE, KIND_NAMES } from './part-values';
import { useOpenTicket } from './use-ticket-form';

/** Filled and Closed contracts that are still offered, for a ticket that turns up late. */
const RECENT = 10;

async function contractsToOffer(farm: FarmReader, load: Ticket, chosenIds: string[]): Promise<Contract[]> {
  const done = await Promise.all(
    ['filled', 'closed'].map((status) =>
      farm.range('contracts', { index: 'byStatus', key: [status], reverse: true, limit: RECENT }),
    ),
  );
  const chosen = await Promise.all(chosenIds.map((id) => farm.get('contracts', id)));
  const all = [
    ...(await contractsFor(farm, load)),
    ...done.flat().filter(({ crop, archived }) => crop === load.crop && !archived),
    ...chosen.filter((contract) => contract !== undefined),
  ];
  return [...new Map(all.map((contract) => [contract.id, contract])).values()];
}

/** Where a part of the load can go. No price is among the words, so a driver sees the same list. */
export function useContractChoices(): Option[] {
  const { form, figured } = useOpenTicket();
  const names = useNames();
  const chosenIds = form.values.allocations.map((part) => part.contractId);
  const contracts = useFarmQuery(
    (farm) => contractsToOffer(farm, figured, chosenIds),
    [figured.buyerId, figured.crop, figured.date, chosenIds.join()],
  );
  const stateOf = (contract: Contract): string =>
    ({ open: `${formatBushels(leftToDeliverBu(contract))} bu left`, filled: 'Filled', closed: 'Closed' })[
      contract.status
    ];
  const optionsOf = (isOpen: boolean): Option[] =>
    (contracts ?? [])
      .filter(({ status }) => (status === 'open') === isOpen)
      .map((contract) => ({
        value: contract.id,
        label: contract.contractNo,
        detail: `${names.buyer(contract.buyerId)} · ${names.crop(contract.crop)} · ${stateOf(contract)}${contract.ownerId ? ` · sold by ${names.owner(contract.ownerId)}` : ''}`,
      }));
  const elsewhere = (['storage', 'spot', 'landlord'] as const).map((kind) => ({
    value: ELSEWHERE[kind],
    label: KIND_NAMES[kind],
  }));
  return [...optionsOf(true), ...elsewhere, ...optionsOf(false)];
}
