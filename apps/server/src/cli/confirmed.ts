import { existsSync, readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { plainCropName, problemsOf, readValuesSchema, type ReadValues } from '@grain/ledger';
import { z } from 'zod';
import { OperatorError } from '../operator-error';

const lineSchema = readValuesSchema.extend({
  file: z.string('Each line needs "file", the path of its photo'),
});

function jsonIn(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

/** The tickets in a file of JSON lines. A photo's path is from the working folder, or else from the file's own. */
export function confirmedIn(path: string): { photo: string; fields: ReadValues }[] {
  if (!existsSync(path)) throw new OperatorError(`There is no such file: ${path}`);
  const lines = new TextDecoder().decode(readFileSync(path)).split(/\r\n?|\n/);
  return lines.flatMap((line, at) => {
    if (line.trim() === '') return [];
    const refuse = (why: string): OperatorError => new OperatorError(`${path}, line ${at + 1}: ${why}`);
    const json = jsonIn(line);
    if (typeof json !== 'object' || !json || Array.isArray(json))
      throw refuse('Each line must be one JSON object.');
    const parsed = lineSchema.safeParse(json);
    if (!parsed.success)
      throw refuse(
        problemsOf(parsed.error)
          .map(({ field, message }) => `${field}: ${message}`)
          .join('; '),
      );
    const { file, ...fields } = parsed.data;
    const photo = [file, resolve(dirname(path), file)].find((each) => existsSync(each));
    if (!photo) throw refuse(`There is no such photo: ${file}`);
    const crop = fields.crop && (plainCropName(fields.crop) ?? fields.crop).toLowerCase();
    return [{ photo, fields: { ...fields, crop } }];
  });
}
