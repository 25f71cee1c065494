import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Segmented } from '@/ui';

const WAYS = [
  { value: 'record', label: 'Record payment' },
  { value: 'check', label: 'Tick its loads' },
  { value: 'audit', label: 'Read its sheet' },
] as const;

/** The three ways to enter a check: an amount on one sale, load by load, or from the buyer's sheet. */
export function CheckWays({ way }: { way: (typeof WAYS)[number]['value'] }): ReactElement {
  return (
    <Segmented
      label="How to enter it"
      hideLabel
      options={WAYS}
      value={way}
      onChange={(next) => router.replace(`/payments/${next}`)}
    />
  );
}
