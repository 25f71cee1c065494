import ImageOff from 'lucide-react-native/icons/image-off';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Image, View } from 'react-native';

import { Button, Icon, IconButton, makeStyles, size, space, Spinner, Text } from '@/ui';

import { useFit } from './use-fit';
import type { StoredPhoto } from './use-stored-photo';
import { Zoom } from './zoom';
import type { Zooming } from './zoom-port';

const STEP = 1.75;
const CLOSEST = STEP ** 4;

interface PhotoViewerProps {
  /** From `useStoredPhoto`. */
  photo: StoredPhoto;
  label?: string;
  /** Of the picture. Without it the viewer fills its parent. */
  height?: number;
  /** Small steel buttons for the bar. */
  children?: ReactNode;
}

/** A photo on steel, with + and − for those who cannot pinch. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  const { label = 'Ticket photo', height, children } = props;
  const { photo, problem, reload } = props.photo;
  const styles = useStyles();
  const { fit, onLayout } = useFit(photo);
  const zoom = useRef<Zooming>(null);
  const [scale, setScale] = useState(1);
  const isClose = scale > 1.01;

  function zoomBy(factor: number): void {
    const next = Math.min(CLOSEST, Math.max(1, scale * factor));
    setScale(next);
    zoom.current?.zoom(next);
  }

  return (
    <View style={[styles.plate, height === undefined && styles.fill]}>
      <View style={[styles.window, height === undefined ? styles.fill : { height }]} onLayout={onLayout}>
        {photo && fit ? (
          <Zoom ref={zoom} maxScale={CLOSEST} isClose={isClose} onScale={setScale}>
            <Image source={{ uri: photo.uri }} style={fit} accessibilityLabel={label} testID="photo" />
          </Zoom>
        ) : problem ? (
          <View style={styles.problem}>
            <Icon icon={ImageOff} color="onSteelMuted" size={32} />
            <Text variant="secondary" color="onSteel" align="center">
              {problem}
            </Text>
            <Button kind="steel" size="small" label="Try again" onPress={reload} />
          </View>
        ) : (
          <Spinner label="Loading the photo" color="onSteelMuted" />
        )}
      </View>
      <View style={styles.bar}>
        <IconButton
          onSteel
          icon={Minus}
          label="Zoom out"
          disabled={!isClose}
          onPress={() => zoomBy(1 / STEP)}
        />
        <IconButton
          onSteel
          icon={Plus}
          label="Zoom in"
          disabled={!photo || scale >= CLOSEST}
          onPress={() => zoomBy(STEP)}
        />
        <View style={styles.more}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  plate: {
    backgroundColor: colors.steel,
    borderColor: colors.steelLine,
    borderWidth: 1,
    borderRadius: size.radius,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  window: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  problem: { alignItems: 'center', gap: space.sm, padding: space.lg },
  bar: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderColor: colors.steelLine },
  more: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.xs,
  },
}));
