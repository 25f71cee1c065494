import { exact, formatDay, formatDollars, formatPrice, formatTwoDecimals, type Ticket } from '@grain/ledger';
import type { Audit, Comparison, Stray, Unpaid } from '@grain/sheets';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DEDUCTION_WORDS } from '@/features/payments';
import { openTicket, ticketTitle } from '@/features/tickets';
import { Fact, Figure, Panel, Row, Text, usePaged } from '@/ui';

const WHY_STRAY: Record<Stray['why'], string> = {
  no_ticket: 'You have no ticket with this number from this buyer. Enter it, or ask whose load it is.',
  draft: 'Your ticket is still a Draft. Review it, then come back.',
  void: 'You voided this ticket.',
  unsold: 'This load is not sold in your records. Put it on a contract or give it a price, then come back.',
  paid: 'A payment for this ticket is already recorded.',
};

const bu = (bushels: number): string => `${formatTwoDecimals(bushels)} bu`;

function about({ date }: Pick<Ticket, 'date'>, bushels: number | null): string {
  return [date && formatDay(date), bushels !== null && bu(bushels)].filter(Boolean).join(' · ');
}

function differencesIn({
  ours,
  theirs,
  bushelsDiffer,
  priceDiffers,
  paidBefore,
  listedAs,
}: Comparison): string[] {
  const gap = exact.subtract(ours.bushels, theirs.bushels);
  return [
    ...(bushelsDiffer
      ? [`Paid on ${bu(theirs.bushels)}: ${bu(Math.abs(gap))} ${gap > 0 ? 'short' : 'over'}`]
      : []),
    ...(priceDiffers && theirs.price !== null && ours.price !== null
      ? [`Paid at ${formatPrice(theirs.price)}, not ${formatPrice(ours.price)}`]
      : []),
    ...(paidBefore > 0 ? [`Counting the ${formatDollars(paidBefore)} paid on it before`] : []),
    ...(listedAs ? [`The sheet numbers it ${listedAs}`] : []),
  ];
}

function comparisonRow(found: Comparison): ReactElement {
  const { ticket, ours, shortDollars } = found;
  const dollars = shortDollars !== 0 && (
    <Figure
      value={formatDollars(Math.abs(shortDollars))}
      unit={shortDollars > 0 ? 'short' : 'over'}
      size="row"
      color={shortDollars > 0 ? 'red' : 'ink'}
    />
  );
  return (
    <Row
      key={ticket.id}
      title={ticketTitle(ticket)}
      detail={about(ticket, ours.bushels)}
      value={dollars}
      onPress={() => openTicket(ticket)}
    >
      {differencesIn(found).map((difference) => (
        <Text key={difference}>{difference}</Text>
      ))}
    </Row>
  );
}

function unpaidRow({ ticket, bushels, dollars, isLater }: Unpaid, isMissing: boolean): ReactElement {
  const value = <Figure value={formatDollars(dollars)} size="row" color={isMissing ? 'red' : 'ink'} />;
  return (
    <Row
      key={ticket.id}
      title={ticketTitle(ticket)}
      detail={about(ticket, bushels)}
      value={value}
      onPress={() => openTicket(ticket)}
    >
      {isMissing && isLater && (
        <Text variant="secondary">
          Hauled after the sheet’s last load, so ask if it is on the next check.
        </Text>
      )}
    </Row>
  );
}

function strayRow({ line, ticket, why }: Stray): ReactElement {
  return (
    <Row
      key={line.row}
      title={`Row ${line.row}: ${line.ticketNo ? `ticket ${line.ticketNo}` : 'no ticket number'}`}
      detail={about(line, line.bushels)}
      value={line.cash !== null && <Figure value={formatDollars(line.cash)} size="row" />}
      onPress={() => (ticket ? openTicket(ticket) : router.push('/tickets/new'))}
    >
      <Text>{WHY_STRAY[why]}</Text>
    </Row>
  );
}

function Group<Item>({
  title,
  items,
  row,
}: {
  title: string;
  items: Item[];
  row: (item: Item) => ReactElement;
}): ReactElement | null {
  const { shown, more } = usePaged(items);
  if (items.length === 0) return null;
  return (
    <>
      <Panel rows title={title}>
        {shown.map(row)}
      </Panel>
      {more}
    </>
  );
}

/** What to take up with the buyer. */
export function Findings({ audit }: { audit: Audit }): ReactElement {
  return (
    <>
      <Group title="Missing from the check" items={audit.missing} row={(found) => unpaidRow(found, true)} />
      <Group title="Paid differently" items={audit.differing} row={comparisonRow} />
      <Group title="Not matched" items={audit.strays} row={strayRow} />
      <Group
        title="Deductions"
        items={audit.deductions}
        row={({ kind, amount }) => (
          <Fact key={kind} label={DEDUCTION_WORDS[kind]}>
            {formatDollars(amount)}
          </Fact>
        )}
      />
    </>
  );
}

/** What needs no action. */
export function TheRest({ audit }: { audit: Audit }): ReactElement {
  return (
    <>
      <Group title="These agree" items={audit.agreed} row={comparisonRow} />
      <Group
        title="Also unpaid, from outside this sheet"
        items={audit.alsoUnpaid}
        row={(found) => unpaidRow(found, false)}
      />
    </>
  );
}
