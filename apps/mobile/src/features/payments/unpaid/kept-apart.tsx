import { checkName, formatDay, formatDollars } from '@grain/ledger';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { Panel, Row, usePaged } from '@/ui';

import { OwedRow } from '../owed-listing';
import { openCheck } from '../sale-names';
import type { Statement } from './statement';

/** Money that is not taken off what is owed, where it would hide a load that was left off. */
export function KeptApart({ statement }: { statement: Statement }): ReactElement {
  const names = useNames();
  const unmatched = usePaged(statement.unmatched);
  const overpaid = usePaged(statement.overpaid);
  return (
    <>
      {unmatched.shown.length > 0 && (
        <Panel title="Apart: money that matches no load" rows testID="unmatched">
          {unmatched.shown.map(({ payment, dollars, note }, at) => (
            <Row
              key={at}
              title={note ?? checkName(payment)}
              detail={[names.buyer(payment.buyerId), note && checkName(payment), formatDay(payment.date)]
                .filter(Boolean)
                .join(' · ')}
              value={formatDollars(dollars)}
              onPress={() => openCheck(payment.checkId)}
            />
          ))}
          {unmatched.more}
        </Panel>
      )}
      {overpaid.shown.length > 0 && (
        <Panel title="Apart: overpaid sales" rows>
          {overpaid.shown.map((line, at) => (
            <OwedRow key={at} line={line} about={`${names.buyer(line.sale.buyerId)} · ${line.title}`} />
          ))}
          {overpaid.more}
        </Panel>
      )}
    </>
  );
}
