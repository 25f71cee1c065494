import { type FarmReader, formatBushels, formatDay, latestCount, leftToDeliverBu } from '@grain/ledger';

import { toast } from '@/ui';

import { ticketTitle } from '../open-ticket';

const TIME_TO_READ_MS = 5000;

/** Says what the load left on its contracts and in its bin, since Save ends on a list that shows neither. */
export async function saySaved(farm: FarmReader, id: string): Promise<void> {
  const ticket = await farm.get('tickets', id);
  if (!ticket) return;
  const lines: string[] = [];
  for (const { contractId } of ticket.allocations) {
    const contract = contractId ? await farm.get('contracts', contractId) : undefined;
    if (contract?.status === 'filled') lines.push(`${contract.contractNo} is filled`);
    if (contract?.status === 'open')
      lines.push(`${formatBushels(leftToDeliverBu(contract))} bu left on ${contract.contractNo}`);
  }
  const bin = ticket.binId ? await farm.get('bins', ticket.binId) : undefined;
  // A held draw has a notice of its own.
  if (bin && !bin.needsCount) {
    const count = await latestCount(farm, bin.id);
    lines.push(
      count && ticket.sortDate < count.date
        ? `${bin.name} is unchanged: it was counted since, on ${formatDay(count.date)}`
        : `${formatBushels(bin.currentBu)} bu left in ${bin.name}`,
    );
  }
  toast.success(
    `${ticketTitle(ticket)} saved`,
    lines.length > 0 ? { description: lines.join('\n'), duration: TIME_TO_READ_MS } : undefined,
  );
}
