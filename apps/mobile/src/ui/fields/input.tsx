import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { IconButton } from '../button';
import { Icon } from '../icon';
import { steady } from '../steady';
import { MAX_TEXT_SCALE, Text, textStyles } from '../text';
import { useColors, useInks } from '../theme';
import { size, space } from '../tokens';
import { FieldFrame, useBoxStyle } from './field-frame';
import type { Binding, FieldLook } from './use-bound-field';

export interface InputOptions {
  placeholder?: string;
  /** Inside the box, before the text: "$". */
  prefix?: ReactNode;
  /** Inside the box, after the text: "lbs", or a button. */
  suffix?: ReactNode;
  hideLabel?: boolean;
  multiline?: boolean;
  autoFocus?: boolean;
  /** Anything else for React Native's TextInput: `autoComplete`, `inputMode`, `maxLength`. */
  input?: TextInputProps;
}

export type InputProps = FieldLook & InputOptions & Binding<string>;

function affix(content: ReactNode): ReactNode {
  return typeof content === 'string' ? (
    <Text color="muted" style={styles.affix}>
      {content}
    </Text>
  ) : (
    content
  );
}

/** A labelled text box that is not tied to a form. */
export const Input = steady(function Input(props: InputProps): ReactElement {
  const { value, onChange, onBlur, onNext, controlRef, prefix, suffix, multiline, input } = props;
  const colors = useColors();
  const inks = useInks();
  const [focused, setFocused] = useState(false);
  const box = useBoxStyle(props, focused);
  return (
    <FieldFrame {...props}>
      {(described) => (
        <View style={[box, Boolean(prefix) && styles.padStart, typeof suffix === 'string' && styles.padEnd]}>
          {affix(prefix)}
          <TextInput
            ref={controlRef}
            value={value}
            onChangeText={onChange}
            readOnly={props.disabled}
            placeholder={props.placeholder}
            placeholderTextColor={colors.edge}
            autoFocus={props.autoFocus}
            autoComplete="off"
            autoCorrect={multiline === true}
            multiline={multiline}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            enterKeyHint={onNext && !multiline ? 'next' : undefined}
            onSubmitEditing={multiline ? undefined : onNext}
            // react-native-web knows only the older of these two props.
            {...(onNext && !multiline && { submitBehavior: 'submit', blurOnSubmit: false })}
            {...described}
            {...input}
            onFocus={(event) => {
              setFocused(true);
              input?.onFocus?.(event);
            }}
            onBlur={() => {
              setFocused(false);
              onBlur?.();
            }}
            style={[textStyles.body, styles.text, multiline && styles.lines, inks.ink, input?.style]}
          />
          {affix(suffix)}
        </View>
      )}
    </FieldFrame>
  );
});

type SearchBoxProps = Pick<
  InputProps,
  'label' | 'value' | 'onChange' | 'placeholder' | 'autoFocus' | 'onNext'
>;

export function SearchBox(props: SearchBoxProps): ReactElement {
  return (
    <Input
      placeholder={props.label}
      {...props}
      hideLabel
      prefix={<Icon icon={Search} color="muted" size={22} />}
      suffix={
        props.value !== '' && <IconButton icon={X} label="Clear search" onPress={() => props.onChange('')} />
      }
      input={{ role: 'searchbox', autoCapitalize: 'none', enterKeyHint: 'search' }}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontVariant: ['tabular-nums'],
    // The box around it shows the focus. On iOS, a line height pushes one line off centre.
    ...Platform.select({
      web: { outlineStyle: 'solid', outlineWidth: 0 },
      default: { lineHeight: undefined },
    }),
  },
  lines: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
  affix: { flexShrink: 0 },
  padStart: { paddingLeft: space.md },
  padEnd: { paddingRight: space.md },
});
