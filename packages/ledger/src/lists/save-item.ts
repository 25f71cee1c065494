import { z } from 'zod';
import { defineCommand, fieldsOf, nothingElse, question, saveOf, type Work } from '../kernel/command';
import { addFlags, UNFLAGGED } from '../kernel/flag';
import { blocked, done, forbidden, isRefused, notFound, type Outcome } from '../kernel/outcome';
import { may } from '../kernel/permission';
import type { Row } from '../kernel/tables';
import * as input from '../values/input';
import { findCrop } from './crops';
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
  return list === 'crops' ? findCrop(work.farm, name) : itemByName(work.farm, list, name);
}

/** The name is taken, and by an item that is not as this one was described. */
function isUnlike(holder: object, details: object): boolean {
  return Object.entries(details).some(([field, value]) => {
    const held: unknown = Reflect.get(holder, field);
    const isText = typeof value === 'string' && typeof held === 'string';
    return value !== null && (isText ? nameKeyOf(value) !== nameKeyOf(held) : value !== held);
  });
}

/** Two drivers who add the same buyer offline end up with one: the second becomes an alias of the first. */
async function addItem<L extends ListName>(
  work: Work,
  list: L,
  item: Row<L>,
  details: object,
): Promise<Outcome> {
  const { farm } = work;
  const already = await farm.get(list, item.id);
  if (already) return done(already.aliasOf ?? already.id);
  const holder = await holderOf(work, list, item.name);
  const message = `${holder?.name} is already on the list, with other details, and those stand. If this is another, give it a name of its own.`;
  const flags = question(work, holder && isUnlike(holder, details) ? [{ code: 'same_name', message }] : []);
  if (isRefused(flags)) return flags;

  await farm.put(list, { ...item, nameKey: nameKeyOf(item.name), aliasOf: holder?.id ?? null });
  const kept = holder && (await farm.get(list, holder.id));
  if (kept) await farm.put(list, addFlags({ ...kept, archived: false }, flags));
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
    const { name: _name, archived: _archived, ...details } = changes;
    return addItem(work, list, { ...named, ...blank, ...changes } as Row<L>, details);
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
  async run(work, save) {
    const { name = '', location } = save.changes;
    const namesake = save.isNew && location ? await itemByName(work.farm, 'buyers', name) : undefined;
    // One company's two elevators number their tickets and pay apart, so each is a buyer, named for its place.
    const isElsewhere = namesake?.location && isUnlike(namesake, { location });
    const changes = isElsewhere ? { ...save.changes, name: `${name}, ${location}` } : save.changes;
    return saveItem(work, 'buyers', { location: null }, { ...save, changes });
  },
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
