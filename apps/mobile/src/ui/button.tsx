import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Glyph, Icon, Spinner } from './icon';
import { steady } from './steady';
import { Text } from './text';
import { useTextScale } from './text-scale';
import { useBorders, useFills } from './theme';
import { type ColorName, size as sizes, space } from './tokens';
import { Touch } from './touch';

const KINDS = {
  primary: { ink: 'onGreen', fill: 'green', border: 'green', pressed: null },
  secondary: { ink: 'ink', fill: 'panel', border: 'edge', pressed: 'pressed' },
  danger: { ink: 'red', fill: 'panel', border: 'red', pressed: 'redWash' },
  quiet: { ink: 'ink', fill: null, border: null, pressed: 'pressed' },
  steel: { ink: 'onSteel', fill: null, border: 'edge', pressed: 'steelLine' },
} satisfies Record<string, { ink: ColorName } & Record<'fill' | 'border' | 'pressed', ColorName | null>>;

export type ButtonKind = keyof typeof KINDS;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** `primary` is green: one to a screen. `steel` stands on the header or another dark ground. */
  kind?: ButtonKind;
  /** `main` is 76 dp, for Scan and Save. */
  size?: 'small' | 'control' | 'main';
  icon?: Glyph;
  /** A second line: "out of Bin 1". */
  detail?: string;
  /** For screen readers, where the label alone is ambiguous. Start it with the label. */
  spoken?: string;
  busy?: boolean;
  disabled?: boolean;
}

export const Button = steady(function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    kind = 'secondary',
    size = 'control',
    icon,
    detail,
    spoken,
    busy,
    disabled,
  } = props;
  const fills = useFills();
  const borders = useBorders();
  const { ink, fill, border, pressed } = KINDS[kind];
  return (
    <Touch
      aria-label={spoken}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      pressedColor={pressed}
      style={[styles.button, styles[size], fill && fills[fill], border && borders[border]]}
    >
      {busy ? (
        <View aria-hidden>
          <Spinner label="Working" color={ink} />
        </View>
      ) : (
        icon && <Icon icon={icon} color={ink} size={{ small: 20, control: 22, main: 28 }[size]} />
      )}
      <View style={styles.words}>
        <Text
          variant={({ small: 'caption', control: 'strong', main: 'heading' } as const)[size]}
          color={ink}
          align="center"
          style={kind === 'quiet' && !icon && styles.link}
        >
          {label}
        </Text>
        {detail ? (
          <Text variant="secondary" color={ink} align="center">
            {detail}
          </Text>
        ) : null}
      </View>
    </Touch>
  );
});

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => unknown;
  onSteel?: boolean;
  disabled?: boolean;
}

export const IconButton = steady(function IconButton({
  icon,
  label,
  onPress,
  onSteel,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touch
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      pressedColor={onSteel ? 'steelLine' : 'pressed'}
      style={styles.iconButton}
    >
      <Icon icon={icon} color={onSteel ? 'onSteel' : 'ink'} size={26} />
    </Touch>
  );
});

/** Buttons side by side that share the width, and wrap when their words need the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const minWidth = 130 * useTextScale();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={[styles.share, { minWidth }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm + 2,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: sizes.radius,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  small: { minHeight: sizes.small, gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
  control: { minHeight: sizes.control },
  main: { minHeight: sizes.main },
  words: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
  iconButton: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1, maxWidth: '100%' },
});
