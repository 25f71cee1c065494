import { ApiRefusal } from '@grain/sync';
import { z } from 'zod';

import { ask, setFormStatus, type StatusTarget } from '@/ui';

const problemsSchema = z.array(z.object({ field: z.string(), message: z.string() })).min(1);

/** The field that each of the server's refusals is about. */
const FIELDS: Record<string, string> = { email_taken: 'email', bad_invite: 'code' };

function fieldsOf(error: unknown): Record<string, string> | undefined {
  if (!(error instanceof ApiRefusal)) return undefined;
  const named = FIELDS[error.code];
  const problems = named
    ? [{ field: named, message: error.message }]
    : problemsSchema.safeParse(error.details.problems).data;
  return problems && Object.fromEntries(problems.map(({ field, message }) => [field, message]));
}

/** Does something that needs a signal. A failure is shown in the form if there is one, else in a dialog. */
export async function request(work: () => Promise<unknown>, form?: StatusTarget): Promise<boolean> {
  if (form) setFormStatus(form, {});
  try {
    await work();
    if (form) setFormStatus(form, { saved: true });
    return true;
  } catch (error) {
    const { message } = error as Error;
    const fields = fieldsOf(error);
    if (form) setFormStatus(form, fields ? { fields } : { problem: message });
    else void ask({ title: 'That did not work', message, choices: [{ label: 'OK', value: true }] });
    return false;
  }
}
