import { DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { ServerLink, SessionContext, useFarms, useSession } from '@/features/session';
import { startWatchingUpdates } from '@/features/sync/update-line';
import { GestureRoot } from '@/platform/gestures';
import { Look, QuestionHost, Toasts, useColors, useObservable, useTypeface } from '@/ui';

import { Breakdown, CrashBoundary } from './crash-boundary';
import { KeptLink } from './kept-link';

void SplashScreen.preventAutoHideAsync();

/** A route whose guard fails gives way to the first one here whose guard holds. */
function Routes(): ReactElement {
  const isSignedIn = useSession().account !== null;
  const { farms, current } = useFarms();
  const hasNoFarm = !current && farms?.length === 0;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn && !hasNoFarm}>
        <Stack.Screen name="(farm)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
      </Stack.Protected>
    </Stack>
  );
}

function Root({ link }: { link: ServerLink }): ReactElement | null {
  const state = useObservable(link.state);
  const isReady = useTypeface() && state !== null;
  const { ground } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );
  const session = useMemo(
    () => (state && !(state instanceof Error) ? { ...state, link } : null),
    [state, link],
  );

  useEffect(() => link.start(), [link]);
  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    // Only now, so that storing the reader's model never competes with the first screen.
    startWatchingUpdates();
  }, [isReady]);

  if (!isReady) return null;
  if (state instanceof Error)
    return <Breakdown title="This device’s storage cannot be opened" message={state.message} />;
  return (
    <GestureRoot style={{ flex: 1 }}>
      <StatusBar style="light" />
      <ThemeProvider value={theme}>
        <SessionContext value={session}>
          <CrashBoundary>
            <Routes />
          </CrashBoundary>
        </SessionContext>
      </ThemeProvider>
      <QuestionHost />
      <Toasts />
    </GestureRoot>
  );
}

export function RootLayout(): ReactElement {
  const [link] = useState(() => new ServerLink());
  return (
    <Look>
      <Root link={link} />
      <KeptLink link={link} />
    </Look>
  );
}
