import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useFarmQuery, useMay } from '@/features/session';
import { Button, Panel, Row, space, Stack } from '@/ui';

import { CheckRow } from '../list/check-listing';
import { SaleFigures, SaleStatus } from '../sale-figures';
import { recordPaymentOn } from '../sale-names';

interface SalePaymentsProps {
  saleId: string;
  /** Only the payments, for a screen that has the sale's figures and button already. */
  bare?: boolean;
}

/** The payments received on a sale, newest first. Nothing, for a member without finance. */
export function SalePayments({ saleId, bare }: SalePaymentsProps): ReactElement | null {
  const seesMoney = useMay('finance');
  const money = useFarmQuery(
    async (farm) => ({
      sale: await farm.get('sales', saleId),
      payments: await farm.range('payments', { index: 'bySale', key: [saleId], reverse: true }),
    }),
    [saleId],
  );
  if (!seesMoney || !money) return null;
  const sale = bare ? undefined : money.sale;

  return (
    <Panel title="Payments" aside={sale && <SaleStatus sale={sale} />} rows testID="sale-payments">
      {sale && (
        <Stack style={{ padding: space.lg }}>
          <SaleFigures sale={sale} />
        </Stack>
      )}
      {money.payments.map((payment) => (
        <CheckRow key={payment.id} check={payment} />
      ))}
      {money.payments.length === 0 && (
        <Row title="No payments yet" detail="Record one when the check comes." />
      )}
      {!bare && (
        <Stack style={{ padding: space.md }}>
          <Button label="Record payment" icon={Plus} onPress={() => recordPaymentOn(saleId)} />
        </Stack>
      )}
    </Panel>
  );
}
