import { findContract } from '../contracts/find';
import type { FarmReader } from '../kernel/farm-reader';
import { findCrop } from '../lists/crops';
import { findOwner } from '../lists/owners';
import type { Share } from '../plantings/records';
import { type FieldKind, isPlain, showPlain } from '../values/field';
import type { Part } from './records';

const GONE = '(deleted)';
const PLACES: Record<Part['kind'], string> = {
  contract: 'a contract',
  spot: 'spot',
  storage: 'the elevator, unpriced',
  landlord: 'the landlord',
};

async function placeOf(farm: FarmReader, part: Part): Promise<string> {
  const { kind = 'storage', contractId, unitPrice } = part;
  if (contractId) return `contract ${await showValue(farm, 'contract', contractId)}`;
  const place = unitPrice ? `spot at ${showPlain('price', unitPrice)}` : PLACES[kind];
  const owner = await showValue(farm, 'owner', part.ownerId);
  if (!owner) return place;
  return kind === 'landlord' ? owner : `${place} for ${owner}`;
}

async function showParts(farm: FarmReader, parts: Part[]): Promise<string> {
  const told: string[] = [];
  for (const part of parts) {
    const place = await placeOf(farm, part);
    told.push(part.bushels === null ? place : `${place} (${showPlain('bushels', part.bushels)})`);
  }
  return told.join(', then ');
}

async function showShares(farm: FarmReader, shares: Share[]): Promise<string> {
  const told: string[] = [];
  for (const { ownerId, pct } of shares)
    told.push(`${await showValue(farm, 'owner', ownerId)} ${showPlain('percent', pct)}`);
  return told.join(', ');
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
      return (await findContract(farm, id))?.contractNo ?? GONE;
    case 'owner':
      return (await findOwner(farm, id))?.name ?? GONE;
    case 'shares':
      return showShares(farm, value as Share[]);
    case 'buyer':
    case 'bin':
    case 'field':
      return (await farm.get(`${kind}s`, id))?.name ?? GONE;
  }
}
