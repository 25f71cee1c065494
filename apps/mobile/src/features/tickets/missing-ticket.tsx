import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button, EmptyState, Loading, Screen } from '@/ui';

export function MissingTicket({ isLoading }: { isLoading: boolean }): ReactElement {
  return (
    <Screen title="Ticket">
      {isLoading ? (
        <Loading />
      ) : (
        <EmptyState
          icon={SearchX}
          title="No such ticket"
          message="It may have been deleted, or it has not reached this device yet."
        >
          <Button label="See all tickets" onPress={() => router.dismissTo('/tickets')} />
        </EmptyState>
      )}
    </Screen>
  );
}
