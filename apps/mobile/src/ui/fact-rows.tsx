import type { ReactElement } from 'react';

import { Fact } from './panel';

export type FactLine = readonly [label: string, value: string | null | undefined];

/** A Fact for each line that has a value. It is a list, so that a `<Panel rows>` puts seams between them. */
export function factRows(lines: readonly FactLine[]): ReactElement[] {
  return lines
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <Fact key={label} label={label}>
        {value}
      </Fact>
    ));
}
