import { z } from 'zod';
import { defineCommand, fieldsOf, nothingElse, saveOf, type Work } from '../kernel/command';
import { UNFLAGGED } from '../kernel/flag';
import { blocked, done, forbidden, notFound, type Outcome } from '../kernel/outcome';
import { may } from '../kernel/permission';
import type { Row } from '../kernel/tables';
import * as input from '../values/input';
import { standardCrop } from './crops';
import { itemById, itemByName, type ListName, nameKeyOf } from './names';
import { OWN } from './owners';

type Named = Pick<Row<ListName>, 'id' | 'name' | 'nameKey' | 'aliasOf' | 'archived' | 'flags' | 'flagged'>;
type Details<L extends ListName> = Omit<Row<L>, keyof Named>;

interface Save<L extends ListName> {
  id: string;
  isNew: boolean;
  changes: Partial<Details<L> & Pick<Named, 'name' | 'archived'>>;
}

async function holderOf(
  work: Work,
  list: ListName,
  name: string,
): Promise<Pick<Named, 'id' | 'name'> | undefined> {
  if (list === 'owners' && nameKeyOf(name) === OWN.nameKey) return OWN;
  return (list === 'crops' ? standardCrop(name) : undefined) ?? itemByName(work.farm, list, name);
}

/** Two drivers who add the same buyer offline end up with one: the second becomes an alias of the first. */
async function addItem<L extends ListName>(work: Work, list: L, item: Row<L>): Promise<Outcome> {
  const already = await work.farm.get(list, item.id);
  if (already) return done(already.aliasOf ?? already.id);
  const holder = await holderOf(work, list, item.name);
  await work.farm.put(list, { ...item, nameKey: nameKeyOf(item.name), aliasOf: holder?.id ?? null });
  const revived = holder && (await work.farm.get(list, holder.id));
  if (revived?.archived) await work.farm.put(list, { ...revived, archived: false });
  return done(holder?.id ?? item.id);
}

export async function saveItem<L extends ListName>(
  work: Work,
  list: L,
  blank: Details<L>,
  { id, isNew, changes }: Save<L>,
): Promise<Outcome> {
  if (isNew) {
    const named: Named = { id, name: '', nameKey: '', aliasOf: null, archived: false, ...UNFLAGGED };
    return addItem(work, list, { ...named, ...blank, ...changes } as Row<L>);
  }
  if (!may(work.actor, 'finance')) return forbidden();
  const before = await itemById(work.farm, list, id);
  if (!before) return notFound(list.slice(0, -1));
  const name = changes.name ?? before.name;
  const holder = await holderOf(work, list, name);
  if (holder && holder.id !== before.id)
    return blocked('name_taken', `${holder.name} is already on the list`, 'name');
  await work.farm.put(list, { ...before, ...changes, nameKey: nameKeyOf(name) });
  return done(before.id);
}

export const named = z.object({
  name: input.required(input.text('Name'), 'Enter a name'),
  archived: z.boolean(),
});

const buyerFields = named.extend({ location: input.text('Location') });

export const saveBuyer = defineCommand({
  kind: 'edit',
  table: 'buyers',
  permission: 'member',
  defersTotals: true,
  input: saveOf(buyerFields, ['name']),
  writes: fieldsOf(buyerFields),
  refersTo: nothingElse,
  run: (work, save) => saveItem(work, 'buyers', { location: null }, save),
});

const cropFields = named.extend({
  standardLbsPerBu: input.required(input.poundsPerBushel('Pounds a bushel'), 'Enter the pounds in a bushel'),
});

export const saveCrop = defineCommand({
  kind: 'edit',
  table: 'crops',
  permission: 'member',
  defersTotals: true,
  input: saveOf(cropFields, ['name', 'standardLbsPerBu']),
  writes: fieldsOf(cropFields),
  refersTo: nothingElse,
  run: (work, save) => saveItem(work, 'crops', { standardLbsPerBu: 0 }, save),
});
