import { z } from 'zod';
import { defineCommand, fieldsOf, nothingElse, saveOf } from '../kernel/command';
import { blocked } from '../kernel/outcome';
import { first } from '../kernel/scan';
import { itemById, itemsOf, nameKeyOf } from '../lists/names';
import { OWN } from '../lists/owners';
import { named, saveItem } from '../lists/save-item';

const ownerFields = named.extend({ isOurs: z.boolean() });

export const saveOwner = defineCommand({
  kind: 'edit',
  table: 'owners',
  permission: 'finance',
  defersTotals: true,
  input: saveOf(ownerFields, ['name']),
  writes: fieldsOf(ownerFields),
  refersTo: nothingElse,
  async run(work, save) {
    const { farm } = work;
    const { name, isOurs } = save.changes;
    if (save.id === OWN.id) return blocked('own', "The farm's own can't be changed");
    const before = save.isNew ? undefined : await itemById(farm, 'owners', save.id);
    const isChangingSides = before && isOurs === !before.isOurs;
    if (isChangingSides && (await first(farm, 'deliveries', { index: 'byOwner', key: [before.id] }))) {
      const message = `Loads were delivered in the name of ${before.name}, so this can't change. Add another owner`;
      return blocked('has_deliveries', message, 'isOurs');
    }
    for (const field of before && name ? await itemsOf(farm, 'fields') : []) {
      if (nameKeyOf(field.landlord ?? '') === before?.nameKey)
        await farm.put('fields', { ...field, landlord: name ?? null });
    }
    return saveItem(work, 'owners', { isOurs: false }, save);
  },
});
