import { Children, type ReactElement, type ReactNode } from 'react';
import { type FlexAlignType, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTextScale } from './text-scale';
import { type Space, space } from './tokens';

interface LayoutProps {
  children?: ReactNode;
  gap?: Space;
  align?: FlexAlignType;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** One under another. */
export function Stack({ gap = 'lg', align, grow, style, ...rest }: LayoutProps): ReactElement {
  return <View style={[{ gap: space[gap], alignItems: align }, grow && styles.grow, style]} {...rest} />;
}

/** Side by side at their own widths. `spread` pushes the ends apart; it wraps unless told not to. */
export function Inline(props: LayoutProps & { spread?: boolean; wrap?: boolean }): ReactElement {
  const { gap = 'sm', align = 'center', grow, spread, wrap = true, style, ...rest } = props;
  return (
    <View
      style={[
        styles.inline,
        { gap: space[gap], alignItems: align, flexWrap: wrap ? 'wrap' : 'nowrap' },
        spread && styles.spread,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

interface ColumnsProps extends Pick<LayoutProps, 'children' | 'gap'> {
  /** The narrowest that a column may be at normal text size. */
  min?: number;
}

/** Equal columns, which fall under one another when there is no room or the text is large. */
export function Columns({ children, gap = 'lg', min = 150 }: ColumnsProps): ReactElement {
  const flexBasis = min * useTextScale();
  return (
    <View style={[styles.columns, { gap: space[gap] }]}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
