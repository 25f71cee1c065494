/**
 * A field's landlord and share are its terms for the years to come. They follow its newest planting, so where the
 * two differ, someone has changed the field since.
 */
import type { FarmReader } from '../kernel/farm-reader';
import { UNFLAGGED } from '../kernel/flag';
import type { StagedFarm } from '../kernel/staged-farm';
import { itemById, itemByName, nameKeyOf } from '../lists/names';
import type { Field, Owner } from '../lists/records';
import type { Share } from './records';
import { ownPct } from './shares';

export type Rent = Pick<Field, 'landlord' | 'landlordSharePct'>;

/** A share with no name to it is still someone's. */
export function landlordNameOf({ landlord, landlordSharePct }: Rent): string | null {
  return landlord ?? (landlordSharePct ? 'Landlord' : null);
}

/** The id comes from the name, so that every device and the server make the same owner. */
export function newLandlord(name: string): Owner {
  const nameKey = nameKeyOf(name);
  const id = `landlord-${encodeURIComponent(nameKey).replace(/\W/g, '').slice(0, 120)}`;
  return { id, name, nameKey, aliasOf: null, archived: false, isOurs: false, ...UNFLAGGED };
}

/** The field's terms as shares. A landlord who is not yet an owner becomes one. */
export async function sharesOfRent(farm: StagedFarm, rent: Rent): Promise<Share[]> {
  const name = landlordNameOf(rent);
  if (!name) return [];
  const added = newLandlord(name);
  const owner = (await itemByName(farm, 'owners', name)) ?? (await itemById(farm, 'owners', added.id));
  if (!owner) await farm.put('owners', added);
  return [{ ownerId: (owner ?? added).id, pct: rent.landlordSharePct ?? 0 }];
}

/** The first share that is not ours. */
export async function rentOf(farm: FarmReader, shares: Share[]): Promise<Rent> {
  for (const { ownerId, pct } of shares) {
    const owner = await farm.get('owners', ownerId);
    if (owner && !owner.isOurs) return { landlord: owner.name, landlordSharePct: pct || null };
  }
  return { landlord: null, landlordSharePct: null };
}

/** The shares with their landlord's replaced by the field's. Any other owner keeps theirs, if there is room. */
export async function withRent(farm: StagedFarm, shares: Share[], rent: Rent): Promise<Share[]> {
  const [former] = await sharesOfRent(farm, await rentOf(farm, shares));
  const current = await sharesOfRent(farm, rent);
  if (former?.ownerId === current[0]?.ownerId && former?.pct === current[0]?.pct) return shares;
  const others = shares.filter(({ ownerId }) => ![former?.ownerId, current[0]?.ownerId].includes(ownerId));
  return ownPct([...current, ...others]) < 0 ? current : [...current, ...others];
}
