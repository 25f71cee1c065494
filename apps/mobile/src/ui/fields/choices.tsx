import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { makeStyles } from '../theme';
import { size, space } from '../tokens';
import { Touch } from '../touch';
import { FieldFrame } from './field-frame';
import type { Option, SelectOptions } from './options';
import { Select } from './select';
import { pressedBySpace } from './space-key';
import { type Binding, type FieldLook, type FieldProps, useBoundField } from './use-bound-field';

interface SegmentOptions<Value extends string> {
  options: readonly Option<Value>[];
  hideLabel?: boolean;
}

/** A few choices, all in sight. */
export function Segmented<Value extends string>(
  props: FieldLook & SegmentOptions<Value> & Binding<Value>,
): ReactElement {
  const { options, value, onChange, controlRef, disabled, highlighted } = props;
  const styles = useStyles();
  const focusIndex = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );
  return (
    <FieldFrame {...props}>
      {(described) => (
        <View role="radiogroup" {...described} style={[styles.segments, highlighted && styles.doubtful]}>
          {options.map((option, index) => {
            const chosen = option.value === value;
            const choose = (): void => onChange(option.value);
            return (
              <Touch
                key={option.value}
                ref={index === focusIndex ? controlRef : undefined}
                role="radio"
                aria-checked={chosen}
                disabled={disabled}
                onPress={choose}
                {...pressedBySpace(choose, props.onNext)}
                pressedColor={chosen ? null : 'pressed'}
                style={[styles.segment, chosen && styles.chosen]}
              >
                <Text variant="caption" color={chosen ? 'panel' : 'ink'} align="center">
                  {option.label}
                </Text>
              </Touch>
            );
          })}
        </View>
      )}
    </FieldFrame>
  );
}

interface CheckboxProps extends Pick<FieldLook, 'label' | 'hint' | 'disabled'>, Binding<boolean> {
  /** At the end of the line: a figure. */
  trailing?: ReactNode;
}

export function Checkbox({ label, hint, value, onChange, disabled, trailing }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const toggle = (): void => onChange(!value);
  return (
    <Touch
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={toggle}
      {...pressedBySpace(toggle)}
      pressedColor={null}
      style={styles.checkRow}
    >
      <View style={[styles.tick, value && styles.chosen]}>
        {value && <Icon icon={Check} color="panel" size={22} />}
      </View>
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </View>
      {trailing}
    </Touch>
  );
}

export function SegmentedField<Value extends string>(
  props: FieldProps<Value> & SegmentOptions<Value>,
): ReactElement {
  return <Segmented {...props} {...useBoundField(props)} />;
}

export function CheckboxField(props: FieldProps<boolean>): ReactElement {
  return <Checkbox {...props} {...useBoundField(props)} />;
}

/** The value is an option's, or empty. */
export function SelectField(props: FieldProps<string> & SelectOptions): ReactElement {
  return <Select {...props} {...useBoundField(props)} />;
}

const useStyles = makeStyles((colors) => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    backgroundColor: colors.edge,
    borderColor: colors.edge,
    borderWidth: 1,
    borderRadius: size.radius,
  },
  doubtful: { borderColor: colors.amber, borderWidth: 2 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: size.control - 2,
    paddingHorizontal: space.sm + 2,
    backgroundColor: colors.panel,
  },
  chosen: { backgroundColor: colors.ink, borderColor: colors.ink },
  checkRow: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.control },
  tick: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.panel,
    borderColor: colors.edge,
    borderWidth: 2,
    borderRadius: size.radius,
  },
  words: { flex: 1 },
}));
