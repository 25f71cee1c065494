import type { FormikHelpers } from 'formik';

/** Kept in Formik's `status`, because its `errors` are wiped by every blur and keystroke. */
export interface FormStatus {
  saved?: boolean;
  /** A refusal that belongs to no one field. */
  problem?: string;
  /** A refusal's messages by field name. Each stays until its field is changed or the form is sent again. */
  fields?: Record<string, string | undefined>;
}

export type StatusTarget = Pick<FormikHelpers<unknown>, 'setStatus'>;

export function setFormStatus(form: StatusTarget, status: FormStatus): void {
  form.setStatus(status);
}

export function statusOf(form: { status?: unknown }): FormStatus {
  return form.status ?? {};
}
