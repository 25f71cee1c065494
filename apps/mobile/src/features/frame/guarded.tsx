import { NO_PERMISSION, type Permission } from '@grain/ledger';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';

import { useMay } from '@/features/session';
import { Button, EmptyState, Screen } from '@/ui';

/** Only a courtesy: the server never sends what a person may not see. */
export function Guarded({ needs, children }: { needs: Permission; children: ReactNode }): ReactElement {
  if (useMay(needs)) return <>{children}</>;
  return (
    <Screen title="Not for this account">
      <EmptyState
        icon={Lock}
        title={NO_PERMISSION}
        message="The farm’s Owner can give it to you, under Settings and Team."
      >
        <Button label="Go to Home" kind="primary" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
