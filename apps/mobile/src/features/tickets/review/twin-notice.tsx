import { formatDay, formatTwoDecimals, savedTwinsOf } from '@grain/ledger';
import type { ReactElement } from 'react';

import { useCommand, useFarmQuery } from '@/features/session';
import { Button, ButtonRow, Notice } from '@/ui';

import { openTicket } from '../open-ticket';
import { useOpenTicket } from './use-ticket-form';

/** A ticket scanned twice. Its second Draft goes in a tap, and is only voided, so a wrong tap loses nothing. */
export function TwinNotice({ onDiscarded }: { onDiscarded: () => void }): ReactElement | null {
  const { form, ticket, figured } = useOpenTicket();
  const run = useCommand();
  const [twin] =
    useFarmQuery((farm) => savedTwinsOf(farm, figured), [figured.ticketNo, figured.buyerId]) ?? [];
  // With other weights, the number was more likely misread.
  const isSameLoad =
    twin?.netLbs === figured.netLbs && (twin.netLbs !== null || twin.netBushels === figured.netBushels);
  if (!twin?.date || !isSameLoad || ticket.photoKey === null) return null;

  async function discard(): Promise<void> {
    const input = { id: ticket.id, reason: 'Scanned twice' };
    if ((await run({ name: 'ticket.void', input }, form)).ok) onDiscarded();
  }
  return (
    <Notice
      tone="warning"
      title="This ticket was scanned before"
      message={`The saved one has the same number and load: ${formatTwoDecimals(twin.netBushels ?? 0)} bu on ${formatDay(twin.date)}.`}
    >
      <ButtonRow>
        <Button size="small" label="Discard this copy" onPress={discard} />
        <Button size="small" label="See the saved one" onPress={() => openTicket(twin)} />
      </ButtonRow>
    </Notice>
  );
}
