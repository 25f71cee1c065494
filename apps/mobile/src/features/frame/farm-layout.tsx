import { Stack } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { NoAccessScreen, OpeningScreen } from '@/features/account/waiting-screens';
import { FarmContext, type FarmInUse, useFarms, useSession, useStoreValue } from '@/features/session';
import { useIsWide } from '@/ui';

import { CrashBoundary } from './crash-boundary';
import { permissionFor } from './destinations';
import { Guarded } from './guarded';
import { Scene } from './scene';
import { Sidebar } from './sidebar';

/** Under any other presentation the web's navigator throws away the layout of the screen that it covers. */
const STACKED = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

function OpenFarmLayout({ open }: { open: Omit<FarmInUse, 'member' | 'api'> }): ReactElement {
  const { api } = useSession().client;
  const isWide = useIsWide();
  const member = useStoreValue(open, () => open.records.member);
  const access = useStoreValue(open, () => open.records.status.access);
  const farm = useMemo(() => member && { ...open, member, api }, [open, member, api]);

  if (access === 'removed' || access === 'suspended') return <NoAccessScreen open={open} access={access} />;
  if (!farm) return <OpeningScreen />;
  return (
    <FarmContext value={farm}>
      <View style={styles.beside}>
        {isWide && <Sidebar />}
        <View style={styles.screens}>
          <Stack
            screenOptions={STACKED}
            screenLayout={({ route, children }) => (
              <Scene>
                <CrashBoundary>
                  <Guarded needs={permissionFor(route.name)}>{children}</Guarded>
                </CrashBoundary>
              </Scene>
            )}
          />
        </View>
      </View>
    </FarmContext>
  );
}

export function FarmLayout(): ReactElement {
  const { current } = useFarms();
  return current ? <OpenFarmLayout key={current.farm.id} open={current} /> : <OpeningScreen />;
}

const styles = StyleSheet.create({
  beside: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1, minWidth: 0 },
});
