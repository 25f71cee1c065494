import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { useFarm, useStoreValue } from '@/features/session';
import { Button, EmptyState, LoadingScreen, Screen } from '@/ui';

export function MissingTicket({ isLoading }: { isLoading: boolean }): ReactElement {
  const farm = useFarm();
  const isDownloading = useStoreValue(farm, () => farm.records.status.downloading);
  if (isLoading || isDownloading) return <LoadingScreen title="Ticket" />;
  return (
    <Screen title="Ticket">
      <EmptyState
        icon={SearchX}
        title="No such ticket"
        message="It may have been deleted, or it has not reached this device yet."
      >
        <Button label="See all tickets" onPress={() => router.dismissTo('/tickets')} />
      </EmptyState>
    </Screen>
  );
}
