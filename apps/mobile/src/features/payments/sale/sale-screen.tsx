import { countOf, formatDollars, loadsOfSale } from '@grain/ledger';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { useFarmQuery } from '@/features/session';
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
import { bushelsAtPrice, dollarsOrUnpriced } from '../words';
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
          message="More was paid than is due, as when a ticket is voided after its check. Correct the payment or move it to another sale. It is not taken off what others owe."
        />
      )}
      <Columns min={340}>
        <Panel rows>
          <Inline spread align="flex-start" style={{ padding: space.lg }}>
            <Figure label="Balance" value={dollarsOrUnpriced(sale.balance)} testID="balance" />
            <SaleStatus sale={sale} />
          </Inline>
          <Fact label={names.crop(sale.crop)}>{bushelsAtPrice(sale.bushels, sale.pricePerBu)}</Fact>
          <Fact label="Amount due">{dollarsOrUnpriced(sale.amountDue)}</Fact>
          <Fact label={sale.status === 'unpriced' ? 'Advanced' : 'Paid'}>{formatDollars(sale.paid)}</Fact>
          <Fact label="Deductions">{formatDollars(sale.deductions)}</Fact>
          <Stack style={{ padding: space.md }}>
            <PriceButton sale={sale} />
          </Stack>
        </Panel>
        <SalePayments saleId={id} bare />
      </Columns>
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
        columns={loadColumns(names, loads).filter(({ title }) => title !== 'Buyer')}
        onOpen={({ ticket }) => openTicket(ticket)}
        header={header}
        empty={<Text color="muted">No reviewed ticket counts toward this sale.</Text>}
      />
    </Screen>
  );
}
