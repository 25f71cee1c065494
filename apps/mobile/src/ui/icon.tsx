import { type ComponentType, memo, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useColors } from './theme';
import type { ColorName } from './tokens';

export interface GlyphProps {
  size: number;
  color: string;
  strokeWidth: number;
}

/** Import each from `lucide-react-native/icons/<name>`: the package's index adds 2 MB. */
export type Glyph = ComponentType<GlyphProps>;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ColorName;
}

/** Icons are always beside a word or inside a labelled control, so screen readers skip them. */
export const Icon = memo(function Icon({ icon: Drawing, size = 24, color = 'ink' }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Drawing size={size} color={useColors()[color]} strokeWidth={2.1} />
    </View>
  );
});

export function Spinner({ label, color = 'muted' }: { label: string; color?: ColorName }): ReactElement {
  return <ActivityIndicator aria-label={label} color={useColors()[color]} size={24} />;
}
