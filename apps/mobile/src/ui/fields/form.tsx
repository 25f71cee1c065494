import { type FormikContextType, FormikProvider, getIn, useFormikContext } from 'formik';
import { type ReactElement, type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';

import { Button, type ButtonProps } from '../button';
import { Notice } from '../status';
import { Text } from '../text';
import { FieldOrder, FieldOrderContext } from './field-order';
import { statusOf } from './form-status';
import { hasUnsavedWork, isInUse, useLeaveGuard } from './leave-guard';
import { useFormInUse } from './typing';

interface FormProps<Values> {
  /** From `useFormik`. */
  form: FormikContextType<Values>;
  /** False for a form with nothing to lose, such as sign-in or a filter. */
  guard?: boolean;
  children: ReactNode;
}

function hasProblem(form: { errors: object; status?: unknown }, name: string): boolean {
  return Boolean(getIn(form.errors, name) ?? statusOf(form).fields?.[name]);
}

/** Goes around a whole Screen or FormSheet, footer included. It draws nothing itself. */
export function Form<Values>({ form, guard = true, children }: FormProps<Values>): ReactElement {
  const [order] = useState(() => new FieldOrder());
  useLeaveGuard(guard && hasUnsavedWork(form));
  useFormInUse(guard && isInUse(form));

  const focusFirstProblem = useEffectEvent(() => order.focusFirst((name) => hasProblem(form, name)));
  useEffect(() => {
    if (form.submitCount > 0 && !form.isSubmitting) focusFirstProblem();
  }, [form.submitCount, form.isSubmitting]);

  return (
    <FormikProvider value={form}>
      <FieldOrderContext value={order}>{children}</FieldOrderContext>
    </FormikProvider>
  );
}

/** The form's green button. Above it stands any refusal that no field shows, or which fields to look at: they may be scrolled away. */
export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'busy'>): ReactElement {
  const form = useFormikContext();
  const order = use(FieldOrderContext);
  const { problem, fields = {} } = statusOf(form);
  const message = problem ?? Object.entries(fields).find(([name, text]) => text && !order?.has(name))?.[1];
  const faulty = (form.submitCount > 0 && order?.labelsOf((name) => hasProblem(form, name))) || [];
  return (
    <>
      {message ? <Notice tone="danger" message={message} /> : null}
      {faulty.length > 0 && (
        <Text variant="caption" color="red" numberOfLines={2}>
          To check: {faulty.join(', ')}
        </Text>
      )}
      <Button kind="primary" {...props} busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
