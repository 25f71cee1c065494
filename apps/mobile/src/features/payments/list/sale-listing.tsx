import { countOf, formatDay, formatDollars, formatTwoDecimals, type Sale } from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type Names, useNames } from '@/features/lists';
import { type Column, Row, Stack, Text } from '@/ui';

import { SaleFigures, SaleStatus } from '../sale-figures';
import { saleHref, type Titled } from '../sale-names';
import { bushelsAtPrice, dollarsOrUnpriced } from '../words';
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
        {names.crop(sale.crop)} · {bushelsAtPrice(sale.bushels, sale.pricePerBu)}
      </Text>
      <SaleFigures sale={sale} />
    </Row>
  );
}

export function saleColumns(names: Names, totals: SaleTotals | undefined): Column<Item>[] {
  const dollars = (title: string, field: 'paid' | 'deductions' | 'amountDue'): Column<Item> => ({
    title,
    numeric: true,
    flex: 1.3,
    cell: (sale) => dollarsOrUnpriced(sale[field]),
    sortBy: (sale) => sale[field],
    total: totals && formatDollars(totals[field]),
  });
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
    {
      title: 'Bushels',
      numeric: true,
      flex: 1.15,
      cell: (sale) => formatTwoDecimals(sale.bushels),
      sortBy: (sale) => sale.bushels,
      total: totals && formatTwoDecimals(totals.bushels),
    },
    dollars('Due', 'amountDue'),
    dollars('Paid', 'paid'),
    dollars('Deductions', 'deductions'),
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
