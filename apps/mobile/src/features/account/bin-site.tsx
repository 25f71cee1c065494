import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/ui';

const GROUND = 200;
const RING = 13;
const LEG = { x: 352, top: 8 };

/** Left edge, width, rings high and rings of grain. */
const BINS = [
  { x: 44, width: 78, rings: 5, full: 2 },
  { x: 132, width: 92, rings: 7, full: 6 },
  { x: 234, width: 104, rings: 8, full: 5 },
  { x: 382, width: 118, rings: 8, full: 7 },
  { x: 510, width: 84, rings: 6, full: 3 },
];

/** A row of bins and their leg, on the skyline. */
export function BinSite({ height }: { height: number }): ReactElement {
  const colors = useColors();
  const peaks = BINS.map(({ x, width, rings }) => ({
    x: x + width / 2,
    y: GROUND - rings * RING - width * 0.3,
  }));
  const spouts = peaks.slice(1).map(({ x, y }) => `M${LEG.x + 8} ${LEG.top + 10}L${x} ${y}`);
  const rungs = Array.from({ length: 10 }, (_, step) => `M${LEG.x} ${GROUND - step * 17}l16 -17`);
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox={`20 0 600 ${GROUND}`} preserveAspectRatio="xMidYMax meet">
        <Path
          d={[...spouts, ...rungs, `M${LEG.x} ${GROUND}V${LEG.top}h16V${GROUND}`].join('')}
          stroke={colors.steelLine}
          strokeWidth={3}
          fill="none"
        />
        <Rect x={LEG.x - 7} y={LEG.top} width={30} height={18} fill={colors.edge} />
        {BINS.map(({ x, width, rings, full }) => (
          <G key={x}>
            <Path
              d={`M${x - 3} ${GROUND - rings * RING - 2}l${width / 2 + 3} ${-width * 0.3}l${width / 2 + 3} ${width * 0.3}z`}
              fill={colors.onSteelMuted}
            />
            {Array.from({ length: rings }, (_, ring) => (
              <Rect
                key={ring}
                x={x}
                y={GROUND - (ring + 1) * RING}
                width={width}
                height={RING - 2}
                fill={ring < full ? colors.grain : colors.edge}
              />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
