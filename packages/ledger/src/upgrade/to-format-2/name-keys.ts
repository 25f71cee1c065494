import { nameKeyOf } from '../../lists/names';
import type { UpgradeStep } from '../step';

/** Format 1 took "Smith 1-2" and "Smith 12" for one name. */
export const nameKeys: UpgradeStep = {
  rows(tables) {
    for (const list of ['buyers', 'crops', 'fields']) {
      const items = tables.get<{ id: string; name: string }>(list);
      tables.set(
        list,
        items.map((item) => ({ ...item, nameKey: nameKeyOf(item.name) })),
      );
    }
  },
};
