import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const SIDE = 232;
/** The standard's clear margin, in squares. */
const QUIET_ZONE = 4;

/** Black on white in the dark theme too, since not every camera reads the reverse. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View role="img" aria-label={label} accessible style={{ alignSelf: 'center' }}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
}
