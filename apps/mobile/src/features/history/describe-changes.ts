import type { FarmReader } from '@grain/ledger';

import { FIELD_WORDS } from './field-words';

type Fields = Record<string, unknown>;

/** A blank is the empty string. */
export interface ChangeLine {
  label: string;
  from: string;
  to: string;
}

/** A ticket's allocations already say these. */
const IN_ALLOCATIONS = ['contractId', 'unitPrice'];

/** What changed, in the farmer's words, with names in place of ids. */
export async function describeChanges(
  farm: FarmReader,
  before: Fields,
  after: Fields,
): Promise<ChangeLine[]> {
  const lines = await Promise.all(
    Object.entries(FIELD_WORDS)
      .filter(([field]) => !('allocations' in after && IN_ALLOCATIONS.includes(field)))
      .map(async ([field, [label, show]]) => {
        const tell = async (value: unknown): Promise<string> =>
          value === null || value === undefined ? '' : show(value as never, farm);
        return { label, from: await tell(before[field]), to: await tell(after[field]) };
      }),
  );
  return lines.filter(({ from, to }) => from !== to);
}
