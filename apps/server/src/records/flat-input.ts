/** REST takes a command's fields side by side, where the command itself may nest some under `changes`. */
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

type Shape = Record<string, z.ZodType>;
type Fields = Record<string, unknown>;

/** The object schema inside a command's input. Of a save's two forms, the edit comes first. */
function shapeOf(schema: unknown): Shape {
  if (schema instanceof z.ZodPipe) return shapeOf(schema.in);
  if (schema instanceof z.ZodUnion) return shapeOf(schema.options[0]);
  return schema instanceof z.ZodObject ? schema.shape : {};
}

export function flatShapeOf(input: z.ZodType): Shape {
  const { changes, isNew: _isNew, suggested: _suggested, ...outer } = shapeOf(input);
  return { ...outer, ...shapeOf(changes) };
}

function pick(shape: Shape, flat: Fields, unless: Fields = {}): Fields {
  const given = Object.keys(shape).filter(
    (name) => flat[name] !== undefined && !isDeepStrictEqual(flat[name], unless[name]),
  );
  return Object.fromEntries(given.map((name) => [name, flat[name]]));
}

/**
 * A record can be sent back as it was `fetched`. Fields that the command does not take are dropped, and so are
 * changes that only repeat it: a ticket's old bushels beside a new weight are no override.
 */
export function nestFor(input: z.ZodType, flat: Fields, fetched?: Fields): Fields {
  const outer = shapeOf(input);
  const fields = pick(outer, flat);
  return outer.changes ? { ...fields, changes: pick(shapeOf(outer.changes), flat, fetched) } : fields;
}
