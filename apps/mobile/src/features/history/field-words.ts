import {
  type Deduction,
  exact,
  type FarmReader,
  formatBushels,
  formatDay,
  formatDollars,
  formatMonth,
  formatNumber,
  formatPrice,
  type Part,
} from '@grain/ledger';

type Show = (value: never, farm: FarmReader) => string | Promise<string>;

/** A field's name for a farmer, how its value is told, and how a person would type it again. */
export type FieldWords = [label: string, show: Show, typed?: 'text' | 'number' | 'day'];

const plain = (value: string | number): string => String(value);
const word = (value: string): string => value.charAt(0).toUpperCase() + value.slice(1);
const yesNo = (value: boolean): string => (value ? 'Yes' : 'No');
const pounds = (value: number): string => `${formatNumber(value)} lbs`;
const bushels = (value: number): string => `${formatBushels(value)} bu`;
const percent = (value: number): string => `${formatNumber(value)}%`;
const crop = async (key: string, farm: FarmReader): Promise<string> =>
  (await farm.get('crops', key))?.name ?? word(key);

function deductions(value: number | Deduction[]): string {
  return formatDollars(Array.isArray(value) ? exact.sumOf(value, ({ amount }) => amount) : value);
}

function nameIn(table: 'buyers' | 'bins' | 'fields'): Show {
  return async (id: string, farm) => (await farm.get(table, id))?.name ?? '(deleted)';
}

async function contract(id: string | null, farm: FarmReader): Promise<string> {
  return (await farm.get('contracts', id ?? ''))?.contractNo ?? '(deleted)';
}

async function part(
  { kind, contractId, bushels: amount, unitPrice }: Part,
  farm: FarmReader,
): Promise<string> {
  const places = {
    contract: 'a contract',
    spot: 'spot',
    storage: 'the elevator, unpriced',
    landlord: 'the landlord',
  };
  const place = contractId
    ? `contract ${await contract(contractId, farm)}`
    : unitPrice
      ? `spot at ${formatPrice(unitPrice)}`
      : places[kind ?? 'storage'];
  return amount === null ? place : `${place} (${bushels(amount)})`;
}

async function parts(all: Part[], farm: FarmReader): Promise<string> {
  return (await Promise.all(all.map((each) => part(each, farm)))).join(', then ');
}

/** The fields of records and commands that are worth telling of, in the order told. */
export const FIELD_WORDS: Record<string, FieldWords> = {
  status: ['Status', word],
  name: ['Name', plain, 'text'],
  role: ['Role', word],
  canFinance: ['Finance', yesNo],
  ticketNo: ['Ticket number', plain, 'text'],
  contractNo: ['Contract number', plain, 'text'],
  type: ['Type', (type: string) => (type === 'hta' ? 'HTA' : word(type))],
  date: ['Date', formatDay, 'day'],
  buyerId: ['Buyer', nameIn('buyers')],
  location: ['Location', plain, 'text'],
  crop: ['Crop', crop],
  cropYear: ['Crop year', plain, 'number'],
  grossLbs: ['Gross', pounds, 'number'],
  tareLbs: ['Tare', pounds, 'number'],
  netLbs: ['Net weight', pounds, 'number'],
  moisturePct: ['Moisture', percent, 'number'],
  testWeight: ['Test weight', formatNumber, 'number'],
  dockagePct: ['Dockage', percent, 'number'],
  foreignMaterialPct: ['Foreign material', percent, 'number'],
  netBushels: ['Net bushels', bushels, 'number'],
  bushels: ['Bushels', bushels, 'number'],
  measuredBu: ['Measured', bushels, 'number'],
  capacityBu: ['Capacity', bushels, 'number'],
  acres: ['Acres', formatNumber, 'number'],
  landlord: ['Landlord', plain, 'text'],
  landlordSharePct: ['Landlord’s share', percent, 'number'],
  binId: ['Bin', nameIn('bins')],
  toBinId: ['To bin', nameIn('bins')],
  fieldId: ['Field', nameIn('fields')],
  allocations: ['Goes to', parts],
  contractId: ['Contract', contract],
  unitPrice: ['Spot price', formatPrice, 'number'],
  pricePerBu: ['Price', formatPrice, 'number'],
  futuresPrice: ['Futures', formatPrice, 'number'],
  basis: ['Basis', formatPrice, 'number'],
  feePerBu: ['Fee', formatPrice, 'number'],
  futuresMonth: ['Futures month', formatMonth],
  startDate: ['Delivery from', formatDay, 'day'],
  endDate: ['Delivery by', formatDay, 'day'],
  signedOn: ['Signed', formatDay, 'day'],
  pricedOn: ['Priced', formatDay, 'day'],
  closedOn: ['Closed', formatDay, 'day'],
  checkTotal: ['Check total', formatDollars, 'number'],
  amount: ['Amount', formatDollars, 'number'],
  deductions: ['Deductions', deductions, 'number'],
  method: ['Method', plain],
  reference: ['Reference', plain, 'text'],
  photoKey: ['Photo', () => 'attached'],
  locked: ['Tied to a payment', yesNo],
  archived: ['Archived', yesNo],
  note: ['Note', plain, 'text'],
  notes: ['Notes', plain, 'text'],
  voidReason: ['Reason', plain],
  reason: ['Reason', plain, 'text'],
};
