import type { FarmReader } from '../kernel/farm-reader';
import { first } from '../kernel/scan';
import type { Row } from '../kernel/tables';

export type ListName = 'buyers' | 'crops' | 'fields' | 'owners';

/** "Riverside Co-op" and "riverside coop" are one name. "Smith 1-2" and "Smith 12" are two. */
export function nameKeyOf(name: string): string {
  const lower = name.normalize('NFKD').toLowerCase();
  return (
    lower.replace(/(\d)[^\p{L}\p{N}]+(?=\d)|[^\p{L}\p{N}]/gu, (_, digit?: string) =>
      digit ? `${digit}-` : '',
    ) || lower
  );
}

async function throughAlias<L extends ListName>(
  farm: FarmReader,
  list: L,
  item: Row<L> | undefined,
): Promise<Row<L> | undefined> {
  return item?.aliasOf ? farm.get(list, item.aliasOf) : item;
}

export async function itemById<L extends ListName>(
  farm: FarmReader,
  list: L,
  id: string,
): Promise<Row<L> | undefined> {
  return throughAlias(farm, list, await farm.get(list, id));
}

export async function itemByName<L extends ListName>(
  farm: FarmReader,
  list: L,
  name: string,
): Promise<Row<L> | undefined> {
  const item = await first<ListName>(farm, list, { index: 'byName', key: [nameKeyOf(name)] });
  return throughAlias(farm, list, item as Row<L> | undefined);
}

/** A list by name, with its archived items and without its aliases. */
export function itemsOf<L extends ListName>(farm: FarmReader, list: L): Promise<Row<L>[]> {
  return farm.range<ListName>(list, { index: 'byAlias', key: [null] }) as Promise<Row<L>[]>;
}
