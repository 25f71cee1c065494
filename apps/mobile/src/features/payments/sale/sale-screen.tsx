import { countOf, formatDay, formatDollars, loadsOfSale } from '@grain/ledger';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { useFarmQuery } from '@/features/session';
import { CheckToExpect } from '@/features/terms';
import { openTicket } from '@/features/tickets';
import {
  Columns,
  Fact,
  Figure,
  Heading,
  Inline,
  List,
  Notice,
  Panel,
  Screen,
  space,
  Stack,
  Text,
} from '@/ui';

import { loadColumns, loadKey, LoadRow } from '../load-listing';
import { MissingScreen } from '../missing-screen';
import { SaleStatus } from '../sale-figures';
import { recordPaymentOn, saleTitle } from '../sale-names';
import { describeBushels, dollarsOrUnpriced } from '../words';
import { BalanceLines } from './balance-lines';
import { PriceButton } from './price-button';
import { SalePayments } from './sale-payments';

export function SaleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const names = useNames();
  const found = useFarmQuery(
    async (farm) => {
      const sale = await farm.get('sales', id);
      return sale ? { sale, title: await saleTitle(farm, id), loads: await loadsOfSale(farm, sale) } : null;
    },
    [id],
  );
  if (!found) return <MissingScreen title="Sale" loading={found === undefined} />;
  const { sale, title, loads } = found;

  const header = (
    <>
      {sale.status === 'overpaid' && (
        <Notice
          tone="warning"
          message="More was paid than is due, as when a ticket is voided after its check. Correct the check, or tick it on the buyer’s next one. It is not taken off what others owe."
        />
      )}
      <Columns min={340}>
        <Panel rows>
          <Inline spread align="flex-start" style={{ padding: space.lg }}>
            <Figure label="Balance" value={dollarsOrUnpriced(sale.balance)} testID="balance" />
            <SaleStatus sale={sale} />
          </Inline>
          <Fact label={names.crop(sale.crop)}>{describeBushels(sale)}</Fact>
          {sale.payOn && <Fact label="Pay on">{formatDay(sale.payOn)}</Fact>}
          <>
            <Fact label="Amount due">{dollarsOrUnpriced(sale.amountDue)}</Fact>
            <CheckToExpect sale={sale} />
          </>
          <Fact label={sale.balance === null ? 'Advanced' : 'Paid'}>{formatDollars(sale.paid)}</Fact>
          <Fact label="Deductions">{formatDollars(sale.deductions)}</Fact>
          {sale.overcharged !== 0 && (
            <Fact label="Of that, charged too much">{formatDollars(sale.overcharged)}</Fact>
          )}
          {sale.rounding !== 0 && <Fact label="Rounding">{formatDollars(sale.rounding)}</Fact>}
          {sale.balance !== null && sale.advance > 0 && (
            <Fact label="Advanced on the rest">{formatDollars(sale.advance)}</Fact>
          )}
          <Stack style={{ padding: space.md }}>
            <PriceButton sale={sale} />
          </Stack>
        </Panel>
        <SalePayments saleId={id} bare />
      </Columns>
      <BalanceLines sale={sale} />
      <Heading variant="label">{countOf(loads.length, 'ticket')}</Heading>
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={names.buyer(sale.buyerId)}
      scroll={false}
      mainAction={{ label: 'Record payment', icon: Plus, onPress: () => recordPaymentOn(id) }}
    >
      <List
        items={loads}
        keyOf={loadKey}
        row={(load) => <LoadRow load={load} />}
        columns={loadColumns(loads)}
        onOpen={({ ticket }) => openTicket(ticket)}
        header={header}
        empty={<Text color="muted">No reviewed ticket counts toward this sale.</Text>}
      />
    </Screen>
  );
}
