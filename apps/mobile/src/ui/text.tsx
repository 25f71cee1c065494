import { memo, type ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import { scalable } from './text-scale';
import { useInks } from './theme';
import { type ColorName, fonts } from './tokens';

export const MAX_TEXT_SCALE = 2;

/** As on the phones themselves, what is large already grows less, so that a title or a figure stays on its line. */
const LARGE_TEXT_SCALE = 1.5;
const LARGE_VARIANTS: TextVariant[] = ['title', 'figure', 'hero'];

function face(fontFamily: string, points: number, line: number, most = MAX_TEXT_SCALE): TextStyle {
  return { fontFamily, fontSize: scalable(points, most), lineHeight: scalable(line, most) };
}

export const textStyles = StyleSheet.create({
  body: face(fonts.regular, 18, 25),
  strong: face(fonts.strong, 18, 25),
  secondary: face(fonts.regular, 16, 22),
  caption: face(fonts.strong, 16, 22),
  label: { ...face(fonts.strong, 15, 20), textTransform: 'uppercase', letterSpacing: 1 },
  heading: face(fonts.heavy, 21, 27),
  title: face(fonts.heavy, 26, 31, LARGE_TEXT_SCALE),
  figure: face(fonts.heavy, 32, 38, LARGE_TEXT_SCALE),
  hero: face(fonts.heavy, 40, 46, LARGE_TEXT_SCALE),
});

export type TextVariant = keyof typeof textStyles;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'right' | 'center';
  /** Equal-width digits, for figures that line up. */
  tabular?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color,
  align,
  tabular,
  style,
  ...rest
}: TextProps): ReactElement {
  const inks = useInks();
  const quiet = variant === 'secondary' || variant === 'label';
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? LARGE_TEXT_SCALE : MAX_TEXT_SCALE}
      style={[
        textStyles[variant],
        styles.text,
        tabular && styles.tabular,
        inks[color ?? (quiet ? 'muted' : 'ink')],
        align && styles[align],
        style,
      ]}
      {...rest}
    />
  );
});

/** A heading that screen readers can jump to. */
export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text variant="heading" role="heading" aria-level={level} {...rest} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
