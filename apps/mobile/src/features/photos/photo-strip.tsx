import type { Box } from '@grain/reader';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import type { Photo } from '@/platform/photo';
import { makeStyles, size, useWidth } from '@/ui';

const HEIGHT = 60;
/** Large enough to read at arm's length, with the lines above and below just showing. */
const PRINT_HEIGHT = 30;

/** Puts the middle of the box in the middle of the strip, without going past the photo's edge. */
function offset(middle: number, photoSide: number, stripSide: number): number {
  if (photoSide <= stripSide) return (stripSide - photoSide) / 2;
  return Math.min(0, Math.max(stripSide - photoSide, stripSide / 2 - middle * photoSide));
}

/** The strip of a photo that a value was read from. */
export function PhotoStrip({ photo, box, label }: { photo: Photo; box: Box; label: string }): ReactElement {
  const styles = useStyles();
  const [room, onLayout] = useWidth();
  const scale = Math.min(
    PRINT_HEIGHT / (box.height * photo.height),
    (0.94 * room) / (box.width * photo.width),
  );
  const [width, height] = [photo.width * scale, photo.height * scale];
  const left = offset(box.x + box.width / 2, width, room);
  const top = offset(box.y + box.height / 2, height, HEIGHT);
  return (
    <View accessible role="img" aria-label={`${label}, as printed`} style={styles.strip} onLayout={onLayout}>
      {scale > 0 && Number.isFinite(scale) && (
        <Image source={{ uri: photo.uri }} style={{ position: 'absolute', left, top, width, height }} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    height: HEIGHT,
    overflow: 'hidden',
    backgroundColor: colors.steel,
    borderColor: colors.edge,
    borderWidth: 1,
    borderRadius: size.radius,
  },
}));
