import { allCrops, type ContractFilter, itemsOf, findContracts, first } from '@grain/ledger';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { ExportButton } from '@/features/export';
import { useNames } from '@/features/lists';
import { useFarmPages, useFarmQuery, useMay } from '@/features/session';
import {
  Button,
  Columns,
  EmptyState,
  List,
  type Option,
  Screen,
  Select,
  useHasTables,
  useIsWide,
  withParams,
} from '@/ui';

import { useHauling } from './contract-bar';
import { contractColumns } from './contract-columns';
import { ContractRow } from './contract-row';
import { openContract } from './contract-words';

const SHOWN: Option<NonNullable<ContractFilter['show']>>[] = [
  { value: 'open', label: 'Open' },
  { value: 'filled', label: 'Filled' },
  { value: 'closed', label: 'Closed' },
  { value: 'archived', label: 'Archived' },
];

function Filters({ filter }: { filter: ContractFilter }): ReactElement {
  const isWide = useIsWide();
  const lists = useFarmQuery(
    async (farm) => ({ crop: await allCrops(farm), buyerId: await itemsOf(farm, 'buyers') }),
    [],
  );
  const optionsOf = (key: 'crop' | 'buyerId'): Option[] =>
    lists?.[key].map(({ id, name }) => ({ value: id, label: name })) ?? [];
  const select = (
    key: keyof ContractFilter,
    label: string,
    none: string,
    options: Option[],
  ): ReactElement => (
    <Select
      label={label}
      hideLabel
      none={none}
      options={options}
      value={filter[key] ?? ''}
      onChange={(value) => router.setParams({ [key]: value || undefined })}
    />
  );
  return (
    <Columns gap="sm">
      {select('show', 'Show', 'Any status', SHOWN)}
      {select('crop', 'Filter by crop', 'All crops', optionsOf('crop'))}
      {(isWide || filter.buyerId) && select('buyerId', 'Filter by buyer', 'All buyers', optionsOf('buyerId'))}
    </Columns>
  );
}

function NoContracts({ mayAdd }: { mayAdd: boolean }): ReactElement {
  return (
    <EmptyState
      icon={FileText}
      title="No contracts yet"
      message={
        mayAdd
          ? 'Add a contract, and each ticket that you save counts down its bushels.'
          : 'Contracts will show here once the office adds them.'
      }
    >
      {mayAdd && (
        <Button
          kind="quiet"
          label="Import a spreadsheet"
          onPress={() => router.push('/import?kind=contracts')}
        />
      )}
    </EmptyState>
  );
}

type Params = Partial<Record<keyof ContractFilter, string>>;

export const ContractsScreen = withParams<Params>(function ContractsScreen({ params }) {
  const { show, crop, buyerId } = params;
  const filter = { show: SHOWN.find(({ value }) => value === show)?.value, crop, buyerId };
  const seesMoney = useMay('finance');
  const isTable = useHasTables();
  const names = useNames();
  const hauling = useHauling();
  const hasAny = useFarmQuery(
    async (farm) => Boolean(await first(farm, 'contracts', { index: 'byEndDate' })),
    [],
  );
  // A table's totals and sorting need every row, though it draws only those in sight.
  const { items, more } = useFarmPages(
    (farm, limit) => findContracts(farm, filter, isTable ? undefined : limit),
    [show, crop, buyerId, isTable],
  );
  return (
    <Screen
      title="Contracts"
      scroll={false}
      actions={
        <ExportButton name="Contracts" table="contracts" rows={(farm) => findContracts(farm, filter)} />
      }
      mainAction={
        seesMoney
          ? { label: 'Add contract', icon: Plus, onPress: () => router.push('/contracts/new') }
          : undefined
      }
    >
      <List
        items={hasAny === undefined ? undefined : items}
        keyOf={(contract) => contract.id}
        row={(contract) => <ContractRow contract={contract} hauling={hauling} />}
        columns={isTable ? contractColumns({ contracts: items ?? [], names, hauling, seesMoney }) : undefined}
        onOpen={openContract}
        onMore={isTable ? undefined : more}
        header={hasAny && <Filters filter={filter} />}
        empty={
          hasAny ? (
            <EmptyState
              icon={FileText}
              title="No contracts match"
              message="Change the filters above. Archived contracts have a status of their own there."
            />
          ) : (
            <NoContracts mayAdd={seesMoney} />
          )
        }
      />
    </Screen>
  );
});
