import { formatDay, formatTwoDecimals, type Ticket } from '@grain/ledger';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNames } from '@/features/lists';
import { Figure, Inline, Row, Stack, Text } from '@/ui';

import { openTicket } from '../open-ticket';
import { TicketStatus } from '../ticket-status';

interface TicketRowProps {
  ticket: Ticket;
  /** The part of the load that this list counts, where that is not all of it. */
  bushels?: number | null;
}

export function TicketRow({ ticket, bushels = ticket.netBushels }: TicketRowProps): ReactElement {
  const names = useNames();
  const { ticketNo, isOpeningBalance, date, netBushels, status } = ticket;
  const number = ticketNo ? `#${ticketNo}` : isOpeningBalance && 'Opening balance';
  const facts = [date ? formatDay(date) : 'No date', names.crop(ticket.crop), number];
  return (
    <Row
      title={names.buyer(ticket.buyerId) || String(ticket.aiFields.buyer?.value ?? 'No buyer yet')}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={() => openTicket(ticket)}
      testID="ticket-row"
    >
      <Inline spread>
        <TicketStatus ticket={ticket} />
        {bushels !== null && (
          <Stack gap="none" align="flex-end" style={styles.atEnd}>
            <Figure
              value={formatTwoDecimals(bushels)}
              unit="bu"
              size="medium"
              color={status === 'reviewed' ? 'ink' : 'muted'}
            />
            {netBushels !== null && bushels !== netBushels && (
              <Text variant="secondary">of {formatTwoDecimals(netBushels)}</Text>
            )}
          </Stack>
        )}
      </Inline>
    </Row>
  );
}

// It stays in its column when the chips push it onto a line of its own.
const styles = StyleSheet.create({ atEnd: { marginLeft: 'auto' } });
