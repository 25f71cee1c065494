import { expect } from 'vitest';
import type { Client } from './client';

const HARVEST_BU = 5_000_000;

/** One bin and one contract, for many writers to fight over. */
export async function setUpHauling(owner: Client): Promise<void> {
  await owner.post('/buyers', { id: 'coop', name: 'Co-op' });
  await owner.post('/bins', { id: 'bin', name: 'Bin', capacityBu: HARVEST_BU });
  await owner.post('/movements', {
    binId: 'bin',
    type: 'in',
    crop: 'corn',
    bushels: HARVEST_BU,
    date: '2026-10-01',
  });
  const window = { startDate: '2026-10-01', endDate: '2026-10-31' };
  const terms = {
    contractNo: '1',
    buyerId: 'coop',
    crop: 'corn',
    type: 'cash',
    bushels: HARVEST_BU,
    pricePerBu: 4,
  };
  await owner.post('/contracts', { id: 'contract', ...terms, ...window });
}

/** Whole bushels, so that plain addition can check the totals. */
export function loadNumber(n: number) {
  const links = { buyerId: 'coop', binId: 'bin', contractId: 'contract' };
  return {
    id: `load-${n}`,
    ticketNo: `${n}`,
    status: 'reviewed',
    date: '2026-10-12',
    crop: 'corn',
    netBushels: 100 + (n % 97),
    ...links,
  };
}

type Rows = Record<string, unknown>[];

export function expectTotalsRight({
  tickets,
  bins,
  contracts,
  sales,
}: Record<'tickets' | 'bins' | 'contracts' | 'sales', Rows>) {
  const hauled = tickets.reduce(
    (sum, ticket) => sum + (ticket.status === 'reviewed' ? Number(ticket.netBushels) : 0),
    0,
  );
  expect([bins[0].currentBu, contracts[0].deliveredBu, sales[0]?.amountDue ?? 0]).toEqual([
    HARVEST_BU - hauled,
    hauled,
    hauled * 4,
  ]);
}
