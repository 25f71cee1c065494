import type { Permission } from '@grain/ledger';
import type { ImportName } from '@grain/sheets';
import type { Href } from 'expo-router';

interface Kind {
  label: string;
  noun: string;
  permission: Permission;
  /** The screen that lists them. */
  list: { name: string; path: Href };
  /** What may be given once for all the rows that name none. */
  given: ('buyer' | 'crop')[];
  advice: string;
  example: string[][];
}

/** In the order that a farm should bring them in, since each names those before it. */
export const KINDS: Record<ImportName, Kind> = {
  fields: {
    label: 'Fields',
    noun: 'row',
    permission: 'finance',
    list: { name: 'fields', path: '/settings/fields' },
    given: [],
    advice: 'One row a field, or with a crop and its year, one row a planting.',
    example: [
      ['Field', 'Acres', 'Crop', 'Year', 'Yield goal', 'Landlord', 'Landlord share'],
      ['North 80', '78.5', 'Corn', '2026', '200', 'Miller', '33.33%'],
      ['Creek', '40', 'Beans', '2026', '60', '', ''],
    ],
  },
  bins: {
    list: { name: 'bins', path: '/bins' },
    given: [],
    label: 'Bins',
    noun: 'bin',
    permission: 'owner',
    advice: 'One row a bin. The bushels in it now become its opening balance.',
    example: [
      ['Bin', 'Capacity', 'Crop', 'Bushels'],
      ['Bin 1', '10,000', 'Corn', '8,000'],
      ['Bin 2', '6,000', 'Beans', '1,850'],
    ],
  },
  loads: {
    label: 'Loads to bins',
    noun: 'load',
    permission: 'member',
    list: { name: 'bins', path: '/bins' },
    given: [],
    advice: 'One row a load from a field into your own bin, as a cart or a farm scale lists them.',
    example: [
      ['Date', 'Field', 'Crop', 'Bin', 'Weight', 'Moisture'],
      ['10/12/26', 'North 80', 'Corn', 'Bin 1', '56,000', '18.0'],
      ['10/12/26', 'North 80', 'Corn', 'Bin 1', '54,200', '17.6'],
    ],
  },
  contracts: {
    list: { name: 'contracts', path: '/contracts' },
    given: ['buyer', 'crop'],
    label: 'Contracts',
    noun: 'contract',
    permission: 'finance',
    advice:
      'One row a contract. What is already delivered counts at once, and its tickets take its place if you bring them in.',
    example: [
      ['Contract', 'Crop', 'Bushels', 'Price', 'Buyer', 'Start', 'End', 'Delivered'],
      ['F-101', 'Corn', '5,000', '4.52', 'Co-op', '10/1/26', '10/31/26', '1,876'],
      ['F-102', 'Beans', '2,000', '10.40', 'Co-op', '11/1/26', '11/30/26', '0'],
    ],
  },
  tickets: {
    list: { name: 'tickets', path: '/tickets' },
    given: ['buyer', 'crop'],
    label: 'Tickets',
    noun: 'ticket',
    permission: 'member',
    advice:
      'One row a load, with its weights or just its bushels. Bring in bins and contracts first, so that loads can name them.',
    example: [
      ['Ticket #', 'Date', 'Crop', 'Bushels', 'Buyer', 'Contract'],
      ['4471', '10/12/26', 'Corn', '555.89', 'Co-op', 'F-101'],
      ['4480', '10/12/26', 'Corn', '948.21', 'Co-op', 'F-101'],
    ],
  },
  checks: {
    label: 'Checks',
    noun: 'check',
    permission: 'finance',
    list: { name: 'payments', path: '/payments' },
    given: ['buyer'],
    advice: 'One row a check, or one for each contract or ticket that it pays. Bring in the tickets first.',
    example: [
      ['Check #', 'Date', 'Buyer', 'Amount', 'Deductions', 'Contract'],
      ['5041', '11/2/26', 'Co-op', '6,558.53', '240.00', 'F-101'],
      ['5107', '11/30/26', 'Co-op', '9,152.00', '', 'F-102'],
    ],
  },
};
