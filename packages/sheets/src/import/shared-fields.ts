import { type ShownField, TICKET_FIELDS } from '@grain/ledger';
import type { Field, Fields } from '../reading/field';

/** How a cell is read for each kind of field that may have headings. */
const READ_AS = {
  text: 'text',
  code: 'code',
  day: 'day',
  pounds: 'pounds',
  bushels: 'bushels',
  percent: 'percent',
  lbsPerBu: 'percent',
  price: 'price',
} as const;

type Headed = ShownField & { kind: keyof typeof READ_AS; headings: string };
export type ColumnFor<Given extends Headed> = Field &
  Required<Pick<Field, keyof Given & 'vague'>> & { kind: (typeof READ_AS)[Given['kind']] };

export function columnFor<Given extends Headed>({ label, kind, headings, vague }: Given): ColumnFor<Given> {
  const column: Field = {
    label: kind === 'pounds' ? `${label} in pounds` : label,
    kind: READ_AS[kind],
    names: headings.split(/,\s+/),
    vague: vague && { names: vague.headings.split(/,\s+/), range: vague.range },
  };
  return column as ColumnFor<Given>;
}

// Vendor, Customer, Producer and Patron are the farmer, so none of them is a name for the buyer.
export const BUYER = {
  label: 'Buyer',
  kind: 'text',
  names: [
    'buyer',
    'buyer name',
    'elevator buyer',
    'buyer elevator',
    'elevator',
    'elevator name',
    'sold to',
    'purchaser',
    'company',
    'company name',
  ],
  groupNames: ['buyer', 'elevator', 'sold to'],
  isName: true,
} as const satisfies Field;

export const CROP = {
  label: 'Crop',
  kind: 'text',
  names: [
    'crop',
    'commodity',
    'grain',
    'crop type',
    'crop name',
    'grain type',
    'product',
    'comm',
    'commodity description',
    'commodity name',
    'commodity code',
    'product description',
    'product name',
    'kind of grain',
  ],
  groupNames: ['crop', 'commodity', 'grain', 'product'],
} as const satisfies Field;

export const CONTRACT_NO = {
  label: 'Contract number',
  kind: 'code',
  names: ['contract number', 'contract no', 'contract', 'contract id'],
  groupNames: ['contract', 'contract no'],
} as const satisfies Field;

export const CROP_YEAR = {
  label: 'Crop year',
  kind: 'text',
  names: ['crop year', 'harvest year', 'crop yr'],
  groupNames: ['crop year'],
} as const satisfies Field;
export const STATUS = { label: 'Status', kind: 'text', names: ['status'] } as const satisfies Field;
export const NOTE = columnFor(TICKET_FIELDS.note);

export const FIELD = {
  label: 'Field',
  kind: 'text',
  names: ['field', 'field name', 'from field'],
  groupNames: ['field'],
} as const satisfies Field;

/** These two give the bushels that are paid on, in a file that has no column of them. */
export const SHRINK_COLUMNS = {
  paidLbs: {
    label: 'Weight after shrink',
    kind: 'pounds',
    names: [
      'dry weight',
      'net dry weight',
      'pay weight',
      'paid weight',
      'adjusted weight',
      'adj weight',
      'clean weight',
      'shrunk weight',
      'dry lbs',
      'dry kg',
    ],
  },
  shrinkBu: { label: 'Bushels of shrink', kind: 'bushels', names: ['shrink bushels', 'bushels shrink'] },
} as const satisfies Fields;

export const LBS_PER_BU = {
  label: 'Pounds a bushel',
  kind: 'percent',
  names: ['lbs per bushel', 'standard lbs per bu'],
  isOurs: true,
} as const satisfies Field;
export const ARCHIVED = {
  label: 'Archived',
  kind: 'text',
  names: ['archived'],
  isOurs: true,
} as const satisfies Field;
/** Never plain "ID": two files that both count from 1 would pass for the same records. */
export const RECORD_ID = {
  label: 'Record ID',
  kind: 'text',
  names: ['record id'],
  isOurs: true,
} as const satisfies Field;

export function isYes(text: string | null): boolean {
  return /^(y|yes|true|1|x)$/i.test(text ?? '');
}
