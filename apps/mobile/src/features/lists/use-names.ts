import { allCrops, allOwners, itemsOf, type FarmReader } from '@grain/ledger';
import type { RecordStore } from '@grain/sync';
import { useCallback, useSyncExternalStore } from 'react';

import { useFarm } from '@/features/session';

type Kind = 'buyer' | 'crop' | 'bin' | 'field' | 'owner' | 'member';
type Directory = Record<Kind, [id: string, name: string][]>;

/** Each answers '' for no id, and for one that is unknown. */
export type Names = Record<Kind, (id: string | null | undefined) => string>;

async function readDirectory(farm: FarmReader): Promise<Directory> {
  const pairs = (rows: { id: string; name: string }[]): Directory[Kind] =>
    rows.map(({ id, name }) => [id, name]);
  const members = await Promise.all(
    ['active', 'suspended', 'removed'].map((status) =>
      farm.range('members', { index: 'byStatus', key: [status] }),
    ),
  );
  return {
    buyer: pairs(await itemsOf(farm, 'buyers')),
    crop: pairs(await allCrops(farm)),
    bin: pairs(await farm.range('bins', { index: 'all' })),
    field: pairs(await itemsOf(farm, 'fields')),
    owner: pairs(await allOwners(farm)),
    member: members.flat().map(({ id, displayName }) => [id, displayName]),
  };
}

function namesIn(directory: Partial<Directory>): Names {
  const lookUp = (kind: Kind): Names[Kind] => {
    const names = new Map(directory[kind]);
    return (id) => names.get(id ?? '') ?? '';
  };
  return {
    buyer: lookUp('buyer'),
    crop: lookUp('crop'),
    bin: lookUp('bin'),
    field: lookUp('field'),
    owner: lookUp('owner'),
    member: lookUp('member'),
  };
}

/** "2026 corn". */
export function harvestName({ crop, cropYear }: { crop: string; cropYear: number }, names: Names): string {
  return `${cropYear} ${names.crop(crop).toLowerCase()}`;
}

/** The names as they stand, for a query that must not run ahead of them. */
export async function readNames(farm: FarmReader): Promise<Names> {
  return namesIn(await readDirectory(farm));
}

/** One reading of the lists serves every row on screen, and they draw again only when a name changes. */
class NameBook {
  names = namesIn({});
  private text = '';
  private readings = 0;
  private stop?: () => void;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly records: RecordStore) {}

  follow(listener: () => void): () => void {
    if (this.listeners.size === 0) {
      this.stop = this.records.subscribe(() => void this.refresh());
      void this.refresh();
    }
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) this.stop?.();
    };
  }

  private async refresh(): Promise<void> {
    const reading = ++this.readings;
    const directory = await readDirectory(this.records.farm);
    const text = JSON.stringify(directory);
    if (reading !== this.readings || text === this.text) return;
    this.text = text;
    this.names = namesIn(directory);
    for (const listener of this.listeners) listener();
  }
}

const books = new WeakMap<RecordStore, NameBook>();

function bookOf(records: RecordStore): NameBook {
  const book = books.get(records) ?? new NameBook(records);
  books.set(records, book);
  return book;
}

/** `names.buyer(ticket.buyerId)`. Cheap enough to call in every row of a list. */
export function useNames(): Names {
  const book = bookOf(useFarm().records);
  const follow = useCallback((listener: () => void) => book.follow(listener), [book]);
  return useSyncExternalStore(follow, () => book.names);
}
