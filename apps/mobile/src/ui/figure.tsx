import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import type { ColorName } from './tokens';

const VARIANTS = { row: 'strong', medium: 'heading', large: 'figure', hero: 'hero' } as const;

interface FigureProps {
  /** Already formatted: "8,000". */
  value: string;
  unit?: string;
  /** Stands above the figure. */
  label?: string;
  size?: keyof typeof VARIANTS;
  color?: ColorName;
  align?: 'left' | 'right' | 'center';
  testID?: string;
}

/** A figure with equal-width digits and its unit after it, small and muted. */
export function Figure({
  value,
  unit,
  label,
  size = 'large',
  color,
  align,
  testID,
}: FigureProps): ReactElement {
  return (
    <View>
      {label ? (
        <Text variant="secondary" align={align}>
          {label}
        </Text>
      ) : null}
      <Text variant={VARIANTS[size]} color={color} align={align} tabular testID={testID}>
        {value}
        {unit ? <Text variant="secondary"> {unit}</Text> : null}
      </Text>
    </View>
  );
}
