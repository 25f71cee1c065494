import type { ReadField } from '@grain/ledger';

export const LABELS: Record<ReadField, string> = {
  ticketNo: 'Ticket number',
  date: 'Date',
  buyer: 'Buyer',
  crop: 'Crop',
  grossLbs: 'Gross',
  tareLbs: 'Tare',
  netLbs: 'Net weight',
  moisturePct: 'Moisture',
  testWeight: 'Test weight',
  dockagePct: 'Dockage',
  foreignMaterialPct: 'Foreign material',
  netBushels: 'Net bushels',
  contractNo: 'Contract',
};

const MOST_NAMED = 3;

/** "Check the gross, tare". */
export function whatToCheck(fields: ReadField[]): string {
  const named = fields.map((field) => LABELS[field].toLowerCase()).join(', ');
  return `Check the ${fields.length > MOST_NAMED ? `${fields.length} highlighted fields` : named}`;
}
