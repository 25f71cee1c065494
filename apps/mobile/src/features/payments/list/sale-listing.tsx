import { countOf, formatDay, formatDollars, type Sale } from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type Names, useNames } from '@/features/lists';
import { type Column, Row, Stack, Text } from '@/ui';

import { figureColumn } from '../figure-column';
import { SaleFigures, SaleStatus } from '../sale-figures';
import { saleHref, type Titled } from '../sale-names';
import { describeBushels } from '../words';
import type { SaleTotals } from './queries';

type Item = Titled<Sale>;

export function openSale({ id }: Sale): void {
  router.push(saleHref(id));
}

export function SaleRow({ sale }: { sale: Item }): ReactElement {
  const names = useNames();
  return (
    <Row
      title={sale.title}
      value={<SaleStatus sale={sale} />}
      onPress={() => openSale(sale)}
      testID="sale-row"
    >
      <Text variant="secondary">
        {names.buyer(sale.buyerId)}
        {'\n'}
        {names.crop(sale.crop)} · {describeBushels(sale)}
        {sale.payOn ? `\nPay on ${formatDay(sale.payOn)}` : ''}
      </Text>
      <SaleFigures sale={sale} />
    </Row>
  );
}

export function saleColumns(names: Names, totals: SaleTotals | undefined): Column<Item>[] {
  return [
    {
      title: 'Sale',
      flex: 2.5,
      cell: (sale) => (
        <Stack gap="none">
          <Text variant="caption">{sale.title}</Text>
          <Text variant="secondary">{names.buyer(sale.buyerId)}</Text>
        </Stack>
      ),
      sortBy: (sale) => `${names.buyer(sale.buyerId)} ${sale.title}`,
      total: totals && countOf(totals.count, 'sale'),
    },
    {
      title: 'First load',
      flex: 1.3,
      cell: (sale) => (
        <Stack gap="none">
          <Text variant="secondary" color="ink">
            {formatDay(sale.date)}
          </Text>
          <Text variant="secondary">{names.crop(sale.crop)}</Text>
        </Stack>
      ),
      sortBy: (sale) => sale.date,
    },
    figureColumn('Bushels', 'bushels', 'bushels', totals),
    figureColumn('Due', 'dollars', 'amountDue', totals),
    figureColumn('Paid', 'dollars', 'paid', totals),
    figureColumn('Deductions', 'dollars', 'deductions', totals),
    {
      title: 'Balance',
      numeric: true,
      flex: 1.45,
      cell: (sale) => (
        <Stack gap="xs" align="flex-end">
          {sale.balance !== null && (
            <Text variant="caption" tabular>
              {formatDollars(sale.balance)}
            </Text>
          )}
          {sale.status !== 'owed' && sale.status !== 'paid' && <SaleStatus sale={sale} />}
        </Stack>
      ),
      sortBy: (sale) => sale.balance,
      total: totals && formatDollars(totals.owed),
    },
  ];
}
