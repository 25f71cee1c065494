import {
  type Contract,
  countOf,
  exact,
  formatPrice,
  formatTwoDecimals,
  leftToDeliverBu,
  priceOf,
} from '@grain/ledger';
import type { ReactElement } from 'react';

import type { Names } from '@/features/lists';
import { type Column, Stack, Text } from '@/ui';

import { ContractBar, type Hauling, paceOf } from './contract-bar';
import { ContractStatus } from './contract-status';
import { formatWindow, TYPE_NAMES } from './contract-words';

interface Table {
  contracts: Contract[];
  names: Names;
  hauling: Hauling;
  seesMoney: boolean;
}

function termsOf(contract: Contract, seesMoney: boolean): string {
  const price = seesMoney ? priceOf(contract) : null;
  return TYPE_NAMES[contract.type] + (price === null ? '' : ` ${formatPrice(price)}`);
}

export function contractColumns({ contracts, names, hauling, seesMoney }: Table): Column<Contract>[] {
  const total = (figure: (contract: Contract) => number): string =>
    formatTwoDecimals(exact.sumOf(contracts, figure));
  const bushels = (title: string, figure: (contract: Contract) => number): Column<Contract> => ({
    title,
    flex: 1.1,
    numeric: true,
    cell: (contract) => formatTwoDecimals(figure(contract)),
    sortBy: figure,
    total: total(figure),
  });
  const twoLines = (first: string, second: string): ReactElement => (
    <Stack gap="none">
      <Text variant="caption">{first}</Text>
      <Text variant="secondary">{second}</Text>
    </Stack>
  );
  return [
    {
      title: 'Contract',
      flex: 1.4,
      cell: (contract) => twoLines(contract.contractNo, termsOf(contract, seesMoney)),
      sortBy: (contract) => contract.contractNo,
      total: countOf(contracts.length, 'contract'),
    },
    {
      title: 'Buyer and crop',
      flex: 1.9,
      cell: ({ buyerId, crop }) => twoLines(names.buyer(buyerId), names.crop(crop)),
      sortBy: ({ buyerId, crop }) => `${names.buyer(buyerId)} ${names.crop(crop)}`,
    },
    { title: 'Window', flex: 1.3, cell: formatWindow, sortBy: (contract) => contract.endDate },
    bushels('Contracted', (contract) => contract.bushels),
    bushels('Delivered', (contract) => contract.deliveredBu),
    {
      ...bushels('Remaining', leftToDeliverBu),
      flex: 2.3,
      cell: (contract) => (
        <Stack gap="xs" style={{ alignSelf: 'stretch' }}>
          <Text variant="caption" align="right" tabular>
            {formatTwoDecimals(leftToDeliverBu(contract))}
          </Text>
          <ContractBar contract={contract} hauling={hauling} height={12} />
          {contract.status === 'open' && (
            <Text variant="secondary" align="right">
              {paceOf(contract, hauling)}
            </Text>
          )}
        </Stack>
      ),
    },
    {
      title: 'Status',
      flex: 1.3,
      cell: (contract) => <ContractStatus contract={contract} today={hauling.today} />,
      sortBy: (contract) => contract.status,
    },
  ];
}
