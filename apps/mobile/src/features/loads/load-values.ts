import { type Command, type NextLoad, type Ticket } from '@grain/ledger';

import { typed } from '@/features/lists';

export interface LoadValues {
  weighing: 'net' | 'gross' | 'bushels';
  netLbs: string;
  grossLbs: string;
  tareLbs: string;
  bushels: string;
  moisturePct: string;
  fieldId: string;
  binId: string;
  truck: string;
  crop: string;
  cropYear: string;
  date: string;
}

/** Everything but the one number that is new with each load. */
export function rememberedValues({ last, moisturePct }: NextLoad, today: string): LoadValues {
  return {
    weighing: last?.grossLbs ? 'gross' : last && !last.netLbs ? 'bushels' : 'net',
    netLbs: '',
    grossLbs: '',
    tareLbs: typed(last?.tareLbs),
    bushels: '',
    moisturePct: typed(moisturePct),
    fieldId: typed(last?.fieldId),
    binId: typed(last?.wetBinId ?? last?.binId),
    truck: typed(last?.truck),
    crop: typed(last?.crop),
    cropYear: '',
    date: today,
  };
}

/** A figure that the ticket lacks is left blank, never filled from another load. */
export function printedValues(ticket: Ticket): Partial<LoadValues> {
  const { grossLbs, tareLbs, netLbs, moisturePct, crop, truck, date } = ticket;
  return {
    weighing: netLbs && !(grossLbs && tareLbs) ? 'net' : 'gross',
    grossLbs: typed(grossLbs),
    tareLbs: typed(tareLbs),
    netLbs: typed(netLbs),
    moisturePct: typed(moisturePct),
    ...(crop && { crop }),
    ...(truck && { truck }),
    ...(date && { date }),
  };
}

/** The field that holds the load's size. */
export const SIZE_FIELD = { net: 'netLbs', gross: 'grossLbs', bushels: 'bushels' } as const;

interface LoadIds {
  loadId: string;
  /** The Draft that it was scanned as. */
  ticketId: string | undefined;
}

/** Only what the form shows for this way of weighing is sent. */
export function loadCommand(
  { loadId, ticketId }: LoadIds,
  values: LoadValues & { wetBinId?: string },
): Command<'bin.move' | 'ticket.intoBin'> {
  const { weighing, netLbs, grossLbs, tareLbs, bushels, moisturePct, ...others } = values;
  const size = {
    net: { netLbs, moisturePct },
    gross: { grossLbs, tareLbs, moisturePct },
    bushels: { bushels },
  };
  const load = { ...others, ...size[weighing] };
  return ticketId
    ? { name: 'ticket.intoBin', input: { id: ticketId, loadId, ...load } }
    : { name: 'bin.move', input: { id: loadId, type: 'in', ...load } };
}
