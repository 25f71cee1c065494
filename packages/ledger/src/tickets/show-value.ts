import type { FarmReader } from '../kernel/farm-reader';
import { findCrop } from '../lists/crops';
import { type FieldKind, isPlain, showPlain } from '../values/field';
import type { Part } from './records';

const GONE = '(deleted)';
const PLACES: Record<Part['kind'], string> = {
  contract: 'a contract',
  spot: 'spot',
  storage: 'the elevator, unpriced',
  landlord: 'the landlord',
};

async function placeOf(farm: FarmReader, { kind = 'storage', contractId, unitPrice }: Part): Promise<string> {
  if (contractId) return `contract ${await showValue(farm, 'contract', contractId)}`;
  return unitPrice ? `spot at ${showPlain('price', unitPrice)}` : PLACES[kind];
}

async function showParts(farm: FarmReader, parts: Part[]): Promise<string> {
  const told: string[] = [];
  for (const part of parts) {
    const place = await placeOf(farm, part);
    told.push(part.bushels === null ? place : `${place} (${showPlain('bushels', part.bushels)})`);
  }
  return told.join(', then ');
}

/** A field's value in the farmer's words, with names in place of ids. A blank is the empty string. */
export async function showValue(farm: FarmReader, kind: FieldKind, value: unknown): Promise<string> {
  if (isPlain(kind)) return showPlain(kind, value);
  if (value === null || value === undefined) return '';
  const id = value as string;
  switch (kind) {
    case 'parts':
      return showParts(farm, value as Part[]);
    case 'crop':
      return (await findCrop(farm, id))?.name ?? showPlain('choice', id);
    case 'contract':
      return (await farm.get('contracts', id))?.contractNo ?? GONE;
    case 'buyer':
    case 'bin':
    case 'field':
      return (await farm.get(`${kind}s`, id))?.name ?? GONE;
  }
}
