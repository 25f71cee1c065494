import { Children, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTextScale } from './text-scale';
import { stylesFor } from './theme';
import { type Space, space } from './tokens';

interface LayoutProps {
  children?: ReactNode;
  gap?: Space;
  align?: keyof typeof alignments;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** One under another. */
export function Stack({ gap = 'lg', align, grow, style, ...rest }: LayoutProps): ReactElement {
  return <View style={[gaps[gap], align && alignments[align], grow && styles.grow, style]} {...rest} />;
}

/** Side by side at their own widths. `spread` pushes the ends apart; it wraps unless told not to. */
export function Inline(props: LayoutProps & { spread?: boolean; wrap?: boolean }): ReactElement {
  const { gap = 'sm', align = 'center', grow, spread, wrap = true, style, ...rest } = props;
  return (
    <View
      style={[
        styles.inline,
        gaps[gap],
        alignments[align],
        wrap && styles.wrap,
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
    <View style={[styles.inline, styles.wrap, gaps[gap]]}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const gaps = stylesFor(space, (gap) => ({ gap }));

const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
