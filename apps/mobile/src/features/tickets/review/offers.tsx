import { formatBushels, OWN } from '@grain/ledger';
import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { useFarmQuery } from '@/features/session';
import { Button, Notice } from '@/ui';

import { overfillOffer } from './overfill';
import { useOpenTicket } from './use-ticket-form';

export function LastLoadOffer(): ReactElement | null {
  const { form, figured, ticket, sharing } = useOpenTicket();
  const { allocations } = form.values;
  const offer = useFarmQuery(
    (farm) => overfillOffer(farm, allocations, figured, ticket),
    [allocations, ticket, sharing.keptBu, figured.buyerId, figured.crop, figured.date],
  );
  if (!offer) return null;
  return (
    <Notice tone="warning" icon={Split} message={offer.message}>
      {offer.choices.map(({ label, allocations: split }) => (
        <Button key={label} label={label} onPress={() => form.setFieldValue('allocations', split)} />
      ))}
    </Notice>
  );
}

/** What the field's shares take off the load. Some landlords take whole loads in turn, so it can be turned off. */
export function SharesNotice(): ReactElement | null {
  const { form, sharing } = useOpenTicket();
  const names = useNames();
  const { fieldId, ignoresShares } = form.values;
  if (sharing.shares.length === 0) return null;
  const told = sharing.shares.map(
    ({ ownerId, bushels }) => `${formatBushels(bushels ?? 0)} bu to ${names.owner(ownerId ?? OWN.id)}`,
  );
  return (
    <Notice
      icon={Split}
      title={`${names.field(fieldId)} is shared`}
      message={
        ignoresShares
          ? 'This load is not split. Each owner’s share of it stays on their balance.'
          : `This load is split: ${told.join(', ')}.`
      }
    >
      <Button
        size="small"
        label={ignoresShares ? 'Split it by the shares' : 'Do not split this load'}
        onPress={() => form.setFieldValue('ignoresShares', !ignoresShares)}
      />
    </Notice>
  );
}
