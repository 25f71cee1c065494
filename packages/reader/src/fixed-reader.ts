import { WHOLE_PHOTO } from './photo';
import type { TicketReader, TicketReading } from './reading';

export const EXAMPLE_READING: TicketReading = {
  ticketNo: '4471',
  date: '2024-10-12',
  buyer: 'Riverside Co-op',
  crop: 'corn',
  grossLbs: 61240,
  tareLbs: 30110,
  netLbs: 31130,
  moisturePct: 16.2,
  testWeight: 55.8,
  dockagePct: 0.5,
  foreignMaterialPct: null,
  netBushels: 555.89,
  contractNo: null,
  confidence: {
    ticketNo: 0.97,
    date: 0.97,
    buyer: 0.62,
    crop: 0.99,
    grossLbs: 0.99,
    tareLbs: 0.99,
    netLbs: 0.99,
    moisturePct: 0.95,
    testWeight: 0.95,
    dockagePct: 0.95,
    netBushels: 0.99,
  },
  boxes: { buyer: { x: 0.2, y: 0.04, width: 0.6, height: 0.06 } },
  scaleBushels: 555.89,
  printedBushels: null,
  warnings: [],
  corners: WHOLE_PHOTO,
  quarterTurns: 0,
};

/** The local reader: the same answer for every photo. */
export function createFixedReader(changes: Partial<TicketReading> = {}): TicketReader<unknown> {
  return { read: async () => ({ ...EXAMPLE_READING, ...changes }) };
}
