import { CONTRACT_NO } from '../import/shared-fields';
import { TICKET_COLUMNS } from '../import/ticket-fields';
import type { Fields } from '../reading/field';

const { ticketNo, date, netBushels, netLbs } = TICKET_COLUMNS;

export const SETTLEMENT_FIELDS = {
  ticketNo,
  date,
  contractNo: CONTRACT_NO,
  // Some buyers head their bushels "Net Weight".
  bushels: {
    ...netBushels,
    label: 'Bushels paid',
    vague: { ...netBushels.vague, names: [...netBushels.vague.names, 'net weight'] },
  },
  netLbs: {
    ...netLbs,
    names: netLbs.names.filter((name) => name !== 'net weight'),
    vague: { ...netLbs.vague, names: ['net weight', ...netLbs.vague.names] },
  },
  price: {
    label: 'Price',
    kind: 'price',
    names: ['price', 'contract price', 'unit price', 'gross price', 'net price', 'rate'],
  },
  grossAmount: {
    label: 'Gross amount',
    kind: 'dollars',
    names: ['gross amount', 'gross value', 'gross dollars', 'gross pay', 'value', 'extension', 'extended'],
  },
  netAmount: {
    label: 'Net amount',
    kind: 'dollars',
    names: [
      'net amount',
      'net value',
      'net dollars',
      'net pay',
      'net due',
      'net proceeds',
      'amount paid',
      'paid',
      'amount',
      'total',
    ],
  },
  drying: {
    label: 'Drying',
    kind: 'dollars',
    names: ['drying', 'drying charge', 'drying amount', 'dry charge', 'drying charges'],
  },
  discount: {
    label: 'Discounts',
    kind: 'dollars',
    names: ['discount', 'discount amount', 'grade discount', 'quality discount'],
  },
  checkoff: {
    label: 'Checkoff',
    kind: 'dollars',
    names: ['checkoff', 'checkoff amount', 'assessment', 'promotion'],
  },
  storage: {
    label: 'Storage',
    kind: 'dollars',
    names: ['storage', 'storage charge', 'storage amount', 'storage charges'],
  },
  freight: { label: 'Freight', kind: 'dollars', names: ['freight', 'trucking', 'hauling'] },
  fee: { label: 'Fees', kind: 'dollars', names: ['fee', 'service fee', 'service charge', 'inspection'] },
  premium: { label: 'Premiums', kind: 'dollars', names: ['premium', 'premiums'] },
  advance: {
    label: 'Paid before',
    kind: 'dollars',
    names: [
      'advance',
      'advances',
      'advanced',
      'advance amount',
      'advance paid',
      'previously paid',
      'prior payments',
    ],
  },
  deductions: {
    label: 'All deductions',
    kind: 'dollars',
    names: ['deduction', 'total deduction', 'charges', 'total charges'],
  },
  reference: {
    label: 'Check number',
    kind: 'code',
    names: ['check no', 'check', 'ach no', 'payment no', 'settlement no'],
  },
  paidOn: {
    label: 'Check date',
    kind: 'day',
    names: ['check date', 'payment date', 'date paid', 'settlement date'],
  },
} as const satisfies Fields;
