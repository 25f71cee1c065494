import { type FiguredCheck, formatDollars } from '@grain/ledger';
import type { ReactElement } from 'react';

import { Chip, Figure, Inline } from '@/ui';

/** What the ticked tickets come to, against the check as written. */
export function Difference({
  figured,
  hasTotal,
}: {
  figured: FiguredCheck;
  hasTotal: boolean;
}): ReactElement {
  const { expected, difference } = figured;
  const gap = `${formatDollars(Math.abs(difference))} ${difference < 0 ? 'short' : 'over'}`;
  return (
    <Inline spread testID="difference">
      <Figure size="medium" label="Check should be" value={formatDollars(expected)} />
      <Inline>
        {!hasTotal ? (
          <Chip label="Enter its total" />
        ) : difference === 0 ? (
          <Chip label="Check agrees" tone="good" />
        ) : (
          <Chip label={gap} tone={difference < 0 ? 'danger' : 'warning'} />
        )}
      </Inline>
    </Inline>
  );
}
