/** REST takes a command's fields side by side, where the command itself may nest some under `changes`. */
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
  const { changes, isNew: _isNew, ...outer } = shapeOf(input);
  return { ...outer, ...shapeOf(changes) };
}

/** Other fields are dropped, so that a record as it was answered can be sent back. */
export function nestFor(input: z.ZodType, flat: Fields): Fields {
  const pick = (shape: Shape): Fields =>
    Object.fromEntries(
      Object.keys(shape).flatMap((name) => (flat[name] === undefined ? [] : [[name, flat[name]]])),
    );
  const outer = shapeOf(input);
  return outer.changes ? { ...pick(outer), changes: pick(shapeOf(outer.changes)) } : pick(outer);
}
