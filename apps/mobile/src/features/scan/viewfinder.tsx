import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useFit } from '@/features/photos';
import type { Camera } from '@/platform/camera-port';
import { makeStyles, size, space, Spinner, Text } from '@/ui';

const ARM = 5;
const CORNERS = [
  { top: 0, left: 0, borderTopWidth: ARM, borderLeftWidth: ARM },
  { top: 0, right: 0, borderTopWidth: ARM, borderRightWidth: ARM },
  { bottom: 0, right: 0, borderBottomWidth: ARM, borderRightWidth: ARM },
  { bottom: 0, left: 0, borderBottomWidth: ARM, borderLeftWidth: ARM },
];

/** The live picture under the frame guide. */
export function Viewfinder({ camera }: { camera: Camera }): ReactElement {
  const styles = useStyles();
  const { fit, onLayout } = useFit(camera.shape);
  return (
    <View style={[styles.stage, styles.centred]} onLayout={onLayout}>
      {camera.view}
      <View style={fit ?? StyleSheet.absoluteFill}>
        <View style={styles.guide} testID="frame-guide">
          {CORNERS.map((corner, at) => (
            <View key={at} style={[styles.corner, corner]} />
          ))}
        </View>
      </View>
      <View style={[styles.caption, styles.advice]}>
        <Text variant="caption" color="onSteel" align="center">
          {camera.state === 'ready' ? 'Fit the whole ticket in the frame' : 'Starting the camera…'}
        </Text>
      </View>
    </View>
  );
}

/** The photo just taken, held still while it is worked on. */
export function StillPhoto({ uri, label }: { uri: string | undefined; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.stage, styles.centred]}>
      {uri && (
        <Image source={{ uri }} resizeMode="contain" style={[StyleSheet.absoluteFill, styles.dimmed]} />
      )}
      <View style={[styles.caption, styles.working]} role="status">
        <Spinner label="Working" color="onSteel" />
        <Text variant="heading" color="onSteel">
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.steel },
  centred: { alignItems: 'center', justifyContent: 'center' },
  guide: { flex: 1, margin: space.md },
  advice: { position: 'absolute', bottom: space.xl, maxWidth: '80%' },
  corner: { position: 'absolute', width: 44, height: 44, borderColor: colors.onSteel },
  caption: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: size.radius,
    backgroundColor: colors.steel,
  },
  working: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    margin: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
  },
  dimmed: { opacity: 0.55 },
}));
