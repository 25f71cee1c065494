import type { FormStatus, StatusTarget } from '@/ui';

/** The form's name for each of a command's fields, where the two differ: blank lines are not sent, so positions shift. */
export type FieldPaths = Map<string, string>;

/** Puts the ledger's problems beside the fields that they came from. */
export function throughPaths(form: StatusTarget, paths: FieldPaths): StatusTarget {
  return {
    setStatus(status: FormStatus): void {
      const problems = Object.entries(status.fields ?? {});
      const fields = Object.fromEntries(problems.map(([path, text]) => [paths.get(path) ?? path, text]));
      form.setStatus({ ...status, fields });
    },
  };
}
