/** A command's schema passes over fields that it does not know. Between two versions, that would lose them unseen. */
import { z } from 'zod';
import { definitionOf, type UncheckedCommand } from '../catalog/commands';

type Schema = z.core.$ZodType;

/** The schemas that say what may be inside a value: wrappers are taken off, and a union gives all its forms. */
function formsOf(schema: Schema): Schema[] {
  if (schema instanceof z.ZodPipe)
    return formsOf(schema.in instanceof z.ZodTransform ? schema.out : schema.in);
  if (schema instanceof z.ZodUnion) return schema.options.flatMap(formsOf);
  const { def } = schema._zod;
  return 'innerType' in def ? formsOf(def.innerType as Schema) : [schema];
}

function schemasAt(form: Schema, key: string): Schema[] {
  if (form instanceof z.ZodArray) return [form.element];
  if (form instanceof z.ZodRecord) return [form.valueType];
  if (!(form instanceof z.ZodObject)) return [];
  const field: Schema | undefined = Object.hasOwn(form.shape, key) ? form.shape[key] : form.def.catchall;
  return field ? [field] : [];
}

function knownPart(value: unknown, schemas: Schema[], path: string, unknown: string[]): unknown {
  if (typeof value !== 'object' || value === null) return value;
  const kinds = Array.isArray(value) ? [z.ZodArray] : [z.ZodObject, z.ZodRecord];
  const forms = schemas.flatMap(formsOf).filter((form) => kinds.some((kind) => form instanceof kind));
  if (forms.length === 0) return value;

  const known: [string, unknown][] = [];
  for (const [key, inner] of Object.entries(value)) {
    const inside = forms.flatMap((form) => schemasAt(form, key));
    if (inside.length > 0) known.push([key, knownPart(inner, inside, `${path}${key}.`, unknown)]);
    else unknown.push(path + key);
  }
  return Array.isArray(value) ? known.map(([, inner]) => inner) : Object.fromEntries(known);
}

/** Parts a command's input into what this ledger reads, and the paths of the rest, such as `changes.truck`. */
export function splitUnknown({ name, input }: UncheckedCommand): { known: unknown; unknown: string[] } {
  const definition = definitionOf(name);
  const unknown: string[] = [];
  return { known: knownPart(input, definition ? [definition.input] : [], '', unknown), unknown };
}
