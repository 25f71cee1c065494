import type { z } from 'zod';
import { byId, type CommandDefinition, defineCommand, missing, type Work } from '../kernel/command';
import { done, invalidField, notFound, type Refused } from '../kernel/outcome';
import type { Row } from '../kernel/tables';
import * as input from '../values/input';
import { type Crop, findCrop } from './crops';
import { itemById } from './names';

type Mergeable = 'buyers' | 'crops' | 'fields';
type Kept<L extends Mergeable> = L extends 'crops' ? Crop : Row<L>;
type MergeInput = z.ZodType<{ id: string; intoId: string }, { id: string; intoId: string | number | null }>;

/** The command that folds one item of a list into another. Its name lives on as another spelling of the one kept. */
export function defineMerge<L extends Mergeable>(
  list: L,
  moveRecords: (work: Work, merged: Row<L>, kept: Kept<L>) => Promise<Refused | void>,
): CommandDefinition<MergeInput> {
  const noun = list.slice(0, -1);
  return defineCommand<MergeInput>({
    kind: 'action',
    table: list,
    permission: 'owner',
    input: byId.extend({ intoId: input.required(input.reference(noun), `Choose the ${noun} to keep`) }),
    refersTo: ({ intoId }) => ({ [list]: [intoId] }),
    async run(work, { id, intoId }) {
      const { farm } = work;
      const merged = await farm.get(list, id);
      const kept = await (list === 'crops' ? findCrop(farm, intoId) : itemById(farm, list, intoId));
      if (!merged) return notFound(noun);
      if (!kept) return missing(work, 'intoId', noun);
      if (id === intoId) return invalidField('intoId', `Choose a different ${noun} to merge into`);
      if ((merged.aliasOf ?? merged.id) === kept.id) return done(kept.id);
      const source = await itemById(farm, list, id);
      if (!source) return notFound(noun);

      const refused = await moveRecords(work, source, kept as Kept<L>);
      if (refused) return refused;
      const aliases = await farm.range<Mergeable>(list, { index: 'byAlias', key: [source.id] });
      for (const alias of [source, ...aliases])
        await farm.put<Mergeable>(list, { ...alias, aliasOf: kept.id });
      return done(kept.id);
    },
  });
}
