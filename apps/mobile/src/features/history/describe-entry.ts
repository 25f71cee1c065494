import {
  type FarmReader,
  formatBushels,
  formatDay,
  formatDollars,
  formatMonth,
  formatNumber,
  formatPrice,
  type Part,
} from '@grain/ledger';

type Fields = Record<string, unknown>;
type Show = (value: never, farm: FarmReader) => string | Promise<string>;

export interface ChangeLine {
  label: string;
  from: string;
  to: string;
}

const BLANK = 'blank';

const plain = (value: string | number): string => String(value);
const word = (value: string): string => value.charAt(0).toUpperCase() + value.slice(1);
const yesNo = (value: boolean): string => (value ? 'Yes' : 'No');
const pounds = (value: number): string => `${formatNumber(value)} lbs`;
const bushels = (value: number): string => `${formatBushels(value)} bu`;
const percent = (value: number): string => `${formatNumber(value)}%`;
const crop = async (key: string, farm: FarmReader): Promise<string> =>
  (await farm.get('crops', key))?.name ?? word(key);

function nameIn(table: 'buyers' | 'bins' | 'fields'): (id: string, farm: FarmReader) => Promise<string> {
  return async (id, farm) => (await farm.get(table, id))?.name ?? 'one since deleted';
}

async function part(
  { kind, contractId, bushels: amount, unitPrice }: Part,
  farm: FarmReader,
): Promise<string> {
  const contract = contractId ? await farm.get('contracts', contractId) : undefined;
  const place = {
    contract: `contract ${contract?.contractNo ?? 'since deleted'}`,
    spot: unitPrice ? `spot at ${formatPrice(unitPrice)}` : 'spot',
    storage: 'storage',
    landlord: 'the landlord',
  }[kind];
  return amount === null ? place : `${bushels(amount)} to ${place}`;
}

/** The fields that a history tells of, in the order told. Others only repeat these. */
const TOLD: Record<string, [label: string, show: Show]> = {
  status: ['Status', word],
  name: ['Name', plain],
  ticketNo: ['Ticket number', plain],
  contractNo: ['Contract number', plain],
  type: ['Type', (type: string) => (type === 'hta' ? 'HTA' : word(type))],
  date: ['Date', formatDay],
  buyerId: ['Buyer', nameIn('buyers')],
  crop: ['Crop', crop],
  cropYear: ['Crop year', plain],
  grossLbs: ['Gross', pounds],
  tareLbs: ['Tare', pounds],
  netLbs: ['Net weight', pounds],
  moisturePct: ['Moisture', percent],
  testWeight: ['Test weight', formatNumber],
  dockagePct: ['Dockage', percent],
  foreignMaterialPct: ['Foreign material', percent],
  netBushels: ['Net bushels', bushels],
  bushels: ['Bushels', bushels],
  capacityBu: ['Capacity', bushels],
  binId: ['Bin', nameIn('bins')],
  fieldId: ['Field', nameIn('fields')],
  allocations: [
    'Goes to',
    async (parts: Part[], farm) => (await Promise.all(parts.map((each) => part(each, farm)))).join(', then '),
  ],
  pricePerBu: ['Price', formatPrice],
  futuresPrice: ['Futures', formatPrice],
  basis: ['Basis', formatPrice],
  feePerBu: ['Fee', formatPrice],
  futuresMonth: ['Futures month', formatMonth],
  startDate: ['Delivery from', formatDay],
  endDate: ['Delivery by', formatDay],
  signedOn: ['Signed', formatDay],
  pricedOn: ['Priced', formatDay],
  closedOn: ['Closed', formatDay],
  amount: ['Amount', formatDollars],
  deductions: ['Deductions', formatDollars],
  method: ['Method', plain],
  reference: ['Reference', plain],
  photoKey: ['Photo', () => 'attached'],
  locked: ['Tied to a payment', yesNo],
  archived: ['Archived', yesNo],
  note: ['Note', plain],
  notes: ['Notes', plain],
  voidReason: ['Reason', plain],
  reason: ['Reason', plain],
};

/** What changed, in the farmer's words, with names in place of ids. */
export async function describeChanges(
  farm: FarmReader,
  before: Fields,
  after: Fields,
): Promise<ChangeLine[]> {
  const lines = await Promise.all(
    Object.entries(TOLD)
      .filter(([field]) => field in before || field in after)
      .map(async ([field, [label, show]]) => {
        const tell = async (value: unknown): Promise<string> =>
          (value === null || value === undefined ? '' : await show(value as never, farm)) || BLANK;
        return { label, from: await tell(before[field]), to: await tell(after[field]) };
      }),
  );
  return lines.filter(({ from, to }) => from !== to);
}
