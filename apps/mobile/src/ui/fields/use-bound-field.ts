import { getIn, useFormikContext } from 'formik';
import { type ReactNode, use, useCallback } from 'react';

import { FieldOrderContext, type Focusable } from './field-order';
import { setFormStatus, statusOf } from './form-status';

/** What stands around every control. */
export interface FieldLook {
  label: string;
  hint?: string;
  /** Beside the label: a Chip that says "AI". */
  marker?: ReactNode;
  /** Amber: the value needs a look. */
  highlighted?: boolean;
  /** Between the label and the control: the strip of photo that the value came from. */
  evidence?: ReactNode;
  error?: string;
  disabled?: boolean;
}

export interface FieldProps<Value> extends FieldLook {
  /** The path of the value in Formik. */
  name: string;
  /** Called after the person changes the value; not when code does. */
  onChange?: (value: Value) => void;
}

/** What joins a control to its value. */
export interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  /** Enter was pressed. */
  onNext?: () => void;
  controlRef?: (control: Focusable | null) => void;
}

export function useBoundField<Value>({
  name,
  label,
  onChange,
  error,
}: FieldProps<Value>): Binding<Value> & { error?: string } {
  const form = useFormikContext();
  const order = use(FieldOrderContext);
  const meta = form.getFieldMeta<Value>(name);
  const { fields, saved, problem } = statusOf(form);
  const invalid = meta.touched || form.submitCount > 0 ? getIn(form.errors, name) : undefined;
  return {
    value: meta.value,
    error: error ?? invalid ?? fields?.[name],
    controlRef: useCallback(
      (control: Focusable | null) => order?.register(name, label, control),
      [order, name, label],
    ),
    onChange(value) {
      void form.setFieldValue(name, value);
      if (saved || problem || fields?.[name])
        setFormStatus(form, { fields: { ...fields, [name]: undefined } });
      onChange?.(value);
    },
    onBlur() {
      // Passing through an empty field is not yet a mistake.
      if (meta.value !== meta.initialValue) void form.setFieldTouched(name);
    },
    onNext() {
      if (!order?.focusAfter(name) && !form.isSubmitting) void form.submitForm();
    },
  };
}
