import {
  bushelsOnContract,
  type Contract,
  contractSaleId,
  type FarmReader,
  type Ticket,
} from '@grain/ledger';
import type { ReactElement } from 'react';

import { ExportButton } from '@/features/export';
import { PagedPanel } from '@/features/lists';
import { useTicketListing } from '@/features/tickets';

async function ticketsOn(farm: FarmReader, contractId: string, limit = Infinity): Promise<Ticket[]> {
  const deliveries = await farm.range('deliveries', {
    index: 'byDestination',
    key: [contractSaleId(contractId)],
    reverse: true,
  });
  // Two parts of one load may be on the same contract.
  const ids = [...new Set(deliveries.map(({ ticketId }) => ticketId))].slice(0, limit);
  const tickets = await Promise.all(ids.map((id) => farm.get('tickets', id)));
  return tickets.filter((ticket) => ticket !== undefined);
}

export function ContractTickets({ contract: { id, contractNo } }: { contract: Contract }): ReactElement {
  const { row } = useTicketListing({ bushelsOf: (ticket) => bushelsOnContract(ticket, id) });
  return (
    <PagedPanel
      title="Tickets"
      testID="contract-tickets"
      aside={
        <ExportButton
          kind="secondary"
          name={`Tickets on ${contractNo}`}
          table="tickets"
          rows={(farm) => ticketsOn(farm, id)}
        />
      }
      read={(farm, limit) => ticketsOn(farm, id, limit)}
      deps={[id]}
      row={row}
      empty={{ title: 'No loads yet', detail: 'Choose this contract when you save a ticket.' }}
    />
  );
}
