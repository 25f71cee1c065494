import {
  type Check,
  type CheckLine,
  type FarmReader,
  formatDollars,
  formatTwoDecimals,
  totalOf,
} from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { ticketTitle } from '@/features/tickets';
import { Panel, Row, usePaged } from '@/ui';

import { saleHref, saleTitle } from '../sale-names';

function nameWithoutLoad({ saleId, dollars, origin }: CheckLine): string {
  if (!saleId) return 'Matches no load';
  if (origin === 'difference') return 'Short, with no reason given';
  return dollars < 0 ? 'Less the advance' : 'An advance';
}

async function describe(
  farm: FarmReader,
  line: CheckLine,
): Promise<CheckLine & { title: string; detail: string }> {
  const { saleId, ticketId, bushels, deductions, overcharged, note } = line;
  const ticket = ticketId ? await farm.get('tickets', ticketId) : undefined;
  const details = [
    saleId && (await saleTitle(farm, saleId)),
    bushels !== 0 && `${formatTwoDecimals(bushels)} bu`,
    ticket?.status === 'void' && 'Void',
    deductions.length > 0 && `${formatDollars(totalOf(deductions))} deducted`,
    overcharged > 0 && `${formatDollars(overcharged)} too much`,
    note,
  ];
  return {
    ...line,
    title: ticket ? ticketTitle(ticket) : nameWithoutLoad(line),
    detail: details.filter(Boolean).join(' · '),
  };
}

/** What a check paid on each load, as it was recorded. */
export function CheckLines({ check }: { check: Check }): ReactElement {
  const { shown, more } = usePaged(check.lines.filter(({ ticketId, dollars }) => ticketId ?? dollars !== 0));
  const lines = useFarmQuery(
    (farm) => Promise.all(shown.map((line) => describe(farm, line))),
    [check, shown.length],
  );
  return (
    <Panel title="What it paid" rows testID="check-lines">
      {lines?.map(({ title, detail, dollars, saleId }, at) => (
        <Row
          key={at}
          title={title}
          detail={detail}
          value={formatDollars(dollars)}
          onPress={saleId ? () => router.navigate(saleHref(saleId)) : undefined}
        />
      ))}
      {more}
    </Panel>
  );
}
