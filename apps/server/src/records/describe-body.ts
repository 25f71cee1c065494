import { COMMANDS, problemsOf, TABLES, type CommandName } from '@grain/ledger';
import { z } from 'zod';
import { flatShapeOf, nestFor } from './flat-input';

/** The ledger takes any single value as typed text, which says little. The stored field says text, number or choice. */
function clearest(asTaken: z.ZodType, asStored: z.ZodType | undefined): z.ZodType {
  const takesList = JSON.stringify(z.toJSONSchema(asTaken, { io: 'input' })).includes('"array"');
  return asStored && !takesList ? asStored : asTaken;
}

/** A command's REST body, for OpenAPI. What is required is what the command itself misses in an empty one. */
export function describeBody(command: CommandName, isNew: boolean): z.ZodRawShape {
  const { input, table } = COMMANDS[command];
  const empty = input.safeParse(nestFor(input, { id: 'any', pricingId: 'any', isNew }));
  const needed = empty.error ? problemsOf(empty.error).map(({ field }) => field) : [];
  const stored: Record<string, z.ZodType> = TABLES[table].schema.shape;
  return Object.fromEntries(
    Object.entries(flatShapeOf(input))
      .filter(([name]) => isNew || name !== 'id')
      .map(([name, field]) => {
        const shown = clearest(field, stored[name]);
        return [name, needed.includes(name) ? shown : shown.optional()];
      }),
  );
}
