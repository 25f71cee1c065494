import { type Bin, fillPct } from '@grain/ledger';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/ui';

const [WIDTH, HEIGHT] = [100, 124];
const WALL = { left: 8, right: 92, top: 34, bottom: 119 };
const WALL_HEIGHT = WALL.bottom - WALL.top;
const RINGS = 10;
const PEAK = 7;

function repeat(count: number, draw: (at: number) => string): string {
  return Array.from({ length: count }, (_, at) => draw(at)).join('');
}

const ROOF = `M3 ${WALL.top}L44 8H56L97 ${WALL.top}z`;
const ROOF_RIBS = repeat(5, (at) => `M${46 + at * 2} 9L${18 + at * 16} ${WALL.top - 1}`);
const CORRUGATION = repeat(
  RINGS - 1,
  (at) => `M${WALL.left} ${WALL.top + ((at + 1) * WALL_HEIGHT) / RINGS}H${WALL.right}`,
);
const LADDER = `M74 ${WALL.top}V${WALL.bottom}M82 ${WALL.top}V${WALL.bottom}`;

/** Grain stands in a low peak, which flattens as the bin nears full or empty. Its area is true to the fill. */
function grainShape(fraction: number): string {
  const depth = Math.max(2, WALL_HEIGHT * Math.min(1, fraction));
  const rise = Math.min(PEAK / 2, depth, WALL_HEIGHT - depth);
  const level = WALL.bottom - depth;
  return `M${WALL.left} ${WALL.bottom}V${level + rise}L${WIDTH / 2} ${level - rise}L${WALL.right} ${level + rise}V${WALL.bottom}z`;
}

/** A corrugated bin with its grain in it. The figures beside it say the same, so screen readers skip it. */
export function BinPicture({
  bin,
  width,
}: {
  bin: Pick<Bin, 'currentBu' | 'capacityBu'>;
  width: number;
}): ReactElement {
  const colors = useColors();
  const wall = { x: WALL.left, y: WALL.top, width: WALL.right - WALL.left, height: WALL_HEIGHT };
  // Lines keep about the same weight on the screen, whatever the bin's size.
  const line = Math.min(2.4, 110 / width);
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect {...wall} fill={colors.ground} />
        {bin.currentBu > 0 && <Path d={grainShape(fillPct(bin) / 100)} fill={colors.grain} />}
        <Rect {...wall} width={9} fill={colors.steel} opacity={0.1} />
        <Path d={CORRUGATION + LADDER} stroke={colors.edge} strokeWidth={line * 0.7} opacity={0.6} />
        <Rect {...wall} fill="none" stroke={colors.edge} strokeWidth={line * 1.3} />
        <Path d={ROOF} fill={colors.edge} />
        <Path d={ROOF_RIBS} stroke={colors.panel} strokeWidth={line * 0.7} opacity={0.55} />
        <Rect x={42} y={2} width={16} height={5} rx={1} fill={colors.muted} />
        <Rect y={WALL.bottom} width={WIDTH} height={HEIGHT - WALL.bottom} fill={colors.muted} />
      </Svg>
    </View>
  );
}
