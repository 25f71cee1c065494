import {
  formatDay,
  formatTwoDecimals,
  isPlain,
  isUnplaced,
  showPlain,
  type Ticket,
  TICKET_FIELDS,
  ticketFieldsWith,
  type TicketFieldWith,
} from '@grain/ledger';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { factRows, Figure, Inline, Panel, Stack, Text } from '@/ui';

import { describeOverride } from '../describe-override';
import { TicketStatus } from '../ticket-status';

const IN_HEADLINE = ['ticketNo', 'date', 'netBushels'];
/** What is copied from the paper, which is what an import knows by heading. */
const FACTS = ticketFieldsWith('headings').filter((name) => !IN_HEADLINE.includes(name));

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
  const told = (name: TicketFieldWith<'label'>): [string, string] => {
    const { label, kind } = TICKET_FIELDS[name];
    return [label, isPlain(kind) ? showPlain(kind, ticket[name]) : ''];
  };
  const facts: [string, string][] = [
    ...FACTS.map(told),
    ...(ticket.scaleBushels === null ? [] : [told('standardLbsPerBu')]),
    ['Field', names.field(ticket.fieldId)],
    ['Came from', isUnplaced(ticket) ? 'Not said' : ''],
    told('cropYear'),
    ['Entered by', names.member(ticket.createdBy)],
  ];
  return (
    <Panel title="On the ticket" rows>
      {factRows(facts)}
    </Panel>
  );
}
