import { dequal } from 'dequal/lite';
import type { Work } from '../kernel/command';
import type { Notice } from '../kernel/outcome';
import { drawForTicket, drawOf } from './bin-draw';
import { deliveriesOf } from './deliveries';
import { NO_DATE_YET } from './figure';
import { numberKeyOf } from './number';
import type { Ticket } from './records';

/** Only Review shows where a field is printed, and that is most of a scanned ticket's bytes on every device. */
function withoutBoxes({ aiFields }: Ticket): Ticket['aiFields'] {
  const kept: Ticket['aiFields'] = {};
  for (const [field, { value, confidence }] of Object.entries(aiFields)) kept[field] = { value, confidence };
  return kept;
}

/** The one way that a ticket is stored: its deliveries and its draw on a bin move with it. */
export async function writeTicket(work: Work, changed: Ticket): Promise<Notice[]> {
  const { farm } = work;
  const before = await farm.get('tickets', changed.id);
  const ticket: Ticket = {
    ...changed,
    contractId: changed.allocations.find((part) => part.contractId)?.contractId ?? null,
    unitPrice: changed.allocations.find((part) => part.unitPrice)?.unitPrice ?? null,
    aiFields:
      before?.status === 'draft' && changed.status !== 'draft' ? withoutBoxes(changed) : changed.aiFields,
    numberKey: numberKeyOf(changed.ticketNo),
    sortDate: changed.date ?? (changed.status === 'draft' ? NO_DATE_YET : changed.updatedAt.slice(0, 10)),
  };
  if (dequal(ticket, before)) return [];
  await farm.put('tickets', { ...ticket, updatedAt: work.now });

  for (const { id } of deliveriesOf(before)) await farm.delete('deliveries', id);
  for (const delivery of deliveriesOf(ticket)) farm.add('deliveries', delivery);
  return dequal(drawOf(before), drawOf(ticket)) ? [] : drawForTicket(work, ticket);
}
