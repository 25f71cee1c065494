import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** One screen of a navigator. A browser skips it while it is covered, and keeps its layout for when it is shown again. */
export function Scene({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.scene, !useIsFocused() && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }) as ViewStyle,
});
