import { type Audit, type Finding, formatDay, formatDollars, formatTwoDecimals } from '@grain/ledger';
import type { ReactElement } from 'react';

import { DEDUCTION_WORDS } from '@/features/payments';
import { openTicket } from '@/features/tickets';
import { Fact, Figure, Notice, Panel, Row, Text, usePaged } from '@/ui';

interface FindingsProps {
  audit: Audit;
  onOpenRow: (at: number) => void;
}

/** A row of the sheet opens to be corrected, and a ticket that is on no row opens itself. */
function findingRow(found: Finding, onOpenRow: (at: number) => void, isOwed: boolean): ReactElement {
  const {
    finding,
    ticket,
    ticketNo,
    bushels,
    dollars,
    reasons,
    rows: [row],
  } = found;
  const about = [
    ticket?.date && formatDay(ticket.date),
    bushels !== null && `${formatTwoDecimals(bushels)} bu`,
  ];
  const figure = dollars !== 0 && (
    <Figure
      value={formatDollars(Math.abs(dollars))}
      unit={finding === 'differs' ? (dollars > 0 ? 'short' : 'over') : undefined}
      size="row"
      color={isOwed && dollars > 0 ? 'red' : 'ink'}
    />
  );
  return (
    <Row
      key={`${ticket?.id} ${row}`}
      title={ticketNo ? `Ticket ${ticketNo}` : 'No ticket number'}
      detail={about.filter(Boolean).join(' · ')}
      value={figure}
      onPress={() => (row === undefined ? openTicket(ticket!) : onOpenRow(row))}
    >
      {[...new Set(reasons)].map((reason) => (
        <Text key={reason}>{reason}</Text>
      ))}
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
export function Findings({ audit, onOpenRow }: FindingsProps): ReactElement {
  const group = (title: string, kind: Finding['finding']): ReactElement => (
    <Group
      title={title}
      items={audit.rows.filter(({ finding }) => finding === kind)}
      row={(found) => findingRow(found, onOpenRow, kind !== 'unmatched')}
    />
  );
  return (
    <>
      {audit.onCheck.map(({ message, dollars }) => (
        <Notice key={message} tone={dollars > 0 ? 'danger' : 'warning'} message={`${message}.`} />
      ))}
      {group('Missing from the check', 'missing')}
      {group('Paid differently', 'differs')}
      {group('Not matched', 'unmatched')}
      <Group
        title="Deductions"
        items={audit.deductions}
        row={({ kind, amount }) => (
          <Fact key={kind} label={DEDUCTION_WORDS[kind]}>
            {formatDollars(amount)}
          </Fact>
        )}
      />
      {audit.notes.map((note) => (
        <Notice key={note} message={note} />
      ))}
    </>
  );
}

/** What needs no action. */
export function TheRest({ audit, onOpenRow }: FindingsProps): ReactElement {
  const row = (found: Finding): ReactElement => findingRow(found, onOpenRow, false);
  return (
    <>
      <Group title="These agree" items={audit.rows.filter(({ finding }) => finding === 'agrees')} row={row} />
      <Group title="Also unpaid, from outside this sheet" items={audit.alsoUnpaid} row={row} />
    </>
  );
}
