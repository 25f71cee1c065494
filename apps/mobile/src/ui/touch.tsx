import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

import { useColors } from './theme';
import type { ColorName } from './tokens';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** The ground while pressed or under the mouse. `null` dims the control instead. */
  pressedColor?: ColorName | null;
  ref?: Ref<View>;
}

/** Anything that can be tapped: a button by default, and it shows that it was pressed. */
export function Touch({ style, pressedColor = 'pressed', ...rest }: TouchProps): ReactElement {
  const colors = useColors();
  const active = pressedColor ? { backgroundColor: colors[pressedColor] } : { opacity: 0.92 };
  return (
    <Pressable
      role="button"
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        (pressed || hovered) && active,
        pressed && { opacity: 0.8 },
        rest.disabled && { opacity: 0.55 },
      ]}
      {...rest}
    />
  );
}
