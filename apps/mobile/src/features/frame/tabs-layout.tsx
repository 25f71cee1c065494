import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Platform, View } from 'react-native';

import { StatusLine } from '@/features/sync/status-line';
import { UpdateLine } from '@/features/sync/update-line';
import { ScreenFrame, useIsWide } from '@/ui';

import { permissionFor } from './destinations';
import { Guarded } from './guarded';
import { TabBar } from './tab-bar';

/** On the web the navigator only stacks the tabs, which would leave the covered ones in the keyboard's path. */
function TabScene({ route, children }: { route: string; children: ReactNode }): ReactElement {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={{ flex: 1, display: isCovered ? 'none' : 'flex' }}>
      <Guarded needs={permissionFor(route)}>{children}</Guarded>
    </View>
  );
}

export function TabsLayout(): ReactElement {
  const isWide = useIsWide();
  const frame = useMemo(
    () => ({
      isTab: true,
      banner: (
        <>
          {!isWide && <StatusLine />}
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
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <TabScene route={route.name}>{children}</TabScene>}
        tabBar={() => (isWide ? null : <TabBar />)}
      />
    </ScreenFrame>
  );
}
