/** Finds the ticket that a row repeats, among those that were scanned, typed or imported from another file. */
import { type FarmReader, plainNumber, type Ticket } from '@grain/ledger';

export interface Load {
  ticketNo: string | null;
  date: string | null;
  netBushels: number | null;
  netLbs: number | null;
  /** The buyers that the row's name may mean. None, if it is blank. */
  buyerIds: string[];
}

type Known = Pick<Ticket, 'id' | 'buyerId'>;

function sizeOf({ netBushels, netLbs }: Pick<Load, 'netBushels' | 'netLbs'>): string {
  return netBushels !== null ? `${netBushels} bu` : netLbs !== null ? `${netLbs} lb` : '';
}

/** A scanned ticket may hold the bushels after shrink, where the file has them before it, or only the weights. */
function sizesOf({ netBushels, scaleBushels, netLbs }: Ticket): Set<string> {
  const sizes = [
    sizeOf({ netBushels, netLbs }),
    sizeOf({ netBushels: scaleBushels, netLbs }),
    sizeOf({ netBushels: null, netLbs }),
  ];
  return new Set(sizes.filter((size, at) => size !== '' || at === 0));
}

function keyOf(ticketNo: string | null, size: string): string {
  return `${plainNumber(ticketNo ?? '')} ${size}`;
}

/** Each ticket answers for one row, so the second of two like rows is new if the farm has only one. */
export function ticketClaimer(farm: FarmReader, claimed: Set<string>): (load: Load) => Promise<boolean> {
  const days = new Map<string | null, Map<string, Known[]>>();

  async function ticketsOn(date: string | null): Promise<Map<string, Known[]>> {
    const byKey = new Map<string, Known[]>();
    const tickets = await farm.range(
      'tickets',
      date ? { index: 'byDate', from: date, to: date } : { index: 'byStatus', key: ['draft'] },
    );
    for (const ticket of tickets.filter((ticket) => ticket.date === date && !claimed.has(ticket.id))) {
      const known = { id: ticket.id, buyerId: ticket.buyerId };
      for (const size of sizesOf(ticket)) {
        const key = keyOf(ticket.ticketNo, size);
        if (!byKey.get(key)?.push(known)) byKey.set(key, [known]);
      }
    }
    return byKey;
  }

  return async (load) => {
    const { date, buyerIds } = load;
    if (!days.has(date)) days.set(date, await ticketsOn(date));
    const same = days
      .get(date)
      ?.get(keyOf(load.ticketNo, sizeOf(load)))
      ?.find(
        ({ id, buyerId }) =>
          !claimed.has(id) && (!buyerId || buyerIds.length === 0 || buyerIds.includes(buyerId)),
      );
    if (same) claimed.add(same.id);
    return same !== undefined;
  };
}
