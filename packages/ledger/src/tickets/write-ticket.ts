import { dequal } from 'dequal/lite';
import type { Work } from '../kernel/command';
import type { Notice } from '../kernel/outcome';
import { savedMarks } from './ai-fields';
import { drawForTicket, drawOf } from './bin-draw';
import { deliveriesOf } from './deliveries';
import { NO_DATE_YET } from './figure';
import { numberKeyOf } from './number';
import type { Ticket } from './records';

/** The one way that a ticket is stored: its deliveries and its draw on a bin move with it. */
export async function writeTicket(work: Work, changed: Ticket): Promise<Notice[]> {
  const { farm } = work;
  const before = await farm.get('tickets', changed.id);
  const ticket: Ticket = {
    ...changed,
    contractId: changed.allocations.find((part) => part.contractId)?.contractId ?? null,
    unitPrice: changed.allocations.find((part) => part.unitPrice)?.unitPrice ?? null,
    aiFields:
      before?.status === 'draft' && changed.status !== 'draft' ? savedMarks(changed) : changed.aiFields,
    numberKey: numberKeyOf(changed.ticketNo),
    sortDate: changed.date ?? (changed.status === 'draft' ? NO_DATE_YET : changed.updatedAt.slice(0, 10)),
  };
  if (dequal(ticket, before)) return [];
  await farm.put('tickets', { ...ticket, updatedAt: work.now });

  for (const { id } of deliveriesOf(before)) await farm.delete('deliveries', id);
  for (const delivery of deliveriesOf(ticket)) farm.add('deliveries', delivery);
  return dequal(drawOf(before), drawOf(ticket)) ? [] : drawForTicket(work, ticket);
}
