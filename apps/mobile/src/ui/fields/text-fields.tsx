import Diff from 'lucide-react-native/icons/diff';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';

import { IconButton } from '../button';
import { Input, type InputOptions } from './input';
import { type FieldProps, useBoundField } from './use-bound-field';

type TextFieldProps = FieldProps<string> & InputOptions;

export function TextField(props: TextFieldProps): ReactElement {
  return <Input {...props} {...useBoundField(props)} />;
}

export function PasswordField({ isNew, ...props }: TextFieldProps & { isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...props}
      input={{
        secureTextEntry: !shown,
        autoCapitalize: 'none',
        autoComplete: isNew ? 'new-password' : 'current-password',
      }}
      suffix={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={shown ? 'Hide' : 'Show'}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}

interface NumberFieldProps extends TextFieldProps {
  unit?: string;
  /** No decimal point on the keypad. */
  whole?: boolean;
  /** Adds a key for the minus, which number pads lack. */
  signed?: boolean;
}

/** The value is the text as typed, so that nothing is lost; the ledger's `parseNumber` reads it. */
export function NumberField({ unit, whole, signed, ...props }: NumberFieldProps): ReactElement {
  const field = useBoundField(props);
  const typed = field.value.trim();
  const flipped = typed.startsWith('-') ? typed.slice(1) : `-${typed}`;
  return (
    <Input
      suffix={
        signed ? (
          <IconButton icon={Diff} label="Switch plus and minus" onPress={() => field.onChange(flipped)} />
        ) : (
          unit
        )
      }
      {...props}
      {...field}
      input={{ inputMode: whole ? 'numeric' : 'decimal', ...props.input }}
    />
  );
}
