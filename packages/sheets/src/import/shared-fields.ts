import type { Field } from '../reading/field';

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
  ],
} as const satisfies Field;

export const CROP = {
  label: 'Crop',
  kind: 'text',
  names: ['crop', 'commodity', 'grain', 'crop type', 'crop name', 'grain type', 'product', 'comm'],
} as const satisfies Field;

export const CONTRACT_NO = {
  label: 'Contract number',
  kind: 'code',
  names: ['contract number', 'contract no', 'contract', 'contract id'],
} as const satisfies Field;

export const CROP_YEAR = {
  label: 'Crop year',
  kind: 'text',
  names: ['crop year', 'harvest year', 'crop yr'],
} as const satisfies Field;
export const STATUS = { label: 'Status', kind: 'text', names: ['status'] } as const satisfies Field;
export const NOTE = {
  label: 'Note',
  kind: 'text',
  names: ['note', 'comment', 'memo', 'remarks'],
} as const satisfies Field;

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
