import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { GlyphProps } from '@/ui';

/** No icon set has a grain bin. */
export function BinGlyph({ size, color, strokeWidth }: GlyphProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M2.5 9.5 12 3l9.5 6.5zM4.5 9.5V21h15V9.5M4.5 13.5h15M4.5 17.2h15"
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
