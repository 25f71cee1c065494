/** Turns the names in a file into the farm's buyers, crops and fields, adding those that it lacks. */
import {
  type Command,
  findCrop,
  itemById,
  itemByName,
  matchBuyer,
  matchCrop,
  nameKeyOf,
  plainCropName,
  USUAL_LBS_PER_BU,
} from '@grain/ledger';
import type { DryRun } from './dry-run';
import { idFor } from './row-ids';

export interface Found {
  /** Null for a blank, and for a name that could not be added. */
  id: string | null;
  problem?: string;
  /** For a new buyer: one already on the list whose name is much the same. */
  like?: { id: string; name: string };
}

export class Lists {
  private readonly found = {
    buyers: new Map<string, Found>(),
    crops: new Map<string, Found>(),
    fields: new Map<string, Found>(),
    owners: new Map<string, Found>(),
  };

  constructor(private readonly dryRun: DryRun) {}

  /** An export's names are exact: its farm may well keep "ADM" and "ADM Inc" apart. */
  buyer(name: string | null, isExact: boolean): Promise<Found> {
    return this.once('buyers', name, async (name) => {
      const { farm } = this.dryRun;
      const match = isExact ? undefined : await matchBuyer(farm, name);
      if (match?.sure) return { id: match.buyer.id };
      const found = await this.findOrAdd('buyers', name, (id) => ({
        name: 'buyer.save',
        input: { id, isNew: true, changes: { name } },
      }));
      return { ...found, like: match?.buyer };
    });
  }

  crop(written: string | null, lbsPerBu: number | null, isExact: boolean): Promise<Found> {
    return this.once('crops', written, async (written) => {
      const { farm } = this.dryRun;
      const plain = isExact ? undefined : plainCropName(written);
      // A crop with pounds a bushel of its own is its own crop, though it be called "White corn".
      const isPlain =
        plain && (lbsPerBu === null || lbsPerBu === (await findCrop(farm, plain))?.standardLbsPerBu);
      const name = isPlain ? plain : written;
      const known = await (isPlain ? matchCrop : findCrop)(farm, written);
      if (known) return { id: known.id };
      const standardLbsPerBu = lbsPerBu ?? USUAL_LBS_PER_BU[name.toLowerCase()];
      if (typeof standardLbsPerBu !== 'number') {
        return {
          id: null,
          problem: 'Add this crop and its pounds a bushel under Settings, Crops, then import again',
        };
      }
      return this.findOrAdd('crops', name, (id) => ({
        name: 'crop.save',
        input: { id, isNew: true, changes: { name, standardLbsPerBu } },
      }));
    });
  }

  field(name: string | null): Promise<Found> {
    return this.once('fields', name, (name) =>
      this.findOrAdd('fields', name, (id) => ({
        name: 'field.save',
        input: { id, isNew: true, changes: { name } },
      })),
    );
  }

  owner(name: string | null): Promise<Found> {
    return this.once('owners', name, (name) =>
      this.findOrAdd('owners', name, (id) => ({
        name: 'owner.save',
        input: { id, isNew: true, changes: { name } },
      })),
    );
  }

  /** Buyers that the file spells much like one already on the list. */
  lookAlikes(): [name: string, like: string][] {
    return [...this.found.buyers].flatMap(([name, { like }]) =>
      like ? [[name, like.name] as [string, string]] : [],
    );
  }

  private async once(
    list: keyof Lists['found'],
    name: string | null,
    find: (name: string) => Promise<Found>,
  ): Promise<Found> {
    if (name === null) return { id: null };
    const known = this.found[list];
    const found = known.get(name) ?? (await find(name));
    known.set(name, found);
    return found;
  }

  private async findOrAdd(
    list: keyof Lists['found'],
    name: string,
    save: (id: string) => Command,
  ): Promise<Found> {
    const { farm } = this.dryRun;
    const id = idFor(list, nameKeyOf(name));
    // By its id, an item that an earlier import added is found even after it has been renamed.
    const item =
      (await itemByName(farm, list, name.replaceAll('\0', ''))) ?? (await itemById(farm, list, id));
    if (item) return { id: item.id };
    const attempt = await this.dryRun.offer(save(id));
    return attempt.ok ? { id } : { id: null, problem: attempt.refusal.message };
  }
}
