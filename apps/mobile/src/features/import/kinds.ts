import type { Permission } from '@grain/ledger';
import type { ImportName } from '@grain/sheets';

interface Kind {
  label: string;
  noun: string;
  permission: Permission;
  advice: string;
  example: string[][];
}

/** In the order that a farm should bring them in, since tickets name contracts and bins. */
export const KINDS: Record<ImportName, Kind> = {
  bins: {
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
  contracts: {
    label: 'Contracts',
    noun: 'contract',
    permission: 'finance',
    advice: 'One row a contract. Fill in Delivered only for loads whose tickets you will not be bringing in.',
    example: [
      ['Contract', 'Crop', 'Bushels', 'Price', 'Buyer', 'Start', 'End', 'Delivered'],
      ['F-101', 'Corn', '5,000', '4.52', 'Co-op', '10/1/26', '10/31/26', '1,876'],
      ['F-102', 'Beans', '2,000', '10.40', 'Co-op', '11/1/26', '11/30/26', '0'],
    ],
  },
  tickets: {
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
};
