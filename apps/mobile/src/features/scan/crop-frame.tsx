import type { Corners, Point } from '@grain/reader';
import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, Image, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Polygon } from 'react-native-svg';

import { useFit } from '@/features/photos';
import { space, useColors } from '@/ui';

import { moveCorner, nearestCorner } from './crop-corners';
import type { Crop, Scan } from './scanner';

/** Room around the photo for the handles, which may stand on its very edge. */
const MARGIN = space.xl;
const NO_SCROLLING = Platform.select({ web: { touchAction: 'none' } }) as ViewStyle | undefined;

interface CropFrameProps extends Crop {
  photo: Scan['original'];
  onMove: (corners: Corners) => void;
}

/** One clockwise quarter turn of a point in a unit square, `times` over. */
function turned(point: Point, times: number): Point {
  return times % 4 === 0 ? point : turned({ x: 1 - point.y, y: point.x }, times - 1);
}

/** The photo as it will stand, with a handle on each corner. A tap moves the nearest one, so no drag is needed. */
export function CropFrame({ photo, corners, quarterTurns, onMove }: CropFrameProps): ReactElement {
  const colors = useColors();
  const isSideways = quarterTurns % 2 === 1;
  const { fit, onLayout } = useFit(isSideways ? { width: photo.height, height: photo.width } : photo);
  const held = useRef({ index: 0, left: 0, top: 0 });
  const { width = 0, height = 0 } = fit ?? {};

  function pointOf({ nativeEvent }: GestureResponderEvent): Point {
    const x = (nativeEvent.pageX - held.current.left) / width;
    const y = (nativeEvent.pageY - held.current.top) / height;
    return turned({ x, y }, 4 - quarterTurns);
  }
  function drag(event: GestureResponderEvent): void {
    onMove(moveCorner(corners, held.current.index, pointOf(event)));
  }
  function grab(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    Object.assign(held.current, { left: pageX - locationX + MARGIN, top: pageY - locationY + MARGIN });
    held.current.index = nearestCorner(corners, pointOf(event));
    drag(event);
  }

  const handles = corners
    .map((corner) => turned(corner, quarterTurns))
    .map(({ x, y }) => ({ x: MARGIN + x * width, y: MARGIN + y * height }));
  const outline = handles.map(({ x, y }) => `${x},${y}`).join(' ');
  const outer = { width: width + 2 * MARGIN, height: height + 2 * MARGIN };
  const lying = isSideways ? { width: height, height: width } : { width, height };

  return (
    <View style={[styles.stage, { backgroundColor: colors.steel }]}>
      <View style={styles.room} onLayout={onLayout}>
        {fit && (
          <>
            <Image
              source={{ uri: photo.uri }}
              style={[styles.layer, lying, { transform: [{ rotate: `${90 * quarterTurns}deg` }] }]}
            />
            <Svg {...outer} style={styles.layer}>
              <Path
                d={`M${MARGIN},${MARGIN} h${width} v${height} h${-width} Z M${outline} Z`}
                fill={colors.scrim}
                fillRule="evenodd"
              />
              <Polygon points={outline} fill="none" stroke={colors.onSteel} strokeWidth={2} />
              {handles.map(({ x, y }, at) => (
                <Circle
                  key={at}
                  cx={x}
                  cy={y}
                  r={18}
                  fill={colors.scrim}
                  stroke={colors.onSteel}
                  strokeWidth={4}
                />
              ))}
            </Svg>
            <View
              testID="crop-frame"
              style={[styles.layer, outer, NO_SCROLLING]}
              onStartShouldSetResponder={() => true}
              onResponderTerminationRequest={() => false}
              onResponderGrant={grab}
              onResponderMove={drag}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, padding: MARGIN },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
});
