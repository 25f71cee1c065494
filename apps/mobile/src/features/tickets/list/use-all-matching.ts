import { findTickets, type Ticket, type TicketFilter, type TicketTotals, totalTickets } from '@grain/ledger';
import { letScreenDraw } from '@grain/sync';
import { useEffect, useRef } from 'react';
import isEqual from 'react-fast-compare';

import { useFarmQuery } from '@/features/session';

const BATCH = 2000;

interface Matching {
  tickets: Ticket[];
  totals: TicketTotals;
}

/**
 * Every ticket that matches, and their totals; undefined until then. It reads in batches after the first rows
 * are drawn, and gives up once the filter has changed, so a long list never holds up a tap.
 */
export function useAllMatching(filter: TicketFilter | undefined): Matching | undefined {
  const wanted = useRef(filter);
  useEffect(() => {
    wanted.current = filter;
    return () => (wanted.current = undefined);
  }, [filter]);

  const found = useFarmQuery(
    async (farm) => {
      const tickets: Ticket[] = [];
      while (filter && wanted.current === filter) {
        await letScreenDraw();
        const batch = await findTickets(farm, filter, { limit: BATCH, after: tickets.at(-1) });
        tickets.push(...batch);
        if (batch.length < BATCH) return { filter, tickets, totals: totalTickets(tickets) };
      }
      return undefined;
    },
    [filter],
  );
  return isEqual(found?.filter, filter) ? found : undefined;
}
