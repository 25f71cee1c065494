import { formatBushels, formatNumber, landlordShareBu } from '@grain/ledger';
import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { Button, Notice } from '@/ui';

import { overfillOffer } from './overfill';
import { sized, withLandlordPart } from './part-values';
import { useOpenTicket } from './use-ticket-form';

export function LastLoadOffer(): ReactElement | null {
  const { form, figured, ticket } = useOpenTicket();
  const { allocations } = form.values;
  const offer = useFarmQuery(
    (farm) => overfillOffer(farm, allocations, figured, ticket),
    [allocations, ticket, figured.netBushels, figured.buyerId, figured.crop, figured.date],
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

/** Stands until the landlord's part is their share of the load as it now is. */
export function LandlordOffer(): ReactElement | null {
  const { form, figured } = useOpenTicket();
  const { fieldId, allocations } = form.values;
  const field = useFarmQuery((farm) => farm.get('fields', fieldId), [fieldId]);
  const shareBu = field && figured.netBushels ? landlordShareBu(field, figured.netBushels) : 0;
  const parts = sized(allocations, figured.netBushels);
  const isSettled = parts.some(
    ({ kind, bushels }, at) => kind === 'landlord' && (bushels === shareBu || at === parts.length - 1),
  );
  if (!field || shareBu === 0 || isSettled) return null;

  const landlord = field.landlord ?? 'the landlord';
  return (
    <Notice
      icon={Split}
      title={`${field.name} is shared`}
      message={`${formatNumber(field.landlordSharePct ?? 0)}% of this load is ${formatBushels(shareBu)} bu. It would count toward none of the farm’s contracts or money.`}
    >
      <Button
        label={`Give ${formatBushels(shareBu)} bu to ${landlord}`}
        onPress={() => form.setFieldValue('allocations', withLandlordPart(allocations, shareBu))}
      />
    </Notice>
  );
}
