import { explainSale, type Sale } from '@grain/ledger';
import { type ReactElement, useState } from 'react';

import { useFarmQuery } from '@/features/session';
import { Button, Panel, space, Stack, usePaged } from '@/ui';

import { OwedRow } from '../owed-listing';
import { WriteOffSheet } from './write-off-sheet';

/** Why a sale that has been paid on still has a balance. */
export function BalanceLines({ sale }: { sale: Sale }): ReactElement | null {
  const lines = useFarmQuery((farm) => explainSale(farm, sale), [sale]) ?? [];
  const { shown, more } = usePaged(lines);
  const [isWritingOff, setWritingOff] = useState(false);
  if (lines.length === 0) return null;
  const isPaidOn =
    lines.some(({ kind }) => kind !== 'left_off' && kind !== 'rounding') || sale.paidTicketIds.length > 0;
  return (
    <Panel title={isPaidOn ? 'The balance, line by line' : undefined} rows testID="balance-lines">
      {isPaidOn && shown.map((line, at) => <OwedRow key={at} line={line} />)}
      {isPaidOn && more}
      <Stack style={{ padding: space.md }} align="flex-start">
        <Button label="Write off" size="small" onPress={() => setWritingOff(true)} />
      </Stack>
      {isWritingOff && <WriteOffSheet saleId={sale.id} lines={lines} onClose={() => setWritingOff(false)} />}
    </Panel>
  );
}
