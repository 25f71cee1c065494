import {
  checkName,
  DECIMALS,
  exact,
  formatDay,
  formatDollars,
  formatPrice,
  formatTwoDecimals,
  OWED_WORDS,
  type OwedLine,
} from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openTicket, ticketTitle } from '@/features/tickets';
import { Figure, Row, Text } from '@/ui';

import { saleHref } from './sale-names';

/** "Short in price: paid $4.18, not $4.68". */
export function describeOwed({ kind, bushels, load, checks }: OwedLine): string {
  const named = checks.map((check) => `${checkName(check)} of ${formatDay(check.date)}`);
  if (named.length > 0) return `${OWED_WORDS[kind]}: ${named.join(', ')}`;
  if (bushels !== null) return `${OWED_WORDS[kind]}: ${formatTwoDecimals(bushels)} bu`;
  if ((kind !== 'short_price' && kind !== 'over_price') || !load?.paidBu || !load.pricePerBu)
    return OWED_WORDS[kind];
  const paid = exact.divide(load.paidDollars, load.paidBu, DECIMALS.price - 1);
  return `${OWED_WORDS[kind]}: paid ${formatPrice(paid)}, not ${formatPrice(load.pricePerBu)}`;
}

export function openOwed({ ticket, sale }: OwedLine): void {
  if (ticket) openTicket(ticket);
  else router.navigate(saleHref(sale.id));
}

/** `about` names the buyer and the sale, where the list around it does not. */
export function OwedRow({ line, about }: { line: OwedLine; about?: string }): ReactElement {
  const { ticket, sale, dollars } = line;
  const notes = [
    about,
    ticket && formatDay(ticket.sortDate),
    sale.payOn && `pay on ${formatDay(sale.payOn)}`,
  ].filter(Boolean);
  return (
    <Row
      title={ticket ? ticketTitle(ticket) : describeOwed(line)}
      value={<Figure size="row" value={formatDollars(dollars)} />}
      onPress={() => openOwed(line)}
      testID="owed-row"
    >
      {ticket && <Text>{describeOwed(line)}</Text>}
      {notes.length > 0 && <Text variant="secondary">{notes.join(' · ')}</Text>}
    </Row>
  );
}
