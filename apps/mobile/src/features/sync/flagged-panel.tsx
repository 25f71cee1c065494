import { type Command, type FarmReader, type Flag, formatDay, formatDollars } from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCommand, useFarmQuery } from '@/features/session';
import { Button, ButtonRow, Panel, Row } from '@/ui';

export interface Flagged {
  id: string;
  title: string;
  flags: Pick<Flag, 'message'>[];
  href: string;
  dismiss?: Command;
}

/** More appear as these are dealt with. */
const MOST_SHOWN = 50;

async function flaggedRecords(farm: FarmReader): Promise<Flagged[]> {
  const flagged = { index: 'byFlag', key: [true], limit: MOST_SHOWN } as const;
  const tickets = await farm.range('tickets', flagged);
  // A device without finance holds no payments.
  const payments = await farm.range('payments', flagged);
  const bins = (await farm.range('bins', { index: 'all' })).filter(({ needsCount }) => needsCount);
  return [
    ...tickets.map(({ id, ticketNo, flags }): Flagged => ({
      id,
      flags,
      title: ticketNo ? `Ticket ${ticketNo}` : 'Ticket with no number',
      href: `/tickets/${id}`,
      dismiss: { name: 'ticket.dismissFlags', input: { id } },
    })),
    ...payments.map(({ id, saleId, amount, date, flags }): Flagged => ({
      id,
      flags,
      title: `Payment of ${formatDollars(amount)} on ${formatDay(date)}`,
      href: `/payments/${encodeURIComponent(id)}`,
      // Money with no sale is never right: dismissed, it would count toward nothing and be forgotten.
      dismiss: saleId ? { name: 'payment.dismissFlags', input: { id } } : undefined,
    })),
    ...bins.map(({ id, name }) => ({
      id,
      title: `${name} needs a count`,
      flags: [{ message: 'A movement is held, because it does not fit the book figure.' }],
      href: `/bins/${id}`,
    })),
  ];
}

export function useFlagged(): Flagged[] | undefined {
  return useFarmQuery(flaggedRecords, []);
}

/** Records that were saved with a doubt, because nobody was there to ask. */
export function FlaggedPanel({ records }: { records: Flagged[] }): ReactElement {
  const run = useCommand();
  return (
    <Panel title="Saved, but needs a look" rows>
      {records.map(({ id, title, flags, href, dismiss }) => (
        <Row key={id} title={title} detail={flags.map(({ message }) => message).join('\n')}>
          <ButtonRow>
            <Button
              size="small"
              label="Open"
              spoken={`Open ${title}`}
              onPress={() => router.navigate(href)}
            />
            {dismiss && (
              <Button
                size="small"
                label="It is right"
                spoken={`It is right: ${title}`}
                onPress={() => run(dismiss)}
              />
            )}
          </ButtonRow>
        </Row>
      ))}
    </Panel>
  );
}
