import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { useKeptFocus } from './use-kept-focus';

/** One screen of a navigator. A browser skips it while it is covered, and keeps its layout for when it is shown again. */
export function Scene({ children }: { children: ReactNode }): ReactElement {
  const isShown = useIsFocused();
  return (
    <View style={[styles.scene, !isShown && styles.covered]} {...useKeptFocus(isShown)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }) as ViewStyle,
});
