import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useMemo } from 'react';

import { StatusLine } from '@/features/sync/status-line';
import { StorageLine } from '@/features/sync/storage-line';
import { UpdateLine } from '@/features/sync/update-line';
import { ScreenFrame, useIsWide } from '@/ui';

import { permissionFor } from './destinations';
import { Guarded } from './guarded';
import { Scene } from './scene';
import { TabBar } from './tab-bar';
import { useDrawnAhead } from './use-drawn-ahead';

export function TabsLayout(): ReactElement {
  const isWide = useIsWide();
  const drawn = useDrawnAhead();
  const frame = useMemo(
    () => ({
      isTab: true,
      banner: (
        <>
          {!isWide && <StatusLine />}
          <StorageLine />
          <UpdateLine />
        </>
      ),
    }),
    [isWide],
  );
  return (
    <ScreenFrame value={frame}>
      <Tabs
        backBehavior="history"
        screenOptions={({ route }) => ({ headerShown: false, lazy: !drawn.includes(route.name) })}
        screenLayout={({ route, children }) => (
          <Scene>
            <Guarded needs={permissionFor(route.name)}>{children}</Guarded>
          </Scene>
        )}
        tabBar={() => (isWide ? null : <TabBar />)}
      />
    </ScreenFrame>
  );
}
