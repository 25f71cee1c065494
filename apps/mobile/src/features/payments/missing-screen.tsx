import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button, EmptyState, LoadingScreen, Screen } from '@/ui';

/** For a sale or check that is still being read, or is not there. */
export function MissingScreen({
  title,
  loading,
}: {
  title: 'Sale' | 'Check';
  loading: boolean;
}): ReactElement {
  if (loading) return <LoadingScreen title={title} />;
  return (
    <Screen title={title}>
      <EmptyState
        icon={SearchX}
        title={`No such ${title.toLowerCase()}`}
        message="It is not in this farm’s records, or has not reached this device yet."
      >
        <Button label="Go to Payments" onPress={() => router.dismissTo('/payments')} />
      </EmptyState>
    </Screen>
  );
}
