import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';

import { Button, IconButton } from '../button';
import { Sheet } from '../sheet';
import { Calendar } from './calendar';
import { Input } from './input';
import { type Looks, readTypedDay, showDay, toDay } from './typed-day';
import { type Binding, type FieldLook, type FieldProps, useBoundField } from './use-bound-field';

interface DateOptions {
  /** Which way to look for the year of a day typed with none. Back, unless given. */
  looks?: Looks;
}

/** A day, typed or picked from a calendar. The value is `YYYY-MM-DD`, empty, or typed text that is no day. */
export function DateInput(props: FieldLook & DateOptions & Binding<string>): ReactElement {
  const { label, value, onChange, onBlur, disabled, looks } = props;
  const [typed, setTyped] = useState<string>();
  const [open, setOpen] = useState(false);

  function pick(day: string): void {
    setTyped(undefined);
    setOpen(false);
    onChange(day);
  }

  return (
    <>
      <Input
        {...props}
        value={typed !== undefined && readTypedDay(typed, looks) === value ? typed : showDay(value)}
        placeholder="MM/DD/YYYY"
        input={{ inputMode: 'decimal' }}
        onChange={(text) => {
          setTyped(text);
          onChange(readTypedDay(text, looks));
        }}
        onBlur={() => {
          setTyped(undefined);
          onBlur?.();
        }}
        suffix={
          <IconButton
            icon={CalendarDays}
            label="Open calendar"
            disabled={disabled}
            onPress={() => setOpen(true)}
          />
        }
      />
      {open && (
        <Sheet
          title={label}
          onClose={() => setOpen(false)}
          footer={<Button label="Today" onPress={() => pick(toDay(new Date()))} />}
        >
          <Calendar day={value} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}

export function DateField(props: FieldProps<string> & DateOptions): ReactElement {
  return <DateInput {...props} {...useBoundField(props)} />;
}
