import { type Bin, formatBushels } from '@grain/ledger';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { ask, Button, type ButtonProps } from '@/ui';

import { useOpenTicket } from './use-ticket-form';

/** The bins that a load under review could have come out of. There are none for one hauled straight from a field. */
export function useLikelyBins(): Bin[] {
  const { form, isReview } = useOpenTicket();
  const { crop, binId, fieldId } = form.values;
  const bins = useFarmQuery((farm) => farm.range('bins', { index: 'all' }), []) ?? [];
  if (!isReview || (fieldId && !binId)) return [];
  return bins.filter((bin) => bin.id === binId || (bin.crop === crop && bin.currentBu > 0 && !bin.archived));
}

function askWhich(bins: Bin[]): Promise<string | undefined> {
  return ask({
    title: 'Which bin?',
    message: 'The load comes off the bin that you choose.',
    choices: [
      ...bins.map(({ id, name, currentBu }) => ({
        label: `${name} · ${formatBushels(currentBu)} bu`,
        value: id,
      })),
      { label: 'No bin', value: '', kind: 'quiet' },
    ],
  });
}

/** A wrong default would drain a bin, so the day's first load has none. This stands by Save, since its field is far down. */
export function BinPrompt({ bins, size }: { bins: Bin[]; size: ButtonProps['size'] }): ReactElement {
  const { form } = useOpenTicket();
  const chosen = bins.find(({ id }) => id === form.values.binId);
  const only = !chosen && bins.length === 1 ? bins[0] : undefined;
  async function choose(): Promise<void> {
    const binId = only?.id ?? (await askWhich(bins));
    if (binId !== undefined) await form.setFieldValue('binId', binId);
  }
  return (
    <Button
      size={size}
      icon={chosen && Check}
      label={chosen?.name ?? `Out of ${only?.name ?? 'a bin'}?`}
      spoken={chosen && `${chosen.name}: change the bin`}
      disabled={form.isSubmitting}
      onPress={choose}
    />
  );
}
