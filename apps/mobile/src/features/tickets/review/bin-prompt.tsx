import { type Bin, formatBushels } from '@grain/ledger';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { ask, Button, type ButtonProps } from '@/ui';

import { useOpenTicket } from './use-ticket-form';

const FROM_THE_FIELD = 'From the field';

/** The bins that a load under review could have come out of. There are none once it names its field. */
export function useLikelyBins(): Bin[] {
  const { form, isReview } = useOpenTicket();
  const { crop, binId, fieldId } = form.values;
  const bins = useFarmQuery((farm) => farm.range('bins', { index: 'all' }), []) ?? [];
  if (!isReview || (fieldId && !binId)) return [];
  return bins.filter((bin) => bin.id === binId || (bin.crop === crop && bin.currentBu > 0 && !bin.archived));
}

/** Answers a bin's id, or '' for the field. */
function askWhere(bins: Bin[]): Promise<string | undefined> {
  return ask({
    title: 'Where is this load from?',
    message: 'A load from the field counts as harvest. A load from a bin comes off that bin.',
    choices: [
      { label: FROM_THE_FIELD, value: '' },
      ...bins.map(({ id, name, currentBu }) => ({
        label: `${name} · ${formatBushels(currentBu)} bu`,
        value: id,
      })),
    ],
  });
}

/** A wrong default would drain a bin or count grain twice, so with nothing to go by this asks, beside Save. */
export function BinPrompt({ bins, size }: { bins: Bin[]; size: ButtonProps['size'] }): ReactElement {
  const { form, figured } = useOpenTicket();
  const chosen = bins.find(({ id }) => id === form.values.binId)?.name ?? (figured.source && FROM_THE_FIELD);
  async function choose(): Promise<void> {
    const binId = await askWhere(bins);
    if (binId !== undefined)
      await form.setValues((values) => ({ ...values, binId, source: binId ? 'bin' : 'field' }));
  }
  return (
    <Button
      size={size}
      icon={chosen ? Check : undefined}
      label={chosen ?? 'Field or bin?'}
      spoken={chosen ? `${chosen}: change where it is from` : undefined}
      disabled={form.isSubmitting}
      onPress={choose}
    />
  );
}
