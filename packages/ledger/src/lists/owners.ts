/** Who can own grain. The farm's own has no row: a record of its grain has a null `ownerId`. */
import type { FarmReader } from '../kernel/farm-reader';
import { UNFLAGGED } from '../kernel/flag';
import { itemById, itemsOf } from './names';
import type { Owner } from './records';

/** The farm's own, as a list shows it and an input may name it. */
export const OWN: Owner = {
  id: 'own',
  name: 'Our farm',
  nameKey: 'ourfarm',
  aliasOf: null,
  archived: false,
  isOurs: true,
  ...UNFLAGGED,
};

export async function findOwner(farm: FarmReader, id: string | null): Promise<Owner | undefined> {
  return id === null || id === OWN.id ? OWN : itemById(farm, 'owners', id);
}

/** What a record stores for this owner. */
export function ownerIdOf({ id }: Pick<Owner, 'id'>): string | null {
  return id === OWN.id ? null : id;
}

export async function allOwners(farm: FarmReader): Promise<Owner[]> {
  return [OWN, ...(await itemsOf(farm, 'owners'))];
}

/** The stored `ownerId`s that a filter means: the one owner that it names, or else all of ours. */
export async function ownersMeant(farm: FarmReader, id?: string): Promise<(string | null)[]> {
  return id ? [ownerIdOf({ id })] : (await allOwners(farm)).filter(({ isOurs }) => isOurs).map(ownerIdOf);
}

export type OwnerTest = (ownerId: string | null) => boolean;

/** Answers the test of whether a stored `ownerId` is one of ours. */
export async function oursTest(farm: FarmReader): Promise<OwnerTest> {
  const ours = new Set(await ownersMeant(farm));
  return (ownerId) => ours.has(ownerId);
}
