import { TICKET_FIELDS, ticketFieldsWith, type TicketFieldWith } from '@grain/ledger';
import type { Fields } from '../reading/field';
import {
  BUYER,
  columnFor,
  type ColumnFor,
  CONTRACT_NO,
  CROP,
  CROP_YEAR,
  FIELD,
  LBS_PER_BU,
  SHRINK_COLUMNS,
  RECORD_ID,
  STATUS,
} from './shared-fields';

/** The fields that the ledger gives headings for. A cell's value goes into the ticket as it is. */
export const BY_HEADING = ticketFieldsWith('headings');

const { ticketNo, date, ...figures } = Object.fromEntries(
  BY_HEADING.map((name) => [name, columnFor(TICKET_FIELDS[name])]),
) as { [Name in TicketFieldWith<'headings'>]: ColumnFor<(typeof TICKET_FIELDS)[Name]> };

/** The rest name things in words where a ticket holds an id, or need reading together. */
export const TICKET_COLUMNS = {
  ticketNo,
  date,
  buyer: { ...BUYER, names: [...BUYER.names, 'delivered to', 'destination', 'to', 'location', 'through'] },
  crop: CROP,
  ...figures,
  ...SHRINK_COLUMNS,
  contractNo: CONTRACT_NO,
  unitPrice: {
    label: 'Spot price',
    kind: 'price',
    names: ['spot price', 'unit price', 'price', 'cash price', 'net price'],
  },
  bin: { label: 'From bin', kind: 'text', names: ['bin', 'source bin', 'from bin', 'bin no', 'bin name'] },
  field: FIELD,
  source: { label: 'From (a bin or field)', kind: 'text', names: ['from', 'source', 'origin', 'came from'] },
  owner: { label: 'In whose name', kind: 'text', names: ['owner', 'grain owner', 'landlord'] },
  cropYear: CROP_YEAR,
  status: STATUS,
  disposition: {
    label: 'Sold or stored',
    kind: 'text',
    names: ['disposition', 'applied to', 'application', 'sale type', 'settlement type', 'sold or stored'],
  },
  uncountedLbs: { label: 'Uncounted pounds', kind: 'pounds', names: ['uncounted lbs'], isOurs: true },
  uncountedBu: { label: 'Uncounted bushels', kind: 'bushels', names: ['uncounted bushels'], isOurs: true },
  lbsPerBu: LBS_PER_BU,
  split: { label: 'Split', kind: 'text', names: ['split'], isOurs: true },
  isOpeningBalance: { label: 'Opening balance', kind: 'text', names: ['opening balance'], isOurs: true },
  ignoresShares: { label: 'Not split by shares', kind: 'text', names: ['not split by shares'], isOurs: true },
  voidReason: { label: 'Void reason', kind: 'text', names: ['void reason'], isOurs: true },
  id: RECORD_ID,
} as const satisfies Fields;
