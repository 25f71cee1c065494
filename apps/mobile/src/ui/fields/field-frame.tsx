import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, type ReactNode, useId } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { useBorders, useColors, useFills } from '../theme';
import { size, space } from '../tokens';
import type { FieldLook } from './use-bound-field';

interface FieldFrameProps extends FieldLook {
  /** Draws the control, given the props that name and describe it to a screen reader. */
  children: (described: { 'aria-label': string }) => ReactNode;
  hideLabel?: boolean;
}

export function FieldFrame(props: FieldFrameProps): ReactElement {
  const { label, hint, marker, evidence, error, highlighted, hideLabel, children } = props;
  const noteId = useId();
  const note = error ?? hint;
  const described = Platform.select<object>({
    web: { 'aria-describedby': note ? noteId : undefined, 'aria-invalid': error ? true : undefined },
    default: { accessibilityHint: note },
  });
  return (
    <View style={styles.field} testID={`field-${label}`}>
      {!hideLabel && (
        <View style={styles.label}>
          <Text variant="caption" color={highlighted ? 'amber' : 'muted'}>
            {label}
          </Text>
          {marker}
        </View>
      )}
      {evidence}
      {children({ 'aria-label': label, ...described })}
      {error ? (
        <View style={styles.error} role="alert" id={noteId}>
          <Icon icon={CircleAlert} color="red" size={20} />
          <Text variant="caption" color="red">
            {error}
          </Text>
        </View>
      ) : hint ? (
        <Text variant="secondary" id={noteId}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The bordered box of a control, in its present state. */
export function useBoxStyle(
  { error, highlighted, disabled }: FieldLook,
  focused = false,
): StyleProp<ViewStyle> {
  const colors = useColors();
  const border = error ? 'red' : highlighted ? 'amber' : focused ? 'ink' : 'edge';
  return [
    styles.box,
    useBorders()[border],
    useFills()[disabled ? 'ground' : highlighted ? 'amberWash' : 'panel'],
    (focused || highlighted || Boolean(error)) && {
      outlineColor: colors[border],
      outlineStyle: 'solid',
      outlineWidth: focused ? 2 : 1,
      outlineOffset: 0,
    },
  ];
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, minHeight: 28 },
  error: { flexDirection: 'row', gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    borderWidth: 1,
    borderRadius: size.radius,
  },
});
