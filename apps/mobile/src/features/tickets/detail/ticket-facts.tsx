import { formatDay, formatNumber, formatTwoDecimals, type Ticket } from '@grain/ledger';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { factRows, Figure, Inline, Panel, Stack, Text } from '@/ui';

import { describeOverride } from '../describe-override';
import { TicketStatus } from '../ticket-status';

export function TicketHeadline({ ticket }: { ticket: Ticket }): ReactElement {
  const names = useNames();
  const { netBushels, crop, buyerId, date, status } = ticket;
  const override = describeOverride(ticket);
  return (
    <Panel>
      <Stack gap="xs">
        {netBushels !== null && (
          <Figure
            size="hero"
            value={formatTwoDecimals(netBushels)}
            unit={crop ? `bu of ${names.crop(crop).toLowerCase()}` : 'bu'}
            color={status === 'reviewed' ? 'ink' : 'muted'}
          />
        )}
        {override && <Text variant="secondary">{override}</Text>}
        <Text variant="strong">{names.buyer(buyerId) || 'No buyer yet'}</Text>
      </Stack>
      <Inline spread>
        <Text>{date ? formatDay(date) : 'No date'}</Text>
        <TicketStatus ticket={ticket} />
      </Inline>
    </Panel>
  );
}

export function TicketFacts({ ticket }: { ticket: Ticket }): ReactElement {
  const names = useNames();
  const figure = (value: number | null, unit: string): string =>
    value === null ? '' : formatNumber(value) + unit;
  const facts = {
    Gross: figure(ticket.grossLbs, ' lbs'),
    Tare: figure(ticket.tareLbs, ' lbs'),
    'Net weight': figure(ticket.netLbs, ' lbs'),
    'Figured at': figure(ticket.scaleBushels === null ? null : ticket.standardLbsPerBu, ' lbs/bu'),
    Moisture: figure(ticket.moisturePct, '%'),
    'Test weight': figure(ticket.testWeight, ' lbs/bu'),
    Dockage: figure(ticket.dockagePct, '%'),
    'Foreign material': figure(ticket.foreignMaterialPct, '%'),
    Field: names.field(ticket.fieldId),
    'Crop year': String(ticket.cropYear ?? ''),
    Note: ticket.note,
    'Entered by': names.member(ticket.createdBy),
  };
  return (
    <Panel title="On the ticket" rows>
      {factRows(Object.entries(facts))}
    </Panel>
  );
}
