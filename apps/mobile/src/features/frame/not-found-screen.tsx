import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';

import { Button, EmptyState, Screen } from '@/ui';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found" back={false}>
      <EmptyState icon={Signpost} title="There is no such page" message="The link may be old, or cut short.">
        <Button label="Go to Home" kind="primary" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
