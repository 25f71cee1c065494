import { type Deduction, parseNumber } from '@grain/ledger';

import type { FieldPaths } from './field-paths';

export interface TypedDeduction {
  kind: Deduction['kind'];
  amount: string;
}

export const BLANK_DEDUCTION: TypedDeduction = { kind: 'other', amount: '' };

/** For live totals, where what is blank or half typed counts as nothing. */
export function figureTyped(text: string): number {
  return parseNumber(text) || 0;
}

/** The lines that have an amount. `paths` learns where each one is in the form. */
export function linesToSave(
  lines: TypedDeduction[],
  { paths, inCommand, inForm }: { paths: FieldPaths; inCommand: string; inForm: string },
): TypedDeduction[] {
  const filled = lines.filter(({ amount }) => amount.trim() !== '');
  filled.forEach((line, at) =>
    paths.set(`${inCommand}.${at}.amount`, `${inForm}.${lines.indexOf(line)}.amount`),
  );
  return filled;
}
