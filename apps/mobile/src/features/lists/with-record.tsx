import type { Row } from '@grain/ledger';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { useFarm, useFarmQuery, useStoreValue } from '@/features/session';
import { EmptyState, LoadingScreen, Screen } from '@/ui';

const NOUNS = { bins: 'Bin', contracts: 'Contract', terms: 'Terms' };

interface WithRecordProps<Table extends keyof typeof NOUNS> {
  table: Table;
  children: (record: Row<Table>) => ReactElement;
}

/** The screen of the record that the route's `id` names, once it is there. */
export function WithRecord<Table extends keyof typeof NOUNS>({
  table,
  children,
}: WithRecordProps<Table>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const open = useFarm();
  const isDownloading = useStoreValue(open, () => open.records.status.downloading);
  const record = useFarmQuery(async (farm) => (await farm.get(table, id)) ?? null, [table, id]);
  if (record) return children(record);
  if (record === undefined || isDownloading) return <LoadingScreen title={NOUNS[table]} />;
  return (
    <Screen title={NOUNS[table]}>
      <EmptyState
        icon={SearchX}
        title={`${NOUNS[table]} not found`}
        message="It may have been deleted. Go back to see the rest."
      />
    </Screen>
  );
}
